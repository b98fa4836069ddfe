import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastProvider from '@/components/ToastProvider';
import { useAppFonts } from '@/components/useAppFonts';
import { COLORS } from '@/constants/theme';
import { ServicesContext } from '@/context/ServicesContext';
import SessionProvider from '@/features/auth/session/SessionProvider';
import ThumbnailCaptureHost from '@/features/export/ThumbnailCaptureHost';
import LibraryProvider from '@/features/sync/LibraryProvider';
import type { LoadedTranslations } from '@/locales/translations';
import type { Services } from '@/platform/services';

import LanguageProvider from './LanguageProvider';
import QueryProvider from './QueryProvider';
import RootNavigator from './RootNavigator';
import type { SecondaryScreens } from './secondaryScreens';

type Props = { services: Services; screens: SecondaryScreens; translations: LoadedTranslations };

export default function App({ services, screens, translations }: Props): ReactElement | null {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <QueryProvider>
            <LanguageProvider translations={translations}>
              <ToastProvider>
                <SessionProvider>
                  <LibraryProvider>
                    <ThumbnailCaptureHost />
                    <RootNavigator screens={screens} />
                  </LibraryProvider>
                </SessionProvider>
              </ToastProvider>
            </LanguageProvider>
          </QueryProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
