import { useWindowDimensions } from 'react-native';

const ROOMY_WINDOW = 1180;

/** Whether a table, or a form beside its preview, fits next to the sidebar. */
export const useIsRoomy = () => useWindowDimensions().width >= ROOMY_WINDOW;
