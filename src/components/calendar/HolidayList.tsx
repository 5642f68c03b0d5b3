import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../i18n/useFormatter';
import {
  EmptyPanel,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  Section,
  StatusPill,
  TextButton,
} from '../common';
import {DateBadge} from './DateBadge';
import type {HolidaySelection} from './useHolidaySelection';

export function HolidayList({selection}: {selection: HolidaySelection}) {
  const {t} = useTranslation();
  const {formatDatePattern, formatDateRange} = useFormatter();
  const {rows, query, write} = selection;

  if (!rows) {
    return <QueryPlaceholder query={query} />;
  }
  const availableRows = rows.filter(({isClosed}) => !isClosed);
  const isAllChecked = availableRows.every(({isChecked}) => isChecked);

  return (
    <Section
      title={t('calendar.holidays.title')}
      action={
        availableRows.length > 0 && (
          <TextButton
            label={t(isAllChecked ? 'common.deselectAll' : 'common.selectAll')}
            isDisabled={write.isPending}
            onPress={() =>
              selection.setCheckedIds(
                isAllChecked ? [] : availableRows.map(({id}) => id),
              )
            }
          />
        )
      }
    >
      {rows.length === 0 && (
        <EmptyPanel message={t('calendar.holidays.empty')} />
      )}
      <RowGroup>
        {rows.map(
          ({id, holiday: {name, firstDate, lastDate}, isClosed, isChecked}) => (
            <ListRow
              key={id}
              title={name}
              subtitle={
                firstDate === lastDate
                  ? formatDatePattern(firstDate, 'PPPP')
                  : formatDateRange({from: firstDate, to: lastDate})
              }
              leading={
                <DateBadge
                  date={firstDate}
                  tone={isClosed || isChecked ? 'warning' : 'neutral'}
                  caption="month"
                />
              }
              trailing={
                isClosed && (
                  <StatusPill
                    tone="warning"
                    label={t('audit.entryKinds.closed')}
                  />
                )
              }
              toggle={isClosed ? undefined : {role: 'checkbox', isChecked}}
              isDisabled={write.isPending}
              onPress={isClosed ? undefined : () => selection.toggleRow(id)}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
