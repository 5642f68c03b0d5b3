export type BiometryType = 'faceId' | 'touchId' | 'generic';

export type BiometricFailure =
  | 'canceled'
  | 'lockedOut'
  | 'notEnrolled'
  /** The entry no longer exists or decrypts, for example after an enrollment change. */
  | 'invalidated'
  | 'failed';

export type BiometricPrompt = {title: string; cancelLabel: string};

export type BiometricReadResult = {token: string} | {failure: BiometricFailure};

/** Holds the session token behind the keychain's biometric access control. */
export type BiometricStorage = {
  /** Resolves to null when no strong biometric is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Shows no prompt. Resolves to false, with nothing stored, when the device cannot protect `token`. */
  writeToken(token: string): Promise<boolean>;
  readToken(prompt: BiometricPrompt): Promise<BiometricReadResult>;
  deleteToken(): Promise<void>;
};
