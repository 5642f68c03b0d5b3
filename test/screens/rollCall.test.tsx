import {fireEvent, screen} from '@testing-library/react-native';
import type {RollCallChange} from '../../src/api/rollCalls';
import {buildPage} from '../support/builders';
import {createFakeRollCall, ROLL_CALL_PATH} from '../support/fakeRollCall';
import {
  createFakeServer,
  getLastBody,
  type FakeServer,
} from '../support/fakeServer';
import {renderSignedInApp, startApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  fillField,
  getButton,
  pressButton,
  pressToggle,
  setWindowSize,
  submitSignIn,
} from '../support/steps';

const NAMES = ['Amara Okafor', 'Inès Moreau', 'Jonas Weber'];
const BANNER_NAME = /^Roll call · /;

beforeEach(() => setWindowSize(390, 844));

async function renderHome({names = NAMES, isRunning = true} = {}) {
  const server = createFakeServer();
  server.respond(
    'GET /sites',
    buildPage([{id: 'office', name: 'Head office'}]),
  );
  const fake = createFakeRollCall(server, names);
  if (isRunning) {
    fake.startRollCall();
  }
  const app = await renderSignedInApp({
    server,
    session: {permissions: ['rollCall.run']},
  });
  return {...app, fake};
}

async function openRollCall() {
  const app = await renderHome();
  await pressButton(BANNER_NAME);
  return app;
}

const deliverChange = (server: FakeServer, change: RollCallChange) =>
  deliverMessages(server, {kind: 'rollCall', ...change});

