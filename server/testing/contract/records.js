import { getBody } from '../apiClient.js';
import { START_INSTANT } from '../constants.js';
import { createEmail, createMember, createOrg } from '../factories/company.js';
import {
  adjustBalance,
  createApprovedLeave,
  createLeaveType,
  requestLeave,
} from '../factories/leave.js';
import { createTeam, deactivateMember } from '../factories/members.js';
import { sendAnnouncement, sendDirectMessage } from '../factories/messages.js';
import { listNotifications } from '../factories/notifications.js';
import { createPayPeriod, finalizePeriod, getEmployeePayslip } from '../factories/payroll.js';
import {
  createOfflinePunch,
  createPunch,
  requestCorrection,
  sendDelayedTap,
  sendTap,
} from '../factories/punches.js';
import { forwardReport } from '../factories/reports.js';
import { requestSwap } from '../factories/shiftRequests.js';
import { addShift, buildShiftTimes, createPublishedShift } from '../factories/shifts.js';

/** Contains the date of every record. */
export const DATE_RANGE = { from: '2026-05-18', to: '2026-06-30' };
export const OPEN_PUNCH_CLIENT_ID = 'open-punch';

async function createStaff(server) {
  const { org, admin } = await createOrg(server);
  const addMember = fields => createMember(server, admin, fields);
  const inviteMember = fields =>
    getBody(admin.post('/members', { email: createEmail(), fullName: 'Ivy Invited', ...fields }));

  const manager = await addMember({ role: 'manager' });
  const otherManager = await addMember({ role: 'manager' });
  const hod = await addMember({ role: 'hod' });
  const team = await createTeam(admin, { managerId: manager.id });
  return {
    org,
    team,
    admin,
    hod,
    manager,
    otherManager,
    employee: await addMember({ fullName: 'Eve Employee', teamId: team.id, hourlyRate: 73.21 }),
    teammate: await addMember({ teamId: team.id }),
    hodReport: await addMember({ managerId: hod.id }),
    otherReport: await inviteMember({ managerId: otherManager.id }),
    inactiveMember: await deactivateMember(admin, await inviteMember()),
  };
}

async function createPunchRecords(server, { employee }) {
  const punch = await createPunch(server, employee, '2026-05-25T09:00Z', '2026-05-25T17:00Z');

  server.clock.set('2026-05-28T08:00:00Z');
  const offlineTimes = ['2026-05-26T09:00:00Z', '2026-05-26T17:00:00Z'];
  const flaggedPunch = await createOfflinePunch(server, employee, ...offlineTimes);
  const refusal = await sendDelayedTap(server, employee, 'out', '2026-05-27T17:00:00Z');

  const deviceTime = '2026-05-31T18:00:00Z';
  server.clock.set(deviceTime);
  const tapFields = { clientId: OPEN_PUNCH_CLIENT_ID, deviceTime };
  return {
    punch,
    flaggedPunch,
    conflict: { id: refusal.body.error.details.conflictId },
    openPunch: await getBody(sendTap(employee, 'in', tapFields)),
  };
}

async function createCorrectionRecords({ employee, manager, hodReport }) {
  const missingPunch = { inAt: '2026-05-29T09:00:00Z', outAt: '2026-05-29T17:00:00Z' };
  return {
    correction: await getBody(requestCorrection(employee, missingPunch)),
    managerCorrection: await getBody(requestCorrection(manager, missingPunch)),
    hodReportCorrection: await getBody(requestCorrection(hodReport, missingPunch)),
  };
}

async function createShiftRecords({ manager, employee, teammate }) {
  const publishShift = (member, date) =>
    createPublishedShift(manager, member, buildShiftTimes(date));

  const offeredShift = await publishShift(teammate, '2026-06-02');
  const offer = requestSwap({ employee: teammate, colleague: employee, shift: offeredShift });
  return {
    incomingSwap: await getBody(offer),
    shift: await publishShift(employee, '2026-06-04'),
    draftShift: await getBody(addShift(manager, employee, buildShiftTimes('2026-06-05'))),
  };
}

async function createLeaveRecords(staff) {
  const { admin, employee } = staff;
  const leaveType = await createLeaveType(admin, { name: 'Study leave' });
  await getBody(adjustBalance({ ...staff, leaveType }, 20));
  const approvedFields = { startDate: '2026-06-15', endDate: '2026-06-17', reason: 'Final exam' };
  return {
    leaveType,
    pendingLeave: await getBody(requestLeave(employee, leaveType)),
    approvedLeave: await createApprovedLeave({ ...staff, leaveType }, approvedFields),
    holiday: await getBody(admin.post('/holidays', { date: '2026-12-25', name: 'Christmas' })),
  };
}

async function createPayRecords(staff) {
  const period = await createPayPeriod(staff.admin, { start: '2026-05-18', end: '2026-05-24' });
  await getBody(finalizePeriod({ ...staff, period }));
  const draftPeriod = await createPayPeriod(staff.admin);
  return {
    draftPeriod,
    payslip: await getEmployeePayslip({ ...staff, period }),
    teammatePayslip: await getEmployeePayslip({ ...staff, period, employee: staff.teammate }),
    draftPayslip: await getEmployeePayslip({ ...staff, period: draftPeriod }),
  };
}

async function createCommunicationRecords({ admin, hod, manager, employee, team }) {
  const upload = admin
    .post(`/members/${employee.id}/documents`)
    .attach('file', Buffer.from('Terms'), 'contract.txt');
  const directMessage = await sendDirectMessage(manager, employee);
  const announcement = await sendAnnouncement(manager, { audience: 'team', targetId: team.id });
  return {
    document: await getBody(upload),
    directThread: { id: directMessage.threadId },
    teamThread: { id: announcement.threadId },
    teamShare: await getBody(forwardReport(manager, 'hours', [hod])),
    orgShare: await getBody(forwardReport(admin, 'hours', [hod])),
    notification: (await listNotifications(employee))[0],
  };
}

/** Creates a record of every kind. A record is the employee's unless its name says otherwise. */
export async function createOrgRecords(server) {
  server.clock.set(`${DATE_RANGE.from}T08:00:00Z`);
  const staff = await createStaff(server);
  const punchRecords = await createPunchRecords(server, staff);

  server.clock.set(START_INSTANT);
  return {
    ...staff,
    ...punchRecords,
    ...(await createCorrectionRecords(staff)),
    ...(await createShiftRecords(staff)),
    ...(await createLeaveRecords(staff)),
    ...(await createPayRecords(staff)),
    ...(await createCommunicationRecords(staff)),
  };
}
