export async function seedRebates() {}
