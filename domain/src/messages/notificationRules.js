import { MINUTE_MS } from '../time.js';

const MAX_EXCERPT_LENGTH = 140;
const MIN_EMAIL_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the start of `body` on one line. */
export function getExcerpt(body) {
  const characters = [...body.replace(/\s+/g, ' ')];
  const suffix = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + suffix;
}

/**
 * A thread e-mails a member again only after they have read the message of its last e-mail. The
 * interval covers a live chat, in which each message is read at once. `marker` can be undefined.
 */
export function isEmailDue(marker, now) {
  if (!marker?.emailedAt) {
    return true;
  }
  const hasReadEmailedMessage = marker.lastReadNumber >= marker.lastEmailedNumber;
  return hasReadEmailedMessage && now - marker.emailedAt >= MIN_EMAIL_INTERVAL_MS;
}
