import { api } from '../../services/api';
import { signedOut } from './sessionSlice';

export function addSessionListeners(startListening) {
  startListening({
    actionCreator: signedOut,
    async effect({ payload }, { dispatch, extra: { files, links, privateStorage, storage } }) {
      dispatch(api.util.resetApiState());
      if (!payload.chosen) return;
      links.clearAddress();
      await Promise.all([privateStorage.clear(), storage.clear(), files.clear()]);
    },
  });
}
