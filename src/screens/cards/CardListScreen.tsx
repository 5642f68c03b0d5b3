import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {
  CardFilters,
  CardList,
  LostNumberNotice,
  NoMatchingCards,
  PendingRevocations,
} from '../../components/cards';
import {EmptyState, IconButton} from '../../components/common';
import {AreaScreen, ScrollContent} from '../../components/layout';
import type {CardFilter} from '../../domain/card';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useArea} from '../../navigation/areaContext';
import {useCardSearch} from '../../queries/cards';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';

type Props = {filter: CardFilter; onFilterChange: (filter: CardFilter) => void};

export function CardListScreen({filter, onFilterChange}: Props) {
  const {t} = useTranslation();
  const {openDetail, selectedRoute} = useArea();
  const isOnline = useIsOnline();
  const canEdit = useIsPermitted('cards.edit');
  const search = useDebouncedValue(filter.search);
  const appliedFilter = {...filter, search};
  const cardSearch = useCardSearch(appliedFilter);
  const isFiltered = [search, ...Object.values(filter)].some(Boolean);
  const hasNoCards =
    !isFiltered && !cardSearch.isOutdated && cardSearch.cards?.length === 0;

  const openEditor = useCallback(
    (card?: Card) =>
      openDetail({name: 'CardEditor', params: {cardId: card?.id}}),
    [openDetail],
  );
  const openCamera = useCallback(
    (card: Card) =>
      openDetail({
        name: 'CardEditor',
        params: {cardId: card.id, startsWithCamera: true},
      }),
    [openDetail],
  );
  const createAction = {
    label: t('cards.empty.action'),
    icon: 'add',
    isDisabled: !isOnline,
    onPress: openEditor,
  } as const;

  return (
    <AreaScreen
      title={t('cards.title')}
      actions={
        canEdit && (
          <>
            <IconButton
              icon="upload"
              label={t('cards.import')}
              isDisabled={!isOnline}
              onPress={() =>
                openDetail({name: 'CardImport', params: undefined})
              }
            />
            <IconButton
              icon="add"
              variant="primary"
              label={t('cards.add')}
              isDisabled={!isOnline}
              onPress={openEditor}
            />
          </>
        )
      }
    >
      <PendingRevocations />
      {hasNoCards ? (
        <ScrollContent onRefresh={cardSearch.refetch}>
          <EmptyState
            icon="card"
            title={t('cards.empty.title')}
            message={t('cards.empty.message')}
            action={canEdit ? createAction : undefined}
          />
        </ScrollContent>
      ) : (
        <>
          <CardFilters filter={filter} onChange={onFilterChange} />
          <LostNumberNotice search={search} />
          <CardList
            filterKey={JSON.stringify(appliedFilter)}
            cardSearch={cardSearch}
            selectedCardId={
              selectedRoute?.name === 'CardEditor'
                ? selectedRoute.params.cardId
                : undefined
            }
            noResults={
              <NoMatchingCards
                filter={appliedFilter}
                onChange={onFilterChange}
              />
            }
            onPress={openEditor}
            onTakePhoto={
              filter.isWithoutPhoto && canEdit && isOnline
                ? openCamera
                : undefined
            }
          />
        </>
      )}
    </AreaScreen>
  );
}
