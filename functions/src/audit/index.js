import { z } from 'zod';
import { AUDIT_ACTORS } from '@faxwren/domain/compliance.js';
import { requireHipaaTier } from '../billing/tiers.js';
import { toCsv } from '../core/csv.js';
import { cursorSchema, readPage, whereGiven } from '../core/paging.js';
import { ownedBy } from '../core/refs.js';
import { audit } from './record.js';

const PAGE_SIZE = 50;
// An export is read in parts, so that its size never depends on a function's memory.
const EXPORT_PART_SIZE = 2500;
const CSV_COLUMNS = ['at', 'action', 'actor', 'ip', 'faxId', 'subjectId', 'id'];

const moment = z
  .int()
  .min(0)
  .max(1e13)
  .transform((ms) => new Date(ms));

const input = z.object({
  action: z.string().max(60).nullish(),
  actor: z.enum(AUDIT_ACTORS).nullish(),
  from: moment.nullish(),
  until: moment.nullish(),
  cursor: cursorSchema.nullish(),
});

async function readEvents(ctx, caller, { action, actor, ...paging }, limit) {
  await requireHipaaTier(ctx, caller);
  const events = whereGiven(ownedBy(ctx, 'auditEvents', caller.uid), { action, actor });
  return readPage(events, 'at', { ...paging, limit });
}

async function exportAuditLog(ctx, caller, filters) {
  const { items, nextCursor } = await readEvents(ctx, caller, filters, EXPORT_PART_SIZE);
  await audit(ctx, caller, 'audit_log.exported');
  return { csv: toCsv(items, CSV_COLUMNS, { header: !filters.cursor }), nextCursor };
}

export default {
  calls: {
    listAuditEvents: {
      input,
      run: (ctx, caller, filters) => readEvents(ctx, caller, filters, PAGE_SIZE),
    },
    exportAuditLog: { input, access: 'confirmed', run: exportAuditLog },
  },
};
