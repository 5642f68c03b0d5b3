import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {QueryPlaceholder, UnavailableState} from '../../components/common';
import {useListedRecord} from '../../components/editor';
import {FloorPlanEditor} from '../../components/floorPlanEditor';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useFloorPlans} from '../../queries/floorPlans';
import {useSelectedSite, useSites} from '../../queries/sites';
import {useIsPermitted} from '../../session/sessionScope';

export function FloorPlanEditorScreen({
  route,
  navigation,
}: DetailScreenProps<'FloorPlanEditor'>) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {floorPlanId} = route.params;
  const canEdit = useIsPermitted('plans.edit');
  const planQuery = useFloorPlans();
  const siteQuery = useSites();
  const {site, sites} = useSelectedSite();
  const defaultSiteId = (site ?? sites[0])?.id;

  const {record: floorPlan, isDeleted} = useListedRecord(
    planQuery.data,
    floorPlanId,
  );

  if (canEdit && defaultSiteId && (floorPlan || !floorPlanId)) {
    return (
      <FloorPlanEditor
        floorPlan={floorPlan}
        defaultSiteId={defaultSiteId}
        isDeleted={isDeleted}
        onCreated={id => navigation.setParams({floorPlanId: id})}
        onSaved={id => navigate('Doors', {floorPlanId: id})}
      />
    );
  }

  const pendingQuery = [planQuery, siteQuery].find(({data}) => !data);
  return (
    <DetailScreen title={t('floorPlans.floorPlan')} isEditor>
      <ScrollContent>
        {canEdit && pendingQuery ? (
          <QueryPlaceholder query={pendingQuery} />
        ) : (
          <UnavailableState reason={canEdit ? 'notFound' : 'notPermitted'} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
