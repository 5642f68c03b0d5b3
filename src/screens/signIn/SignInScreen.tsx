import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {WelcomeLayout} from '../../components/layout';
import {SignInForm} from '../../components/signIn';
import type {SignedOutParamList} from '../../navigation/routes';
import {useServersStore} from '../../stores';
import {joinDetails} from '../../utils/text';

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignedOutParamList, 'SignIn'>) {
  const {t} = useTranslation();
  const server = useServersStore(state =>
    state.servers.find(({id}) => id === route.params.serverId),
  );
  return (
    server && (
      <WelcomeLayout
        title={t('signIn.title')}
        subtitle={joinDetails(server.name, server.host)}
        onBack={navigation.goBack}
      >
        <SignInForm server={server} />
      </WelcomeLayout>
    )
  );
}
