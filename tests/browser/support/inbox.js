import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { searchTermsOf } from '@faxwren/domain/inboxSearch.js';
import { purgeDate } from '@faxwren/domain/retention.js';
import { emulatorEnvironment, PROJECT_ID } from '../../../dev/launcher/addresses.js';
import { receivedFaxId } from '../../../functions/src/receiving/receivedFax.js';

/** OCR shares the processor with the emulators and every other test. */
export const SUMMARY_WAIT = { timeout: 90_000 };

export const SUBSCRIBER = { plan: 'paid', withNumber: true };

export const inboxRows = (page) => page.getByRole('button', { name: /\d pages?$/ });

export const faxCard = (page) => page.getByRole('group', { name: 'About this fax' });

export const drawnPage = (page, number) =>
  page.getByRole('img', { name: `Page ${number} of` }).locator('canvas');

let firestore;

function adminFirestore(stack) {
  Object.assign(process.env, emulatorEnvironment(stack));
  return (firestore ??= getFirestore(initializeApp({ projectId: PROJECT_ID }, 'inbox')));
}

/** A browser gets no pushes, so this stands for the account's phone. Gives its token. */
export async function addPhone(stack, { uid }) {
  const device = { userId: uid, token: `phone-${uid}`, platform: 'ios', updatedAt: new Date() };
  await adminFirestore(stack).doc(`pushTokens/${uid}_phone`).set(device);
  return device.token;
}

/** Fills an Inbox with summarized rows that have no pages, newest first. Gives their removal. */
export async function fillInbox(stack, { uid, number }, rows) {
  const db = adminFirestore(stack);
  const faxes = rows.map((row, age) => {
    const createdAt = new Date(Date.now() - (age + 1) * 3_600_000);
    const fax = {
      userId: uid,
      direction: 'in',
      status: 'received',
      remoteNumber: '+14155550126',
      localNumber: number,
      pageCount: 1,
      createdAt,
      purgeAt: purgeDate(createdAt, 365),
      readAt: null,
      triageStatus: 'done',
      category: 'invoice',
      senderName: 'Northfield',
      summary: `Invoice ${age + 1}.`,
      ...row,
    };
    const ref = db.doc(`faxes/${receivedFaxId({ ref: uid, receivedAt: createdAt })}`);
    return { ref, fields: { ...fax, searchTerms: searchTermsOf(fax) } };
  });

  async function inBatches(write) {
    for (let start = 0; start < faxes.length; start += 250) {
      const batch = db.batch();
      faxes.slice(start, start + 250).forEach((fax) => write(batch, fax));
      await batch.commit();
    }
  }
  await inBatches((batch, { ref, fields }) => batch.set(ref, fields));
  return () => inBatches((batch, { ref }) => batch.delete(ref));
}
