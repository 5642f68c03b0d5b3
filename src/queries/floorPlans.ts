import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createFloorPlan,
  deleteFloorPlan,
  listFloorPlans,
  updateFloorPlan,
  type FloorPlan,
} from '../api/floorPlans';
import type {FloorPlanFormValues} from '../domain/floorPlanForm';
import {
  applyFloorPlanChange,
  applyFloorPlanMessages,
  findFloorPlanOf,
  sortFloorPlans,
} from '../domain/floorPlans';
import {useLiveListOptions, type LiveList} from './liveList';
import {useSelectedSite} from './sites';
import {useListCache} from './useListCache';
import {useWrite, type FormSubmission} from './useWrite';

export const FLOOR_PLAN_LIST: LiveList<FloorPlan> = {
  queryKey: ['floorPlans'],
  permission: 'doors.view',
  messageKind: 'floorPlan',
  isRefetchDelayed: true,
  listItems: api => listFloorPlans(api).then(sortFloorPlans),
  applyMessages: applyFloorPlanMessages,
};

export function useFloorPlans() {
  return useQuery(useLiveListOptions(FLOOR_PLAN_LIST));
}

/** `data` is null when no plan has the door. */
export function useDoorFloorPlan(doorId: string) {
  return useQuery({
    ...useLiveListOptions(FLOOR_PLAN_LIST),
    select: floorPlans => findFloorPlanOf(floorPlans, doorId) ?? null,
  });
}

/** The plans of the selected site. Empty while they load, so that a site without plans shows no trace of them. */
export function useSiteFloorPlans(): FloorPlan[] {
  const {site} = useSelectedSite();
  const {data = [], isEnabled} = useFloorPlans();
  return data.filter(({siteId}) => isEnabled && (!site || siteId === site.id));
}

function useFloorPlanCache() {
  const queryClient = useQueryClient();
  const {queryKey} = FLOOR_PLAN_LIST;
  const {reloadIfOutdated} = useListCache(queryKey);
  return {
    applyWrite(id: string, floorPlan?: FloorPlan) {
      queryClient.setQueryData<FloorPlan[]>(
        queryKey,
        floorPlans =>
          floorPlans && applyFloorPlanChange(floorPlans, {id, floorPlan}),
      );
    },
    onError: (error: Error) => reloadIfOutdated(error),
  };
}

export function useSaveFloorPlan(floorPlanId = 'new') {
  const {applyWrite, onError} = useFloorPlanCache();
  return useWrite<FloorPlan, FormSubmission<FloorPlan, FloorPlanFormValues>>({
    name: `floorPlan:${floorPlanId}`,
    send(api, {base, values: {name, siteId, image, pins}}) {
      if (!image) {
        throw new Error(
          'values.image is null, which floorPlanFormSchema rejects',
        );
      }
      const fields = {name, imageId: image.id, pins};
      return base
        ? updateFloorPlan(api, base.id, {...fields, revision: base.revision})
        : createFloorPlan(api, {...fields, siteId});
    },
    onSuccess: floorPlan => applyWrite(floorPlan.id, floorPlan),
    onError,
  });
}

export function useDeleteFloorPlan(floorPlanId: string) {
  const {applyWrite, onError} = useFloorPlanCache();
  return useWrite<void>({
    name: `floorPlanDeletion:${floorPlanId}`,
    send: api => deleteFloorPlan(api, floorPlanId),
    onSuccess: () => applyWrite(floorPlanId),
    onError,
  });
}
