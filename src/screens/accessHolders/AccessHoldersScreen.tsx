import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessHolderFilters,
  AccessHolderList,
} from '../../components/accessHolders';
import {IconButton, UnavailableState} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {
  getAccessPointLocation,
  getAccessPointName,
} from '../../domain/accessPoint';
import {getPresetRange} from '../../domain/dateRange';
import {listPermittedReportTypes} from '../../domain/reportForm';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useFormatter} from '../../i18n/useFormatter';
import type {DetailScreenProps} from '../../navigation/routes';
import {useAccessPoints} from '../../queries/accessPoints';
import type {AccessHolderFilter} from '../../queries/history';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';

export function AccessHoldersScreen({
  route,
  navigation,
}: DetailScreenProps<'AccessHolders'>) {
  const {t} = useTranslation();
  const {accessPointId} = route.params;
  const isPermitted = useIsPermitted('cards.view');
  const {getLocalDate} = useFormatter();
  const {permissions} = useSession();
  const canRequestReport =
    permissions.includes('reports.request') &&
    listPermittedReportTypes(permissions).includes('doorAccess');
  const point = useAccessPoints().data?.find(({id}) => id === accessPointId);
  const [filter, setFilter] = useState<AccessHolderFilter>({search: ''});
  const search = useDebouncedValue(filter.search);
  const openCard = useCallback(
    (cardId: string) => navigation.push('CardProfile', {cardId}),
    [navigation],
  );

  return (
    <DetailScreen
      title={t(
        filter.range ? 'accessHolders.pastTitle' : 'accessHolders.title',
      )}
      actions={
        canRequestReport && (
          <IconButton
            icon="file"
            label={t('accessHolders.report')}
            onPress={() =>
              navigation.navigate('ReportRequest', {
                type: 'doorAccess',
                accessPointId,
                range: filter.range ?? getPresetRange('today', getLocalDate()),
              })
            }
          />
        )
      }
    >
      {isPermitted ? (
        <>
          <AccessHolderFilters
            accessPointName={
              point &&
              joinDetails(
                getAccessPointName(point),
                getAccessPointLocation(point),
              )
            }
            filter={filter}
            onChange={setFilter}
          />
          <AccessHolderList
            accessPointId={accessPointId}
            filter={{...filter, search}}
            onClearSearch={() => setFilter({...filter, search: ''})}
            onOpenCard={openCard}
          />
        </>
      ) : (
        <ScrollContent>
          <UnavailableState reason="notPermitted" />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
