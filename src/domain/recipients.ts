import {mergeIds} from './formValues';

export const MAX_RECIPIENT_COUNT = 10;

const SEPARATOR_PATTERN = /[\s,;<>]+/;
/** What precedes the `<` in `Jane Doe <a@x.com>`, `"Doe, Jane" <a@x.com>` and `Doe, Jane <a@x.com>`. */
const DISPLAY_NAME_PATTERN =
  /(^|[\s,;>])("[^"]*" *|([^\n,;<>@."]{1,100},)?[^\n,;<>@]{0,100})</g;

/** The chips of the recipient field, and the text that is not a chip yet. */
export type RecipientInput = {addresses: string[]; text: string};

/** Turns what precedes the last separator of `text` into chips, without display names. */
export function applyRecipientText(
  addresses: string[],
  text: string,
): RecipientInput {
  const parts = text
    .replace(DISPLAY_NAME_PATTERN, '$1<')
    .split(SEPARATOR_PATTERN);
  return {
    addresses: removeDuplicates([...addresses, ...parts.slice(0, -1)]),
    text: parts[parts.length - 1] ?? '',
  };
}

/** Includes the address that is still being typed. */
export function listRecipients({addresses, text}: RecipientInput): string[] {
  return applyRecipientText(addresses, `${text},`).addresses;
}

function removeDuplicates(addresses: string[]): string[] {
  const addressesByKey = new Map<string, string>();
  for (const address of addresses.filter(Boolean)) {
    const key = address.toLowerCase();
    addressesByKey.set(key, addressesByKey.get(key) ?? address);
  }
  return [...addressesByKey.values()];
}

/** Keeps the addresses that each of two operators has added or removed. */
export function mergeRecipients(
  base: RecipientInput,
  edited: RecipientInput,
  latest: RecipientInput,
): RecipientInput {
  return {
    addresses: mergeIds(
      listRecipients(base),
      listRecipients(edited),
      listRecipients(latest),
    ),
    text: '',
  };
}
