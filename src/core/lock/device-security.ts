/** "no-passcode" means that the device has no screen lock to check against. */
export type AuthenticationResult = "authenticated" | "rejected" | "no-passcode";

export interface DeviceSecurity {
  /** Asks for Face ID, a fingerprint or the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Reports whether a picker or prompt that this app opened is the reason why it is not in the foreground. */
  isCoveredBySystemUi(): boolean;
  /** Requires a visible window. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
