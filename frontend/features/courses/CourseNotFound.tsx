import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import LoadingState from '@/components/LoadingState';
import MessageScreen from '@/components/MessageScreen';
import Screen from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { useSyncStatus } from '@/features/sync/hooks';

/** A URL can name a course that the first sync is about to bring, so the message waits for it. */
export default function CourseNotFound(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAwaitingFirstSync } = useSyncStatus();
  const listAction = {
    label: t('courses.list.title'),
    onPress: () => navigation.dispatch(StackActions.popTo('CourseList')),
  };

  if (isAwaitingFirstSync) {
    return (
      <Screen>
        <LoadingState />
        <Button {...listAction} variant="link" style={styles.listButton} />
      </Screen>
    );
  }

  return (
    <MessageScreen
      title={t('courses.notFound.title')}
      message={t('courses.notFound.message')}
      action={listAction}
    />
  );
}

const styles = StyleSheet.create({
  listButton: { alignSelf: 'center', marginBottom: SPACING.xl },
});
