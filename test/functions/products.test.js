import { buildProduct, buildRecommendation } from "../../dev/fixtures/purchaseFixtures.js";
import { createTestServer } from "../support/testServer";

let server;
let staff;
let grower;

beforeEach(async () => {
	server = createTestServer();
	[staff, grower] = await Promise.all([
		server.createCaller({ role: "staff" }),
		server.createCaller(),
	]);
});

function saveProduct(overrides) {
	return server.call("saveProduct", staff, buildProduct({ id: "product-1", ...overrides }));
}

test("stores a product with trimmed text and no grower's id", async () => {
	await saveProduct({ name: "  Urea 46-0-0 ", rateText: " ", addedGrowerIds: [grower.uid] });

	expect(await server.getRecords("products")).toEqual([
		{
			id: "product-1",
			name: "Urea 46-0-0",
			category: "Herbicide",
			unit: "gal",
			description: "Controls grasses before the flood.",
			rateText: null,
			active: true,
			syncedAt: expect.anything(),
		},
	]);
});

test("replaces the product with the same id", async () => {
	await saveProduct();

	await saveProduct({ active: false });

	expect(await server.getRecords("products")).toMatchObject([{ active: false }]);
});

test.each([
	["a blank name", { name: " " }, "name"],
	["a 61-character name", { name: "x".repeat(61) }, "name"],
	["an unknown category", { category: "Tools" }, "category"],
	["201 added growers", { addedGrowerIds: Array(201).fill("grower") }, "addedGrowerIds"],
])("refuses %s", async (description, overrides, path) => {
	await expect(saveProduct(overrides)).rejects.toMatchObject({
		details: { reason: "invalidInput", path },
	});
});

test("recommends a product once when the request is repeated", async () => {
	await saveProduct({ addedGrowerIds: [grower.uid] });
	await saveProduct({ addedGrowerIds: [grower.uid] });

	expect(await server.getRecords("recommendations")).toEqual([
		{
			id: grower.uid,
			growerId: grower.uid,
			productIds: ["product-1"],
			syncedAt: expect.anything(),
		},
	]);
});

test("keeps the recommendations that a save does not mention", async () => {
	await saveProduct({ addedGrowerIds: [grower.uid] });

	await saveProduct({ name: "Renamed" });

	expect(await server.getRecords("recommendations")).toMatchObject([{ productIds: ["product-1"] }]);
});

test("removes one recommendation and keeps the grower's others", async () => {
	await server.writeRecords("recommendations", [
		buildRecommendation(grower.uid, ["product-0", "product-1"]),
	]);

	await saveProduct({ removedGrowerIds: [grower.uid] });

	expect(await server.getRecords("recommendations")).toMatchObject([{ productIds: ["product-0"] }]);
});

test("creates no record when it removes a deleted account", async () => {
	await saveProduct({ removedGrowerIds: ["deleted-grower"] });

	expect(await server.getRecords("recommendations")).toEqual([]);
});

test("saves nothing when an added grower does not exist", async () => {
	await expect(saveProduct({ addedGrowerIds: [grower.uid, "missing"] })).rejects.toMatchObject({
		details: { reason: "unknownGrower" },
	});

	expect(await server.getRecords("products")).toEqual([]);
});
