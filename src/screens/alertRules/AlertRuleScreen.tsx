import {useTranslation} from 'react-i18next';
import {RuleEditor} from '../../components/alertRules';
import {PendingScreen, useListedRecord} from '../../components/editor';
import type {DetailScreenProps} from '../../navigation/routes';
import {useAccessPoints, useSchedules} from '../../queries/accessPoints';
import {useAlertChannels, useAlertRules} from '../../queries/alertRules';
import {useSites} from '../../queries/sites';

export function AlertRuleScreen({
  route,
  navigation,
}: DetailScreenProps<'AlertRule'>) {
  const {t} = useTranslation();
  const {ruleId} = route.params;
  const rules = useAlertRules();
  const queries = [
    rules,
    useAlertChannels(),
    useSites(),
    useAccessPoints(),
    useSchedules(),
  ];
  const {record, isDeleted} = useListedRecord(rules.data, ruleId);
  const title = t(ruleId ? 'alertRules.rule' : 'alertRules.newRule');

  if (queries.some(({data}) => !data) || (ruleId && !record)) {
    return <PendingScreen title={title} queries={queries} />;
  }
  return (
    <RuleEditor
      rule={record}
      isDeleted={isDeleted}
      onCreated={createdId => navigation.setParams({ruleId: createdId})}
    />
  );
}
