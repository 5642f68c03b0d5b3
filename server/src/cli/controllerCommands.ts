import {writeFile} from 'node:fs/promises';
import {insertAuditEntry} from '../audit/repository.js';
import {findUnexpectedNumbers} from '../cardSync/reconciliationRepository.js';
import {DRIVERS_BY_NAME} from '../adapters/drivers.js';
import {runInTransaction} from '../db/pool.js';
import {mapControllerSiteIds} from '../installation/definition.js';
import {StartupError} from '../runtime/startupError.js';
import {
  createDriverConfiguration,
  createInstallation,
} from '../siteFile/conversion.js';
import {loadSiteFile} from '../siteFile/load.js';
import {formatCardExport} from './cardExport.js';
import {parseArguments, type CliCommand} from './command.js';
import {runWithDatabase} from './database.js';

const OWNER_ONLY_MODE = 0o600;

function findController(environment: NodeJS.ProcessEnv, controllerId: string) {
  const siteFile = loadSiteFile(environment);
  const entry = siteFile.controllers.find(({id}) => id === controllerId);
  const driverConfiguration =
    entry && createDriverConfiguration(siteFile, entry.driver);
  const configuration = driverConfiguration?.controllers.find(
    ({id}) => id === controllerId,
  );
  if (!entry || !configuration) {
    throw new StartupError(
      `The site file has no controller with id "${controllerId}".`,
    );
  }
  const driver = DRIVERS_BY_NAME[entry.driver];
  return {
    name: entry.name,
    siteIds: mapControllerSiteIds(createInstallation(siteFile)).get(
      controllerId,
    ),
    driver,
    configuration,
    readCredentials: () =>
      driver
        .readCredentials(configuration, driverConfiguration?.settings)
        .catch((error: Error) => {
          throw new StartupError(
            `Cannot read the cards of "${controllerId}": ${error.message}`,
          );
        }),
  };
}

const exportCardsCommand: CliCommand = {
  name: 'site export-cards',
  argumentUsage: 'CONTROLLER_ID FILE',
  summary:
    "Write a controller's cards to a new CSV file for import. Changes nothing.",
  async run({environment, printLine}, args) {
    const [controllerId = '', filePath = ''] = parseArguments(
      args,
      2,
      {},
    ).positionals;
    const controller = findController(environment, controllerId);
    const credentials = await controller.readCredentials();

    // `mode` applies to a new file only, so an existing one is refused.
    await writeFile(filePath, formatCardExport(credentials), {
      flag: 'wx',
      mode: OWNER_ONLY_MODE,
    }).catch((error: Error) => {
      throw new StartupError(`Cannot create ${filePath}: ${error.message}`);
    });
    printLine(`Wrote ${credentials.length} card(s) to ${filePath}.`);
    printLine(
      'The file has no names, hours or PINs. Enter the names, and choose access levels when you import it.',
    );
    const pinNumbers = credentials
      .filter(credential => credential.hasPin)
      .map(credential => credential.cardNumber);
    if (pinNumbers.length > 0) {
      printLine(`These cards need a new PIN: ${pinNumbers.join(', ')}`);
    }
  },
};

const adoptCommand: CliCommand = {
  name: 'site adopt',
  argumentUsage: 'CONTROLLER_ID [--yes]',
  summary:
    "Let the server take over a controller that holds another system's cards.",
  async run(context, args) {
    const {printLine} = context;
    const {
      positionals: [controllerId = ''],
      values,
    } = parseArguments(args, 1, {yes: {type: 'boolean'}});
    const controller = findController(context.environment, controllerId);
    const {driver, configuration} = controller;

    await runWithDatabase(context, async database => {
      if (await driver.isControllerManaged(configuration, database)) {
        printLine(`Controller "${controllerId}" is already adopted.`);
        return;
      }
      const credentials = await controller.readCredentials();
      const {length: removedCardCount} = await findUnexpectedNumbers(
        database,
        controllerId,
        credentials
          .filter(credential => credential.relayNumbers.length > 0)
          .map(credential => credential.cardNumber),
      );
      printLine(
        `${removedCardCount} of the ${credentials.length} card(s) on "${controllerId}" will stop working, because no access level admits them there.`,
      );
      printLine('The others will get the hours, dates and PINs stored here.');
      printLine(`These will be reset: ${driver.resetSettingNames.join(', ')}.`);
      if (!values.yes && !(await context.confirm('Adopt the controller?'))) {
        throw new StartupError(
          'Nothing was changed. Answer yes, or pass --yes, to adopt it.',
        );
      }

      await runInTransaction(database, async transaction => {
        await driver.adoptController(configuration, transaction);
        await insertAuditEntry(transaction, null, {
          action: 'adoptController',
          targetId: controllerId,
          targetName: controller.name,
          siteIds: controller.siteIds,
          after: {removedCardCount},
        });
      });
      printLine('Adopted. The server takes it over at its next contact.');
    });
  },
};

export const controllerCommands = [exportCardsCommand, adoptCommand];
