import { useTranslation } from 'react-i18next';
import { Notice, QueryState, TextButton, toast } from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useRestorePurchasesMutation } from '../../services/Billing/billingApi';

/** The products query's states. A build with no store says so, with nothing to retry. */
export function StoreState({ products, children }) {
  const { t } = useTranslation('billing');
  if (products.error?.code === 'purchases_unavailable') {
    return <Notice title={products.error.message} message={t('noStoreAdvice')} />;
  }
  return (
    <QueryState query={products} rows={3}>
      {children}
    </QueryState>
  );
}

export function PurchaseProblem({ error }) {
  if (!error) return null;
  return (
    <Notice
      tone={error.code === 'purchase_canceled' ? 'neutral' : 'danger'}
      message={error.message}
    />
  );
}

export function RestoreButton({ onRestored }) {
  const { t } = useTranslation('billing');
  const [restore, { isLoading }] = useToastedMutation(useRestorePurchasesMutation());

  async function onPress() {
    const { data, error } = await restore();
    if (error) return;
    toast.success(t('restored', { count: data.restored }));
    onRestored();
  }
  return (
    <TextButton label={t('restore')} busy={isLoading} onPress={onPress} className="self-center" />
  );
}
