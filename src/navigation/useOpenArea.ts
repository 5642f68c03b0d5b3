import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type {AreaName, AreaParamList} from './routes';

/** Returns a function that shows an area's first screen. */
export function useOpenArea() {
  const navigation = useNavigation();
  return <Name extends AreaName>(
    areaName: Name,
    params?: AreaParamList[Name],
  ) => {
    const tabNavigation = navigation.getParent() ?? navigation;
    const stack = tabNavigation
      .getState()
      ?.routes.find(route => route.name === areaName)?.state;
    navigation.dispatch(CommonActions.navigate(areaName, params));
    // The nested params `screen` and `pop` would close an editor without its discard prompt.
    if (stack && stack.routes.length > 1) {
      navigation.dispatch({...StackActions.popToTop(), target: stack.key});
    }
  };
}
