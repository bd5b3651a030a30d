import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  buildAccount,
  buildProjectChange,
  buildTaskCard,
  device,
  pressButton,
  PROJECT_ID,
  refuseWith,
  renderApp,
  renderScreen,
  server,
  services,
  terminateApp,
} from '../../../tests/render';
import { getBoardQueryOptions } from '../../api/boardCache';
import { queryClient } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { clearSession } from '../auth/session';
import { NotificationBell } from './NotificationBell';
import { buildRows } from './notificationRows';
import { NotificationsScreen } from './NotificationsScreen';
import { NotificationsSection } from './NotificationsSection';
import { PushOffer } from './PushOffer';
import { usePushNotifications } from './usePushNotifications';

const TASK_ID = '00000000-0000-4000-8000-000000000042';
const PROJECT_UUID = '00000000-0000-4000-8000-000000000041';
const THREAD_PATH = `/projects/${PROJECT_ID}/tasks/${TASK_ID}/comments`;
const TARGET = { id: 7, kind: 'mentioned', projectId: PROJECT_ID, targetId: TASK_ID } as const;

function buildItem(fields: Partial<Schemas['NotificationItem']> = {}): Schemas['NotificationItem'] {
  return {
    ...TARGET,
    type: 'mention',
    title: 'Daniel mentioned you',
    body: 'Build the dock API',
    projectName: 'Riverside Bike Share',
    read: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

function arrangeItems(...items: Schemas['NotificationItem'][]) {
  server.arrange('get', '/notifications', { items, nextCursor: null });
}

function PushConnection() {
  usePushNotifications();
  return <NotificationBell />;
}

beforeEach(() => {
  server.arrange('post', '/notifications/{notification_id}/read');
  server.arrange('put', '/push-token');
});

describe('the list', () => {
  test('a tap opens the item and marks it read', async () => {
    arrangeItems(buildItem());
    await renderScreen(<NotificationsScreen />);

    await pressButton(/^Unread, Daniel mentioned you/);

    expect(screen).toHavePathname(THREAD_PATH);
    const [request] = server.getRequests('post', '/notifications/{notification_id}/read');
    expect(request?.path.notification_id).toBe('7');
  });

  test('a double tap opens the item once', async () => {
    arrangeItems(buildItem());
    await renderScreen(<NotificationsScreen />);
    const row = screen.getByRole('button', { name: /^Unread/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await advanceTime();
    act(() => router.back());

    expect(screen).toHavePathname('/');
  });

  test('a long name is shortened in the title', async () => {
    arrangeItems(buildItem({ title: 'Wolfeschlegelsteinhausenbergerdorff mentioned you' }));

    await renderScreen(<NotificationsScreen />);

    expect(screen.getByText('Wolfeschlegels… mentioned you')).toBeOnTheScreen();
  });

  test('a deleted deliverable says so', async () => {
    arrangeItems(buildItem({ kind: 'deliverable_submitted' }));
    server.arrange('get', '/projects/{project_id}/deliverables', { deliverables: [] });
    await renderScreen(<NotificationsScreen />);

    await pressButton(/^Unread/);

    expect(screen.getByText('That deliverable was deleted.')).toBeOnTheScreen();
  });

  test('Mark all read names the newest notification on screen', async () => {
    arrangeItems(buildItem({ id: 9 }), buildItem({ id: 8 }));
    server.arrange('post', '/notifications/read-all');
    await renderScreen(<NotificationsScreen />);
    arrangeItems(buildItem({ id: 9, read: true }), buildItem({ id: 8, read: true }));

    await pressButton('Mark all read');

    expect(server.getRequests('post', '/notifications/read-all')[0]?.body).toEqual({ latestId: 9 });
    expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
  });

  test('an item that two pages hold appears once', () => {
    const pages = [buildItem(), buildItem({ read: true })].map((item) => ({
      items: [item],
      nextCursor: null,
    }));

    expect(buildRows(pages).map((row) => row.key)).toEqual(['earlier', '7']);
  });
});

describe('Account', () => {
  test('settings that failed to load are not shown as switched off', async () => {
    server.arrange('get', '/notification-preferences', refuseWith(403, 'forbidden'));
    await renderScreen(<NotificationsSection />);

    expect(await screen.findByText('Couldn’t load your notification settings')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('a switch that fails to save returns to its stored value', async () => {
    server.arrange('patch', '/notification-preferences', refuseWith(500, 'internal_error'));
    await renderScreen(<NotificationsSection />);

    fireEvent.press(screen.getByRole('switch', { name: 'Mentions' }));
    await advanceTime();

    const [request] = server.getRequests('patch', '/notification-preferences');
    expect(request?.body).toEqual({ type: 'mention', isEnabled: false });
    expect(screen.getByRole('switch', { name: 'Mentions' })).toBeChecked();
  });

  test('a refused prompt leads to Settings', async () => {
    device.push.promptAnswer = 'denied';
    await renderScreen(<NotificationsSection />);

    await pressButton('Turn on');
    await pressButton('Enable in Settings');

    expect(device.push.hasOpenedSettings).toBe(true);
  });
});

describe('the offer on Overview', () => {
  test('accepting it shows the system’s prompt', async () => {
    await renderScreen(<PushOffer />);

    await pressButton('Allow notifications');

    expect(device.push.permission).toBe('granted');
  });

  test('after “Not now” it stays hidden through a restart', async () => {
    await renderScreen(<PushOffer />);
    await pressButton('Not now');

    await terminateApp();
    await renderScreen(<PushOffer />, { account: null });

    expect(screen.queryByText('Don’t miss a deadline')).toBeNull();
    expect(device.push.permission).toBe('undetermined');
  });
});

describe('push', () => {
  function arrangeLocalReminders(...offsetsMs: number[]) {
    server.arrange('get', '/notification-preferences', {
      disabledTypes: [],
      isPushAvailable: false,
    });
    const reminders = offsetsMs.map((offsetMs) => ({
      remindAt: new Date(Date.now() + offsetMs).toISOString(),
      title: 'Due today',
      body: `Task at ${offsetMs}`,
      target: { ...TARGET, id: null, kind: 'due_today' as const, projectId: PROJECT_UUID },
    }));
    server.arrange('get', '/local-reminders', { reminders });
  }

  function getSentTokens() {
    return server.getRequests('put', '/push-token').map(({ body }) => body.token);
  }

  beforeEach(() => {
    device.push.permission = 'granted';
  });

  test('the server gets each token once', async () => {
    await renderScreen(<PushConnection />);

    device.push.emitTokenChange({ platform: 'ios', token: 'device-token' });
    device.push.emitTokenChange({ platform: 'ios', token: 'new-token' });
    await advanceTime();

    expect(getSentTokens()).toEqual(['device-token', 'new-token']);
  });

  test('a permission withdrawn in Settings removes the token', async () => {
    await renderScreen(<PushConnection />);

    act(() => focusManager.setFocused(false));
    device.push.permission = 'denied';
    act(() => focusManager.setFocused(true));
    await advanceTime();

    expect(server.getRequests('delete', '/push-token')).toHaveLength(1);
  });

  test('an arriving push updates the badge', async () => {
    await renderScreen(<PushConnection />);
    server.arrange('get', '/notifications/unread-count', { count: 1 });

    device.push.emitPush(TARGET);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
  });

  test('a push of an unknown kind opens the list', async () => {
    await renderScreen(<PushConnection />);

    act(() => device.push.emitTap({ ...TARGET, kind: 'added_in_a_later_version' }));

    expect(screen).toHavePathname('/notifications');
  });

  test('without a gateway the future reminders are scheduled and no token is sent', async () => {
    arrangeLocalReminders(-60_000, 3_600_000);

    await renderScreen(<PushConnection />);

    expect(device.push.schedule.map(({ body }) => body)).toEqual(['Task at 3600000']);
    expect(getSentTokens()).toEqual([]);
  });

  test('a local reminder holds no null, and a tap opens its task', async () => {
    arrangeLocalReminders(3_600_000);
    await renderScreen(<PushConnection />);
    const { data } = device.push.schedule[0]!;

    act(() => device.push.emitTap(data));

    expect(Object.values(data)).not.toContain(null);
    expect(screen).toHavePathname(`/projects/${PROJECT_UUID}/tasks/${TASK_ID}`);
  });

  test('local reminders follow a task that is not in My work', async () => {
    arrangeLocalReminders();
    await renderScreen(<PushConnection />);
    queryClient.setQueryData(getUserKey('work'), { tasks: [] });
    queryClient.setQueryData(getBoardQueryOptions(PROJECT_ID).queryKey, { revision: 1, tasks: [] });
    arrangeLocalReminders(3_600_000);

    const tasks = [buildTaskCard({ assigneeId: null })];
    device.emitProjectChange(buildProjectChange({ revision: 2, tasks }));
    await advanceTime(2000);

    expect(device.push.schedule).toHaveLength(1);
  });

  test('local reminders follow the account’s time zone', async () => {
    arrangeLocalReminders(3_600_000);
    await renderScreen(<PushConnection />);
    arrangeLocalReminders(7_200_000);
    server.arrange('get', '/account', buildAccount({ timeZone: 'Asia/Tokyo' }));

    device.emitUserChange({ staleTopics: ['account'] });
    await advanceTime();

    expect(device.push.schedule.map(({ body }) => body)).toEqual(['Task at 7200000']);
  });

  test('local reminders are canceled when their switch is turned off', async () => {
    arrangeLocalReminders(3_600_000);
    await renderScreen(<PushConnection />);
    arrangeLocalReminders();
    server.arrange('get', '/notification-preferences', {
      disabledTypes: ['deadline'],
      isPushAvailable: false,
    });

    device.emitUserChange({ staleTopics: ['account'] });
    await advanceTime();

    expect(device.push.schedule).toEqual([]);
  });

  test('local reminders are canceled once the server has a gateway', async () => {
    arrangeLocalReminders(3_600_000);
    await renderScreen(<PushConnection />);
    server.arrange('get', '/notification-preferences', {
      disabledTypes: [],
      isPushAvailable: true,
    });

    device.emitUserChange({ staleTopics: ['account'] });
    await advanceTime();

    expect(device.push.schedule).toEqual([]);
  });

  test('signing out unregisters the device', async () => {
    await renderScreen(<PushConnection />);
    expect(device.push.isRegistered).toBe(true);

    await act(() => clearSession(services));

    expect(device.push.isRegistered).toBe(false);
  });

  test('the push that launched the app opens its item above Home', async () => {
    device.push.launchData = {
      id: 7,
      kind: 'friend_requested',
      projectId: null,
      targetId: TASK_ID,
    };
    server.arrange('get', '/friends', { friends: [], incoming: [], outgoing: [] });

    await renderApp();
    expect(screen).toHavePathname('/friends');

    await pressButton('Back');
    expect(screen).toHavePathname('/');
  });
});
