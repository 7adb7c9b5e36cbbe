import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUser } from '../../features/Session/sessionSlice';
import { useSignOut } from '../../features/Session/useSignOut';
import { FooterLink } from '../Auth/FooterLink';

/** Says whose account a gate guards, beside the way out of it. */
export function SignOutLink(link) {
  const { t } = useTranslation('auth');
  const user = useSelector(selectUser);
  return (
    <FooterLink text={user.email} label={t('signOut.confirm')} onPress={useSignOut()} {...link} />
  );
}
