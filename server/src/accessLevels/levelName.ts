/** Two names are the same level when they differ only in case, spacing or Unicode form. */
export function normalizeLevelName(name: string): string {
  return name.normalize('NFKC').trim().replaceAll(/\s+/g, ' ').toLowerCase();
}
