import { t } from 'i18next';

/** A navigator's children, from the entries of `routes.js` files. */
export const screensOf = (Screen, routes) =>
  routes.map(({ name, component, title, options }) => (
    <Screen
      key={name}
      name={name}
      component={component}
      options={{ headerShown: false, title: t(title), ...options }}
    />
  ));
