import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Notice from '@/components/Notice';
import ProgressBar from '@/components/ProgressBar';
import { SPACING } from '@/constants/theme';

import { useSyncNotices } from './useSyncNotices';

type Props = { style?: StyleProp<ViewStyle> };

/** Reports on storage and sync. Renders nothing when all is well. */
export default function SyncNotices({ style }: Props): ReactElement | null {
  const notices = useSyncNotices();
  if (notices.length === 0) return null;

  return (
    <View style={[styles.notices, style]}>
      {notices.map(({ id, progress, ...noticeProps }) => (
        <Notice key={id} {...noticeProps}>
          {progress !== undefined && (
            <ProgressBar progress={progress} label={noticeProps.message} />
          )}
        </Notice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
});
