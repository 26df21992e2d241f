export async function addDemoShiftRequests() {}
