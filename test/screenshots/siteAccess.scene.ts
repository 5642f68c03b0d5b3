import type {AccessLevelSummary} from '../../src/api/accessLevels';
import {getLogin} from '../e2e/support/appDriver';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('an operator of one site', async ({app, page, request}) => {
  const apiUrl = `http://127.0.0.1:${app.apiPort}`;
  const signIn = await request.post(`${apiUrl}/sign-in`, {
    data: getLogin('admin'),
  });
  const headers = {Authorization: `Bearer ${(await signIn.json()).token}`};
  const levels: AccessLevelSummary[] = (
    await (await request.get(`${apiUrl}/access-levels`, {headers})).json()
  ).items;
  await request.post(`${apiUrl}/cards`, {
    headers,
    data: {
      number: '880214',
      firstName: 'Ada',
      lastName: 'Aalto',
      accessLevelIds: levels
        .filter(({name}) =>
          ['Engineering', 'Warehouse day shift'].includes(name),
        )
        .map(({id}) => id),
    },
  });
  await app.signIn('warehouse');
  await captureScreenshot(page, 'one-site-home');

  await app.openArea('Cards');
  await app.getButton(/Ada Aalto/).click();
  await app.getButton('Edit card').click();
  await expect(app.getText('Also has access at other sites')).toBeVisible();
  await captureScreenshot(page, 'one-site-card');
  await app.getButton(/^(Back|Close)$/).click();

  await app.openArea('Levels');
  await expect(app.getButton(/^Facilities/)).toBeVisible();
  await captureScreenshot(page, 'one-site-levels');
  await app.getButton(/^Facilities/).click();
  await expect(app.getText(/^Only your sites’ doors/)).toBeVisible();
  await captureScreenshot(page, 'one-site-level');
});
