import {fireEvent, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {buildServerProfile} from '../support/builders';
import {createFakeServices} from '../support/fakeServices';
import {
  renderSignedInApp,
  renderSignedOutApp,
  TEST_TOKEN,
} from '../support/renderApp';
import {fillField, getButton, openArea, pressButton} from '../support/steps';

const SERVER_INFO = {version: '6.04', modules: ['video']};

async function fillNewServerForm() {
  const app = await renderSignedOutApp({servers: []});
  await pressButton('Add server');
  fillField('Name', 'North depot');
  fillField('Host', 'depot.example.com');
  return app;
}

async function openServerSettings() {
  const otherServer = buildServerProfile({
    id: 'server-2',
    name: 'North depot',
    host: 'depot.example.com',
  });
  const app = await renderSignedInApp({
    servers: [buildServerProfile(), otherServer],
  });
  await openArea('Settings');
  await pressButton(/^Servers/);
  return app;
}

describe('Connect', () => {
  it('reports an unreachable address', async () => {
    const {server} = await fillNewServerForm();
    server.setIsReachable(false);

    await pressButton('Test connection');

    expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
  });

  it('repeats the test after the iOS prompt for local network access', async () => {
    const {server, services} = await fillNewServerForm();
    server.respond('GET /server-info', SERVER_INFO);
    server.setIsReachable(false);
    services.connectivity.waitForAccessPrompt.mockImplementation(async () => {
      server.setIsReachable(true);
      return true;
    });

    await pressButton('Test connection');

    expect(screen.getByRole('button', {name: 'Save server'})).toBeOnTheScreen();
  });

  it('keeps the input of a new server when its sheet is closed', async () => {
    await fillNewServerForm();
    await pressButton('Close');

    await pressButton('Add server');

    expect(screen.getByLabelText('Host')).toHaveDisplayValue(
      'depot.example.com',
    );
  });

  it('starts empty after a server was saved', async () => {
    const {server} = await fillNewServerForm();
    server.respond('GET /server-info', SERVER_INFO);
    await pressButton('Test connection');
    await pressButton('Save server');

    await pressButton('Add server');

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('');
  });

  it('reports a timeout', async () => {
    const {server} = await fillNewServerForm();
    server.respond('GET /server-info', () =>
      Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)),
    );

    await pressButton('Test connection');

    expect(
      screen.getByText('The server did not answer in time'),
    ).toBeOnTheScreen();
  });

  it('reports a web server that is not Lintel', async () => {
    const {server} = await fillNewServerForm();
    server.respond('GET /server-info', '<html>Welcome</html>');

    await pressButton('Test connection');

    expect(screen.getByText('Not a Lintel server')).toBeOnTheScreen();
  });

  it('requires another test after the address changes', async () => {
    const {server} = await fillNewServerForm();
    server.respond('GET /server-info', SERVER_INFO);
    await pressButton('Test connection');

    fillField('Port', '8443');

    expect(screen.queryByRole('button', {name: 'Save server'})).toBeNull();
  });

  it('offers no TLS switch in a release build', async () => {
    const services = createFakeServices();
    services.deviceInfo = {...services.deviceInfo, isCleartextAllowed: false};
    await renderSignedOutApp({services});

    await pressButton('Add server');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('renames a server without a connection test', async () => {
    await renderSignedOutApp();
    await pressButton('Edit Head office');

    fillField('Name', 'Main campus');
    await pressButton('Save server');

    expect(screen.getByText('Main campus')).toBeOnTheScreen();
  });

  it('tests a saved server again', async () => {
    const {server} = await renderSignedOutApp();
    server.respond('GET /server-info', {...SERVER_INFO, version: '6.05'});
    await pressButton('Edit Head office');

    await pressButton('Test connection');

    expect(screen.getByText('Connected · version 6.05')).toBeOnTheScreen();
  });

  it('refuses an address that is already saved', async () => {
    await renderSignedOutApp();
    await pressButton('Add server');

    fillField('Host', 'https://Access.example.com/');

    expect(
      screen.getByText('This address is already saved as Head office.'),
    ).toBeOnTheScreen();
    expect(getButton('Test connection')).toBeDisabled();
  });

  it('saves one server on a double tap', async () => {
    const {server} = await fillNewServerForm();
    server.respond('GET /server-info', SERVER_INFO);
    await pressButton('Test connection');

    fireEvent.press(getButton('Save server'));
    await pressButton('Save server');

    expect(
      screen.getAllByRole('button', {name: 'Edit North depot'}),
    ).toHaveLength(1);
  });

  it('deletes a server after confirmation', async () => {
    await renderSignedOutApp();
    await pressButton('Edit Head office');

    await pressButton('Delete server');
    await pressButton('Delete server');

    expect(screen.getByText('Add your first server.')).toBeOnTheScreen();
  });
});

describe('Servers in Settings', () => {
  async function changeCurrentHost() {
    const app = await openServerSettings();
    app.server.respond('GET /server-info', SERVER_INFO);
    await pressButton('Edit Head office');
    fillField('Host', 'moved.example.com');
    await pressButton('Test connection');
    await pressButton('Save server');
    return app;
  }

  it('ends the session when its host changes', async () => {
    await changeCurrentHost();

    expect(screen.getByText('The server’s address changed')).toBeOnTheScreen();
  });

  it('sends the token only to the host that issued it', async () => {
    const {server} = await changeCurrentHost();

    expect(server.listRequests('GET /server-info')).toMatchObject([
      {authorization: undefined},
    ]);
    expect(server.listRequests('POST /sign-out')).toMatchObject([
      {
        baseUrl: 'https://access.example.com:443',
        authorization: `Bearer ${TEST_TOKEN}`,
      },
    ]);
  });

  it("opens the other server's Sign in on a switch", async () => {
    await openServerSettings();

    await pressButton(/^North depot/);
    await pressButton('Switch server');

    expect(
      screen.getByText('North depot · depot.example.com'),
    ).toBeOnTheScreen();
  });

  it('ends the session when its server is deleted', async () => {
    const {services} = await openServerSettings();
    await pressButton('Edit Head office');

    await pressButton('Delete server');
    await pressButton('Delete server');

    expect(await services.secureStorage.readSession()).toBeNull();
  });
});
