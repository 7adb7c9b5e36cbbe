import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { t } from 'i18next';

export const CATEGORY_LOOKS = {
  referral: { tone: 'info', icon: 'medkit-outline' },
  medical_record: { tone: 'info', icon: 'pulse-outline' },
  prescription: { tone: 'danger', icon: 'bandage-outline' },
  invoice: { tone: 'warning', icon: 'receipt-outline' },
  contract: { tone: 'success', icon: 'document-text-outline' },
  legal: { tone: 'neutral', icon: 'briefcase-outline' },
  other: { tone: 'neutral', icon: 'document-outline' },
};

export const lookOf = (fax) => CATEGORY_LOOKS[fax.category ?? 'other'];

/** The `name` that a fax goes by, and its `number` where that says something more. */
export function senderOf({ senderName, remoteNumber }) {
  const number = remoteNumber ? formatFaxNumber(remoteNumber) : t('inbox:unknownSender');
  return senderName ? { name: senderName, number } : { name: number };
}
