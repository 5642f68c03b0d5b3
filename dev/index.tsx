import {AppRegistry} from 'react-native';
import {saveDefaultServer} from './defaultServer';
import {PreviewApp} from './PreviewApp';
import {DEFAULT_API_PORT} from './preview/defaultApiPort';
import {createPreviewServices} from './services';

async function startPreview(): Promise<void> {
  const services = createPreviewServices();
  const parameters = new URLSearchParams(location.search);
  if (!parameters.has('skipDefaultServer')) {
    await saveDefaultServer(
      services.settingsStorage,
      Number(parameters.get('apiPort') ?? DEFAULT_API_PORT),
    );
  }
  AppRegistry.registerComponent('Lintel', () => PreviewApp);
  AppRegistry.runApplication('Lintel', {
    rootTag: document.getElementById('root'),
    initialProps: {initialServices: services},
  });
}

startPreview();
