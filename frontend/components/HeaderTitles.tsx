import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, MAX_FONT_SCALE } from '@/constants/theme';

import AppText from './AppText';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE.toolbar };

type Props = { title: string; subtitle?: string; subtitleColor?: ColorName; isCompact?: boolean };

/** The title and subtitle of a header. They fill the width that its buttons leave. */
export default function HeaderTitles({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  isCompact = false,
}: Props): ReactElement {
  return (
    <View style={[styles.titles, isCompact && styles.compact]}>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} {...LINE_PROPS}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={subtitleColor} {...LINE_PROPS}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  compact: { paddingLeft: 2 },
});
