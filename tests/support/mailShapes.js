// Mail laid out as common programs lay it out. Each takes `{ from, to, subject, pdf, logo }`.

const lines = (...parts) => parts.flat().join('\r\n');

const base64 = (bytes) => bytes.toString('base64').replace(/.{76}/g, '$&\r\n');

const text = (type, body) => lines(`Content-Type: ${type}; charset=utf-8`, '', body);

export const filePart = (bytes, type, disposition) =>
  lines(
    `Content-Type: ${type}`,
    disposition ? [`Content-Disposition: ${disposition}`] : [],
    'Content-Transfer-Encoding: base64',
    '',
    base64(bytes),
  );

export const multipart = (kind, boundary, parts) =>
  lines(
    `Content-Type: multipart/${kind};`,
    `\tboundary="${boundary}"`,
    '',
    parts.flatMap((part) => [`--${boundary}`, part]),
    `--${boundary}--`,
    '',
  );

export const message = ({ from, to, subject, date = new Date(), headers = [] }, body) =>
  lines(
    headers,
    `From: ${from}`,
    `To: ${to}`,
    `Subject: ${subject}`,
    `Date: ${date.toUTCString()}`,
    `Message-ID: <${crypto.randomUUID()}@clinic.test>`,
    'MIME-Version: 1.0',
    body,
  );

const alternative = (boundary) =>
  multipart('alternative', boundary, [
    text('text/plain', 'See attached.'),
    text('text/html', '<p>See attached.</p>'),
  ]);

export const MAIL_SHAPES = {
  Gmail: ({ pdf, ...mail }) =>
    message(
      { ...mail, from: `Front Desk <${mail.from}>` },
      multipart('mixed', '000000000000a1', [
        alternative('000000000000b2'),
        filePart(pdf, 'application/pdf; name="offer.pdf"', 'attachment; filename="offer.pdf"'),
      ]),
    ),

  Outlook: ({ pdf, logo, ...mail }) =>
    message(
      {
        from: `"Desk, Front" <${mail.from.toUpperCase()}>`,
        to: `"'${mail.to}'" <${mail.to}>`,
        subject: `FW: [EXTERNAL]\r\n ${mail.subject}`,
      },
      multipart('mixed', '_005_SN6PR_', [
        multipart('related', '_004_SN6PR_', [
          alternative('_000_SN6PR_'),
          filePart(logo, 'image/png', 'inline; filename="logo.png"'),
        ]),
        filePart(pdf, 'application/pdf', 'attachment; filename="=?utf-8?Q?Zo=C3=AB.pdf?="'),
      ]),
    ),

  'Apple Mail': ({ pdf, logo, ...mail }) =>
    message(
      mail,
      multipart('alternative', 'Apple-Mail=_1A', [
        text('text/plain', 'See attached.'),
        multipart('mixed', 'Apple-Mail=_2B', [
          text('text/html', '<p>See attached.</p>'),
          filePart(pdf, 'application/pdf; x-unix-mode=0644', "inline; filename*=utf-8''offer.pdf"),
          filePart(logo, 'image/png', 'inline; filename=logo.png'),
          text('text/html', '<p>Front desk</p>'),
        ]),
      ]),
    ),

  'an office copier': ({ pdf, ...mail }) =>
    message(
      { ...mail, headers: ['Auto-Submitted: auto-generated'] },
      filePart(pdf, 'application/octet-stream; name="SKM_C360i27010714"'),
    ),
};
