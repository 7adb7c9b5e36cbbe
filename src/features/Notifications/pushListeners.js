import { signedOut } from '../Session/sessionSlice';
import { stopPushes } from './pushRegistration';

export function addPushListeners(startListening) {
  startListening({
    actionCreator: signedOut,
    effect: ({ payload }, { dispatch }) => payload.uid && dispatch(stopPushes()),
  });
}
