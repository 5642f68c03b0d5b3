export type PushAlert = {
  eventId: string;
  /** The event's: 0 is low and 3 is critical. */
  priority: number;
  /** The priority, or higher for danger to life. */
  severity: number;
  title: string;
  body: string;
};

export type PushRegistration = {
  /** Identifies the server and operator. An alert of another account opens nothing. */
  accountKey: string;
  getChannelName(priority: number): string;
  getSummaryTitle(alertCount: number): string;
  /** `eventId` is null for the summary of a burst. */
  onOpen(eventId: string | null): void;
};

export type PushService = {
  /** Asks for permission. Returns a function that unregisters and removes the displayed alerts. */
  register(registration: PushRegistration): () => void;
  setEnabledPriorities(priorities: number[]): void;
  /** Opens the system page that lets critical alerts through Do Not Disturb. */
  openCriticalAlertSettings(): Promise<void>;
  /** Takes the alerts that arrived on the event stream while the app was in the background or covered. */
  receive(alerts: PushAlert[]): void;
};
