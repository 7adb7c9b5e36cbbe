import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from '../../App';
import { connectPhone, createPhonePorts } from '../../src/adapters/phone';
import { joinDevStack } from './stack';

const ports = createPhonePorts(
  joinDevStack(`http://${Constants.expoConfig.hostUri}`, connectPhone),
);

registerRootComponent(() => <App ports={ports} />);
