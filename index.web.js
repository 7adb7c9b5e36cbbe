import { registerRootComponent } from 'expo';
import App from './App';
import { connectBrowser, createBrowserPorts } from './src/adapters/browser';
import { noBilling } from './src/adapters/noBilling';
import { readSettings } from './src/configs/settings';

const settings = readSettings();
const ports = createBrowserPorts({
  firebase: connectBrowser(settings),
  settings,
  billing: noBilling,
});

registerRootComponent(() => <App ports={ports} />);
