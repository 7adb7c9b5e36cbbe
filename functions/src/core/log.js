const TEXT_FIELDS = ['attemptId', 'code', 'faxId', 'jobId', 'jobType', 'route', 'tool', 'userId'];
const NUMBER_FIELDS = ['count', 'pages', 'status', 'tries'];
const CODE = /^([A-Za-z_/-]{1,60}|\d{1,3})$/;
const FRAME = /^\s+at .+:\d+:\d+\)?$/;
const MAX_FRAMES = 8;

/** An error's message can quote a name or a number, so only its kind and its frames are kept. */
function describeError(error) {
  const code = (value) => (CODE.test(value ?? '') ? String(value) : undefined);
  const frames = String(error?.stack).replace(String(error?.message), '').split('\n');
  return {
    name: code(error?.name),
    code: code(error?.code),
    frames: frames
      .filter((line) => FRAME.test(line))
      .slice(0, MAX_FRAMES)
      .map((line) => line.trim()),
    ...(error?.cause instanceof Error && { cause: describeError(error.cause) }),
  };
}

function allowedFields({ error, ...fields }) {
  const isAllowed = ([key, value]) =>
    TEXT_FIELDS.includes(key) || (NUMBER_FIELDS.includes(key) && typeof value === 'number');
  return {
    ...Object.fromEntries(Object.entries(fields).filter(isAllowed)),
    ...(error !== undefined && { error: describeError(error) }),
  };
}

/** A log of named events. Any field that is not on the lists above is dropped. */
export function createLog(sink) {
  const at =
    (severity) =>
    (event, fields = {}) =>
      sink.write({ severity, message: event, ...allowedFields(fields) });
  return { info: at('INFO'), warn: at('WARNING'), error: at('ERROR') };
}
