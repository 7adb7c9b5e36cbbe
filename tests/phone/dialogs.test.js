import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState, Modal, Text, View } from 'react-native';
import { ConfirmProvider, useConfirm } from '../../src/components';
import { IosModal } from '../../src/components/IosModal';

jest.useFakeTimers();

const fadeOut = () => act(() => jest.advanceTimersByTimeAsync(1000));
const layer = (text, inner) => (
  <IosModal key={text} visible>
    <Text>{text}</Text>
    {inner}
  </IosModal>
);

beforeEach(fadeOut);

test('on iOS, a modal that replaces another waits until that one has faded', async () => {
  await renderAsync(layer('Password'), { wrapper: View });
  expect(screen.getByText('Password')).toBeOnTheScreen();

  await screen.rerenderAsync(layer('Recovery codes'));
  expect(screen.queryByText('Recovery codes')).toBeNull();
  await fadeOut();
  expect(screen.getByText('Recovery codes')).toBeOnTheScreen();
});

test('on iOS, a modal inside another shares its native modal, and hides it from VoiceOver', async () => {
  await renderAsync(layer('Page', layer('Cover sheet')));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByText('Cover sheet')).toBeOnTheScreen();
  expect(screen.queryByText('Page')).toBeNull();
});

test('on iOS, a modal is covered in the app switcher', async () => {
  await renderAsync(layer('Page'));
  const [, become] = AppState.addEventListener.mock.lastCall;

  act(() => become('inactive'));
  expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  act(() => become('active'));
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
});

test('a question that a newer one replaces is declined', async () => {
  let confirm;
  function Asker() {
    confirm = useConfirm();
    return null;
  }
  await renderAsync(<Asker />, { wrapper: ConfirmProvider });

  let first;
  act(() => void (first = confirm({ title: 'First', confirmLabel: 'Yes' })));
  await act(async () => void confirm({ title: 'Second', confirmLabel: 'Yes' }));

  expect(await first).toBe(false);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});
