import type {ComponentType} from 'react';

export type Connectivity = {
  /** Calls `listener` with the current state and on each change. Returns a function that unsubscribes. */
  subscribe(listener: (hasNetwork: boolean) => void): () => void;
  /** Call after a failed request. Resolves to true once the user has answered the iOS prompt for local network access, or to false if none shows. */
  waitForAccessPrompt(): Promise<boolean>;
};

/** The system's camera, picker, share dialog or permission prompt. On iOS it covers the app, which stays active. */
export type SystemActivity = {
  isOpen(): boolean;
  /** Calls `listener` when `isOpen` changes. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};

export type DeviceInfo = {
  appVersion: string;
  /** Such as "Pixel 9". Names the device in the operator's list of sessions. */
  modelName: string;
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  /** True in debug builds and the preview. Release builds require TLS. */
  isCleartextAllowed: boolean;
};

export type DatePickerProps = {
  mode: 'date' | 'time';
  /** Only its local calendar and clock fields matter. */
  value: Date;
  /** BCP 47 tag of the app's language. */
  locale: string;
  title: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

/** Opens when it mounts, and ends with one call of `onConfirm` or `onCancel`. */
export type DatePicker = ComponentType<DatePickerProps>;
