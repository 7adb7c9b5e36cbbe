import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { useCopy } from '../../hooks/useCopy';

const FITS_HALF_A_ROW = 28;

const isLong = ({ value }) => value.length > FITS_HALF_A_ROW;

/** Label and value pairs, each copied by a tap. Short ones pair up, and long ones follow them. */
export function KeyFields({ fields }) {
  const { t } = useTranslation('inbox');
  const copy = useCopy();
  const arranged = [...fields.filter((field) => !isLong(field)), ...fields.filter(isLong)];
  return (
    <View className="-m-2 flex-row flex-wrap">
      {arranged.map((field, index) => (
        <Touchable
          key={index}
          aria-label={t('fax.copyField', field)}
          onPress={() => copy(field.value)}
          className={`min-h-11 rounded-xl px-2 py-1.5 hover:bg-canvas ${isLong(field) ? 'w-full' : 'w-1/2 max-w-[200px]'}`}
        >
          <View className="flex-row items-center gap-1.5">
            <Text variant="caption" tone="muted" className="shrink">
              {field.label}
            </Text>
            <Icon name="copy-outline" size={12} tone="link" />
          </View>
          <Text variant="label">{field.value}</Text>
        </Touchable>
      ))}
    </View>
  );
}
