import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  EmptyState,
  QueryPlaceholder,
} from '../../components/common';
import {
  DetailScreen,
  FixedContent,
  ScrollContent,
} from '../../components/layout';
import {EndLockdownButton, LockdownResults} from '../../components/lockdown';
import type {DetailScreenProps} from '../../navigation/routes';
import {useLockdowns} from '../../queries/lockdowns';

export function LockdownScreen({
  route,
  navigation,
}: DetailScreenProps<'Lockdown'>) {
  const {t} = useTranslation();
  const query = useLockdowns();
  const lockdowns = query.data ?? [];
  const lockdown =
    lockdowns.find(({siteId}) => siteId === route.params?.siteId) ??
    lockdowns[0];

  if (!lockdown) {
    return (
      <DetailScreen title={t('lockdown.title')}>
        <ScrollContent>
          {query.data ? (
            <EmptyState
              icon="shieldCheck"
              tone="secure"
              {...t('lockdown.inactive', {returnObjects: true})}
              action={{
                label: t('common.done'),
                variant: 'secondary',
                onPress: navigation.goBack,
              }}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScrollContent>
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={lockdown.siteName}
      footer={<EndLockdownButton key={lockdown.id} lockdown={lockdown} />}
    >
      {lockdowns.length > 1 && (
        <FixedContent>
          <ChipRow>
            {lockdowns.map(({siteId, siteName}) => (
              <Chip
                key={siteId}
                label={siteName}
                isSelected={siteId === lockdown.siteId}
                onPress={() => navigation.setParams({siteId})}
              />
            ))}
          </ChipRow>
        </FixedContent>
      )}
      <LockdownResults lockdown={lockdown} />
    </DetailScreen>
  );
}
