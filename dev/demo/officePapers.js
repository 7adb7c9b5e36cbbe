import {
  caption,
  centered,
  details,
  heading,
  letterhead,
  paragraph,
  table,
  title,
  totals,
} from './typeset.js';

const hearingNotice = (day) => ({
  from: '+15105550162',
  face: 'serif',
  expected: {
    category: 'legal',
    senderName: 'Superior Court of Bayview County',
    values: ['CV-26-04417', 'Rosa Delgado', 'Pinecrest Builders', day(54)],
  },
  pages: [
    [
      centered('SUPERIOR COURT OF BAYVIEW COUNTY', 'CIVIL DIVISION'),
      caption('ROSA DELGADO', 'PINECREST BUILDERS, LLC', 'CV-26-04417'),
      title('NOTICE OF HEARING', 'center'),
      paragraph('To all parties and their attorneys of record:'),
      paragraph(
        `Please take notice that the motion to compel discovery will be heard on ${day(54)} at 9:30 a.m. in Department 12. Any opposition must be filed and served no later than ${day(40)}.`,
      ),
      paragraph(`Dated: ${day(0)}`),
      paragraph('Clerk of the Court'),
    ],
  ],
});

const purchaseAgreement = (day) => ({
  from: '+16175550109',
  face: 'serif',
  expected: {
    category: 'contract',
    senderName: 'Harbor Title',
    values: ['Gordon Whitfield', 'Amara Nwosu', '14 Alder Road', '642,000', day(45)],
  },
  pages: [
    [
      letterhead('Harbor Title', '200 Wharf Street, Boston, MA 02110', 'center'),
      title('PURCHASE AGREEMENT', 'center'),
      paragraph(
        `This Agreement is made on ${day(-1)} by and between Gordon Whitfield ("Seller") and Amara Nwosu ("Buyer").`,
      ),
      heading('1. Property'),
      paragraph(
        'Seller agrees to sell the property located at 14 Alder Road, Newton, with its fixtures.',
      ),
      heading('2. Price'),
      paragraph(
        'The purchase price is $642,000. Buyer shall pay earnest money of $20,000 into escrow within three days.',
      ),
      heading('3. Closing'),
      paragraph(
        `Closing shall take place on or before ${day(45)} at the office of the escrow agent.`,
      ),
    ],
    [
      heading('4. Inspection'),
      paragraph('Buyer may have the property inspected within ten days, at her own cost.'),
      heading('5. Entire agreement'),
      paragraph(
        'This is the entire agreement of the parties, and only they can change it, in writing.',
      ),
      details({ Seller: '/s/ Gordon Whitfield', Buyer: '/s/ Amara Nwosu' }),
    ],
  ],
});

const subpoena = (day) => ({
  from: '+19165550135',
  face: 'serif',
  expected: {
    category: 'legal',
    values: ['26-CV-11892', 'Tidewater Freight', 'Leon Marsh', day(28)],
  },
  pages: [
    [
      centered('DISTRICT COURT OF SUTTER FALLS'),
      caption('TIDEWATER FREIGHT, INC.', 'LEON MARSH', '26-CV-11892'),
      title('SUBPOENA TO TESTIFY', 'center'),
      paragraph(
        `You are commanded to appear at 300 Court Street, Room 4, on ${day(28)} at 10:00 a.m. to testify in this action, and to bring the delivery logs for the past year.`,
      ),
      paragraph('If you do not obey this subpoena, the court may hold you in contempt.'),
      paragraph(`Issued: ${day(0)}`),
    ],
  ],
});

const reporterInvoice = (day) => ({
  from: '+14155550147',
  expected: {
    category: 'invoice',
    senderName: 'Verbatim Reporting Services',
    values: ['VR-3092', '918.75', day(15)],
  },
  pages: [
    [
      letterhead('Verbatim Reporting Services', '55 Sansome Street, San Francisco, CA 94104'),
      title('Invoice VR-3092'),
      details({ Client: 'Okafor & Lindqvist LLP', Date: day(0), 'Payment due': day(15) }, 1),
      table(
        ['Service', 'Units', 'Rate', 'Amount'],
        ['Transcript, original and one copy', '145', '$4.75', '$688.75'],
        ['Attendance, half day', '1', '$230.00', '$230.00'],
      ),
      totals({ 'Balance due': '$918.75' }),
    ],
  ],
});

export const officePapers = [hearingNotice, purchaseAgreement, reporterInvoice, subpoena];
