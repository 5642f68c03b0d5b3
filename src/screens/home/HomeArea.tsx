import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ComingUp} from '../../components/calendar';
import {EmptyState, ErrorBanner, Section} from '../../components/common';
import {AlarmSummary, RecentEvents} from '../../components/events';
import {
  HomeEquipment,
  HomeHeader,
  ManageRows,
  TaskGrid,
  usePermittedTasks,
} from '../../components/home';
import {
  ServerStatusBanner,
  ScreenColumn,
  ScrollContent,
} from '../../components/layout';
import {LockdownButton} from '../../components/lockdown';
import {useIsTablet, useIsWideLayout} from '../../hooks/useLayout';
import {AreaStack} from '../../navigation/AreaStack';
import {useCanViewCalendar} from '../../queries/calendar';
import {useDashboardCounts} from '../../queries/dashboard';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';

const MAX_WIDTH = 1100;

export function HomeArea() {
  return (
    <AreaStack>
      <HomeScreen />
    </AreaStack>
  );
}

function HomeScreen() {
  const {t} = useTranslation();
  const {error, refetch} = useDashboardCounts();
  const isOnline = useIsOnline();
  const isWide = useIsWideLayout();
  const isTablet = useIsTablet();
  const hasTasks = usePermittedTasks().length > 0;
  const canManage = useIsPermitted('operators.edit');
  const canViewDoors = useIsPermitted('doors.view');
  const canViewCalendar = useCanViewCalendar();
  const canViewFloors = useIsPermitted('elevators.view');

  return (
    <ScreenColumn maxWidth={MAX_WIDTH}>
      <HomeHeader />
      <ServerStatusBanner />
      <ScrollContent onRefresh={refetch}>
        {isOnline && error && <ErrorBanner error={error} onRetry={refetch} />}
        <AlarmSummary />
        <View style={isWide ? styles.columns : styles.column}>
          <View style={[styles.column, isWide && styles.taskColumn]}>
            <Section title={t('home.tasks')} action={<LockdownButton />}>
              <TaskGrid />
            </Section>
            {isWide && <RecentEvents />}
          </View>
          {canViewCalendar && (
            <View style={[styles.column, isWide && styles.equipmentColumn]}>
              {(canViewDoors || canViewFloors) && <HomeEquipment />}
              <ComingUp />
            </View>
          )}
          {isTablet && !isWide && <RecentEvents />}
        </View>
        <ManageRows />
        {!hasTasks && !canManage && !canViewCalendar && (
          <EmptyState
            icon="denied"
            tone="neutral"
            {...t('home.noTasks', {returnObjects: true})}
          />
        )}
      </ScrollContent>
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.xl},
  column: {gap: spacing.md},
  taskColumn: {flex: 3},
  equipmentColumn: {flex: 2},
});
