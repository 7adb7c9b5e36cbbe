import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../src/context.js';
import { createBasicPorts, createPorts, firebaseParts } from '../src/ports.js';
import { readSettings } from '../src/settings.js';
import { operate, USAGE } from './operate.js';

const OPTIONS = {
  project: { type: 'string' },
  settings: { type: 'string', multiple: true, default: [] },
};

try {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (!values.project) throw new Error(USAGE);
  values.settings.forEach((file) => process.loadEnvFile(file));

  const output = await operate(positionals, ({ needsSettings }) => {
    const app = initializeApp({ projectId: values.project });
    const firebase = firebaseParts(app);
    const ports = needsSettings
      ? createPorts(readSettings(process.env), firebase)
      : createBasicPorts(firebase);
    return createContext(ports, app);
  });
  console.log(output);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
