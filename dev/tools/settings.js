const OAUTH_TOOLS = ['hubspot', 'clio', 'asana', 'notion', 'airtable', 'sheets', 'slack'];

export const clientOf = (tool) => ({ clientId: `${tool}-client`, clientSecret: `${tool}-secret` });

/** `settings.tools` for the stand-ins served at `toolsUrl`. */
export function devToolSettings(toolsUrl) {
  return Object.fromEntries(
    OAUTH_TOOLS.map((tool) => [
      tool,
      { ...clientOf(tool), consentUrl: `${toolsUrl}/${tool}/consent` },
    ]),
  );
}
