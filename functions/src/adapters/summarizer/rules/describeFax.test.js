import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { triageResultSchema } from '@faxwren/domain/triage.js';
import { layOut } from '../ocr/layout.js';
import { describeFax, saysEnough } from './describeFax.js';
import { essenceOf } from './text.js';

/** A page as OCR would find this text. A word that ends in "?" was barely legible. */
function page(text, top = 200) {
  const words = text.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word.replace(/\?$/, ''),
      confidence: word.endsWith('?') ? 35 : 90,
      left: index * 13,
      right: (index + word.length) * 13,
      top: top + row * 40,
      bottom: top + row * 40 + 22,
    })),
  );
  return layOut(words, { width: 1700, height: 2200 });
}

function read(...texts) {
  const { fields, ...result } = describeFax(texts.map((text) => page(text)));
  return {
    ...result,
    fields: Object.fromEntries(fields.map(({ label, value }) => [label, value])),
  };
}

const COVER = `
  FAX COVER SHEET
  To: Intake desk         From: Harbor Title
  Date: 01/09/2027        Pages: 2`;

const INVOICE = `
  Bright Spark Electric            INVOICE
  8 Volt Lane

  lnvoice #      Date              Due Date
  10-5521        Dec 18, 2026      Jan 17, 2027

  Item                             Total
  Panel upgrade                    $1,680.00
  Materials                        $320.15

                 Subtotal          $2,000.15
                 Tolal             $2,140.16`;

describe('finds the category, sender and key fields of', () => {
  test('an invoice with values under their labels, and misread labels', () => {
    expect(read(INVOICE)).toEqual({
      category: 'invoice',
      senderName: 'Bright Spark Electric',
      summary: 'Invoice 10-5521 for $2,140.16, due Jan 17, 2027.',
      fields: {
        'Invoice number': '10-5521',
        Date: 'Dec 18, 2026',
        'Due date': 'Jan 17, 2027',
        Total: '$2,140.16',
      },
    });
  });

  test('a referral written as a letter', () => {
    const letter = `
      EASTGATE DENTAL
      402 Pine Ave

      Dear Dr. Novak,
      I would like to refer my patient, Hannah Liu, for extraction of two
      wisdom teeth. Please contact the patient to arrange a visit.
      Sincerely,
      Marcus Reid, DDS`;
    expect(read(letter)).toMatchObject({
      category: 'referral',
      senderName: 'Eastgate Dental',
      fields: {
        Patient: 'Hannah Liu',
        Reason: 'extraction of two wisdom teeth',
        'Referred by': 'Marcus Reid, DDS',
      },
    });
  });

  test("a specialist's reply, which is no referral and no prescription", () => {
    const reply = `
      RE: Frank Russo DOB: 10/01/1950 MRN: 88213
      Thank you for referring this patient. He denies chest pain.
      He takes a 5 mg tablet twice a day, and has refills.
      Impression: Atrial fibrillation. Follow up in June.`;
    expect(read(reply)).toMatchObject({
      category: 'medical_record',
      fields: {
        Patient: 'Frank Russo',
        'Date of birth': '10/01/1950',
        'Record number': '88213',
        Impression: 'Atrial fibrillation',
      },
    });
  });

  test('a prescription for two drugs', () => {
    const pad = `
      Sandra Leigh, FNP
      45 Court Street

      Patient: Marcus Bell      Date: 1/7/27
      1. Albuterol 90 mcg inhaler
      Sig: Inhale 2 puffs as needed
      Qty: 1 Refills: 2
      2. Prednisone 20 mg tablets`;
    expect(read(pad)).toMatchObject({
      category: 'prescription',
      senderName: 'Sandra Leigh, FNP',
      fields: {
        Medication: 'Albuterol 90 mcg inhaler',
        Quantity: '1',
        Refills: '2',
        'Also listed': 'Prednisone 20 mg tablets',
      },
    });
  });

  test('a court paper about an agreement', () => {
    const motion = `
      UNITED STATES DISTRICT COURT

      ORION LOGISTICS, INC., a Delaware
      corporation,
              Plaintiff,                   Case No. 3:26-cv-01482
        vs.
      DANA KOWALSKI,                       MOTION TO ENFORCE AGREEMENT
              Defendant.`;
    expect(read(motion)).toMatchObject({
      category: 'legal',
      fields: {
        'Case number': '3:26-cv-01482',
        Plaintiff: 'Orion Logistics, Inc.',
        Defendant: 'Dana Kowalski',
      },
    });
  });

  test('a lease whose facts are in its sentences', () => {
    const lease = `
      RESIDENTIAL LEASE

      This lease is made January 1, 2027 between WILLOW CREEK HOMES, LLC
      ("Landlord") and Jamal Carter ("Tenant"). Tenant shall pay rent of
      $1,850.00 a month, and a late fee of $50.`;
    expect(read(lease)).toMatchObject({
      category: 'contract',
      summary:
        'Residential lease between Willow Creek Homes, LLC and Jamal Carter, effective January 1, 2027. Rent $1,850.00.',
    });
  });
});

