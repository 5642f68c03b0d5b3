/** Entry of the child process: takes one ConversionTask and writes the sheet to stdout. */
import {once} from 'node:events';
import {convertSheet} from './convertSheet.js';
import type {ConversionTask} from './convertWorkbook.js';

const [task] = (await once(process, 'message')) as [ConversionTask];
const {csvText = '', ...result} = await convertSheet(task);
process.stdout.write(csvText, () =>
  process.send?.(result, () => process.exit(0)),
);
