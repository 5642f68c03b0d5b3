import {useNavigation} from '@react-navigation/native';
import type {EventSelection} from '../../domain/eventSelection';

/** Returns a function that shows the list of the Events area with `selection` in its filter bar. */
export function useOpenEventsArea(): (selection: EventSelection) => void {
  const navigation = useNavigation();
  return selection =>
    navigation.navigate('Events', {screen: 'AreaRoot', pop: true, selection});
}
