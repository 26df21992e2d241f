import { parseCronItems, run } from 'graphile-worker';
import { tasks } from './tasks.js';
import { createWorkerLogger } from './workerLogger.js';

const JOB_CONCURRENCY = 3;

async function runTask(context, task, payload) {
  try {
    await task.handler(context, payload);
  } catch (error) {
    context.logger.error({ task: task.name, error }, 'Job failed');
    // graphile-worker logs and stores the message, which for a failed query lists its parameters.
    throw new Error('The cause is in the server log, under "Job failed".', { cause: error });
  }
}

export function startWorker(context, pool) {
  const scheduledTasks = tasks.filter(task => task.cron);

  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(
      tasks.map(task => [task.name, payload => runTask(context, task, payload)]),
    ),
    parsedCronItems: parseCronItems(
      scheduledTasks.map(task => ({ task: task.name, match: task.cron })),
    ),
  });
}
