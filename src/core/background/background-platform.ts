export interface NotificationContent {
  /** The name of the notification's category in the system's settings. */
  channelName: string;
  title: string;
  body: string;
}

export interface ProgressNotification extends NotificationContent {
  /** From 0 to 1. */
  fraction: number;
}

/** Android: the app keeps running for as long as it shows a notification. */
export interface ForegroundService {
  /** Starts the service, which is allowed only in the foreground, or updates its notification. */
  showNotification(notification: ProgressNotification): Promise<void>;
  stop(): Promise<void>;
  /** The system stopped the service, whose daily time is limited. */
  addTimeoutListener(listener: () => void): void;
}

/** iOS: the app keeps running for about 30 s after it leaves the foreground. */
export interface GracePeriod {
  begin(): Promise<void>;
  end(): Promise<void>;
  /** The system ended the period and is about to suspend the app. */
  addExpirationListener(listener: () => void): void;
}

export interface Notifier {
  /** Prompts unless the user has already decided. Resolves with whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the previous notification. */
  showNotification(content: NotificationContent): Promise<void>;
}

/** What the system offers to keep transfers running. */
export interface BackgroundPlatform {
  foregroundService?: ForegroundService;
  gracePeriod?: GracePeriod;
  notifier: Notifier;
  setKeepAwake(isKeptAwake: boolean): Promise<void>;
  /** While it is scheduled, the system runs the background task at times of its own choice. */
  setTaskScheduled(isScheduled: boolean): Promise<void>;
}
