import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { isPaidPlan } from '@faxwren/domain/pricing.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../../features/Appearance/appearanceSlice';
import { selectIsVaultOn, selectUser } from '../../features/Session/sessionSlice';
import { useApiKeysQuery } from '../../services/Developer/apiKeysApi';
import { useEmailToFaxQuery } from '../../services/Email/emailApi';
import { useConnectionCount } from '../../services/Integrations/useConnectionCount';
import { formatDate, formatRetention, joinDetails } from '../../utils/format';

/** The Account screen's rows, by card. Each names the screen that it opens. */
export function useSettingGroups(account) {
  const { t } = useTranslation('account');
  const appearance = useSelector(selectAppearance);
  const isVaultOn = useSelector(selectIsVaultOn);
  const { connected, broken } = useConnectionCount();
  const emailToFax = useEmailToFaxQuery(useSelector(selectUser)?.emailVerified);
  const activeKeys = useApiKeysQuery().data?.keys.filter(({ revokedAt }) => !revokedAt);

  const row = (screen, icon, subtitle) => ({
    screen,
    icon,
    title: t(`rows.${screen}.title`),
    subtitle: subtitle || t(`rows.${screen}.about`),
  });
  const keys = activeKeys?.length && t('rows.Developer.count', { count: activeKeys.length });
  const noNumber = isPaidPlan(account.plan) && t('rows.NumberOrder.choose');
  const tools = joinDetails(
    connected && t('rows.Integrations.count', { count: connected }),
    broken && t('rows.Integrations.broken', { count: broken }),
  );
  const hipaaRows = [
    row('AuditLog', 'list-outline'),
    row(
      'Baa',
      'document-text-outline',
      account.baaSignedAt && t('rows.Baa.signed', { date: formatDate(account.baaSignedAt) }),
    ),
  ];

  return {
    faxing: [
      row(
        'NumberOrder',
        'call-outline',
        account.number ? formatFaxNumber(account.number) : noNumber,
      ),
      row('EmailToFax', 'mail-outline', emailToFax.data?.address),
      row('Integrations', 'git-network-outline', tools),
      row('Developer', 'key-outline', keys),
    ],
    safety: [
      row('Retention', 'archive-outline', formatRetention(account.retentionDays)),
      ...(account.plan === 'hipaa' ? hipaaRows : []),
      row('Security', 'lock-closed-outline', isVaultOn && t('rows.Security.vaultOn')),
    ],
    preferences: [
      row('SenderDetails', 'person-outline', account.senderName),
      row('Notifications', 'notifications-outline'),
      row('Appearance', 'contrast-outline', t(`appearance.names.${appearance}`)),
    ],
    records: [
      row('BillingHistory', 'receipt-outline'),
      row('ExportFaxes', 'download-outline'),
      { ...row('DeleteAccount', 'trash-outline'), tone: 'danger' },
    ],
  };
}
