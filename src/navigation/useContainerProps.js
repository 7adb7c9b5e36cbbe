import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../context/ThemeContext';
import { joinDetails } from '../utils/format';

/** The colours and page titles that both navigation containers share. */
export function useContainerProps() {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      theme: {
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.canvas },
      },
      documentTitle: { formatter: (options) => joinDetails(options?.title, t('appName')) },
    }),
    [t, scheme, colors],
  );
}
