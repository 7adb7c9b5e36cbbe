import { useToolConnectionsQuery } from './connectionsApi';

/** How many tools are connected, and how many more need reconnecting. */
export function useConnectionCount() {
  const { data: connections = [] } = useToolConnectionsQuery();
  const connected = connections.filter(({ status }) => status === 'connected').length;
  return { connected, broken: connections.length - connected };
}
