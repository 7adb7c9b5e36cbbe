import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { isPaidPlan } from '@faxwren/domain/pricing.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAppearance } from '../../features/Appearance/appearanceSlice';
import { selectIsVaultOn } from '../../features/Session/sessionSlice';
import { useApiKeysQuery } from '../../services/Developer/apiKeysApi';
import { useConnectionCount } from '../../services/Integrations/useConnectionCount';
import { formatDate, formatRetention, joinDetails } from '../../utils/format';

/** The Account screen's rows, by card. Each names the screen that it opens. */
export function useSettingGroups(account) {
  const { t } = useTranslation('account');
  const appearance = useSelector(selectAppearance);
  const isVaultOn = useSelector(selectIsVaultOn);
  const { connected, broken } = useConnectionCount();
  const activeKeys = useApiKeysQuery().data?.keys.filter(({ revokedAt }) => !revokedAt);

  const row = (screen, icon, subtitle) => ({
    screen,
    icon,
    title: t(`rows.${screen}.title`),
    subtitle: subtitle || t(`rows.${screen}.about`),
  });
  const counted = (screen, icon, count) =>
    row(screen, icon, count && t(`rows.${screen}.count`, { count }));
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
      counted('EmailToFax', 'mail-outline', account.registeredEmails.length),
      row('Integrations', 'git-network-outline', tools),
      counted('Developer', 'key-outline', activeKeys?.length),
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
