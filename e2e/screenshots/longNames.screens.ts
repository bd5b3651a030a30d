import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { addDays, getToday } from '../../src/lib/calendarDate';
import {
  addMembers,
  createComment,
  createProject,
  createSprint,
  createTask,
  createUser,
  expect,
  moveTask,
  screenshotTest as test,
} from '../support';

// The names are near the API's length limits: 60 for people and sprints, 80 and 120 for titles.
const UNBROKEN_WORD = 'Hochwasserfrühwarnsystemwartungsvertragsverlängerungsantrag';
const CJK_TEXT = '河川沿いの自転車シェアリング実証実験に向けた駐輪場の設置計画と保守運用体制の整備';
const PROJECT_NAME = `${UNBROKEN_WORD} 🌊 実証実験 Phase Two`;
const PHASE_NAMES = [`${UNBROKEN_WORD} and its review by the transport committee`, CJK_TEXT];
const TASK_TITLES = [
  `${UNBROKEN_WORD}${UNBROKEN_WORD.toLowerCase()}`,
  `🚲🔒 ${CJK_TEXT}${CJK_TEXT}`,
  'Agree the accessibility requirements for all twelve riverside stations with the city council’s transport committee 🎉',
];
const DISPLAY_NAMES = [
  'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwaren',
  '🦊 María de los Ángeles Fernández-Villanueva y Castellanos',
  '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末',
];
const UNCITED = { page: null, quote: null, contextBefore: null, contextAfter: null };

async function createTeamProject() {
  const users = await Promise.all(DISPLAY_NAMES.map((displayName) => createUser({ displayName })));
  const owner = users[0]!;
  const projectId = await createProject(owner, {
    title: PROJECT_NAME,
    deliverables: TASK_TITLES.map((text) => ({ ...UNCITED, text })),
    phases: PHASE_NAMES.map((name, order) => ({
      ...UNCITED,
      name,
      order,
      startDate: null,
      endDate: null,
    })),
    deadline: addDays(getToday(), 5),
  });
  const profile = { jobTitle: UNBROKEN_WORD, skills: `${CJK_TEXT}, React` };
  const members = users.slice(1).map((member) => ({ ...member, ...profile }));
  await addMembers(owner, projectId, members);
  return { owner, users, projectId, projectPath: `/projects/${projectId}` };
}

/** Adds a chain of three tasks in one sprint. The first is overdue and the second is due today. */
async function createPlannedProject() {
  const project = await createTeamProject();
  const { owner, users, projectId } = project;
  const taskIds: string[] = [];
  for (const [index, title] of TASK_TITLES.entries()) {
    const dueDate = addDays(getToday(), (index - 1) * 3);
    const taskId = await createTask(owner, projectId, {
      title,
      phase: PHASE_NAMES[index % PHASE_NAMES.length]!,
      assigneeId: users[index]!.id,
      startDate: addDays(dueDate, -2),
      dueDate,
      dependsOn: taskIds.slice(-1),
    });
    taskIds.push(taskId);
  }
  await moveTask(owner, taskIds[0]!, 'in_progress');
  const dates = { startDate: getToday(), endDate: addDays(getToday(), 13) };
  await createSprint(owner, projectId, { name: UNBROKEN_WORD, taskIds, ...dates });
  await createComment(users[1]!, taskIds[1]!, TASK_TITLES[0]!, [owner, users[2]!]);
  await owner.api.POST('/projects/{project_id}/announcements', {
    params: { path: { project_id: projectId } },
    body: { id: randomUUID(), body: TASK_TITLES.join(' ') },
  });
  return { ...project, taskPath: `${project.projectPath}/tasks/${taskIds[1]}` };
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().tap();
}

function expectVisibleText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('home and the project tabs', async ({ page, openApp, captureScreen }) => {
  const { users, owner } = await createPlannedProject();
  await openApp(users[1]!);
  await expectVisibleText(page, PROJECT_NAME);
  await captureScreen('projects');
  await page.getByRole('tab', { name: 'My work' }).tap();
  await captureScreen('my-work');
  await tapButton(page, /^Notifications/);
  await expectVisibleText(page, CJK_TEXT);
  await captureScreen('notifications');

  await openApp(owner);
  await tapButton(page, PROJECT_NAME);
  await tapButton(page, 'Not now');
  await captureScreen('overview');
  for (const name of ['Kanban', 'Gantt', 'Sprint', 'Calendar', 'Activity', 'Settings']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toBeHidden();
    await captureScreen(name.toLowerCase());
  }
});

test('a task', async ({ page, openApp, captureScreen }) => {
  const { owner, taskPath } = await createPlannedProject();
  await openApp(owner, taskPath);
  await expectVisibleText(page, 'Technical steps');
  await captureScreen('task');
  await tapButton(page, /^Assignee/);
  await captureScreen('assignee');
  await tapButton(page, 'Close');
  await page.getByRole('heading', { name: 'Outputs' }).scrollIntoViewIfNeeded();
  await captureScreen('task-scrolled');
  await tapButton(page, 'Edit what blocks this task');
  await captureScreen('dependencies');

  await openApp(owner, `${taskPath}/comments`);
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('@');
  await captureScreen('comments');
});

test('the other screens of a project', async ({ page, openApp, captureScreen }) => {
  const { owner, projectPath } = await createPlannedProject();
  for (const name of ['summary', 'team', 'deliverables', 'announcements', 'reschedule']) {
    await openApp(owner, `${projectPath}/${name}`);
    await expectVisibleText(page, name === 'team' ? DISPLAY_NAMES[1]! : UNBROKEN_WORD);
    await captureScreen(name);
  }
});

test('the plan, friends and the account', async ({ page, openApp, captureScreen }) => {
  const { owner, projectPath } = await createTeamProject();
  await openApp(owner, `${projectPath}/plan`);
  await expect(page.getByRole('button', { name: /^Accept \d+ tasks$/ })).toBeVisible();
  await captureScreen('plan');
  await page.getByText(CJK_TEXT, { exact: true }).first().scrollIntoViewIfNeeded();
  await captureScreen('plan-scrolled');

  await openApp(owner, '/friends');
  await expectVisibleText(page, DISPLAY_NAMES[1]!);
  await captureScreen('friends');
  await openApp(owner, '/account');
  await expectVisibleText(page, owner.email);
  await captureScreen('account');
});
