import {useTranslation} from 'react-i18next';
import {QueryPlaceholder} from '../../components/common';
import {PartitionGrid, PartitionSkeleton} from '../../components/intrusion';
import {
  AreaScreen,
  ConnectionPill,
  ScrollContent,
} from '../../components/layout';
import {useIsWideLayout} from '../../hooks/useLayout';
import {AreaStack} from '../../navigation/AreaStack';
import {usePartitions} from '../../queries/equipment';

const MAX_WIDTH = 1100;

export function IntrusionArea() {
  return (
    <AreaStack>
      <PartitionsScreen />
    </AreaStack>
  );
}

function PartitionsScreen() {
  const {t} = useTranslation();
  const query = usePartitions();
  const isWide = useIsWideLayout();

  return (
    <AreaScreen
      title={t('areas.Intrusion')}
      actions={isWide && <ConnectionPill />}
      maxWidth={MAX_WIDTH}
    >
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? (
          <PartitionGrid partitions={query.data} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<PartitionSkeleton />} />
        )}
      </ScrollContent>
    </AreaScreen>
  );
}
