import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SourceType} from '../../api/events';
import {sortByName} from '../../domain/equipment';
import type {EventSelection} from '../../domain/eventSelection';
import {useEventSources} from '../../queries/events';
import {matchesSearch} from '../../utils/text';
import {BottomSheet, Chip, ChipRow, ListRow, QueryPlaceholder} from '../common';
import {FixedContent, SearchableList} from '../layout';

const SOURCE_TYPES: SourceType[] = [
  'door',
  'card',
  'panel',
  'floor',
  'partition',
  'site',
];

type Source = EventSelection['source'];

type Props = {
  isVisible: boolean;
  source: Source;
  onChange: (source: Source) => void;
  onClose: () => void;
};

export function SourceFilterSheet({source, onChange, ...sheetProps}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      title={t('events.filters.sourceTitle')}
      hasOwnList
    >
      <SourceOptions
        selectedSource={source}
        onSelect={nextSource => {
          onChange(nextSource);
          sheetProps.onClose();
        }}
      />
    </BottomSheet>
  );
}

function SourceOptions({
  selectedSource,
  onSelect,
}: {
  selectedSource: Source;
  onSelect: (source: Source) => void;
}) {
  const {t} = useTranslation();
  const sources = useEventSources();
  const [search, setSearch] = useState('');

  if (!sources.data) {
    return (
      <FixedContent>
        <QueryPlaceholder query={sources} />
      </FixedContent>
    );
  }
  const sections = SOURCE_TYPES.map(type => {
    const items = sources.data.filter(source => source.type === type);
    return {
      key: type,
      title: t(`events.sourceTypes.${type}`),
      // Floors keep the order of their cab.
      items: type === 'floor' ? items : sortByName(items),
    };
  });
  return (
    <SearchableList
      searchLabel={t('events.filters.searchSources')}
      search={search}
      onChangeSearch={setSearch}
      filters={
        <ChipRow>
          <Chip
            label={t('events.filters.anySource')}
            isSelected={!selectedSource}
            onPress={() => onSelect(undefined)}
          />
          {sections
            // Cards are too many to list: one card's events open from that card.
            .filter(({key, items}) => key === 'card' || items.length > 0)
            .map(({key: type}) => (
              <Chip
                key={type}
                label={t(`events.filters.allOfType.${type}`)}
                isSelected={selectedSource?.type === type && !selectedSource.id}
                onPress={() => onSelect({type})}
              />
            ))}
        </ChipRow>
      }
      sections={sections.map(section => ({
        ...section,
        items: section.items.filter(({name}) => matchesSearch(name, search)),
      }))}
      renderRow={source => (
        <ListRow
          title={source.name}
          toggle={{
            role: 'radio',
            isChecked: source.id === selectedSource?.id,
          }}
          onPress={() => onSelect(source)}
        />
      )}
    />
  );
}
