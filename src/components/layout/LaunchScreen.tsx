import {StyleSheet, View} from 'react-native';
import {Logo} from '../icons';

/** Matches the native launch screen, and shows while the stores hydrate. */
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
