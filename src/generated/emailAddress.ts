// Generated from server/src/sharedRules/emailAddress.ts by "npm run generate". Do not edit.

export const MAX_ADDRESS_LENGTH = 254;

/** An ASCII address without a display name. A domain label has at most 63 characters and no hyphen at either end. */
export const ADDRESS_PATTERN =
  /^[\w%&'+=-]+(\.[\w%&'+=-]+)*@([A-Za-z\d]([A-Za-z\d-]{0,61}[A-Za-z\d])?\.)+[A-Za-z][A-Za-z\d-]{0,61}[A-Za-z\d]$/;

/** Whether the server accepts `address` as the recipient of a mail. */
export function isValidAddress(address: string): boolean {
  return address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(address);
}

/** Any other recipient of an alert is a webhook, whose id cannot contain "@". */
export function isMailRecipient(recipient: string): boolean {
  return recipient.includes('@');
}
