import { forwardReport } from '../../server/src/modules/reports/forwarding.js';

export async function addDemoReports(demo) {
  const { amara, henrik } = demo.memberByKey;
  const range = { from: demo.getDate(-4, 0), to: demo.getDate(-1, 6) };

  await forwardReport(demo.createContext('marcus'), 'efficiency', {
    ...range,
    recipientIds: [henrik.id, amara.id],
    note: 'The warehouse by weekday, for our talk about cover.',
  });
  await forwardReport(demo.createContext('amara'), 'overtime', {
    ...range,
    recipientIds: [henrik.id],
    note: 'Here are the last four weeks, for the budget review.',
  });
}
