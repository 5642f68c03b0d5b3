import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CalendarList, type CalendarView} from '../../components/calendar';
import {EmptyState, IconButton} from '../../components/common';
import {AreaScreen} from '../../components/layout';
import {useFormatter} from '../../i18n/useFormatter';
import {useArea} from '../../navigation/areaContext';
import {AreaStack} from '../../navigation/AreaStack';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';

export function CalendarArea() {
  const {t} = useTranslation();
  const [view, setView] = useState<CalendarView>({});
  const canEdit = useIsPermitted('calendar.edit');
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="calendar"
          tone="neutral"
          {...t('calendar.noSelection', {returnObjects: true})}
        />
      }
    >
      <AreaScreen
        title={t('areas.Calendar')}
        actions={canEdit && <AddEntryButton selectedDate={view.selectedDate} />}
      >
        <CalendarList view={view} onChangeView={setView} />
      </AreaScreen>
    </AreaStack>
  );
}

function AddEntryButton({selectedDate}: Pick<CalendarView, 'selectedDate'>) {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const today = useFormatter().getLocalDate();
  const date = selectedDate && selectedDate >= today ? selectedDate : undefined;
  return (
    <IconButton
      icon="add"
      variant="primary"
      label={t('calendar.addEntry')}
      isDisabled={!useIsOnline()}
      onPress={() => openDetail({name: 'CalendarEntry', params: {date}})}
    />
  );
}
