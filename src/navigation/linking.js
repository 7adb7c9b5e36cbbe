import { getStateFromPath } from '@react-navigation/native';
import { routeNamed, stackRoutes, tabRoutes } from './routes';
import { SECTIONS, TABS } from './sections';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const config = { screens: { [TABS]: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) } };

/** Puts a linked screen's own tab beneath it, so that Back has somewhere to go. */
export function stateForPath(path) {
  const state = getStateFromPath(path, config);
  const screen = state?.routes[0];
  if (!screen || screen.name === TABS) return state;
  const { section } = routeNamed(screen.name);
  const { tab } = SECTIONS.find(({ name }) => name === section);
  return { index: 1, routes: [{ name: TABS, state: { routes: [{ name: tab }] } }, screen] };
}

// A phone's links come through the store instead, where they outlast signing in.
export const linking = {
  prefixes: [],
  config,
  getStateFromPath: stateForPath,
  getInitialURL: () => null,
  subscribe: () => () => {},
};
