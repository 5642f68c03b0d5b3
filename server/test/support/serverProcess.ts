/** A server in a process of its own, for the tests that kill it. */
import {demoInstallation} from '../../dev/demoInstallation.js';
import {createEquipmentSimulator} from '../../dev/simulator/equipmentSimulator.js';
import {parseConfig} from '../../src/runtime/config.js';
import {createLogger} from '../../src/runtime/logger.js';
import {exitOnInstanceLockLost} from '../../src/runtime/processLifecycle.js';
import {startServer} from '../../src/server.js';

process.on('disconnect', () => process.exit());
const {port} = await startServer({
  config: parseConfig(process.env),
  logger: createLogger('silent'),
  installation: demoInstallation,
  adapters: createEquipmentSimulator(demoInstallation).adapters,
  onInstanceLockLost: exitOnInstanceLockLost,
});
process.send?.(port);
