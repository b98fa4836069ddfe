import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Notice from '@/components/Notice';
import ProgressBar from '@/components/ProgressBar';
import { SPACING } from '@/constants/theme';

import { useSyncNotices } from './useSyncNotices';

/** Reports on storage and sync. Renders nothing if there is no notice. */
export default function SyncNotices(): ReactElement | null {
  const notices = useSyncNotices();
  if (notices.length === 0) return null;

  return (
    <View style={styles.notices}>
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
  notices: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
