import { buildFarm, buildField } from "../../fixtures/farmFixtures.js";
import { getSeedLogin } from "../../seed/accounts.js";
import { buildSampleOperation } from "../../seed/farms.js";

const LONG_FARM_NAME = "Grand Prairie Bottomland and Tailwater Recovery Partnership";
const LONG_FIELD_NAME = "Northwest quarter behind the old gin by the tailwater ditch";
const QUERY_PATTERN = /:runQuery/;
const COMMIT_PATTERN = /:commit/;
const DENIED_RESPONSE = {
	status: 403,
	headers: { "access-control-allow-origin": "*" },
	json: { error: { status: "PERMISSION_DENIED", message: "denied by the scenario" } },
};
const EDITOR_HEIGHT = 1220;

async function createSampleAccount(admin) {
	const account = await admin.createAccount();
	const { farms, fields } = buildSampleOperation(account.uid, account.uid, Date.now());
	await admin.writeRecords("farms", farms);
	await admin.writeRecords("fields", fields);
	return account;
}

async function tapMap(page, positions) {
	await page.getByTestId("boundary-map").locator("svg").waitFor();
	for (const [x, y] of positions) await page.mouse.click(x, y);
}

async function dragMouse(page, from, to, holdMs = 0) {
	await page.mouse.move(...from);
	await page.mouse.down();
	await page.waitForTimeout(holdMs);
	await page.mouse.move(...to, { steps: 12 });
	await page.mouse.up();
}

