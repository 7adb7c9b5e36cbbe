import { ZONED_TIME_FORMAT } from '@faxwren/domain/timeFormat.js';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from 'i18next';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;
const SHORT_ID_LENGTH = 6;

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const formatMoney = (cents) => dollars.format(cents / 100);

export const formatTime = (at) => format(at, 'p');

export const formatDate = (at) => format(at, 'PP');

export const formatDateTime = (at) => format(at, 'PPp');

/** "Jan 7, 2027, 2:19 PM EST", for a time that serves as proof. */
export const formatZonedDateTime = (at) => new Date(at).toLocaleString('en-US', ZONED_TIME_FORMAT);

/** As short as a list row allows: "9:41 AM", "Yesterday", "Jan 4" or "Jan 4, 2025". */
export function formatWhen(at) {
  if (isToday(at)) return formatTime(at);
  if (isYesterday(at)) return t('yesterday');
  return isThisYear(at) ? format(at, 'MMM d') : formatDate(at);
}

export function formatDuration(ms) {
  const total = Math.max(1, Math.round(ms / 1000));
  const parts = { minutes: Math.floor(total / 60), seconds: total % 60 };
  return parts.minutes ? t('units.minutesSeconds', parts) : t('units.seconds', parts);
}

export function formatBytes(bytes) {
  return bytes < MEGABYTE
    ? t('units.kilobytes', { size: Math.ceil(bytes / KILOBYTE) })
    : t('units.megabytes', { size: Number((bytes / MEGABYTE).toFixed(1)) });
}

/** "90 days", "365 days", "7 years". */
export function formatRetention(days) {
  return days > 365
    ? t('units.years', { count: Math.round(days / 365) })
    : t('units.days', { count: days });
}

export const formatShortId = (id) => `…${id.slice(-SHORT_ID_LENGTH)}`;

/** Joins the parts of a detail line, leaving out the empty ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** "$1.25", "5 plan pages" or "3 plan pages + $0.20". */
export function formatCost({ planPages, cents }) {
  if (planPages === 0) return formatMoney(cents);
  const pages = t('planPages', { count: planPages });
  return cents === 0 ? pages : `${pages} + ${formatMoney(cents)}`;
}
