import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {sizes, spacing} from '../../theme';
import {ListPaneContext} from './listPaneContext';
import {RowFrame} from './RowGroup';
import {SectionLabel} from './Section';
import {Spinner} from './Spinner';

export type ListSection<Item> = {
  key: string;
  title?: string;
  /** A TextButton beside `title`. It is recycled like a row. */
  action?: ReactNode;
  items: Item[];
};

export type GroupedListHandle = {
  scrollToTop(): void;
  /** Centers the row. Call it after `onLoad`. */
  scrollToItem(id: string): void;
};

type LabelProps = {title: string; action: ReactNode; isFirst: boolean};

type ListCell<Item> =
  | ({type: 'label'; key: string} & LabelProps)
  | {type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean};

export type GroupedListProps<Item> = Pick<
  FlashListProps<ListCell<Item>>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'testID'
  | 'tabIndex'
  | 'onEndReached'
  | 'onLoad'
  | 'onScroll'
> & {
  ref?: Ref<GroupedListHandle>;
  /** Identifies the search and filters. A change scrolls to the top. */
  filterKey?: string;
  sections: ListSection<Item>[];
  /** Rows are recycled: they must keep no state of their own, and should be memoized. */
  renderRow: (item: Item) => ReactElement;
  onRefresh?: () => Promise<unknown>;
  isLoadingMore?: boolean;
};

/** A virtualized list of bordered groups under section labels. Empty sections are left out. */
export function GroupedList<Item extends {id: string}>({
  ref,
  filterKey,
  sections,
  renderRow,
  onRefresh,
  isLoadingMore,
  ...listProps
}: GroupedListProps<Item>) {
  const listRef = useRef<FlashListRef<ListCell<Item>>>(null);
  const scrollToTop = useCallback(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, []);
  useEffect(scrollToTop, [scrollToTop, filterKey]);

  const cells = useMemo(() => flattenSections(sections), [sections]);
  const hasRows = cells.length > 0;
  const setPaneHasRows = useContext(ListPaneContext);
  useEffect(() => {
    setPaneHasRows?.(hasRows);
    return () => setPaneHasRows?.(false);
  }, [setPaneHasRows, hasRows]);
  useImperativeHandle(
    ref,
    () => ({
      scrollToTop,
      scrollToItem(id) {
        const index = cells.findIndex(cell => cell.key === id);
        listRef.current?.scrollToIndex({
          index,
          viewPosition: 0.5,
          animated: false,
        });
      },
    }),
    [scrollToTop, cells],
  );
  const refreshControl = useRefreshControl(onRefresh);
  const keyboardHeight = useKeyboardHeight();
  const renderCell: ListRenderItem<ListCell<Item>> = useCallback(
    ({item: cell}) =>
      cell.type === 'label' ? (
        <LabelCell
          title={cell.title}
          action={cell.action}
          isFirst={cell.isFirst}
        />
      ) : (
        <RowFrame isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderRow(cell.item)}
        </RowFrame>
      ),
    [renderRow],
  );

  return (
    <FlashList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // FlashList otherwise follows the first visible row, and hides rows that are inserted above it.
      maintainVisibleContentPosition={{disabled: true}}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListEmptyComponentStyle={[styles.empty, {paddingBottom: keyboardHeight}]}
      ListFooterComponent={isLoadingMore ? <Spinner /> : null}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const LabelCell = memo(({title, action, isFirst}: LabelProps) => (
  <View
    style={[!isFirst && styles.laterLabel, action ? styles.actionLabel : null]}
  >
    <SectionLabel title={title} action={action} />
  </View>
));

function getCellKey(cell: ListCell<unknown>): string {
  return cell.key;
}

function getCellType(cell: ListCell<unknown>): string {
  return cell.type;
}

function flattenSections<Item extends {id: string}>(
  sections: ListSection<Item>[],
): ListCell<Item>[] {
  const cells: ListCell<Item>[] = [];
  for (const {key, title, action, items} of sections) {
    if (title !== undefined && items.length > 0) {
      cells.push({
        type: 'label',
        key: `label ${key}`,
        title,
        action,
        isFirst: cells.length === 0,
      });
    }
    items.forEach((item, index) =>
      cells.push({
        type: 'row',
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      }),
    );
  }
  return cells;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  empty: {flexGrow: 1},
  // The neighboring cells would cover an action's hitSlop.
  actionLabel: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  laterLabel: {paddingTop: spacing.md},
  footer: {paddingTop: spacing.lg},
});
