import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Operator} from '../../api/operators';
import {describeRoles, describeSites} from '../../i18n/operatorText';
import {useArea} from '../../navigation/areaContext';
import {useSites} from '../../queries/sites';
import {useOperators} from '../../queries/operators';
import {joinDetails, matchesSearch} from '../../utils/text';
import {IconBadge, ListRow, QueryPlaceholder} from '../common';
import {ScrollContent, SearchableList} from '../layout';
import {OperatorStatePill} from './OperatorStatePill';

/** What needs attention comes first. */
const SECTION_STATES = ['locked', 'active', 'disabled'] as const;

/** Has no empty state, because it always holds the signed-in operator. */
export function OperatorList() {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const operators = useOperators();

  if (!operators.data) {
    return (
      <ScrollContent onRefresh={operators.refetch}>
        <QueryPlaceholder query={operators} />
      </ScrollContent>
    );
  }
  const matches = operators.data
    .filter(({displayName, username}) =>
      matchesSearch(`${displayName} ${username}`, search),
    )
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
  return (
    <SearchableList
      searchLabel={t('operators.search')}
      search={search}
      onChangeSearch={setSearch}
      sections={SECTION_STATES.map(state => {
        const items = matches.filter(operator => operator.state === state);
        const title = joinDetails(
          t(`operators.states.${state}`),
          String(items.length),
        );
        return {key: state, title, items};
      })}
      renderRow={renderOperatorRow}
      onRefresh={operators.refetch}
    />
  );
}

function renderOperatorRow(operator: Operator) {
  return <OperatorRow operator={operator} />;
}

function OperatorRow({operator}: {operator: Operator}) {
  const {t} = useTranslation();
  const {selectedRoute, openDetail} = useArea();
  const sites = useSites().data ?? [];
  const {id, state} = operator;
  return (
    <ListRow
      title={operator.displayName}
      subtitle={joinDetails(
        operator.username,
        describeRoles(t, operator),
        sites.length > 1 && describeSites(t, operator, sites),
      )}
      leading={
        <IconBadge
          icon="user"
          tone={state === 'disabled' ? 'neutral' : 'primary'}
        />
      }
      trailing={state !== 'active' && <OperatorStatePill state={state} />}
      isHighlighted={
        selectedRoute?.name === 'OperatorEditor' &&
        selectedRoute.params.operatorId === id
      }
      onPress={() =>
        openDetail({name: 'OperatorEditor', params: {operatorId: id}})
      }
    />
  );
}
