import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CardAccess} from '../../api/cardProfiles';
import type {Card} from '../../api/cards';
import {describeLevelTargets} from '../../i18n/levelText';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {useAccessLevels} from '../../queries/accessLevels';
import type {useCardAccess} from '../../queries/cardProfiles';
import {useIsPermitted} from '../../session/sessionScope';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {
  AppText,
  BottomSheet,
  EmptyPanel,
  IconBadge,
  ListRow,
  Panel,
  QueryPlaceholder,
  RowGroup,
  Section,
  SkeletonRows,
  TextButton,
} from '../common';

type Level = CardAccess['levels'][number];
type Props = {card: Card; accessQuery: ReturnType<typeof useCardAccess>};

const MAX_NAMED_TARGET_COUNT = 2;

export function LevelSection({card, accessQuery}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCheckAccess = useIsPermitted('cards.view');
  return (
    <Section
      title={t('cardProfile.opens')}
      action={
        canCheckAccess && (
          <TextButton
            label={t('cards.actions.accessCheck')}
            onPress={() =>
              navigation.navigate('AccessCheck', {cardId: card.id})
            }
          />
        )
      }
    >
      {card.accessLevelIds.length === 0 ? (
        <EmptyPanel message={t('cards.levels.none')} />
      ) : (
        <LevelRows card={card} accessQuery={accessQuery} />
      )}
    </Section>
  );
}

/** Until the doors arrive, and offline, the cached levels give the names and counts. */
function LevelRows({card, accessQuery}: Props) {
  const {t} = useTranslation();
  const summaries = useAccessLevels().data;
  const [openLevel, setOpenLevel] = useState<Level>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const levels = accessQuery.isPlaceholderData
    ? undefined
    : accessQuery.data?.levels;

  if (!levels && !summaries) {
    return (
      <QueryPlaceholder
        query={accessQuery}
        skeleton={<SkeletonRows rowCount={2} />}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {levels?.map(level => (
          <ListRow
            key={level.id}
            title={level.name}
            subtitle={summarizeLevel(t, level)}
            leading={<IconBadge icon="key" />}
            hasChevron
            onPress={() => {
              setOpenLevel(level);
              setIsSheetOpen(true);
            }}
          />
        )) ??
          summaries
            ?.filter(({id}) => card.accessLevelIds.includes(id))
            .map(level => (
              <ListRow
                key={level.id}
                title={level.name}
                subtitle={describeLevelTargets(t, level)}
                leading={<IconBadge icon="key" />}
              />
            ))}
      </RowGroup>
      <BottomSheet
        isVisible={isSheetOpen}
        title={openLevel?.name ?? ''}
        onClose={() => setIsSheetOpen(false)}
      >
        {openLevel?.grants.length === 0 && (
          <EmptyPanel message={t('cardProfile.noDoors')} />
        )}
        {openLevel?.grants.map(grant => (
          <GrantPanel key={grant.schedule.id} grant={grant} />
        ))}
      </BottomSheet>
    </>
  );
}

function GrantPanel({
  grant: {schedule, doorNames, floorNames},
}: {
  grant: Level['grants'][number];
}) {
  const formatSchedule = useFormatSchedule();
  return (
    <Panel>
      <AppText variant="bodyStrong">{schedule.name}</AppText>
      <AppText variant="secondary" color={colors.foregroundSecondary}>
        {formatSchedule(schedule)}
      </AppText>
      <AppText>{[...doorNames, ...floorNames].join('\n')}</AppText>
    </Panel>
  );
}

/** "Server room · Always" or "8 doors · 5 floors · Office hours" */
function summarizeLevel(t: TFunction, {grants}: Level): string {
  const doorNames = grants.flatMap(grant => grant.doorNames);
  const floorNames = grants.flatMap(grant => grant.floorNames);
  const names = [...doorNames, ...floorNames];
  if (names.length === 0) {
    return t('cardProfile.noDoors');
  }
  return joinDetails(
    names.length <= MAX_NAMED_TARGET_COUNT
      ? names.join(', ')
      : describeLevelTargets(t, {
          doorCount: doorNames.length,
          floorCount: floorNames.length,
        }),
    grants.map(grant => grant.schedule.name).join(', '),
  );
}
