/**
 * `hasSiteAccess` for a column of one site id. `parameter`, such as `$2`, holds `scope.siteIds`.
 * Both arguments are interpolated into SQL, so they must be literals.
 */
export function createSiteCondition(column: string, parameter: string): string {
  return `(${parameter}::text[] IS NULL OR ${column} = ANY(${parameter}::text[]))`;
}

/** The same for a column of site ids, of which the operator needs every one. */
export function createSiteListCondition(
  column: string,
  parameter: string,
): string {
  return `(${parameter}::text[] IS NULL OR ${column} <@ ${parameter}::text[])`;
}
