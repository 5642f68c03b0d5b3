import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryPlaceholder, UnavailableState} from '../../components/common';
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

  const listedPlan = planQuery.data?.find(({id}) => id === floorPlanId);
  // Outlives a deletion, so that the editor stays mounted and can report it.
  const [lastPlan, setLastPlan] = useState(listedPlan);
  if (listedPlan && listedPlan !== lastPlan) {
    setLastPlan(listedPlan);
  }
  const floorPlan = listedPlan ?? lastPlan;

  if (canEdit && defaultSiteId && (floorPlan || !floorPlanId)) {
    return (
      <FloorPlanEditor
        floorPlan={floorPlan}
        defaultSiteId={defaultSiteId}
        isDeleted={floorPlan !== listedPlan}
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
