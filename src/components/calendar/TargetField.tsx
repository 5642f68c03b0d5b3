import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessPoint} from '../../api/accessPoints';
import {formatNameList} from '../../i18n/nameList';
import {BottomSheet, Button} from '../common';
import {AccessPointList} from '../levels/AccessPointList';
import {ChoiceField} from './ChoiceField';
import type {EntryForm} from './useEntryForm';
import {getTargetName} from './useEntryText';

const MAX_NAME_COUNT = 4;

type Props = {form: EntryForm; points: AccessPoint[]; isDisabled: boolean};

/** Each tap changes the form at once, so no way of closing the sheet loses a selection. */
export function TargetField({form, points, isDisabled}: Props) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {accessPointIds} = form.values;
  const selectedIds = new Set(accessPointIds);
  const names = points.filter(({id}) => selectedIds.has(id)).map(getTargetName);
  const closeSheet = () => setIsSheetOpen(false);

  function togglePoints(pointIds: string[], isSelected: boolean) {
    const otherIds = accessPointIds.filter(id => !pointIds.includes(id));
    form.setField(
      'accessPointIds',
      isSelected ? [...otherIds, ...pointIds] : otherIds,
    );
  }

  return (
    <>
      <ChoiceField
        label={t('calendar.fields.targets')}
        valueText={formatNameList(t, names, MAX_NAME_COUNT)}
        placeholder={t('calendar.chooseTargets')}
        error={
          form.isSubmitted && selectedIds.size === 0
            ? t('calendar.errors.targetsRequired')
            : undefined
        }
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('calendar.chooseTargets')}
        hasOwnList
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <AccessPointList
          points={points}
          searchLabel={t('accessCheck.searchDoors')}
          role="checkbox"
          selectedIds={selectedIds}
          onToggle={togglePoints}
        />
      </BottomSheet>
    </>
  );
}
