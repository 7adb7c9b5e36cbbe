/**
 * Lets a port be taken off the air: while it is unreachable every call fails, as it would if the
 * connection were refused. `failure` adds the fields that the port's own errors carry.
 */
export function withOutage(name, methods, failure = {}) {
  let reachable = true;
  const guard =
    (method) =>
    async (...args) => {
      if (reachable) return method(...args);
      const error = new Error(`The ${name} stand-in is unreachable.`);
      throw Object.assign(error, { code: 'ECONNREFUSED' }, failure);
    };

  return {
    port: Object.fromEntries(Object.entries(methods).map(([key, method]) => [key, guard(method)])),
    setReachable(value) {
      reachable = value;
    },
  };
}
