import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CardImport, ImportRow} from '../../api/cardImports';
import {hasAmbiguousDates} from '../../domain/cardImport';
import {useIsLargeText} from '../../hooks/useLayout';
import type {CardImportFlow, ImportInput} from '../../queries/cardImports';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {LevelField} from '../cards';
import {
  Banner,
  Chip,
  ChipGroup,
  Field,
  GroupedList,
  IconBadge,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  TextButton,
} from '../common';
import {ScrollContent} from '../layout';
import {ColumnGuide} from './ImportGuide';
import {ImportPreviewRow} from './ImportPreviewRow';
import {ImportSummary} from './ImportSummary';
import {getFileErrorText} from './importText';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

type Props = {input: ImportInput; flow: CardImportFlow};

export function ImportPreview({input, flow}: Props) {
  const {t} = useTranslation();
  const {preview} = flow;
  const result = preview.data;
  const sections = useMemo(
    () => (result ? createSections(t, result) : []),
    [t, result],
  );

  if (!result) {
    const refusalText = getFileErrorText(t, preview.error);
    return (
      <ScrollContent>
        <FileRow input={input} flow={flow} />
        {refusalText ? (
          <>
            <Banner tone="critical" {...refusalText} />
            <ColumnGuide />
          </>
        ) : (
          <QueryPlaceholder
            query={{error: preview.error, refetch: () => preview.mutate(input)}}
          />
        )}
      </ScrollContent>
    );
  }
  return (
    <GroupedList
      sections={sections}
      renderRow={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          <FileRow input={input} flow={flow} />
          <ImportSummary result={result} />
          {(input.dateOrder !== undefined || hasAmbiguousDates(result)) && (
            <DateOrderField input={input} flow={flow} />
          )}
          {result.problemRowCount === 0 && result.rowWithoutLevelCount > 0 && (
            <LevelField
              label={t('cardImport.defaultLevels', {
                count: result.rowWithoutLevelCount,
              })}
              levelIds={flow.defaultLevelIds}
              isReadOnly={flow.submission.isUnconfirmed}
              onChange={flow.setDefaultLevelIds}
            />
          )}
        </View>
      }
    />
  );
}

function createSections(
  t: TFunction,
  {rows, rowCount, problemRowCount}: CardImport,
) {
  function createSection(
    key: 'problems' | 'ready',
    listedRows: ImportRow[],
    totalCount: number,
  ) {
    const title = t(`cardImport.sections.${key}`, {count: totalCount});
    return {
      key,
      title:
        listedRows.length < totalCount
          ? t('cardImport.sections.partial', {
              title,
              listedCount: listedRows.length,
            })
          : title,
      items: listedRows.map(row => ({id: String(row.rowNumber), row})),
    };
  }
  return [
    createSection(
      'problems',
      rows.filter(row => row.problems.length > 0),
      problemRowCount,
    ),
    createSection(
      'ready',
      rows.filter(row => row.problems.length === 0),
      rowCount - problemRowCount,
    ),
  ];
}

function renderRow({row}: {row: ImportRow}) {
  return <ImportPreviewRow row={row} />;
}

function FileRow({input, flow: {picker, preview, submission}}: Props) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const rowCountText =
    preview.data && t('cardImport.rowCount', {count: preview.data.rowCount});
  return (
    <RowGroup>
      <ListRow
        title={input.file.name}
        subtitle={preview.isPending ? t('cardImport.checking') : rowCountText}
        leading={!isLargeText && <IconBadge icon="table" />}
        action={
          preview.data?.problemRowCount === 0 && (
            <TextButton
              label={t('cardImport.changeFile')}
              isDisabled={picker.isPending || submission.isPending}
              onPress={picker.mutate}
            />
          )
        }
      />
    </RowGroup>
  );
}

function DateOrderField({input, flow: {preview, submission}}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Field label={t('cardImport.dateOrder.label')}>
      <ChipGroup>
        {DATE_ORDERS.map(dateOrder => (
          <Chip
            key={dateOrder}
            label={t(`cardImport.dateOrder.${dateOrder}`)}
            isSelected={dateOrder === input.dateOrder}
            isDisabled={!isOnline || submission.isUnconfirmed}
            onPress={() => preview.mutate({...input, dateOrder})}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
