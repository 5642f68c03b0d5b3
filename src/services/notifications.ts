/** An Android notification channel. On iOS, `importance` selects whether a sound plays. */
export type NotificationChannel = {
  id: string;
  name: string;
  importance: 'low' | 'default' | 'high';
};

export type LocalNotification = {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Suppresses the sound when the notification replaces another. */
  isSilentUpdate?: boolean;
  /** Lets the notification through an iOS Focus. On Android the user allows that per channel. */
  isTimeSensitive?: boolean;
  /** Passed to the press listener. */
  data?: Record<string, string>;
};

export type NotificationPressListener = (data: Record<string, unknown>) => void;

export type LocalNotifications = {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, once per installation. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Opens the page with the Do Not Disturb override: the channel's on Android, the app's on iOS. */
  openChannelSettings(channelId: string): Promise<void>;
  /** Lists the channels in Android's settings before their first notification. */
  createChannels(channels: NotificationChannel[]): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** The system delivers `notification` at `timestamp` (epoch milliseconds), even while the app is suspended. */
  schedule(notification: LocalNotification, timestamp: number): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also delivers a press that preceded the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: NotificationPressListener): () => void;
};
