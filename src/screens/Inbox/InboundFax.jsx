import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InnerFrame } from '../../components';
import { FaxMenu } from '../Faxes/FaxMenu';
import { FaxContent } from './FaxContent';
import { FaxNotOpen } from './FaxNotOpen';
import { useFaxActions } from './useFaxActions';
import { useIsSplit } from './useIsSplit';
import { useOpenFax } from './useOpenFax';

function OpenFaxScreen({ fax, onClose }) {
  const { t } = useTranslation('inbox');
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { forward, share, reply, markUnread } = useFaxActions(fax, onClose);
  return (
    <InnerFrame
      title={t('fax.title')}
      action={{
        icon: 'ellipsis-horizontal',
        label: t('more'),
        variant: 'secondary',
        onPress: () => setMenuOpen(true),
      }}
      footer={
        forward && (
          <View className="flex-row flex-wrap gap-3">
            <Button size="small" className="grow" variant="secondary" {...share} />
            <Button size="small" className="grow" {...forward} />
          </View>
        )
      }
    >
      <FaxContent fax={fax} />
      <FaxMenu
        fax={fax}
        actions={[reply, markUnread]}
        onDeleted={onClose}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </InnerFrame>
  );
}

function FaxScreen({ faxId, onClose }) {
  const { t } = useTranslation('inbox');
  const { fax, ...state } = useOpenFax(faxId);
  if (fax) return <OpenFaxScreen fax={fax} onClose={onClose} />;
  return (
    <InnerFrame title={t('fax.title')}>
      <FaxNotOpen {...state} onClose={onClose} />
    </InnerFrame>
  );
}

/** A received fax on a screen of its own. Where there is room, it opens beside the list instead. */
export function InboundFax({ navigation, route }) {
  const { faxId } = route.params;
  const isSplit = useIsSplit();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSplit && isFocused) navigation.navigate('Inbox', { faxId });
  }, [navigation, isSplit, isFocused, faxId]);

  if (isSplit) return null;
  return <FaxScreen key={faxId} faxId={faxId} onClose={() => navigation.navigate('Inbox')} />;
}
