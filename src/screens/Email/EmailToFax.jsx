import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  Hero,
  InnerFrame,
  Notice,
  QueryState,
  SettingRow,
  Text,
} from '../../components';
import { selectUser } from '../../features/Session/sessionSlice';
import { useCopy } from '../../hooks/useCopy';
import { useEmailToFaxQuery } from '../../services/Email/emailApi';
import { RegisteredAddresses } from './RegisteredAddresses';

const STEP_ICONS = {
  subject: 'keypad-outline',
  attach: 'attach-outline',
  confirm: 'checkmark-done-outline',
};

function AddressHero({ address }) {
  const { t } = useTranslation('email');
  const copy = useCopy();
  return (
    <Hero>
      <Text variant="caption" tone="onBrand">
        {t('writeTo')}
      </Text>
      <Text variant="heading" tone="onBrand" selectable>
        {address}
      </Text>
      <Button
        label={t('copy')}
        icon="copy-outline"
        variant="dark"
        size="small"
        className="mt-3 self-start"
        onPress={() => copy(address)}
      />
    </Hero>
  );
}

export function EmailToFax() {
  const { t } = useTranslation('email');
  const query = useEmailToFaxQuery(useSelector(selectUser)?.emailVerified);
  return (
    <InnerFrame title={t('title')} subtitle={t('subtitle')}>
      <QueryState query={query}>
        {({ address }) => (
          <>
            <AddressHero address={address} />
            <Card divided>
              {Object.entries(STEP_ICONS).map(([step, icon]) => (
                <SettingRow
                  key={step}
                  icon={icon}
                  title={t(`how.${step}.title`)}
                  subtitle={t(`how.${step}.detail`)}
                />
              ))}
            </Card>
            <RegisteredAddresses />
            <Notice title={t('dkim.title')} message={t('dkim.message')} />
          </>
        )}
      </QueryState>
    </InnerFrame>
  );
}
