import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, FigureHero, InnerFrame, Notice, QueryState, SettingRow } from '../../components';
import { selectUser } from '../../features/Session/sessionSlice';
import { useEmailToFaxQuery } from '../../services/Email/emailApi';
import { RegisteredAddresses } from './RegisteredAddresses';

const STEP_ICONS = {
  subject: 'keypad-outline',
  attach: 'attach-outline',
  confirm: 'checkmark-done-outline',
};

export function EmailToFax() {
  const { t } = useTranslation('email');
  const query = useEmailToFaxQuery(useSelector(selectUser)?.emailVerified);
  return (
    <InnerFrame title={t('title')} subtitle={t('subtitle')}>
      <QueryState query={query}>
        {({ address }) => (
          <>
            <FigureHero label={t('writeTo')} figure={address} copyLabel={t('copy')} />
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
