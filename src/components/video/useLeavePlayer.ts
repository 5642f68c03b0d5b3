import {CommonActions, useNavigation} from '@react-navigation/native';
import type {DetailRoute} from '../../navigation/areaContext';

/** Returns a function that opens a detail, or returns to it if it opened the player, so that the two do not accumulate in the stack. */
export function useLeavePlayer(): (route: DetailRoute) => void {
  const navigation = useNavigation();
  return ({name, params}) => {
    const opener = navigation.getState()?.routes.at(-2);
    navigation.dispatch(
      CommonActions.navigate(name, params, {pop: opener?.name === name}),
    );
  };
}
