import { useTranslation } from 'react-i18next';
import { Checkbox, useConfirm } from '../../../components';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import { useStateToolBaaMutation } from '../../../services/Integrations/connectionsApi';
import { formatDate } from '../../../utils/format';
import { aboutTool } from '../wording';

export function BaaStatement({ connection }) {
  const { t } = useTranslation('integrations');
  const confirm = useConfirm();
  const [stateBaa, { isLoading }] = useToastedMutation(useStateToolBaaMutation());
  const { id, baaStatedAt } = connection;

  async function change(held) {
    const verb = held ? 'state' : 'withdraw';
    const question = {
      icon: 'shield-checkmark-outline',
      title: t(`baa.${verb}Title`),
      message: t(`baa.${verb}Message`, aboutTool(connection)),
      confirmLabel: t(`baa.${verb}`),
    };
    if (await confirm(question)) await stateBaa({ connectionId: id, held });
  }

  return (
    <Checkbox
      label={t('baa.label', aboutTool(connection))}
      hint={baaStatedAt ? t('baa.stated', { date: formatDate(baaStatedAt) }) : t('baa.needed')}
      value={Boolean(baaStatedAt)}
      disabled={isLoading}
      onChange={change}
    />
  );
}
