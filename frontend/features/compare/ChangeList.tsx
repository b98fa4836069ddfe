import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CoordinateHeader from '@/components/position-list/CoordinateHeader';
import EmptyList from '@/components/position-list/EmptyList';
import SelectionList from '@/components/position-list/SelectionList';
import { SPACING } from '@/constants/theme';
import type { CourseComparison } from '@/domain/compare/compareCourses';

import ChangeCountBadges from './ChangeCountBadges';
import ChangeRow from './ChangeRow';
import { createChangeMarkers } from './map/changeMarkers';

type Props = {
  comparison: CourseComparison;
  notice: ReactElement | null;
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
};

export default function ChangeList({
  comparison,
  notice,
  selectedKey,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const markers = createChangeMarkers(comparison.changes);

  if (!comparison.hasObstacleDifferences) {
    return (
      <EmptyList
        header={notice}
        title={t(
          comparison.isRingResized ? 'compare.changes.onlyRingTitle' : 'compare.changes.emptyTitle',
        )}
        message={t('compare.changes.emptyMessage')}
      />
    );
  }

  return (
    <SelectionList
      data={markers}
      selectedIndex={markers.findIndex(({ key }) => key === selectedKey)}
      renderItem={({ item: { key, symbol, pairing } }) => (
        <ChangeRow
          change={pairing}
          symbol={symbol}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key === selectedKey ? null : key)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          <ChangeCountBadges counts={comparison.counts} />
          <CoordinateHeader />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
});
