import { t } from 'i18next';

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The zones of the US and Canada by name, then this device's and the `current` one. */
export function timeZoneOptions(current) {
  const names = t('account:timeZones', { returnObjects: true });
  const zones = new Set([...Object.keys(names), deviceTimeZone(), current]);
  return [...zones].map((zone) => ({
    value: zone,
    label: names[zone] ?? zone.replaceAll('_', ' '),
  }));
}
