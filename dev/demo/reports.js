export async function addDemoReports() {}
