import * as Linking from 'expo-linking';

export const links = {
  open: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  /** Reports the path of the link that started the app, and of each later one. */
  watch(onPath) {
    const report = (url) => {
      const path = url?.match(/^faxwren:\/\/+(.+)/)?.[1];
      if (path) onPath(`/${path}`);
    };
    Linking.getInitialURL().then(report);
    const subscription = Linking.addEventListener('url', ({ url }) => report(url));
    return () => subscription.remove();
  },

  /** A phone has no address bar to clear. */
  clearAddress() {},
};
