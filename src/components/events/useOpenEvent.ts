import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {SecurityEvent} from '../../api/events';

/** Returns a stable function that opens an event over the current screen, which may be another event. */
export function useOpenEvent(): (event: SecurityEvent) => void {
  const navigation = useNavigation();
  return useCallback(
    ({id}) =>
      navigation.dispatch(StackActions.push('EventDetail', {eventId: id})),
    [navigation],
  );
}
