import { roundDays } from '@hourwell/domain/leave/balance';
import { explainDates } from '@hourwell/domain/leaveRequests/chargedDates';
import { ConflictError } from '../../errors.js';
import { listApprovers } from '../members/approvers.js';
import { getMember } from '../members/lookup.js';
import { listTeammateAbsences } from './absences.js';
import { assertDraftAllowed, buildDraft } from './draft.js';

/** Returns the error that submitting the draft would get, or null. */
async function findRefusal(context, draft) {
  try {
    await assertDraftAllowed(context, draft);
    return null;
  } catch (error) {
    if (error instanceof ConflictError) {
      return { code: error.code, message: error.message, details: error.details };
    }
    throw error;
  }
}

export async function previewLeaveRequest(context, input) {
  const member = await getMember(context, input.memberId ?? context.actor.id);
  const draft = await buildDraft(context, member, input);
  const { fields, balance, chargedDates, calendar, isRecorded } = draft;

  return {
    ...fields,
    dates: explainDates(fields, chargedDates, calendar.holidays),
    balance: balance && {
      beforeDays: balance.availableDays,
      afterDays: roundDays(balance.availableDays - fields.days),
    },
    isRecorded,
    approvers: isRecorded ? [] : await listApprovers(context, member),
    ...(await listTeammateAbsences(context, member, fields)),
    refusal: await findRefusal(context, draft),
  };
}
