export const googleError = (code, status, message = status) => [
  code,
  { error: { code, message, status } },
];

export const GOOGLE_ERRORS = {
  unauthorized: googleError(401, 'UNAUTHENTICATED'),
  throttled: googleError(429, 'RESOURCE_EXHAUSTED'),
  unavailable: googleError(503, 'UNAVAILABLE'),
  crashed: googleError(500, 'INTERNAL'),
  rejected: googleError(400, 'INVALID_ARGUMENT'),
};
