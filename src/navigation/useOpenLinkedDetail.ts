import {StackActions, useNavigation} from '@react-navigation/native';
import type {DetailRoute} from './areaContext';

/** Opens a detail from another one. Returns to it when it is already in the stack, so that an item never has two editors. */
export function useOpenLinkedDetail(): (route: DetailRoute) => void {
  const navigation = useNavigation();
  return ({name, params}) => {
    const routes = navigation.getState()?.routes ?? [];
    const openIndex = routes.findIndex(
      route =>
        route.name === name &&
        JSON.stringify(route.params) === JSON.stringify(params),
    );
    navigation.dispatch(
      openIndex === -1
        ? StackActions.push(name, params)
        : StackActions.pop(routes.length - 1 - openIndex),
    );
  };
}
