import {useTranslation} from 'react-i18next';
import type {LevelMatch} from '../../domain/levelSearch';
import {describeLevelTargets, describePoints} from '../../i18n/levelText';
import {useArea} from '../../navigation/areaContext';
import {useAccessLevels, useLevelMatches} from '../../queries/accessLevels';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {EmptyState, IconBadge, ListRow, QueryPlaceholder} from '../common';
import {ScrollContent, SearchableList} from '../layout';

type Props = {
  search: string;
  onChangeSearch: (search: string) => void;
  onCreate: () => void;
};

export function LevelList({search, onChangeSearch, onCreate}: Props) {
  const {t} = useTranslation();
  const levels = useAccessLevels();
  const matches = useLevelMatches(levels.data, search);
  const items = matches.filter(level => !level.otherSites);

  if (!levels.data?.some(level => level.otherSites !== 'only')) {
    return (
      <ScrollContent onRefresh={levels.refetch}>
        {levels.data ? (
          <NoLevelsState onCreate={onCreate} />
        ) : (
          <QueryPlaceholder query={levels} />
        )}
      </ScrollContent>
    );
  }
  return (
    <SearchableList
      searchLabel={t('levels.search')}
      search={search}
      onChangeSearch={onChangeSearch}
      sections={[
        {
          key: 'levels',
          title: t('levels.count', {count: items.length}),
          items,
        },
        {
          key: 'shared',
          title: t('siteAccess.sharedLevels'),
          items: matches.filter(level => level.otherSites === 'some'),
        },
      ]}
      renderRow={renderLevelRow}
      onRefresh={levels.refetch}
    />
  );
}

function NoLevelsState({onCreate}: Pick<Props, 'onCreate'>) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const canEdit = useIsPermitted('levels.edit');
  return (
    <EmptyState
      icon="key"
      title={t('levels.empty.title')}
      message={t(canEdit ? 'levels.empty.message' : 'levels.empty.readOnly')}
      action={
        canEdit
          ? {
              label: t('levels.empty.action'),
              icon: 'add',
              isDisabled: !isOnline,
              onPress: onCreate,
            }
          : undefined
      }
    />
  );
}

function renderLevelRow(level: LevelMatch) {
  return <LevelRow level={level} />;
}

function LevelRow({level}: {level: LevelMatch}) {
  const {t} = useTranslation();
  const {selectedRoute, openDetail} = useArea();
  return (
    <ListRow
      title={level.name}
      subtitle={joinDetails(
        level.isResponder && t('levels.responder.title'),
        level.isMatchedByPoint
          ? describePoints(t, level.points)
          : describeLevelTargets(t, level),
        t('cards.count', {count: level.cardCount}),
      )}
      note={
        level.disabledEntryCount > 0
          ? t('levels.disabled.count', {count: level.disabledEntryCount})
          : undefined
      }
      leading={<IconBadge icon={level.isResponder ? 'shield' : 'key'} />}
      isHighlighted={
        selectedRoute?.name === 'LevelEditor' &&
        selectedRoute.params.levelId === level.id
      }
      onPress={() =>
        openDetail({name: 'LevelEditor', params: {levelId: level.id}})
      }
    />
  );
}
