import {expect, type Locator, type Page} from '@playwright/test';
import operators from '../../../server/dev/operators.json';
import {areas} from '../../../src/i18n/locales/en/areas';
import {home} from '../../../src/i18n/locales/en/home';

type Username = 'admin' | 'guard' | 'hr' | 'observer' | 'warehouse';

export function getLogin(username: Username) {
  const password =
    operators.find(operator => operator.username === username)?.password ?? '';
  return {username, password};
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** The steps that many tests share, as an operator takes them. */
export function createAppDriver(page: Page, apiUrl: string) {
  const apiPort = new URL(apiUrl).port;

  /** Covered screens stay in the page, hidden from the accessibility tree. */
  function getText(text: string | RegExp): Locator {
    return page
      .getByText(text, {exact: true})
      .and(page.locator(':not([aria-hidden="true"] *):visible'));
  }

  function getButton(name: string | RegExp): Locator {
    return page.getByRole('button', {name, exact: true});
  }

  function getField(name: string): Locator {
    return page.getByRole('textbox', {name, exact: true});
  }

  function getSheet(): Locator {
    return page.getByRole('dialog');
  }

  async function openPreview({hasDefaultServer = true} = {}) {
    await page.goto(
      `${process.env.PREVIEW_URL}/?${hasDefaultServer ? `apiPort=${apiPort}` : 'skipDefaultServer'}`,
    );
  }

  async function submitSignIn({
    username,
    password,
  }: {
    username: string;
    password: string;
  }) {
    await getField('Username').fill(username);
    await getField('Password').fill(password);
    await getButton('Sign in').click();
  }

  async function signIn(username: Username = 'admin') {
    await openPreview();
    await getButton(/^Head office/).click();
    await submitSignIn(getLogin(username));
    await expect(getText('Connected')).toBeVisible();
  }

  /** Uses the tab, the rail and its More, or the Home tile where a phone has no tab. */
  async function openArea(areaName: keyof typeof areas) {
    const tab = page.getByRole('tab', {name: areas[areaName]});
    await expect(page.getByRole('tablist')).toBeVisible();
    if (
      areaName === 'Home' ||
      areaName === 'Settings' ||
      (await tab.count()) > 0
    ) {
      await tab.click();
      return;
    }
    const moreTab = page.getByRole('tab', {name: home.more});
    if ((await moreTab.count()) > 0) {
      await moreTab.click();
      await confirmSheet(areas[areaName]);
      return;
    }
    await page.getByRole('tab', {name: areas.Home}).click();
    await getButton(new RegExp(`^${areas[areaName]}`)).click();
  }

  /** Closes the open detail on a phone. A tablet shows the list beside it. */
  async function showList() {
    if (await getButton('Back').isVisible()) {
      await getButton('Back').click();
    }
  }

  /** Presses the sheet's button and waits for the sheet to close. */
  async function confirmSheet(buttonName: string | RegExp) {
    await getSheet()
      .getByRole('button', {name: buttonName, exact: true})
      .click();
    await expect(getSheet()).toBeHidden();
  }

  /** `value` is YYYY-MM-DD for a date field and HH:mm for a time field. */
  async function pickDateTime(label: string, value: string) {
    await getButton(new RegExp(`^${label},`)).click();
    const input = page.getByTestId('date-picker');
    await input.fill(value);
    await getSheet()
      .filter({has: input})
      .getByRole('button', {name: 'Done'})
      .click();
    await expect(input).toBeHidden();
  }

  return {
    apiPort,
    getText,
    getButton,
    getField,
    getSheet,
    openPreview,
    submitSignIn,
    signIn,
    openArea,
    showList,
    confirmSheet,
    pickDateTime,
  };
}
