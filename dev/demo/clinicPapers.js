import {
  coverSheet,
  details,
  heading,
  letterhead,
  paragraph,
  table,
  title,
  totals,
} from './typeset.js';

// Each paper takes `day(n)`, the date n days after it was faxed, and lists what a reader should find.

const referral = (day) => ({
  from: '+13125550188',
  expected: {
    category: 'referral',
    senderName: 'Lakeside Family Medicine',
    values: ['Marisol Vega', '04/17/1961', 'Priya Raman', 'Urgent', 'BRH48201773'],
  },
  pages: [
    coverSheet({
      sender: 'Lakeside Family Medicine',
      contact: '410 Shore Drive, Chicago, IL 60611   Phone (312) 555-0187',
      To: 'Alder Street Clinic, Intake',
      From: 'Priya Raman, MD',
      Date: day(0),
      Pages: '2, including cover',
      message: 'Please call the patient this week to book a visit.',
    }),
    [
      letterhead('Lakeside Family Medicine', '410 Shore Drive, Chicago, IL 60611'),
      title('Specialist Referral'),
      details({
        Patient: 'Marisol Vega',
        'Date of birth': '04/17/1961',
        Phone: '(312) 555-0164',
        'Referral date': day(0),
        Insurance: 'Blue Ridge Health',
        'Member ID': 'BRH48201773',
        'Referring provider': 'Priya Raman, MD',
        Priority: 'Urgent',
      }),
      heading('Reason for referral'),
      paragraph(
        'Echocardiogram for a new systolic murmur and shortness of breath on exertion. Symptoms began three weeks ago and are getting worse. The resting ECG shows sinus rhythm.',
      ),
      heading('Enclosed'),
      paragraph('The latest office note and ECG will follow by separate fax.'),
    ],
  ],
});

const prescription = (day) => ({
  from: '+16175550152',
  expected: {
    category: 'prescription',
    senderName: 'Maple Corner Pharmacy',
    values: ['Walter Brandt', 'Atorvastatin 20 mg', '90', '6620417'],
  },
  pages: [
    [
      letterhead('Maple Corner Pharmacy', '88 Maple Avenue, Boston, MA 02118', 'center'),
      title('REFILL REQUEST', 'center'),
      details({
        Patient: 'Walter Brandt',
        DOB: '11/02/1954',
        Prescriber: 'Helen Cho, MD',
        Date: day(0),
      }),
      details(
        {
          'Rx number': '6620417',
          Medication: 'Atorvastatin 20 mg tablet',
          Sig: 'Take 1 tablet by mouth at bedtime',
          Quantity: '90',
          'Last filled': day(-84),
        },
        1,
      ),
      paragraph('The patient has no refills left. Please sign below and fax this page back to us.'),
      paragraph('Prescriber signature: ______________________________'),
    ],
  ],
});

const labReport = (day) => ({
  from: '+17815550119',
  expected: {
    category: 'medical_record',
    senderName: 'Granite Bay Laboratories',
    values: ['Naomi Feldman', '08/29/1978', '5530182', 'Helen Cho'],
  },
  pages: [
    [
      letterhead('Granite Bay Laboratories', '27 Quarry Road, Quincy, MA 02169'),
      title('Laboratory Report'),
      details({
        Patient: 'Naomi Feldman',
        DOB: '08/29/1978',
        MRN: '5530182',
        Collected: day(-1),
        'Ordering provider': 'Helen Cho, MD',
      }),
      table(
        ['Test', 'Result', 'Flag', 'Reference range'],
        ['Hemoglobin (g/dL)', '10.8', 'Low', '12.0 - 15.5'],
        ['Hematocrit (%)', '33.1', 'Low', '36.0 - 46.0'],
        ['Platelets (K/uL)', '312', '', '150 - 400'],
        ['Ferritin (ng/mL)', '9', 'Low', '15 - 150'],
        ['Glucose (mg/dL)', '91', '', '70 - 99'],
      ),
      heading('Interpretation'),
      paragraph('Consistent with mild iron deficiency anemia. Repeat the panel in eight weeks.'),
    ],
  ],
});

const invoice = (day) => ({
  from: '+14155550126',
  expected: {
    category: 'invoice',
    senderName: 'Northfield Supply',
    values: ['20418', '1,284.50', day(30)],
  },
  pages: [
    [
      letterhead('Northfield Supply', '1900 Canal Street, Oakland, CA 94607'),
      title('INVOICE'),
      details({
        'Bill to': 'Alder Street Clinic',
        'Invoice number': '20418',
        'Account number': 'AS-7731',
        'Invoice date': day(0),
        Terms: 'Net 30',
        'Due date': day(30),
      }),
      table(
        ['Description', 'Quantity', 'Unit price', 'Amount'],
        ['Nitrile exam gloves, case', '6', '$84.00', '$504.00'],
        ['Exam table paper, 12 rolls', '8', '$46.50', '$372.00'],
        ['Surface wipes, case', '4', '$81.00', '$324.00'],
      ),
      totals({ Subtotal: '$1,200.00', Shipping: '$84.50', 'Total due': '$1,284.50' }),
      paragraph('Thank you for your business.'),
    ],
  ],
});

const referralLetter = (day) => ({
  from: '+15085550171',
  face: 'serif',
  expected: {
    category: 'referral',
    senderName: 'Cedar Hill Pediatrics',
    values: ['Owen Castellano', '06/12/2016', 'Samuel Adeyemi'],
  },
  pages: [
    [
      letterhead('Cedar Hill Pediatrics', '5 Orchard Lane, Worcester, MA 01609', 'center'),
      paragraph(day(0)),
      paragraph('Re: Owen Castellano, DOB 06/12/2016'),
      paragraph('Dear Dr. Cho,'),
      paragraph(
        'I am referring Owen to you for assessment of wheezing at night that has not settled with an inhaler. He has missed nine days of school this term. His chest was clear today, and he is growing well.',
      ),
      paragraph('Thank you for seeing him. His parents would prefer an afternoon visit.'),
      paragraph('Sincerely,\nSamuel Adeyemi, MD'),
    ],
  ],
});

const buildingNotice = (day) => ({
  from: null,
  expected: { category: 'other', values: [day(0)] },
  pages: [
    [
      title('NOTICE TO ALL SUITES', 'center'),
      details({ Date: day(0) }),
      paragraph(
        `The water will be off on ${day(9)} from 7 to 9 in the morning while a valve is replaced. The elevators and the parking garage are not affected.`,
      ),
    ],
  ],
});

export const clinicPapers = [
  referral,
  invoice,
  prescription,
  labReport,
  referralLetter,
  buildingNotice,
];
