export async function addDemoMessages() {}
