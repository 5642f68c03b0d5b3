import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CardImport, ImportRow} from '../../api/cardImports';
import {hasAmbiguousDates, type ImportDraft} from '../../domain/cardImport';
import type {CardImportFlow} from '../../queries/cardImports';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {LevelField} from '../cards';
import {Chip, ChipGroup, Field, GroupedList} from '../common';
import {FilePlaceholder} from './FilePlaceholder';
import {FileRow} from './FileRow';
import {ImportPreviewRow} from './ImportPreviewRow';
import {ImportSummary} from './ImportSummary';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
const SECTION_KEYS = ['problem', 'keptLost', 'changed', 'new'] as const;

type Props = {draft: ImportDraft; flow: CardImportFlow};

export function ImportPreview({draft, flow}: Props) {
  const {t} = useTranslation();
  const {preview} = flow;
  const result = preview.data;
  const sections = useMemo(
    () => (result ? createSections(t, result) : []),
    [t, result],
  );

  if (!result) {
    return (
      <FilePlaceholder
        name={draft.file.name}
        flow={flow}
        error={preview.error}
        onRetry={() => preview.mutate(draft)}
      />
    );
  }
  return (
    <GroupedList
      sections={sections}
      renderRow={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          <FileRow name={draft.file.name} flow={flow} />
          <ImportSummary result={result} />
          {(draft.dateOrder !== undefined || hasAmbiguousDates(result)) && (
            <DateOrderField draft={draft} flow={flow} />
          )}
          {result.problemRowCount === 0 && result.rowWithoutLevelCount > 0 && (
            <LevelField
              label={t('cardImport.defaultLevels', {
                count: result.rowWithoutLevelCount,
              })}
              levelIds={draft.defaultLevelIds}
              isReadOnly={flow.submission.isUnconfirmed}
              onChange={defaultLevelIds => flow.editDraft({defaultLevelIds})}
            />
          )}
        </View>
      }
    />
  );
}

/** A lost card with other changes is listed with the changed ones. */
function getSectionKey({problems, outcome}: ImportRow) {
  if (problems.length > 0) {
    return 'problem';
  }
  return outcome === 'unchanged' ? 'keptLost' : outcome;
}

function createSections(t: TFunction, result: CardImport) {
  return SECTION_KEYS.map(key => {
    const rows = result.rows.filter(row => getSectionKey(row) === key);
    const count = result[`${key}RowCount`];
    const title = t(`cardImport.sections.${key}`, {count});
    return {
      key,
      title:
        rows.length < count
          ? t('cardImport.sections.partial', {title, listedCount: rows.length})
          : title,
      items: rows.map(row => ({id: String(row.rowNumber), row})),
    };
  });
}

function renderRow({row}: {row: ImportRow}) {
  return <ImportPreviewRow row={row} />;
}

function DateOrderField({draft, flow}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Field label={t('cardImport.dateOrder.label')}>
      <ChipGroup>
        {DATE_ORDERS.map(dateOrder => (
          <Chip
            key={dateOrder}
            label={t(`cardImport.dateOrder.${dateOrder}`)}
            isSelected={dateOrder === draft.dateOrder}
            isDisabled={!isOnline || flow.submission.isUnconfirmed}
            onPress={() => {
              flow.editDraft({dateOrder});
              flow.preview.mutate({...draft, dateOrder});
            }}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
