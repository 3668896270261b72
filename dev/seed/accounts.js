import { TEST_PASSWORD } from "../emulators/emulatorAdmin.js";

export const SEED_ACCOUNTS = {
	grower: {
		uid: "seed-grower",
		email: "grower@example.com",
		name: "Sample Grower",
		businessName: "Grand Prairie Rice Farms",
		phone: "+18705550142",
		verifiedPhone: "+18705550142",
	},
	neighbor: {
		uid: "seed-neighbor",
		email: "neighbor@example.com",
		name: "Sample Neighbor",
		businessName: "Crooked Creek Planting Co.",
		phone: "+18705550177",
		isEmailVerified: false,
	},
	staff: {
		uid: "seed-staff",
		role: "staff",
		email: "staff@example.com",
		name: "Sample Staff",
		businessName: "Delta Farm Supply",
		phone: "+18705550100",
	},
};

export function getSeedLogin(accountName) {
	return { email: SEED_ACCOUNTS[accountName].email, password: TEST_PASSWORD };
}
