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
import {
  BatchControls,
  type CardSelectionState,
} from '../../components/cardSelection';
import {EmptyState, IconButton, TextButton} from '../../components/common';
import {AreaScreen, ScrollContent} from '../../components/layout';
import type {CardFilter} from '../../domain/card';
import {countSelectedCards, EMPTY_SELECTION} from '../../domain/cardSelection';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useArea} from '../../navigation/areaContext';
import {useCardSearch} from '../../queries/cards';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';

type Props = {
  filter: CardFilter;
  onFilterChange: (filter: CardFilter) => void;
  selectionState: CardSelectionState;
};

export function CardListScreen({
  filter,
  onFilterChange,
  selectionState,
}: Props) {
  const {t} = useTranslation();
  const {openDetail, selectedRoute} = useArea();
  const isOnline = useIsOnline();
  const canBrowse = useIsPermitted('cards.view');
  const canEdit = useIsPermitted('cards.edit');
  const search = useDebouncedValue(filter.search)?.trim() || undefined;
  const appliedFilter = {...filter, search};
  const cardSearch = useCardSearch(appliedFilter);
  const {selection, setSelection, toggleSelection, isSelected} = selectionState;
  const endSelection = () => setSelection(undefined);
  useHardwareBack(selection !== undefined, endSelection);

  const isSearchPending = search !== (filter.search?.trim() || undefined);
  const {cards, total, isOutdated} = cardSearch;
  const isFiltered = [search, ...Object.values(filter)].some(Boolean);
  const hasNoCards =
    canBrowse && !isFiltered && !isOutdated && cards?.length === 0;
  const selectedCount = selection
    ? countSelectedCards(selection, total?.count ?? 0)
    : 0;
  const selectionTitle = t(
    selection?.filter && total?.isCapped
      ? 'cardSelection.cappedTitle'
      : 'cardSelection.title',
    {count: selectedCount},
  );

  const openProfile = useCallback(
    (card: Card) =>
      openDetail({name: 'CardProfile', params: {cardId: card.id}}),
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
    onPress: () => openDetail({name: 'CardEditor', params: {}}),
  } as const;

  function renderListAction() {
    if (!canEdit || !canBrowse || !cards?.length) {
      return undefined;
    }
    if (!selection) {
      return (
        <TextButton
          label={t('cardSelection.start')}
          onPress={() => setSelection(EMPTY_SELECTION)}
        />
      );
    }
    return selection.filter && selection.toggledIds.length === 0 ? (
      <TextButton
        label={t('common.deselectAll')}
        onPress={() => setSelection(EMPTY_SELECTION)}
      />
    ) : (
      <TextButton
        label={t('common.selectAll')}
        isDisabled={isOutdated || isSearchPending}
        onPress={() => setSelection({filter: appliedFilter, toggledIds: []})}
      />
    );
  }

  return (
    <AreaScreen
      title={selection ? selectionTitle : t('cards.title')}
      actions={
        selection ? (
          <IconButton
            icon="close"
            label={t('doors.selection.cancel')}
            onPress={endSelection}
          />
        ) : (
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
                {...createAction}
                variant="primary"
                label={t('cards.add')}
              />
            </>
          )
        )
      }
      footer={
        selection && (
          <BatchControls
            selection={selection}
            isEmpty={selectedCount === 0}
            onDone={endSelection}
          />
        )
      }
    >
      {canBrowse && <PendingRevocations />}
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
          {canBrowse && <LostNumberNotice search={search} />}
          {canBrowse || search ? (
            <CardList
              filterKey={JSON.stringify(appliedFilter)}
              cardSearch={cardSearch}
              selectedCardId={
                selectedRoute?.name === 'CardProfile' ||
                selectedRoute?.name === 'CardEditor'
                  ? selectedRoute.params.cardId
                  : undefined
              }
              action={renderListAction()}
              noResults={
                <NoMatchingCards
                  filter={appliedFilter}
                  onChange={onFilterChange}
                />
              }
              isChecked={selection && isSelected}
              onPress={selection ? toggleSelection : openProfile}
              onLongPress={canEdit ? toggleSelection : undefined}
              onTakePhoto={
                filter.isWithoutPhoto && canEdit && isOnline && !selection
                  ? openCamera
                  : undefined
              }
            />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="search"
                {...t('cardProfile.lookup', {returnObjects: true})}
              />
            </ScrollContent>
          )}
        </>
      )}
    </AreaScreen>
  );
}
