type HapticResult = 'success' | 'warning' | 'error';

export type Haptics = {
  /** Does nothing while the system settings turn haptics off, or on a device without them. */
  playResult: (result: HapticResult) => void;
};
