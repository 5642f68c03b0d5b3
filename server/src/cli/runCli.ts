import {PERMISSIONS_BY_ROLE} from '../authorization/permissions.js';
import {StartupError} from '../runtime/startupError.js';
import {cardholderCommands} from './cardholderCommands.js';
import type {CliContext} from './command.js';
import {controllerCommands} from './controllerCommands.js';
import {migrateCommand} from './database.js';
import {operatorCommands} from './operatorCommands.js';
import {siteCommands} from './siteCommands.js';

const commands = [
  migrateCommand,
  ...operatorCommands,
  ...cardholderCommands,
  ...siteCommands,
  ...controllerCommands,
];

export async function runCli(
  args: string[],
  context: CliContext,
): Promise<void> {
  if (args.length === 0 || args.includes('--help')) {
    context.printLine(formatUsage());
    return;
  }
  for (const command of commands) {
    const nameWords = command.name.split(' ');
    if (nameWords.every((word, index) => args[index] === word)) {
      return command.run(context, args.slice(nameWords.length));
    }
  }
  throw new StartupError(
    `Unknown command "${args.slice(0, 2).join(' ')}".\n\n${formatUsage()}`,
  );
}

function formatUsage(): string {
  return [
    'Usage: npm run cli -- COMMAND',
    '',
    ...commands.flatMap(({name, argumentUsage = '', summary}) => [
      `  ${name} ${argumentUsage}`.trimEnd(),
      `      ${summary}`,
    ]),
    '',
    `Roles: ${Object.keys(PERMISSIONS_BY_ROLE).join(', ')}`,
  ].join('\n');
}
