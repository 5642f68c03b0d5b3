import {useTranslation} from 'react-i18next';
import {QueryPlaceholder, UnavailableState} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {OperatorEditor} from '../../components/operators';
import type {DetailScreenProps} from '../../navigation/routes';
import {useSites} from '../../queries/sites';
import {useOperators, useRoles} from '../../queries/operators';

export function OperatorEditorScreen({
  route,
  navigation,
}: DetailScreenProps<'OperatorEditor'>) {
  const {t} = useTranslation();
  const {operatorId} = route.params;
  const operators = useOperators();
  const roles = useRoles();
  const sites = useSites();
  const operator = operators.data?.find(({id}) => id === operatorId);

  if (roles.data && sites.data && (operator || operatorId === undefined)) {
    return (
      <OperatorEditor
        operator={operator}
        roles={roles.data}
        sites={sites.data}
        onCreated={id => navigation.setParams({operatorId: id})}
      />
    );
  }
  const failedQueries = [operators, roles, sites].filter(({error}) => error);
  return (
    <DetailScreen
      title={
        operator?.displayName ??
        t(operatorId ? 'operators.operator' : 'operators.newTitle')
      }
      isEditor
    >
      <ScrollContent>
        {operatorId && operators.data && !operator ? (
          <UnavailableState reason="notFound" />
        ) : (
          <QueryPlaceholder
            query={{
              error: failedQueries[0]?.error,
              refetch: () => failedQueries.forEach(query => query.refetch()),
            }}
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
