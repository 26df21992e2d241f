import { findHalfDate } from './chargedDates.js';

/** The states in which a request holds days of a balance. */
export const ACTIVE_STATES = ['pending', 'approved'];

export function isActiveRequest({ state }) {
  return ACTIVE_STATES.includes(state);
}

export function isCancellableByRequester({ state, startDate }, today) {
  return state === 'pending' || (state === 'approved' && today < startDate);
}

/**
 * Compares whole ranges, because a recount can charge a date that is free now. Each request needs
 * `startDate`, `endDate`, `halfDayPart` and `chargedDates`.
 */
export function areRequestsOverlapping(first, second) {
  const from = first.startDate > second.startDate ? first.startDate : second.startDate;
  const to = first.endDate < second.endDate ? first.endDate : second.endDate;
  const areOppositeHalves =
    from === to &&
    first.halfDayPart !== second.halfDayPart &&
    [first, second].every(request => findHalfDate(request.chargedDates) === from);
  return from <= to && !areOppositeHalves;
}

export function isShorterRange(range, request) {
  const isInside =
    request.startDate <= range.startDate &&
    range.startDate <= range.endDate &&
    range.endDate <= request.endDate;
  return isInside && (range.startDate !== request.startDate || range.endDate !== request.endDate);
}
