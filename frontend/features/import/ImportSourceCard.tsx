import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon, { type IconName } from '@/components/Icon';
import { COLORS, RADII, SPACING } from '@/constants/theme';

type Props = {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export default function ImportSourceCard({
  icon,
  title,
  description,
  children,
  style,
}: Props): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.iconCircle}>
          <Icon name={icon} />
        </View>
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  iconCircle: { padding: 11, backgroundColor: COLORS.selectedRow, borderRadius: RADII.pill },
  text: { flex: 1 },
});
