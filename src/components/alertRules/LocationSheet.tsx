import {useTranslation} from 'react-i18next';
import {SiteChips} from '../calendar/SiteChips';
import {BottomSheet, Button, FieldNote} from '../common';
import {AccessPointList} from '../levels/AccessPointList';
import {RemovedChips} from './RemovedChips';
import type {RuleSheetProps} from './useRuleForm';
import {useRuleTargets} from './useRuleTargets';

export function LocationSheet({form, ...sheetProps}: RuleSheetProps) {
  const {t} = useTranslation();
  const {sites, doors} = useRuleTargets();
  const {
    values: {siteIds, doorIds},
    setField,
  } = form;
  const selectedSiteIds =
    siteIds.length > 0 ? siteIds : sites.map(({id}) => id);
  const siteDoors = doors.filter(({siteId}) =>
    selectedSiteIds.includes(siteId),
  );

  function selectSites(nextIds: string[]) {
    const hasAllSites = sites.every(({id}) => nextIds.includes(id));
    const excludedDoorIds = doors
      .filter(({siteId}) => nextIds.length > 0 && !nextIds.includes(siteId))
      .map(({id}) => id);
    setField('siteIds', hasAllSites ? [] : nextIds);
    toggleDoors(excludedDoorIds, false);
  }

  function toggleDoors(toggledIds: string[], isSelected: boolean) {
    const otherIds = doorIds.filter(id => !toggledIds.includes(id));
    setField('doorIds', isSelected ? [...otherIds, ...toggledIds] : otherIds);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('alertRules.location.title')}
      hasOwnList
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <AccessPointList
        points={siteDoors}
        searchLabel={t('alertRules.location.searchDoors')}
        role="checkbox"
        selectedIds={new Set(doorIds)}
        filters={
          <>
            <SiteChips
              sites={sites}
              selectedIds={selectedSiteIds}
              isDisabled={false}
              onChange={selectSites}
            />
            <RemovedChips
              ids={siteIds}
              targets={sites}
              onChange={selectSites}
            />
            <RemovedChips
              ids={doorIds}
              targets={siteDoors}
              onChange={ids => setField('doorIds', ids)}
            />
            <FieldNote hint={t('alertRules.location.doorsHint')} />
          </>
        }
        onToggle={toggleDoors}
      />
    </BottomSheet>
  );
}
