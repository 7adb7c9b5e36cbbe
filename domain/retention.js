import { PLANS } from './pricing.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The daily purge runs at night in every US time zone. */
export const PURGE_HOUR_UTC = 8;

export const purgeDate = (createdAt, retentionDays) =>
  new Date(createdAt.getTime() + retentionDays * DAY_MS);

export function nextPurgeRun(now) {
  const today = new Date(now).setUTCHours(PURGE_HOUR_UTC, 0, 0, 0);
  return new Date(today > now ? today : today + DAY_MS);
}

/** The retention on joining a plan: the user's own choice where the plan offers it. */
export function retentionOnPlan(plan, chosenDays) {
  const choices = PLANS[plan].retentionDays;
  return choices.includes(chosenDays) ? chosenDays : choices[0];
}

/** A longer retention protects a fax at once, before its own date has been moved. */
export const isDueForPurge = (fax, retentionDays, now) =>
  fax.purgeAt <= now && purgeDate(fax.createdAt, retentionDays) <= now;
