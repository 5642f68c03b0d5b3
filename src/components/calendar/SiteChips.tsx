import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Chip, ChipGroup} from '../common';

type Props = {
  sites: Schemas['Site'][];
  selectedIds: string[];
  onChange: (siteIds: string[]) => void;
  isDisabled: boolean;
};

/** Unselecting the last site selects all, so the selection is never empty. */
export function SiteChips({sites, selectedIds, onChange, isDisabled}: Props) {
  const {t} = useTranslation();
  const allIds = sites.map(({id}) => id);
  const hasAllSites = allIds.every(id => selectedIds.includes(id));

  function toggleSite(siteId: string) {
    const otherIds = hasAllSites ? [] : selectedIds.filter(id => id !== siteId);
    const nextIds =
      !hasAllSites && selectedIds.includes(siteId)
        ? otherIds
        : [...otherIds, siteId];
    onChange(nextIds.length > 0 ? nextIds : allIds);
  }

  return (
    (sites.length > 1 || !hasAllSites) && (
      <ChipGroup>
        <Chip
          label={t('calendar.allSites')}
          isSelected={hasAllSites}
          isDisabled={isDisabled}
          onPress={() => onChange(allIds)}
        />
        {sites.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            isSelected={!hasAllSites && selectedIds.includes(id)}
            isDisabled={isDisabled}
            onPress={() => toggleSite(id)}
          />
        ))}
      </ChipGroup>
    )
  );
}
