import {screen} from '@testing-library/react-native';
import {buildServerProfile} from '../../support/builders';
import {buildDoorMessage} from '../../support/equipmentBuilders';
import {
  createEquipmentServer,
  listCommands,
} from '../../support/equipmentFixtures';
import {renderSignedInApp, type TestApp} from '../../support/renderApp';
import {
  deliverMessages,
  getButton,
  openArea,
  pressButton,
  setWindowSize,
  signOut,
} from '../../support/steps';

async function addFavorite() {
  const app = await renderSignedInApp({server: createEquipmentServer()});
  await openArea('Doors');
  await pressButton(/^Server room/);
  await pressButton('Add to favorites');
  await openArea('Home');
  return app;
}

function signInAgain(
  app: TestApp,
  options?: Parameters<typeof renderSignedInApp>[0],
) {
  screen.unmount();
  return renderSignedInApp({...app, ...options});
}

describe('favorite doors', () => {
  it('appear on Home with their live state', async () => {
    const {server} = await addFavorite();

    await deliverMessages(server, buildDoorMessage({state: 'unlocked'}));

    expect(getButton(/^Server room/)).toHaveTextContent(/Unlocked/);
  });

  it('follow Lockdown on a phone', async () => {
    setWindowSize(390, 844);
    await addFavorite();

    const texts = screen.getAllByText(/^(Lockdown|Server room)$/);

    expect(texts.map(text => text.props.children)).toEqual([
      'Lockdown',
      'Server room',
    ]);
  });

  it('unlock momentarily from Home', async () => {
    const {server} = await addFavorite();

    await pressButton('Momentary unlock: Server room');
    await pressButton('Momentary unlock');

    expect(listCommands(server)).toMatchObject([
      {action: 'unlockMomentary', targetIds: ['d12']},
    ]);
  });

  it('cannot be unlocked from Home while they are unlocked', async () => {
    const {server} = await addFavorite();

    await deliverMessages(server, buildDoorMessage({state: 'unlocked'}));

    expect(getButton('Momentary unlock: Server room')).toBeDisabled();
  });

  it('have no section while another section lists all of them', async () => {
    const {server} = await addFavorite();

    await deliverMessages(server, buildDoorMessage({isOverridden: true}));

    expect(screen.queryByText('Favorite doors')).toBeNull();
  });

  it('keep their shortcut under a Lock', async () => {
    const {server} = await addFavorite();

    await deliverMessages(server, buildDoorMessage({isOverridden: true}));

    expect(getButton('Momentary unlock: Server room')).toBeEnabled();
  });

  it('leave Home when their star is removed', async () => {
    await addFavorite();
    await pressButton(/^Server room/);

    await pressButton('Remove from favorites');
    await pressButton('Back');

    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  it('survive a sign-out and a restart', async () => {
    const app = await addFavorite();
    await signOut();

    await signInAgain(app);

    expect(screen.getByText('Server room')).toBeOnTheScreen();
  });

  it.each([
    ['operator', {session: {operatorId: 'operator-2'}}],
    ['server', {servers: [buildServerProfile({id: 'server-2'})]}],
  ])('are not shown for another %s', async (_scope, options) => {
    const app = await addFavorite();
    await signOut();

    await signInAgain(app, options);

    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  it('are erased with their server', async () => {
    const {services} = await addFavorite();
    await openArea('Settings');
    await pressButton(/^Servers/);
    await pressButton('Edit Head office');

    await pressButton('Delete server');
    await pressButton('Delete server');

    expect(services.settingsStorage.items.get('favorites')).not.toContain(
      'd12',
    );
  });
});
