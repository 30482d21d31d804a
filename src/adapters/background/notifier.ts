import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type NotificationAndroid,
  type NotificationSettings,
} from "react-native-notify-kit";
import type { NotificationContent, Notifier } from "@/core/background/background-platform";
import { trackSystemUi } from "../system-ui";

/** app.json declares this drawable. */
const SMALL_ICON_NAME = "notification_icon";

/** `id` names both the channel and its only notification. */
export async function displayNotification(
  id: string,
  { channelName, title, body }: NotificationContent,
  android: NotificationAndroid,
): Promise<void> {
  const channelId = await notifee.createChannel({ id, name: channelName, importance: android.importance });
  await notifee.displayNotification({
    id,
    title,
    body,
    android: { ...android, channelId, smallIcon: SMALL_ICON_NAME },
  });
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export const nativeNotifier: Notifier = {
  requestPermission: () => trackSystemUi(notifee.requestPermission()).then(isAuthorized),
  hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
  showNotification: (content) =>
    displayNotification("transfer-result", content, { importance: AndroidImportance.DEFAULT }),
};
