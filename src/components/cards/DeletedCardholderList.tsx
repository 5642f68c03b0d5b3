import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletedCardholder} from '../../api/history';
import {getCardholderName} from '../../domain/card';
import {useFormatter} from '../../i18n/useFormatter';
import {useDeletedCardholders} from '../../queries/history';
import {loadNextPage} from '../../queries/paging';
import {joinDetails} from '../../utils/text';
import {
  EmptyState,
  ErrorBanner,
  GroupedList,
  ListRow,
  QueryPlaceholder,
} from '../common';
import {FixedContent, ScrollContent} from '../layout';
import {CardPhoto} from './CardPhoto';

type Props = {
  search: string;
  selectedCardId: string | undefined;
  noResults: ReactElement;
  onPress: (cardholder: DeletedCardholder) => void;
};

export function DeletedCardholderList({
  search,
  selectedCardId,
  noResults,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const {formatDate, getLocalDate} = useFormatter();
  const query = useDeletedCardholders(search);

  function renderRow(cardholder: DeletedCardholder) {
    const {cardId, number, department, deletedAt} = cardholder;
    const name = getCardholderName(cardholder);
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(
          number,
          department,
          t('accessHolders.picker.deletedOn', {
            date: formatDate(getLocalDate(deletedAt)),
          }),
        )}
        leading={<CardPhoto cardId={cardId} photoId={null} name={name} />}
        isHighlighted={cardId === selectedCardId}
        onPress={() => onPress(cardholder)}
      />
    );
  }

  if (!query.data) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    );
  }
  return (
    <>
      {query.isFetchNextPageError && (
        <FixedContent>
          <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />
        </FixedContent>
      )}
      <GroupedList
        filterKey={search}
        sections={[{key: 'deleted', items: query.data}]}
        renderRow={renderRow}
        isLoadingMore={query.isFetchingNextPage}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={
          search.trim() ? (
            noResults
          ) : (
            <EmptyState
              icon="card"
              tone="neutral"
              {...t('accessHolders.picker.empty', {returnObjects: true})}
            />
          )
        }
      />
    </>
  );
}
