import type { LockServices } from "@/services/lock-services";
import { showStandInDialog } from "./stand-in-dialog";

export function createBrowserLockServices(): LockServices {
  return {
    deviceSecurity: {
      async authenticate(promptMessage) {
        const answer = await showStandInDialog("Device authentication", [promptMessage], ["Reject", "Authenticate"]);
        return answer === "Authenticate" ? "authenticated" : "rejected";
      },
      isCoveredBySystemUi: () => false,
      setAppSwitcherProtection: () => Promise.resolve(),
    },
  };
}
