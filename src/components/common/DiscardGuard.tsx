import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {createRequiredContext} from '../../utils/requiredContext';
import {ConfirmationSheet} from './ConfirmationSheet';

type BlockedNavigation = {routeKey: string; resume: () => void};

const [DiscardPromptContext, useDiscardPrompt] = createRequiredContext<{
  openPrompt(navigation: BlockedNavigation): void;
  /** Closes the prompt, if the screen `routeKey` opened it, and resumes its navigation. */
  confirmPrompt(routeKey: string): void;
}>('DiscardPromptContext');

type Props = {
  hasUnsavedChanges: boolean;
  /** Handles going back in place of the prompt, for a step inside an editor. */
  onBack?: () => void;
};

/** Asks before any navigation removes the screen, the back gesture and Android's back button included. */
export function DiscardGuard({hasUnsavedChanges, onBack}: Props) {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const {openPrompt, confirmPrompt} = useDiscardPrompt();

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) => {
    if (onBack && (action.type === 'GO_BACK' || action.type === 'POP')) {
      onBack();
      return;
    }
    openPrompt({
      routeKey,
      resume() {
        // A save can have closed the screen. RESET still opens the pressed row, but another action would close a second screen.
        const isOpen = navigation
          .getState()
          ?.routes.some(({key}) => key === routeKey);
        if (isOpen || action.type === 'RESET') {
          navigation.dispatch(action);
        }
      },
    });
  });

  // A save that completes while the prompt is open leaves nothing to discard.
  useEffect(() => {
    if (!hasUnsavedChanges) {
      confirmPrompt(routeKey);
    }
  }, [hasUnsavedChanges, confirmPrompt, routeKey]);

  return null;
}

/** Shows the prompt for a whole stack, because iOS presents no modal from an editor that another screen covers. */
export function DiscardPromptProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const [prompt, setPrompt] = useState<
    (BlockedNavigation & {isConfirmed?: boolean}) | null
  >(null);
  const actions = useMemo(
    () => ({
      openPrompt: setPrompt,
      confirmPrompt: (routeKey: string) =>
        setPrompt(current =>
          current?.routeKey === routeKey
            ? {...current, isConfirmed: true}
            : current,
        ),
    }),
    [],
  );

  return (
    <DiscardPromptContext value={actions}>
      {children}
      <ConfirmationSheet
        isVisible={prompt !== null && !prompt.isConfirmed}
        icon="warning"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onClose={() => setPrompt(null)}
        onConfirm={() => prompt && actions.confirmPrompt(prompt.routeKey)}
        onHidden={() => {
          if (prompt?.isConfirmed) {
            setPrompt(null);
            prompt.resume();
          }
        }}
      />
    </DiscardPromptContext>
  );
}
