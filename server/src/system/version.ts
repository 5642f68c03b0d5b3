/** The API level that this server implements. */
export const API_VERSION = '6.04';
