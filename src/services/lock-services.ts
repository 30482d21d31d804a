import type { DeviceSecurity } from "@/core/lock/device-security";

export interface LockServices {
  deviceSecurity: DeviceSecurity;
}
