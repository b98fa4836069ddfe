import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '@/components/Chip';
import { SPACING } from '@/constants/theme';

type Props = { setNumbers: number[]; value: number; onChange: (setNo: number) => void };

export default function NumberSetTabs({ setNumbers, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={t('common.numberSet')}
      contentContainerStyle={styles.tabs}
    >
      {setNumbers.map((setNo) => (
        <Chip
          key={setNo}
          role="tab"
          label={t('common.setName', { setNo })}
          isSelected={setNo === value}
          onPress={() => onChange(setNo)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: SPACING.sm },
});
