import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeLevelTargets, describePoints} from '../../i18n/levelText';
import {useAccessLevels, useLevelMatches} from '../../queries/accessLevels';
import {
  BottomSheet,
  Button,
  EmptyState,
  IconBadge,
  ListRow,
  QueryPlaceholder,
} from '../common';
import {FixedContent, SearchableList} from '../layout';

type Props = {
  isVisible: boolean;
  levelIds: string[];
  onToggle: (levelId: string) => void;
  onClose: () => void;
};

export function LevelPickerSheet({isVisible, onClose, ...listProps}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cards.fields.accessLevelIds')}
      hasOwnList
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <LevelChecklist {...listProps} />
    </BottomSheet>
  );
}

function LevelChecklist({
  levelIds,
  onToggle,
}: Pick<Props, 'levelIds' | 'onToggle'>) {
  const {t} = useTranslation();
  const levelsQuery = useAccessLevels();
  const levels = useMemo(
    () => levelsQuery.data?.filter(level => !level.otherSites),
    [levelsQuery.data],
  );
  const [search, setSearch] = useState('');
  const items = useLevelMatches(levels, search);
  const sections = useMemo(() => [{key: 'levels', items}], [items]);

  if (levels === undefined) {
    return (
      <FixedContent>
        <QueryPlaceholder query={levelsQuery} />
      </FixedContent>
    );
  }
  if (levels.length === 0) {
    return (
      <EmptyState
        icon="key"
        {...t('cards.levels.empty', {returnObjects: true})}
      />
    );
  }
  return (
    <SearchableList
      searchLabel={t('cards.levels.search')}
      search={search}
      onChangeSearch={setSearch}
      sections={sections}
      renderRow={level => (
        <ListRow
          title={level.name}
          subtitle={
            describePoints(t, level.points) || describeLevelTargets(t, level)
          }
          leading={<IconBadge icon="key" />}
          toggle={{role: 'checkbox', isChecked: levelIds.includes(level.id)}}
          onPress={() => onToggle(level.id)}
        />
      )}
    />
  );
}
