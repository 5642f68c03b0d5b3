import {fireEvent, screen} from '@testing-library/react-native';
import {buildPage} from '../../support/builders';
import {
  changeServer,
  delayResponses,
  listRowTexts,
  openEvents,
  SOURCE_NAME,
} from '../../support/eventFixtures';
import {
  advanceTime,
  fillField,
  openArea,
  pickDateTime,
  pressButton,
} from '../../support/steps';

describe('Event filters', () => {
  it('applies the alarm filter to the list and to arrivals', async () => {
    const {eventLog} = await openEvents({
      seedEvents(log) {
        log.addAlarm({message: 'Door 1'});
        log.addEvent({message: 'Door 2'});
      },
    });

    await pressButton('Alarms 1');
    await changeServer(() => {
      eventLog.addEvent({message: 'Door 3'});
      eventLog.addAlarm({message: 'Door 4', sourceId: 'd4'});
    });

    expect(listRowTexts(SOURCE_NAME)).toEqual([
      'Door 4 · Critical',
      'Door 1 · Critical',
    ]);
  });

  it('finds matches that are older than the cached events', async () => {
    await openEvents({
      seedEvents(eventLog) {
        eventLog.addAlarm({time: '2027-01-01T08:00:00.000Z'});
        eventLog.addEvents(500);
      },
    });

    await pressButton('Type');
    await pressButton('All alarms');
    await advanceTime();

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Front lobby · Critical']);
  });

  it('does not undo an acknowledgement with a slow response', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents(log) {
        log.addAlarm({time: '2027-01-01T08:00:00.000Z'});
        log.addEvents(500);
      },
    });
    const sendResponses = delayResponses(
      server,
      'GET /events',
      eventLog.getPage,
    );
    await pressButton('Type');
    await pressButton('All alarms');

    await changeServer(() => eventLog.acknowledgeAlarm('1', 'Night desk'));
    await sendResponses();

    expect(screen.getByText(/^Acknowledged by Night desk/)).toBeOnTheScreen();
  });

  describe('of acknowledged alarms', () => {
    function openWithAcknowledgedAlarm() {
      return openEvents({
        seedEvents(eventLog) {
          eventLog.addAlarm({message: 'Door 1'});
          eventLog.acknowledgeAlarm('1', 'Night desk');
          eventLog.addEvent({message: 'Door 2'});
        },
      });
    }

    it('shows them from the type filter', async () => {
      await openWithAcknowledgedAlarm();
      await pressButton('Type');

      await pressButton('All alarms');

      expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 1 · Critical']);
    });

    it('shows them when no alarm is unacknowledged', async () => {
      await openWithAcknowledgedAlarm();
      await pressButton('Alarms');

      await pressButton('Show acknowledged alarms');

      expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 1 · Critical']);
    });

    it('shows them from the end of the unacknowledged alarms', async () => {
      const {eventLog} = await openWithAcknowledgedAlarm();
      await pressButton('Alarms');
      await changeServer(() => eventLog.addAlarm({message: 'Door 3'}));

      await pressButton('Show acknowledged alarms');

      expect(listRowTexts(SOURCE_NAME)).toEqual([
        'Door 3 · Critical',
        'Door 1 · Critical',
      ]);
    });

    it('shows them from the summary on Home', async () => {
      await openWithAcknowledgedAlarm();
      await openArea('Home');

      await pressButton(/^No unacknowledged alarms/);

      expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 1 · Critical']);
    });
  });

  it('filters by several types', async () => {
    await openEvents({
      seedEvents(eventLog) {
        eventLog.addEvent({message: 'Door 1', type: 'DoorLocked'});
        eventLog.addEvent({message: 'Door 2', type: 'DoorClosed'});
        eventLog.addEvent({message: 'Door 3', type: 'DoorUnlocked'});
      },
    });

    await pressButton('Type');
    fireEvent.press(screen.getByLabelText('Door locked'));
    fireEvent.press(screen.getByLabelText('Door unlocked'));
    await pressButton('Done');

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 3', 'Door 1']);
    expect(screen.getByText('2 types')).toBeOnTheScreen();
  });

  it('filters by a source that is found by name', async () => {
    await openEvents({
      seedEvents(eventLog, server) {
        server.respond(
          'GET /event-sources',
          buildPage([{id: 'd2', type: 'door', name: 'Cafétéria'}]),
        );
        eventLog.addEvent({message: 'Door 1', sourceId: 'd1'});
        eventLog.addEvent({message: 'Door 2', sourceId: 'd2'});
      },
    });

    await pressButton('Source');
    fillField('Search sources', 'cafet');
    fireEvent.press(screen.getByRole('radio', {name: 'Cafétéria'}));
    await advanceTime();

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 2']);
  });

  it("lists doors by name, and floors in the server's order", async () => {
    await openEvents({
      seedEvents(_eventLog, server) {
        server.respond(
          'GET /event-sources',
          buildPage([
            {id: 'd1', type: 'door', name: 'Server room'},
            {id: 'd2', type: 'door', name: 'Cafeteria'},
            {id: 'f1', type: 'floor', name: 'G Lobby'},
            {id: 'f2', type: 'floor', name: '1 Sales'},
          ]),
        );
      },
    });

    await pressButton('Source');

    expect(listRowTexts(/^(Server room|Cafeteria|G Lobby|1 Sales)$/)).toEqual([
      'Cafeteria',
      'Server room',
      'G Lobby',
      '1 Sales',
    ]);
  });

  describe('by time', () => {
    async function openTimeFilter() {
      await openEvents({
        seedEvents(eventLog) {
          eventLog.addEvent({
            message: 'Door 1',
            time: '2027-01-10T17:00:59.000Z',
          });
          eventLog.addEvent({
            message: 'Door 2',
            time: '2027-01-10T17:01:00.000Z',
          });
          eventLog.addEvent({
            message: 'Door 3',
            time: '2027-01-11T08:00:00.000Z',
          });
          eventLog.addEvent({message: 'Door 4'});
        },
      });
      await pressButton('Time');
    }

    it.each([
      ['Last hour', ['Door 4']],
      ['Today', ['Door 4', 'Door 3']],
      ['Yesterday', ['Door 2', 'Door 1']],
    ])('applies the preset "%s"', async (preset, expectedRows) => {
      await openTimeFilter();

      await pressButton(preset);

      expect(listRowTexts(SOURCE_NAME)).toEqual(expectedRows);
    });

    it('includes the last minute of a custom range', async () => {
      await openTimeFilter();

      await pickDateTime('End date', '2027-01-10');
      await pickDateTime('End time', '17:00');
      await pressButton('Apply range');

      expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 1']);
      expect(screen.getByText('Until 10 Jan 2027, 17:00')).toBeOnTheScreen();
    });

    it('discards a range that was closed without applying it', async () => {
      await openTimeFilter();
      await pickDateTime('End date', '2027-01-10');
      await pressButton('Close');
      await advanceTime();

      await pressButton('Time');

      expect(screen.getByRole('button', {name: 'Apply range'})).toBeDisabled();
    });

    it('refuses a range that ends before it starts', async () => {
      await openTimeFilter();

      await pickDateTime('Start date', '2027-01-10');
      await pickDateTime('End date', '2027-01-09');

      expect(screen.getByText('The end is before the start')).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Apply range'})).toBeDisabled();
    });
  });

  it('does not call all alarms acknowledged when a second filter hides one', async () => {
    await openEvents({seedEvents: eventLog => eventLog.addAlarm()});
    await pressButton('Alarms 1');
    await pressButton('Time');

    await pressButton('Yesterday');

    expect(screen.getByText('No events match.')).toBeOnTheScreen();
  });

  it('clears the filters from the empty state', async () => {
    await openEvents({seedEvents: eventLog => eventLog.addEvents(1)});
    await pressButton('Time');
    await pressButton('Yesterday');

    await pressButton('Clear filters');

    expect(screen.getByText('Door 1')).toBeOnTheScreen();
  });
});
