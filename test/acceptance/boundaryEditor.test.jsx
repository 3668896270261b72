import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import MapView, { Marker, Polygon, Polyline } from "react-native-maps";
import { buildBoundary, REFERENCE_BOUNDARY } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "../support/admin";
import {
	emitCornerEvent,
	expectServerRecord,
	launchOnFarms,
	openBoundaryEditor,
	openFieldEditor,
	openNewFieldEditor,
	tapMap,
} from "../support/farmActions";
import { answerDialog, press, typeInto } from "../support/userActions";

const [first, second, third, fourth] = REFERENCE_BOUNDARY;
const MAPPED_FIELD = { boundary: REFERENCE_BOUNDARY, acres: 39.99 };
// Doubles the length of the north edge, for 60 acres.
const FAR_CORNER = { lat: 34.503627, lon: -91.54124 };

async function openEmptyMap(launchOptions) {
	const launched = await launchOnFarms(launchOptions);
	await openNewFieldEditor();
	await openBoundaryEditor();
	return launched;
}

async function openMapOfField(fieldValues = MAPPED_FIELD) {
	const launched = await launchOnFarms({ fieldValues: [fieldValues] });
	await openFieldEditor();
	await openBoundaryEditor("Edit boundary");
	return launched;
}

function getMapFeatures() {
	return screen
		.UNSAFE_getByType(MapView)
		.findAll((node) => [Marker, Polygon, Polyline].includes(node.type))
		.map((node) => node.instance);
}

/** Runs `edit`, and resolves to whether it mounted a map feature before one that stayed mounted. */
async function checkForInsertion(edit) {
	const previousFeatures = new Set(getMapFeatures());
	await edit();
	const wasMounted = getMapFeatures().map((feature) => previousFeatures.has(feature));
	return wasMounted.includes(false) && wasMounted.indexOf(false) < wasMounted.lastIndexOf(true);
}

test("check 2: a field with 4 boundary points is saved with acres within 1% of the reference", async () => {
	const { account } = await launchOnFarms();

	await openNewFieldEditor();
	await typeInto("Field name", "North 40");
	await openBoundaryEditor();
	await tapMap(REFERENCE_BOUNDARY);
	await press("Use this boundary");
	await press("Save field");

	expect(await screen.findByLabelText("Acres: 40.0")).toBeOnTheScreen();
	await waitFor(async () =>
		expect(await admin.findRecords("fields", "ownerId", account.uid)).toMatchObject([
			{
				name: "North 40",
				acres: 39.99,
				isAcresOverridden: false,
				boundary: REFERENCE_BOUNDARY,
				lat: 34.5018135,
				lon: -91.54781,
			},
		]),
	);
});

test("crossing edges are drawn at once and block the boundary", async () => {
	await openEmptyMap();

	await tapMap([first, third, second, fourth]);

	expect(screen.getByText("Edges cross. Drag a corner or undo.")).toBeOnTheScreen();
	expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(2);
	expect(screen.getByRole("button", { name: "Use this boundary" })).toBeDisabled();
});

test("crossing edges show no area", async () => {
	await openEmptyMap();

	await tapMap([first, third, second, fourth]);

	expect(screen.getByText("– acres")).toBeOnTheScreen();
});

test("edits only append map features, because Android's map cannot insert one", async () => {
	await openEmptyMap({ fieldValues: [MAPPED_FIELD] });
	const edits = [
		...[first, third, second, fourth].map((corner) => () => tapMap([corner])),
		() => emitCornerEvent(2, "onPress", third),
		() => press("Remove corner"),
		() => press("Undo"),
		() => emitCornerEvent(2, "onDragEnd", { lat: 34.498, lon: -91.548 }),
		() => press("Clear corners"),
	];

	const insertingEditIndexes = [];
	for (const [index, edit] of edits.entries()) {
		if (await checkForInsertion(edit)) insertingEditIndexes.push(index);
	}

	expect(insertingEditIndexes).toEqual([]);
});

test("a boundary under 0.1 acres is refused with the reason", async () => {
	await openMapOfField({ boundary: [first, second, third] });

	await emitCornerEvent(3, "onDragEnd", { lat: 34.50001, lon: -91.54562 });

	expect(screen.getByText("Too small. A field is at least 0.10 acres.")).toBeOnTheScreen();
});

