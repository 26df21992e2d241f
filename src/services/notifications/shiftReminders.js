import { formatTime } from '@hourwell/domain/format';
import { MAX_PAGE_SIZE } from '@hourwell/domain/limits';
import { listShiftReminders } from '@hourwell/domain/reminders/shiftReminders';
import { addDaysToDate, getDateInZone } from '@hourwell/domain/time';
import { i18n } from '../../i18n';
import { observeQuery, refreshQuery } from '../cache/serviceQuery';
import { ME_QUERY_KEY, REMINDER_SCHEDULE_QUERY_KEY } from '../cache/snapshot';
import { readPunchedInAt } from '../punches/punchState';
import { createSerialTask } from '../serialTask';
import { combineCleanups } from '../subscriptions';

// Counted from the date in UTC, which covers last night's shift in every time zone.
const LOOKBEHIND_DAYS = 2;
const LOOKAHEAD_DAYS = 7;

async function fetchSchedule({ adapters, api, session }) {
  const today = getDateInZone(adapters.clock.now(), 'UTC');
  const from = addDaysToDate(today, -LOOKBEHIND_DAYS);
  const to = addDaysToDate(today, LOOKAHEAD_DAYS);
  const params = { memberId: session.store.getState().memberId, limit: MAX_PAGE_SIZE };

  const [shiftPage, leavePage] = await Promise.all([
    api.get('/shifts', { ...params, from, to }),
    api.get('/leave-requests', { ...params, view: 'upcoming' }),
  ]);
  return { shifts: shiftPage.items, leaveRequests: leavePage.items };
}

function listNotifications(services) {
  const { adapters, queryClient } = services;
  const schedule = queryClient.getQueryData(REMINDER_SCHEDULE_QUERY_KEY);
  const timezone = queryClient.getQueryData(ME_QUERY_KEY)?.org.timezone;
  if (!schedule || !timezone) {
    return [];
  }

  const punchedInAt = readPunchedInAt(services);
  const now = adapters.clock.now();
  return listShiftReminders({ ...schedule, punchedInAt, timezone, now }).map(
    ({ kind, shift, dueMs }) => {
      const instant = kind === 'in' ? shift.start : shift.end;
      const time = formatTime(instant, timezone, adapters.device.uses24HourClock);
      return {
        id: `reminder-${kind}-${dueMs}`,
        channel: 'reminders',
        title: i18n.t(`push.reminder.${kind}.title`),
        body: i18n.t(`push.reminder.${kind}.body`, { time }),
        data: { link: '/punch' },
        dueMs,
      };
    },
  );
}

/** Keeps the system's scheduled reminders in step with the schedule and the punch state. */
export function createShiftReminders(services) {
  const { adapters, punchQueue, queryClient, session, snapshot } = services;
  const queryOptions = {
    queryKey: REMINDER_SCHEDULE_QUERY_KEY,
    queryFn: () => fetchSchedule(services),
    meta: { topics: ['shifts', 'leaveRequests'] },
  };

  function scheduleReminders() {
    const isSignedIn = Boolean(session.store.getState().memberId);
    return adapters.push.replaceScheduled(isSignedIn ? listNotifications(services) : []);
  }
  const updateReminders = createSerialTask(scheduleReminders);

  function start() {
    updateReminders();
    return combineCleanups([
      observeQuery(queryClient, queryOptions, updateReminders),
      snapshot.subscribe(updateReminders),
      punchQueue.store.subscribe(updateReminders),
      // Removes what a run in progress at sign-out goes on to schedule.
      updateReminders,
    ]);
  }

  return { start, refresh: () => refreshQuery(queryClient, queryOptions).then(updateReminders) };
}
