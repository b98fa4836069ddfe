import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import CoordinateHeader from '@/components/position-list/CoordinateHeader';
import EmptyList from '@/components/position-list/EmptyList';
import SelectionList from '@/components/position-list/SelectionList';
import { SPACING } from '@/constants/theme';
import { listNumberedObstacles } from '@/domain/build/listNumberedObstacles';
import type { Course } from '@/domain/course/types';

import type { BuildSelection } from './buildSelection';
import NumberRow from './NumberRow';

type Props = {
  course: Course;
  setNo: number;
  selection: BuildSelection | null;
  onSelect: (selection: BuildSelection | null) => void;
  onOpenChecklist: () => void;
};

export default function NumberList({
  course,
  setNo,
  selection,
  onSelect,
  onOpenChecklist,
}: Props): ReactElement {
  const { t } = useTranslation();
  const items = listNumberedObstacles(course, setNo);
  const selectedIndex = items.findIndex(({ number }) => number === selection?.number);

  if (items.length === 0) {
    return (
      <EmptyList
        title={t('build.numbers.emptyTitle')}
        message={t('build.numbers.emptyMessage')}
        action={{ label: t('build.numbers.openChecklist'), onPress: onOpenChecklist }}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <CoordinateHeader />
      </View>
      <SelectionList
        data={items}
        selectedIndex={selectedIndex}
        renderItem={({ item, index }) => (
          <NumberRow
            item={item}
            isSelected={index === selectedIndex}
            onPress={() =>
              onSelect(
                index === selectedIndex
                  ? null
                  : { obstacleId: item.obstacle.id, number: item.number },
              )
            }
          />
        )}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {t('build.numbers.note')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.md },
  note: { padding: SPACING.xs },
});
