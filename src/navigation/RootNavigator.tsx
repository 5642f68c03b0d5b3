import {SessionProvider} from '../session/SessionProvider';
import {useSessionStore} from '../stores';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator() {
  const session = useSessionStore(state => state.session);
  const credentials = useSessionStore(state => state.credentials);

  if (!session || !credentials) {
    return <SignedOutNavigator />;
  }
  return (
    <SessionProvider
      key={session.expiresAt}
      session={session}
      credentials={credentials}
    >
      <SignedInNavigator />
    </SessionProvider>
  );
}
