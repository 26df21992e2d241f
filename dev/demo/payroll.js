export async function addDemoPayroll() {}
