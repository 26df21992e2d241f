export const punchTasks = [];
