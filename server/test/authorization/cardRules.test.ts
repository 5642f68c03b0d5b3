import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import type {AccessLevel} from '../../src/accessLevels/schemas.js';
import type {CardUpdate, NewCard} from '../../src/cards/schemas.js';
import {
  createCard,
  createCardNumber,
  createDoorEntry,
  createLevel,
  postAssignments,
  postImport,
  postReplacement,
  putCard,
} from '../cards/fixtures.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {OTHER_DOOR_ID, OWN_DOOR_ID, OWN_SITE_ID} from './siteCases/support.js';

const server = shareTestServer();
let admin: supertest.Agent;
let limited: supertest.Agent;
let ownLevel: AccessLevel;
let otherLevel: AccessLevel;

beforeAll(async () => {
  admin = (await signInOperator(server)).api;
  limited = (await signInSiteOperator(server, [OWN_SITE_ID])).api;
  ownLevel = await createLevel(limited, [createDoorEntry(OWN_DOOR_ID)]);
  otherLevel = await createLevel(admin, [createDoorEntry(OTHER_DOOR_ID)]);
});

function createCardWith(levels: AccessLevel[], fields?: Partial<NewCard>) {
  const accessLevelIds = levels.map(level => level.id);
  return createCard(admin, {accessLevelIds, ...fields});
}

type Edit = [name: string, before: Partial<NewCard>, Partial<CardUpdate>];

const EDITS_OF_EVERY_SITE: Edit[] = [
  ['the PIN', {}, {pin: '4821'}],
  ['the start date', {}, {validFrom: '2030-01-01'}],
  ['the expiry', {}, {expiresOn: '2040-01-01'}],
  ['the expiry time', {expiresOn: '2040-01-01'}, {expiryTime: '12:00'}],
  ['suspended to active', {state: 'suspended'}, {state: 'active'}],
  ['lost to suspended', {state: 'lost'}, {state: 'suspended'}],
  ['active to expired', {}, {state: 'expired'}],
];

const EDITS_OF_ONE_SITE: Edit[] = [
  ['active to suspended', {}, {state: 'suspended'}],
  ['active to lost', {}, {state: 'lost'}],
  ['the name', {}, {lastName: 'Chen'}],
];

describe.each([
  ['only their site', () => [ownLevel], 200, 200],
  ['no level', () => [], 200, 200],
  ['their site and another', () => [ownLevel, otherLevel], 403, 200],
  ['only another site', () => [otherLevel], 403, 403],
])(
  'a limited operator, on a card with %s,',
  (_name, getLevels, everySiteStatus, oneSiteStatus) => {
    it.each([
      ...EDITS_OF_EVERY_SITE.map(edit => [everySiteStatus, ...edit] as const),
      ...EDITS_OF_ONE_SITE.map(edit => [oneSiteStatus, ...edit] as const),
    ])('gets %i for changing %s', async (status, _edit, before, changes) => {
      const card = await createCardWith(getLevels(), before);

      const response = await putCard(limited, card, changes);

      expect(response.status).toBe(status);
    });

    it(`gets ${everySiteStatus} for a replacement`, async () => {
      const card = await createCardWith(getLevels());

      const response = await postReplacement(limited, card);

      expect(response.status).toBe(everySiteStatus);
    });
  },
);

describe('a limited operator', () => {
  it('cannot delete a card that also opens another site', async () => {
    const card = await createCardWith([ownLevel, otherLevel]);

    await limited.delete(`/cards/${card.id}`).expect(403);
  });

  it("assigns their own level to another site's card, in both editors", async () => {
    const first = await createCardWith([otherLevel]);
    const second = await createCardWith([otherLevel]);

    await putCard(limited, first, {
      accessLevelIds: [otherLevel.id, ownLevel.id],
    }).expect(200);
    await postAssignments(limited, ownLevel, {addCardIds: [second.id]}).expect(
      200,
    );
  });

  it("cannot remove another site's level", async () => {
    const card = await createCardWith([ownLevel, otherLevel]);

    await putCard(limited, card, {accessLevelIds: [ownLevel.id]}).expect(403);
  });

  it('cannot suspend a card through a level added in the same request', async () => {
    const card = await createCardWith([otherLevel]);

    await putCard(limited, card, {
      accessLevelIds: [otherLevel.id, ownLevel.id],
      state: 'suspended',
    }).expect(403);
  });

  it("cannot extend their own level to another site's door", async () => {
    const entries = [createDoorEntry(OTHER_DOOR_ID)];

    await limited
      .put(`/access-levels/${ownLevel.id}`)
      .send({...ownLevel, entries})
      .expect(403);
  });

  it('is told which levels reach beyond their sites', async () => {
    const mixedLevel = await createLevel(
      admin,
      [OWN_DOOR_ID, OTHER_DOOR_ID].map(id => createDoorEntry(id)),
    );

    const levels: AccessLevel[] = (await limited.get('/access-levels')).body
      .items;

    expect(
      [ownLevel, mixedLevel, otherLevel].map(
        ({id}) => levels.find(level => level.id === id)?.otherSites,
      ),
    ).toEqual([undefined, 'some', 'only']);
  });

  it('counts the levels that have one of their sites', async () => {
    const levels: AccessLevel[] = (await limited.get('/access-levels')).body
      .items;

    const {body} = await limited.get('/dashboard-counts');

    expect(body.levels.totalCount).toBe(
      levels.filter(level => level.otherSites !== 'only').length,
    );
  });

  it("sees a row with another site's level refused in an import's preview", async () => {
    const file = `Card number,First name,Last name,Access levels\n${createCardNumber()},Sam,Marino,${otherLevel.name}`;

    const {body} = await postImport(limited, file, {dryRun: true});

    expect(body.rows[0].problems).toMatchObject([{code: 'levelOfOtherSite'}]);
  });
});
