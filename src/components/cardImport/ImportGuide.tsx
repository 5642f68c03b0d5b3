import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  MAX_IMPORT_MEGABYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '../../domain/cardImport';
import {colors, spacing} from '../../theme';
import {AppText, IconBadge, ListRow, Panel, RowGroup, Section} from '../common';

const COLUMNS_BY_GROUP = {
  required: ['number', 'firstName', 'lastName'],
  optional: [
    'facilityCode',
    'state',
    'validFrom',
    'expiresOn',
    'accessLevels',
    'pin',
    'department',
    'email',
    'notes',
  ],
} as const;

export function ImportGuide() {
  const {t} = useTranslation();
  return (
    <>
      <Panel style={styles.intro}>
        <IconBadge icon="table" />
        <View style={styles.introText}>
          <AppText variant="bodyStrong">{t('cardImport.guide.title')}</AppText>
          <AppText variant="secondary" color={colors.foregroundSecondary}>
            {t('cardImport.guide.message', {
              maxRowCount: MAX_IMPORT_ROW_COUNT,
              maxMegabyteCount: MAX_IMPORT_MEGABYTE_COUNT,
            })}
          </AppText>
        </View>
      </Panel>
      <ColumnGuide />
    </>
  );
}

function ColumnGuide() {
  const {t} = useTranslation();
  return (['required', 'optional'] as const).map(group => (
    <Section key={group} title={t(`cardImport.guide.${group}`)}>
      <RowGroup>
        {COLUMNS_BY_GROUP[group].map(column => (
          <ListRow
            key={column}
            title={t(`cardImport.columns.${column}`)}
            subtitle={t(`cardImport.columnHints.${column}`)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}

const styles = StyleSheet.create({
  intro: {flexDirection: 'row'},
  introText: {flex: 1, gap: spacing.xs},
});
