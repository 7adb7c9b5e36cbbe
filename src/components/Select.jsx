import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Labelled } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCHABLE_FROM = 16;

function Option({ label, hint, selected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-2 ${selected ? 'bg-successBg' : ''}`}
    >
      <View className="flex-1">
        <Text weight={selected ? 'semibold' : 'normal'}>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name="checkmark" tone="link" />}
    </Touchable>
  );
}

/** A field that opens its `options`, each `{ value, label, hint }`, in a sheet. */
export function Select({
  label,
  options,
  value,
  onChange,
  placeholder,
  error,
  hint,
  busy = false,
  disabled = false,
  className,
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  const matches = options.filter((option) =>
    option.label.toLowerCase().includes(search.trim().toLowerCase()),
  );

  const open = () => {
    setSearch('');
    setOpen(true);
  };
  const choose = (option) => {
    setOpen(false);
    onChange(option.value);
  };

  return (
    <Labelled label={label} error={error} hint={hint} className={className}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        disabled={disabled || busy}
        onPress={open}
        className={`min-h-[52px] flex-row items-center gap-2 rounded-full border bg-surface pl-5 pr-4 ${error ? 'border-danger' : 'border-outline'} ${disabled ? 'opacity-50' : ''}`}
      >
        <Text tone={chosen ? 'text' : 'muted'} numberOfLines={1} className="flex-1">
          {shown}
        </Text>
        {busy ? <Spinner aria-hidden /> : <Icon name="chevron-down" size={18} tone="muted" />}
      </Touchable>
      <Sheet
        visible={isOpen}
        title={label}
        onClose={() => setOpen(false)}
        header={
          options.length >= SEARCHABLE_FROM && (
            <Field
              label={t('search')}
              inputMode="search"
              autoCorrect={false}
              value={search}
              onChangeText={setSearch}
            />
          )
        }
      >
        <View role="radiogroup" aria-label={label}>
          {matches.map((option) => (
            <Option
              key={String(option.value)}
              label={option.label}
              hint={option.hint}
              selected={option === chosen}
              onPress={() => choose(option)}
            />
          ))}
        </View>
        {matches.length === 0 && (
          <Text tone="muted" className="text-center">
            {t('noMatches')}
          </Text>
        )}
      </Sheet>
    </Labelled>
  );
}
