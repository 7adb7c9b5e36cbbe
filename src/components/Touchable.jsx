import { Pressable } from 'react-native';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

/** The base of everything that can be tapped: it has a role, and shows the press. */
export function Touchable({ role = 'button', className = '', disabled, onPress, ...props }) {
  // On the web Pressable answers Space only for buttons.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      disabled={disabled}
      onPress={onPress}
      {...(CHECKABLE_ROLES.includes(role) && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
