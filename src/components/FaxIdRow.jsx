import { useTranslation } from 'react-i18next';
import { useCopy } from '../hooks/useCopy';
import { formatShortId } from '../utils/format';
import { IconButton } from './Button';
import { ValueRow } from './Rows';

/** The id as the audit log shows it. Its button copies all of it, as the API and exports have it. */
export function FaxIdRow({ id }) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <ValueRow
      label={t('faxId')}
      value={formatShortId(id)}
      trailing={
        <IconButton
          icon="copy-outline"
          size={16}
          tone="link"
          className="-my-3 -ml-5 -mr-3.5"
          label={t('copyNamed', { name: t('faxId') })}
          onPress={() => copy(id)}
        />
      }
    />
  );
}
