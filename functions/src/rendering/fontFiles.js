import { createRequire } from 'node:module';

// Every font comes from a package, so that a page is the same on any machine.
const { resolve } = createRequire(import.meta.url);

const google = (name, family, style) =>
  `@expo-google-fonts/${name}/${style}/${family}_${style}.ttf`;
const noto = (script) =>
  `@fontsource/noto-sans-${script}/files/noto-sans-${script}-${script}-500-normal.woff`;

export const FONTS = {
  inter: google('inter', 'Inter', '400Regular'),
  interBold: google('inter', 'Inter', '600SemiBold'),
  arimo: google('arimo', 'Arimo', '400Regular'),
  arimoBold: google('arimo', 'Arimo', '700Bold'),
  japanese: google('noto-sans-jp', 'NotoSansJP', '400Regular'),
  chinese: google('noto-sans-sc', 'NotoSansSC', '400Regular'),
  korean: google('noto-sans-kr', 'NotoSansKR', '400Regular'),
  arabic: noto('arabic'),
  bengali: noto('bengali'),
  devanagari: noto('devanagari'),
  kannada: noto('kannada'),
  khmer: noto('khmer'),
  malayalam: noto('malayalam'),
  myanmar: noto('myanmar'),
  tamil: noto('tamil'),
  thai: noto('thai'),
  everything: '@fontsource/unifontex/files/unifontex-latin-400-normal.woff',
};

export const pathOfFont = (file) => resolve(file);
