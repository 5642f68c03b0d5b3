import type {FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Card} from '../../api/cards';
import type {CardSearch} from '../../queries/cards';
import {colors, spacing} from '../../theme';
import {
  AppText,
  GroupedList,
  QueryPlaceholder,
  SkeletonRows,
  type ListCell,
} from '../common';
import {ScrollContent} from '../layout';
import {CardRow} from './CardRow';

type Props = {
  cardSearch: CardSearch;
  /** The list returns to its top when this changes. */
  filterKey: string;
  selectedCardId?: string;
  /** Makes the rows checkboxes. */
  isChecked?: (card: Card) => boolean;
  noResults: ReactElement;
  onPress: (card: Card) => void;
};

export function CardList({
  cardSearch,
  filterKey,
  selectedCardId,
  isChecked,
  noResults,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const {cards, total, isIncomplete, isOutdated} = cardSearch;
  const listRef = useRef<FlashListRef<ListCell<Card>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  const title = total
    ? t(total.isCapped ? 'cards.cappedCount' : 'cards.count', {
        count: total.count,
      })
    : undefined;
  const sections = useMemo(
    () => [{key: 'cards', title, items: cards ?? []}],
    [title, cards],
  );
  const renderRow = useCallback(
    (card: Card) => (
      <CardRow
        card={card}
        isHighlighted={card.id === selectedCardId}
        isChecked={isChecked?.(card)}
        onPress={onPress}
      />
    ),
    [selectedCardId, isChecked, onPress],
  );

  if (cards === undefined) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={cardSearch} />
      </ScrollContent>
    );
  }
  return (
    <GroupedList
      ref={listRef}
      sections={sections}
      renderRow={renderRow}
      onRefresh={cardSearch.refetch}
      onEndReached={cardSearch.loadMore}
      isLoadingMore={cardSearch.isLoadingMore}
      ListHeaderComponent={
        isIncomplete ? (
          <AppText
            variant="secondary"
            color={colors.foregroundSecondary}
            style={styles.notice}
          >
            {t('cards.offlineIncomplete')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={isOutdated ? <SkeletonRows /> : noResults}
    />
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: 2, paddingBottom: spacing.sm},
});
