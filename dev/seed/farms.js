import { BUSINESS_TIME_ZONE, DAY_MS, getCalendarDate } from "@levee/domain";
import {
	buildBoundary,
	buildFarm,
	buildMappedField,
	REFERENCE_BOUNDARY,
} from "../fixtures/farmFixtures.js";
import { SEED_ACCOUNTS } from "./accounts.js";

const BAYOU_METO_ORIGIN = { lat: 34.3712, lon: -91.6385 };
const LAST_PLANTING_DAY = "04-24";

// prettier-ignore
const BOUNDARIES = {
	reservoir: buildBoundary([[1.5, 0.02], [3.163, 0.466], [2.717, 2.129], [1.054, 1.683]]),
	shopField: buildBoundary([[0, -0.05], [1.6, -0.05], [1.6, -0.837], [0.85, -0.837], [0.85, -1.6], [0, -1.6]]),
	backSlough: buildBoundary([[-1.62, -0.4], [-0.06, -0.4], [-0.27, 0.28], [-0.1, 0.96], [-1.36, 1.17]]),
	oldPasture: buildBoundary([[0, 1.05], [0.95, 1.05], [0.95, 1.5], [0, 1.75]]),
	pecanRidge: buildBoundary([[0, 0], [2.2, 0.25], [2.2, 1.35], [0, 1.1]], BAYOU_METO_ORIGIN),
};

/** Returns the year of the latest planting season that has ended by `nowMs`. */
function getPlantingYear(nowMs) {
	const today = getCalendarDate(nowMs, BUSINESS_TIME_ZONE);
	return Number(today.slice(0, 4)) - (today.slice(5) < LAST_PLANTING_DAY ? 1 : 0);
}

/** Returns the sample operation as `{ farms, fields }`, with ids that start with `idPrefix`. */
export function buildSampleOperation(ownerId, idPrefix, nowMs) {
	const year = getPlantingYear(nowMs);
	const createdAt = nowMs - 400 * DAY_MS;
	const [homePlace, bayouMeto] = [
		{ id: `${idPrefix}-farm-home-place`, name: "Home Place", sortOrder: 1024, createdAt },
		{ id: `${idPrefix}-farm-bayou-meto`, name: "Bayou Meto", sortOrder: 2048, createdAt },
	].map((values) => buildFarm(ownerId, values));

	function buildSampleField(farm, name, boundary, values) {
		const id = `${idPrefix}-field-${name.toLowerCase().replaceAll(" ", "-")}`;
		return buildMappedField(farm, boundary, { id, name, ...values });
	}

	const fields = [
		buildSampleField(homePlace, "North 40", REFERENCE_BOUNDARY, {
			variety: "CLL18",
			plantingDate: `${year}-04-12`,
		}),
		buildSampleField(homePlace, "Reservoir", BOUNDARIES.reservoir, {
			variety: "RT7521 FP",
			plantingDate: `${year}-04-15`,
		}),
		buildSampleField(homePlace, "Shop Field", BOUNDARIES.shopField, {
			variety: "Ozark",
			plantingDate: `${year}-04-20`,
		}),
		buildSampleField(homePlace, "Back Slough", BOUNDARIES.backSlough, { crop: "Soybeans" }),
		buildSampleField(homePlace, "Old Pasture", BOUNDARIES.oldPasture, {
			crop: "Fallow",
			archived: true,
		}),
		buildSampleField(bayouMeto, "Pecan Ridge", BOUNDARIES.pecanRidge, {
			variety: "Diamond",
			plantingDate: `${year}-${LAST_PLANTING_DAY}`,
		}),
	];
	return { farms: [homePlace, bayouMeto], fields };
}

export async function seedFarms(admin, nowMs) {
	const { farms, fields } = buildSampleOperation(SEED_ACCOUNTS.grower.uid, "seed", nowMs);
	await admin.writeRecords("farms", farms);
	await admin.writeRecords("fields", fields);
}
