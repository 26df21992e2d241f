import { change } from './change.js';
import { punchCorrection } from './punchCorrection.js';
import { swap } from './swap.js';

/**
 * What differs between the kinds of request:
 * - `title` and `category` of its notifications, and the realtime `topics` that it changes.
 * - `prepareRequest(context, member, payload)` checks a new request, and returns its `date`,
 *   `snapshot` and, for a swap, `colleagueId`.
 * - `cancelReplacedRequests(context, member, payload)`, if defined, runs before it is stored.
 * - `applyRequest(context, member, request)` checks it again on approval, and makes the change.
 * - `describeRequest(context, request, colleague)` completes the sentence "… asks to".
 * - `loadDetails(context, requests)` returns `{ id, ...fields }` items to merge into the requests.
 */
export const handlerByKind = { swap, change, punchCorrection };
