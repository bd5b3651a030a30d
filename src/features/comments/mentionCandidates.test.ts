import { buildMember, USER_ID } from '../../../dev/fakeServer/fixtures';
import { findMentionCandidates, findMentionQuery, insertMention } from './mentionCandidates';

const zoe = buildMember({ userId: 'zoe', displayName: 'Zoë Müller', role: 'member' });
const members = [
  buildMember(),
  zoe,
  ...[
    { userId: 'wang', displayName: '王小明' },
    { userId: 'rosa', displayName: 'Rosa Diaz' },
    { userId: 'sam-1', displayName: 'Sam Rivera' },
    { userId: 'sam-2', displayName: 'Sam Rivera' },
    { userId: 'sam-3', displayName: 'Sam Rivera', jobTitle: 'QA' },
  ].map((fields) => buildMember({ ...fields, role: 'member' })),
];

function findCandidates(queryText: string) {
  return findMentionCandidates(members, queryText, { userId: USER_ID, assigneeId: null });
}

test.each([
  ['@', ''],
  ['Ask (@zo', 'zo'],
  ['@Sam R', 'Sam R'],
  ['请问＠小', '小'],
  ['maya@example', undefined],
  ['Meet @ noon', undefined],
  ['@Sam\nHi', undefined],
])('the query of “%s” is %p', (text, expectedText) => {
  expect(findMentionQuery({ text, mentions: [] }, text.length)?.text).toBe(expectedText);
});

test('a chosen mention ends the query', () => {
  const content = insertMention({ text: 'Hi @z', mentions: [] }, { start: 3, end: 5 }, zoe);

  expect(content.text).toBe('Hi @Zoë Müller ');
  expect(findMentionQuery(content, content.text.length)).toBeUndefined();
});

test.each([
  ['ZOE mull', ['zoe']],
  ['小明', ['wang']],
  ['sa', ['sam-1', 'sam-2', 'sam-3', 'rosa']],
  ['maya', []],
])('“%s” suggests %j', (queryText, expectedIds) => {
  expect(findCandidates(queryText).map(({ member }) => member.userId)).toEqual(expectedIds);
});

test('members with the same name have different details', () => {
  const details = findCandidates('sam').map(({ detail }) => detail);
  expect(details).toEqual(['Joined first', 'Joined second', 'QA']);
});
