/** Returns SQL for a timestamptz in the form of Date.toISOString. `column` must be a literal. */
export function buildInstantExpression(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
