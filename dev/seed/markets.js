export async function seedMarkets() {}
