import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import SegmentedControl from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { TURN_DIRECTIONS } from '@/domain/course/enumValues';
import type { NumberEntry } from '@/domain/course/types';
import { canSwitchEntrySide, setTurnDirection } from '@/domain/numbering/passageOptions';

import { useEditorActions, useEditorStore } from '../store/useEditorStore';
import { useSwitchEntrySide } from '../useSwitchEntrySide';

type Props = { entry: NumberEntry };

/** The turn side and entry side of one number. */
export default function PassageFields({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { editActiveSet } = useEditorActions();
  const switchEntrySide = useSwitchEntrySide();
  const canSwitchSide = useEditorStore((state) => canSwitchEntrySide(state.course, entry));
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
      {canSwitchSide && (
        <Button
          isCompact
          variant="secondary"
          icon="swap-horizontal"
          label={t('editor.numbers.otherSide')}
          onPress={() => switchEntrySide(entry)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
