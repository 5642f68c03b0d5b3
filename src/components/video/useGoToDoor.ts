import {useNavigation} from '@react-navigation/native';

/** Returns to the door's screen if that opened the player, so that the two do not accumulate in the stack. */
export function useGoToDoor() {
  const navigation = useNavigation();
  return (doorId: string) =>
    navigation.navigate('DoorDetail', {doorId}, {pop: true});
}
