import {hkdfSync} from 'node:crypto';
import {Secret, TOTP} from 'otpauth';
import {encode as encodeQrCode} from 'uqr';
import {ProblemError} from '../common/problem.js';
import type {TwoStepSetup} from '../common/twoStepSetup.js';
import type {Queryable} from '../db/pool.js';
import {decryptText, encryptText} from '../secrets/encryption.js';
import {insertAccountAuditEntry} from './accountAudit.js';
import type {Operator} from './operatorRepository.js';
import {deleteOperatorSessions} from './sessionRepository.js';
import {createReadableSecret, hashToken} from './tokens.js';
import {
  deleteTwoStepKeys,
  findTwoStepKey,
  upsertTwoStepKey,
  type TwoStepKey,
} from './twoStepRepository.js';

const SECRET_BYTE_COUNT = 20;
const RECOVERY_CODE_COUNT = 8;
/** 120 bits, which is enough to store an unsalted SHA-256 hash. */
const RECOVERY_CODE_GROUP_COUNT = 6;
/** Accepts the previous and the next period too, for typing time and a phone's clock error. */
const PERIOD_WINDOW = 1;

export type TwoStepContext = {config: {pinEncryptionKey: Buffer}};

/**
 * Stores a pending key. Its recovery codes are returned now rather than by the confirmation,
 * so that the operator has them even if the confirmation's response is lost.
 */
export async function startTwoStepSetup(
  context: TwoStepContext,
  transaction: Queryable,
  operator: Operator,
): Promise<TwoStepSetup> {
  const secret = new Secret({size: SECRET_BYTE_COUNT});
  const recoveryCodes = Array.from({length: RECOVERY_CODE_COUNT}, () =>
    createReadableSecret(RECOVERY_CODE_GROUP_COUNT),
  );
  await upsertTwoStepKey(transaction, {
    operatorId: operator.id,
    encryptedSecret: encryptText(
      deriveEncryptionKey(context),
      operator.id,
      secret.base32,
    ),
    recoveryCodeHashes: recoveryCodes.map(code =>
      hashToken(normalizeCode(code)),
    ),
    lastCounter: null,
    confirmedAt: null,
  });
  const uri = new TOTP({
    issuer: 'Lintel',
    label: operator.username,
    secret,
  }).toString();
  return {
    key: secret.base32,
    uri,
    qrCodeRows: encodeQrCode(uri, {border: 0}).data.map(row =>
      row.map(Number).join(''),
    ),
    recoveryCodes,
  };
}

/** Makes the pending key the operator's key, and ends every session except `keptSessionId`. */
export async function confirmTwoStepSetup(
  context: TwoStepContext,
  transaction: Queryable,
  operator: Operator,
  {code, keptSessionId}: {code: string; keptSessionId?: string},
): Promise<ProblemError | undefined> {
  const key = await findTwoStepKey(transaction, operator.id, 'pending');
  const lastCounter = key ? findCodeCounter(context, key, code) : null;
  if (!key || lastCounter === null) {
    return createInvalidCodeProblem();
  }
  await deleteTwoStepKeys(transaction, operator.id, 'pending');
  await upsertTwoStepKey(transaction, {
    ...key,
    lastCounter,
    confirmedAt: new Date(),
  });
  await deleteOperatorSessions(transaction, operator.id, keptSessionId);
  await insertAccountAuditEntry(transaction, operator, 'enableTwoStep');
  return undefined;
}

/** Marks `code`, from the authenticator or the recovery codes, as used. Returns the refusal otherwise. */
export async function consumeCode(
  context: TwoStepContext,
  transaction: Queryable,
  operator: Operator,
  {key, code}: {key: TwoStepKey; code: string | undefined},
): Promise<ProblemError | undefined> {
  if (code === undefined) {
    return new ProblemError(
      'CODE_REQUIRED',
      'Repeat the request with code, from the authenticator app or the recovery codes',
    );
  }
  const lastCounter = findCodeCounter(context, key, code);
  if (lastCounter !== null) {
    await upsertTwoStepKey(transaction, {...key, lastCounter});
    return undefined;
  }
  const codeHash = hashToken(normalizeCode(code));
  const recoveryCodeHashes = key.recoveryCodeHashes.filter(
    hash => !hash.equals(codeHash),
  );
  if (recoveryCodeHashes.length === key.recoveryCodeHashes.length) {
    return createInvalidCodeProblem();
  }
  await upsertTwoStepKey(transaction, {...key, recoveryCodeHashes});
  await insertAccountAuditEntry(transaction, operator, 'useRecoveryCode');
  return undefined;
}

/** Returns the period of `code`, or null if it is wrong or not after `key.lastCounter`. */
function findCodeCounter(
  context: TwoStepContext,
  key: TwoStepKey,
  code: string,
): number | null {
  const token = normalizeCode(code);
  // After a change of PIN_ENCRYPTION_KEY, only the recovery codes work.
  const secret = decryptText(
    deriveEncryptionKey(context),
    key.operatorId,
    key.encryptedSecret,
  );
  if (secret === null || !/^\d{6}$/.test(token)) {
    return null;
  }
  const totp = new TOTP({secret});
  const timestamp = Date.now();
  const delta = totp.validate({
    token,
    timestamp,
    window: PERIOD_WINDOW,
    afterCounter: key.lastCounter,
  });
  return delta === null ? null : totp.counter({timestamp}) + delta;
}

function deriveEncryptionKey({config}: TwoStepContext): Buffer {
  return Buffer.from(
    hkdfSync('sha256', config.pinEncryptionKey, '', 'two-step keys', 32),
  );
}

function normalizeCode(code: string): string {
  return code.replaceAll(/[\s-]/g, '').toLowerCase();
}

function createInvalidCodeProblem(): ProblemError {
  return new ProblemError('INVALID_CODE', 'code is wrong or has been used');
}
