let listVersion = 0;

/** The key of the cached responses of GET /floor-plans. */
export function getListVersion(): string {
  return String(listVersion);
}

/** Call it after each transaction that may have changed `floor_plans`. */
export function incrementListVersion(): void {
  listVersion++;
}
