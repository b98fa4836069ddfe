import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import SegmentedControl from '@/components/SegmentedControl';
import { SIZES, SPACING } from '@/constants/theme';
import { MAX_PERSON_COUNT } from '@/domain/compare/splitStepsByArea';

const OPTIONS = Array.from({ length: MAX_PERSON_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

type Props = { value: number; onChange: (personCount: number) => void };

export default function PersonCountControl({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {t('compare.plan.personCount')}
      </AppText>
      <SegmentedControl
        label={t('compare.plan.personCount')}
        options={OPTIONS}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  label: { paddingHorizontal: SPACING.xs },
  control: { flexGrow: 1, flexBasis: MAX_PERSON_COUNT * SIZES.touchTarget + SPACING.sm },
});
