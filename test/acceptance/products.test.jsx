import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildProduct, buildRecommendation } from "../../dev/fixtures/purchaseFixtures";
import { buildProgram } from "../../dev/fixtures/rebateFixtures";
import { admin } from "../support/admin";
import { createFirstListedGrower, createUniqueWord, pickGrower } from "../support/purchaseActions";
import { launchSignedIn } from "../support/testPhone";
import { openDrawerItem, press, typeInto } from "../support/userActions";

// All tests share the catalog, so each searches it for its own word.
let word;
let grower;
let herbicide;

beforeEach(async () => {
	word = createUniqueWord();
	grower = await createFirstListedGrower();
	herbicide = buildProduct({ name: `${word} Herbicide` });
	await admin.writeRecords("products", [
		herbicide,
		buildProduct({ name: `${word} Hybrid`, category: "Seed" }),
		buildProduct({ name: `${word} Zinc`, active: false }),
	]);
});

async function searchCatalog() {
	await typeInto("Search products", word);
	await screen.findAllByText(herbicide.name);
}

function recommendHerbicide() {
	return admin.writeRecords("recommendations", [buildRecommendation(grower.uid, [herbicide.id])]);
}

describe("a grower", () => {
	async function openProducts() {
		const phone = await launchSignedIn(grower);
		await openDrawerItem("Products");
		await searchCatalog();
		return phone;
	}

	test("does not see an inactive product", async () => {
		await openProducts();

		expect(screen.queryByText(`${word} Zinc`)).toBeNull();
	});

	test("filters by category", async () => {
		await openProducts();

		await press("Seed", "radio");

		expect(screen.getByText(`${word} Hybrid`)).toBeOnTheScreen();
		expect(screen.queryByText(herbicide.name)).toBeNull();
	});

	test("opens a recommended product's description and rates", async () => {
		await recommendHerbicide();
		await openProducts();

		await press(`Recommended: ${herbicide.name}`);

		expect(await screen.findByText("Controls grasses before the flood.")).toBeOnTheScreen();
		expect(screen.getByText("16 fl oz/ac")).toBeOnTheScreen();
	});

	test("opens a rebate program that is linked to a product", async () => {
		const program = buildProgram({ id: word, name: `${word} Rebate`, productIds: [herbicide.id] });
		await admin.writeRecords("rebatePrograms", [program]);
		await openProducts();
		await press(new RegExp(herbicide.name));

		await press(new RegExp(program.name));

		await screen.findByRole("heading", { name: "Rebate program" });
		expect(await screen.findByText(program.name)).toBeOnTheScreen();
	});

	test("sees the stored copy under the Offline banner after a restart", async () => {
		const phone = await openProducts();

		await phone.setOnline(false);
		await phone.restart();
		await openDrawerItem("Products");
		await searchCatalog();

		expect(screen.getByText("Offline")).toBeOnTheScreen();
	});
});

describe("a staff member", () => {
	async function openCatalog() {
		const phone = await launchSignedIn(await admin.createAccount({ role: "staff" }));
		await press("Products");
		await searchCatalog();
		return phone;
	}

	async function saveProduct() {
		await press("Save product");
		await screen.findByText(/ saved$/);
	}

	test("publishes a product that its grower sees as recommended", async () => {
		const staffPhone = await openCatalog();
		await press("Add product");
		await typeInto("Name", `${word} Urea`);
		await press("Category: Choose");
		await press("Fertilizer", "radio");
		await typeInto("Billing unit", "ton");
		await waitFor(() =>
			expect(screen.getByRole("button", { name: "Choose growers" })).toBeEnabled(),
		);
		await press("Choose growers");
		await pickGrower(grower);
		await press("Close sheet");
		await saveProduct();
		await staffPhone.quit();

		await launchSignedIn(grower);
		await openDrawerItem("Products");

		expect(await screen.findByLabelText(`Recommended: ${word} Urea`)).toBeOnTheScreen();
	});

	test("removes a recommendation", async () => {
		await recommendHerbicide();
		await openCatalog();
		await press(new RegExp(herbicide.name));

		await press(`Remove ${grower.businessName}`);
		await saveProduct();

		expect(await admin.getRecord("recommendations", grower.uid)).toMatchObject({ productIds: [] });
	});

	test("removes the recommendation of a deleted account", async () => {
		await admin.writeRecords("recommendations", [buildRecommendation(word, [herbicide.id])]);
		await openCatalog();
		await press(new RegExp(herbicide.name));

		await press("Remove Deleted account");

		expect(screen.getByText("0 growers")).toBeOnTheScreen();
	});

	test("sees no skeleton for a recommended grower whose details failed to load", async () => {
		await recommendHerbicide();
		const phone = await openCatalog();
		phone.interceptRequest = (url) =>
			url.endsWith("/getGrowerContacts") ? Promise.reject(new TypeError("no signal")) : null;

		await press(new RegExp(herbicide.name));

		expect(await screen.findByText("Grower not loaded")).toBeOnTheScreen();
	});

	test("sees a product as inactive in the list after hiding it", async () => {
		await openCatalog();
		await press(new RegExp(herbicide.name));

		await act(async () =>
			fireEvent(screen.getByLabelText("Show to growers"), "valueChange", false),
		);
		await saveProduct();

		expect(screen.getByRole("button", { name: new RegExp(herbicide.name) })).toHaveTextContent(
			/Inactive/,
		);
	});

	test("gets a message for each missing input", async () => {
		await openCatalog();
		await press("Add product");

		await press("Save product");

		expect(await screen.findByText("Enter the product's name.")).toBeOnTheScreen();
		expect(screen.getByText("Choose a category.")).toBeOnTheScreen();
		expect(screen.getByText("Enter a unit.")).toBeOnTheScreen();
	});
});
