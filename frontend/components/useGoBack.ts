import { CommonActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the navigator's first route when the screen was opened by its URL. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (firstRouteName) {
      navigation.dispatch(CommonActions.reset({ routes: [{ name: firstRouteName }] }));
    }
  };
}
