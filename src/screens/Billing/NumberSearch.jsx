import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { numberSearchSchema } from '@faxwren/domain/numberSearch.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  ChoiceCard,
  ChoiceGroup,
  EmptyState,
  ErrorState,
  FormField,
  InnerFrame,
  SkeletonList,
  TextButton,
  useConfirm,
} from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import {
  useOrderNumberMutation,
  useSearchNumbersMutation,
} from '../../services/Billing/billingApi';

const threeDigits = (text) => text.replace(/\D/g, '').slice(0, 3);

export function NumberSearch() {
  const { t } = useTranslation('billing');
  const confirm = useConfirm();
  const [searchNumbers, found] = useSearchNumbersMutation();
  const [orderNumber, { isLoading: isOrdering }] = useToastedMutation(useOrderNumberMutation());
  const [chosen, setChosen] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(numberSearchSchema),
    defaultValues: { areaCode: '' },
  });
  const numbers = found.data?.numbers;

  const search = handleSubmit((input) => {
    Keyboard.dismiss();
    setChosen(null);
    searchNumbers(input);
  });

  async function order() {
    const isSure = await confirm({
      icon: 'call-outline',
      title: t('number.confirmTitle', { number: formatFaxNumber(chosen) }),
      message: t('number.confirmMessage'),
      confirmLabel: t('number.confirm'),
    });
    if (!isSure) return;
    const { error } = await orderNumber({ e164: chosen });
    if (error?.code === 'number_taken') await search();
  }

  return (
    <InnerFrame
      title={t('number.title')}
      footer={
        chosen && (
          <Button
            label={t('number.choose', { number: formatFaxNumber(chosen) })}
            busy={isOrdering}
            onPress={order}
          />
        )
      }
    >
      <FormField
        control={control}
        name="areaCode"
        label={t('number.areaCode')}
        placeholder={t('number.areaCodeExample')}
        inputMode="numeric"
        enterKeyHint="search"
        format={threeDigits}
        onSubmitEditing={search}
        trailing={
          <TextButton label={t('search')} icon="search" className="px-3" onPress={search} />
        }
      />
      {found.isUninitialized && (
        <EmptyState
          icon="call-outline"
          title={t('number.introTitle')}
          message={t('number.introMessage')}
        />
      )}
      {found.isLoading && <SkeletonList />}
      {found.isError && <ErrorState error={found.error} onRetry={search} />}
      {numbers?.length === 0 && (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('number.noneTitle', found.originalArgs)}
          message={t('number.noneMessage')}
        />
      )}
      {numbers?.length > 0 && (
        <ChoiceGroup label={t('number.available')}>
          {numbers.map((e164) => (
            <ChoiceCard
              key={e164}
              title={formatFaxNumber(e164)}
              selected={e164 === chosen}
              onPress={() => setChosen(e164)}
            />
          ))}
        </ChoiceGroup>
      )}
    </InnerFrame>
  );
}
