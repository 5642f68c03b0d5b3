type Name = {firstName: string; lastName: string};

const COMMA_BEFORE_SUFFIX = /,(?= ?(jr|sr|ii|iii|iv)\.?(,|$))/i;

/**
 * A comma follows the last name in either order. Without one, the first name is a single word,
 * which keeps `van der Berg` whole. Returns undefined for a single word.
 */
export function splitName(
  text: string,
  order: 'firstLastName' | 'lastFirstName',
): Name | undefined {
  const name = text.replace(COMMA_BEFORE_SUFFIX, '');
  const match =
    /^(?<lastName>[^,，]*)[,，](?<firstName>[^]*)$/.exec(name) ??
    (order === 'firstLastName'
      ? /^(?<firstName>[^ ]*) (?<lastName>[^]*)$/
      : /^(?<lastName>[^]*) (?<firstName>[^ ]*)$/
    ).exec(name);
  const firstName = match?.groups?.firstName?.trim();
  const lastName = match?.groups?.lastName?.trim();
  return firstName && lastName ? {firstName, lastName} : undefined;
}

/** True when `text` spells `name`, wherever `splitName` would divide it. */
export function isSameName(text: string, {firstName, lastName}: Name): boolean {
  return [`${firstName} ${lastName}`, `${lastName} ${firstName}`].includes(
    text,
  );
}
