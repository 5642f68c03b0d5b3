import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../common';
import {listUnknownIds} from './ruleText';

type Props = {
  ids: string[];
  targets: {id: string}[];
  /** A webhook can be merely disabled. */
  labelKey?: 'alertRules.removedTarget' | 'alertRules.unavailableWebhook';
  onChange: (ids: string[]) => void;
};

/** Offers to remove each of `ids` that has left the site file, which no other control lists. */
export function RemovedChips({
  ids,
  targets,
  labelKey = 'alertRules.removedTarget',
  onChange,
}: Props) {
  const {t} = useTranslation();
  const unknownIds = listUnknownIds(ids, targets);
  return (
    unknownIds.length > 0 && (
      <ChipGroup>
        {unknownIds.map(unknownId => (
          <Chip
            key={unknownId}
            label={t(labelKey, {id: unknownId})}
            accessibilityLabel={t('common.remove', {name: unknownId})}
            isInvalid
            trailingIcon="close"
            onPress={() => onChange(ids.filter(id => id !== unknownId))}
          />
        ))}
      </ChipGroup>
    )
  );
}
