export async function seedCalibration() {}
