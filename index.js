// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/native/services';
import {useCurrentServices} from './src/native/useCurrentServices';

const services = createNativeServices();

function Root() {
  return <App services={useCurrentServices(services)} />;
}

AppRegistry.registerComponent(appName, () => Root);
