/** Without a DSN, Sentry is never loaded and nothing is reported. */
export function createCrashReports(dsn) {
  const started = dsn ? import('./sentry').then(({ startSentry }) => startSentry({ dsn })) : null;
  return { report: (error) => started?.then((report) => report(error)) };
}
