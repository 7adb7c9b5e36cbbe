import { CATEGORIES } from '@faxwren/domain/triage.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Chip, Icon, Spinner, Touchable } from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useCorrectCategoryMutation } from '../../services/Inbox/inboxApi';
import { CATEGORY_LOOKS, lookOf } from './faxLooks';

/** The fax's category chip, which opens the list to correct it from. */
export function CategoryPicker({ fax }) {
  const { t } = useTranslation('inbox');
  const [isOpen, setOpen] = useState(false);
  const [correctCategory, { isLoading }] = useToastedMutation(useCorrectCategoryMutation());
  const label = fax.category ? t(`categories.${fax.category}`) : t('fax.noCategory');
  return (
    <>
      <Touchable
        aria-label={t('fax.changeCategory', { category: label })}
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-1 rounded-lg"
      >
        <Chip label={label} tone={lookOf(fax).tone} />
        {isLoading ? <Spinner /> : <Icon name="chevron-down" size={16} tone="muted" />}
      </Touchable>
      <ActionSheet
        visible={isOpen}
        title={t('fax.category')}
        onClose={() => setOpen(false)}
        actions={CATEGORIES.map((category) => ({
          title: t(`categories.${category}`),
          icon: CATEGORY_LOOKS[category].icon,
          tone: category === fax.category ? 'success' : 'neutral',
          role: 'radio',
          'aria-checked': category === fax.category,
          trailing: category === fax.category && <Icon name="checkmark" tone="link" />,
          onPress: () => correctCategory({ faxId: fax.id, category }),
        }))}
      />
    </>
  );
}
