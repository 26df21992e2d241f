import { i18n } from './index';

/** Converts an item of `details.fields` to the user's words. */
export function getIssueText({ rule, limit }) {
  return i18n.t([`validation.${rule}`, 'validation.invalid'], { limit });
}

/** Converts an error's `code` and `details` to the user's words. */
export function getErrorText({ code, details }) {
  return i18n.t([`errors.${code}`, 'errors.unknown'], { replace: details });
}
