import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import ReorderableList from "react-native-reorderable-list";
import { admin } from "../support/admin";
import { expectServerRecord, launchOnFarms, pressCard } from "../support/farmActions";
import { createTestPhone, launchSignedIn } from "../support/testPhone";
import { answerDialog, openTab, press, pullToRefresh, typeInto } from "../support/userActions";

const TWO_FARMS = [{ name: "Home Place" }, { name: "Bayou Meto" }];
const THREE_FARMS = [...TWO_FARMS, { name: "Lease" }];
const STORAGE_MESSAGE = "This phone could not save it. Free up some storage and try again.";

function getFarmNames() {
	return screen.getAllByTestId("farm-name").map((name) => name.props.children);
}

async function dropFarm(from, to) {
	await act(async () => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from, to }));
}

test("check 1: a new account sees Add your first farm", async () => {
	await launchSignedIn(await admin.createAccount());

	await openTab("Farms");

	expect(await screen.findByRole("button", { name: "Add your first farm" })).toBeOnTheScreen();
});

test("shows the field count and acres of each farm, without archived fields", async () => {
	await launchOnFarms({
		fieldValues: [{ acres: 40 }, { acres: 118.6 }, { acres: 20, archived: true }],
	});

	expect(screen.getByText("2 fields · 158.6 acres")).toBeOnTheScreen();
});

test("a new farm opens, and reaches the server with its name trimmed", async () => {
	const { account } = await launchOnFarms({ farmValues: [] });

	await press("Add your first farm");
	await typeInto("Farm name", "  Home Place ");
	await press("Save farm");

	expect(await screen.findByRole("button", { name: "Add field" })).toBeOnTheScreen();
	await waitFor(async () =>
		expect(await admin.findRecords("farms", "ownerId", account.uid)).toMatchObject([
			{ name: "Home Place" },
		]),
	);
});

test("a blank farm name gets a message", async () => {
	await launchOnFarms();

	await press("Add farm");
	await typeInto("Farm name", "   ");
	await press("Save farm");

	expect(await screen.findByText("Enter a name for the farm.")).toBeOnTheScreen();
});

test("a farm added offline, before any load succeeded, is listed", async () => {
	const phone = createTestPhone();
	phone.interceptRequest = (url) => {
		if (url.includes(":runQuery")) throw new TypeError("Network request failed");
	};
	await phone.launch(await admin.createAccount());
	await screen.findByText("Could not load");
	await phone.setOnline(false);

	await press("Add farm");
	await typeInto("Farm name", "Lease");
	await press("Save farm");
	await press("Back");

	expect(getFarmNames()).toEqual(["Lease"]);
});

test("renames a farm", async () => {
	await launchOnFarms();

	await press("Options for Home Place");
	await press(/Rename/);
	await typeInto("Farm name", "River Place");
	await press("Save farm");

	await waitFor(() => expect(getFarmNames()).toEqual(["River Place"]));
});

test("dropping a farm writes only that farm", async () => {
	const { farms } = await launchOnFarms({ farmValues: THREE_FARMS });

	await dropFarm(2, 1);

	expect(getFarmNames()).toEqual(["Home Place", "Lease", "Bayou Meto"]);
	await expectServerRecord("farms", farms[2].id, { sortOrder: 1536 });
	expect((await admin.getRecord("farms", farms[1].id)).updatedAt).toBe(1);
});

test("a drop that cannot be stored is reported and reverted", async () => {
	const { phone } = await launchOnFarms({ farmValues: TWO_FARMS });
	phone.storage.isFull = true;

	await dropFarm(0, 1);

	// Only the toast announces it. A pull that is still running shows the same text in a banner.
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(STORAGE_MESSAGE);
	expect(getFarmNames()).toEqual(["Home Place", "Bayou Meto"]);
});

test("a screen reader action moves a farm down", async () => {
	await launchOnFarms({ farmValues: THREE_FARMS });

	await act(async () =>
		fireEvent(screen.getByText("Home Place"), "accessibilityAction", {
			nativeEvent: { actionName: "Move down" },
		}),
	);

	expect(getFarmNames()).toEqual(["Bayou Meto", "Home Place", "Lease"]);
});

