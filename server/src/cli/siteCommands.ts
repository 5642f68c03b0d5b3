import type {CheckResult} from '../adapters/checkResult.js';
import {verifyMailServer} from '../mail/transport.js';
import {parseSmtpUrl} from '../runtime/config.js';
import {createLogger} from '../runtime/logger.js';
import {StartupError} from '../runtime/startupError.js';
import {checkEquipment} from '../siteFile/adapters.js';
import {loadSiteFile} from '../siteFile/load.js';
import type {SiteFile} from '../siteFile/schema.js';
import {readWebhooks} from '../siteFile/webhooks.js';
import {parseArguments, type CliCommand, type CliContext} from './command.js';
import {runWithDatabase} from './database.js';
import {checkRemovals, removeCommand} from './removalCommands.js';
import {formatTable} from './table.js';

async function checkMail(smtpUrl?: string): Promise<CheckResult[]> {
  if (!smtpUrl) {
    return [];
  }
  const failure = await verifyMailServer(smtpUrl);
  const detail = failure
    ? `${failure.cause}: ${failure.detail}`
    : `${new URL(smtpUrl).host} accepts the connection`;
  return [{id: 'mail', isPassed: !failure, detail}];
}

/** The equipment can be checked before the database exists, so an unreadable database is no failure. */
async function checkDatabase(
  context: CliContext,
  siteFile: SiteFile,
): Promise<CheckResult[]> {
  if (!context.environment.DATABASE_URL) {
    return [];
  }
  return runWithDatabase(context, database =>
    checkRemovals(database, siteFile),
  ).catch((error: unknown) => {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    context.printLine(`The access levels were not checked. ${error.message}`);
    return [];
  });
}

export const siteCommands: CliCommand[] = [
  {
    name: 'site validate',
    summary: 'Validate the site file without contacting any equipment.',
    async run({environment, printLine}, args) {
      parseArguments(args, 0, {});
      loadSiteFile(environment);
      printLine('The site file is valid.');
    },
  },
  {
    name: 'site check',
    summary:
      'Read the equipment, log in to the mail server, and list the removed ids that are still in use. Changes nothing.',
    async run(context, args) {
      const {environment, printLine} = context;
      parseArguments(args, 0, {});
      const siteFile = loadSiteFile(environment);
      const {errors} = readWebhooks(siteFile.webhooks, environment);
      const smtpUrl = parseSmtpUrl(environment);
      const logger = createLogger('warn', process.stderr);

      const resultGroups = await Promise.all([
        checkEquipment(siteFile, environment, logger),
        checkMail(smtpUrl),
        checkDatabase(context, siteFile),
      ]);
      const results = [
        ...resultGroups.flat(),
        ...errors.map(error => ({...error, isPassed: false})),
      ];
      printLine(
        formatTable(
          results.map(({id, isPassed, detail}) => [
            isPassed ? 'ok' : 'FAILED',
            id,
            detail,
          ]),
        ),
      );

      const failureCount = results.filter(({isPassed}) => !isPassed).length;
      if (failureCount > 0) {
        throw new StartupError(
          `${failureCount} of ${results.length} checks failed.`,
        );
      }
    },
  },
  removeCommand,
];
