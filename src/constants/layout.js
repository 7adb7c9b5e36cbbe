/** From this window width on, the sidebar replaces the tab bar. */
export const WIDE_WINDOW = 900;
