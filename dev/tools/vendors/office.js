// The made-up office that every stand-in belongs to.

export const OFFICE = 'Cedar Clinic';

export const PEOPLE = [
  { id: 11, name: 'Dana Whitfield' },
  { id: 12, name: 'Marcus Lee' },
  { id: 13, name: 'Priya Raman' },
];

/** The last two share one fax line. */
export const CONTACTS = [
  { id: 21, name: 'Lakeside Cardiology', fax: '(312) 555-0188' },
  { id: 22, name: 'Northfield Supply', fax: '+1 415.555.0126' },
  { id: 23, name: 'Ana Ortiz, Harbor Title', fax: '617-555-0109' },
  { id: 24, name: 'Ben Cho, Harbor Title', fax: '6175550109' },
];

export const contactsMatching = (digits) =>
  CONTACTS.filter(({ fax }) => fax.replace(/\D/g, '').includes(digits));

export const nameOf = (items, id) => items.find((item) => String(item.id) === String(id))?.name;
