import {createLogger} from '../runtime/logger.js';
import {StartupError} from '../runtime/startupError.js';
import {checkEquipment} from '../siteFile/adapters.js';
import {loadSiteFile} from '../siteFile/load.js';
import {parseArguments, type CliCommand} from './command.js';
import {formatTable} from './table.js';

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
      'Read each controller, partition and camera of the site file. Changes nothing.',
    async run({environment, printLine}, args) {
      parseArguments(args, 0, {});
      const siteFile = loadSiteFile(environment);
      const results = await checkEquipment(
        siteFile,
        environment,
        createLogger('warn', process.stderr),
      );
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
];
