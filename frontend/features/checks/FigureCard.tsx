import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon, { type IconName } from '@/components/Icon';
import { SPACING } from '@/constants/theme';

type Props = {
  icon: IconName;
  label: string;
  description: string;
  value: string;
  isEmphasized?: boolean;
};

export default function FigureCard({
  icon,
  label,
  description,
  value,
  isEmphasized,
}: Props): ReactElement {
  return (
    <Card accessible isSelected={isEmphasized} style={styles.card}>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <AppText variant="title">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