export const scenarios = {
	async browse({ open, openTab, press, waitForText, capture }) {
		await open(getSeedLogin("grower"));
		await openTab("Farms");
		await waitForText("Hold a farm and drag to reorder.");
		await capture("list");
		await press("Options for Home Place");
		await capture("farm-menu");
		await press("Delete");
		await capture("delete-confirmation");
		await press("Cancel");
		await press("Home Place");
		await waitForText("Reservoir");
		await capture("detail");
		await press("North 40");
		await capture("field-menu");
		await press("Move to another farm");
		await waitForText("Choose its new farm.");
		await capture("move-field");
		await press("Close sheet");
		await press("Archived: 1");
		await waitForText("Old Pasture");
		await capture("archived");
		await press("Old Pasture");
		await capture("restore");
	},

	async editField({ page, open, openTab, press, fill, waitForText, capture }) {
		await open(getSeedLogin("grower"));
		await openTab("Farms");
		await waitForText("Hold a farm and drag to reorder.");
		await press("Home Place");
		await press("North 40");
		await press("Edit field");
		await waitForText("Edit boundary");
		await capture("editor", { height: EDITOR_HEIGHT });
		await fill("Acres", "48");
		await capture("editor-override");
		await press("Save field");
		await waitForText("Use my number");
		await capture("acres-confirmation");
		await press("Keep editing");
		await press("Edit boundary");
		await waitForText("4 corners");
		await capture("boundary");
		await press("Corner 3");
		await press("Show road names");
		await capture("boundary-corner-selected");
		const { x, y } = await page.getByLabel("Corner 3").boundingBox();
		await dragMouse(page, [x + 22, y + 22], [30, y + 120]);
		await waitForText(/^Edges cross/);
		await capture("boundary-crossing");
		await press("Close map");
		await capture("discard-confirmation");
	},

	async firstFarm({ page, admin, open, press, fill, waitForText, setOnline, capture }) {
		await open(await admin.createAccount(), { locationErrorCode: "location-denied" });
		await waitForText("Add your first farm");
		await capture("empty");
		await press("Add your first farm");
		await press("Save farm");
		await waitForText("Enter a name for the farm.");
		await capture("farm-editor-invalid");
		await fill("Farm name", "Home Place");
		await press("Save farm");
		await waitForText("No fields yet");
		await capture("detail-empty");
		await press("Add field");
		await waitForText("No location yet");
		await capture("editor-new");
		await press("Use my location");
		await waitForText("Settings");
		await press("Save field");
		await waitForText("Enter a name for the field.");
		await capture("editor-invalid", { height: EDITOR_HEIGHT + 100 });
		await page.evaluate(() => delete window.leveePreview.settings.locationErrorCode);
		await fill("Field name", "Back Slough");
		await press("Use my location");
		await waitForText("Location set");
		await setOnline(false);
		await press("Draw boundary");
		await waitForText("0 corners");
		await capture("boundary-empty-offline");
		await tapMap(page, [
			[90, 250],
			[290, 270],
			[260, 380],
			[295, 470],
			[70, 470],
		]);
		await press("Use this boundary");
		await waitForText("Boundary with 5 corners");
		await press("Save field");
		await waitForText("Waiting to sync");
		await capture("detail-offline");
	},

	async reorder({ page, admin, open, openTab, waitForText, findByText, capture }) {
		await open(await createSampleAccount(admin));
		await openTab("Farms");
		await waitForText("Hold a farm and drag to reorder.");
		const { x, y } = await findByText("Home Place").boundingBox();
		await dragMouse(page, [x, y], [x, y + 190], 900);
		await waitForText("Home Place moved to position 2");
		await capture("reordered");
	},

	async longNamesInMetric({ admin, open, openTab, press, fill, waitForText, capture }) {
		const account = await admin.createAccount({ units: "metric" });
		const farm = buildFarm(account.uid, { name: LONG_FARM_NAME });
		const crops = ["Rice", "Soybeans", "Corn", "Wheat", "Cotton"];
		await admin.writeRecords("farms", [
			farm,
			buildFarm(account.uid, { name: "Lease", sortOrder: 2048 }),
		]);
		await admin.writeRecords("fields", [
			buildField(farm, {
				name: LONG_FIELD_NAME,
				variety: LONG_FIELD_NAME,
				acres: 9876.5,
				plantingDate: "2020-04-12",
			}),
			...Array.from({ length: 10 }, (unused, index) =>
				buildField(farm, {
					name: `Pivot ${index + 1}`,
					crop: crops[index % 5],
					acres: 900,
					lat: null,
					lon: null,
				}),
			),
		]);
		await open(account);
		await openTab("Farms");
		await waitForText("Lease");
		await capture("list-long-metric");
		await press("Archived: 0");
		await waitForText("Nothing archived");
		await capture("archived-empty");
		await press("Go back");
		await press(farm.name);
		await waitForText("Pivot 1");
		await capture("detail-long-metric");
		await fill("Search fields", "milo");
		await capture("detail-no-match");
		await press("Show all fields");
		await press(LONG_FIELD_NAME);
		await capture("field-menu-long");
		await press("Edit field");
		await waitForText("Location set");
		await capture("editor-long-metric", { height: EDITOR_HEIGHT });
		await press("Draw boundary");
		await capture("boundary-long-metric");
	},

	async deletedElsewhere({ page, admin, open, openTab, press, fill, waitForText, capture }) {
		const account = await admin.createAccount();
		const farm = buildFarm(account.uid);
		await admin.writeRecords("farms", [farm]);
		await admin.writeRecords("fields", [buildField(farm)]);
		await open(account);
		await openTab("Farms");
		await waitForText("Field: 1");
		await press(farm.name);
		await press("Farm options");
		await press("Rename");
		await waitForText("Rename farm");
		await capture("rename");
		await admin.updateRecord("farms", farm.id, { updatedAt: 2, deletedAt: 2 });
		await press("Close");
		await waitForText("This farm is gone");
		await capture("deleted-elsewhere");
		await press("Go back");
		await press("Archived: 1");
		await press("North 40");
		await waitForText("It needs a farm to go in.");
		await capture("restore-without-farm");
		await press("Add a farm");
		await fill("Farm name", "Lease");
		await page.evaluate(() => {
			window.leveePreview.services.storage.multiSet = () => Promise.reject(new Error("disk full"));
		});
		await press("Save farm");
		await waitForText(/^This phone could not save it/);
		await capture("farm-editor-save-failed");
	},

	async syncStates({ page, admin, open, openTab, press, waitForText, capture }) {
		const account = await createSampleAccount(admin);
		const stalledRoutes = [];
		await page.route(QUERY_PATTERN, (route) =>
			route.request().postData()?.includes('"collectionId":"fields"')
				? stalledRoutes.push(route)
				: route.continue(),
		);
		await open(account);
		await openTab("Farms");
		await waitForText("Loading");
		await capture("loading");

		await page.route(QUERY_PATTERN, (route) => route.abort());
		await Promise.all(stalledRoutes.map((route) => route.abort()));
		await waitForText("Could not load");
		await capture("failed");

		await page.unrouteAll();
		await press("Retry");
		await waitForText("Fields: 5");
		await page.route(COMMIT_PATTERN, (route) => route.fulfill(DENIED_RESPONSE));
		await press("Options for Bayou Meto");
		await press("Move up");
		await waitForText("Not accepted");
		await capture("rejected");
	},
};
