import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { FaxCard } from './FaxCard';
import { FaxPages } from './FaxPages';

function flawOf({ pageCount, partial, damaged }) {
  if (pageCount === 0) return 'unreadable';
  if (partial) return 'partial';
  return damaged ? 'damaged' : null;
}

export function FaxContent({ fax }) {
  const { t } = useTranslation('inbox');
  const flaw = flawOf(fax);
  return (
    <>
      {flaw && (
        <Notice tone="warning" title={t(`fax.${flaw}.title`)} message={t(`fax.${flaw}.message`)} />
      )}
      <FaxCard fax={fax} />
      {fax.pageCount > 0 && <FaxPages fax={fax} />}
    </>
  );
}
