import {useTranslation} from 'react-i18next';
import {QueryPlaceholder} from '../../components/common';
import {PartitionGrid, PartitionSkeleton} from '../../components/intrusion';
import {
  AreaScreen,
  ConnectionPill,
  FixedContent,
  ScrollContent,
} from '../../components/layout';
import {SiteChipRow} from '../../components/sites';
import {useIsWideLayout} from '../../hooks/useLayout';
import {AreaStack} from '../../navigation/AreaStack';
import {usePartitions} from '../../queries/equipment';
import {useSelectedSite} from '../../queries/sites';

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
  const {site, sites} = useSelectedSite();
  // The selected site never hides an alarm.
  const partitions = query.data?.filter(
    ({siteId, state}) => !site || siteId === site.id || state === 'alarm',
  );

  return (
    <AreaScreen
      title={t('areas.Intrusion')}
      actions={isWide && <ConnectionPill />}
      maxWidth={MAX_WIDTH}
    >
      {sites.length > 1 && (
        <FixedContent>
          <SiteChipRow />
        </FixedContent>
      )}
      <ScrollContent onRefresh={query.refetch}>
        {partitions ? (
          <PartitionGrid partitions={partitions} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<PartitionSkeleton />} />
        )}
      </ScrollContent>
    </AreaScreen>
  );
}
