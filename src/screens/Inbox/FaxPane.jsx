import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '../../components';
import { FaxMenu } from '../Faxes/FaxMenu';
import { FaxContent } from './FaxContent';
import { FaxNotOpen } from './FaxNotOpen';
import { useFaxActions } from './useFaxActions';
import { useOpenFax } from './useOpenFax';

function Toolbar({ fax, onClose }) {
  const { t } = useTranslation('inbox');
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { forward, reply, share, markUnread } = useFaxActions(fax, onClose);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {forward && <Button size="small" {...forward} />}
      {reply && <Button size="small" variant="secondary" {...reply} />}
      {share && <Button size="small" variant="secondary" {...share} />}
      <View className="ml-auto flex-row">
        <IconButton
          icon="ellipsis-horizontal"
          label={t('more')}
          onPress={() => setMenuOpen(true)}
        />
        <IconButton icon="close" label={t('fax.close')} onPress={onClose} />
      </View>
      <FaxMenu
        fax={fax}
        actions={[markUnread]}
        onDeleted={onClose}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </View>
  );
}

/** A received fax beside the list. */
export function FaxPane({ faxId, onClose }) {
  const { t } = useTranslation('inbox');
  const { fax, ...state } = useOpenFax(faxId);
  if (!fax) return <FaxNotOpen {...state} onClose={onClose} />;
  return (
    <View role="region" aria-label={t('fax.title')} className="flex-1 gap-3">
      <Toolbar fax={fax} onClose={onClose} />
      <ScrollView contentContainerClassName="gap-3 pb-4">
        <FaxContent fax={fax} />
      </ScrollView>
    </View>
  );
}
