/** A server in a process of its own, for the tests that kill it. */
import {demoSite} from '../../dev/demoSite.js';
import {createSiteSimulator} from '../../dev/simulator/siteSimulator.js';
import {parseConfig} from '../../src/config.js';
import {createLogger} from '../../src/logger.js';
import {exitOnInstanceLockLost} from '../../src/processLifecycle.js';
import {startServer} from '../../src/server.js';

process.on('disconnect', () => process.exit());
const {port} = await startServer({
  config: parseConfig(process.env),
  logger: createLogger('silent'),
  site: demoSite,
  adapters: createSiteSimulator(demoSite).adapters,
  onInstanceLockLost: exitOnInstanceLockLost,
});
process.send?.(port);
