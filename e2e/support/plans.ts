import { addDays, getToday } from '../../src/lib/calendarDate';
import { createProject } from './projects';
import { addMembers } from './teams';
import { createUser } from './users';

const UNCITED = { page: null, quote: null, contextBefore: null, contextAfter: null };
const DELIVERABLES = [
  'Rider research report',
  'Dock location map',
  'Clickable prototype',
  'Dock and payments API',
  'Rider app for iOS and Android',
  'Operator dashboard',
  'Pilot report',
];
const PROFILES = [
  { displayName: 'Daniel Reyes', skills: 'back-end, SQL, payments' },
  { displayName: 'Priya Nair', skills: 'Figma, UX research, React' },
  { displayName: 'Tom Lindqvist', skills: 'React Native, CI' },
];

/** Creates an owner and a project that has a summary and a team, and no tasks. */
export async function createUnplannedProject({ daysUntilDeadline = 70 } = {}) {
  const [owner, ...members] = await Promise.all([
    createUser({ displayName: 'Maya Okafor' }),
    ...PROFILES.map(async ({ displayName, skills }) => ({
      ...(await createUser({ displayName })),
      skills,
    })),
  ]);
  const projectId = await createProject(owner, {
    scope: 'Launch a docked bike share pilot along the river, with a rider app and 12 stations.',
    deliverables: DELIVERABLES.map((text) => ({ ...UNCITED, text })),
    risks: [{ ...UNCITED, text: 'The payments provider may take weeks to approve the account' }],
    phases: ['Discovery', 'Build', 'Pilot'].map((name, order) => ({
      ...UNCITED,
      name,
      order,
      startDate: null,
      endDate: null,
    })),
    deadline: addDays(getToday(), daysUntilDeadline),
  });
  await addMembers(owner, projectId, members);
  return { owner, projectId };
}
