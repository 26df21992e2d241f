export const leaveTasks = [];
