import {findDeletedCards} from '../erasure/repository.js';
import {eraseCardholder} from '../erasure/service.js';
import {findDeletedCardholders} from '../history/repository.js';
import {StartupError} from '../runtime/startupError.js';
import {parseSearch} from '../sharedRules/searchText.js';
import {parseArguments, type CliCommand} from './command.js';
import {runWithDatabase} from './database.js';
import {formatTable} from './table.js';

const MAX_LISTED_COUNT = 1000;

const listCommand: CliCommand = {
  name: 'cardholder list-deleted',
  argumentUsage: '[--search TEXT]',
  summary: `List up to ${MAX_LISTED_COUNT} deleted cardholders, by name or card number.`,
  async run(context, args) {
    const {values} = parseArguments(args, 0, {search: {type: 'string'}});
    const searchWords = parseSearch(values.search ?? '');
    const holders = await runWithDatabase(context, async database =>
      searchWords
        ? findDeletedCardholders(database, {
            searchWords,
            afterSortKey: null,
            limit: MAX_LISTED_COUNT,
          })
        : [],
    );
    context.printLine(
      holders.length === 0
        ? 'No deleted cardholder matches.'
        : formatTable([
            ['CARD ID', 'NUMBER', 'DELETED', 'NAME'],
            ...holders.map(holder => [
              holder.cardId,
              holder.number,
              holder.deletedAt.slice(0, 10),
              `${holder.firstName} ${holder.lastName}`,
            ]),
          ]),
    );
  },
};

const eraseCommand: CliCommand = {
  name: 'cardholder erase',
  argumentUsage: 'CARD_ID_OR_NUMBER [--yes]',
  summary:
    "Remove a deleted cardholder's name and other personal values from the database. It cannot be undone.",
  async run(context, args) {
    const {positionals, values} = parseArguments(args, 1, {
      yes: {type: 'boolean'},
    });
    const [idOrNumber = ''] = positionals;
    await runWithDatabase(context, async database => {
      const cards = await findDeletedCards(database, idOrNumber);
      const [card] = cards;
      if (!card) {
        throw new StartupError(
          `No deleted card has the id or number "${idOrNumber}". Delete the card in the app first, or run "cardholder list-deleted".`,
        );
      }
      if (cards.length > 1) {
        throw new StartupError(
          `${cards.length} deleted cards have had the number ${idOrNumber}. Pass one of their ids:\n${formatTable(cards.map(({cardId, name}) => [cardId, name]))}`,
        );
      }
      context.printLine(
        "Erasing also deletes the repeating reports on this holder, and every operator's stored report files except those limited to another cardholder.",
      );
      const isConfirmed =
        values.yes ||
        (await context.confirm(
          `Erase "${card.name}" (card ${card.number})? It cannot be undone.`,
        ));
      if (!isConfirmed) {
        throw new StartupError('Nothing was erased. Confirm, or pass --yes.');
      }
      const {eventCount, reportFileCount} = await eraseCardholder(
        database,
        card,
      );
      context.printLine(
        `Erased the holder of card ${card.number} from ${eventCount} event(s), the history and the audit trail, and deleted ${reportFileCount} report file(s). Backups and sent reports still have the name.`,
      );
    });
  },
};

export const cardholderCommands = [listCommand, eraseCommand];
