import {screen} from '@testing-library/react-native';
import {openDoor} from '../support/doorFixtures';
import {buildDoorMessage, buildLockdown} from '../support/equipmentBuilders';
import {
  createEquipmentServer,
  getLastCommandId,
} from '../support/equipmentFixtures';
import {
  acceptSignIn,
  renderSignedInApp,
  renderSignedOutApp,
} from '../support/renderApp';
import {
  confirmAction,
  deliverMessages,
  disconnectServer,
  pressButton,
  submitSignIn,
} from '../support/steps';

const TITLE = 'The server cannot save';

describe('a database that cannot write', () => {
  it('shows a banner once the server announces it', async () => {
    const {server} = await renderSignedInApp();
    acceptSignIn(server, {isDatabaseWritable: false});

    await deliverMessages(server, {kind: 'session'});

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('shows no banner offline, when the condition is unknown', async () => {
    const {server} = await renderSignedInApp({
      session: {isDatabaseWritable: false},
    });

    await disconnectServer(server);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  it('reports an unlock as refused, not as unconfirmed', async () => {
    const server = await openDoor();
    server.refuse('POST /commands', 'DATABASE_NOT_WRITABLE', {status: 503});

    await confirmAction('Unlock');

    expect(
      screen.getByText('Refused: the server cannot save'),
    ).toBeOnTheScreen();
  });

  it('stops showing that refusal once it can write again', async () => {
    const server = await openDoor({}, {isDatabaseWritable: false});
    server.refuse('POST /commands', 'DATABASE_NOT_WRITABLE', {status: 503});
    await confirmAction('Unlock');
    acceptSignIn(server, {isDatabaseWritable: true});

    await deliverMessages(server, {kind: 'session'});

    expect(screen.queryByText('Refused: the server cannot save')).toBeNull();
  });

  it('says that a confirmed Lock is not recorded yet', async () => {
    const server = await openDoor({state: 'unlocked'});
    server.respond('POST /commands', {isRecorded: false});
    await confirmAction('Lock');

    await deliverMessages(
      server,
      buildDoorMessage({commandId: getLastCommandId(server)}),
    );

    expect(
      screen.getByText(/Server room\. Not recorded yet\.$/),
    ).toBeOnTheScreen();
  });

  it('marks a lockdown that is not recorded yet', async () => {
    const lockdowns = [buildLockdown({isRecorded: false})];
    await renderSignedInApp({server: createEquipmentServer({lockdowns})});

    await pressButton('Lockdown: Head office');

    expect(screen.getByText(/^In effect, not recorded yet/)).toBeOnTheScreen();
  });

  it('explains a refused sign-in', async () => {
    const {server} = await renderSignedOutApp();
    server.refuse('POST /sign-in', 'DATABASE_NOT_WRITABLE');
    await pressButton(/^Head office/);

    await submitSignIn();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});
