import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {CalendarPreview, NewCalendarEntry} from '../../api/calendar';
import {
  getEntryPeriod,
  listOverriddenTargetIds,
  type EntryKind,
} from '../../domain/calendar';
import {useServerTime} from '../../hooks/useServerTime';
import {formatNameList} from '../../i18n/nameList';
import {useCalendarEntries, useEntryPreview} from '../../queries/calendar';
import {useDoors, useElevatorCabs} from '../../queries/equipment';
import {useIsOnline} from '../../session/connectionHooks';
import {useSession} from '../../session/sessionScope';
import {useStores} from '../../stores';
import {
  Banner,
  EmptyPanel,
  ErrorBanner,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  SkeletonRows,
} from '../common';
import {NameListRow} from './NameListRow';
import {APPEARANCE_BY_ENTRY_KIND} from './presentation';
import {getTargetName, useEntryText} from './useEntryText';

const MAX_NAME_COUNT = 3;

type Props = {
  entry: NewCalendarEntry;
  /** The stored entry that `entry` would replace. */
  entryId: string | undefined;
  hasUnsavedChanges: boolean;
};

/** What a valid `entry` changes, and what takes precedence over it. */
export function EntryEffects({entry, entryId, hasUnsavedChanges}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {timeZone} = useSession();
  const hasStarted = getEntryPeriod(entry, timeZone).startMs <= useServerTime();
  // Each tap in the picker of doors would otherwise send a request.
  const isCovered = useStore(
    useStores().sheets,
    state => state.openSheetCount > 0,
  );
  const {
    data: preview,
    error,
    refetch,
  } = useEntryPreview(entry, entryId, {isEnabled: isOnline && !isCovered});

  function renderChanges() {
    if (!isOnline) {
      return <EmptyPanel message={t('calendar.effects.offline')} />;
    }
    if (error) {
      return <ErrorBanner error={error} onRetry={refetch} />;
    }
    return preview ? (
      <ChangeRows kind={entry.kind} preview={preview} />
    ) : (
      <SkeletonRows rowCount={entry.kind === 'unlocked' ? 1 : 3} />
    );
  }

  return (
    <>
      {hasStarted && hasUnsavedChanges && (
        <Banner tone="warning" title={t('calendar.effects.immediate')} />
      )}
      <Section title={t('calendar.effects.title')}>{renderChanges()}</Section>
      <OverrideNotice entry={entry} />
      {preview && <Overlaps overlaps={preview.overlaps} />}
    </>
  );
}

function ChangeRows({
  kind,
  preview,
}: {
  kind: EntryKind;
  preview: CalendarPreview;
}) {
  const {t} = useTranslation();
  const points = useEntryText().listPoints(preview.accessPointIds);
  const doorCount = points.filter(({type}) => type === 'door').length;
  const floorCount = points.length - doorCount;
  const doors = t('calendar.effects.doorCount', {count: doorCount});
  const floors = t('calendar.effects.floorCount', {count: floorCount});
  const singleTypeText = doorCount > 0 ? doors : floors;
  const targets =
    doorCount > 0 && floorCount > 0
      ? t('calendar.effects.doorsAndFloors', {doors, floors})
      : singleTypeText;
  const {workingCards, refusedCards} = preview;

  return (
    <RowGroup>
      {points.length === 0 ? (
        <ListRow
          title={t('calendar.effects.noTargets')}
          subtitle={t(
            `calendar.effects.${kind === 'unlocked' ? 'noUnlockHint' : 'noLockHint'}`,
          )}
          leading={<IconBadge icon="door" tone="neutral" />}
        />
      ) : (
        <NameListRow
          title={t(`calendar.effects.${kind}.targets`, {
            targets,
            count: points.length,
          })}
          names={points.map(getTargetName)}
          icon={kind === 'unlocked' ? 'unlock' : 'lock'}
          tone={kind === 'unlocked' ? 'open' : 'secure'}
        />
      )}
      {kind !== 'unlocked' && refusedCards && refusedCards.cardCount > 0 && (
        <NameListRow
          title={t(`calendar.effects.${kind}.refusedCards`, {
            count: refusedCards.cardCount,
          })}
          names={refusedCards.levelNames}
          icon="denied"
          tone="warning"
        />
      )}
      {workingCards && (
        <NameListRow
          title={t('calendar.effects.workingCards', {
            count: workingCards.cardCount,
          })}
          names={workingCards.levelNames}
          icon="card"
          tone={workingCards.cardCount === 0 ? 'critical' : 'primary'}
        />
      )}
    </RowGroup>
  );
}

function OverrideNotice({entry}: Pick<Props, 'entry'>) {
  const {t} = useTranslation();
  const doors = useDoors().data ?? [];
  const floors = (useElevatorCabs().data ?? []).flatMap(
    ({siteId, floors: cabFloors}) =>
      cabFloors.map(floor => ({...floor, siteId})),
  );
  const names = useEntryText()
    .listPoints(listOverriddenTargetIds(entry, [...doors, ...floors]))
    .map(getTargetName);
  return (
    names.length > 0 && (
      <Banner
        tone="warning"
        title={t('calendar.effects.outranked.title')}
        message={t('calendar.effects.outranked.message', {
          names: formatNameList(t, names, MAX_NAME_COUNT),
        })}
      />
    )
  );
}

function Overlaps({overlaps}: Pick<CalendarPreview, 'overlaps'>) {
  const {t} = useTranslation();
  const {describePeriod} = useEntryText();
  const rows = (useCalendarEntries().data ?? []).flatMap(entry => {
    const overlap = overlaps.find(({entryId}) => entryId === entry.id);
    return overlap ? (
      <ListRow
        key={entry.id}
        title={entry.name}
        subtitle={`${t(`audit.entryKinds.${entry.kind}`)} · ${describePeriod(entry)}\n${t(`calendar.overlaps.${overlap.precedence}`)}`}
        leading={<IconBadge {...APPEARANCE_BY_ENTRY_KIND[entry.kind]} />}
      />
    ) : (
      []
    );
  });
  return (
    rows.length > 0 && (
      <Section title={t('calendar.overlaps.title')}>
        <RowGroup>{rows}</RowGroup>
      </Section>
    )
  );
}
