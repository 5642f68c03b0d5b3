import {insertAuditEntry} from '../audit/repository.js';
import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import type {Config} from '../runtime/config.js';
import {insertAccountAuditEntry} from './accountAudit.js';
import {
  runAuthenticated,
  type AuthenticationContext,
} from './authentication.js';
import {
  findDeviceLockout,
  isDeviceTokenIssued,
  upsertDevice,
} from './deviceRepository.js';
import {
  updateLastSignInTime,
  updatePassword,
  type Operator,
} from './operatorRepository.js';
import {hashNewPassword} from './passwords.js';
import type {SignInLimiter} from './rateLimiter.js';
import type {SignInRequest, SignInResult} from './schemas.js';
import {findSignedInOperatorIds} from './sessionRepository.js';
import {
  createSession,
  describeSession,
  type SessionContext,
} from './sessionService.js';
import {createToken, hashToken} from './tokens.js';
import {
  confirmTwoStepSetup,
  consumeCode,
  startTwoStepSetup,
} from './twoStep.js';
import {findTwoStepKey} from './twoStepRepository.js';

type SignInContext = SessionContext &
  AuthenticationContext & {config: Config; signInLimiter: SignInLimiter};

/** A further step is a refusal that names the missing field. No session exists until one request has them all. */
export async function signIn(
  context: SignInContext,
  address: string,
  request: SignInRequest,
): Promise<SignInResult> {
  const token = request.device?.token;
  const deviceTokenHash = token === undefined ? undefined : hashToken(token);
  const isKnownDevice =
    deviceTokenHash &&
    (await findDeviceLockout(
      context.database,
      request.username,
      deviceTokenHash,
    ));
  // A stranger on the same network must not use up the failures of a known device.
  return context.signInLimiter.runAttempt(
    isKnownDevice ? deviceTokenHash.toString('hex') : address,
    () => attemptSignIn(context, request, deviceTokenHash),
  );
}

async function attemptSignIn(
  context: SignInContext,
  {username, password, newPassword, code, device}: SignInRequest,
  deviceTokenHash: Buffer | undefined,
): Promise<SignInResult> {
  const newPasswordHash =
    newPassword && (await hashNewPassword(newPassword, {username, password}));

  return runAuthenticated<SignInResult>(
    context,
    {username, password, deviceTokenHash},
    async (transaction, operator, resetFailureCount) => {
      requireUsablePassword(operator, newPasswordHash !== undefined);
      const refusal = await checkSecondStep(
        context,
        transaction,
        operator,
        code,
      );
      if (refusal) {
        return refusal;
      }
      if (newPasswordHash) {
        await updatePassword(transaction, operator.id, newPasswordHash);
        await insertAccountAuditEntry(transaction, operator, 'changePassword');
      }
      await resetFailureCount();
      return startSession(context, transaction, operator, device);
    },
  );
}

function requireUsablePassword(
  {passwordExpiresAt}: Operator,
  hasNewPassword: boolean,
): void {
  if (passwordExpiresAt === null) {
    if (hasNewPassword) {
      throw new ProblemError(
        'INVALID_REQUEST',
        'newPassword only replaces a temporary password. Use POST /account/password',
      );
    }
  } else if (passwordExpiresAt <= new Date()) {
    throw new ProblemError(
      'TEMPORARY_PASSWORD_EXPIRED',
      `The temporary password expired at ${passwordExpiresAt.toISOString()}`,
    );
  } else if (!hasNewPassword) {
    throw new ProblemError(
      'PASSWORD_CHANGE_REQUIRED',
      'The password is temporary. Repeat the request with newPassword',
    );
  }
}

async function checkSecondStep(
  context: SignInContext,
  transaction: Queryable,
  operator: Operator,
  code: string | undefined,
): Promise<ProblemError | undefined> {
  const key = await findTwoStepKey(transaction, operator.id, 'confirmed');
  if (key) {
    return consumeCode(context, transaction, operator, {key, code});
  }
  if (!operator.isTwoStepRequired) {
    return undefined;
  }
  if (
    code !== undefined &&
    (await findTwoStepKey(transaction, operator.id, 'pending'))
  ) {
    return confirmTwoStepSetup(context, transaction, operator, {code});
  }
  return new ProblemError(
    'TWO_STEP_SETUP_REQUIRED',
    'Add twoStepSetup to an authenticator app, and repeat the request with its code',
    {twoStepSetup: await startTwoStepSetup(context, transaction, operator)},
  );
}

async function startSession(
  context: SignInContext,
  transaction: Queryable,
  operator: Operator,
  device: SignInRequest['device'],
): Promise<SignInResult> {
  const {licenseSeatCount, sessionLifetimeMs} = context.config;
  const signedInOperatorIds = await findSignedInOperatorIds(
    transaction,
    new Date(),
  );
  if (
    !signedInOperatorIds.includes(operator.id) &&
    signedInOperatorIds.length >= licenseSeatCount
  ) {
    throw new ProblemError(
      'LICENSE_SEATS_FULL',
      `All ${licenseSeatCount} license seats are in use`,
    );
  }

  const deviceToken =
    device && (await registerDevice(transaction, operator.id, device.token));
  const {actor, ...tokens} = await createSession(
    transaction,
    operator,
    sessionLifetimeMs,
    {
      deviceName: device?.name,
      deviceTokenHash: deviceToken ? hashToken(deviceToken) : undefined,
    },
  );
  await updateLastSignInTime(transaction, operator.id);
  await insertAuditEntry(transaction, actor, {action: 'signIn'});
  return {...tokens, deviceToken, ...describeSession(actor, context)};
}

/** Returns the device's token. One that this server did not issue could be guessable, and is replaced. */
async function registerDevice(
  transaction: Queryable,
  operatorId: string,
  presentedToken: string | undefined,
): Promise<string> {
  const token =
    presentedToken &&
    (await isDeviceTokenIssued(transaction, hashToken(presentedToken)))
      ? presentedToken
      : createToken();
  await upsertDevice(transaction, operatorId, hashToken(token));
  return token;
}
