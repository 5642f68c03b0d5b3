import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSessionManager} from '../../session/sessionManager';
import {useSessionStore} from '../../stores';
import {sizes, spacing} from '../../theme';
import {Button, EmptyState} from '../common';

type Props = PropsWithChildren<{
  onError: (error: unknown) => void;
  /** Removes stored data that could cause the error again. The children mount after it resolves. */
  onRestart: () => Promise<void>;
}>;
type State = {hasFailed: boolean};

/** React offers error boundaries only as classes. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = {hasFailed: false};

  static getDerivedStateFromError(): State {
    return {hasFailed: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  private async restartChildren() {
    await this.props.onRestart();
    this.setState({hasFailed: false});
  }

  override render() {
    return this.state.hasFailed ? (
      <RecoveryScreen onRetry={() => this.restartChildren()} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {endSession} = useSessionManager();
  const isSignedIn = useSessionStore(state => state.session !== null);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.screen,
        {paddingBottom: insets.bottom + spacing.xl},
      ]}
    >
      <EmptyState
        icon="warning"
        tone="warning"
        title={t('security.recovery.title')}
        message={t('security.recovery.message')}
        action={{
          label: t('security.recovery.action'),
          icon: 'refresh',
          onPress: onRetry,
        }}
      />
      {isSignedIn && (
        <Button
          variant="secondary"
          label={t('settings.signOut.action')}
          onPress={() => endSession('signedOut').then(onRetry)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    padding: spacing.xl,
  },
});
