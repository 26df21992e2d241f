import { parseCronItems, run } from 'graphile-worker';
import { tasks } from './tasks.js';
import { createWorkerLogger } from './workerLogger.js';

const JOB_CONCURRENCY = 3;

export function startWorker(context, pool) {
  const scheduledTasks = tasks.filter(task => task.cron);

  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      tasks.map(task => [task.name, payload => task.handler(context, payload)]),
    ),
    parsedCronItems: parseCronItems(
      scheduledTasks.map(task => ({ task: task.name, match: task.cron })),
    ),
  });
}
