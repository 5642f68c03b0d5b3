import {screen} from '@testing-library/react-native';
import {buildDoor, buildDoorMessage} from '../../support/equipmentBuilders';
import {createEquipmentServer} from '../../support/equipmentFixtures';
import {renderSignedInApp} from '../../support/renderApp';
import {
  deliverMessages,
  fillField,
  openArea,
  pressButton,
} from '../../support/steps';

describe('overridden doors on Home', () => {
  it('appear when a door leaves its schedule', async () => {
    const {server} = await renderSignedInApp({server: createEquipmentServer()});
    expect(screen.queryByText('Overridden doors')).toBeNull();

    await deliverMessages(server, buildDoorMessage({isOverridden: true}));

    expect(screen.getByText('Overridden doors')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Server room'})).toHaveTextContent(
      /Overridden/,
    );
  });

  it('open the filtered list without an earlier search', async () => {
    const doors = ['1', '2', '3', '4', '5'].map(id =>
      buildDoor({id, name: `Door ${id}`, isOverridden: true}),
    );
    await renderSignedInApp({
      server: createEquipmentServer({doors}),
      session: {permissions: ['doors.view']},
    });
    await openArea('Doors');
    fillField('Search doors', 'Door 1');
    await openArea('Home');

    await pressButton('See all');

    expect(screen.getByRole('button', {name: 'Overridden 5'})).toBeSelected();
  });
});
