import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Has a file's tests turn classes into styles as a phone does. NativeWind is otherwise off in Jest. */
export function applyNativeStyles() {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    encoding: 'utf8',
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
