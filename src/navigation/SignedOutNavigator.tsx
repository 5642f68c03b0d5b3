import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ConnectScreen} from '../screens/connect/ConnectScreen';
import {SignInScreen} from '../screens/signIn/SignInScreen';
import {useServersStore, useSessionStore} from '../stores';
import {navigationTheme} from './navigationTheme';
import type {SignedOutParamList} from './routes';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator() {
  const serverId = useSessionStore(state => state.signInPrompt?.serverId);
  const isServerSaved = useServersStore(state =>
    state.servers.some(server => server.id === serverId),
  );
  const signInState = {
    routes: [{name: 'Connect'}, {name: 'SignIn', params: {serverId}}],
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      initialState={isServerSaved ? signInState : undefined}
    >
      <SafeAreaView style={styles.safeArea}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Connect" component={ConnectScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </SafeAreaView>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  safeArea: {flex: 1},
});
