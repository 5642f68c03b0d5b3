import {screen} from '@testing-library/react-native';
import type {AuditEntry} from '../../../src/api/audit';
import {buildAuditEntry} from '../../support/auditBuilders';
import {createAuditServer, openAuditTrail} from '../../support/auditFixtures';
import {ALL_PERMISSIONS} from '../../support/builders';
import {buildCard} from '../../support/cardBuilders';
import {openProfile, serveCards} from '../../support/cardFixtures';
import {buildCab, buildFloor} from '../../support/equipmentBuilders';
import {createEquipmentServer} from '../../support/equipmentFixtures';
import {createFakeEventLog} from '../../support/fakeEventLog';
import {buildLevel} from '../../support/levelBuilders';
import {serveLevels, serveInstallation} from '../../support/levelFixtures';
import {advanceTime, pressButton} from '../../support/steps';

function createInstallationServer() {
  const server = createEquipmentServer({cabs: [buildCab([buildFloor()])]});
  serveCards(server, [buildCard()]);
  serveLevels(server, [buildLevel()]);
  serveInstallation(server);
  server.refuse('GET /cards/deleted', 'NOT_FOUND');
  return server;
}

async function openEntry(
  overrides: Partial<AuditEntry>,
  {server = createInstallationServer(), permissions = ALL_PERMISSIONS} = {},
) {
  createAuditServer([buildAuditEntry(overrides)], server);
  await openAuditTrail(server, {permissions});
  await pressButton(/Inès Moreau/);
  await advanceTime();
  return server;
}

describe("an audit entry's values", () => {
  it('are limited to the changed fields, before and after', async () => {
    await openEntry({
      before: {number: '1001', state: 'active', accessLevels: ['Staff', 'Lab']},
      after: {number: '1001', state: 'lost', accessLevels: ['Staff']},
    });

    const texts = screen
      .getAllByText(/^(Before|After|Added|Removed|Active|Lost|Staff|Lab|1001)$/)
      .map(text => text.props.children);

    expect(texts).toEqual([
      'Before',
      'Active',
      'After',
      'Lost',
      'Removed',
      'Lab',
    ]);
  });

  it('show a list of 1,000 doors in steps', async () => {
    const entries = Array.from({length: 1000}, (_, index) => `Room ${index}`);
    await openEntry({action: 'createAccessLevel', after: {entries}});

    await pressButton('Show more (990)');

    expect(screen.getAllByText(/^Room/)).toHaveLength(110);
  });
});

describe("an audit entry's target", () => {
  it.each<[string, Partial<AuditEntry>, string]>([
    ['View card', {area: 'cards', targetId: 'card-1'}, 'Mei Lin'],
    ['View access level', {area: 'levels', targetId: 'level-1'}, 'Engineering'],
    ['View door', {area: 'doors', targetId: 'd12'}, 'Server room'],
    [
      'View elevator',
      {area: 'elevators', targetId: 'north-1'},
      'North elevator',
    ],
  ])('opens with "%s"', async (linkName, entry, expectedText) => {
    await openEntry({...entry, targetName: 'Previous name'});

    await pressButton(linkName);

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  it('opens when it is an alarm', async () => {
    const server = createInstallationServer();
    const {id} = createFakeEventLog(server).addEvent({type: 'DoorForced'});
    await openEntry({area: 'events', targetId: id}, {server});

    await pressButton('View alarm');

    expect(screen.getAllByText('Door forced open')[0]).toBeOnTheScreen();
  });

  it.each<[AuditEntry['area'], string]>([
    ['cards', 'This card has been deleted.'],
    ['levels', 'This access level has been deleted.'],
    ['doors', 'This door has been removed from the site.'],
  ])('has no link in area %s once deleted', async (area, expectedText) => {
    await openEntry({area, targetId: 'deleted'});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^View/})).toBeNull();
  });

  it('is neither linked nor requested without its permission', async () => {
    const server = await openEntry({}, {permissions: ['audit.view']});

    expect(screen.queryByText('View card')).toBeNull();
    expect(server.listRequests('GET /cards/card-1')).toEqual([]);
  });

  it('returns to the profile that the entry was opened from', async () => {
    const {server} = await openProfile();
    createAuditServer([buildAuditEntry()], server);
    await pressButton(/^History/);
    await pressButton(/^Card changed/);

    await pressButton('View card');

    expect(
      screen.getAllByLabelText('Edit card', {includeHiddenElements: true}),
    ).toEqual([screen.getByLabelText('Edit card')]);
  });
});
