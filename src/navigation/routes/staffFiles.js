export const staffFileRoutes = [];
