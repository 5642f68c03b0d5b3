import {isEasyToGuess} from '../auth/passwords.js';
import {newPasswordSchema, usernameSchema} from '../auth/schemas.js';
import type {OperatorKey} from '../operators/repository.js';
import {displayNameSchema} from '../operators/schemas.js';
import {
  createOperator,
  listOperators,
  resetPassword,
  resetTwoStep,
  setOperatorState,
  unlockOperator,
  updateOperator,
} from '../operators/service.js';
import type {OperatorContext} from '../operators/transaction.js';
import {StartupError} from '../runtime/startupError.js';
import {
  parseArguments,
  parseValue,
  type CliCommand,
  type CliContext,
} from './command.js';
import {runWithDatabase} from './database.js';
import {
  GRANT_OPTIONS,
  parseAssignedRights,
  parseSiteIds,
  SITE_OPTIONS,
} from './operatorRights.js';
import {formatTable} from './table.js';

const PERMISSION_USAGE = '--role ROLE... [--permission PERMISSION...]';

export const operatorCommands: CliCommand[] = [
  {
    name: 'operator create',
    argumentUsage: `USERNAME --name NAME ${PERMISSION_USAGE} [--site ID...]`,
    summary:
      'Create an operator, for all sites unless --site is given. Prompts for the password.',
    async run(context, args) {
      const {positionals, values} = parseArguments(args, 1, {
        name: {type: 'string'},
        ...GRANT_OPTIONS,
        ...SITE_OPTIONS,
      });
      const fields = {
        username: parseUsername(positionals),
        displayName: parseValue('--name', displayNameSchema, values.name),
        ...parseAssignedRights(values),
        siteIds: parseSiteIds(values) ?? null,
      };
      const password = await readNewPassword(context, fields.username);
      await runWithDatabase(context, database =>
        createOperator(null, {database}, fields, password),
      );
      context.printLine(`Created operator "${fields.username}".`);
    },
  },
  {
    name: 'operator list',
    summary: 'List the operators with their states, sites and permissions.',
    async run(context, args) {
      parseArguments(args, 0, {});
      const operators = await runWithDatabase(context, database =>
        listOperators(null, {database}),
      );
      const rows = operators.map(operator => [
        operator.username,
        operator.displayName,
        operator.state,
        [...operator.roles, ...operator.permissions].join(', '),
        operator.siteIds?.join(', ') ?? 'all',
      ]);
      context.printLine(
        formatTable([
          ['USERNAME', 'NAME', 'STATE', 'PERMISSIONS', 'SITES'],
          ...rows,
        ]),
      );
    },
  },
  {
    name: 'operator set-permissions',
    argumentUsage: `USERNAME ${PERMISSION_USAGE}`,
    summary: "Replace an operator's roles and permissions.",
    async run(context, args) {
      const {positionals, values} = parseArguments(args, 1, GRANT_OPTIONS);
      const rights = parseAssignedRights(values);
      await runChange(context, parseUsername(positionals), (...target) =>
        updateOperator(...target, rights),
      );
    },
  },
  {
    name: 'operator set-sites',
    argumentUsage: 'USERNAME (--site ID... | --all-sites)',
    summary: "Replace an operator's sites.",
    async run(context, args) {
      const {positionals, values} = parseArguments(args, 1, SITE_OPTIONS);
      const siteIds = parseSiteIds(values);
      if (siteIds === undefined) {
        throw new StartupError('--site or --all-sites is required.');
      }
      await runChange(context, parseUsername(positionals), (...target) =>
        updateOperator(...target, {siteIds}),
      );
    },
  },
  {
    name: 'operator reset-password',
    argumentUsage: 'USERNAME',
    summary:
      "Prompt for a new password, unlock the operator and end the operator's sessions.",
    async run(context, args) {
      const username = parseUsername(parseArguments(args, 1, {}).positionals);
      const password = await readNewPassword(context, username);
      await runChange(context, username, (...target) =>
        resetPassword(...target, password),
      );
    },
  },
  defineChangeCommand(
    'reset-two-step',
    "Remove an operator's second step, unlock the operator and end the operator's sessions.",
    resetTwoStep,
  ),
  defineChangeCommand(
    'disable',
    "Refuse an operator's sign-ins and end the operator's sessions.",
    (...target) => setOperatorState(...target, {isDisabled: true}),
  ),
  defineChangeCommand(
    'enable',
    'Let a disabled operator sign in.',
    (...target) => setOperatorState(...target, {isDisabled: false}),
  ),
  defineChangeCommand(
    'unlock',
    'End the lockouts that follow repeated wrong passwords or codes.',
    unlockOperator,
  ),
];

type OperatorChange = (
  actor: null,
  context: OperatorContext,
  key: OperatorKey,
) => Promise<unknown>;

function defineChangeCommand(
  verb: string,
  summary: string,
  applyChange: OperatorChange,
): CliCommand {
  return {
    name: `operator ${verb}`,
    argumentUsage: 'USERNAME',
    summary,
    async run(context, args) {
      const username = parseUsername(parseArguments(args, 1, {}).positionals);
      await runChange(context, username, applyChange);
    },
  };
}

async function runChange(
  context: CliContext,
  username: string,
  applyChange: OperatorChange,
) {
  await runWithDatabase(context, database =>
    applyChange(null, {database}, {username}),
  );
  context.printLine(`Updated operator "${username}".`);
}

function parseUsername([username]: string[]): string {
  return parseValue('username', usernameSchema, username);
}

async function readNewPassword(
  context: CliContext,
  username: string,
): Promise<string> {
  const password = parseValue(
    'password',
    newPasswordSchema,
    await context.readPassword(),
  );
  if (await isEasyToGuess(password, username)) {
    throw new StartupError(
      'Invalid password: it is a common password, a repetition or the username.',
    );
  }
  return password;
}
