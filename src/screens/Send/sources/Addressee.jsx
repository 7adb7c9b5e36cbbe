import { formatFaxNumber, parseFaxNumber } from '@faxwren/domain/faxNumber.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon, IconButton, Text } from '../../../components';
import { recipientTyped, selectDraft } from '../../../features/Draft';

/** The number that a reply or an earlier visit left in the draft, so that it surprises nobody. */
export function Addressee() {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const { e164 } = parseFaxNumber(useSelector(selectDraft).to);
  if (!e164) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-infoBg pl-4 pr-1">
      <Icon name="paper-plane" size={16} tone="info" />
      <Text variant="label" tone="info" className="flex-1">
        {t('sources.addressee', { number: formatFaxNumber(e164) })}
      </Text>
      <IconButton
        icon="close"
        label={t('recipient.clear')}
        size={20}
        tone="info"
        onPress={() => dispatch(recipientTyped(''))}
      />
    </View>
  );
}
