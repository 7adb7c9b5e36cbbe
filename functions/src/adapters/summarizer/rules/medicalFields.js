import { casedProse, field, KINDS, lines, NUMBER, prose } from './fieldKinds.js';
import { namedInBanner, namedUnder } from './people.js';
import { anyOf, isCapitalized, listOf, wordCount } from './text.js';
import { CREDENTIALS, DATE, PERSON } from './values.js';

const { count, date, identifier, moment, name, patient, person, words } = KINDS;
const CLINICIAN = '(physician|provider|doctor|clinician|practitioner|dentist|md)';
const STRENGTH = String.raw`\d[\d.,/-]* ?(?:mg|MG|mcg|MCG|g|mL|ml|ML|units?|IU|mEq|%)(?![a-z]|/d[lL])`;
const DOSING_VERB = '(?:Take|Apply|Inject|Inhale|Instill|Give|Use|TAKE) ';
const namedClinician = lines`^(?:.*(?: by|:) )?(${PERSON}?${CREDENTIALS})`;
const signingClinician = casedProse`(?:Sincerely|[Rr]egards|truly|Respectfully)[,.]? (${PERSON}?${CREDENTIALS})`;
const clinicianOnForm = namedUnder(/prescriber|provider|physician/i);
const DRUG_LINE = lines`^(?:R[xX]\W* |\d[.)] )?(?!${DOSING_VERB})(\p{Lu}[\p{L}/-]{3,}(?: [\p{L}()/-]+){0,3} ${STRENGTH}.*)`;

const drugLines = (page) => page.phrases.flatMap(({ text }) => text.match(DRUG_LINE)?.[1] ?? []);

const LAB_TEST = anyOf`panel, (lipid|metabolic|thyroid) profile, blood count, cbc, cmp, bmp, urinalysis, culture`;
const labTests = (page) =>
  page.phrases
    .map(({ text }) => text.replace(/^[\W\d]+|:$/g, ''))
    .filter((text) => LAB_TEST.test(text) && isCapitalized(text))
    .filter((text) => wordCount(text) <= 6 && !text.includes(':'));

