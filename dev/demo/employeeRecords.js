export async function addDemoEmployeeRecords() {}
