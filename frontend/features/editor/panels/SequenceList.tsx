import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import ObstacleIcon from '@/components/course-map/ObstacleIcon';
import EmptyState from '@/components/EmptyState';
import ListRow from '@/components/ListRow';
import { useFormatters } from '@/components/useFormatters';
import { SPACING } from '@/constants/theme';
import { buildDogPath } from '@/domain/path/buildDogPath';
import { getPassages } from '@/domain/path/getPassages';

import { useEditorStore } from '../store/useEditorStore';

type Props = { onSelect: (number: number) => void };

export default function SequenceList({ onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const course = useEditorStore((state) => state.course);
  const selectedNumber = useEditorStore((state) => state.selectedNumber);
  const scrollViewRef = useRef<ScrollView>(null);
  const passages = getPassages(course, course.activeSet);
  const { legs } = buildDogPath(course, course.activeSet);

  function revealAppendedNumber(): void {
    if (selectedNumber === passages.length) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealAppendedNumber}
      contentContainerStyle={styles.list}
    >
      {passages.length === 0 ? (
        <EmptyState isCompact title={t('editor.numbers.empty')} />
      ) : (
        <AppText variant="small" color="textSecondary" style={styles.columnLabel}>
          {t('editor.numbers.legLength')}
        </AppText>
      )}
      {passages.map(({ number, obstacle }) => {
        const leg = legs.find(({ fromNumber }) => fromNumber === number);
        return (
          <ListRow
            key={number}
            role="radio"
            label={t('editor.numbers.entry', {
              number,
              name: t(`common.obstacles.${obstacle.kind}`),
            })}
            icon={<ObstacleIcon kind={obstacle.kind} size={32} />}
            trailing={
              leg && (
                <AppText variant="caption" color="textSecondary">
                  {formatDistance(leg.length, course.units)}
                </AppText>
              )
            }
            isSelected={number === selectedNumber}
            onPress={() => onSelect(number)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.sm },
  columnLabel: { alignSelf: 'flex-end', paddingHorizontal: SPACING.sm },
});
