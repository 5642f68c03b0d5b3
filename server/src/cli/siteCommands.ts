import {createLogger} from '../runtime/logger.js';
import {StartupError} from '../runtime/startupError.js';
import {createUhppoteSettings} from '../siteFile/conversion.js';
import {loadSiteFile} from '../siteFile/load.js';
import {createOptionalAdapters} from '../siteFile/optionalAdapters.js';
import {parseArguments, type CliCommand} from './command.js';
import {
  checkCameras,
  checkControllers,
  checkPartitions,
} from './equipmentChecks.js';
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
      const {intrusion, video} = createOptionalAdapters(
        siteFile,
        environment,
        createLogger('warn', process.stderr),
      );

      const resultGroups = await Promise.all([
        checkControllers(createUhppoteSettings(siteFile)),
        intrusion ? checkPartitions(intrusion) : [],
        video ? checkCameras(video, siteFile.video?.cameras ?? []) : [],
      ]);
      const results = resultGroups.flat();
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
