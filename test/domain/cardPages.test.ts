import {replaceCardInPages} from '../../src/domain/cardPages';
import {buildCard, buildCardPage} from '../support/cardBuilders';

const buildNamedCard = (id: string, lastName: string) =>
  buildCard({id, lastName});

const PAGES = [
  buildCardPage(
    [buildNamedCard('a', 'Adams'), buildNamedCard('d', 'Diaz')],
    '1',
  ),
  buildCardPage([buildNamedCard('f', 'Fox'), buildNamedCard('m', 'Moss')], '2'),
];

const listIds = (pages: typeof PAGES) =>
  pages.map(page => page.items.map(({id}) => id).join('')).join(' ');

describe('replaceCardInPages', () => {
  it.each([
    ['moves a renamed card to its page', 'a', 'Émile', 'd afm'],
    ['keeps the last loaded card in place', 'm', 'Moss', 'ad fm'],
    ['inserts a card that was not loaded', 'z', 'Baker', 'azd fm'],
    ['removes a card that moved past the loaded pages', 'a', 'Young', 'd fm'],
  ])('%s', (_behavior, id, lastName, expectedIds) => {
    const pages = replaceCardInPages(PAGES, id, buildNamedCard(id, lastName));

    expect(listIds(pages)).toBe(expectedIds);
  });

  it('appends a card to a complete list', () => {
    const completePages = [buildCardPage([buildNamedCard('a', 'Adams')])];

    const pages = replaceCardInPages(
      completePages,
      'y',
      buildNamedCard('y', 'Young'),
    );

    expect(listIds(pages)).toBe('ay');
  });

  it('only removes when no card is given', () => {
    expect(listIds(replaceCardInPages(PAGES, 'd', undefined))).toBe('a fm');
  });
});
