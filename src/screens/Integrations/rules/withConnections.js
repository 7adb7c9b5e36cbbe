/** `{ rule, connection }` for each rule that belongs to one of these connections. */
export const withConnections = (rules, connections) =>
  rules
    .map((rule) => ({ rule, connection: connections.find(({ id }) => id === rule.connectionId) }))
    .filter(({ connection }) => connection);
