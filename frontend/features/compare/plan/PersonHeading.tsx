import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import { SPACING } from '@/constants/theme';
import { getPairingKey } from '@/domain/compare/obstaclePairing';
import type { ChangeoverStep } from '@/domain/compare/planChangeover';

type Props = { personNumber: number; steps: ChangeoverStep[]; tickedKeys: ReadonlySet<string> };

export default function PersonHeading({ personNumber, steps, tickedKeys }: Props): ReactElement {
  const { t } = useTranslation();
  const tickCount = steps.filter((step) => tickedKeys.has(getPairingKey(step))).length;

  return (
    <View style={styles.row}>
      <Icon name="person" size={18} />
      <AppText role="heading" variant="heading" color="textStrong" style={styles.title}>
        {t('compare.plan.person', { number: personNumber })}
      </AppText>
      <AppText variant="label" color={tickCount === steps.length ? 'success' : 'text'}>
        {t('compare.plan.progress', { ticked: tickCount, total: steps.length })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
  },
  title: { flexGrow: 1 },
});
