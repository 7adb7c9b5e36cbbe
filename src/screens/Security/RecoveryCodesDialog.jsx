import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Checkbox, Dialog, Text, TextButton, toast } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { selectUser } from '../../features/Session/sessionSlice';
import { useCopy } from '../../hooks/useCopy';
import { describeError } from '../../utils/errors';

/** Shows new codes for the only time, so nothing closes it until they are said to be saved. */
export function RecoveryCodesDialog({ codes, onDone }) {
  const { t } = useTranslation('security');
  const { sharing } = usePorts();
  const { email } = useSelector(selectUser);
  const copy = useCopy();
  const [isSaved, setSaved] = useState(false);

  function saveAsFile() {
    const text = [t('codes.fileHeading', { email }), '', ...codes, ''].join('\n');
    sharing
      .share({
        bytes: new TextEncoder().encode(text),
        name: t('codes.fileName'),
        mimeType: 'text/plain',
      })
      .catch((error) => toast.error(describeError(error).message));
  }

  return (
    <Dialog
      icon="key-outline"
      title={t('codes.title')}
      message={t('codes.message')}
      actions={[{ label: t('done'), disabled: !isSaved, onPress: onDone }]}
      onClose={() => isSaved && onDone()}
    >
      <View className="gap-1">
        <View
          role="list"
          aria-label={t('codes.name')}
          className="flex-row flex-wrap justify-evenly gap-x-3 gap-y-2 rounded-2xl bg-sunken px-3 py-4"
        >
          {codes.map((code) => (
            <Text key={code} role="listitem" variant="code" selectable>
              {code}
            </Text>
          ))}
        </View>
        <View className="flex-row flex-wrap justify-evenly">
          <TextButton
            icon="copy-outline"
            label={t('codes.copy')}
            onPress={() => copy(codes.join('\n'))}
          />
          <TextButton icon="download-outline" label={t('codes.save')} onPress={saveAsFile} />
        </View>
      </View>
      <Checkbox label={t('codes.saved')} className="-my-2" value={isSaved} onChange={setSaved} />
    </Dialog>
  );
}
