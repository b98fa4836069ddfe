import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteParams } from '@/config/routes';
import { COLORS } from '@/constants/theme';
import ForgotPasswordScreen from '@/features/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '@/features/auth/ResetPasswordScreen';
import { useSession } from '@/features/auth/session/hooks';
import SignInScreen from '@/features/auth/SignInScreen';
import CourseListScreen from '@/features/courses/list/CourseListScreen';
import SharedCourseScreen from '@/features/sharing/SharedCourseScreen';

import LibraryScreenLayout from './LibraryScreenLayout';
import { createLinking } from './linking';
import NotFoundScreen from './NotFoundScreen';
import ScreenErrorBoundary from './ScreenErrorBoundary';
import type { SecondaryScreens } from './secondaryScreens';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

/** The iOS back swipe would take over a drag on the map. */
const MAP_SCREEN_OPTIONS = { gestureEnabled: false };

type Props = { screens: SecondaryScreens };

export default function RootNavigator({ screens }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useSession();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  if (status === 'loading') return null;

  /** The browser's history still names the screens from before a sign-in or sign-out. */
  function handleUnhandledAction({ type }: NavigationAction): void {
    const name = status === 'signedIn' ? 'CourseList' : 'SignIn';
    if (type === 'RESET') navigationRef.resetRoot({ routes: [{ name }] });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={createLinking(status === 'signedIn')}
      theme={NAVIGATION_THEME}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
      onUnhandledAction={handleUnhandledAction}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator
        // A URL opened while signed out is shown after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {status === 'signedIn' ? (
          <Stack.Group
            screenLayout={({ children }) => <LibraryScreenLayout>{children}</LibraryScreenLayout>}
          >
            <Stack.Screen name="CourseList" component={CourseListScreen} />
            <Stack.Screen name="RecentlyDeleted" component={screens.RecentlyDeleted} />
            <Stack.Screen name="NewCourse" component={screens.NewCourse} />
            <Stack.Screen name="Editor" component={screens.Editor} options={MAP_SCREEN_OPTIONS} />
            <Stack.Screen name="Properties" component={screens.Properties} />
            <Stack.Screen name="Export" component={screens.Export} />
            <Stack.Screen name="Build" component={screens.Build} options={MAP_SCREEN_OPTIONS} />
            <Stack.Screen name="Compare" component={screens.Compare} options={MAP_SCREEN_OPTIONS} />
            <Stack.Screen name="Conflict" component={screens.Conflict} />
            <Stack.Screen name="Import" component={screens.Import} />
            <Stack.Screen name="Settings" component={screens.Settings} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen
          name="SharedCourse"
          component={SharedCourseScreen}
          options={MAP_SCREEN_OPTIONS}
        />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
