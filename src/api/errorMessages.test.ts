import { ApiError, type ApiErrorCode } from './apiError';
import { getErrorMessage } from './errorMessages';

test.each<[ApiErrorCode, number, string]>([
  ['member_limit_exceeded', 25, 'A project can have up to 25 members.'],
  ['task_limit_exceeded', 20_000, 'A project can have up to 20,000 tasks.'],
])('%s states the maxCount that the server sent', (code, maxCount, expected) => {
  expect(getErrorMessage(new ApiError(code, code, 409, { maxCount }))).toBe(expected);
});

test('a limit error without maxCount has the general message', () => {
  const error = new ApiError('task_limit_exceeded', 'task_limit_exceeded', 409);

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});
