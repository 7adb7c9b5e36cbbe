import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  passwordChecklist,
} from '@faxwren/domain/passwords.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../components';

function Requirement({ rule, met }) {
  const { t } = useTranslation('auth');
  const text = t(`checklist.${rule}`, { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH });
  const tone = met ? 'success' : 'muted';
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(met ? 'checklist.met' : 'checklist.unmet', { rule: text })}
      className="flex-row items-center gap-2"
    >
      <Icon name={met ? 'checkmark-circle' : 'ellipse-outline'} size={18} tone={tone} />
      <Text variant="small" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function PasswordChecklist({ password, email }) {
  const { t } = useTranslation('auth');
  return (
    <View role="list" aria-label={t('checklist.label')} className="gap-1 px-1">
      {passwordChecklist(password, email).map((item) => (
        <Requirement key={item.rule} {...item} />
      ))}
    </View>
  );
}
