export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (date, seconds) => new Date(date.getTime() + seconds * 1000);

export const secondsBetween = (from, to) => (to.getTime() - from.getTime()) / 1000;
