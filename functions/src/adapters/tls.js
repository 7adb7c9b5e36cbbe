/** Reads an outside system's address, and refuses one that is not on `protocol`, a TLS scheme. */
export function secureUrl(url, protocol) {
  const parsed = URL.canParse(url) ? new URL(url) : null;
  if (parsed?.protocol !== protocol || !parsed.hostname) {
    throw new Error(`The address must start with ${protocol}//, so that it is on TLS.`);
  }
  return parsed;
}

/** For every connection to an outside system. `ca` replaces the public authorities. */
export const tlsOptions = ({ ca }) => ({ ca, minVersion: 'TLSv1.2', rejectUnauthorized: true });
