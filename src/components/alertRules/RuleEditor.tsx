import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {AlertRule} from '../../api/alertRules';
import {hasErrorCode} from '../../api/apiError';
import {useEditorExit} from '../../hooks/useEditorExit';
import {getErrorText, type ErrorText} from '../../i18n/errorText';
import {useDeleteAlertRule} from '../../queries/alertRules';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {Banner} from '../common';
import {
  ConflictSheet,
  DeleteButton,
  EditorFooter,
  EditorScreen,
  SaveButton,
} from '../editor';
import {RuleActivity} from './RuleActivity';
import {RuleDetails} from './RuleDetails';
import {RuleFields} from './RuleFields';
import {describeProblem} from './ruleText';
import {useRuleForm} from './useRuleForm';
import {useRuleTargets} from './useRuleTargets';

type Props = {
  /** Undefined for a new rule. */
  rule: AlertRule | undefined;
  isDeleted: boolean;
  onCreated: (ruleId: string) => void;
};

export function RuleEditor({rule, isDeleted, onCreated}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const isOnline = useIsOnline();
  const canViewEvents = useIsPermitted('events.view');
  const {isClosing, closeEditor} = useEditorExit();
  const form = useRuleForm(rule, onCreated);
  const deletion = useDeleteAlertRule(rule?.id ?? 'new');
  const {hasUnsavedChanges} = form;
  // An outage does not interrupt an operator who is editing.
  const isEditable =
    canViewEvents && !isDeleted && (!rule || hasUnsavedChanges || isOnline);

  /** The editor stays open, because the next step is to send a test. */
  function handleSaved({id, name}: AlertRule) {
    showToast(t('alertRules.saved', {name}));
    onCreated(id);
  }

  return (
    <EditorScreen
      form={form}
      title={rule?.name ?? t('alertRules.newRule')}
      actions={
        rule && (
          <DeleteButton
            deletion={deletion}
            label={t('alertRules.deletion.label')}
            title={t('alertRules.deletion.title', {name: rule.name})}
            message={t('alertRules.deletion.message')}
            successMessage={t('alertRules.deletion.done', {name: rule.name})}
            isDisabled={isDeleted || form.write.isPending}
            onDeleted={closeEditor}
          />
        )
      }
      canEdit={isEditable}
      isDeleted={isDeleted}
      isClosing={isClosing}
      footer={
        <EditorFooter
          form={form}
          conflictTitle={t('alertRules.conflict.title')}
          errorText={getSaveErrorText(t, form.saveError)}
        >
          <SaveButton
            form={form}
            label={t('alertRules.save')}
            onSaved={handleSaved}
          />
        </EditorFooter>
      }
      sheets={
        rule && (
          <ConflictSheet
            form={form}
            {...t('alertRules.conflict', {returnObjects: true})}
          >
            <RuleDetails rule={rule} />
          </ConflictSheet>
        )
      }
    >
      {!canViewEvents && (
        <Banner
          tone="neutral"
          {...t('alertRules.needsEvents', {returnObjects: true})}
        />
      )}
      {rule && !isDeleted && <ProblemBanner rule={rule} />}
      <RuleFields
        form={form}
        isReadOnly={!isEditable || form.write.isPending}
      />
      {rule && !isDeleted && canViewEvents && (
        <RuleActivity ruleId={rule.id} hasUnsavedChanges={hasUnsavedChanges} />
      )}
    </EditorScreen>
  );
}

function getSaveErrorText(t: TFunction, error: unknown): ErrorText {
  if (hasErrorCode(error, 'UNKNOWN_ALERT_TARGET')) {
    return t('alertRules.errors.unknownTarget', {returnObjects: true});
  }
  return hasErrorCode(error, 'TOO_MANY_ALERT_RULES')
    ? t('alertRules.errors.tooManyRules', {returnObjects: true})
    : getErrorText(t, error);
}

function ProblemBanner({rule: {problems}}: {rule: AlertRule}) {
  const {t} = useTranslation();
  const {webhooks} = useRuleTargets();
  return (
    problems.length > 0 && (
      <Banner
        tone="warning"
        title={t('alertRules.failing.editor')}
        message={problems
          .map(problem => describeProblem(t, problem, webhooks))
          .join('\n')}
      />
    )
  );
}
