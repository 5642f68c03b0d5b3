import {useNavigation} from '@react-navigation/native';
import {useOpenEventsArea} from '../events/useOpenEventsArea';

/** Returns a function that opens an event in the Events area, or for null its unfiltered list. */
export function useOpenAlert(): (eventId: string | null) => void {
  const navigation = useNavigation();
  const openEventsArea = useOpenEventsArea();
  return eventId =>
    eventId === null
      ? openEventsArea({})
      : // `initial: false` keeps the list under the detail when the area has not been opened yet.
        navigation.navigate('Events', {
          screen: 'EventDetail',
          params: {eventId},
          initial: false,
        });
}
