import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { CATEGORIES } from '@faxwren/domain/triage.js';
import { useTranslation } from 'react-i18next';
import { Field, FigureHero, Pill, PillRow } from '../../components';
import { formatUnreadCount, useUnreadCount } from '../../services/Inbox/useUnreadCount';

const MAX_SEARCH_LENGTH = 100;

export function NumberHero({ number }) {
  const { t } = useTranslation('inbox');
  return (
    <FigureHero
      label={t('yourNumber')}
      figure={formatFaxNumber(number)}
      copyLabel={t('copyNumber')}
    />
  );
}

export function SearchField({ filters }) {
  const { t } = useTranslation('inbox');
  return (
    <Field
      label={t('finder.label')}
      placeholder={t('finder.placeholder')}
      value={filters.search}
      onChangeText={filters.setSearch}
      maxLength={MAX_SEARCH_LENGTH}
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus
    />
  );
}

/** Unread combines with any one category. */
export function InboxFilterPills({ filters: { applied, change } }) {
  const { t } = useTranslation('inbox');
  const unreadCount = useUnreadCount();
  const { category, isUnread } = applied;
  return (
    <PillRow label={t('filters.label')}>
      <Pill
        role="checkbox"
        label={t('filters.all')}
        selected={!category && !isUnread}
        onPress={() => change({ category: null, isUnread: false })}
      />
      <Pill
        role="checkbox"
        label={
          unreadCount
            ? t('filters.unreadCount', { shown: formatUnreadCount(unreadCount) })
            : t('filters.unread')
        }
        selected={isUnread}
        onPress={() => change({ isUnread: !isUnread })}
      />
      {CATEGORIES.map((each) => (
        <Pill
          key={each}
          role="checkbox"
          label={t(`categories.${each}`)}
          selected={each === category}
          onPress={() => change({ category: each === category ? null : each })}
        />
      ))}
    </PillRow>
  );
}
