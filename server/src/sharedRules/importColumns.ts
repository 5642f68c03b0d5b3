type RequiredColumn = 'number' | 'firstName' | 'lastName';

/** A column's choice: a field, `ignore`, or null while nothing is chosen. */
type Choice = string | null;

const FULL_NAME_CHOICES = ['firstLastName', 'lastFirstName'];

function listFields(choice: Choice): string[] {
  if (choice === null || choice === 'ignore') {
    return [];
  }
  return FULL_NAME_CHOICES.includes(choice)
    ? ['firstName', 'lastName']
    : [choice];
}

/** True when both columns would fill one field of a card. */
export function overlapsColumn(first: Choice, second: Choice): boolean {
  return listFields(first).some(field => listFields(second).includes(field));
}

/** An update needs only the number. */
export function listMissingColumns(
  choices: Choice[],
  isUpdate: boolean,
): RequiredColumn[] {
  const requiredColumns: RequiredColumn[] = isUpdate
    ? ['number']
    : ['number', 'firstName', 'lastName'];
  return requiredColumns.filter(
    column => !choices.some(choice => overlapsColumn(choice, column)),
  );
}
