import { vars } from 'nativewind';
import { View } from 'react-native';
import palettes from '../constants/palettes.json';
import { SchemeContext } from '../context/ThemeContext';

const channels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');

const variablesOf = (palette) =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)]),
    ),
  );

const VARIABLES = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

/** Gives the colour tokens their light or dark values for everything inside. */
export function ThemeScope({ scheme, children }) {
  return (
    <SchemeContext value={scheme}>
      <View
        className={`flex-1 ${scheme === 'dark' ? 'web:[color-scheme:dark]' : ''}`}
        style={VARIABLES[scheme]}
      >
        {children}
      </View>
    </SchemeContext>
  );
}
