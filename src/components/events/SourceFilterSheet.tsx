import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventSource, SourceType} from '../../api/events';
import type {EventSelection} from '../../domain/eventSelection';
import {useEventSources} from '../../queries/events';
import {matchesSearch} from '../../utils/text';
import {
  BottomSheet,
  GroupedList,
  ListRow,
  NoResultsState,
  QueryPlaceholder,
  SearchField,
  type ListSection,
} from '../common';
import {FixedContent} from '../layout';

const SOURCE_TYPES: SourceType[] = [
  'door',
  'card',
  'panel',
  'floor',
  'partition',
  'site',
];

type Source = EventSelection['source'];
type SourceOption = {id: string; title: string; source: Source};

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
  const sections = createSourceSections(t, sources.data).map(section => ({
    ...section,
    items: section.items.filter(({title}) => matchesSearch(title, search)),
  }));
  return (
    <>
      <FixedContent>
        <SearchField
          label={t('events.filters.searchSources')}
          value={search}
          onChangeText={setSearch}
        />
      </FixedContent>
      <GroupedList
        sections={sections}
        renderRow={({title, source}) => (
          <ListRow
            title={title}
            toggle={{
              role: 'radio',
              isChecked:
                source?.type === selectedSource?.type &&
                source?.id === selectedSource?.id,
            }}
            onPress={() => onSelect(source)}
          />
        )}
        ListEmptyComponent={<NoResultsState onClear={() => setSearch('')} />}
      />
    </>
  );
}

/** The first section selects by type, and each later one lists the sources of a type. */
function createSourceSections(
  t: TFunction,
  sources: EventSource[],
): ListSection<SourceOption>[] {
  const sourceSections = SOURCE_TYPES.map(type => ({
    key: type,
    title: t(`events.sourceTypes.${type}`),
    items: sources
      .filter(source => source.type === type)
      .map(source => ({id: source.id, title: source.name, source})),
  }));
  const typeOptions = sourceSections
    .filter(({key, items}) => key === 'card' || items.length > 0)
    .map(({key: type}) => ({
      id: `type ${type}`,
      title: t(`events.filters.allOfType.${type}`),
      source: {type},
    }));
  const anyOption = {
    id: 'type any',
    title: t('events.filters.anySource'),
    source: undefined,
  };
  return [
    {key: 'types', items: [anyOption, ...typeOptions]},
    ...sourceSections,
  ];
}
