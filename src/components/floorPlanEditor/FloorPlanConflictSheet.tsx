import {useTranslation} from 'react-i18next';
import type {FloorPlan} from '../../api/floorPlans';
import {comparePins} from '../../domain/floorPlanForm';
import {formatNameList} from '../../i18n/nameList';
import {DetailRow, RowGroup} from '../common';
import {ConflictSheet} from '../editor';
import type {FloorPlanForm} from './useFloorPlanForm';
import {usePinTargets} from './usePinTargets';

const CHANGE_TYPES = ['added', 'moved', 'removed'] as const;
const MAX_LISTED_NAME_COUNT = 5;

type Props = {floorPlan: FloorPlan; form: FloorPlanForm};

export function FloorPlanConflictSheet({floorPlan, form}: Props) {
  const {t} = useTranslation();
  const {getTargetName} = usePinTargets(floorPlan.siteId);
  const before = form.base.values;
  const changes = comparePins(before.pins, floorPlan.pins);

  return (
    <ConflictSheet
      form={form}
      title={t('floorPlans.conflict.title')}
      message={t('levels.conflict.message')}
    >
      <RowGroup>
        {before.name !== floorPlan.name && (
          <DetailRow
            label={t('levels.conflict.renamed')}
            value={floorPlan.name}
          />
        )}
        {before.image?.id !== floorPlan.image.id && (
          <DetailRow
            label={t('audit.fields.isImageChanged')}
            value={t('audit.yes')}
          />
        )}
        {CHANGE_TYPES.filter(type => changes[type].length > 0).map(type => (
          <DetailRow
            key={type}
            label={t(`floorPlans.conflict.${type}`)}
            value={formatNameList(
              t,
              changes[type].map(getTargetName),
              MAX_LISTED_NAME_COUNT,
            )}
          />
        ))}
      </RowGroup>
    </ConflictSheet>
  );
}
