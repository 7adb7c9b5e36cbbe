import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAccountQuery, useUpdateProfileMutation } from '../../services/Account/accountApi';
import { deviceTimeZone } from '../../utils/timeZones';
import { registerDevice } from '../Notifications/pushRegistration';

/** Tells the account about this device: its push token, and its time zone if none is set. */
export function useAccountSetup() {
  const dispatch = useDispatch();
  const [updateProfile] = useUpdateProfileMutation();
  const { data: account } = useAccountQuery();
  const isLoaded = Boolean(account);
  const lacksTimeZone = isLoaded && !account.timeZone;
  // The prompt waits until a push could come: the account can receive, or has paid to send.
  const expectsPushes =
    isLoaded &&
    (Boolean(account.number) || account.creditsCents > 0 || account.includedPagesLeft > 0);

  useEffect(() => {
    if (lacksTimeZone) updateProfile({ timeZone: deviceTimeZone() });
  }, [lacksTimeZone, updateProfile]);

  useEffect(() => {
    if (isLoaded) dispatch(registerDevice({ ask: expectsPushes }));
  }, [dispatch, isLoaded, expectsPushes]);
}
