import {createConfirmationPrompt} from './cli/confirmationPrompt.js';
import {createPasswordReader} from './cli/passwordPrompt.js';
import {runCli} from './cli/runCli.js';
import {loadEnvironmentFile} from './runtime/environmentFile.js';
import {exitWithError} from './runtime/processLifecycle.js';

loadEnvironmentFile();
await runCli(process.argv.slice(2), {
  environment: process.env,
  printLine: console.log,
  readPassword: createPasswordReader(process.stdin, process.stderr),
  confirm: createConfirmationPrompt(process.stdin, process.stderr),
}).catch(exitWithError);
