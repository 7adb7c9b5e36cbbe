/** Options for `toLocaleString` that give "Jan 7, 2027, 2:19 PM EST". */
export const ZONED_TIME_FORMAT = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};
