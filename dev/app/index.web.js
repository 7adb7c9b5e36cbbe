import { registerRootComponent } from 'expo';
import App from '../../App';
import { connectBrowser, createBrowserPorts } from '../../src/adapters/browser';
import { createFakeApple } from './fakeApple';
import { joinDevStack } from './stack';

const stack = joinDevStack(window.location.href, connectBrowser);
const ports = { ...createBrowserPorts(stack), apple: createFakeApple(stack.firebase) };

registerRootComponent(() => <App ports={ports} />);
