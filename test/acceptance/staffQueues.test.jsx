import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { buildClaim, buildProgram } from "../../dev/fixtures/rebateFixtures.js";
import { createPrivateProject } from "../support/privateProject";
import { launchSignedIn } from "../support/testPhone";
import { press } from "../support/userActions";

/** Launches as staff. Every claim has one `updatedAt`, so only the id orders them across pages. */
async function launchWithClaims(claimCount, overrides) {
	const { suite, account, admin } = await createPrivateProject({ role: "staff" });
	const claims = Array.from({ length: claimCount }, (unused, index) =>
		buildClaim(buildProgram(), `grower-${String(index).padStart(2, "0")}`, {
			businessName: `Farm ${index}`,
			updatedAt: 1,
			...overrides,
		}),
	);
	await admin.writeRecords("rebateClaims", claims);
	return { phone: await launchSignedIn(account, { suite }), admin, claims };
}

// Without layout events, the list renders only its first rows, so the rest are read from its data.
function getQueueIds() {
	return screen.UNSAFE_getByType(FlatList).props.data.map((claim) => claim.id);
}

describe("the Staff tab", () => {
	test.each([
		[0, "All caught up"],
		[2, "$312.00 claimed"],
		[31, "30+ claims"],
	])("with %d submitted claims reads %s", async (claimCount, expectedText) => {
		await launchWithClaims(claimCount);

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	test.each([
		["Invoices", /invoices/i],
		["Products", /products/i],
		["Futures", /quote/i],
		["Cash bids", /cash bid/i],
	])("opens %s", async (label, headingPattern) => {
		await launchWithClaims(0);

		await press(label);

		expect(await screen.findAllByRole("heading", { name: headingPattern })).not.toHaveLength(0);
		expect(screen.queryByRole("heading", { name: "Staff" })).toBeNull();
	});
});

describe("the claim queue", () => {
	async function openQueue(claimCount) {
		const launched = await launchWithClaims(claimCount);
		await press("Claims");
		await screen.findByText("Load more");
		return launched;
	}

	test("reads one page at first", async () => {
		await openQueue(65);

		expect(getQueueIds()).toHaveLength(30);
	});

	test("lists each claim once, in order, across three pages", async () => {
		const { claims } = await openQueue(65);

		await press("Load more");
		await waitFor(() => expect(getQueueIds()).toHaveLength(60));
		await press("Load more");

		await waitFor(() => expect(getQueueIds()).toEqual(claims.map((claim) => claim.id)));
	});

	test("loads the next page at the end of the list", async () => {
		await openQueue(31);

		await act(async () => fireEvent(screen.UNSAFE_getByType(FlatList), "endReached"));

		await waitFor(() => expect(getQueueIds()).toHaveLength(31));
	});

	test("loads a page that failed on a second try", async () => {
		const { phone } = await openQueue(31);
		phone.interceptRequest = () => Promise.reject(new TypeError("Network request failed"));
		await press("Load more");
		await screen.findByText("Could not refresh");
		phone.interceptRequest = null;

		await press("Load more");

		await waitFor(() => expect(getQueueIds()).toHaveLength(31));
	});

	test("puts the claim that was flagged last first, however old it is", async () => {
		const { admin, claims } = await launchWithClaims(2, { hasVoidedInvoice: true, updatedAt: 2 });
		const oldClaim = { ...claims[0], id: "old-claim", businessName: "Old Farm", updatedAt: 1 };
		await admin.writeRecords("rebateClaims", [oldClaim]);
		await press("Claims");

		await press("Flagged", "radio");

		await waitFor(() => expect(getQueueIds()[0]).toBe("old-claim"));
	});
});
