import type {Account, TwoStepSetup} from '../../src/api/account';
import type {Operator} from '../../src/api/operators';

export const TWO_STEP_SETUP: TwoStepSetup = {
  key: 'JBSWY3DPEHPK3PXP',
  uri: 'otpauth://totp/Lintel:guard?secret=JBSWY3DPEHPK3PXP',
  qrCodeRows: ['10', '01'],
  recoveryCodes: ['aaaa-bbbb', 'cccc-dddd'],
};

export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    id: 'sam',
    revision: 1,
    username: 'smarino',
    displayName: 'Sam Marino',
    roles: ['guard'],
    permissions: [],
    siteIds: ['warehouse'],
    isTwoStepRequired: false,
    state: 'active',
    lockedUntil: null,
    temporaryPasswordExpiresAt: null,
    twoStepEnabledAt: null,
    lastSignInAt: null,
    sessionCount: 0,
    isManageable: true,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const times = {signedInAt: null, lastSeenAt: new Date().toISOString()};
  return {
    isTwoStepRequired: false,
    twoStepEnabledAt: null,
    recoveryCodeCount: 0,
    sessions: [
      {id: 'phone', deviceName: 'Pixel 9', isCurrent: true, ...times},
      {id: 'tablet', deviceName: 'iPad', isCurrent: false, ...times},
    ],
    ...overrides,
  };
}
