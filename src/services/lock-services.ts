export type LockServices = Record<never, never>;
