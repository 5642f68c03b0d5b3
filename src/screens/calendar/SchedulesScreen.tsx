import {useTranslation} from 'react-i18next';
import {AppText, QueryPlaceholder} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {SchedulePanel} from '../../components/schedules';
import type {DetailScreenProps} from '../../navigation/routes';
import {useSchedules} from '../../queries/accessPoints';
import {colors} from '../../theme';

export function SchedulesScreen({route}: DetailScreenProps<'Schedules'>) {
  const {t} = useTranslation();
  const {scheduleId} = route.params;
  const query = useSchedules();
  const schedules = query.data?.filter(
    ({id}) => !scheduleId || id === scheduleId,
  );

  return (
    <DetailScreen
      title={t(scheduleId ? 'schedules.schedule' : 'schedules.title')}
    >
      <ScrollContent onRefresh={query.refetch}>
        {schedules ? (
          <>
            {schedules.map(schedule => (
              <SchedulePanel key={schedule.id} schedule={schedule} />
            ))}
            <AppText variant="secondary" color={colors.foregroundTertiary}>
              {t('schedules.readOnly')}
            </AppText>
          </>
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
