import {useTranslation} from 'react-i18next';
import {Section} from '../../components/common';
import {HomeHeader, TaskGrid} from '../../components/home';
import {
  OfflineBanner,
  ScreenColumn,
  ScrollContent,
} from '../../components/layout';
import {AreaStack} from '../../navigation/AreaStack';
import {useDashboardCounts} from '../../queries/dashboard';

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
  const {refetch} = useDashboardCounts();

  return (
    <ScreenColumn maxWidth={MAX_WIDTH}>
      <HomeHeader />
      <OfflineBanner />
      <ScrollContent onRefresh={refetch}>
        <Section title={t('home.tasks')}>
          <TaskGrid />
        </Section>
      </ScrollContent>
    </ScreenColumn>
  );
}
