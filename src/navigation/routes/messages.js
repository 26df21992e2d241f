export const messageRoutes = [];
