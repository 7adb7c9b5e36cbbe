import { usePorts } from '../../context/PortsContext';
import { ConnectionStatus } from './connections/ConnectionStatus';

/** Set-up belongs to the web dashboard. On a phone, every such screen shows the status instead. */
export const dashboardOnly = (Screen) =>
  function DashboardOnly(props) {
    return usePorts().config.isDashboard ? <Screen {...props} /> : <ConnectionStatus />;
  };
