import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CommandDraft} from '../../domain/commands';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import {
  useIsNarrowWindow,
  useIsTablet,
  useIsWideLayout,
} from '../../hooks/useLayout';
import {useCanViewCalendar} from '../../queries/calendar';
import {useSiteFloorPlans} from '../../queries/floorPlans';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {MutedAlarms} from '../alarms';
import {FailingAlertRules} from '../alertRules';
import {ComingUp} from '../calendar';
import {Section} from '../common';
import {AlarmSummary} from '../events';
import {FloorPlanPanel} from '../floorPlans';
import {RollCallBanners} from '../rollCall';
import {ActivitySection} from './ActivitySection';
import {CardReviewRows, CardsWithoutPhoto, ExpiringCards} from './CardSections';
import {CardShortcuts} from './CardShortcuts';
import {DoorsPlaceholder} from './DoorsPlaceholder';
import {EmergencyActions, type EmergencyProps} from './EmergencyActions';
import {FavoriteDoors, FavoritesHint} from './FavoriteDoors';
import {
  AttentionDoors,
  OverriddenDoors,
  OverriddenFloors,
} from './FlaggedEquipment';
import {LatestEntries} from './LatestEntries';
import {ManageRows} from './ManageRows';
import {OtherSitesBanner} from './OtherSitesBanner';
import {TaskGrid} from './TaskGrid';
import {useHasCardSections} from './useHasCardSections';
import {usePermittedTasks} from './usePermittedTasks';

type Props = EmergencyProps & {onChoose: (draft: CommandDraft) => void};

/** The sections that the operator may see: in one column with the most urgent first, or in two in the wide layout. */
export function HomeSections({onChoose, onOpenSheet}: Props) {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const isTablet = useIsTablet();
  const hasTasks = usePermittedTasks().length > 0;
  const hasCardSections = useHasCardSections();
  const hasFloorPlan = useSiteFloorPlans().length > 0;
  const hasFavorites = useFavoriteDoors().favoriteDoorIds.length > 0;
  // Favorites, or the tiles of a narrow window, would push Lockdown far out of view.
  const areActionsFirst = useIsNarrowWindow() || hasFavorites;
  const canViewDoors = useIsPermitted('doors.view');
  const canViewFloors = useIsPermitted('elevators.view');
  const canViewEvents = useIsPermitted('events.view');
  const canViewCalendar = useCanViewCalendar();

  const urgentSections = (
    <>
      <AlarmSummary />
      <RollCallBanners />
      <FailingAlertRules />
      {canViewDoors && <OtherSitesBanner />}
      {canViewDoors && <DoorsPlaceholder />}
      {canViewDoors && <AttentionDoors />}
    </>
  );
  const favorites = canViewDoors && <FavoriteDoors onChoose={onChoose} />;
  const emergencyActions = (
    <EmergencyActions placement="body" onOpenSheet={onOpenSheet} />
  );
  const overrideSections = (
    <>
      <MutedAlarms />
      {canViewDoors && <OverriddenDoors onChoose={onChoose} />}
      {canViewFloors && <OverriddenFloors onChoose={onChoose} />}
    </>
  );
  const overviewSections = (
    <>
      {hasCardSections && <CardShortcuts />}
      {hasCardSections && <ExpiringCards />}
      {canViewEvents && <ActivitySection />}
    </>
  );
  const latestEntries = canViewEvents && isTablet && <LatestEntries />;
  const secondarySections = (
    <>
      {hasCardSections && <CardReviewRows />}
      {canViewCalendar && <ComingUp />}
      {canViewDoors && <FavoritesHint />}
    </>
  );

  if (isWide && (canViewEvents || canViewCalendar || hasCardSections)) {
    return (
      <View style={styles.columns}>
        <View style={styles.mainColumn}>
          {hasTasks && <TaskGrid />}
          {emergencyActions}
          <FloorPlanPanel />
          {overviewSections}
          {hasCardSections && <CardsWithoutPhoto />}
          {/* Without a plan, this column has the room. */}
          {!hasFloorPlan && latestEntries}
          <ManageRows />
        </View>
        <View style={styles.sideColumn}>
          {urgentSections}
          {favorites}
          {overrideSections}
          {hasFloorPlan && latestEntries}
          {secondarySections}
        </View>
      </View>
    );
  }
  return (
    <>
      {urgentSections}
      {areActionsFirst && emergencyActions}
      {favorites}
      {hasTasks && (
        <Section title={t('home.tasks')}>
          <TaskGrid />
        </Section>
      )}
      {!areActionsFirst && emergencyActions}
      {overrideSections}
      {isTablet && <FloorPlanPanel />}
      {overviewSections}
      {latestEntries}
      {secondarySections}
      <ManageRows />
    </>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.lg},
  mainColumn: {flex: 1, gap: spacing.md},
  sideColumn: {width: '35%', minWidth: 340, gap: spacing.md},
});
