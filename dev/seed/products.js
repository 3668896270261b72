import { buildProduct } from "../fixtures/purchaseFixtures.js";

// Generic sample products: the names, prices and rates describe no real label.
// prettier-ignore
const CATALOG = {
	"hybrid-seed": ["Long-Grain Hybrid Seed", "Seed", "bag", 168, "22 to 24 lb/ac, drilled", "A high-tillering long-grain hybrid for silt loam and clay. It comes treated, and suits early planting at a low seeding rate."],
	"long-grain-seed": ["Long-Grain Variety Seed", "Seed", "bag", 27.5, "70 to 80 lb/ac, drilled", "A certified pure-line long grain with stiff straw and steady milling yields."],
	"medium-grain-seed": ["Medium-Grain Seed", "Seed", "bag", 29, "70 to 80 lb/ac, drilled", "A certified medium grain for growers with a delivery contract."],
	herbicide: ["Early Season Herbicide", "Herbicide", "gal", 104, "12 to 16 fl oz/ac on silt loam\n20 to 24 fl oz/ac on clay", "Residual control of barnyardgrass, sprangletop and broadleaf signalgrass. Apply behind the drill, and flush if no rain falls within a week."],
	"sedge-herbicide": ["Sedge and Broadleaf Herbicide", "Herbicide", "oz", 19.25, "0.75 to 1 oz/ac", "Postemergence control of nutsedge, hemp sesbania and jointvetch before the flood."],
	burndown: ["Burndown Herbicide", "Herbicide", "gal", 21.4, "32 fl oz/ac", "Clears winter weeds from stale seedbeds before planting."],
	fungicide: ["Sheath Blight Fungicide", "Fungicide", "gal", 138, "10 to 12 fl oz/ac", "Slows sheath blight as it moves up the canopy. Scout from midseason, and treat at the threshold."],
	"smut-fungicide": ["Kernel Smut Fungicide", "Fungicide", "gal", 74.5, "6 fl oz/ac at mid to late boot", "Suppresses kernel smut and false smut in fields with a history of either."],
	insecticide: ["Stink Bug Insecticide", "Insecticide", "gal", 62.75, "3 to 4 fl oz/ac", "Knocks down rice stink bug from heading to hard dough. Sweep twice a week."],
	"seed-treatment": ["Water Weevil Seed Treatment", "Insecticide", "cwt", 38, "Applied at our plant, by seed weight", "Protects seedlings from rice water weevil and grape colaspis."],
	urea: ["Urea 46-0-0", "Fertilizer", "ton", 545, "230 to 260 lb/ac before the flood", "Granular nitrogen. Apply to dry soil, and flood within five days."],
	potash: ["Potash 0-0-60", "Fertilizer", "ton", 470, "100 to 200 lb/ac, by soil test", "Granular potassium for soils that test low or medium."],
	"poly-pipe": ["Poly Irrigation Pipe", "Other", "roll", 312, "One roll runs 1,320 ft", "15-inch lay-flat pipe for multiple-inlet irrigation."],
	surfactant: ["Nonionic Surfactant", "Other", "gal", 17.8, "1 qt per 100 gal of spray", "Helps postemergence sprays spread on the leaf."],
	zinc: ["Granular Zinc Sulfate", "Fertilizer", "bag", 46, "30 lb/ac before planting", "Corrects zinc deficiency on high-pH silt loam."],
};
const INACTIVE_KEYS = ["zinc"];

/** The sample products by key, each as `{ product, unitPrice }`. */
export const SEED_CATALOG = Object.fromEntries(
	Object.entries(CATALOG).map(([key, [name, category, unit, unitPrice, rateText, description]]) => {
		const id = `seed-product-${key}`;
		const active = !INACTIVE_KEYS.includes(key);
		const product = buildProduct({ id, name, category, unit, rateText, description, active });
		return [key, { product, unitPrice }];
	}),
);
