const MB = 1_000_000;

const required = (key) => ({ key, optional: false });
const optional = (key) => ({ key, optional: true });

/**
 * What the dashboard and the server both know about each tool. `pickers` choose the destination;
 * one with `after` lists what lies inside that earlier choice. No `maxPdfBytes` means no files.
 */
export const TOOLS = {
  hubspot: {
    name: 'HubSpot',
    kind: 'crm',
    records: ['note', 'task'],
    pickers: [required('assignee')],
    maxPdfBytes: 20 * MB,
  },
  clio: {
    name: 'Clio',
    kind: 'crm',
    records: ['note', 'task'],
    pickers: [required('assignee'), optional('matter')],
    regions: ['us', 'ca', 'eu', 'au'],
    maxPdfBytes: 100 * MB,
  },
  asana: {
    name: 'Asana',
    kind: 'project',
    records: ['task'],
    pickers: [
      required('workspace'),
      { ...required('project'), after: 'workspace' },
      { ...optional('assignee'), after: 'workspace' },
    ],
    maxPdfBytes: 100 * MB,
  },
  notion: {
    name: 'Notion',
    kind: 'project',
    records: ['row'],
    pickers: [required('database')],
    maxPdfBytes: 20 * MB,
  },
  airtable: {
    name: 'Airtable',
    kind: 'project',
    records: ['row'],
    pickers: [required('base'), { ...required('table'), after: 'base' }],
    maxPdfBytes: 5 * MB,
    pdfNeedsColumn: true,
  },
  sheets: {
    name: 'Google Sheets',
    kind: 'project',
    records: ['row'],
    pickers: [required('spreadsheet'), { ...required('tab'), after: 'spreadsheet' }],
    createsLog: true,
  },
  slack: {
    name: 'Slack',
    kind: 'chat',
    records: ['message'],
    pickers: [required('channel')],
    maxPdfBytes: 100 * MB,
  },
  teams: { name: 'Microsoft Teams', kind: 'chat', records: ['message'], pickers: [], byUrl: true },
  googleChat: { name: 'Google Chat', kind: 'chat', records: ['message'], pickers: [], byUrl: true },
};

export const TOOL_IDS = Object.keys(TOOLS);
export const OAUTH_TOOL_IDS = TOOL_IDS.filter((tool) => !TOOLS[tool].byUrl);
export const TOOL_KINDS = ['crm', 'project', 'chat'];

export const MAX_CONNECTIONS = 20;
export const MAX_RULES = 50;

export const writesRows = (tool) => TOOLS[tool].records.includes('row');
