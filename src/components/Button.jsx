import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'bg-brand hover:bg-brandPressed', ink: 'onBrand' },
  secondary: { ground: 'border border-outline hover:bg-sunken', ink: 'text' },
  danger: { ground: 'bg-danger hover:bg-danger/90', ink: 'surface' },
  dark: { ground: 'bg-onBrand hover:bg-chromeRaised', ink: 'onChrome' },
  light: { ground: 'bg-paper hover:bg-paper/80', ink: 'onBrand' },
};

const SIZES = {
  large: { box: 'min-h-[52px] px-5 py-2', text: { variant: 'body', weight: 'bold' }, icon: 20 },
  small: { box: 'min-h-11 px-4 py-1', text: { variant: 'label' }, icon: 18 },
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  iconAfter,
  busy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { ground, ink } = VARIANTS[variant];
  const scale = SIZES[size];
  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 rounded-full ${scale.box} ${ground} ${disabled ? 'opacity-40' : ''} ${className}`}
      disabled={disabled || busy}
      aria-busy={busy}
      {...props}
    >
      {busy && <Spinner tone={ink} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={scale.icon} tone={ink} />}
      <Text {...scale.text} tone={ink} className="shrink text-center">
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={scale.icon} tone={ink} />}
    </Touchable>
  );
}

/** A button drawn as a link. Use tone "brand" on chrome, and "danger" for what destroys. */
export function TextButton({
  label,
  tone = 'link',
  icon,
  busy = false,
  disabled = false,
  className = '',
  ...props
}) {
  return (
    <Touchable
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-lg ${disabled ? 'opacity-40' : ''} ${className}`}
      disabled={disabled || busy}
      aria-busy={busy}
      {...props}
    >
      {busy && <Spinner tone={tone} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is what a screen reader says. */
export function IconButton({
  icon,
  label,
  tone = 'text',
  size = 24,
  busy = false,
  disabled = false,
  className = '',
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full hover:bg-outline/20 ${disabled ? 'opacity-40' : ''} ${className}`}
      disabled={disabled || busy}
      {...props}
    >
      {busy ? <Spinner tone={tone} aria-hidden /> : <Icon name={icon} size={size} tone={tone} />}
    </Touchable>
  );
}
