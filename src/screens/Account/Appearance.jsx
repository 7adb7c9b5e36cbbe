import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceCard, ChoiceGroup, InnerFrame } from '../../components';
import {
  APPEARANCES,
  chooseAppearance,
  selectAppearance,
} from '../../features/Appearance/appearanceSlice';

const ICONS = { system: 'contrast-outline', light: 'sunny-outline', dark: 'moon-outline' };

export function Appearance() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const current = useSelector(selectAppearance);
  return (
    <InnerFrame title={t('appearance.title')}>
      <ChoiceGroup label={t('appearance.title')}>
        {APPEARANCES.map((choice) => (
          <ChoiceCard
            key={choice}
            icon={ICONS[choice]}
            title={t(`appearance.names.${choice}`)}
            subtitle={t(`appearance.hints.${choice}`)}
            selected={choice === current}
            onPress={() => dispatch(chooseAppearance(choice))}
          />
        ))}
      </ChoiceGroup>
    </InnerFrame>
  );
}
