import { brokenColumn, rowCells } from '@faxwren/domain/integrations/columns.js';
import { TOOLS } from '@faxwren/domain/integrations/tools.js';
import { audit, systemCaller } from '../../audit/record.js';
import { MINUTE, secondsBetween } from '../../core/time.js';
import { faxPdf } from '../../faxes/access.js';
import { CONNECTORS } from '../connectors/index.js';
import { pushRef } from '../refs.js';
import { openApi } from '../toolApi.js';
import { asToolError, remedyFor, ToolError } from '../toolError.js';

const PDF_NOTES = { too_large: 'pdf_too_large', not_invited: 'pdf_not_invited' };

/** A write whose reply was lost may still be on its way, so we don't look for it too soon. */
export function secondsUntilSettled({ tool, stage, stageAt }, now) {
  if (stage !== 'writing' && stage !== 'attaching') return 0;
  return (CONNECTORS[tool].settleSeconds ?? MINUTE) - secondsBetween(stageAt, now);
}

function saveProgress(ctx, { job, push }, changes, auditAction) {
  Object.assign(push, changes, { stageAt: ctx.clock.now() });
  return job.step((tx) => {
    tx.set(pushRef(ctx, push.id), push);
    if (auditAction)
      audit(
        ctx,
        systemCaller(push.userId),
        auditAction,
        { faxId: push.faxId, subjectId: push.id },
        tx,
      );
  });
}

/**
 * Saves "this may have happened" first, and takes that back only when the tool clearly said no.
 * Even a 503 can follow the work, so where we can look for it, that is no clear no.
 */
async function actOnce(ctx, delivery, { from, during, canLook }, act) {
  await saveProgress(ctx, delivery, { stage: during });
  try {
    return await act();
  } catch (error) {
    const { unsure, code } = asToolError(error);
    Object.assign(delivery.push, {
      stage: unsure || (canLook && code === 'unavailable') ? during : from,
      stageAt: ctx.clock.now(),
    });
    throw error;
  }
}

/** Gives `{contactId}`, or `{unmatched}` with the reason. Offices share numbers, so we never guess. */
async function matchContact({ connector, api, fax, mayLookUp }) {
  if (!connector.findContacts) return {};
  if (!fax) return { unmatched: 'test_unlinked' };
  if (!mayLookUp) return { unmatched: 'no_lookup' };
  const contacts = fax.remoteNumber ? await connector.findContacts(api, fax.remoteNumber) : [];
  if (contacts.length === 1) return { contactId: contacts[0].id };
  return { unmatched: contacts.length === 0 ? 'no_contact' : 'several_contacts' };
}

async function withCells({ connector, api, rule, content }) {
  if (!connector.columns) return content;
  const columns = await connector.columns(api, rule.destination);
  const broken = brokenColumn(rule.columns, columns);
  if (broken) throw new ToolError('column_gone', { column: broken.label });
  return { ...content, columns, cells: rowCells(rule.columns, columns, content) };
}

async function findEarlierWrite({ connector, api, push, rule, content }) {
  if (push.stage !== 'writing' || connector.repeatable) return null;
  if (!connector.find) throw new ToolError('unknowable');
  try {
    return await connector.find(api, push.target, content.marker);
  } catch (error) {
    // The place where it would be is gone, and the rule has moved on.
    const isPastAsking = remedyFor(error) === 'fix' && rule.version !== push.target.ruleVersion;
    throw isPastAsking ? new ToolError('unknowable') : error;
  }
}

/** Gives the record, or `{skipped}` with the reason. */
async function writeRecord(ctx, delivery) {
  const { connector, api, push, rule, fax, withPdf, notTaken } = delivery;
  if (notTaken) return { skipped: notTaken };
  const { contactId = null, unmatched } = await matchContact(delivery);
  if (unmatched && fax && rule.unmatched === 'skip') return { skipped: unmatched };

  const content = await withCells(delivery);
  const record = unmatched ? 'task' : rule.record;
  const target = {
    record,
    contactId,
    destination: rule.destination,
    mapping: rule.columns,
    withPdf,
    ruleVersion: rule.version,
    writtenAt: ctx.clock.now(),
  };
  Object.assign(push, { record, target, notes: [...delivery.notes, unmatched].filter(Boolean) });
  try {
    const stages = { from: 'new', during: 'writing', canLook: Boolean(connector.find) };
    return await actOnce(ctx, delivery, stages, () => connector.write(api, target, content));
  } catch (error) {
    const canBeSettled = connector.find || connector.repeatable;
    throw error.unsure && !canBeSettled ? new ToolError('unknowable') : error;
  }
}

async function readPdf(ctx, { push, content: { marker } }) {
  try {
    const bytes = await faxPdf(ctx, systemCaller(push.userId), push.faxId);
    return { bytes, marker, name: `fax-${marker}.pdf` };
  } catch (error) {
    throw error.code === 'store_unavailable' ? new ToolError('file_unavailable') : error;
  }
}

/** Gives a note when the record has to make do with its link. */
async function attachPdf(ctx, delivery) {
  const { connector, api, push } = delivery;
  const pdf = await readPdf(ctx, delivery);
  if (pdf.bytes.length > TOOLS[push.tool].maxPdfBytes) return 'pdf_too_large';
  try {
    if (push.stage === 'attaching') {
      if (!connector.hasPdf) return 'pdf_unsure';
      if (await connector.hasPdf(api, push.target, pdf)) return null;
    }
    const stages = { from: 'written', during: 'attaching', canLook: Boolean(connector.hasPdf) };
    return await actOnce(ctx, delivery, stages, () => connector.attach(api, push.target, pdf));
  } catch (error) {
    if (['retry', 'reconnect'].includes(remedyFor(asToolError(error)))) throw error;
    return PDF_NOTES[error.code] ?? 'pdf_refused';
  }
}

/** Carries a push on from its saved stage. Gives the reason when the rule says to skip this fax. */
export async function writeToTool(ctx, planned) {
  const { push, connection } = planned;
  const connector = CONNECTORS[push.tool];
  const delivery = { ...planned, connector, api: await openApi(ctx, connection) };

  if (push.stage === 'new' || push.stage === 'writing') {
    const record = (await findEarlierWrite(delivery)) ?? (await writeRecord(ctx, delivery));
    if (record.skipped) return record.skipped;
    const siteUrl =
      ctx.settings.tools[push.tool]?.siteUrl ?? connector.siteUrl?.(connection.region);
    const written = {
      stage: 'written',
      target: { ...push.target, recordId: record.id ?? null },
      recordUrl: record.path ? siteUrl + record.path : null,
      notes: [...push.notes, record.note].filter(Boolean),
    };
    await saveProgress(ctx, delivery, written, 'push.written');
  }

  // The record may lie where an earlier version of the rule shared less.
  const mayAttach = delivery.withPdf && push.target.withPdf && !delivery.notTaken;
  const note = mayAttach && (await attachPdf(ctx, delivery));
  if (note) push.notes.push(note);
  return null;
}
