export const MAX_RECIPIENT_COUNT = 10;
export const MAX_ADDRESS_LENGTH = 254;
export const ADDRESS_PATTERN =
  /^[\w%&'+=-]+(\.[\w%&'+=-]+)*@([A-Za-z\d-]+\.)+[A-Za-z\d-]{2,}$/;

const SEPARATOR_PATTERN = /[\s,;<>]+/;

/** The chips of the recipient field, and the text that is not a chip yet. */
export type RecipientInput = {addresses: string[]; text: string};

export function isValidAddress(address: string): boolean {
  return address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(address);
}

/** Turns what precedes the last separator of `text` into chips. */
export function applyRecipientText(
  addresses: string[],
  text: string,
): RecipientInput {
  const parts = text.split(SEPARATOR_PATTERN);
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
