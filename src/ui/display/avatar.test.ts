import { getAvatarColorIndex, getInitials } from './avatar';

test.each([
  ['Maya Okafor', 'MO'],
  ['  maya  ', 'M'],
  ['Ana María de la Cruz', 'AC'],
  ['E\u0301lodie Østergaard', 'ÉØ'],
  ['Анна Петрова', 'АП'],
  ['王小明', '王'],
  ['山田\u3000太郎', '山'],
  ['김 민준', '김'],
  ['𠮷田', '𠮷'],
  ['🚀 Sam (Ops)', 'SO'],
  ['👩🏽‍💻🚀', '👩🏽‍💻'],
  ['🇧🇷🇵🇹', '🇧🇷'],
  [' ', '?'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});

test('a small avatar takes the first initial only', () => {
  expect(getInitials('Maya Okafor', 1)).toBe('M');
});

test('user ids spread over every avatar colour', () => {
  const userIds = Array.from({ length: 60 }, (_, index) => `7c9e6679-7425-40de-944b-${index}`);
  const indexes = new Set(userIds.map((id) => getAvatarColorIndex(id, 6)));
  expect(indexes).toEqual(new Set([0, 1, 2, 3, 4, 5]));
});
