import { OAUTH_TOOL_IDS } from '@faxwren/domain/integrations/tools.js';

/** What to paste for the tools that connect by URL. */
export const WEBHOOK_URLS = {
  teams:
    'https://default1a2b.3c.environment.api.powerplatform.com:443/powerautomate/automations/direct/workflows/4d5e/triggers/manual/paths/invoke?api-version=1&sp=%2Ftriggers%2Fmanual%2Frun&sv=1.0&sig=front-desk-sig',
  googleChat:
    'https://chat.googleapis.com/v1/spaces/AAAAfront/messages?key=stand-in-key&token=front-desk-token%3D',
};

export const clientOf = (tool) => ({ clientId: `${tool}-client`, clientSecret: `${tool}-secret` });

/** `settings.tools` for the stand-ins served at `toolsUrl`. */
export function devToolSettings(toolsUrl) {
  const addressesOf = (tool) => ({
    consentUrl: `${toolsUrl}/${tool}/consent`,
    siteUrl: `${toolsUrl}/${tool}/site`,
  });
  return Object.fromEntries(
    OAUTH_TOOL_IDS.map((tool) => [tool, { ...clientOf(tool), ...addressesOf(tool) }]),
  );
}
