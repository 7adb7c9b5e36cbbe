import { registerRootComponent } from 'expo';
import App from './App';
import { connectPhone, createPhonePorts } from './src/adapters/phone';
import { noBilling } from './src/adapters/noBilling';
import { readSettings } from './src/configs/settings';

const settings = readSettings();
const ports = createPhonePorts({ firebase: connectPhone(settings), settings, billing: noBilling });

registerRootComponent(() => <App ports={ports} />);
