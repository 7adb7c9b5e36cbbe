const DATE = { year: 'numeric', month: 'short', day: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };

const format = (at, timeZone, parts) =>
  new Intl.DateTimeFormat('en-US', { ...parts, timeZone: timeZone ?? 'UTC' }).format(at);

/** "Mar 4, 2031, 9:05 AM EST" */
export const toMinute = (at, timeZone) => format(at, timeZone, { ...DATE, ...TIME });

/** "Mar 4, 2031, 9:05:12 AM EST" */
export const toSecond = (at, timeZone) =>
  format(at, timeZone, { ...DATE, ...TIME, second: '2-digit' });

/** "2031-03-04 14:05:12 UTC" */
export const inUtc = (at) => `${new Date(at).toISOString().slice(0, 19).replace('T', ' ')} UTC`;
