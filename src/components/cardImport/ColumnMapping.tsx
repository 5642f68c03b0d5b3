import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {ColumnChoice, InspectedColumn} from '../../api/cardImports';
import type {Card} from '../../api/cards';
import {CARD_STATES} from '../../domain/card';
import {
  getOpenChoices,
  listStateValues,
  setColumnChoice,
  setStateValue,
  type ImportDraft,
} from '../../domain/cardImport';
import type {CardImportFlow} from '../../queries/cardImports';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Banner, Chip, ChipGroup, Field, ListRow, RowGroup} from '../common';
import {ScrollContent} from '../layout';
import {ChoiceRows} from './ChoiceRows';
import {FileRow} from './FileRow';

const COLUMN_CHOICES: ColumnChoice[] = [
  'ignore',
  'number',
  'facilityCode',
  'firstName',
  'lastName',
  'firstLastName',
  'lastFirstName',
  'state',
  'validFrom',
  'expiresOn',
  'accessLevels',
  'pin',
  'department',
  'email',
  'notes',
];

type Props = {draft: ImportDraft; flow: CardImportFlow};

export function ColumnMapping({draft, flow}: Props) {
  const {t} = useTranslation();
  const {columns} = draft;
  const stateValues = listStateValues(columns);
  const {missingColumns} = getOpenChoices(draft);
  const canUpdate = useIsPermitted('cards.view');

  return (
    <ScrollContent>
      <FileRow name={draft.file.name} flow={flow} />
      {draft.sheetNames.length > 1 && <SheetField draft={draft} flow={flow} />}
      <ChoiceRows<ColumnChoice>
        title={t(
          `cardImport.mapping.${draft.isRemembered ? 'remembered' : 'columns'}`,
        )}
        rows={columns.map(column => ({
          title:
            column.header ||
            t('cardImport.mapping.unnamedColumn', {position: column.position}),
          subtitle: formatSamples(t, column),
          value: column.choice,
          onChange: choice =>
            flow.setColumns(setColumnChoice(columns, column.position, choice)),
        }))}
        options={COLUMN_CHOICES.map(value => ({
          value,
          title: t(`cardImport.columns.${value}`),
          subtitle:
            value === 'firstLastName' || value === 'lastFirstName'
              ? t(`cardImport.columnHints.${value}`)
              : undefined,
        }))}
        neutralValue="ignore"
      />
      {stateValues.length > 0 && (
        <ChoiceRows<Card['state']>
          title={t('cardImport.mapping.states')}
          rows={stateValues.map(({value, state}) => ({
            title: value,
            value: state,
            onChange: choice =>
              flow.setColumns(setStateValue(columns, value, choice)),
          }))}
          options={CARD_STATES.map(value => ({
            value,
            title: t(`cards.states.${value}`),
          }))}
        />
      )}
      {missingColumns.length > 0 && columns.every(({choice}) => choice) && (
        <Banner
          tone="warning"
          title={t('cardImport.mapping.missing', {
            columns: missingColumns
              .map(column => t(`cardImport.columns.${column}`))
              .join(', '),
          })}
        />
      )}
      {canUpdate && (
        <RowGroup>
          <ListRow
            title={t('cardImport.mapping.updateExisting')}
            subtitle={
              flow.enrolledCount
                ? t('cardImport.mapping.enrolled', {count: flow.enrolledCount})
                : t('cardImport.mapping.updateHint')
            }
            toggle={{role: 'switch', isChecked: draft.updateExisting}}
            onPress={() =>
              flow.editDraft({updateExisting: !draft.updateExisting})
            }
          />
        </RowGroup>
      )}
    </ScrollContent>
  );
}

function formatSamples(
  t: TFunction,
  {choice, sampleValues}: InspectedColumn,
): string {
  const values = sampleValues.map(value =>
    choice === 'pin' ? '•'.repeat(value.length) : value.replace(/\s+/g, ' '),
  );
  const separator = values.some(value => value.includes(',')) ? ' · ' : ', ';
  return values.join(separator) || t('cardImport.mapping.emptyColumn');
}

function SheetField({draft: {file, sheet, sheetNames}, flow}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Field label={t('cardImport.mapping.sheet')}>
      <ChipGroup>
        {sheetNames.map(name => (
          <Chip
            key={name}
            label={name}
            isSelected={name === (sheet ?? sheetNames[0])}
            isDisabled={!isOnline}
            onPress={() => flow.inspectFile({file, sheet: name})}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
