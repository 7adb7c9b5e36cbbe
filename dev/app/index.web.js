import { registerRootComponent } from 'expo';
import App from '../../App';
import { connectBrowser, createBrowserPorts } from '../../src/adapters/browser';
import { joinDevStack } from './stack';

const ports = createBrowserPorts(joinDevStack(window.location.href, connectBrowser));

registerRootComponent(() => <App ports={ports} />);
