export const links = {
  async open(url) {
    window.open(url, '_blank', 'noopener');
  },
  leaveFor: (url) => window.location.assign(url),
  /** A page can't open the browser's settings. */
  openSettings: null,
  /** In a browser the navigator reads the address bar itself. */
  watch: () => () => {},
  clearAddress: () => window.history.replaceState(null, '', '/'),
};

export const network = {
  watch(onChange) {
    const watching = new AbortController();
    const report = () => onChange(navigator.onLine);
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

export const sharing = {
  async share({ bytes, name, mimeType }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href));
  },
};

/** Pushes go to phones only. */
export const notifications = {
  permission: async () => 'unsupported',
  watchTaps: () => () => {},
};
