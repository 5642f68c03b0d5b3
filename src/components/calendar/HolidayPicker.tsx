import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useFormatter} from '../../i18n/useFormatter';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {colors} from '../../theme';
import {
  AppText,
  Banner,
  Button,
  DiscardGuard,
  SegmentedControl,
} from '../common';
import {DetailScreen, ScrollContent} from '../layout';
import {getSaveErrorText} from './getSaveErrorText';
import {HolidayList} from './HolidayList';
import {LocationField} from './LocationField';
import {SiteChips} from './SiteChips';
import {NO_REGION, useHolidaySelection} from './useHolidaySelection';

type Props = {countries: Schemas['HolidayCountry'][]; sites: Schemas['Site'][]};

export function HolidayPicker({countries, sites}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const isOnline = useIsOnline();
  const today = useFormatter().getLocalDate();
  const {isClosing, closeEditor} = useEditorExit();
  const selection = useHolidaySelection(
    countries,
    sites.map(({id}) => id),
  );
  const {source, changeSource, newEntries, write} = selection;
  const regions =
    countries.find(({code}) => code === source.country)?.regions ?? [];
  const isClosingToday = newEntries.some(
    entry => entry.kind === 'closed' && entry.firstDate <= today,
  );

  function addEntries() {
    write.mutate(newEntries, {
      onSuccess({items}) {
        showToast(t('calendar.holidays.added', {count: items.length}));
        closeEditor();
      },
    });
  }

  return (
    <DetailScreen
      title={t('calendar.holidays.add')}
      isEditor
      footer={
        <>
          {write.error && (
            <Banner tone="critical" {...getSaveErrorText(t, write.error)} />
          )}
          {isClosingToday && (
            <Banner tone="warning" title={t('calendar.effects.immediate')} />
          )}
          <Button
            label={
              newEntries.length > 0
                ? t('calendar.holidays.addCount', {count: newEntries.length})
                : t('calendar.holidays.addSelected')
            }
            isDisabled={!isOnline || newEntries.length === 0}
            isBusy={write.isPending}
            onPress={addEntries}
          />
        </>
      }
    >
      <ScrollContent>
        <LocationField
          label={t('calendar.holidays.country')}
          placeholder={t('calendar.holidays.chooseCountry')}
          searchLabel={t('common.search')}
          options={countries}
          value={source.country}
          isDisabled={write.isPending}
          onChange={country => changeSource({country, region: NO_REGION})}
        />
        {regions.length > 0 && (
          <LocationField
            label={t('calendar.holidays.region')}
            placeholder={t('calendar.holidays.wholeCountry')}
            searchLabel={t('common.search')}
            options={[
              {code: NO_REGION, name: t('calendar.holidays.wholeCountry')},
              ...regions,
            ]}
            value={source.region}
            isDisabled={write.isPending}
            onChange={region => changeSource({region})}
          />
        )}
        <SegmentedControl
          label={t('calendar.holidays.year')}
          options={selection.years
            .map(String)
            .map(year => ({value: year, label: year}))}
          value={String(source.year)}
          isDisabled={write.isPending}
          onChange={year => changeSource({year: Number(year)})}
        />
        <SiteChips
          sites={sites}
          selectedIds={selection.siteIds}
          isDisabled={write.isPending}
          onChange={selection.setSiteIds}
        />
        {source.country !== undefined && <HolidayList selection={selection} />}
        <AppText variant="caption" color={colors.foregroundTertiary}>
          {t('calendar.kindHints.closed')} {t('calendar.holidays.credit')}
        </AppText>
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={newEntries.length > 0 && !isClosing} />
    </DetailScreen>
  );
}
