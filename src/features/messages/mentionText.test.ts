import { applyTextEdit, decodeMentions, encodeMentions, findEditEnd } from './mentionText';

const MARKER = '\uFFFC';
const TOM = { id: 'tom', displayName: 'Tom Lindqvist' };
const content = decodeMentions({ body: `Hi ${MARKER}, ready?`, mentions: [TOM] });

test('a mention reads as the user’s name and is stored without it', () => {
  expect(content.text).toBe('Hi @Tom Lindqvist, ready?');
  expect(encodeMentions(content)).toEqual({ body: `Hi ${MARKER}, ready?`, mentions: ['tom'] });
});

test('a deleted user’s mention has no name', () => {
  const mentions = [{ id: 'tom', displayName: null }];
  expect(decodeMentions({ body: MARKER, mentions }).text).toBe('@Deleted user');
});

test.each([
  ['🚲 Hi @Tom Lindqvist, ready?', `🚲 Hi ${MARKER}, ready?`],
  ['Hi @@Tom Lindqvist, ready?', `Hi @${MARKER}, ready?`],
  ['Hi @Tom Lindqvistt, ready?', `Hi ${MARKER}t, ready?`],
  ['@Tom Lindqvist, ready?', `${MARKER}, ready?`],
  ['Hi @Tom Lindqvist', `Hi ${MARKER}`],
])('a mention survives the edit to “%s”', (text, body) => {
  expect(encodeMentions(applyTextEdit(content, text))).toEqual({ body, mentions: ['tom'] });
});

test('an edited mention becomes plain text', () => {
  expect(applyTextEdit(content, 'Hi @Tom Lindqvis, ready?').mentions).toEqual([]);
});

test.each([
  ['sam-1', ['sam-1']],
  ['sam-2', []],
])('deleting one of two equal labels never mentions the wrong user (%s)', (id, expectedIds) => {
  const mentions = ['sam-1', id].map((userId) => ({ id: userId, displayName: 'Sam' }));
  const namesakes = decodeMentions({ body: `${MARKER} ${MARKER} hi`, mentions });
  expect(encodeMentions(applyTextEdit(namesakes, '@Sam hi')).mentions).toEqual(expectedIds);
});

test('a pasted marker is not a mention', () => {
  expect(encodeMentions({ text: `a${MARKER}b`, mentions: [] }).body).toBe('ab');
});

test.each([
  ['Hi ', 'Hi @', 4],
  ['Hi there', 'Hi @there', 4],
  ['Hi @to', 'Hi @t', 5],
])('the edit from “%s” to “%s” ends at %i', (previousText, text, expectedIndex) => {
  expect(findEditEnd(previousText, text)).toBe(expectedIndex);
});
