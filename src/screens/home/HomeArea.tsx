import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingRevocations} from '../../components/cards';
import {CommandSheet} from '../../components/commands';
import {EmptyState, ErrorBanner} from '../../components/common';
import {
  HomeHeader,
  HomeSections,
  useHasCardSections,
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
  // The confirmation is here, because a command or a rotation can remove the section that opened it.
  const [draft, setDraft] = useState<CommandDraft | null>(null);

  return (
    <ScreenColumn maxWidth={MAX_WIDTH}>
      <HomeHeader />
      <ServerStatusBanner />
      {hasCardSections && <PendingRevocations />}
      <ScrollContent onRefresh={refetchDashboard}>
        {isOnline && error && (
          <ErrorBanner error={error} onRetry={refetchDashboard} />
        )}
        <HomeSections onChoose={setDraft} />
        {!hasAreas && (
          <EmptyState
            icon="denied"
            tone="neutral"
            {...t('home.noTasks', {returnObjects: true})}
          />
        )}
      </ScrollContent>
      <CommandSheet draft={draft} onClose={() => setDraft(null)} />
    </ScreenColumn>
  );
}
