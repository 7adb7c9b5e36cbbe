import { Mutex } from 'async-mutex';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState, Modal, View } from 'react-native';

// UIKit's fade, with time to spare. A Modal that is unmounted never reports that it has gone.
const FADE_MS = 500;

const turns = new Mutex();
const InModalContext = createContext(false);

/** UIKit drops a modal that is presented while another is showing or still fading out. */
function useTurn(isWanted) {
  const [hasTurn, setHasTurn] = useState(false);
  useEffect(() => {
    if (!isWanted) return undefined;
    let isWaiting = true;
    const turn = turns.acquire();
    turn.then(() => isWaiting && setHasTurn(true));
    return () => {
      isWaiting = false;
      setHasTurn(false);
      turn.then((release) => setTimeout(release, FADE_MS));
    };
  }, [isWanted]);
  return isWanted && hasTurn;
}

/** The blur that hides the app in the app switcher lies beneath modals. */
function SwitcherCover() {
  const [isAway, setAway] = useState(false);
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => setAway(state !== 'active'));
    return () => changes.remove();
  }, []);
  return isAway && <View testID="switcher-cover" className="absolute inset-0 bg-chrome" />;
}

/**
 * Modal, kept to one native modal at a time. Closing two nested ones together would leave the outer
 * one stuck on screen, so an inner one fills its parent view instead, which must be the whole window.
 */
export function IosModal({ visible, children, ...props }) {
  const isNested = useContext(InModalContext);
  const hasTurn = useTurn(visible && !isNested);

  if (isNested) {
    return (
      visible && (
        <View aria-modal className="absolute inset-0">
          {children}
        </View>
      )
    );
  }
  return (
    <Modal visible={hasTurn} {...props}>
      <InModalContext value>{children}</InModalContext>
      <SwitcherCover />
    </Modal>
  );
}
