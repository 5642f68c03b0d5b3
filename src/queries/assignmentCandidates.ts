import {useMutation} from '@tanstack/react-query';
import {listCards, type Card} from '../api/cards';
import {MAX_ASSIGNMENT_COUNT} from '../domain/assignment';
import type {CardFilter} from '../domain/card';
import {useApi} from '../session/sessionScope';

const PAGE_SIZE = 200;

/** Loads every card that matches a filter, up to the number that one assignment can change. */
export function useLoadAssignmentCandidates() {
  const api = useApi();
  return useMutation({
    async mutationFn(filter: CardFilter) {
      const cards: Card[] = [];
      let cursor: string | undefined;
      do {
        const page = await listCards(api, {
          ...filter,
          cursor,
          limit: PAGE_SIZE,
        });
        cards.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor !== undefined && cards.length < MAX_ASSIGNMENT_COUNT);
      return {cards, hasMore: cursor !== undefined};
    },
  });
}
