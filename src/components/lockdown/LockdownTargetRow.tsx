import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Floor} from '../../domain/elevators';
import type {LockdownTarget} from '../../domain/lockdowns';
import {DoorRow} from '../doors';
import {FloorRow} from '../elevators';

export function LockdownTargetRow({target}: {target: LockdownTarget}) {
  const navigation = useNavigation();
  const openDoor = useCallback(
    (doorId: string) => navigation.navigate('DoorDetail', {doorId}),
    [navigation],
  );
  const openCab = useCallback(
    ({cabId}: Floor) => navigation.navigate('CabDetail', {cabId}),
    [navigation],
  );

  return target.type === 'door' ? (
    <DoorRow door={target.door} onPress={openDoor} />
  ) : (
    <FloorRow floor={target.floor} cabName={target.cabName} onPress={openCab} />
  );
}
