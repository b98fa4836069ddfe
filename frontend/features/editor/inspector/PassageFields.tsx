import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import SegmentedControl from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import type { NumberEntry } from '@/domain/course/types';
import {
  getEntryTraversal,
  setTurnDirection,
  switchEntrySide,
} from '@/domain/numbering/passageOptions';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';

const TURN_DIRECTIONS = ['auto', 'left', 'right'] as const;

type Props = { entry: NumberEntry };

/** The turn side and entry side of one number. */
export default function PassageFields({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { editActiveSet } = useEditorActions();
  const currentCourse = useEditorStore((state) => state.course);
  const traversal = getEntryTraversal(currentCourse, entry);
  const { number } = entry;

  return (
    <View style={styles.fields}>
      <SegmentedControl
        isLabelVisible
        label={t('editor.numbers.turnAt', { number })}
        options={TURN_DIRECTIONS.map((value) => ({
          value,
          label: t(`editor.numbers.turns.${value}`),
        }))}
        value={entry.turnDirection}
        onChange={(turnDirection) =>
          editActiveSet((course, setNo) => setTurnDirection(course, setNo, number, turnDirection))
        }
      />
      {traversal === 'eitherWay' && (
        <Button
          isCompact
          variant="secondary"
          icon="swap-horizontal"
          label={t('editor.numbers.otherSide')}
          onPress={() => editActiveSet((course, setNo) => switchEntrySide(course, setNo, number))}
        />
      )}
      {traversal === 'oneWay' && (
        <AppText variant="caption" color="textSecondary">
          {t('editor.numbers.oneWay')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