describe('Roll call', () => {
  it('starts with the chosen period, and lists the people', async () => {
    const {server} = await renderHome({isRunning: false});

    await pressButton('Roll call');
    await pressToggle('radio', '24 h');
    await pressButton('Start at Head office');
    await advanceTime();

    expect(getLastBody(server, 'POST /roll-calls')).toEqual({
      siteId: 'office',
      hourCount: 24,
    });
    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
  });

  it('keeps a marked row in place for a moment', async () => {
    await openRollCall();

    await pressButton('Mark safe: Amara Okafor');
    expect(getButton(/^Undo: Amara Okafor/)).toBeOnTheScreen();
    await advanceTime(4000);

    expect(screen.queryByText('Amara Okafor')).toBeNull();
    expect(screen.getByText('2 missing')).toBeOnTheScreen();
  });

  it('does not undo a mark with a double tap', async () => {
    await openRollCall();
    fireEvent.press(getButton('Mark safe: Amara Okafor'));
    await advanceTime(100);

    await pressButton(/^Undo: Amara Okafor/);

    expect(screen.getByText('2 missing')).toBeOnTheScreen();
  });

  it('marks nobody with a press on a row that has just moved', async () => {
    const {server, fake} = await openRollCall();
    await deliverChange(server, fake.changePerson(0, {status: 'safe'}));

    await pressButton('Mark safe: Inès Moreau');

    expect(screen.getByText(/^Nobody was marked/)).toBeOnTheScreen();
    expect(screen.getByText('2 missing')).toBeOnTheScreen();
  });

  it('marks nobody with a press just after a warning moved the rows', async () => {
    const {server, fake} = await openRollCall();
    await deliverChange(
      server,
      fake.changeRollCall({offlineDoorNames: ['Lab']}),
    );

    await pressButton('Mark safe: Inès Moreau');

    expect(screen.getByText(/^Nobody was marked/)).toBeOnTheScreen();
  });

  it('defers a warning while the rows are frozen', async () => {
    const {server, fake} = await openRollCall();
    await pressButton('Mark safe: Amara Okafor');

    await deliverChange(
      server,
      fake.changeRollCall({offlineDoorNames: ['Lab']}),
    );
    expect(screen.queryByText(/Lab/)).toBeNull();
    await advanceTime(4000);

    expect(screen.getByText(/Lab/)).toBeOnTheScreen();
  });

  it('extends only the roll call that it shows', async () => {
    const {server} = await openRollCall();

    await pressButton('Look further back');
    await pressToggle('radio', /^24 /);

    expect(getLastBody(server, 'POST /roll-calls')).toEqual({
      siteId: 'office',
      hourCount: 24,
      rollCallId: 'drill',
    });
  });

  it('sends the entry that the row showed with a mark', async () => {
    const {server} = await openRollCall();

    await pressButton('Mark safe: Amara Okafor');

    expect(
      getLastBody(server, `PUT ${ROLL_CALL_PATH}/people/0/status`),
    ).toEqual({isSafe: true, lastEntryAt: '2027-01-11T08:00:00.000Z'});
  });

  it('removes a person who was added by mistake', async () => {
    const {server, fake} = await openRollCall();
    await deliverChange(
      server,
      fake.changePerson(3, {name: 'Typo', addedBy: 'Sam'}),
    );
    server.respond(`DELETE ${ROLL_CALL_PATH}/people/3`, () =>
      fake.changePerson(3, {status: 'removed'}),
    );

    await pressButton('Remove Typo');
    await pressButton('Remove from the list');

    expect(screen.queryByText('Typo')).toBeNull();
  });

  it('loads a long list later, or as soon as it is opened', async () => {
    const names = Array.from({length: 5000}, (_, index) => `Person ${index}`);
    const {server} = await renderHome({names});
    const hasRequestedPeople = () =>
      server.requests.some(({route}) => route.endsWith('/people'));
    await advanceTime(3000);
    expect(hasRequestedPeople()).toBe(false);

    await pressButton(BANNER_NAME);

    expect(hasRequestedPeople()).toBe(true);
  });

  it('keeps a person missing when the mark is not confirmed', async () => {
    const {server} = await openRollCall();
    server.loseNextResponse(`PUT ${ROLL_CALL_PATH}/people/0/status`);

    await pressButton('Mark safe: Amara Okafor');

    expect(
      screen.getByText(/^Not confirmed for Amara Okafor/),
    ).toBeOnTheScreen();
    expect(screen.getByText('3 missing')).toBeOnTheScreen();
  });

  it("applies a colleague's mark without a request", async () => {
    const {server, fake} = await openRollCall();
    const requestCount = server.requests.length;

    await deliverChange(server, fake.changePerson(1, {status: 'safe'}));

    expect(screen.queryByText('Inès Moreau')).toBeNull();
    expect(server.requests).toHaveLength(requestCount);
  });

  it('loads the changes that precede a message', async () => {
    const {server, fake} = await openRollCall();
    fake.changePerson(2, {status: 'reentered'});

    await deliverChange(server, fake.changePerson(1, {status: 'safe'}));

    expect(screen.getByText('Went back in')).toBeOnTheScreen();
  });

  it('is readable offline after a restart, on a console that never opened it', async () => {
    const names = Array.from({length: 1200}, (_, index) => `Person ${index}`);
    const {fake, ...app} = await renderHome({
      names: [...names, 'Zoe Last'],
      isRunning: false,
    });
    const rollCall = fake.startRollCall();
    await deliverChange(app.server, {
      rollCall,
      afterRevision: rollCall.revision,
      people: [],
    });
    await advanceTime(5000);
    await advanceTime(3000);
    await disconnectServer(app.server);
    screen.unmount();
    await startApp(app);

    await pressButton(BANNER_NAME);
    fillField('Search people', 'zoe');

    expect(getButton('Mark safe: Zoe Last')).toBeDisabled();
  });

  it('says when it could not load the whole list', async () => {
    const {server, fake} = await openRollCall();
    server.refuse(`GET ${ROLL_CALL_PATH}/people`, 'INTERNAL_ERROR');
    fake.changePerson(3, {name: 'Late Arrival'});

    await deliverChange(server, fake.changeRollCall({}));

    expect(
      screen.getByText(/^This device has 3 of 4 people/),
    ).toBeOnTheScreen();
  });

  it('finds a safe person from the missing view', async () => {
    const {server, fake} = await openRollCall();
    await deliverChange(server, fake.changePerson(1, {status: 'safe'}));

    fillField('Search people', 'ines');

    expect(getButton(/^Undo: Inès Moreau/)).toBeOnTheScreen();
  });

  it('adds the name that a search did not find', async () => {
    await openRollCall();
    fillField('Search people', 'Vera Visitor');

    await pressButton('Add someone');
    await pressButton('Add as missing');

    expect(getButton('Mark safe: Vera Visitor')).toBeOnTheScreen();
  });

  it('stays open while it adds a person, so that a failure is seen', async () => {
    const {server} = await openRollCall();
    server.respond(
      `POST ${ROLL_CALL_PATH}/people`,
      () => new Promise(() => {}),
    );
    await pressButton('Add someone');
    fillField('Name', 'Vera Visitor');
    await pressButton(/^Add as safe/);

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vera Visitor');
  });

  it('keeps the name of a person to add across an expired session', async () => {
    await openRollCall();
    await pressButton('Add someone');
    fillField('Name', 'Vera Visitor');
    await advanceTime(15 * 60_000);
    await submitSignIn();

    await pressButton('Add someone');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vera Visitor');
  });

  it('names the doors that are offline', async () => {
    const {server, fake} = await openRollCall();

    await deliverChange(
      server,
      fake.changeRollCall({offlineDoorNames: ['Roof access']}),
    );

    expect(screen.getByText(/^No contact with Roof access/)).toBeOnTheScreen();
  });

  it('warns about the marks of a roll call that nobody ended', async () => {
    const {server, fake} = await openRollCall();

    await deliverChange(
      server,
      fake.changeRollCall({startedAt: '2027-01-06T10:30:00.000Z'}),
    );

    expect(
      screen.getByText('This roll call started over an hour ago'),
    ).toBeOnTheScreen();
  });

  it('ends with the count that the operator confirmed, and stays as a record', async () => {
    const {server} = await openRollCall();

    await pressButton('End roll call');
    await pressButton('End with 3 people missing');

    expect(getLastBody(server, `POST ${ROLL_CALL_PATH}/end`)).toEqual({
      missingCount: 3,
    });
    expect(screen.getByText('Roll call record')).toBeOnTheScreen();
    expect(screen.queryByText('Mark safe')).toBeNull();
  });

  it('shares the list as a file', async () => {
    const {services} = await openRollCall();
    const shareFile = jest.spyOn(services.fileExporter, 'shareFile');

    await pressButton('Export the list');
    await pressButton('Share');
    await advanceTime();

    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'roll-call_office_2027-01-11.pdf'}),
    );
  });
});
