import type { DeviceSecurity } from "@/core/lock/device-security";
import { showStandInDialog } from "./stand-in-dialog";

export const browserDeviceSecurity: DeviceSecurity = {
  async authenticate(promptMessage) {
    const answer = await showStandInDialog("Device authentication", [promptMessage], ["Reject", "Authenticate"]);
    return answer === "Authenticate" ? "authenticated" : "rejected";
  },
  isCoveredBySystemUi: () => false,
  setAppSwitcherProtection: () => Promise.resolve(),
};
