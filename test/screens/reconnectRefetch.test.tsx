import {renderAppWithLevels} from '../support/levelFixtures';
import {advanceTime, disconnectServer} from '../support/steps';

describe('the doors’ names after a reconnection', () => {
  it.each([
    [55_000, 0],
    [121_000, 1],
  ])(
    'within %i ms are refetched %i times',
    async (durationMs, expectedCount) => {
      const {server} = await renderAppWithLevels();
      await advanceTime(121_000);
      const countRequests = () =>
        server.listRequests('GET /access-points').length;
      const initialCount = countRequests();

      await disconnectServer(server);
      server.setIsReachable(true);
      await advanceTime(durationMs);

      expect(countRequests() - initialCount).toBe(expectedCount);
    },
  );
});
