import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import { SPACING } from '@/constants/theme';

type Props = {
  message: string;
  /** Omitted for a finding that has nothing to show on the map. */
  onPress?: () => void;
};

export default function FindingCard({ message, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      onPress={onPress}
      accessibilityHint={onPress && t('checks.showOnMap')}
      style={styles.card}
    >
      <Icon name="warning" size={20} color="danger" />
      <AppText style={styles.message}>{message}</AppText>
      {onPress && <Icon name="locate" size={22} color="selection" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  message: { flex: 1, minWidth: 0 },
});
