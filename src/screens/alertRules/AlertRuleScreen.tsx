import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RuleEditor} from '../../components/alertRules';
import {UnavailableState} from '../../components/common';
import {DetailScreen} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useAccessPoints, useSchedules} from '../../queries/accessPoints';
import {useAlertChannels, useAlertRules} from '../../queries/alertRules';
import {useSites} from '../../queries/sites';
import {PendingScreen} from '../calendar/PendingScreen';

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
  const currentRule = rules.data?.find(({id}) => id === ruleId);
  // A deleted rule stays on the screen, under a notice.
  const [lastRule, setLastRule] = useState(currentRule);
  if (currentRule && currentRule !== lastRule) {
    setLastRule(currentRule);
  }
  const title = t(ruleId ? 'alertRules.rule' : 'alertRules.newRule');

  if (queries.some(({data}) => !data)) {
    return <PendingScreen title={title} queries={queries} />;
  }
  if (ruleId && !lastRule) {
    return (
      <DetailScreen title={title} isEditor>
        <UnavailableState reason="notFound" />
      </DetailScreen>
    );
  }
  return (
    <RuleEditor
      rule={lastRule}
      isDeleted={ruleId !== undefined && !currentRule}
      onCreated={createdId => navigation.setParams({ruleId: createdId})}
    />
  );
}
