import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../context/ThemeContext';

export function Spinner({ tone = 'link', label, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[tone]} aria-label={label ?? t('loading')} {...props} />;
}
