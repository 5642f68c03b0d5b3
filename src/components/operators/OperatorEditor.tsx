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
import {useToastStore} from '../../stores';
import {Section} from '../common';
import {EditorFooter, EditorScreen, SaveButton} from '../editor';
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
    <EditorScreen
      form={form}
      title={operator?.displayName ?? t('operators.newTitle')}
      canEdit={canEdit}
      isClosing={isClosing}
      footer={
        <EditorFooter
          form={form}
          conflictTitle={t('operators.conflict.title')}
          errorText={findOperatorErrorText(t, form.saveError)}
        >
          <SaveButton
            form={form}
            label={t(operator ? 'operators.save' : 'operators.create')}
            onSaved={handleSaved}
          />
        </EditorFooter>
      }
      sheets={
        operator && (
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
        )
      }
    >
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
    </EditorScreen>
  );
}
