import { addBreadcrumb, flush, setExtra, setUser } from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, ThemeScope } from '../../components';
import { CrashBoundary } from '../../components/CrashBoundary';
import { startSentry } from './sentry';

test("a crash reaches Sentry with no name or number, and the app's state outlives it", async () => {
  const envelopes = [];
  const transport = () => ({
    send: async (envelope) => envelopes.push(envelope),
    flush: async () => true,
  });
  const report = startSentry({ dsn: 'http://key@127.0.0.1/1', transport });
  setUser({ email: 'okafor@clinic.test' });
  setExtra('to', '+12025550143');
  addBreadcrumb({ message: 'Opened Okafor labs.pdf' });
  jest.spyOn(console, 'error').mockImplementation(() => {});

  let isBroken = true;
  function Screen({ draft }) {
    if (isBroken)
      throw new TypeError('No chart for Maria Okafor\n    at Okafor (202-555-0143.pdf:1:1)');
    return <Text>{draft}</Text>;
  }
  render(
    <ThemeScope scheme="light">
      <CrashBoundary onCrash={report}>
        <Screen draft="3 pages" />
      </CrashBoundary>
    </ThemeScope>,
  );
  report({ name: 'Okafor', number: '+12025550143' });
  await flush();

  const events = envelopes.map(([, [[, event]]]) => event);
  expect(events.map((event) => event.exception.values[0].type)).toEqual(['TypeError', 'Error']);
  expect(events[0].exception.values[0].stacktrace.frames.at(-1).function).toBe('Screen');
  expect(JSON.stringify(envelopes)).not.toMatch(/okafor|555-?0143|\.pdf/i);

  isBroken = false;
  fireEvent.press(screen.getByText('Reopen Faxwren'));
  expect(screen.getByText('3 pages')).toBeOnTheScreen();
});
