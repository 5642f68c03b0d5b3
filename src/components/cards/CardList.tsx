import {useCallback, useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Card} from '../../api/cards';
import type {CardSearch} from '../../queries/cards';
import {colors, spacing} from '../../theme';
import {AppText, GroupedList, QueryPlaceholder, SkeletonRows} from '../common';
import {ScrollContent} from '../layout';
import {CardRow} from './CardRow';

type Props = {
  cardSearch: CardSearch;
  filterKey: string;
  selectedCardId?: string;
  /** Makes the rows checkboxes. */
  isChecked?: (card: Card) => boolean;
  /** Beside the number of cards. */
  action?: ReactNode;
  noResults: ReactElement;
  onPress: (card: Card) => void;
  onLongPress?: (card: Card) => void;
  /** Gives each row a camera button. */
  onTakePhoto?: (card: Card) => void;
};

export function CardList({
  cardSearch,
  filterKey,
  selectedCardId,
  isChecked,
  action,
  noResults,
  onPress,
  onLongPress,
  onTakePhoto,
}: Props) {
  const {t} = useTranslation();
  const {cards, total, isIncomplete, isOutdated} = cardSearch;

  const countText = total
    ? t(total.isCapped ? 'cards.cappedCount' : 'cards.count', {
        count: total.count,
      })
    : undefined;
  // The rows of the previous filter stay until the new ones arrive.
  const title = isOutdated ? t('common.loading') : countText;
  const sections = useMemo(
    () => [{key: 'cards', title, action, items: cards ?? []}],
    [title, action, cards],
  );
  const renderRow = useCallback(
    (card: Card) => (
      <CardRow
        card={card}
        isHighlighted={card.id === selectedCardId}
        isChecked={isChecked?.(card)}
        onPress={onPress}
        onLongPress={onLongPress}
        onTakePhoto={onTakePhoto}
      />
    ),
    [selectedCardId, isChecked, onPress, onLongPress, onTakePhoto],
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
      filterKey={filterKey}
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
