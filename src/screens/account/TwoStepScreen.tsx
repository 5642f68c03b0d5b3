import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TwoStepSetup} from '../../api/account';
import {TwoStepSettings} from '../../components/account';
import {DiscardGuard, QueryPlaceholder} from '../../components/common';
import {TwoStepSetupForm} from '../../components/credentials';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useAccount, useEnableTwoStep} from '../../queries/account';
import {useToastStore} from '../../stores';

export function TwoStepScreen() {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const {isClosing, closeEditor} = useEditorExit();
  const account = useAccount();
  const [setup, setSetup] = useState<TwoStepSetup>();
  const confirmation = useEnableTwoStep(() => finishChange('enabled'));

  function finishChange(outcome: 'enabled' | 'disabled') {
    showToast(t(`account.twoStep.${outcome}`));
    closeEditor();
  }

  return (
    <DetailScreen title={t('account.twoStep.title')} isEditor>
      <ScrollContent>
        {setup && (
          <TwoStepSetupForm
            setup={setup}
            submitLabel={t('account.twoStep.enable')}
            request={confirmation}
            onSubmit={confirmation.mutate}
          />
        )}
        {!setup &&
          (account.data ? (
            <TwoStepSettings
              account={account.data}
              onSetupCreated={setSetup}
              onDisabled={() => finishChange('disabled')}
            />
          ) : (
            <QueryPlaceholder query={account} />
          ))}
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={setup !== undefined && !isClosing} />
    </DetailScreen>
  );
}
