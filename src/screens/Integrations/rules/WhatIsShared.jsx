import { isUnderHipaa, optInsOf } from '@faxwren/domain/integrations/rules.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Notice, Switch } from '../../../components';
import { useAccountQuery } from '../../../services/Account/accountApi';
import { BaaStatement } from '../connections/BaaStatement';
import { aboutTool } from '../wording';
import { toggled } from './ruleForm';
import { Step } from './Step';
import { useMaySeeDetails } from './useShared';

export function WhatIsShared({ control, connection }) {
  const { t } = useTranslation('integrations');
  const { data: account } = useAccountQuery();
  const { field: include } = useController({ control, name: 'include' });
  const isAllowed = useMaySeeDetails(connection);
  const words = aboutTool(connection);

  return (
    <Step number={3} title={t('editor.what')}>
      <Notice
        tone="success"
        icon="lock-closed"
        title={t('editor.always')}
        message={t('editor.alwaysHint')}
      />
      {account && isUnderHipaa(account) && (
        <Card inset>
          <BaaStatement connection={connection} />
        </Card>
      )}
      <View className="gap-2">
        {optInsOf(connection.tool).map((optIn) => {
          const isOn = include.value.includes(optIn);
          return (
            <Switch
              key={optIn}
              label={t(`editor.optIns.${optIn}`)}
              hint={t(`editor.optInHints.${optIn}`, words)}
              value={isOn}
              disabled={!isAllowed && !isOn}
              onChange={() => include.onChange(toggled(include.value, optIn))}
            />
          );
        })}
      </View>
      {include.value.length > 0 && <Notice tone="warning" message={t('editor.copies', words)} />}
    </Step>
  );
}
