import type { LinkingOptions } from '@react-navigation/native';

import type { RouteParams } from '@/config/routes';

/** Page URLs. None starts with a prefix of the API, such as /auth, /account, /courses or /shares. */
const SCREEN_PATHS: Record<keyof RouteParams, string> = {
  SignIn: 'sign-in',
  ForgotPassword: 'forgot-password',
  ResetPassword: 'reset-password/:token',
  CourseList: '',
  RecentlyDeleted: 'deleted',
  NewCourse: 'new',
  Editor: 'course/:courseId',
  Properties: 'course/:courseId/properties',
  Export: 'course/:courseId/export',
  Build: 'course/:courseId/build',
  Conflict: 'course/:courseId/conflict',
  Compare: 'compare/:sourceCourseId/:targetCourseId',
  Import: 'import',
  SharedCourse: 's/:token',
  Settings: 'settings',
  NotFound: '*',
};

export function createLinking(isSignedIn: boolean): LinkingOptions<RouteParams> {
  return {
    prefixes: ['pawcours://'],
    // The browser's Back is ignored if its URL yields a route that the navigator does not have.
    config: { initialRouteName: isSignedIn ? 'CourseList' : undefined, screens: SCREEN_PATHS },
    // A development build is launched with this URL, which names no screen.
    filter: (url) => !url.includes('://expo-development-client'),
  };
}
