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
import {Banner, Button, DiscardGuard} from '../common';
import {
  ConflictSheet,
  DeleteButton,
  EditorFooter,
  EditorNotices,
} from '../editor';
import {DetailScreen, ScrollContent} from '../layout';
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
    <DetailScreen
      title={rule?.name ?? t('alertRules.newRule')}
      isEditor
      actions={
        rule && (
          <DeleteRuleButton
            rule={rule}
            isDisabled={isDeleted || form.write.isPending}
            onDeleted={closeEditor}
          />
        )
      }
      footer={
        isEditable && (
          <EditorFooter
            form={form}
            conflictTitle={t('alertRules.conflict.title')}
            errorText={getSaveErrorText(t, form.saveError)}
          >
            <Button
              label={t('alertRules.save')}
              isDisabled={!isOnline || !form.canSave}
              isBusy={form.write.isPending}
              onPress={() => form.saveForm(handleSaved)}
            />
          </EditorFooter>
        )
      }
    >
      <ScrollContent>
        <EditorNotices
          isDraftRestored={form.isRestored}
          isDeleted={isDeleted && !isClosing}
        />
        {!canViewEvents && (
          <Banner tone="neutral" title={t('alertRules.needsEvents')} />
        )}
        {rule && !isDeleted && <ProblemBanner rule={rule} />}
        <RuleFields
          form={form}
          isReadOnly={!isEditable || form.write.isPending}
        />
        {rule && !isDeleted && canViewEvents && (
          <RuleActivity
            ruleId={rule.id}
            hasUnsavedChanges={hasUnsavedChanges}
          />
        )}
      </ScrollContent>
      {rule && (
        <ConflictSheet
          form={form}
          {...t('alertRules.conflict', {returnObjects: true})}
        >
          <RuleDetails rule={rule} />
        </ConflictSheet>
      )}
      <DiscardGuard
        hasUnsavedChanges={hasUnsavedChanges && isEditable && !isClosing}
      />
    </DetailScreen>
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

function DeleteRuleButton({
  rule: {id, name},
  ...buttonProps
}: {
  rule: AlertRule;
  isDisabled: boolean;
  onDeleted: () => void;
}) {
  const {t} = useTranslation();
  return (
    <DeleteButton
      {...buttonProps}
      deletion={useDeleteAlertRule(id)}
      label={t('alertRules.deletion.label')}
      title={t('alertRules.deletion.title', {name})}
      message={t('alertRules.deletion.message')}
      successMessage={t('alertRules.deletion.done', {name})}
    />
  );
}
