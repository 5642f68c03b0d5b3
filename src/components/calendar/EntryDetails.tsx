import {useTranslation} from 'react-i18next';
import type {CalendarEntry} from '../../api/calendar';
import {DetailRow, RowGroup, StatusPill} from '../common';
import {APPEARANCE_BY_ENTRY_KIND} from './presentation';
import {useEntryText} from './useEntryText';

const MAX_NAME_COUNT = 20;

export function EntryDetails({entry}: {entry: CalendarEntry}) {
  const {t} = useTranslation();
  const {describePeriod, describeTargets} = useEntryText();
  return (
    <RowGroup>
      <DetailRow label={t('calendar.fields.name')} value={entry.name} />
      <DetailRow label={t('audit.fields.entryKind')}>
        <StatusPill
          tone={APPEARANCE_BY_ENTRY_KIND[entry.kind].tone}
          label={t(`audit.entryKinds.${entry.kind}`)}
        />
      </DetailRow>
      <DetailRow
        label={t('calendar.fields.period')}
        value={describePeriod(entry)}
      />
      <DetailRow
        label={t('audit.fields.targets')}
        value={describeTargets(entry, MAX_NAME_COUNT)}
      />
    </RowGroup>
  );
}
