export const leaveRequestTasks = [];
