import {randomUUID} from 'node:crypto';
import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {requireSiteAccess} from '../authorization/siteAccess.js';
import {HOUR_MS} from '../common/durations.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {getSiteName, type Installation} from '../installation/definition.js';
import type {RollCallDraft} from './draft.js';
import {applyMark, hasUnseenEntry} from './personRules.js';
import {getRollCall} from './readService.js';
import {findRollCalls, insertRollCall} from './repository.js';
import type {
  NewPerson,
  PersonParams,
  PersonStatusRequest,
  RollCall,
  RollCallChange,
  RollCallRequest,
} from './schemas.js';
import type {RollCallTracker} from './tracker.js';
import {
  runRollCallTransaction,
  type RollCallWriteContext,
} from './transaction.js';

type RollCallContext = RollCallWriteContext & {
  installation: Installation;
  rollCallTracker: RollCallTracker;
};

export function getAuditTarget({id, siteId, siteName}: RollCall) {
  return {targetId: id, targetName: siteName, siteIds: siteId};
}

/** A site has one running roll call. A further request joins it, and can only lengthen its period. */
export function startRollCall(
  actor: Actor,
  context: RollCallContext,
  {siteId, hourCount, rollCallId}: RollCallRequest,
): Promise<RollCall> {
  requireSiteAccess(actor, siteId);
  const siteName = getSiteName(context.installation, siteId);
  return runRollCallTransaction(
    context,
    async (transaction, changeRollCall) => {
      const [running] = await findRollCalls(
        transaction,
        {siteIds: [siteId]},
        {isRunning: true},
      );
      if (rollCallId !== undefined && running?.id !== rollCallId) {
        throw new ProblemError(
          'ROLL_CALL_ENDED',
          `Roll call ${rollCallId} is not running at site "${siteId}"`,
        );
      }
      const stored =
        running ??
        (await insertRollCall(transaction, {
          siteId,
          siteName,
          startedBy: actor.displayName,
        }));
      const since = new Date(
        Date.parse(stored.startedAt) - hourCount * HOUR_MS,
      ).toISOString();
      const {rollCall} = await changeRollCall(stored, async draft => {
        if (since < stored.since) {
          await draft.extendPeriod(since);
          await insertAuditEntry(transaction, actor, {
            ...getAuditTarget(stored),
            action: running ? 'extendRollCall' : 'startRollCall',
            after: {hourCount, personCount: draft.rollCall.personCount},
          });
        }
      });
      context.rollCallTracker.notifyOfStart();
      return storeWriteResult(transaction, actor, rollCall);
    },
  );
}

export function setPersonStatus(
  actor: Actor,
  context: RollCallContext,
  {id, personId}: PersonParams,
  {isSafe, lastEntryAt}: PersonStatusRequest,
): Promise<RollCallChange> {
  return editRunningRollCall(actor, context, id, async (draft, transaction) => {
    const person = await draft.findPerson(personId);
    if (!person || person.status === 'removed') {
      throw createNotFoundProblem('person in this roll call', personId);
    }
    if (
      isSafe &&
      person.status !== 'safe' &&
      hasUnseenEntry(person, lastEntryAt)
    ) {
      throw new ProblemError(
        'ROLL_CALL_CHANGED',
        `Person ${personId} was granted entry at ${person.lastEntryAt}, after lastEntryAt ${lastEntryAt}`,
      );
    }
    const markedPerson = applyMark(person, isSafe, actor.displayName);
    if (markedPerson !== person) {
      draft.setPerson(markedPerson);
      await insertAuditEntry(transaction, actor, {
        action: isSafe ? 'markSafe' : 'markMissing',
        targetId: person.id,
        targetName: person.name ?? person.cardNumber,
        siteIds: draft.rollCall.siteId,
      });
    }
  });
}

export function addPerson(
  actor: Actor,
  context: RollCallContext,
  id: string,
  {name, isSafe}: NewPerson,
): Promise<RollCallChange> {
  return editRunningRollCall(actor, context, id, async (draft, transaction) => {
    const person = applyMark(
      {id: randomUUID(), name, status: 'missing', addedBy: actor.displayName},
      isSafe,
      actor.displayName,
    );
    draft.setPerson(person);
    await insertAuditEntry(transaction, actor, {
      action: 'addRollCallPerson',
      targetId: person.id,
      targetName: name,
      siteIds: draft.rollCall.siteId,
      after: {isSafe},
    });
  });
}

/** Keeps the row with the status `removed`, so that the removal reaches every console. */
export function removePerson(
  actor: Actor,
  context: RollCallContext,
  {id, personId}: PersonParams,
): Promise<RollCallChange> {
  return editRunningRollCall(actor, context, id, async (draft, transaction) => {
    const person = await draft.findPerson(personId);
    if (person?.addedBy === undefined) {
      throw createNotFoundProblem('added person in this roll call', personId);
    }
    if (person.status !== 'removed') {
      draft.setPerson({...person, status: 'removed'});
      await insertAuditEntry(transaction, actor, {
        action: 'removeRollCallPerson',
        targetId: person.id,
        targetName: person.name,
        siteIds: draft.rollCall.siteId,
        before: {isSafe: person.status === 'safe'},
      });
    }
  });
}

export function endRollCall(
  actor: Actor,
  context: RollCallContext,
  id: string,
  expectedMissingCount: number | undefined,
): Promise<RollCallChange> {
  return editRunningRollCall(actor, context, id, async (draft, transaction) => {
    const {rollCall} = draft;
    const {personCount, safeCount} = rollCall;
    const missingCount = personCount - safeCount;
    if (missingCount > (expectedMissingCount ?? Infinity)) {
      throw new ProblemError(
        'ROLL_CALL_CHANGED',
        `${missingCount} people are missing, more than missingCount ${expectedMissingCount}`,
      );
    }
    rollCall.endedAt = new Date().toISOString();
    rollCall.endedBy = actor.displayName;
    await insertAuditEntry(transaction, actor, {
      ...getAuditTarget(rollCall),
      action: 'endRollCall',
      after: {personCount, missingCount},
    });
  });
}

function editRunningRollCall(
  actor: Actor,
  context: RollCallContext,
  id: string,
  edit: (draft: RollCallDraft, transaction: Queryable) => Promise<void>,
): Promise<RollCallChange> {
  return runRollCallTransaction(
    context,
    async (transaction, changeRollCall) => {
      const rollCall = await getRollCall(actor, transaction, id);
      if (rollCall.endedAt !== null) {
        throw new ProblemError(
          'ROLL_CALL_ENDED',
          `Roll call ${id} was ended by "${rollCall.endedBy}" at ${rollCall.endedAt}`,
        );
      }
      const change = await changeRollCall(rollCall, draft =>
        edit(draft, transaction),
      );
      return storeWriteResult(transaction, actor, change);
    },
  );
}
