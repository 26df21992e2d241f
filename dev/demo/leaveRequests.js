import { listLeaveTypes } from '../../server/src/modules/leave/types.js';
import { decideLeaveRequest } from '../../server/src/modules/leaveRequests/decision.js';
import { submitLeaveRequest } from '../../server/src/modules/leaveRequests/submission.js';

// Member, week offset, first and last day index, reason, decision.
const REQUESTS = [
  ['elena', -4, 3, 4, 'Long weekend in Vermont', 'approved'],
  ['samira', 0, 0, 4, 'Visiting family', 'approved'],
  ['jose', 2, 0, 2, 'Moving house', null],
  ['elena', 3, 0, 1, 'My sister’s wedding', null],
];

export async function addDemoLeaveRequests(demo) {
  const [vacation] = await listLeaveTypes(demo.createContext('amara'));

  for (const [memberKey, weekOffset, firstIndex, lastIndex, reason, decision] of REQUESTS) {
    const dayOffset = Math.min(-1, weekOffset * 7 - 14);
    const request = await submitLeaveRequest(demo.createContext(memberKey, dayOffset), {
      leaveTypeId: vacation.id,
      startDate: demo.getDate(weekOffset, firstIndex),
      endDate: demo.getDate(weekOffset, lastIndex),
      halfDay: false,
      reason,
    });
    if (decision) {
      await decideLeaveRequest(demo.createContext('marcus', dayOffset + 1), request.id, {
        decision,
      });
    }
  }
}
