export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Holds the one stored session, token included, and the servers' device tokens in the device's keychain. */
export type SecureStorage = {
  readSession(): Promise<string | null>;
  writeSession(serializedSession: string): Promise<void>;
  deleteSession(): Promise<void>;
  readDeviceTokens(): Promise<string | null>;
  writeDeviceTokens(serializedTokens: string): Promise<void>;
};
