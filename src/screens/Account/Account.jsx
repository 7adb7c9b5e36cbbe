import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  Icon,
  OfflineBanner,
  QueryState,
  SettingRow,
  TabFrame,
  Text,
} from '../../components';
import { usePorts } from '../../context/PortsContext';
import { selectUser } from '../../features/Session/sessionSlice';
import { useSignOut } from '../../features/Session/useSignOut';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { useAccountQuery } from '../../services/Account/accountApi';
import { NumberReleaseNotice } from '../Billing/NumberReleaseNotice';
import { BalanceHero } from './BalanceHero';
import { useSettingGroups } from './useSettingGroups';

const OPERATOR_LINKS = {
  supportUrl: 'help-buoy-outline',
  termsUrl: 'reader-outline',
  privacyUrl: 'eye-off-outline',
};

function OperatorLinks() {
  const { t } = useTranslation('account');
  const { config, links } = usePorts();
  return (
    <Card divided>
      {Object.entries(OPERATOR_LINKS).map(([name, icon]) => (
        <SettingRow
          key={name}
          icon={icon}
          tone="neutral"
          title={t(`links.${name}`)}
          trailing={<Icon name="open-outline" size={18} tone="muted" />}
          onPress={() => links.open(config[name])}
        />
      ))}
    </Card>
  );
}

function Settings({ account, open }) {
  const isWide = useIsWide();
  const { faxing, safety, preferences, records } = useSettingGroups(account);
  const column = `gap-3 ${isWide ? 'flex-1' : ''}`;
  const cardOf = (rows) => (
    <Card divided>
      {rows.map(({ screen, ...row }) => (
        <SettingRow key={screen} {...row} onPress={() => open(screen)} />
      ))}
    </Card>
  );

  return (
    <View className={`gap-3 ${isWide ? 'flex-row' : ''}`}>
      <View className={column}>
        <BalanceHero
          account={account}
          onBuyCredits={() => open('BuyCredits')}
          onPlans={() => open('Plans')}
        />
        <NumberReleaseNotice account={account} onKeep={() => open('Plans')} />
        {cardOf(faxing)}
        {cardOf(safety)}
      </View>
      <View className={column}>
        {cardOf(preferences)}
        <OperatorLinks />
        {cardOf(records)}
      </View>
    </View>
  );
}

export function Account({ navigation }) {
  const { t } = useTranslation('account');
  const accountQuery = useAccountQuery();
  const isOnline = useIsOnline();
  const user = useSelector(selectUser);
  const signOut = useSignOut();
  return (
    <TabFrame title={t('title')} subtitle={t('subtitle')}>
      {!isOnline && <OfflineBanner />}
      <QueryState query={accountQuery} rows={6}>
        {(account) => account && <Settings account={account} open={navigation.navigate} />}
      </QueryState>
      <View className="mt-1 w-full max-w-[400px] gap-2 self-center">
        <Button label={t('signOut')} icon="log-out-outline" variant="secondary" onPress={signOut} />
        <Text variant="caption" tone="muted" className="text-center">
          {t('signedInAs', { email: user?.email })}
        </Text>
      </View>
    </TabFrame>
  );
}
