import type {ReactNode} from 'react';
import {
  GroupedList,
  NoResultsState,
  SearchField,
  type GroupedListProps,
} from '../common';
import {FixedContent} from './Content';

type Props<Item> = Pick<
  GroupedListProps<Item>,
  'sections' | 'renderRow' | 'onRefresh'
> & {
  searchLabel: string;
  search: string;
  onChangeSearch: (search: string) => void;
  /** Chips between the search field and the list. */
  filters?: ReactNode;
};

/** A search field above the `sections` that match it. */
export function SearchableList<Item extends {id: string}>({
  searchLabel,
  search,
  onChangeSearch,
  filters,
  ...listProps
}: Props<Item>) {
  return (
    <>
      <FixedContent>
        <SearchField
          label={searchLabel}
          value={search}
          onChangeText={onChangeSearch}
        />
        {filters}
      </FixedContent>
      <GroupedList
        {...listProps}
        filterKey={search}
        ListEmptyComponent={
          <NoResultsState onClear={() => onChangeSearch('')} />
        }
      />
    </>
  );
}
