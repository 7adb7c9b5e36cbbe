import { Text as NativeText, Platform } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const VARIANTS = {
  display: { size: 'text-3xl tracking-tight', weight: 'bold', maxScale: 1.4 },
  title: { size: 'text-2xl tracking-tight', weight: 'bold', maxScale: 1.5 },
  heading: { size: 'text-lg leading-6', weight: 'bold', maxScale: 1.8 },
  strong: { size: 'text-[15px] leading-[22px]', weight: 'semibold' },
  body: { size: 'text-base', weight: 'normal' },
  label: { size: 'text-sm', weight: 'semibold' },
  small: { size: 'text-sm', weight: 'normal' },
  caption: { size: 'text-xs leading-[18px]', weight: 'normal' },
  code: {
    size: 'text-sm',
    style: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  },
};

const WEIGHTS = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

/** `tone` is a colour token. `level` makes the text a heading for screen readers. */
export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  level,
  className = '',
  style,
  ...props
}) {
  const { colors } = useTheme();
  const look = VARIANTS[variant];
  return (
    <NativeText
      className={`${look.size} ${WEIGHTS[weight ?? look.weight] ?? ''} ${className}`}
      style={[{ color: colors[tone] }, look.style, style]}
      maxFontSizeMultiplier={look.maxScale ?? 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
