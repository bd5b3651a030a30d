import type { Schemas } from '../../src/api/types';

export const USER_ID = 'user-maya';
export const PROJECT_ID = 'project-bike-share';

type Overrides<Name extends keyof Schemas> = Partial<Schemas[Name]>;

export function buildAccount(overrides: Overrides<'Account'> = {}): Schemas['Account'] {
  return {
    id: USER_ID,
    displayName: 'Maya Okafor',
    email: 'maya@example.com',
    emailVerified: true,
    hasPassword: true,
    githubLinked: false,
    timeZone: 'America/Los_Angeles',
    plan: 'free',
    projectsCreated: 0,
    summariesUsed: 0,
    freeProjectLimit: 5,
    freeSummaryLimit: 5,
    createdAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}

export function buildIntegrations(
  overrides: Overrides<'Integrations'> = {},
): Schemas['Integrations'] {
  return {
    appleSignIn: false,
    billingStores: ['app_store'],
    github: true,
    legalDocuments: [],
    ...overrides,
  };
}

export function buildMember(overrides: Overrides<'ProjectMember'> = {}): Schemas['ProjectMember'] {
  return {
    userId: USER_ID,
    displayName: 'Maya Okafor',
    role: 'owner',
    jobTitle: '',
    skills: '',
    ...overrides,
  };
}

/** A project that the signed-in test user owns. */
export function buildProject(overrides: Overrides<'ProjectDetail'> = {}): Schemas['ProjectDetail'] {
  return {
    id: PROJECT_ID,
    ownerId: USER_ID,
    name: 'Riverside Bike Share',
    summary: {
      title: 'Riverside Bike Share',
      titleCitation: null,
      scope: '',
      scopeCitation: null,
      goals: [],
      deliverables: [],
      risks: [],
      phases: [],
      deadline: null,
      deadlineCitation: null,
    },
    startDate: '2027-03-01',
    deadline: null,
    workingWeekdays: [1, 2, 3, 4, 5],
    repoUrl: null,
    githubUnlinked: false,
    archived: false,
    revision: 1,
    members: [buildMember()],
    sprints: [],
    createdAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}

export function buildSprint(overrides: Overrides<'ProjectSprint'> = {}): Schemas['ProjectSprint'] {
  return {
    id: 'sprint-2',
    name: 'Sprint 2',
    startDate: '2027-03-15',
    endDate: '2027-03-26',
    state: 'planned',
    carriedOverCount: 0,
    ...overrides,
  };
}

export function buildTaskCard(overrides: Overrides<'TaskCard'> = {}): Schemas['TaskCard'] {
  return {
    id: 'task-station-map',
    title: 'Build station map',
    status: 'todo',
    wasReopened: false,
    position: 1,
    assigneeId: USER_ID,
    sprintId: null,
    phase: 'Build',
    startDate: null,
    dueDate: null,
    dependsOn: [],
    stepCount: 0,
    commentCount: 0,
    doneStepCount: 0,
    githubIssueNumber: null,
    ...overrides,
  };
}

export function buildTaskDetail(overrides: Overrides<'TaskDetail'> = {}): Schemas['TaskDetail'] {
  return {
    ...buildTaskCard(),
    projectId: PROJECT_ID,
    creatorId: USER_ID,
    description: '',
    assignmentReason: '',
    estimateDays: null,
    sourcePage: null,
    techSteps: [],
    risks: [],
    deliverableIds: [],
    updatedAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}

export function buildProjectChange(
  overrides: Overrides<'ProjectChange'> = {},
): Schemas['ProjectChange'] {
  return {
    projectId: PROJECT_ID,
    revision: 2,
    tasks: [],
    deletedTaskIds: [],
    staleTopics: [],
    ...overrides,
  };
}

export function buildForecast(
  overrides: Overrides<'ProjectForecast'> = {},
): Schemas['ProjectForecast'] {
  return {
    progress: 0,
    finishDate: null,
    daysToSpare: null,
    delayingTaskId: null,
    isPlannedLate: false,
    criticalTaskIds: [],
    ...overrides,
  };
}

export function buildContact(overrides: Overrides<'Contact'> = {}): Schemas['Contact'] {
  return {
    id: 'user-tom',
    displayName: 'Tom Lindqvist',
    email: 'tom@example.com',
    sharedProjectCount: 0,
    requestedAt: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}

export function buildFriendList(overrides: Overrides<'FriendList'> = {}): Schemas['FriendList'] {
  return { friends: [], incoming: [], outgoing: [], ...overrides };
}

export function buildProjectListItem(
  overrides: Overrides<'ProjectListItem'> = {},
): Schemas['ProjectListItem'] {
  return {
    id: PROJECT_ID,
    name: 'Riverside Bike Share',
    role: 'owner',
    archived: false,
    revision: 1,
    progress: 0,
    taskCount: 0,
    doneTaskCount: 0,
    overdueTaskCount: 0,
    finishDate: null,
    daysToSpare: null,
    delayingTaskTitle: null,
    isPlannedLate: false,
    memberCount: 1,
    firstMembers: [{ id: USER_ID, displayName: 'Maya Okafor' }],
    ...overrides,
  };
}

export function buildWorkTask(overrides: Overrides<'WorkTask'> = {}): Schemas['WorkTask'] {
  return {
    id: 'task-station-map',
    projectId: PROJECT_ID,
    title: 'Build station map',
    status: 'todo',
    dueDate: null,
    blockers: [],
    ...overrides,
  };
}
