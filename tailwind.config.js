const palettes = require('./src/constants/palettes.json');

// ThemeScope sets these variables, so one class serves light and dark.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

module.exports = {
  content: [`${__dirname}/App.js`, `${__dirname}/src/**/*.{js,jsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A phone loads each weight as a family of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    // Tailwind's reset draws placeholders in gray.400.
    colors: { transparent: 'transparent', gray: { 400: colors.muted }, ...colors },
    extend: {
      fontFamily: {
        normal: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
    },
  },
};
