import {useTranslation} from 'react-i18next';
import type {AlertRule} from '../../api/alertRules';
import {getRuleFormValues} from '../../domain/alertRuleForm';
import {useArea} from '../../navigation/areaContext';
import {useAlertRules} from '../../queries/alertRules';
import {useIsOnline} from '../../session/connectionHooks';
import {joinDetails} from '../../utils/text';
import {
  EmptyState,
  GroupedList,
  IconBadge,
  ListRow,
  QueryPlaceholder,
} from '../common';
import {ScrollContent} from '../layout';
import {
  describeEvents,
  describeLocation,
  describeProblem,
  describeRecipients,
  describeSchedule,
} from './ruleText';
import {useRuleTargets} from './useRuleTargets';

export function RuleList() {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isOnline = useIsOnline();
  const rules = useAlertRules();

  if (!rules.data) {
    return (
      <ScrollContent onRefresh={rules.refetch}>
        <QueryPlaceholder query={rules} />
      </ScrollContent>
    );
  }
  const sortedRules = [...rules.data].sort((left, right) =>
    left.name.localeCompare(right.name),
  );
  const failingRules = sortedRules.filter(({problems}) => problems.length > 0);
  return (
    <GroupedList
      sections={[
        {
          key: 'failing',
          title: t('alertRules.failing.section'),
          items: failingRules,
        },
        {
          key: 'other',
          title:
            failingRules.length > 0 ? t('alertRules.otherRules') : undefined,
          items: sortedRules.filter(({problems}) => problems.length === 0),
        },
      ]}
      renderRow={renderRuleRow}
      ListEmptyComponent={
        <EmptyState
          icon="bell"
          {...t('alertRules.empty', {returnObjects: true})}
          action={{
            label: t('alertRules.add'),
            icon: 'add',
            isDisabled: !isOnline,
            onPress: () => openDetail({name: 'AlertRule', params: {}}),
          }}
        />
      }
      onRefresh={rules.refetch}
    />
  );
}

function renderRuleRow(rule: AlertRule) {
  return <RuleRow rule={rule} />;
}

function RuleRow({rule}: {rule: AlertRule}) {
  const {t} = useTranslation();
  const {selectedRoute, openDetail} = useArea();
  const targets = useRuleTargets();
  const values = getRuleFormValues(rule);
  const [problem] = rule.problems;
  const conditions = joinDetails(
    describeEvents(t, values),
    describeLocation(t, values, targets),
    values.schedule !== null && describeSchedule(t, values, targets),
  );
  return (
    <ListRow
      leading={
        problem ? (
          <IconBadge icon="warning" tone="warning" />
        ) : (
          <IconBadge icon="bell" />
        )
      }
      title={rule.name}
      subtitle={`${conditions}\n${describeRecipients(t, values.recipients, targets)}`}
      note={problem && describeProblem(t, problem, targets.webhooks)}
      hasChevron
      isHighlighted={
        selectedRoute?.name === 'AlertRule' &&
        selectedRoute.params.ruleId === rule.id
      }
      onPress={() => openDetail({name: 'AlertRule', params: {ruleId: rule.id}})}
    />
  );
}
