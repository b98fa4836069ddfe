import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ColliePortrait from '@/components/illustrations/ColliePortrait';
import { SPACING } from '@/constants/theme';

import AppText from './AppText';
import Button from './Button';
import type { IconName } from './Icon';
import { useLayout } from './useLayout';

const SHORT_WINDOW_HEIGHT = 700;
/** In a sheet on a phone in landscape, the picture would push the text out of view. */
const COMPACT_PICTURE_MIN_WINDOW_HEIGHT = 480;

type Props = {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** Tilts the collie's head, for errors and searches with no result. */
  isError?: boolean;
  /** A smaller picture, for use under a map or inside a sheet. */
  isCompact?: boolean;
};

/** The collie, one sentence and one action. Put it in a scroll view where height may run out. */
export default function EmptyState({
  title,
  message,
  action,
  isError = false,
  isCompact = false,
}: Props): ReactElement {
  const { height } = useLayout();
  const hasPicture = !isCompact || height >= COMPACT_PICTURE_MIN_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      {hasPicture && (
        <ColliePortrait
          size={isCompact || height < SHORT_WINDOW_HEIGHT ? 104 : 160}
          isHeadTilted={isError}
        />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  text: { maxWidth: 360, gap: SPACING.xs },
  action: { minWidth: 180, maxWidth: '100%' },
});
