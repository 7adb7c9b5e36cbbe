import { authenticate } from 'mailauth';
import { DAY, secondsBetween } from '../core/time.js';

// The subject is the destination, so passing DMARC is not enough: these must all be signed.
const MUST_BE_SIGNED = ['from', 'to', 'subject'];
const FRESH_FOR = 2 * DAY;

export class DnsUnavailable extends Error {
  name = 'DnsUnavailable';
}

const signedNames = (signature) => signature.signingHeaders.keys.toLowerCase().split(/\s*:\s*/);

/** What one valid signature vouches for: when the mail was written, and its id if that is signed. */
function vouchedBy(signature, mail) {
  const names = signedNames(signature);
  // With two of a header, a signature covers one and a mail reader may show the other.
  const covers = (name) =>
    names.includes(name) && mail.headerLines.filter(({ key }) => key === name).length === 1;
  if (!MUST_BE_SIGNED.every(covers) || signature.status.underSized) return null;
  const lineOf = (name) =>
    covers(name) ? mail.headerLines.find(({ key }) => key === name).line : null;
  return {
    writtenAt: new Date(lineOf('date')?.slice('Date:'.length) ?? signature.signTime ?? 0),
    messageId: covers('message-id') ? mail.messageId : null,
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
