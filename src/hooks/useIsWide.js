import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from '../constants/layout';

export const useIsWide = () => useWindowDimensions().width >= WIDE_WINDOW;
