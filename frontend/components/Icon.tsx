import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { COLORS, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
};

/** A decorative icon, hidden from screen readers. The control around it carries the label. */
export default function Icon({ name, size = 22, color = 'text', style }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} style={style} />;
}
