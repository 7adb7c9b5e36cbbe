import { useNavigation, useNavigationState } from '@react-navigation/native';
import { InnerFrame } from '../../components';

/** A screen beneath Integrations. Back leads there even when the screen was opened by its address. */
export function SubFrame(props) {
  const navigation = useNavigation();
  const isLinked = useNavigationState(({ routes }) => routes.length <= 2);
  return (
    <InnerFrame onBack={isLinked ? () => navigation.popTo('Integrations') : undefined} {...props} />
  );
}
