import { writesRows } from '@faxwren/domain/integrations/tools.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, toast, useConfirm } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsWide } from '../../../hooks/useIsWide';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import {
  useDeletePushRuleMutation,
  useSavePushRuleMutation,
} from '../../../services/Integrations/pushesApi';
import { SubFrame } from '../SubFrame';
import { useIsRoomy } from '../useIsRoomy';
import { aboutTool, reasonOf } from '../wording';
import { Columns } from './Columns';
import { Preview } from './Preview';
import { newRuleValues, ruleFormSchema, valuesForTool, valuesOfRule } from './ruleForm';
import { WhatIsShared } from './WhatIsShared';
import { WhereTheyGo } from './WhereTheyGo';
import { WhichFaxes } from './WhichFaxes';

function useDeleteAction(rule, onDeleted) {
  const { t } = useTranslation('integrations');
  const confirm = useConfirm();
  const [deleteRule, { isLoading, isSuccess }] = useToastedMutation(
    useDeletePushRuleMutation(),
    t('editor.deleted'),
  );

  async function onPress() {
    const isSure = await confirm({
      icon: 'trash-outline',
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage', aboutTool(rule)),
      confirmLabel: t('delete'),
      destructive: true,
    });
    if (isSure && !(await deleteRule({ ruleId: rule.id })).error) onDeleted();
  }
  return (
    rule && {
      icon: 'trash-outline',
      label: t('editor.delete'),
      variant: 'secondary',
      disabled: isLoading || isSuccess,
      onPress,
    }
  );
}

/** Edits `rule`, or makes a new one that starts out on `firstConnection`. */
export function RuleEditor({ rule, firstConnection, connections }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isRoomy = useIsRoomy();
  const [requestId] = useState(usePorts().newId);
  const [saveRule, saving] = useSavePushRuleMutation();
  const deleteAction = useDeleteAction(rule, () => navigation.popTo('Integrations'));
  const { control, watch, reset, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(ruleFormSchema),
    defaultValues: rule ? valuesOfRule(rule) : newRuleValues(firstConnection),
  });
  const values = watch();
  const connection = connections.find(({ id }) => id === values.connectionId) ?? firstConnection;
  const part = { control, connection };

  useDiscardGuard(formState.isDirty && !saving.isSuccess && !deleteAction?.disabled);
  // Only after a render without the guard can the screen be left unasked.
  useEffect(() => {
    if (saving.isSuccess) navigation.popTo('Integrations');
  }, [saving.isSuccess, navigation]);

  const save = handleSubmit(async (checked) => {
    const { data } = await saveRule({ rule: checked, ruleId: rule?.id, requestId });
    if (data) toast.success(t('editor.saved'));
  });
  const trouble =
    Object.keys(formState.errors).length > 0 ? t('editor.incomplete') : saving.error?.message;

  return (
    <SubFrame
      width="wide"
      title={t(rule ? 'rules.editTitle' : 'rules.new')}
      subtitle={t('editor.subtitle')}
      action={deleteAction}
      footer={
        <View className={`gap-3 ${isWide ? 'flex-row items-center' : 'flex-col-reverse'}`}>
          <Button
            label={t('editor.save')}
            className="min-w-56"
            busy={saving.isLoading}
            onPress={save}
          />
          {trouble && <Notice tone="danger" message={trouble} className={isWide ? 'flex-1' : ''} />}
        </View>
      }
    >
      {rule?.problem && (
        <Notice tone="danger" message={reasonOf(rule.problem.code, { ...rule, ...rule.problem })} />
      )}
      <View className={isRoomy ? 'flex-row items-start gap-5' : 'gap-3'}>
        <View className={`gap-3 ${isRoomy ? 'flex-1' : ''}`}>
          <WhichFaxes control={control} />
          <WhereTheyGo
            {...part}
            connections={connections}
            onConnection={(chosen) =>
              reset({ ...values, ...valuesForTool(chosen) }, { keepDefaultValues: true })
            }
            onMove={() => setValue('columns', {})}
          />
          <WhatIsShared {...part} />
          {writesRows(connection.tool) && <Columns {...part} />}
        </View>
        <View className={isRoomy ? 'top-4 w-[370px] web:sticky' : ''}>
          <Preview values={values} connection={connection} />
        </View>
      </View>
    </SubFrame>
  );
}
