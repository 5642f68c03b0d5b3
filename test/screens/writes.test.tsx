import {act, fireEvent, screen} from '@testing-library/react-native';
import {openProfile} from '../support/cardFixtures';
import {openEvents} from '../support/eventFixtures';
import {listIdempotencyKeys, type FakeServer} from '../support/fakeServer';
import {openLevel} from '../support/levelFixtures';
import {openReports} from '../support/reportFixtures';
import {advanceTime, fillField, getButton, pressButton} from '../support/steps';

type WriteCase = {
  buttonName: string;
  route: string;
  successText: RegExp;
  prepareWrite: () => Promise<FakeServer>;
};

const WRITES: WriteCase[] = [
  {
    buttonName: 'Send report',
    route: 'POST /report-jobs',
    successText: /^Report queued/,
    async prepareWrite() {
      const {server} = await openReports();
      fillField('Recipients', 'audit@example.com');
      return server;
    },
  },
  {
    buttonName: 'Delete card',
    route: 'DELETE /cards/card-1',
    successText: /^Card deleted/,
    async prepareWrite() {
      const {server} = await openProfile();
      await pressButton('Delete card');
      return server;
    },
  },
  {
    buttonName: 'Save level',
    route: 'PUT /access-levels/level-1',
    successText: /saved$/,
    async prepareWrite() {
      const {server} = await openLevel();
      fillField('Name', 'Research');
      return server;
    },
  },
  {
    buttonName: 'Acknowledge alarm',
    route: 'POST /events/1/acknowledgement',
    successText: /^Alarm acknowledged/,
    async prepareWrite() {
      const {server} = await openEvents({seedEvents: log => log.addAlarm()});
      await pressButton('Acknowledge');
      return server;
    },
  },
];

describe.each(WRITES)(
  '$buttonName',
  ({buttonName, route, successText, prepareWrite}) => {
    it('is sent once by two taps before a render', async () => {
      const server = await prepareWrite();
      const button = getButton(buttonName);

      act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
      });
      await advanceTime();

      expect(server.listRequests(route)).toHaveLength(1);
    });

    it('repeats its idempotency key after a lost response', async () => {
      const server = await prepareWrite();
      server.loseNextResponse(route);
      await pressButton(buttonName);

      await pressButton(buttonName);

      const [key, retryKey] = listIdempotencyKeys(server, route);
      expect([typeof key, retryKey]).toEqual(['string', key]);
      expect(screen.getByText(successText)).toBeOnTheScreen();
    });
  },
);

describe('a second tap after the response', () => {
  it.each([
    [100, 1],
    [1000, 2],
  ])('at %d ms makes %d report(s)', async (delayMs, expectedCount) => {
    const {server} = await openReports();
    fillField('Recipients', 'audit@example.com');
    fireEvent.press(getButton('Send report'));
    await advanceTime(delayMs);

    await pressButton('Send report');

    const keys = listIdempotencyKeys(server, 'POST /report-jobs');
    expect(new Set(keys).size).toBe(expectedCount);
  });
});

describe('a retry that is refused before the server looks its key up', () => {
  it('keeps the key of the unconfirmed attempt', async () => {
    const {server} = await openReports();
    fillField('Recipients', 'audit@example.com');
    server.loseNextResponse('POST /report-jobs');
    server.refuse('POST /report-jobs', 'INVALID_REQUEST');
    await pressButton('Send report');
    await pressButton('Send report');

    await pressButton('Send report');

    const [key, ...retryKeys] = listIdempotencyKeys(
      server,
      'POST /report-jobs',
    );
    expect(retryKeys).toEqual([key, key]);
  });
});
