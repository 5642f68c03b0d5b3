import type {Queryable} from '../../db/pool.js';

/** Records what the server wrote to each controller, as one digest per card number. */
export type CardDigestRepository = {
  listDigests: (controllerId: string) => Promise<Map<number, string>>;
  saveDigest: (
    controllerId: string,
    cardNumber: number,
    digest: string,
  ) => Promise<void>;
  deleteDigest: (controllerId: string, cardNumber: number) => Promise<void>;
};

export function createCardDigestRepository(
  database: Queryable,
): CardDigestRepository {
  return {
    async listDigests(controllerId) {
      const {rows} = await database.query<{cardNumber: string; digest: string}>(
        'SELECT card_number AS "cardNumber", digest FROM uhppote_card_digests WHERE controller_id = $1',
        [controllerId],
      );
      return new Map(rows.map(row => [Number(row.cardNumber), row.digest]));
    },
    async saveDigest(controllerId, cardNumber, digest) {
      await database.query(
        `INSERT INTO uhppote_card_digests (controller_id, card_number, digest) VALUES ($1, $2, $3)
         ON CONFLICT (controller_id, card_number) DO UPDATE SET digest = excluded.digest`,
        [controllerId, cardNumber, digest],
      );
    },
    async deleteDigest(controllerId, cardNumber) {
      await database.query(
        'DELETE FROM uhppote_card_digests WHERE controller_id = $1 AND card_number = $2',
        [controllerId, cardNumber],
      );
    },
  };
}
