import { CommonActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the home screen if a link opened this one without any history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const stack = navigation.getParent() ?? navigation;
    const homeRouteName = stack.getState()?.routeNames[0];
    if (stack.canGoBack()) stack.goBack();
    else if (homeRouteName)
      stack.dispatch(CommonActions.reset({ routes: [{ name: homeRouteName }] }));
  };
}
