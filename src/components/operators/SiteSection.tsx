import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {getFieldErrorText} from '../../i18n/errorText';
import {useSession} from '../../session/sessionScope';
import {toggleItem} from '../../utils/lists';
import {Chip, ChipGroup, FieldNote, Section} from '../common';
import type {OperatorFieldProps} from './useOperatorForm';

export function SiteSection({
  form,
  isDisabled,
  sites,
}: OperatorFieldProps & {sites: Schemas['Site'][]}) {
  const {t} = useTranslation();
  const canGrantAllSites = !useSession().siteIds;
  const {field, fieldState} = useController({
    control: form.methods.control,
    name: 'siteIds',
  });
  const siteIds = field.value ?? [];
  // A site that has left the site file shows as its id, so that it can be taken away.
  const removedSites = (form.base.values.siteIds ?? [])
    .filter(id => !sites.some(site => site.id === id))
    .map(id => ({id, name: id}));

  return (
    <Section title={t('operators.fields.siteIds')}>
      <ChipGroup>
        {canGrantAllSites && (
          <Chip
            label={t('operators.allSites')}
            isSelected={field.value === null}
            isDisabled={isDisabled}
            onPress={() => field.onChange(field.value ? null : [])}
          />
        )}
        {[...sites, ...removedSites].map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            isSelected={siteIds.includes(id)}
            isDisabled={isDisabled}
            onPress={() => field.onChange(toggleItem(siteIds, id))}
          />
        ))}
      </ChipGroup>
      <FieldNote error={getFieldErrorText(t, fieldState.error)} />
    </Section>
  );
}
