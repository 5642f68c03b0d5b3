import {useTranslation} from 'react-i18next';
import type {AccessPoint} from '../../api/accessPoints';
import type {Schemas} from '../../api/types';
import {ENTRY_KINDS} from '../../domain/calendar';
import {MAX_ENTRY_NAME_LENGTH} from '../../domain/calendarForm';
import {useIsPermitted} from '../../session/sessionScope';
import {colors} from '../../theme';
import {AppText, FormTextField, SegmentedControl} from '../common';
import {PeriodFields} from './PeriodFields';
import {SiteChips} from './SiteChips';
import {TargetField} from './TargetField';
import type {EntryForm} from './useEntryForm';

type Props = {form: EntryForm; sites: Schemas['Site'][]; points: AccessPoint[]};

export function EntryFields({form, sites, points}: Props) {
  const {t} = useTranslation();
  const canControlDoors = useIsPermitted('doors.control');
  const canControlFloors = useIsPermitted('elevators.control');
  const {values, setField} = form;
  const isSaving = form.write.isPending;
  const kinds = ENTRY_KINDS.filter(
    kind =>
      kind !== 'unlocked' ||
      kind === values.kind ||
      canControlDoors ||
      canControlFloors,
  );

  return (
    <>
      <FormTextField
        control={form.methods.control}
        name="name"
        label={t('calendar.fields.name')}
        placeholder={t(`calendar.namePlaceholders.${values.kind}`)}
        maxLength={MAX_ENTRY_NAME_LENGTH}
        enterKeyHint="done"
        readOnly={isSaving}
      />
      <SegmentedControl
        label={t('audit.fields.entryKind')}
        options={kinds.map(kind => ({
          value: kind,
          label: t(`audit.entryKinds.${kind}`),
        }))}
        value={values.kind}
        isDisabled={isSaving}
        onChange={kind => setField('kind', kind)}
      />
      <AppText variant="secondary" color={colors.foregroundTertiary}>
        {t(`calendar.kindHints.${values.kind}`)}
      </AppText>
      <PeriodFields form={form} isReadOnly={isSaving} />
      {values.kind === 'closed' ? (
        <SiteChips
          sites={sites}
          selectedIds={values.siteIds}
          isDisabled={isSaving}
          onChange={siteIds => setField('siteIds', siteIds)}
        />
      ) : (
        <TargetField form={form} points={points} isDisabled={isSaving} />
      )}
    </>
  );
}
