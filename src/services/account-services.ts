export type AccountServices = Record<never, never>;