export const MEDICAL = {
  patient: field(
    'Patient',
    patient,
    listOf`(patient|pt\.?)('?s)? (full |legal )?name, name of patient, patient|pt,
      (member|client|resident)( name)?`,
    namedUnder(/patient|member|^$/i),
    listOf`patient (information|details)$`,
    namedInBanner,
    casedProse`\b(?:RE|Re|Regarding|Subject): (?:[\w ]*[Rr]eferral(?: for| of|:| -)? |[Pp]atient:? )?(${PERSON}),? \(?(?:DOB|D\.O\.B|[Dd]ate of [Bb]irth|born)`,
    casedProse`\b(?:referring|refer|seeing|see|evaluate|saw|patient,?) (?:(?:my|our|your) patient,? )?(?!Dr)(${PERSON})`,
    casedProse`\bPatient,? (${PERSON}),? (?:is|was|has|an?) `,
    lines`^Services for (${PERSON})$`,
    lines`^(${PERSON}?),? \(?(?:MRN|DOB)\b`,
    listOf`for, re`,
  ),
  birthDate: field(
    'Date of birth',
    date,
    listOf`(patient('s)? )?(date of birth|d\.?[o0]\.?b|birth ?date|born)( ?/ ?(age|sex))*`,
    prose`\b(?:d\.?[o0]\.?b|date of birth|born(?: on)?)\W{1,3}(${DATE})`,
  ),
  recordNumber: field(
    'Record number',
    identifier,
    listOf`(patient )?mrn${NUMBER}?, (medical record|med\.? rec\.?|mr|record|chart)${NUMBER}, (patient|pt\.?)${NUMBER}`,
    prose`\bmrn\W{1,3}(\S+)`,
  ),
  provider: field(
    'Provider',
    person,
    clinicianOnForm,
    listOf`(attending|ordering|treating|rendering|requesting)( ${CLINICIAN})?, ${CLINICIAN}('s)?( name)?,
      (ordered|seen|(electronically )?signed|dictated|read) by, pathologist|radiologist|surgeon|author`,
    casedProse`[Ss]igned by (${PERSON}.{0,8})`,
    signingClinician,
    namedClinician,
  ),
  serviceDate: field(
    'Date of service',
    date,
    listOf`date of (service|visit|exam|examination|study|procedure|surgery|encounter|collection),
      (service|visit|exam|study|procedure|encounter|collection|sample|arrival) date, dos, (date )?(collected|performed)( on)?, (procedure|visit)(?=:)`,
  ),
  admitted: field(
    'Admitted',
    date,
    listOf`(date )?admitted( on)?, (admission|admit)( date)?, date of admission`,
  ),
  discharged: field(
    'Discharged',
    date,
    listOf`(date )?discharged( on)?, discharge( date)?, date of discharge`,
  ),
  exam: field(
    'Exam or procedure',
    words,
    listOf`(exam|study|procedure|operation)( type| performed| name)?(?= ?:), tests? (ordered|requested)`,
    lines`^((?:CTA?|MR[IA]?|XR|PET|X-RAY|ULTRASOUND) (?!.*(?:REPORT|RESULT|CENTER))[A-Z/, -]{4,})$`,
  ),
  tests: field('Tests', words, (page) => [...new Set(labTests(page))].join('; ')),
  accession: field('Accession number', identifier, listOf`accession${NUMBER}?, specimen${NUMBER}`),
  complaint: field(
    'Reason for visit',
    words,
    listOf`chief complaint, reason for (visit|admission|exam), (clinical )?indications?`,
  ),
  diagnosis: field(
    'Diagnosis',
    words,
    // A pathologist names the specimen first, as in "COLON, BIOPSY:", and the finding under it.
    lines`^(?:\w+ )?(?:Diagnosis|DIAGNOSIS):?\n+.*,.*:\n(.+(?:\n\p{Ll}.*)*)`,
    listOf`(final|discharge|primary|principal)( pathologic)? (diagnos[ie]s|dx), (\w+ )?diagnos[ie]s( codes?| ?/ ?icd.?10)?, dx, icd.?10( codes?)?`,
  ),
  impression: field(
    'Impression',
    words,
    listOf`(clinical )?impressions?, conclusions?, interpretation, assessment( (and|&) plan)?`,
  ),
  allergies: field('Allergies', words, listOf`(drug |known )?allergies`),
  insurance: field(
    'Insurance',
    name,
    listOf`(primary )?insurance( plan| carrier| company| name| provider)?, insurer|payer|payor|health plan`,
  ),
  memberId: field(
    'Member ID',
    identifier,
    listOf`(member|subscriber|insured('?s)?|insurance|medicare|medicaid)${NUMBER}+, ^(id|identification) ?(number|no|#)`,
  ),
  group: field('Group number', identifier, listOf`group${NUMBER}`),
  authorization: field(
    'Authorization',
    identifier,
    listOf`(prior )?(authorization|auth\.?)${NUMBER}?, referral${NUMBER}`,
  ),

  referredBy: field(
    'Referred by',
    name,
    listOf`(referring|requesting) ${CLINICIAN}('s)?( name)?, referred by|referral from|referrer, pcp|(primary care|ordering) ${CLINICIAN}`,
    namedUnder(/referring|requesting/i),
    signingClinician,
    listOf`${CLINICIAN}( name| signature)?, (electronically )?signed by`,
  ),
  referredTo: field(
    'Referred to',
    name,
    listOf`(referred|refer|referring|referral) to( ${CLINICIAN})?, (consulting|receiving) ${CLINICIAN}, specialist|consultant, specialty( requested)?`,
  ),
  reason: field(
    'Reason',
    words,
    listOf`reasons? for (the )?(referral|consult|consultation|request), referral reason, reason, clinical question,
      services? requested|requested services?`,
    prose`\b(?:referring|refer|referred|seeing|see|evaluate)\b.{0,110}? for (.{8,200})`,
  ),
  // A form prints every choice beside its box, so a priority counts only where it stands alone.
  priority: field(
    'Priority',
    words,
    prose`(?<!(?:routine|non|not).{0,40})\b(?:(?:priority|urgency)\W{1,3}|(?=urgent referral))(urgent|stat|emergent|asap)\b(?!.{0,40}routine)`,
    prose`\b(?:priority|urgency)\W{1,3}(routine)\b(?!.{0,40}(?:urgent|stat\b))`,
  ),
  appointment: field('Appointment', moment, listOf`(appointment|appt\.?)( date)?`),

  medication: field(
    'Medication',
    words,
    listOf`(medication|drug|medicine)( name| requested| prescribed)?( (and|&|/) strength)?, (prescribed|requested) (medication|drug)`,
    (page) => drugLines(page)[0],
  ),
  otherMedications: field('Also listed', words, (page) => drugLines(page).slice(1).join('; ')),
  directions: field(
    'Directions',
    words,
    listOf`sig|directions( for use)?, (dosage|dosing|patient)? ?instructions`,
    lines`^(${DOSING_VERB}(?:\d|one|two|a |to |ONE).*)`,
  ),
  quantity: field(
    'Quantity',
    count,
    listOf`(quantity|qty)( prescribed)?, dispense|disp`,
    lines`\b(?:Qty|QTY|[Qq]uantity|[Dd]isp(?:ense)?)[ .:#]{1,4}(\d.*)`,
  ),
  refills: field(
    'Refills',
    count,
    listOf`(number of |authorized )?refills?( authorized| remaining| allowed)?`,
    lines`\b(?:[Rr]efills?|REFILLS?)(?::| x) ?(.+)`,
    lines`\b(\d+) refills?\b`,
  ),
  prescriber: field(
    'Prescriber',
    person,
    clinicianOnForm,
    listOf`prescriber('s)?( name)?, prescribing ${CLINICIAN}, (prescribed|written|(electronically )?signed) by, ${CLINICIAN}( name)?`,
    namedClinician,
  ),
  rxNumber: field('Rx number', identifier, listOf`(rx|prescription)${NUMBER}`),
  pharmacy: field('Pharmacy', name, listOf`pharmacy( name)?(?= ?:)`),
};
