import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import { useToast } from '@/components/useToast';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';

type Props = { url: string };

export default function ShareLinkActions({ url }: Props): ReactElement {
  const { t } = useTranslation();
  const { clipboard, files } = useServices();
  const showToast = useToast();

  async function copyLink(): Promise<void> {
    await clipboard.writeText(url);
    showToast(t('sharing.link.copied'));
  }

  async function shareLink(): Promise<void> {
    const destination = await files.shareText(url);
    if (destination === 'clipboard') showToast(t('sharing.link.copied'));
  }

  function showFailure(): void {
    showToast(t('sharing.link.shareFailed'), { isError: true });
  }

  return (
    <>
      <View style={styles.urlFrame}>
        <AppText selectable variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {url}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          icon="copy-outline"
          label={t('sharing.link.copy')}
          variant="secondary"
          onPress={() => copyLink().catch(showFailure)}
          style={styles.button}
        />
        <Button
          icon="share-outline"
          label={t('sharing.link.share')}
          onPress={() => shareLink().catch(showFailure)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  urlFrame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.selectedRow,
    borderRadius: RADII.segment,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
