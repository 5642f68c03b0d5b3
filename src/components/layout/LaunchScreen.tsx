import {StyleSheet, View} from 'react-native';
import {Logo} from '../icons';

/** Continues the native launch screen while stored data loads. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
