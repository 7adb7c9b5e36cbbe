const DATE = { year: 'numeric', month: 'short', day: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };

/** A device may name a zone that the server doesn't know. That must not hold up a fax. */
function format(at, timeZone, parts) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...parts, timeZone: timeZone ?? 'UTC' }).format(at);
  } catch {
    return new Intl.DateTimeFormat('en-US', { ...parts, timeZone: 'UTC' }).format(at);
  }
}

/** "Mar 4, 2031, 9:05 AM EST" */
export const toMinute = (at, timeZone) => format(at, timeZone, { ...DATE, ...TIME });

/** "Mar 4, 2031, 9:05:12 AM EST" */
export const toSecond = (at, timeZone) =>
  format(at, timeZone, { ...DATE, ...TIME, second: '2-digit' });

/** "2031-03-04 14:05:12 UTC" */
export const inUtc = (at) => `${new Date(at).toISOString().slice(0, 19).replace('T', ' ')} UTC`;
