import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {
  Operator,
  OperatorAction,
  RoleDefinition,
} from '../../api/operators';
import type {Schemas} from '../../api/types';
import {useEditorExit} from '../../hooks/useEditorExit';
import {findOperatorErrorText} from '../../i18n/operatorText';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {Button, DiscardGuard, Section} from '../common';
import {EditorFooter, EditorNotices} from '../editor';
import {DetailScreen, ScrollContent} from '../layout';
import {NameFields} from './NameFields';
import {OperatorActionSheet} from './OperatorActionSheet';
import {OperatorConflictSheet} from './OperatorConflictSheet';
import {OperatorSummary} from './OperatorSummary';
import {RoleSection} from './RoleSection';
import {SignInSection} from './SignInSection';
import {SiteSection} from './SiteSection';
import {TemporaryPasswordSheet} from './TemporaryPasswordSheet';
import {useOperatorForm} from './useOperatorForm';

type Props = {
  /** Undefined for a new operator. */
  operator: Operator | undefined;
  roles: RoleDefinition[];
  sites: Schemas['Site'][];
  /** The editor stays open for a new operator, to show the temporary password. */
  onCreated: (operatorId: string) => void;
};

export function OperatorEditor({operator, roles, sites, onCreated}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const isOnline = useIsOnline();
  const {isClosing, closeEditor} = useEditorExit();
  const [action, setAction] = useState<OperatorAction>();
  const [password, setPassword] = useState<string | null>();
  const form = useOperatorForm(operator, onCreated, setPassword);
  const canEdit = operator?.isManageable ?? true;
  const fieldProps = {form, isDisabled: !canEdit || form.write.isPending};

  function handleSaved({id, displayName}: Operator) {
    if (operator) {
      showToast(t('operators.saved', {name: displayName}));
      closeEditor();
    } else {
      onCreated(id);
    }
  }

  function openAction(nextAction: OperatorAction) {
    Keyboard.dismiss();
    setAction(nextAction);
  }

  return (
    <DetailScreen
      title={operator?.displayName ?? t('operators.newTitle')}
      isEditor
      footer={
        canEdit && (
          <EditorFooter
            form={form}
            conflictTitle={t('operators.conflict.title')}
            errorText={findOperatorErrorText(t, form.saveError)}
          >
            <Button
              label={t(operator ? 'operators.save' : 'operators.create')}
              isDisabled={!isOnline || !form.canSave}
              isBusy={form.write.isPending}
              onPress={() => form.saveForm(handleSaved)}
            />
          </EditorFooter>
        )
      }
    >
      <ScrollContent>
        <EditorNotices isDraftRestored={form.isRestored} />
        {operator ? (
          <OperatorSummary operator={operator} onAction={openAction} />
        ) : (
          <NameFields {...fieldProps} />
        )}
        <RoleSection {...fieldProps} roles={roles} />
        <SiteSection {...fieldProps} sites={sites} />
        <SignInSection
          {...fieldProps}
          operator={operator}
          onAction={openAction}
        />
        {operator && canEdit && (
          <Section title={t('operators.identity')}>
            <NameFields {...fieldProps} />
          </Section>
        )}
      </ScrollContent>
      {operator && (
        <>
          <OperatorActionSheet
            operator={operator}
            action={action}
            onClose={() => setAction(undefined)}
            onPassword={setPassword}
          />
          <TemporaryPasswordSheet
            operator={operator}
            password={password}
            onClose={() => setPassword(undefined)}
            onReset={() => openAction('resetPassword')}
          />
          <OperatorConflictSheet
            operator={operator}
            sites={sites}
            form={form}
          />
        </>
      )}
      <DiscardGuard
        hasUnsavedChanges={form.hasUnsavedChanges && canEdit && !isClosing}
      />
    </DetailScreen>
  );
}
