import {exitWithError, stopOnSignal} from '../src/runtime/processLifecycle.js';
import {startDevServer, type DevServerUrls} from './devServer.js';
import {readDevLogins} from './seed/operators.js';

function printAddressesAndLogins({apiUrl, simulatorUrl}: DevServerUrls): void {
  console.log(`API        ${apiUrl}`);
  console.log(`Simulator  ${simulatorUrl}`);
  console.log(`Inbox      ${simulatorUrl}/inbox`);
  for (const {username, password} of readDevLogins()) {
    console.log(`Login      ${username} / ${password}`);
  }
}

const startup = startDevServer().catch(exitWithError);
stopOnSignal(() => startup.then(server => server.stop()));
// The IPC channel also closes when the parent crashes, so this process never outlives it.
process.on('disconnect', () => process.emit('SIGTERM'));

const {urls} = await startup;
printAddressesAndLogins(urls);
if (process.connected) {
  process.send?.(urls);
}
