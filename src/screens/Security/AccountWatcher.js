import { appLockOf, signsOutWhenIdle } from '@faxwren/domain/appLock.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirm } from '../../components';
import { linkOpened } from '../../features/Links/linkSlice';
import { idlePolicyRead, selectIsVaultOn } from '../../features/Session/sessionSlice';
import { useAccountQuery } from '../../services/Account/accountApi';

function useIdlePolicy(account) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!account) return;
    dispatch(
      idlePolicyRead({ appLock: appLockOf(account), signsOutWhenIdle: signsOutWhenIdle(account) }),
    );
  }, [dispatch, account]);
}

function useVaultOffer(plan) {
  const { t } = useTranslation('security');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isVaultOn = useSelector(selectIsVaultOn);
  const lastPlan = useRef(plan);

  useEffect(() => {
    const hasJoined = plan === 'hipaa' && lastPlan.current && lastPlan.current !== plan;
    lastPlan.current = plan;
    if (!hasJoined || isVaultOn) return;
    confirm({
      icon: 'shield-checkmark-outline',
      title: t('offer.title'),
      message: t('offer.message'),
      confirmLabel: t('offer.accept'),
      cancelLabel: t('offer.decline'),
    }).then((accepts) => accepts && dispatch(linkOpened('/account/security/vault')));
  }, [confirm, dispatch, isVaultOn, plan, t]);
}

/** Applies what the account's plan and settings mean for this device. */
export function AccountWatcher() {
  const { data: account } = useAccountQuery();
  useIdlePolicy(account);
  useVaultOffer(account?.plan);
  return null;
}
