import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, USER } from './support/renderApp';

const connection = (tool, status) => ({
  userId: USER.uid,
  tool,
  status,
  label: 'Cedar Clinic',
  createdAt: 1,
});

jest.useFakeTimers();

test('the phone shows connection status, and leaves set-up to the dashboard', async () => {
  const { links } = await renderApp({
    documents: {
      'connections/c1': connection('slack', 'connected'),
      'connections/c2': connection('asana', 'signed_out'),
      'pushes/p1': {
        userId: USER.uid,
        connectionId: 'c2',
        faxId: 'f1',
        status: 'held',
        createdAt: 1,
      },
    },
    ports: {
      config: { isDashboard: false, dashboardUrl: 'https://fax.example' },
      links: { open: jest.fn(), watch: () => () => {} },
    },
  });
  fireEvent.press(await screen.findByText('Account'));
  fireEvent.press(await screen.findByText('Integrations'));

  for (const text of ['Connected', 'Signed out', '1 fax is waiting.'])
    await screen.findByText(text);
  expect(screen.queryByText(/^(Reconnect|New rule)$/)).toBeNull();
  expect(screen.queryByLabelText('Connect a tool')).toBeNull();

  fireEvent.press(screen.getByText('Open the dashboard'));
  expect(links.open).toHaveBeenCalledWith('https://fax.example/integrations');
});
