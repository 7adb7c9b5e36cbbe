import { StackActions } from '@react-navigation/native';
import { isTab, TABS } from './sections';

const GOING_TO = ['NAVIGATE', 'POP_TO', 'REPLACE'];

/** Lets a pushed screen go to a tab by its bare name, closing whatever lies over the tabs. */
export const tabsByName = (router) => ({
  getStateForAction(state, action, options) {
    const { name, params } = action.payload ?? {};
    const isForTab = GOING_TO.includes(action.type) && isTab(name);
    return router.getStateForAction(
      state,
      isForTab ? StackActions.popTo(TABS, { screen: name, params }) : action,
      options,
    );
  },
});
