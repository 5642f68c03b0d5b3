import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingRevocations} from '../../components/cards';
import {CommandSheet} from '../../components/commands';
import {EmptyState, ErrorBanner} from '../../components/common';
import {
  EmergencySheets,
  HomeHeader,
  HomeSections,
  useHasCardSections,
  type EmergencySheetName,
} from '../../components/home';
import {
  ServerStatusBanner,
  ScreenColumn,
  ScrollContent,
} from '../../components/layout';
import type {CommandDraft} from '../../domain/commands';
import {usePermittedAreas} from '../../navigation/areas';
import {AreaStack} from '../../navigation/AreaStack';
import {useDashboardCounts, useRefetchDashboard} from '../../queries/dashboard';
import {useIsOnline} from '../../session/connectionHooks';

const MAX_WIDTH = 1320;

export function HomeArea() {
  return (
    <AreaStack>
      <HomeScreen />
    </AreaStack>
  );
}

function HomeScreen() {
  const {t} = useTranslation();
  const {error} = useDashboardCounts();
  const refetchDashboard = useRefetchDashboard();
  const isOnline = useIsOnline();
  const hasCardSections = useHasCardSections();
  const hasAreas = usePermittedAreas().some(area => area.permission);
  // The sheets are here, because a command or a rotation can remove the button that opened one.
  const [draft, setDraft] = useState<CommandDraft | null>(null);
  const [sheetName, setSheetName] = useState<EmergencySheetName | null>(null);

  return (
    <ScreenColumn maxWidth={MAX_WIDTH}>
      <HomeHeader onOpenSheet={setSheetName} />
      <ServerStatusBanner />
      {hasCardSections && <PendingRevocations />}
      <ScrollContent onRefresh={refetchDashboard}>
        {isOnline && error && (
          <ErrorBanner error={error} onRetry={refetchDashboard} />
        )}
        <HomeSections onChoose={setDraft} onOpenSheet={setSheetName} />
        {!hasAreas && (
          <EmptyState
            icon="denied"
            tone="neutral"
            {...t('home.noTasks', {returnObjects: true})}
          />
        )}
      </ScrollContent>
      <CommandSheet draft={draft} onClose={() => setDraft(null)} />
      <EmergencySheets
        openName={sheetName}
        onClose={() => setSheetName(null)}
      />
    </ScreenColumn>
  );
}