test("deleting a farm archives its fields", async () => {
	const { farms, fields } = await launchOnFarms({ farmValues: TWO_FARMS, fieldValues: [{}] });

	await pressCard("Home Place");
	await press("Farm options");
	await press(/Delete/);
	expect(screen.getByText(/^Its 1 field will be archived/)).toBeOnTheScreen();
	await answerDialog("Delete farm");

	await waitFor(() => expect(getFarmNames()).toEqual(["Bayou Meto"]));
	await expectServerRecord("farms", farms[0].id, { deletedAt: expect.any(Number) });
	await expectServerRecord("fields", fields[0].id, { archived: true, deletedAt: null });
});

test("cancelling the confirmation keeps the farm", async () => {
	await launchOnFarms();

	await press("Options for Home Place");
	await press(/Delete/);
	await answerDialog("Cancel");

	expect(getFarmNames()).toEqual(["Home Place"]);
});

test("an archived field leaves the farm's count and acres", async () => {
	await launchOnFarms({ fieldValues: [{}, { name: "Reservoir", acres: 118.6 }] });

	await pressCard("Home Place");
	await pressCard("North 40");
	await press(/You can restore it later/);

	expect(await screen.findByLabelText("Acres: 118.6")).toBeOnTheScreen();
	expect(screen.getByLabelText("Field: 1")).toBeOnTheScreen();
	expect(screen.getByLabelText("Archived: 1")).toBeOnTheScreen();
});

test("restores an archived field into the chosen farm", async () => {
	const { farms, fields } = await launchOnFarms({
		farmValues: TWO_FARMS,
		fieldValues: [{ archived: true }],
	});

	await press("Archived: 1");
	await pressCard("North 40");
	await press(/Bayou Meto/, "radio");

	expect(await screen.findByText("Nothing archived")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, { farmId: farms[1].id, archived: false });
});

test("a field whose farm was deleted on another phone is in the archived list", async () => {
	const { farms } = await launchOnFarms({ fieldValues: [{}] });

	await admin.updateRecord("farms", farms[0].id, { deletedAt: 2, updatedAt: 2 });
	await pullToRefresh();
	await press("Archived: 1");

	expect(await screen.findByText("From a deleted farm")).toBeOnTheScreen();
});

test("restoring with no farm left adds one first", async () => {
	await launchOnFarms({ fieldValues: [{}] });
	await press("Options for Home Place");
	await press(/Delete/);
	await answerDialog("Delete farm");

	await press("Archived: 1");
	await pressCard("North 40");
	await press(/Add a farm/);
	await typeInto("Farm name", "Lease");
	await press("Save farm");
	await pressCard("North 40");
	await press(/Lease/, "radio");

	expect(await screen.findByText("North 40 restored to Lease")).toBeOnTheScreen();
});

test("an open farm that another phone deletes says so", async () => {
	const { farms } = await launchOnFarms();
	await pressCard("Home Place");

	await admin.updateRecord("farms", farms[0].id, { deletedAt: 2, updatedAt: 2 });
	await pullToRefresh();

	expect(await screen.findByText("This farm is gone")).toBeOnTheScreen();
});

test("moves a field to another farm", async () => {
	const { farms, fields } = await launchOnFarms({ farmValues: TWO_FARMS, fieldValues: [{}] });

	await pressCard("Home Place");
	await pressCard("North 40");
	await press(/Move to another farm/);
	await press(/Bayou Meto/, "radio");

	expect(await screen.findByText("No fields yet")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, { farmId: farms[1].id });
});

test("searches the fields of a large farm, ignoring case and spaces", async () => {
	const pivots = Array.from({ length: 9 }, (unused, index) => ({ name: `Pivot ${index + 1}` }));
	await launchOnFarms({ fieldValues: [...pivots, { name: "Slough", crop: "Soybeans" }] });

	await pressCard("Home Place");
	await typeInto("Search fields", " SOY ");

	expect(screen.getByText("Slough")).toBeOnTheScreen();
	expect(screen.queryByText("Pivot 1")).toBeNull();
});

test("See weather opens the Weather tab on that field", async () => {
	await launchOnFarms({ fieldValues: [{}, { name: "Reservoir" }] });

	await pressCard("Home Place");
	await pressCard("Reservoir");
	await press(/See weather/);

	expect(await screen.findByRole("tab", { name: "Weather", selected: true })).toBeOnTheScreen();
	expect(await screen.findByText("Reservoir")).toBeOnTheScreen();
});
