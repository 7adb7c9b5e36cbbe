import { IconBadge } from '../../components';

const ICONS = {
  hubspot: 'people-outline',
  clio: 'briefcase-outline',
  asana: 'checkbox-outline',
  notion: 'reader-outline',
  airtable: 'layers-outline',
  sheets: 'grid-outline',
  slack: 'chatbubbles-outline',
  teams: 'chatbox-ellipses-outline',
  googleChat: 'chatbubble-ellipses-outline',
};

export function ToolBadge({ tool, ...badge }) {
  return <IconBadge icon={ICONS[tool]} square {...badge} />;
}
