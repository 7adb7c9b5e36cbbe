import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { IconButton } from './Button';
import { Text } from './Text';

/** The label above a control, and its error or hint below. */
export function Labelled({ label, error, hint, noteId, className = '', children }) {
  const note = error || hint;
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant={error ? 'small' : 'caption'}
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** A labelled TextInput. `secret` hides the text behind an eye; `trailing` sits inside the pill. */
export function Field({
  label,
  error,
  hint,
  secret = false,
  trailing,
  multiline = false,
  className,
  onFocus,
  onBlur,
  ...input
}) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const calmBorder = isFocused ? 'border-link' : 'border-outline';

  return (
    <Labelled label={label} error={error} hint={hint} noteId={noteId} className={className}>
      <View
        className={`flex-row items-center rounded-[26px] bg-surface ${error ? 'border-danger' : calmBorder} ${isFocused ? 'border-2' : 'border p-px'}`}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          className={`min-w-0 flex-1 px-5 py-3 font-normal text-[16px] text-text web:outline-none ${multiline ? 'min-h-32' : 'min-h-12'}`}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          {...(secret && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {secret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('hideTyping') : t('showTyping')}
            size={20}
            className="mr-1.5"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing ? <View className="mr-1.5">{trailing}</View> : null}
      </View>
    </Labelled>
  );
}

/** A Field bound to react-hook-form. An error's message may be a translation key. */
export function FormField({ control, name, format = (text) => text, ...props }) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={(text) => field.onChange(format(text))}
      onBlur={field.onBlur}
      error={message && i18n.exists(message) ? t(message) : message}
      {...props}
    />
  );
}
