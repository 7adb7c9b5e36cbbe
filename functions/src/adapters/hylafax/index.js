import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import {
  isFinished,
  JOB_FORMAT,
  parseJob,
  parseReceived,
  RECEIVED_FORMAT,
  statusOf,
} from './listings.js';
import { erase, hfaxdSessions } from './session.js';

// These go into commands and a file name, where quotes, "|", "%" and "/" have meanings.
const attemptIdSchema = z.string().regex(/^[\w-]{1,120}$/);
const callSchema = z.object({ attemptId: attemptIdSchema, from: z.e164(), to: z.e164() });

/** One dial, no tag line and no trimming: the redialling and the header line are ours. */
const FIXED_PARAMETERS = [
  'MAXDIALS 1',
  'MAXTRIES 1',
  'LASTTIME 000100', // ddhhmm
  'VRES 196',
  'PAGEWIDTH 215',
  'PAGELENGTH 364', // long enough for legal paper
  'PAGECHOP none',
  'TAGLINE ""',
  'USETAGLINE YES',
  'NOTIFY done',
  'MODEM "out"',
];

// HylaFAX cleans up only the uploads whose names start with "doc".
const documentName = (attemptId) => `doc${attemptIdSchema.parse(attemptId)}.tif`;

async function prepareJob(client, { attemptId, from, to }, document) {
  const path = `/tmp/${documentName(attemptId)}`;
  await client.uploadFrom(Readable.from([document]), path);
  await client.send('JOB default');
  await client.send('JNEW');
  const parameters = [
    `JOBINFO "${attemptId}"`,
    `DIALSTRING "${to}"`,
    `FAXNUMBER "${from}"`,
    `TSI "${from}"`,
    ...FIXED_PARAMETERS,
    `DOCUMENT ${path}`,
  ];
  for (const parameter of parameters) await client.send(`JPARM ${parameter}`);
}

async function findJob(client, attemptId) {
  await client.send(`JOBFMT "${JOB_FORMAT}"`);
  // In this order, a job that ends between the two listings is still found.
  for (const queue of ['sendq', 'doneq']) {
    const jobs = (await client.list(queue)).map(parseJob);
    const job = jobs.find((each) => each.attemptId === attemptId);
    if (job) return job;
  }
  return null;
}

/** Deleting a job leaves its upload behind, and the copies that were encoded for the modem. */
async function eraseDocument(client, attemptId) {
  await client.send('FILEFMT "%f"');
  for (const folder of ['tmp', 'docq']) {
    const copies = (await client.list(folder)).filter((file) =>
      file.startsWith(documentName(attemptId)),
    );
    for (const file of copies) await erase(client, `${folder}/${file}`);
  }
}

async function listReceived(client) {
  await client.send(`RCVFMT "${RECEIVED_FORMAT}"`);
  return (await client.list('recvq')).map(parseReceived).filter(Boolean);
}

const findReceived = async (client, ref) =>
  (await listReceived(client)).find((fax) => fax.ref === ref);

/** The carrier port on a HylaFAX server. */
export function createHylafaxCarrier(server) {
  const inSession = hfaxdSessions(server);

  return {
    async submit({ document, ...call }) {
      let notSent = true;
      try {
        await inSession(async (client) => {
          await prepareJob(client, callSchema.parse(call), document);
          notSent = false;
          await client.send('JSUBM');
        });
      } catch (error) {
        throw Object.assign(error, { notSent });
      }
    },

    status: ({ attemptId }) =>
      inSession(async (client) => statusOf(await findJob(client, attemptId))),

    cancel: ({ attemptId }) =>
      inSession(async (client) => {
        const job = await findJob(client, attemptId);
        if (job && !isFinished(job)) await client.send(`JKILL ${job.id}`);
      }),

    forget: ({ attemptId }) =>
      inSession(async (client) => {
        const job = await findJob(client, attemptId);
        if (job && !isFinished(job)) await client.send(`JKILL ${job.id}`);
        if (job) await client.send(`JDELE ${job.id}`);
        await eraseDocument(client, attemptId);
      }),

    listInbound: async () => (await inSession(listReceived)).map(({ file, ...fax }) => fax),

    fetchInbound: ({ ref }) =>
      inSession(async (client) => {
        const fax = await findReceived(client, ref);
        if (!fax) throw new Error('The fax host holds no such fax.');
        const download = new PassThrough();
        const [bytes] = await Promise.all([
          buffer(download),
          client.downloadTo(download, `recvq/${fax.file}`),
        ]);
        return bytes;
      }),

    ackInbound: ({ ref }) =>
      inSession(async (client) => {
        const fax = await findReceived(client, ref);
        if (fax) await erase(client, `recvq/${fax.file}`);
      }),
  };
}
