import type {TFunction} from 'i18next';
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
import {
  EndLockdownButton,
  LockdownResults,
  PendingRestores,
} from '../../components/lockdown';
import {isRestoringCards, type Lockdown} from '../../domain/lockdowns';
import type {DetailScreenProps} from '../../navigation/routes';
import {useLockdowns, useLockdownTargets} from '../../queries/lockdowns';

export function LockdownScreen({
  route,
  navigation,
}: DetailScreenProps<'Lockdown'>) {
  const {t} = useTranslation();
  const query = useLockdowns();
  const lockdowns = query.data ?? [];
  // The screen stays on a site whose lockdown has ended, so that a repeated press cannot end another site's.
  const lockdown = lockdowns.find(({siteId}) => siteId === route.params.siteId);
  const restoringTargets = useLockdownTargets(route.params.siteId).filter(
    isRestoringCards,
  );
  const siteChips = lockdowns.some(item => item !== lockdown) && (
    <FixedContent>
      <ChipRow>
        {lockdowns.map(({siteId, siteName}) => (
          <Chip
            key={siteId}
            label={siteName}
            isSelected={siteId === lockdown?.siteId}
            onPress={() => navigation.setParams({siteId})}
          />
        ))}
      </ChipRow>
    </FixedContent>
  );

  if (!lockdown && restoringTargets.length > 0) {
    return (
      <DetailScreen title={t('lockdown.title')}>
        {siteChips}
        <PendingRestores targets={restoringTargets} />
      </DetailScreen>
    );
  }
  if (!lockdown) {
    return (
      <DetailScreen title={t('lockdown.title')}>
        {siteChips}
        <ScrollContent>
          {query.data ? (
            <EmptyState
              icon="shieldCheck"
              tone="secure"
              {...getEndedText(t, lockdowns)}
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
      {siteChips}
      <LockdownResults lockdown={lockdown} />
    </DetailScreen>
  );
}

function getEndedText(t: TFunction, activeLockdowns: Lockdown[]) {
  return activeLockdowns.length === 0
    ? t('lockdown.inactive', {returnObjects: true})
    : {
        title: t('lockdown.othersActive.title'),
        message: t('lockdown.othersActive.message', {
          sites: activeLockdowns.map(({siteName}) => siteName).join(', '),
        }),
      };
}
