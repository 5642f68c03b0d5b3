import {useTranslation} from 'react-i18next';
import type {EquipmentItem} from '../../api/equipmentStatus';
import {useIsOnline} from '../../session/connectionHooks';
import {useEquipmentItems} from '../../queries/equipmentStatus';
import {joinDetails, matchesSearch} from '../../utils/text';
import {ErrorBanner, QueryPlaceholder} from '../common';
import {ScrollContent, SearchableList} from '../layout';
import {EquipmentRow} from './EquipmentRow';
import {getItemName} from './presentation';

const SECTION_NAMES = ['attention', 'controllers', 'video', 'other'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

const SECTION_NAME_BY_TYPE: Record<EquipmentItem['type'], SectionName> = {
  controller: 'controllers',
  recorder: 'video',
  camera: 'video',
  panel: 'other',
  mailServer: 'other',
};

type Props = {search: string; onChangeSearch: (search: string) => void};

/** Has no empty state, because it always holds the mail server. */
export function EquipmentList({search, onChangeSearch}: Props) {
  const {t} = useTranslation();
  const query = useEquipmentItems();
  const isOnline = useIsOnline();

  if (!query.data) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    );
  }
  const matches = query.data.filter(item =>
    matchesSearch(
      [getItemName(t, item), ...item.servedItems.map(({name}) => name)].join(
        ' ',
      ),
      search,
    ),
  );
  return (
    <SearchableList
      searchLabel={t('equipment.search')}
      search={search}
      onChangeSearch={onChangeSearch}
      filters={
        isOnline &&
        query.error && (
          <ErrorBanner error={query.error} onRetry={query.refetch} />
        )
      }
      sections={SECTION_NAMES.map(name => {
        const items = matches.filter(item => getSectionName(item) === name);
        const title = joinDetails(
          t(`equipment.sections.${name}`),
          String(items.length),
        );
        return {key: name, title, items};
      })}
      renderRow={renderEquipmentRow}
      onRefresh={query.refetch}
    />
  );
}

function getSectionName({state, type}: EquipmentItem): SectionName {
  return state === 'offline' || state === 'fault'
    ? 'attention'
    : SECTION_NAME_BY_TYPE[type];
}

function renderEquipmentRow(item: EquipmentItem) {
  return <EquipmentRow item={item} />;
}
