import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import type {Card} from '../../src/cards/schemas.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  createSyncedCard,
  postImport,
  postLoan,
  putCard,
} from '../cards/fixtures.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {getPreview, HEADER} from './fixtures.js';

const UPDATE = {updateExisting: true};

const server = shareTestServer();
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
});

async function reloadCard({id}: Card): Promise<Card> {
  return (await api.get(`/cards/${id}`)).body;
}

describe('the preview of an update', () => {
  it('counts new, changed and unchanged cards, and lists each change', async () => {
    await createCard(api, {number: '101', department: 'Sales'});
    await createCard(api, {number: '102'});
    const file =
      'Card number,First name,Last name,Department\n0101,Sam,Reed,Legal\n102,Sam,Marino,\n103,Al,Bo,';

    const preview = await getPreview(api, file, UPDATE);

    expect(preview).toMatchObject({
      newRowCount: 1,
      changedRowCount: 1,
      unchangedRowCount: 1,
    });
    expect(preview.rows[0]?.change).toEqual({
      before: {lastName: 'Marino', department: 'Sales'},
      after: {lastName: 'Reed', department: 'Legal'},
    });
  });

  it('finds no change in a card that is exported as expired', async () => {
    await createCard(api, {number: '111', expiresOn: '2020-01-01'});

    const preview = await getPreview(
      api,
      `${HEADER}\n111,Sam,Marino,Expired,,2020-01-01`,
      UPDATE,
    );

    expect(preview.unchangedRowCount).toBe(1);
  });

  it('finds no change in a full name that would be split elsewhere', async () => {
    await createCard(api, {number: '112', firstName: 'Mary Ann'});

    const preview = await getPreview(api, 'Badge,Name\n112,Mary Ann Marino', {
      ...UPDATE,
      column: 'Name:firstLastName',
    });

    expect(preview.unchangedRowCount).toBe(1);
  });

  it("does not take a lent spare number for its borrower's card", async () => {
    const endsAt = new Date(Date.now() + 60 * 60_000).toISOString();
    await postLoan(api, await createCard(api), {number: '115', endsAt}).expect(
      200,
    );

    const {rows} = await getPreview(api, `${HEADER}\n115,Al,Bo`, UPDATE);

    expect(rows[0]?.problems).toMatchObject([{code: 'numberLent'}]);
  });

  it('does not tell whether a PIN is the stored one', async () => {
    await createCard(api, {number: '113', pin: '4711'});

    const {rows} = await getPreview(api, 'Badge,PIN\n113,4711', UPDATE);

    expect(rows[0]?.change?.after).toEqual({isPinChanged: true});
  });

  it("refuses to extend a card of another site's doors", async () => {
    const level = await createLevel(api, [createDoorEntry('d2')]);
    await createCard(api, {number: '114', accessLevelIds: [level.id]});
    const operator = await signInSiteOperator(server, ['warehouse']);

    const {rows} = await getPreview(
      operator.api,
      'Badge,Expires\n114,2099-01-01',
      UPDATE,
    );

    expect(rows[0]?.problems).toMatchObject([{code: 'cardNotPermitted'}]);
  });
});

describe('an update', () => {
  it('changes nothing for an empty cell or an absent column', async () => {
    const level = await createLevel(api);
    const fields = {
      number: '201',
      state: 'suspended' as const,
      expiresOn: '2099-01-01',
      accessLevelIds: [level.id],
      department: 'Sales',
    };
    const card = await createCard(api, {...fields, pin: '4711'});

    await postImport(api, `${HEADER}\n201,,Reed,,,,`, UPDATE).expect(200);

    expect(await reloadCard(card)).toMatchObject({
      ...fields,
      firstName: 'Sam',
      lastName: 'Reed',
      hasPin: true,
    });
  });

  it('clears an expiry with 9999-12-31', async () => {
    const card = await createCard(api, {
      number: '202',
      expiresOn: '2099-01-01',
    });

    await postImport(api, 'Badge,Expires\n202,9999-12-31', UPDATE).expect(200);

    expect((await reloadCard(card)).expiresOn).toBeNull();
  });

  it.each([
    ['keeps the end time of an unchanged date', '2099-01-01', '15:00'],
    ['drops the end time for another whole day', '2099-06-30', undefined],
  ])('%s', async (_title, expiresOn, expectedTime) => {
    const card = await createCard(api, {
      expiresOn: '2099-01-01',
      expiryTime: '15:00',
    });
    const file = `Badge,Expires\n${card.number},${expiresOn}`;

    await postImport(api, file, UPDATE).expect(200);

    const updatedCard = await reloadCard(card);
    expect(updatedCard.expiresOn).toBe(expiresOn);
    expect(updatedCard.expiryTime).toBe(expectedTime);
  });

  it('keeps a lost card lost, and says so', async () => {
    const card = await createCard(api, {number: '203', state: 'lost'});

    const {body} = await postImport(api, 'Badge,State\n203,Active', UPDATE);

    expect(body).toMatchObject({keptLostRowCount: 1, importedCount: 0});
    expect((await reloadCard(card)).state).toBe('lost');
  });

  it('takes a suspended card off its controller', async () => {
    const {card} = await createSyncedCard(api);

    await postImport(api, `Badge,Status\n${card.number},Terminated`, {
      ...UPDATE,
      stateValue: 'Terminated:suspended',
    }).expect(200);

    await expect
      .poll(() => JSON.stringify(server.simulator.listCredentials('c3')))
      .not.toContain(card.number);
  });

  it('changes no card when a new row has a problem', async () => {
    const card = await createCard(api, {number: '204'});

    await postImport(
      api,
      'Badge,State\n204,Suspended\n205,Active',
      UPDATE,
    ).expect(422);

    expect((await reloadCard(card)).state).toBe('active');
  });

  it('does not undo a suspension that followed the preview', async () => {
    const card = await createCard(api, {number: '206'});
    const file = 'Badge,State\n206,Active';
    const {changeHash} = await getPreview(api, file, UPDATE);
    await putCard(api, card, {state: 'suspended'}).expect(200);

    const {body} = await postImport(api, file, {
      ...UPDATE,
      expectedChangeHash: changeHash,
    });

    expect(body.code).toBe('REVISION_CONFLICT');
  });

  it('needs cards.view', async () => {
    const editor = await signInOperator(server, ['cards.edit']);

    await postImport(editor.api, 'Badge\n201', UPDATE).expect(403);
  });
});
