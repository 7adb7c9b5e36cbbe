import { formatFaxNumber, parseFaxNumber } from '@faxwren/domain/faxNumber.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Card,
  IconBadge,
  IconButton,
  Notice,
  Text,
  TextButton,
  Touchable,
} from '../../../components';
import { recipientTyped, selectDraft } from '../../../features/Draft';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRecipientsQuery } from '../../../services/Send/recipientsApi';
import { formatWhen, joinDetails } from '../../../utils/format';
import { RecipientForm } from './RecipientForm';

const FEW = 3;

function RecipientRow({ recipient, isChosen, onEdit }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const number = formatFaxNumber(recipient.e164);
  const title = recipient.name ?? number;
  const choose = () => {
    Keyboard.dismiss();
    dispatch(recipientTyped(number));
  };

  return (
    <View className="flex-row items-center">
      <Touchable className="flex-1 flex-row items-center gap-3 py-2.5" onPress={choose}>
        <IconBadge
          icon={isChosen ? 'checkmark' : 'time-outline'}
          tone={isChosen ? 'brand' : 'neutral'}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails(recipient.name && number, formatWhen(recipient.lastUsedAt))}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('recipient.edit', { recipient: title })}
        size={20}
        tone="muted"
        className="-mr-2"
        onPress={onEdit}
      />
    </View>
  );
}

/** The newest recipients, with those that hold the digits typed so far ahead of the rest. */
export function RecentRecipients() {
  const { t } = useTranslation('send');
  const { to } = useSelector(selectDraft);
  const { data: recipients = [], isError, refetch } = useRecipientsQuery();
  const isOnline = useIsOnline();
  const [showsAll, setShowsAll] = useState(false);
  const [edited, setEdited] = useState(null);

  const digits = to.replace(/\D/g, '');
  const matches = ({ e164 }) => Number(e164.includes(digits));
  const ranked = [...recipients].sort(
    (a, b) => matches(b) - matches(a) || b.lastUsedAt - a.lastUsedAt,
  );
  const chosen = parseFaxNumber(to).e164;

  return (
    <>
      {isError && isOnline && (
        <Notice
          tone="neutral"
          message={t('recipient.recentFailed')}
          action={{ label: t('tryAgain'), onPress: refetch }}
        />
      )}
      {ranked.length > 0 && (
        <Card divided role="group" aria-label={t('recipient.recent')} className="-mx-4 -my-1">
          {(showsAll ? ranked : ranked.slice(0, FEW)).map((recipient) => (
            <RecipientRow
              key={recipient.id}
              recipient={recipient}
              isChosen={recipient.e164 === chosen}
              onEdit={() => setEdited(recipient)}
            />
          ))}
          {ranked.length > FEW && (
            <TextButton
              label={
                showsAll
                  ? t('recipient.showFewer')
                  : t('recipient.showAll', { count: ranked.length })
              }
              className="self-start"
              onPress={() => setShowsAll(!showsAll)}
            />
          )}
        </Card>
      )}
      {edited && <RecipientForm recipient={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
