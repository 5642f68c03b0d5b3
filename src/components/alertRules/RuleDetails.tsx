import {useTranslation} from 'react-i18next';
import type {AlertRule} from '../../api/alertRules';
import {getRuleFormValues} from '../../domain/alertRuleForm';
import {LANGUAGE_NAMES} from '../../domain/languages';
import {DetailRow, RowGroup} from '../common';
import {
  describeEscalation,
  describeEvents,
  describeLocation,
  describeRecipients,
  describeSchedule,
} from './ruleText';
import {useRuleTargets} from './useRuleTargets';

export function RuleDetails({rule}: {rule: AlertRule}) {
  const {t} = useTranslation();
  const targets = useRuleTargets();
  const values = getRuleFormValues(rule);
  return (
    <RowGroup>
      <DetailRow label={t('alertRules.name')} value={rule.name} />
      <DetailRow
        label={t('alertRules.events.title')}
        value={describeEvents(t, values)}
      />
      <DetailRow
        label={t('alertRules.location.title')}
        value={describeLocation(t, values, targets)}
      />
      <DetailRow
        label={t('alertRules.schedule.title')}
        value={describeSchedule(t, values, targets)}
      />
      <DetailRow
        label={t('alertRules.recipients.title')}
        value={describeRecipients(t, values.recipients, targets)}
      />
      <DetailRow
        label={describeEscalation(t, values)}
        value={
          describeRecipients(t, values.escalationRecipients, targets) ||
          t('alertRules.escalation.off')
        }
      />
      <DetailRow
        label={t('alertRules.language')}
        value={LANGUAGE_NAMES[rule.language]}
      />
    </RowGroup>
  );
}
