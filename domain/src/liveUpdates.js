import { countDates } from './time.js';

// Above this product of members and dates, a calculation costs too much to repeat on every change.
const MAX_LIVE_MEMBER_DAYS = 15_000;

export function isLiveCalculation(memberCount, range) {
  return memberCount * countDates(range) <= MAX_LIVE_MEMBER_DAYS;
}
