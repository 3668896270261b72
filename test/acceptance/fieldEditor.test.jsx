import { screen, waitFor } from "@testing-library/react-native";
import { REFERENCE_BOUNDARY } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "../support/admin";
import {
	expectServerRecord,
	launchOnFarms,
	openFieldEditor,
	openNewFieldEditor,
	pressCard,
} from "../support/farmActions";
import { answerDialog, openTab, pickDate, press, typeInto } from "../support/userActions";

const MAPPED_FIELD = { boundary: REFERENCE_BOUNDARY, acres: 39.99 };

async function fillNewField() {
	await openNewFieldEditor();
	await typeInto("Field name", "North 40");
	await typeInto("Acres", "40");
}

function findServerFields(account) {
	return admin.findRecords("fields", "ownerId", account.uid);
}

test("saves every input of a new field", async () => {
	const { account, farms } = await launchOnFarms();

	await fillNewField();
	await press("Use my location");
	await press("Soybeans", "radio");
	await typeInto("Variety", " Ozark ");
	await pickDate("Planting date", "2020-04-12");
	await press("Save field");

	expect(await screen.findByText("Planted Apr 12, 2020")).toBeOnTheScreen();
	await waitFor(async () =>
		expect(await findServerFields(account)).toMatchObject([
			{
				farmId: farms[0].id,
				name: "North 40",
				crop: "Soybeans",
				variety: "Ozark",
				acres: 40,
				plantingDate: "2020-04-12",
				lat: 34.500317,
				lon: -91.552634,
				boundary: null,
			},
		]),
	);
});

test("an empty form gets a message beside each required input", async () => {
	await launchOnFarms();

	await openNewFieldEditor();
	await press("Save field");

	expect(await screen.findByText("Enter a name for the field.")).toBeOnTheScreen();
	expect(screen.getByText("Enter a number.")).toBeOnTheScreen();
});

