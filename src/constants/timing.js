export const TIMEOUT_MS = 15_000;
