import { Resolver } from 'node:dns/promises';

/** The DNS port, for DKIM keys. It asks the platform's resolver unless `servers` are given. */
export function createDnsResolver({ servers } = {}) {
  const resolver = new Resolver({ timeout: 3000, tries: 2 });
  if (servers) resolver.setServers(servers);
  return { resolve: (name, type) => resolver.resolve(name, type) };
}
