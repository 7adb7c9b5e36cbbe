import { z } from 'zod';
import { OUTBOUND_STATUSES } from '@faxwren/domain/faxState.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { faxIdInput } from '@faxwren/domain/sendingSchemas.js';
import { read } from '../core/db.js';
import { parseInput } from '../core/input.js';
import { cursorSchema, readPage, whereGiven } from '../core/paging.js';
import { ownedBy, userRef } from '../core/refs.js';
import { asPdfFile, faxPdf, ownFax, viewFax } from '../faxes/access.js';
import { deleteFax } from '../faxes/erase.js';
import { attemptsOf } from '../sending/attempts.js';
import { faxReceipt } from '../sending/receipt.js';
import { sendFiles } from '../sending/submit.js';
import { cancelFax, retryFax } from '../sending/transmissions.js';
import { readFaxForm } from './faxForm.js';
import { account, faxDetail, faxRow } from './shapes.js';

const idempotencyKeySchema = z
  .string()
  .regex(/^.{1,255}$/, 'An Idempotency-Key has 1 to 255 characters.')
  .optional();

const moment = z.iso
  .datetime({ offset: true, error: 'Use a time such as 2027-01-07T14:30:00Z.' })
  .transform((text) => new Date(text));

const listSchema = z.strictObject({
  direction: z.enum(['in', 'out']).optional(),
  status: z.enum([...OUTBOUND_STATUSES, 'received']).optional(),
  from: moment.optional(),
  until: moment.optional(),
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

function explainForApi(error, files) {
  if (error.code === 'already_sent') {
    const message = 'This Idempotency-Key was already used for a different fax.';
    return new Refusal('idempotency_key_reused', message, error.details);
  }
  const file = files[error.details?.source];
  if (file) error.details = { fileIndex: error.details.source, fileName: file.filename };
  return error;
}

async function sendFax(ctx, caller, _input, { headers, body }) {
  const key = parseInput(idempotencyKeySchema, headers['idempotency-key']);
  const { to, files } = await readFaxForm(headers, body);
  const sources = files.map((file) => file.bytes);
  const faxId = await sendFiles(ctx, caller, { key, to, sources }).catch((error) => {
    throw explainForApi(error, files);
  });
  return faxRow(await ownFax(ctx, caller, faxId));
}

async function listFaxes(ctx, caller, { direction, status, ...paging }) {
  const faxes = whereGiven(ownedBy(ctx, 'faxes', caller.uid), { direction, status });
  const { items, nextCursor } = await readPage(faxes, 'createdAt', paging);
  return { data: items.map(faxRow), nextCursor };
}

async function getFax(ctx, caller, { faxId }) {
  const fax = await viewFax(ctx, caller, faxId);
  const [attempts, aiResult] = await Promise.all([
    attemptsOf(ctx, faxId),
    read(ctx.db.collection('aiResults').doc(faxId)),
  ]);
  return faxDetail(fax, { attempts, aiResult });
}

const changeFax = (change) => async (ctx, caller, input) => {
  await change(ctx, caller, input);
  return faxRow(await ownFax(ctx, caller, input.faxId));
};

/** The REST API under /v1. docs/openapi.yaml describes it, and the tests hold it to that. */
export const restRoutes = {
  'POST /faxes': { status: 202, run: sendFax },
  'GET /faxes': { input: listSchema, run: listFaxes },
  'GET /faxes/:faxId': { input: faxIdInput, run: getFax },
  'GET /faxes/:faxId/file': {
    input: faxIdInput,
    run: async (ctx, caller, { faxId }) => asPdfFile(await faxPdf(ctx, caller, faxId)),
  },
  'GET /faxes/:faxId/receipt': { input: faxIdInput, run: faxReceipt },
  'POST /faxes/:faxId/cancel': { input: faxIdInput, run: changeFax(cancelFax) },
  'POST /faxes/:faxId/retry': { input: faxIdInput, status: 202, run: changeFax(retryFax) },
  'DELETE /faxes/:faxId': {
    input: faxIdInput,
    status: 204,
    run: (ctx, caller, { faxId }) => deleteFax(ctx, caller, faxId),
  },
  'GET /account': {
    run: async (ctx, caller) => account(await read(userRef(ctx, caller.uid)), ctx.settings),
  },
};
