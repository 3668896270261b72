const UNITS_PER_LB = { lb: 1, oz: 16, g: 453.59237, kg: 0.45359237 };

/** `weightUnit` is "lb", "oz", "g" or "kg". */
export function convertSeedWeightToLb(weight, weightUnit) {
	return weight / UNITS_PER_LB[weightUnit];
}

export function convertSeedWeightFromLb(seedLb, weightUnit) {
	return seedLb * UNITS_PER_LB[weightUnit];
}
