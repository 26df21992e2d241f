export async function addDemoCorrections() {}
