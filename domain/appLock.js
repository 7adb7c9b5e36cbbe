import { z } from 'zod';

export const IDLE_MINUTE_CHOICES = [1, 5, 15];
export const BROWSER_IDLE_MINUTES = 15;

export const appLockSchema = z.object({
  enabled: z.boolean(),
  idleMinutes: z.literal(IDLE_MINUTE_CHOICES),
});

/** The user's own choice or, until they make one, their plan's. */
export const appLockOf = (user) =>
  user.appLock ?? { enabled: user.plan === 'hipaa', idleMinutes: 5 };

export const signsOutWhenIdle = (user) => user.plan === 'hipaa';
