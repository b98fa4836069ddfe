import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  /** `shareToken` names the shared course to open after sign-in. */
  SignIn: { shareToken?: string } | undefined;
  ForgotPassword: undefined;
  ResetPassword: { token: string };
  CourseList: undefined;
  RecentlyDeleted: undefined;
  NewCourse: undefined;
  Editor: { courseId: string };
  Properties: { courseId: string };
  /** `hiddenPaths` lists the path kinds hidden in the editor, separated by commas. */
  Export: { courseId: string; hiddenPaths?: string };
  Build: { courseId: string };
  Conflict: { courseId: string };
  Compare: { sourceCourseId: string; targetCourseId: string };
  Import: undefined;
  /** `buildSetNo` opens Build mode on that number set. */
  SharedCourse: { token: string; buildSetNo?: string };
  Settings: undefined;
  NotFound: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

declare global {
  // React Navigation types useNavigation() through this global interface.
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
