import { runForEachOrg } from '../../jobs/orgTasks.js';
import { publishOrgChange } from '../../realtime/events.js';
import { sendLossNotices } from './lossNotices.js';
import { settleMatchingAccounts } from './settlement.js';

/** Spares the first reader of a month the wait, and refreshes the screens that are open. */
async function settleOrgAccounts(context) {
  if ((await settleMatchingAccounts(context)) > 0) {
    publishOrgChange(context, ['balances']);
  }
}

export const leaveTasks = [
  {
    name: 'settle_leave_accounts',
    handler: context => runForEachOrg(context, settleOrgAccounts),
    // Hourly, because a month starts at a different hour in each time zone.
    cron: '1 * * * *',
  },
  {
    name: 'send_leave_loss_notices',
    handler: context => runForEachOrg(context, sendLossNotices),
    // At 13:00 UTC the date has begun in every time zone.
    cron: '10 13 * * *',
  },
];
