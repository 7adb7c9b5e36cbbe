/** The stack's first screen, which holds the tabs. */
export const TABS = 'Tabs';

/** Send is in the tab bar too, but opens its flow over the tabs. */
export const TAB_NAMES = ['Inbox', 'Outbox', 'Account'];

export const isTab = (name) => TAB_NAMES.includes(name);

/** What the sidebar lists. `tab` is where Back leads from a link straight into the section. */
export const SECTIONS = [
  { name: 'Inbox', screen: 'Inbox', icon: 'file-tray', tab: 'Inbox', inTabBar: true },
  { name: 'Outbox', screen: 'Outbox', icon: 'paper-plane', tab: 'Outbox', inTabBar: true },
  { name: 'Send', screen: 'SendSources', icon: 'add-circle', tab: 'Inbox', inTabBar: true },
  { name: 'Integrations', screen: 'Integrations', icon: 'git-network', tab: 'Account' },
  { name: 'Developer', screen: 'Developer', icon: 'code-slash', tab: 'Account' },
  { name: 'Account', screen: 'Account', icon: 'person-circle', tab: 'Account', inTabBar: true },
];
