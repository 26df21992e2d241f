export const correctionRoutes = [];
