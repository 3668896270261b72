export async function seedFarms() {}
