import { useSelector } from 'react-redux';
import { selectIsOnline } from '../features/Connection/connectionSlice';

export const useIsOnline = () => useSelector(selectIsOnline);
