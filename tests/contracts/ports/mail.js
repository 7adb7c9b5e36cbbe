import { expect, test } from 'vitest';

/** `lastSent()` gives the last message as it arrived: `{to, subject, text, headers}`. */
export function mailerContract({ port: mailer, lastSent }) {
  test('delivers the recipient, subject, text and headers as given', async () => {
    const message = {
      to: 'dana@clinic.test',
      subject: 'Delivered to Nguyễn',
      text: 'Your fax to Nguyễn was delivered.\n.\nTwo pages.\n',
      headers: { 'Auto-Submitted': 'auto-replied' },
    };
    await mailer.send(message);
    await mailer.check();
    expect(await lastSent()).toMatchObject(message);
  });
}

/** `deliver(raw)` puts a message in the mailbox. */
export function mailboxContract({ port: mailbox, deliver }) {
  const letter = (subject) =>
    Buffer.from(`From: a@clinic.test\r\nSubject: ${subject}\r\n\r\nCafé\r\n`);

  test('a message stays, byte for byte, until it is acknowledged', async () => {
    expect(await mailbox.list()).toEqual([]);
    await deliver(letter('first'));
    const [first] = await mailbox.list();
    await deliver(letter('second'));
    expect(first).toEqual({ ref: expect.any(String), size: letter('first').length });
    expect(await mailbox.fetch(first)).toEqual(letter('first'));
    expect(await mailbox.list()).toHaveLength(2);

    await mailbox.ack(first);
    await mailbox.ack(first);
    await expect(mailbox.fetch(first)).rejects.toThrow('no such message');
    const [second, ...others] = await mailbox.list();
    expect(others).toEqual([]);
    expect(await mailbox.fetch(second)).toEqual(letter('second'));
  });
}

export const DKIM_RECORD = { name: 'mail._domainkey.clinic.test', txt: 'v=DKIM1; p=abc' };

/** DKIM_RECORD must be published. */
export function dnsContract({ port: dns }) {
  test('gives each TXT record as a list of its strings', async () => {
    expect(await dns.resolve(DKIM_RECORD.name, 'TXT')).toEqual([[DKIM_RECORD.txt]]);
  });

  test('a name that does not exist is ENOTFOUND', async () => {
    await expect(dns.resolve('nothing.test', 'TXT')).rejects.toMatchObject({ code: 'ENOTFOUND' });
  });
}
