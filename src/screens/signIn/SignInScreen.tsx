import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {WelcomeLayout} from '../../components/layout';
import {
  SignInForm,
  SignInStepForm,
  useSignInFlow,
} from '../../components/signIn';
import type {ServerProfile} from '../../domain/serverProfile';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import type {SignedOutParamList} from '../../navigation/routes';
import {useServersStore} from '../../stores';
import {joinDetails} from '../../utils/text';

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignedOutParamList, 'SignIn'>) {
  const server = useServersStore(state =>
    state.servers.find(({id}) => id === route.params.serverId),
  );
  return server && <SignInSteps server={server} onBack={navigation.goBack} />;
}

type Props = {server: ServerProfile; onBack: () => void};

function SignInSteps({server, onBack}: Props) {
  const {t} = useTranslation();
  const flow = useSignInFlow(server);
  const {step} = flow;
  const stepText =
    step && t(`signIn.steps.${step.name}`, {returnObjects: true});
  useHardwareBack(step !== null, flow.cancelStep);
  useAnnouncement(stepText?.title);

  return (
    <WelcomeLayout
      title={stepText?.title ?? t('signIn.title')}
      subtitle={stepText?.message ?? joinDetails(server.name, server.host)}
      onBack={step ? flow.cancelStep : onBack}
    >
      {step ? (
        <SignInStepForm flow={flow} step={step} />
      ) : (
        <SignInForm server={server} flow={flow} />
      )}
    </WelcomeLayout>
  );
}
