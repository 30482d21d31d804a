export interface DeviceStatus {
  /** The device has a network, which need not reach the internet. */
  isOnline: boolean;
  isForeground: boolean;
  /** The user's preferred languages as BCP 47 tags, in order. */
  languageTags: string[];
}
