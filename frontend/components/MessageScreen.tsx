import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import { usePageTitle } from './usePageTitle';

type Action = { label: string; onPress: () => void };
type Props = { title: string; message: string; action: Action; secondaryAction?: Action };

/** A whole screen that says why something cannot be shown, with an action that leaves it. */
export default function MessageScreen({
  title,
  message,
  action,
  secondaryAction,
}: Props): ReactElement {
  usePageTitle(title);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <EmptyState title={title} message={message} action={action} isError />
        </View>
        {secondaryAction && <Button {...secondaryAction} variant="link" style={styles.link} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  link: { alignSelf: 'center' },
});
