import { ScanCorners } from './ScanCorners';
import { Scanner } from './Scanner';

// The swipe back would take over a drag of either left corner.
const options = { gestureEnabled: false };

export default [
  { name: 'Scanner', component: Scanner, path: 'send/scan', title: 'scanner:title' },
  {
    name: 'ScanCorners',
    component: ScanCorners,
    path: 'send/corners/:pageId',
    title: 'scanner:corners.title',
  },
].map((route) => ({ ...route, section: 'Send', options }));
