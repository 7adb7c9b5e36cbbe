import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon, Text, toast, Touchable } from '../../../components';
import { usePorts } from '../../../context/PortsContext';
import { addFiles } from '../../../features/Draft';

function Tile({ icon, label, onPress }) {
  return (
    <Touchable
      className="min-h-[88px] flex-1 items-center justify-center gap-1.5 rounded-2xl bg-canvas p-2 hover:bg-sunken"
      onPress={onPress}
    >
      <Icon name={icon} size={28} tone="link" />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

export function SourceTiles() {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { pdf, pickers, watchDrops } = usePorts();

  // pdf.js loads while the user is still choosing a file.
  useEffect(() => {
    pdf.warmUp();
  }, [pdf]);

  useFocusEffect(
    useCallback(() => watchDrops?.((files) => dispatch(addFiles(files))), [dispatch, watchDrops]),
  );

  const addFrom = (pick) => () =>
    pick().then(
      (picked) => picked.length > 0 && dispatch(addFiles(picked)),
      () => toast.error(t('sources.pickFailed')),
    );

  return (
    <View className="flex-row gap-2.5">
      <Tile
        icon="folder-open-outline"
        label={t('sources.files')}
        onPress={addFrom(pickers.documents)}
      />
      <Tile icon="images-outline" label={t('sources.photos')} onPress={addFrom(pickers.photos)} />
      <Tile
        icon="scan-outline"
        label={t('sources.scan')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </View>
  );
}
