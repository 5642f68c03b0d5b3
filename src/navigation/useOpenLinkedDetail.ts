import {StackActions, useNavigation} from '@react-navigation/native';
import type {DetailRoute} from './areaContext';
import {isSameRoute} from './routes';

/** Opens a detail from another one. Returns to it when it is already in the stack, so that an item never has two editors. */
export function useOpenLinkedDetail(): (route: DetailRoute) => void {
  const navigation = useNavigation();
  return route => {
    const routes = navigation.getState()?.routes ?? [];
    const popCount = [...routes]
      .reverse()
      .findIndex(openRoute => isSameRoute(openRoute, route));
    navigation.dispatch(
      popCount === -1
        ? StackActions.push(route.name, route.params)
        : StackActions.pop(popCount),
    );
  };
}
