import {readFile} from 'node:fs/promises';
import {readPdfPages} from '../../server/test/reports/fileReaders';
import {expect, test} from './support/fixtures';

/** A job's status changes on screen with a poll, which comes every 15 s. */
const STATUS_TIMEOUT_MS = 50_000;

test(
  'mails a PDF of door events to two recipients and saves it',
  {tag: '@layout'},
  async ({app, page, simulator}) => {
    test.slow();
    await simulator.post('/events', {
      data: {type: 'DoorForced', sourceId: 'd12'},
    });
    await app.signIn();
    await app.openArea('Reports');

    await page.getByRole('radio', {name: 'Door events'}).click();
    await page.getByRole('radio', {name: 'PDF'}).click();
    await app.getField('Recipients').fill('ops@example.com; hr@example.com');
    await app.getButton('Send report').click();

    const jobRow = app.getButton(/^Door events/);
    await expect(jobRow).toContainText('Queued');
    await expect(jobRow).toContainText('Sent', {timeout: STATUS_TIMEOUT_MS});
    const [mail] = (await (await simulator.get('/mail')).json()).items;
    expect(mail.recipients).toEqual(['ops@example.com', 'hr@example.com']);
    const attachment = await (
      await simulator.get(mail.attachments[0].path)
    ).body();
    const [firstPage] = await readPdfPages(attachment);
    expect(firstPage).toContain('Server room Door forced open');

    await jobRow.click();
    const download = page.waitForEvent('download');
    await app.getButton(/^Save file/).click();

    expect(await readFile(await (await download).path())).toEqual(attachment);
  },
);

test('mails the events of one door', async ({app, page, simulator}) => {
  test.slow();
  for (const sourceId of ['d12', 'd6']) {
    await simulator.post('/events', {data: {type: 'DoorForced', sourceId}});
  }
  await app.signIn();
  await app.openArea('Reports');

  await app.getButton('All doors').click();
  await app.getSheet().getByRole('searchbox').fill('Server');
  await page.getByRole('radio', {name: 'Server room'}).click();
  await page.getByRole('radio', {name: 'CSV'}).click();
  await app.getField('Recipients').fill('ops@example.com');
  await app.getButton('Send report').click();
  await app.getButton(/^Door events.+Server room/).click();

  await expect(app.getText('E-mailed to 1 recipient')).toBeVisible({
    timeout: STATUS_TIMEOUT_MS,
  });
  const [mail] = (await (await simulator.get('/mail')).json()).items;
  const csv = await (await simulator.get(mail.attachments[0].path)).text();
  expect(csv).toContain('Server room,Door forced open');
  expect(csv).not.toContain('Sales floor');
});

test('blocks a range of 400 days', async ({app, api}) => {
  await app.signIn();
  await app.openArea('Reports');

  await app.pickDateTime('From', '2025-01-01');
  await app.pickDateTime('To', '2026-02-04');
  await app.getField('Recipients').fill('ops@example.com');
  await app.getButton('Send report').click();

  await expect(
    app.getText('The date range can be at most 366 days.'),
  ).toBeVisible();
  expect((await (await api.get('/report-jobs')).json()).items).toEqual([]);
});
