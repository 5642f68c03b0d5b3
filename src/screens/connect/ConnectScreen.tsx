import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {WelcomeLayout} from '../../components/layout';
import {ServerList} from '../../components/servers';
import type {SignedOutParamList} from '../../navigation/routes';

export function ConnectScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParamList, 'Connect'>) {
  const {t} = useTranslation();
  return (
    <WelcomeLayout title={t('servers.title')} subtitle={t('servers.subtitle')}>
      <ServerList
        onSelect={server =>
          navigation.navigate('SignIn', {serverId: server.id})
        }
      />
    </WelcomeLayout>
  );
}
