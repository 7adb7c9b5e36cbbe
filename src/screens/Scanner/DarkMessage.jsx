import { ScrollView } from 'react-native';
import { EmptyState, ThemeScope } from '../../components';

/** An empty state in the middle of the charcoal frame, which is dark in both themes. */
export function DarkMessage({ children, ...state }) {
  return (
    <ThemeScope scheme="dark">
      <ScrollView contentContainerClassName="grow justify-center px-4 pb-16">
        <EmptyState {...state} />
        {children}
      </ScrollView>
    </ThemeScope>
  );
}
