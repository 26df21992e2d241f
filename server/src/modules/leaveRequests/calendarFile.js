import { addDaysToDate } from '@hourwell/domain/time';
import createCalendar from 'ical-generator';
import { countLeaveEvents } from './timeline.js';

const HALF_DAY_SUMMARIES = { am: 'Away (morning)', pm: 'Away (afternoon)' };

/** Work calendars are often shared, so the summary names neither the leave type nor the reason. */
function getSummary({ startDate, endDate, halfDay, halfDayPart }) {
  return halfDay && startDate === endDate ? HALF_DAY_SUMMARIES[halfDayPart] : 'Away';
}

/** Returns nodemailer's `icalEvent`, which adds, updates or withdraws the request's event. */
export async function buildCalendarFile(context, request, member) {
  const isApproved = request.state === 'approved';
  const method = isApproved ? 'REQUEST' : 'CANCEL';
  const calendar = createCalendar({ method, prodId: { company: 'Hourwell', product: 'Leave' } });

  calendar.createEvent({
    id: request.id,
    // A calendar replaces an event only with one that has the same id and a higher sequence.
    sequence: await countLeaveEvents(context, request),
    stamp: context.clock.now(),
    allDay: true,
    start: new Date(request.startDate),
    end: new Date(addDaysToDate(request.endDate, 1)),
    summary: getSummary(request),
    status: isApproved ? 'CONFIRMED' : 'CANCELLED',
    busystatus: 'OOF',
    organizer: context.config.mailFrom,
    attendees: [{ name: member.fullName, email: member.email, status: 'ACCEPTED', rsvp: false }],
  });
  return { method, filename: 'leave.ics', content: calendar.toString() };
}
