import { useWindowDimensions } from 'react-native';

const SPLIT_WINDOW = 1160;

/** True when the window has room for the list and an open fax beside the sidebar. */
export const useIsSplit = () => useWindowDimensions().width >= SPLIT_WINDOW;
