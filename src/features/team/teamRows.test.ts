import { buildContact, buildMember } from '../../../dev/fakeServer/fixtures';
import { buildTeamRows, buildTeamUpdate } from './teamRows';

const owner = buildMember();
const tom = buildMember({ userId: 'user-tom', displayName: 'Tom Lindqvist', role: 'member' });
const tomProfile = { userId: tom.userId, jobTitle: 'Engineer', skills: 'Maps' };
const NO_CHANGES = { added: [], updated: [], removedUserIds: [] };

function buildUpdate(overrides: Partial<Parameters<typeof buildTeamRows>[0]>) {
  const sources = {
    members: [owner],
    friends: [buildContact()],
    knownProfiles: [tomProfile],
    draft: {},
    prefillsMembers: false,
    ...overrides,
  };
  return buildTeamUpdate(buildTeamRows(sources), sources.members);
}

test('an included friend gets the profile from an earlier project', () => {
  const update = buildUpdate({ draft: { [tom.userId]: { isIncluded: true } } });

  expect(update.added).toEqual([tomProfile]);
});

test('a cleared field is not prefilled again', () => {
  const update = buildUpdate({ draft: { [tom.userId]: { isIncluded: true, skills: '' } } });

  expect(update.added).toEqual([{ ...tomProfile, skills: '' }]);
});

test('a member with an empty profile is prefilled only on request', () => {
  const members = [owner, tom];

  expect(buildUpdate({ members })).toEqual(NO_CHANGES);
  expect(buildUpdate({ members, prefillsMembers: true }).updated).toEqual([tomProfile]);
});

test('a member who joined after the draft began is left alone', () => {
  const draft = { [owner.userId]: { skills: ' Pricing ' } };

  expect(buildUpdate({ members: [owner, tom], draft })).toEqual({
    ...NO_CHANGES,
    updated: [{ userId: owner.userId, jobTitle: '', skills: 'Pricing' }],
  });
});

test('an edited member who left is not added again', () => {
  expect(buildUpdate({ draft: { [tom.userId]: { skills: 'CI' } } })).toEqual(NO_CHANGES);
});

test('an included user who is no longer a friend is dropped', () => {
  const draft = { [tom.userId]: { isIncluded: true } };

  expect(buildUpdate({ friends: [], draft })).toEqual(NO_CHANGES);
});