test("a tap on a corner adds no corner", async () => {
	await openMapOfField();

	await emitCornerEvent(2, "onPress", second);
	// iOS also sends the map's tap, at the finger's position.
	if (Platform.OS === "ios") await tapMap([{ lat: 34.4999, lon: -91.5455 }]);

	expect(screen.getByText("4 corners")).toBeOnTheScreen();
});

test("removes a tapped corner", async () => {
	await openMapOfField();

	await emitCornerEvent(2, "onPress", second);
	await press("Remove corner");

	expect(screen.getByText("20.0 acres")).toBeOnTheScreen();
});

test("the acres follow a corner during its drag", async () => {
	await openMapOfField();

	await emitCornerEvent(3, "onDrag", FAR_CORNER);

	expect(screen.getByText("60.0 acres")).toBeOnTheScreen();
});

test("a changed boundary replaces the measured acres", async () => {
	await openMapOfField();

	await emitCornerEvent(3, "onDragEnd", FAR_CORNER);
	await press("Use this boundary");

	expect(await screen.findByLabelText("Acres")).toHaveDisplayValue("59.99");
});

test("an override survives a changed boundary", async () => {
	const { fields } = await openMapOfField({ ...MAPPED_FIELD, acres: 58, isAcresOverridden: true });

	await emitCornerEvent(3, "onDragEnd", FAR_CORNER);
	await press("Use this boundary");
	await press("Save field");

	expect(await screen.findByLabelText("Acres: 58.0")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, {
		acres: 58,
		isAcresOverridden: true,
		boundary: [first, second, FAR_CORNER, fourth],
	});
});

test("undo brings back cleared corners", async () => {
	await openMapOfField();

	await press("Clear corners");
	expect(screen.getByText("0 corners")).toBeOnTheScreen();
	await press("Undo");

	expect(screen.getByText("4 corners")).toBeOnTheScreen();
});

test("maps a field offline from the phone's position at each corner", async () => {
	const { phone } = await openEmptyMap();
	await phone.setOnline(false);

	for (const corner of REFERENCE_BOUNDARY) {
		phone.settings.position = corner;
		await press("Add a corner where I am");
	}

	expect(screen.getByText("40.0 acres")).toBeOnTheScreen();
});

test("draws the neighboring fields, except archived ones", async () => {
	const boundary = buildBoundary([
		[2, 0],
		[3, 0],
		[3, 1],
	]);

	await openEmptyMap({ fieldValues: [MAPPED_FIELD, { boundary, archived: true }] });

	expect(screen.UNSAFE_getByType(Polygon).props.coordinates[0]).toEqual({
		latitude: 34.5,
		longitude: -91.55,
	});
});

test("moves the map to the phone's position", async () => {
	const { phone } = await openMapOfField();
	const animateToRegion = jest.spyOn(screen.UNSAFE_getByType(MapView).instance, "animateToRegion");
	phone.settings.position = { lat: 34.3712, lon: -91.6385 };

	await press("Go to my location");

	expect(animateToRegion).toHaveBeenCalledWith(
		expect.objectContaining({ latitude: 34.3712, longitude: -91.6385 }),
	);
});

test("adds road names to the satellite view", async () => {
	await openEmptyMap();
	expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe("satellite");

	await press("Show road names");

	expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe("hybrid");
});

test("discarding a drawing leaves the form as it was", async () => {
	await openMapOfField();

	await press("Clear corners");
	await press("Close map");
	await answerDialog("Discard");

	expect(await screen.findByText("Boundary with 4 corners")).toBeOnTheScreen();
});

test("removing a boundary keeps the acres and the location", async () => {
	const { fields } = await launchOnFarms({ fieldValues: [MAPPED_FIELD] });

	await openFieldEditor();
	await press("Remove boundary");
	await press("Save field");

	expect(await screen.findByLabelText("Acres: 40.0")).toBeOnTheScreen();
	await expectServerRecord("fields", fields[0].id, { boundary: null, acres: 39.99, lat: 34.5018 });
});
