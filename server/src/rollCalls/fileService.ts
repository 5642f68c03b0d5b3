import {buffer} from 'node:stream/consumers';
import type {Pool} from 'pg';
import {auditReading} from '../audit/service.js';
import type {Actor} from '../authorization/actor.js';
import {convertToLocalTime} from '../common/localTime.js';
import {ProblemError} from '../common/problem.js';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import type {DeferredWrites} from '../db/deferredWrites.js';
import type {Installation} from '../installation/definition.js';
import {REPORT_FORMATS} from '../reports/formats.js';
import {runRenderProcess} from '../reports/rendering/runRenderProcess.js';
import {createFileDocument} from './fileDocument.js';
import {findChangedPeople} from './peopleRepository.js';
import {getRollCall} from './readService.js';
import type {FileQuery} from './schemas.js';
import {getAuditTarget} from './service.js';

type FileContext = {
  database: Pool;
  deferredWrites: DeferredWrites;
  installation: Installation;
};

/** One render process at a time, apart from the report queue, so that a long report delays no roll call. */
const renderQueue = createSerialQueue();

/** Stores nothing, so it also works while the database cannot write. */
export async function exportRollCall(
  actor: Actor,
  context: FileContext,
  id: string,
  {format, language}: FileQuery,
) {
  const {database, installation} = context;
  const rollCall = await getRollCall(actor, database, id);
  const {contentType, maxRowCount} = REPORT_FORMATS[format];
  if (rollCall.personCount > maxRowCount) {
    throw new ProblemError(
      'REPORT_TOO_LARGE',
      `The roll call exceeds the limit of ${maxRowCount} rows for format ${format}`,
      {maxRowCount},
    );
  }
  const [, bytes] = await renderQueue.runTask(async () => {
    const document = createFileDocument(
      rollCall,
      await findChangedPeople(database, id, 0, null),
      language,
      installation.timeZone,
    );
    return runRenderProcess({document, format, language}, buffer);
  });
  await auditReading(actor, context, {
    ...getAuditTarget(rollCall),
    action: 'exportRollCall',
  });
  const {date} = convertToLocalTime(
    new Date(rollCall.startedAt),
    installation.timeZone,
  );
  return {
    name: `roll-call_${rollCall.siteId}_${date}.${format}`,
    contentType,
    bytes,
  };
}
