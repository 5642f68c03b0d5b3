import {useTranslation} from 'react-i18next';
import type {Door} from '../../domain/doors';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useLiveEventList} from '../../queries/eventLists';
import {useIsOnline} from '../../session/connectionHooks';
import {
  Banner,
  EmptyState,
  QueryPlaceholder,
  RowGroup,
  Section,
} from '../common';
import {EventRow} from '../events/EventRow';
import {useOpenEvent} from '../events/useOpenEvent';
import {ScrollContent} from '../layout';
import {SwipePanel} from './SwipePanel';
import {findLatestSwipe, GATE_EVENT_TYPES, isSwipeCurrent} from './gateSwipes';

const SWIPE_COUNT = 6;
const CLOCK_INTERVAL_MS = 1000;

/** The latest swipe at `door`, above the few before it. */
export function GateView({door}: {door: Door}) {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const openEvent = useOpenEvent();
  const serverTime = useServerTime(CLOCK_INTERVAL_MS);
  const isOnline = useIsOnline();
  const query = useLiveEventList(
    {sourceId: door.id, type: GATE_EVENT_TYPES},
    {capacity: SWIPE_COUNT, isOffScreen: !useIsOnScreen()},
  );
  useKeepAwake();

  const {list} = query;
  const swipes = list?.events ?? [];
  const latestSwipe = findLatestSwipe(swipes);
  const isDoorOffline = door.state === 'offline';
  const isLive = isOnline && !isDoorOffline && list?.isCaughtUp === true;
  const isLoading = !list || (isOnline && list.hasMore);

  function renderLatestSwipe() {
    if (latestSwipe) {
      return (
        <SwipePanel
          key={latestSwipe.id}
          swipe={latestSwipe}
          isCurrent={isLive && isSwipeCurrent(latestSwipe, serverTime)}
        />
      );
    }
    return isLoading ? (
      <QueryPlaceholder
        query={
          query.olderPageError
            ? {error: query.olderPageError, refetch: query.loadOlder}
            : query
        }
      />
    ) : (
      <EmptyState
        icon="card"
        tone="neutral"
        {...t('swipes.gate.empty', {returnObjects: true})}
      />
    );
  }

  return (
    <ScrollContent onRefresh={query.refetch}>
      {isOnline && isDoorOffline && (
        <Banner
          tone="warning"
          icon="wifiOff"
          {...t('swipes.gate.doorOffline', {returnObjects: true})}
        />
      )}
      {query.isCatchUpFailing && (
        <Banner
          tone="warning"
          {...t('events.catchUpFailing', {returnObjects: true})}
        />
      )}
      {renderLatestSwipe()}
      {swipes.length > 1 && (
        <Section title={t('swipes.gate.earlier')}>
          <RowGroup>
            {swipes
              .filter(swipe => swipe !== latestSwipe)
              .map(swipe => (
                <EventRow
                  key={swipe.id}
                  event={swipe}
                  timeText={formatRecentTime(swipe.time)}
                  omittedDetail="source"
                  onPress={openEvent}
                />
              ))}
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}