test("denied location permission links to the system settings", async () => {
	const openSystemSettings = jest.fn();
	await launchOnFarms({
		phoneOptions: {
			settings: { locationErrorCode: "location-denied" },
			serviceOverrides: { openSystemSettings },
		},
	});

	await openNewFieldEditor();
	await press("Use my location");
	await press("Settings");

	expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test("an approximate position is refused, with the setting to change", async () => {
	const position = { lat: 34.5, lon: -91.55, accuracyMeters: 2000 };
	await launchOnFarms({ phoneOptions: { settings: { position } } });

	await fillNewField();
	await press("Use my location");

	expect(await screen.findByText(/Turn on precise location/)).toBeOnTheScreen();
});

test("a field saves with no location after the phone finds no position", async () => {
	const { account } = await launchOnFarms({
		phoneOptions: { settings: { locationErrorCode: "location-unavailable" } },
	});

	await fillNewField();
	await press("Use my location");
	await screen.findByText(/could not find its position/);
	await press("Save field");

	await waitFor(async () =>
		expect(await findServerFields(account)).toMatchObject([{ lat: null, lon: null }]),
	);
});

test("a failed storage write is reported and keeps the form for another try", async () => {
	const { account, phone } = await launchOnFarms();
	await fillNewField();

	phone.storage.isFull = true;
	await press("Save field");

	expect(await screen.findByText(/^This phone could not save it/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Field name")).toHaveDisplayValue("North 40");
	phone.storage.isFull = false;
	await press("Save field");
	await waitFor(async () => expect(await findServerFields(account)).toHaveLength(1));
});

test("a field added offline survives a restart and syncs on reconnect", async () => {
	const { account, phone } = await launchOnFarms();
	await phone.setOnline(false);
	await fillNewField();
	await press("Save field");
	await screen.findByText("North 40 saved");

	await phone.restart();
	await openTab("Farms");
	await pressCard("Home Place");
	expect(await screen.findByText("Waiting to sync")).toBeOnTheScreen();
	await phone.setOnline(true);

	await waitFor(() => expect(screen.queryByText("Waiting to sync")).toBeNull());
	expect(await findServerFields(account)).toMatchObject([{ name: "North 40", acres: 40 }]);
});

test("acres within 10% of the boundary save as an override without a question", async () => {
	const { fields } = await launchOnFarms({ fieldValues: [MAPPED_FIELD] });

	await openFieldEditor();
	await typeInto("Acres", "43.9");
	await press("Save field");

	expect(await screen.findByLabelText("Acres: 43.9")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, { acres: 43.9, isAcresOverridden: true });
});

test("acres more than 10% from the boundary save after a confirmation", async () => {
	await launchOnFarms({ fieldValues: [MAPPED_FIELD] });

	await openFieldEditor();
	await typeInto("Acres", "44.1");
	await press("Save field");
	expect(
		await screen.findByText(
			"The boundary measures 39.99 acres. Your number is more than 10% higher.",
		),
	).toBeOnTheScreen();
	await answerDialog("Use my number");

	expect(await screen.findByLabelText("Acres: 44.1")).toBeOnTheScreen();
});

test("declining the confirmation stays in the form", async () => {
	await launchOnFarms({ fieldValues: [MAPPED_FIELD] });

	await openFieldEditor();
	await typeInto("Acres", "400");
	await press("Save field");
	await answerDialog("Keep editing");

	expect(screen.getByLabelText("Acres")).toHaveDisplayValue("400");
});

test("an override survives an edit of the variety, with no second confirmation", async () => {
	const { fields } = await launchOnFarms({
		fieldValues: [{ ...MAPPED_FIELD, acres: 50, isAcresOverridden: true }],
	});

	await openFieldEditor();
	await typeInto("Variety", "Ozark");
	await press("Save field");

	expect(await screen.findByLabelText("Acres: 50.0")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, {
		variety: "Ozark",
		acres: 50,
		isAcresOverridden: true,
	});
});

test("returns from an override to the measured acres", async () => {
	const { fields } = await launchOnFarms({
		fieldValues: [{ ...MAPPED_FIELD, acres: 50, isAcresOverridden: true }],
	});

	await openFieldEditor();
	await press("Use the measured 39.99 ac");
	await press("Save field");

	expect(await screen.findByLabelText("Acres: 40.0")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, { acres: 39.99, isAcresOverridden: false });
});

test("saving in metric with the area untouched keeps the stored acres exactly", async () => {
	const { fields } = await launchOnFarms({ units: "metric", fieldValues: [{ acres: 41.2345 }] });

	await openFieldEditor();
	expect(screen.getByLabelText("Hectares")).toHaveDisplayValue("16.69");
	await typeInto("Variety", "Ozark");
	await press("Save field");

	await expectServerRecord("fields", fields[0].id, { variety: "Ozark", acres: 41.2345 });
});

test("a save keeps a change that synced while the form was open", async () => {
	const { phone, fields } = await launchOnFarms({ fieldValues: [{}] });
	await openFieldEditor();
	await typeInto("Variety", "Ozark");

	await admin.updateRecord("fields", fields[0].id, { acres: 42, updatedAt: 2 });
	await phone.resume();
	await screen.findAllByLabelText("Acres: 42.0", { includeHiddenElements: true });
	await press("Save field");

	expect(await screen.findByLabelText("Acres: 42.0")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, { variety: "Ozark", acres: 42 });
});

test("a new field still saves after another phone deletes the only farm", async () => {
	const { account, phone, farms } = await launchOnFarms();
	await fillNewField();

	await admin.updateRecord("farms", farms[0].id, { deletedAt: 2, updatedAt: 2 });
	await phone.resume();
	await screen.findByText("This farm is gone", { includeHiddenElements: true });
	await press("Save field");

	await waitFor(async () =>
		expect(await findServerFields(account)).toMatchObject([{ name: "North 40" }]),
	);
});

test("leaving an edited form asks first", async () => {
	await launchOnFarms();
	await fillNewField();

	await press("Close");
	await answerDialog("Keep editing");

	expect(screen.getByLabelText("Field name")).toHaveDisplayValue("North 40");
});
