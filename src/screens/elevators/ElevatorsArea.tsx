import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  GroupedList,
  QueryPlaceholder,
  SkeletonRows,
} from '../../components/common';
import {CabRow} from '../../components/elevators';
import {AreaScreen, FixedContent, ScrollContent} from '../../components/layout';
import {SiteChipRow} from '../../components/sites';
import {filterBySite} from '../../domain/sites';
import {useArea} from '../../navigation/areaContext';
import {AreaStack} from '../../navigation/AreaStack';
import {useElevatorCabs} from '../../queries/equipment';
import {useSelectedSite} from '../../queries/sites';

export function ElevatorsArea() {
  const {t} = useTranslation();
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="elevator"
          tone="neutral"
          {...t('elevators.noSelection', {returnObjects: true})}
        />
      }
    >
      <CabListScreen />
    </AreaStack>
  );
}

function CabListScreen() {
  const {t} = useTranslation();
  const {selectedRoute, openDetail} = useArea();
  const query = useElevatorCabs();
  const {site, sites} = useSelectedSite();
  const openCabId =
    selectedRoute?.name === 'CabDetail' && selectedRoute.params.cabId;

  return (
    <AreaScreen title={t('areas.Elevators')}>
      {sites.length > 1 && (
        <FixedContent>
          <SiteChipRow />
        </FixedContent>
      )}
      {query.data ? (
        <GroupedList
          sections={[{key: 'cabs', items: filterBySite(query.data, site)}]}
          renderRow={cab => (
            <CabRow
              cab={cab}
              isHighlighted={cab.id === openCabId}
              onPress={() =>
                openDetail({name: 'CabDetail', params: {cabId: cab.id}})
              }
            />
          )}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyState
              icon="elevator"
              tone="neutral"
              {...t('elevators.empty', {returnObjects: true})}
            />
          }
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder
            query={query}
            skeleton={<SkeletonRows rowCount={3} />}
          />
        </ScrollContent>
      )}
    </AreaScreen>
  );
}
