import { groupBy } from '@hourwell/domain/collections';
import { formatDate, formatDateRange } from '@hourwell/domain/format';
import { getShiftWallClock } from '@hourwell/domain/shifts/times';
import { getDateInZone } from '@hourwell/domain/time';
import { sendNotifications } from '../notifications/delivery.js';

export function describeShiftTimes({ org }, shift) {
  const { date, startTime, endTime } = getShiftWallClock(shift, org.timezone);
  return `${formatDate(date)}, ${startTime} – ${endTime}`;
}

function describeShift(context, shift) {
  const breakText = shift.breakMin > 0 && `${shift.breakMin} min break`;
  return [describeShiftTimes(context, shift), breakText, shift.label].filter(Boolean).join(', ');
}

function buildNotification({ memberId, title, lines, date }) {
  const link = `/schedule?date=${date}`;
  return { memberId, category: 'schedule', title, body: lines.join('\n'), link };
}

/** Sends each member one notification that lists their `publishedShifts`. */
export function notifyWeekPublished(context, week, publishedShifts) {
  const title = `Schedule published for ${formatDateRange(week.from, week.to, 'd MMM')}`;
  const sortedShifts = publishedShifts.toSorted((first, second) => first.start - second.start);

  const items = [...groupBy(sortedShifts, shift => shift.memberId)].map(([memberId, shifts]) => {
    const lines = shifts.map(shift => describeShift(context, shift));
    return buildNotification({ memberId, title, lines, date: week.from });
  });
  return sendNotifications(context, items);
}

function describeChange(previousLines, currentLines) {
  if (currentLines.length === 0) {
    return { title: 'Shift removed', lines: previousLines };
  }
  if (previousLines.length === 0) {
    return { title: 'Shift added', lines: currentLines };
  }
  return {
    title: 'Shift changed',
    lines: [
      ...currentLines.map(line => `Now: ${line}`),
      ...previousLines.map(line => `Was: ${line}`),
    ],
  };
}

/** Sends one notification to each member who had or now has one of these shifts, drafts aside. */
export function notifyShiftsChanged(context, { previousShifts, currentShifts }) {
  const [previousByMemberId, currentByMemberId] = [previousShifts, currentShifts].map(shifts =>
    groupBy(
      shifts.filter(shift => shift.state === 'published'),
      shift => shift.memberId,
    ),
  );
  const memberIds = new Set([...previousByMemberId.keys(), ...currentByMemberId.keys()]);

  const items = [...memberIds].map(memberId => {
    const previous = previousByMemberId.get(memberId) ?? [];
    const current = currentByMemberId.get(memberId) ?? [];
    const date = getDateInZone((current[0] ?? previous[0]).start, context.org.timezone);
    const { title, lines } = describeChange(
      previous.map(shift => describeShift(context, shift)),
      current.map(shift => describeShift(context, shift)),
    );
    return buildNotification({ memberId, title, lines, date });
  });
  return sendNotifications(context, items);
}
