import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES } from '@/constants/theme';

import Icon, { type IconName } from './Icon';
import ListRow from './ListRow';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconName | ReactElement;
  isDisabled?: boolean;
};

/** The whole row is the switch, so that it is one large touch target with one accessible name. */
export default function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isSelected={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]}>
            {value && <Icon name="checkmark" size={15} color="textInverse" />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 2,
    alignItems: 'flex-start',
    backgroundColor: COLORS.surfaceMuted,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.pill,
    borderWidth: SIZES.borderWidth,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: COLORS.primary,
    borderColor: COLORS.primaryBorder,
  },
  thumb: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.card,
    borderColor: COLORS.textSecondary,
    borderRadius: RADII.pill,
    borderWidth: SIZES.borderWidth,
  },
  thumbOn: { backgroundColor: COLORS.text, borderColor: COLORS.text },
});
