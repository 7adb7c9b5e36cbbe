import ipaddr from 'ipaddr.js';
import { createOutboundHttp } from '../../functions/src/adapters/outboundHttp.js';

const VENDOR_HOSTS = {
  hubspot: /^api\.hubapi\.com$/,
  clio: /(^|\.)app\.clio\.com$|^clio-documents\.s3\.amazonaws\.com$/,
  asana: /^app\.asana\.com$/,
  notion: /^api\.notion\.com$/,
  airtable: /(^|\.)airtable\.com$/,
  sheets: /^(oauth2|sheets|www)\.googleapis\.com$/,
  slack: /(^|\.)slack\.com$/,
  teams: /\.powerplatform\.com$/,
  googleChat: /^chat\.googleapis\.com$/,
};

function standInUrl(url, toolsUrl) {
  if (!toolsUrl || !URL.canParse(url)) return url;
  const { hostname, pathname, search } = new URL(url);
  const tool = Object.keys(VENDOR_HOSTS).find((id) => VENDOR_HOSTS[id].test(hostname));
  return tool ? `${toolsUrl}/${tool}${pathname}${search}` : url;
}

/**
 * The shipped client turned inside out: it reaches loopback and nothing else, plain HTTP included.
 * With `toolsUrl`, a request for a vendor's host goes to that vendor's stand-in.
 */
export function createDevHttp({ toolsUrl } = {}) {
  const http = createOutboundHttp({
    protocols: ['http:', 'https:'],
    resolve: async (hostname) => (hostname === 'localhost' ? ['127.0.0.1', '::1'] : []),
    allowsAddress: (address) => ipaddr.process(address).range() === 'loopback',
  });
  return {
    check: ({ url }) => http.check({ url: standInUrl(url, toolsUrl) }),
    request: (request) => http.request({ ...request, url: standInUrl(request.url, toolsUrl) }),
  };
}
