/** A version 4 UUID for ids that are not secrets. Hermes has no crypto.randomUUID. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(
    /[xy]/g,
    placeholder => {
      const digit =
        placeholder === 'x' ? Math.random() * 16 : 8 + Math.random() * 4;
      return Math.floor(digit).toString(16);
    },
  );
}
