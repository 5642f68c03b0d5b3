import type {Queryable} from '../db/pool.js';

export async function insertLoan(
  transaction: Queryable,
  cardId: string,
  loan: {number: string; endsAt: Date; lastDate: string},
): Promise<void> {
  await transaction.query(
    `UPDATE cards SET loan_number = $2, loan_ends_at = $3, loan_last_date = $4, loan_started_at = $5
     WHERE id = $1`,
    [cardId, loan.number, loan.endsAt, loan.lastDate, new Date()],
  );
}

/** Frees the spare numbers, and keeps the loans in ended_loans. */
export async function deleteLoans(
  transaction: Queryable,
  cardIds: string[],
): Promise<void> {
  await transaction.query(
    `WITH archived AS (
       INSERT INTO ended_loans
       SELECT loan_number, id, first_name || ' ' || last_name, loan_started_at, $2
       FROM cards WHERE id = ANY($1) AND loan_number IS NOT NULL
     )
     UPDATE cards SET loan_number = NULL, loan_started_at = NULL, loan_ends_at = NULL, loan_last_date = NULL
     WHERE id = ANY($1)`,
    [cardIds, new Date()],
  );
}

export async function findCardIdsWithDueLoan(
  database: Queryable,
  limit: number,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    'SELECT id FROM cards WHERE loan_number IS NOT NULL AND loan_ends_at <= $1 LIMIT $2',
    [new Date(), limit],
  );
  return rows.map(row => row.id);
}
