import {NO_LOCKOUT} from '../auth/lockout.js';
import {hashPassword} from '../auth/passwords.js';
import {signInRequestSchema, usernameSchema} from '../auth/schemas.js';
import {createTextSchema} from '../common/schemas.js';
import {findOperators} from '../operators/repository.js';
import {
  changeOperator,
  createOperator,
  getOperatorState,
  type OperatorChanges,
} from '../operators/service.js';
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
  parseGrants,
  parseSiteIds,
  SITE_OPTIONS,
} from './operatorRights.js';
import {formatTable} from './table.js';

const MIN_PASSWORD_LENGTH = 12;
const PERMISSION_USAGE = '--role ROLE... [--permission PERMISSION...]';

const newPasswordSchema =
  signInRequestSchema.shape.password.min(MIN_PASSWORD_LENGTH);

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
        displayName: parseValue('--name', createTextSchema(1, 50), values.name),
        ...parseGrants(values),
        siteIds: parseSiteIds(values),
        passwordHash: await readPasswordHash(context),
      };
      await runWithDatabase(context, database =>
        createOperator(null, {database}, fields),
      );
      context.printLine(`Created operator "${fields.username}".`);
    },
  },
  {
    name: 'operator list',
    summary: 'List the operators with their states, sites and permissions.',
    async run(context, args) {
      parseArguments(args, 0, {});
      const operators = await runWithDatabase(context, findOperators);
      const rows = operators.map(operator => [
        operator.username,
        operator.displayName,
        getOperatorState(operator),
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
      await applyChanges(
        context,
        parseUsername(positionals),
        parseGrants(values),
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
      await applyChanges(context, parseUsername(positionals), {siteIds});
    },
  },
  defineChangeCommand(
    'reset-password',
    "Prompt for a new password, unlock the operator and end the operator's sessions.",
    async context => ({
      passwordHash: await readPasswordHash(context),
      ...NO_LOCKOUT,
    }),
  ),
  defineChangeCommand(
    'disable',
    "Refuse an operator's sign-ins and end the operator's sessions.",
    () => ({isDisabled: true}),
  ),
  defineChangeCommand('enable', 'Let a disabled operator sign in.', () => ({
    isDisabled: false,
  })),
  defineChangeCommand(
    'unlock',
    'End the lockout that follows repeated wrong passwords.',
    () => NO_LOCKOUT,
  ),
];

function defineChangeCommand(
  verb: string,
  summary: string,
  getChanges: (
    context: CliContext,
  ) => OperatorChanges | Promise<OperatorChanges>,
): CliCommand {
  return {
    name: `operator ${verb}`,
    argumentUsage: 'USERNAME',
    summary,
    async run(context, args) {
      const username = parseUsername(parseArguments(args, 1, {}).positionals);
      await applyChanges(context, username, await getChanges(context));
    },
  };
}

async function applyChanges(
  context: CliContext,
  username: string,
  changes: OperatorChanges,
) {
  await runWithDatabase(context, database =>
    changeOperator(null, {database}, username, changes),
  );
  context.printLine(`Updated operator "${username}".`);
}

function parseUsername([username]: string[]): string {
  return parseValue('username', usernameSchema, username);
}

async function readPasswordHash(context: CliContext): Promise<string> {
  const password = await context.readPassword();
  return hashPassword(parseValue('password', newPasswordSchema, password));
}
