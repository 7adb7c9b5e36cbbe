import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const require = createRequire(import.meta.url);
const palettes = require('../../src/constants/palettes.json');
const mark = require('../../src/constants/mark.json');

const FONTS = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

const asVariables = (palette) =>
  `:root { ${Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ')} }`;

const TOKENS = `${asVariables(palettes.light)}
@media (prefers-color-scheme: dark) { ${asVariables(palettes.dark)} }`;

function drawMark({ size, facets, eye, shades: { onDark } }) {
  const shapes = facets.map(
    ({ points, shade }) => `<polygon points="${points}" fill="${onDark[shade]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${shapes.join('')}
    <circle cx="${eye.cx}" cy="${eye.cy}" r="${eye.r}" fill="${onDark.eye}"/></svg>`;
}

/** The console's page, in the app's own colours, typeface and mark. */
export function pageRoutes({ addresses }) {
  const router = Router();

  router.use(express.static(fileURLToPath(new URL('page', import.meta.url))));
  router.get('/tokens.css', (_request, response) => response.type('css').send(TOKENS));
  router.get('/mark.svg', (_request, response) => response.type('svg').send(drawMark(mark)));
  router.get('/app', (request, response) => {
    response.redirect(`http://${request.hostname}:${addresses.ports.web}`);
  });
  for (const [name, file] of Object.entries(FONTS)) {
    router.get(`/fonts/${name}.ttf`, (_request, response) => {
      response.sendFile(require.resolve(file), { dotfiles: 'allow' });
    });
  }

  return router;
}
