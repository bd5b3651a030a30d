import { createSearchMatcher, normalizeSearchText } from './search';

test.each([
  ['cafe', 'Café'],
  ['CAFÉ', 'cafe'],
  ['lodz', 'Łódź'],
  ['strasse', 'Straße'],
  ["rider's", 'Rider’s guide'],
  ['“pilot”', 'The "Pilot" phase'],
  ['ＡＰＩ', 'Dock API'],
  ['地图', '车站地图'],
  ['(v2', 'Map (v2)'],
])('%s matches %s', (query, text) => {
  expect(createSearchMatcher(query)(normalizeSearchText(text))).toBe(true);
});

test('every word of the query must match', () => {
  expect(createSearchMatcher('dock map')(normalizeSearchText('Dock API'))).toBe(false);
});
