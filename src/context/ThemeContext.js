import { createContext, useContext } from 'react';
import palettes from '../constants/palettes.json';

export const SchemeContext = createContext('light');

/** `colors` is for props that take no class, such as an SVG's fill. */
export function useTheme() {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}
