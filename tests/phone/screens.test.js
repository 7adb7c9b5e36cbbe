import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import palettes from '../../src/constants/palettes.json';
import { stackRoutes, tabRoutes } from '../../src/navigation/routes';
import { applyNativeStyles } from './support/nativeStyles';
import { renderApp, USER } from './support/renderApp';

const AT = Date.UTC(2026, 2, 3, 15);
const HIPAA_ACCOUNT = { plan: 'hipaa', appLock: { enabled: false, idleMinutes: 5 } };
const OWNED = { userId: USER.uid, createdAt: AT, at: AT };
const FAX = {
  ...OWNED,
  remoteNumber: '+12025550143',
  localNumber: '+12025550100',
  pageCount: 2,
  completedAt: AT,
  purgeAt: AT,
};
const DOCUMENTS = {
  'faxes/Inbox': { ...FAX, direction: 'in', category: 'referral', summary: 'A referral.' },
  'faxes/Outbox': {
    ...FAX,
    direction: 'out',
    status: 'failed',
    resultCode: 'busy',
    source: 'app',
    transmission: 1,
    transmissions: [{ queuedAt: AT, planPages: 0, cents: 50 }],
  },
  'aiResults/Inbox': { fields: [{ label: 'Member ID', value: 'BRH482' }] },
  'apiActivity/a1': { ...OWNED, route: 'GET /account', keyId: 'k1', status: 200 },
  'connections/c1': { ...OWNED, tool: 'slack', status: 'connected', label: 'Cedar Clinic' },
  'ledger/l1': { ...OWNED, type: 'purchase', amountCents: 500, pages: 0 },
  'webhookDeliveries/w1': { ...OWNED, type: 'fax.received', status: 'delivered', httpStatus: 200 },
};
const ANSWERS = {
  apiUsage: { apiUrl: 'https://api.example.test/v1', keys: [{ keyId: 'k1', calls: 0 }] },
  getEmailToFax: { address: 'fax@example.test' },
  getWebhook: { webhook: { url: 'https://hooks.example.test', active: true } },
  listApiKeys: { keys: [{ id: 'k1', label: 'Billing', prefix: 'fxw_a1b2', createdAt: AT }] },
  listAuditEvents: { items: [{ id: 'e1', action: 'fax.viewed', actor: 'app', at: AT }] },
  planFaxExport: { parts: [{ first: 'a', faxCount: 2, byteCount: 1, oldestAt: AT, newestAt: AT }] },
};
// It turns back without a draft. The Send test takes one through it.
const NEEDS_DRAFT = 'SendRecipient';

jest.useFakeTimers();
applyNativeStyles();

// NativeWind only logs that a class has remounted a view.
const complaints = ['error', 'warn', 'log'].map((level) => jest.spyOn(console, level));
const settle = () => act(() => jest.advanceTimersByTimeAsync(50));
const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const viewsIn = (node) => (node.type ? [node, ...(node.children ?? []).flatMap(viewsIn)] : []);

/** A browser shows text anywhere. A phone throws unless it is inside a Text. */
const bareText = ({ type, children }) =>
  type === 'Text' ? [] : (children ?? []).filter((child) => typeof child === 'string');

const badColors = (view) =>
  Object.entries(styleOf(view)).filter(
    ([property, value]) => /color$/i.test(property) && value && processColor(value) == null,
  );

function expectSoundScreen(name) {
  const views = viewsIn(screen.toJSON());
  const said = complaints.flatMap(({ mock }) => mock.calls);
  const faults = [...views.flatMap(bareText), ...views.flatMap(badColors), ...said];
  expect(views.length).toBeGreaterThan(0);
  expect({ name, faults }).toEqual({ name, faults: [] });
}

test('every signed-in screen opens from its link', async () => {
  let open;
  const links = {
    watch(onPath) {
      open = onPath;
      return () => {};
    },
  };
  const { backend, database } = await renderApp({
    documents: DOCUMENTS,
    answerCall: async (name) => ANSWERS[name] ?? {},
    ports: { links },
  });
  backend.getBytes = async () => Uint8Array.of(37, 80, 68, 70);
  await act(() => database.update(`users/${USER.uid}`, HIPAA_ACCOUNT));
  await screen.findByText('A referral.');

  for (const { name, path, section, component } of [...tabRoutes, ...stackRoutes]) {
    if (name === NEEDS_DRAFT) continue;
    await act(async () => open(`/${path.replace(/:\w+/, section)}`));
    await settle();
    expect(screen.UNSAFE_queryAllByType(component)).toHaveLength(1);
    expectSoundScreen(name);
    await act(async () => open('/outbox'));
  }
});

test('the sign-in screens draw, in the colours of the theme', async () => {
  await renderApp({ user: null });
  const submit = await screen.findByRole('button', { name: 'Sign in' });
  expect(processColor(styleOf(submit).backgroundColor)).toBe(processColor(palettes.light.brand));

  for (const name of [/^Forgot/, /^Back to/, /^Create/]) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
    expectSoundScreen(name);
  }
});
