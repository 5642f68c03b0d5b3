import {LaunchScreen} from '../components/layout';
import {IntegrityWarning} from '../components/security';
import {SessionProvider} from './SessionProvider';
import {useSessionStore} from '../stores';
import {getRightsKey} from '../stores/sessionStore';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator() {
  const session = useSessionStore(state => state.session);
  const credentials = useSessionStore(state => state.credentials);
  const isLocked = useSessionStore(state => state.isLocked);

  // After a restart, the token is unavailable until the operator passes the lock screen.
  if (isLocked && !credentials) {
    return <LaunchScreen />;
  }
  if (!session || !credentials) {
    return <SignedOutNavigator />;
  }
  return (
    <SessionProvider
      key={credentials.token}
      session={session}
      credentials={credentials}
    >
      {/* A change of rights erases the cache, which unmounts some editors. Remounting all lets each restore its draft. */}
      <SignedInNavigator key={getRightsKey(session)} />
      <IntegrityWarning />
    </SessionProvider>
  );
}
