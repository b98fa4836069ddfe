import type { LinkingOptions } from '@react-navigation/native';

import type { RouteParams } from '@/config/routes';

/** Page URLs. None starts with a prefix of the API, such as /auth, /account, /courses or /shares. */
export const LINKING: LinkingOptions<RouteParams> = {
  prefixes: ['pawcours://'],
  config: {
    initialRouteName: 'CourseList',
    screens: {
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
    },
  },
  // A development build is launched with this URL, which names no screen.
  filter: (url) => !url.includes('://expo-development-client'),
};
