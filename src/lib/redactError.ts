const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Returns a copy of `error` with only its name and stack frames. A message, a cause or any other
 * property can quote a user's text.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);
  // The stack starts with the message, whose own lines can look like frames.
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const redactedError = new Error(error.name);
  redactedError.stack = [
    error.name,
    ...lines.filter((line) => STACK_FRAME_PATTERN.test(line)),
  ].join('\n');
  return redactedError;
}
