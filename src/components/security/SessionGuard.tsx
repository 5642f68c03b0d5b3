import {useEffect, type PropsWithChildren} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {ActivityContext} from '../../session/activity';
import {useSessionManager} from '../../session/sessionManager';
import {useBackgroundLock} from '../../session/useBackgroundLock';
import {useSessionEndNotification} from '../../session/useSessionEndNotification';
import {useSessionStore} from '../../stores';
import {LockScreen} from './LockScreen';
import {SessionCountdown} from './SessionCountdown';

/** Applies the inactivity timeout, the expiry and the biometric lock to everything inside it. */
export function SessionGuard({children}: PropsWithChildren) {
  const {recordActivity, endSessionIfOverdue} = useSessionManager();
  const session = useSessionStore(state => state.session);
  const isLocked = useSessionStore(state => state.isLocked);
  useSessionEndNotification();
  useBackgroundLock();

  useEffect(() => {
    // Timers do not run in the background.
    const subscription = AppState.addEventListener(
      'change',
      endSessionIfOverdue,
    );
    return () => subscription.remove();
  }, [endSessionIfOverdue]);

  function recordTouch() {
    recordActivity();
    // False declines the responder role, so the touch reaches its target.
    return false;
  }

  return (
    <>
      <View
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={recordTouch}
        style={styles.content}
      >
        <ActivityContext value={recordActivity}>{children}</ActivityContext>
      </View>
      {session && (
        <SessionCountdown session={session} isWarningHidden={isLocked} />
      )}
      {session && isLocked && <LockScreen session={session} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
