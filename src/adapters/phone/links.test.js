import * as Linking from 'expo-linking';
import { links } from './links';

jest.mock('expo-linking', () => ({
  getInitialURL: () => Promise.resolve('faxwren://inbox/fax-1'),
  addEventListener: jest.fn(),
}));

test("only the app's own links become paths", async () => {
  const onPath = jest.fn();
  links.watch(onPath);
  await Linking.getInitialURL();

  const [, report] = Linking.addEventListener.mock.lastCall;
  ['faxwren:///account/plans', 'faxwren://', 'file:///letter.pdf'].forEach((url) =>
    report({ url }),
  );

  expect(onPath.mock.calls).toEqual([['/inbox/fax-1'], ['/account/plans']]);
});
