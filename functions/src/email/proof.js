import { authenticate } from 'mailauth';
import { DAY, secondsBetween } from '../core/time.js';

// The subject is the destination, so passing DMARC is not enough: these must all be signed.
const MUST_BE_SIGNED = ['from', 'to', 'subject'];
const FRESH_FOR = 2 * DAY;

class DnsUnavailable extends Error {
  name = 'DnsUnavailable';
}

/** A header's value as it was signed, whatever has been put on top of the mail since. */
const signedValue = (signature, name) =>
  signature.signingHeaders.headers
    .find((line) => line.split(':', 1)[0].trim().toLowerCase() === name)
    ?.replace(/^[^:]*:/, '')
    .replace(/\s+/g, ' ')
    .trim();

/** What one valid signature vouches for: when the mail was written, and its id if that is signed. */
function vouchedBy(signature, mail) {
  // With two of a header, a signature covers one and a mail reader may show the other.
  const covers = (name) =>
    mail.headerLines.filter(({ key }) => key === name).length ===
    (signedValue(signature, name) === undefined ? 0 : 1);
  if (!MUST_BE_SIGNED.every(covers) || signature.status.underSized) return null;
  return {
    writtenAt: new Date(signedValue(signature, 'date') ?? signature.signTime ?? 0),
    messageId: signedValue(signature, 'message-id') ?? null,
  };
}

/**
 * Whether the From domain really sent this mail. Gives `{ verdict }`: 'proven', with what was
 * vouched for; 'stale'; 'forged', when the domain's own policy says to distrust it; or 'unproven'.
 */
export async function proveSender(ctx, raw, mail, receivedAt) {
  const { dkim, spf, dmarc } = await authenticate(raw, {
    resolver: (name, type) => ctx.dns.resolve(name, type),
    trustReceived: true,
    rejectRsaSha1: true,
    disableArc: true,
    disableBimi: true,
  });
  const ip = spf['client-ip'];
  const aligned = dkim.results.filter(({ status }) => status.aligned);
  const vouched = aligned
    .filter(({ status }) => status.result === 'pass')
    .map((signature) => vouchedBy(signature, mail))
    .find(Boolean);
  if (vouched) {
    const isFresh = Math.abs(secondsBetween(vouched.writtenAt, receivedAt)) <= FRESH_FOR;
    return { verdict: isFresh ? 'proven' : 'stale', ip, ...vouched };
  }

  // Without a sending host to check, SPF reports a temporary error that will never pass.
  if ([...aligned, ip && spf, dmarc].some((check) => check?.status?.result === 'temperror')) {
    throw new DnsUnavailable();
  }
  const isDisowned =
    dmarc?.status?.result === 'fail' && ['quarantine', 'reject'].includes(dmarc.policy);
  return { verdict: isDisowned ? 'forged' : 'unproven' };
}
