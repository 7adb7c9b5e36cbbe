import { DEFAULT_BASE_PORT, stackAddresses } from '../launcher/addresses.js';
import { devToolSettings } from '../tools/settings.js';

export const SHARED_NUMBER = '+12025550100';

/** The `settings` port of a local stack. None of these secrets guards anything real. */
export function devSettings(urls = stackAddresses(DEFAULT_BASE_PORT)) {
  return {
    sharedNumber: SHARED_NUMBER,
    appUrl: urls.webUrl,
    apiUrl: urls.apiUrl,
    emailToFaxAddress: 'send@fax.faxwren.test',
    carrierNoticeSecret: 'dev-carrier-notice-secret',
    peppers: {
      current: '1',
      keys: { 1: Buffer.from('a pepper for local development!!').toString('base64') },
    },
    tools: devToolSettings(urls.toolsUrl),
  };
}
