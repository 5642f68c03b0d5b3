import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CardEditorScreen} from '../screens/cards/CardEditorScreen';
import {ServersScreen} from '../screens/settings/ServersScreen';
import {VideoPlayerScreen} from '../screens/video/VideoPlayerScreen';
import type {AreaStackParamList} from './routes';

export const Stack = createNativeStackNavigator<AreaStackParamList>();

export function renderDetailScreens() {
  return (
    <>
      <Stack.Screen name="Servers" component={ServersScreen} />
      <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
      <Stack.Screen name="CardEditor" component={CardEditorScreen} />
    </>
  );
}
