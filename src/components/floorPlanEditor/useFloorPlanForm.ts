import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo} from 'react';
import {hasErrorCode} from '../../api/apiError';
import type {FloorPlan} from '../../api/floorPlans';
import {
  floorPlanFormSchema,
  getFloorPlanFormValues,
  mergeFloorPlanValues,
  type FloorPlanFormValues,
} from '../../domain/floorPlanForm';
import {useSaveFloorPlan} from '../../queries/floorPlans';
import {useRevisionedForm, type FormModel} from '../editor';

type Model = FormModel<FloorPlan, FloorPlanFormValues>;

const FLOOR_PLAN_FORM_MODEL: Omit<Model, 'getValues'> = {
  kind: 'floorPlan',
  resolver: yupResolver(floorPlanFormSchema),
  getName: floorPlan => floorPlan.name,
  mergeValues: mergeFloorPlanValues,
  findFieldError(error) {
    if (hasErrorCode(error, 'FLOOR_PLAN_NAME_IN_USE')) {
      return {name: 'name', message: 'floorPlans.errors.nameInUse'};
    }
    return hasErrorCode(error, 'UNKNOWN_FLOOR_PLAN_IMAGE')
      ? {name: 'image', message: 'floorPlans.errors.imageExpired'}
      : undefined;
  },
};

export type FloorPlanForm = ReturnType<typeof useFloorPlanForm>;

export function useFloorPlanForm(
  floorPlan: FloorPlan | undefined,
  defaultSiteId: string,
  onCreated: (floorPlanId: string) => void,
) {
  const model = useMemo(
    (): Model => ({
      ...FLOOR_PLAN_FORM_MODEL,
      getValues: record => getFloorPlanFormValues(record, defaultSiteId),
    }),
    [defaultSiteId],
  );
  return useRevisionedForm({
    model,
    record: floorPlan,
    write: useSaveFloorPlan(floorPlan?.id),
    onCreated,
  });
}