describe('tells people apart', () => {
  test('by the heading over their column', () => {
    const request = `
      REFILL REQUEST
      PRESCRIBER                      PATIENT
      Name: Bryce Olsen               First name: Rosa
      Phone: 555-0188                 Last name: Delgado`;
    expect(read(request).fields).toMatchObject({
      Patient: 'Rosa Delgado',
      Prescriber: 'Bryce Olsen',
    });
  });

  test("in a chart's banner, and as a letter's writer and not its reader", () => {
    const letter = `
      Susan Albright, MD
      Tamika Rowe       MRN: 7730215       DOB: 04/17/1989
      Dear Dr. Albright,
      Thank you for referring her. She denies fever.
      Assessment: Essential tremor.
      Sincerely,
      Priya Raman, MD`;
    expect(read(letter)).toMatchObject({
      summary: 'Clinical letter for Tamika Rowe. Impression: Essential tremor.',
      fields: { Provider: 'Priya Raman, MD' },
    });
  });
});

test.each([
  [
    'EXPLANATION OF BENEFITS\nTHIS IS NOT A BILL\nPatient: Luis Arriaga\nYou owe: $64.00',
    'Explanation of benefits for Luis Arriaga. Amount due $64.00.',
  ],
  [
    'Prairie Bank\n100 Elm Street\n\nSAVINGS STATEMENT\n\nOda Ferrer\n19 Birch Lane\nEnding balance   $9.50',
    'Savings statement for Oda Ferrer. Balance $9.50.',
  ],
  [
    'PATHOLOGY REPORT\nDiagnosis\nCOLON, BIOPSY:\nTubular adenoma.',
    'Pathology report. Diagnosis: Tubular adenoma.',
  ],
  [
    'INVOICE\nInvoice Number Due Date\n10-5521        5/30/26\n\n\nTotal due by 5/30/26     $96.20',
    'Invoice 10-5521 for $96.20, due 5/30/26.',
  ],
  [
    'LOAN APPLICATION\nSection 1: Borrower Information\nName: Al Ruiz\nBorn\n02/19/1985',
    'Loan application for Al Ruiz.',
  ],
  [
    'CANYON CLINIC - RADIOLOGY REPORT\nPatient: Theo Marsh\nConclusion: No fracture.',
    'Radiology report for Theo Marsh. Impression: No fracture.',
  ],
  ['INVOICE\nTotal   $2, 071. 00', 'Invoice for $2,071.00.'],
  [
    'I hope this letter finds you well, Your policy will expire in March.',
    'Your policy will expire in March.',
  ],
])('summarizes %j', (text, summary) => {
  expect(read(text).summary).toBe(summary);
});

test.each([
  ['INVOICE\nPO Box 418\nTotal $5.00', 'Box'],
  ['County Tax 8%\nTotal $5.00', 'Tax'],
  ['REFERRAL\nDiagnosis / Reason for referral\nEar pain\n\n\nUrgent   Routine', 'Urgent'],
])('takes no field of %j from %j', (text, stray) => {
  const values = Object.values(read(text).fields);
  expect(values).toHaveLength(1);
  expect(values[0]).not.toContain(stray);
});

test.each([
  'Lunch is at noon on Friday. Bring the invoice if you have it.',
  'ACCOUNT STATEMENT\nBeginning balance   $90.00\nWithdrawals   $10.00\nTotal   $80.00',
  'REQUEST FOR MEDICAL RECORDS\nPatient: Alan Briggs\nDOB: 06/06/1966',
])('says "other" of %j', (text) => {
  expect(read(text).category).toBe('other');
});

test("looks past a cover sheet, and takes the sender from it but not the paper's date", () => {
  expect(saysEnough([page(COVER)])).toBe(false);
  expect(saysEnough([page(COVER), page(INVOICE)])).toBe(true);
  expect(read(COVER, INVOICE)).toMatchObject({
    category: 'invoice',
    senderName: 'Harbor Title',
    fields: { Date: 'Dec 18, 2026' },
  });
});

test("the sending machine's line names a sender, and its date is not the paper's", () => {
  const note = page(
    '01/09/2027 14:20    OAK STREET DELI    P.01\n\n\nYour order is ready at the counter.',
    20,
  );
  expect(describeFax([note])).toMatchObject({ senderName: 'Oak Street Deli', fields: [] });
});

test('leaves out a dose that it could barely read', () => {
  const result = read('PRESCRIPTION\nPatient: Juan Morales\nDrug: Lisinopril 16mg? tablets');
  expect(result.category).toBe('prescription');
  expect(JSON.stringify(result)).not.toContain('16');
});

test('calls a referral urgent only when that is the one choice shown', () => {
  const summaryWith = (priority) =>
    read(`REFERRAL FORM\nPatient: Ann Lee\nPriority: ${priority}`).summary;
  expect(summaryWith('Urgent')).toBe('Urgent referral of Ann Lee.');
  for (const unclear of ['Urgent Routine', 'Routine Urgent', 'Non-urgent']) {
    expect(summaryWith(unclear)).toBe('Referral of Ann Lee.');
  }
});

test('whatever is on a page, the result is valid and holds only values from it', () => {
  const token = fc.oneof(
    fc.constantFrom(
      ...`${COVER} ${INVOICE}`.split(/\s+/),
      'Patient:',
      'Plaintiff,',
      'between',
      'Sig:',
      '\n',
      '\n',
      '\n\n',
      '    ',
    ),
    fc.string({ maxLength: 8 }),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 80, size: 'max' }), (tokens) => {
      const scanned = page(tokens.join(' ').replace(/lnvoice|Tolal/g, 'Invoice'));
      const { fields } = triageResultSchema.parse(describeFax([scanned]));
      fields.forEach(({ value }) => expect(essenceOf(scanned.text)).toContain(essenceOf(value)));
    }),
    { seed: 7, numRuns: 300 },
  );
});
