import type {AppDriver} from './appDriver';

export async function fillCardholder(
  app: AppDriver,
  firstName: string,
  lastName: string,
  number: string,
): Promise<void> {
  await app.getField('First name').fill(firstName);
  await app.getField('Last name').fill(lastName);
  await app.getField('Card number').fill(number);
}
