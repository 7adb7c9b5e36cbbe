import { captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../../../package.json';

// Only those that catch errors or tidy stack traces. The others gather context.
const INTEGRATIONS = ['Dedupe', 'GlobalHandlers', 'ReactNativeErrorHandlers', 'RewriteFrames'];
const ERROR_TYPE = /^[A-Za-z]{0,50}(Error|Exception|Rejection|Refusal)$/;
const OUR_CODE = /\.(js|jsx|bundle|jsbundle|hbc)$/;

// A stack starts with the error's message, and a line of that can pass for a frame.
const allowedFrames = (frames = [], message = '') =>
  frames
    .filter(({ filename, lineno }) => lineno && OUR_CODE.test(filename))
    .filter(({ lineno }) => !message.includes(`:${lineno}`))
    .map(({ filename, function: name, lineno, colno }) => ({
      filename,
      function: name,
      lineno,
      colno,
    }));

// An error's message can quote a name, a number or a file name, so it never leaves.
const allowedException = ({ type, value, stacktrace, mechanism }) => ({
  type: ERROR_TYPE.test(type) ? type : 'Error',
  stacktrace: { frames: allowedFrames(stacktrace?.frames, value) },
  mechanism: { type: 'generic', handled: mechanism?.handled },
});

/** Builds the event anew from what is known to be safe. */
function allowedEvent({ event_id, timestamp, level, platform, release, exception }, hint) {
  hint.attachments = [];
  if (!exception) return null;
  const tags = { os: Platform.OS, osVersion: String(Platform.Version) };
  return {
    event_id,
    timestamp,
    level,
    platform,
    release,
    tags,
    exception: { values: exception.values.map(allowedException) },
  };
}

/** Starts Sentry, and gives the function that reports a caught error. */
export function startSentry(options) {
  init({
    ...options,
    release: `faxwren@${version}`,
    // The native SDKs send their own events, which never pass through beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: allowedEvent,
  });
  return captureException;
}
