import { redactError } from './redactError';

function serializeError(error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

test.each([
  ['a message', new Error('Secret plan')],
  ['a message line that looks like a frame', new Error('Meet\n    at Secret place')],
  ['a cause', new Error('Failed', { cause: 'Secret plan' })],
  ['a property', Object.assign(new Error('Failed'), { details: 'Secret plan' })],
  ['a thrown string', 'Secret plan'],
])('redaction removes user content in %s', (_description, error) => {
  expect(serializeError(redactError(error))).not.toContain('Secret');
});
