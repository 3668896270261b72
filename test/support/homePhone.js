import { addCalendarDays, getFrontMonth, getRebateDate } from "@levee/domain";
import { screen } from "@testing-library/react-native";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { buildQuote, buildQuoteHistory } from "../../dev/fixtures/marketFixtures.js";
import { buildInvoice, buildInvoiceLine } from "../../dev/fixtures/purchaseFixtures.js";
import { buildProgram, buildProgramDates } from "../../dev/fixtures/rebateFixtures.js";
import { buildBatchWeather, buildFieldWeather } from "../../dev/fixtures/weatherFixtures.js";
import { createPrivateProject } from "./privateProject.js";
import { createTestPhone } from "./testPhone";

/** A text that each card shows for the records of launchHome. */
const HOME_CARD_TEXTS = {
	weather: "Fieldwork",
	rebates: "Claim about $156.00",
	prices: "$14.235",
	invoices: "INV-1",
};

/** INV-1 is the newest, and the only one that counts toward the rebate program. */
function buildInvoices(uid, invoiceCount, nowMs) {
	const qualifyingLine = buildInvoiceLine({ productId: "product-1", qty: 100, unitPrice: 52 });
	return Array.from({ length: invoiceCount }, (unused, index) =>
		buildInvoice(uid, {
			number: `INV-${index + 1}`,
			issueDate: addCalendarDays(getRebateDate(nowMs), -2 - index),
			lines: [index === 0 ? qualifyingLine : buildInvoiceLine()],
		}),
	);
}

/** Stands in for the functions that Home calls, which a private project lacks. */
function createFunctionInterceptor(fields) {
	const buildWeather = (fieldId) =>
		buildFieldWeather(
			fields.find((field) => field.id === fieldId),
			Date.now(),
		);
	const handlers = {
		getServerTime: () => ({ nowMs: Date.now() }),
		getFieldWeather: ({ fieldId }) => buildWeather(fieldId),
		getWeatherForFields: async ({ fieldIds }) =>
			buildBatchWeather(await Promise.all(fieldIds.map(buildWeather))),
	};
	return async (url, init) => {
		const handler = handlers[url.split("/").at(-1)];
		return handler && Response.json({ result: await handler(JSON.parse(init.body).data) });
	};
}

/**
 * Launches the app on a private project with content for every card of Home. The requests for
 * which `shouldFail(url, body)` is true fail. Resolves to `{ phone, admin, uid }`.
 */
export async function launchHome({
	fieldCount = 1,
	invoiceCount = 4,
	shouldFail = () => false,
} = {}) {
	const { suite, account, admin } = await createPrivateProject();
	const nowMs = Date.now();
	const farm = buildFarm(account.uid);
	const fields = Array.from({ length: fieldCount }, (unused, index) =>
		buildField(farm, { name: `Field ${index + 1}` }),
	);
	const frontQuote = buildQuote({ contractMonth: getFrontMonth(nowMs), quotedAt: nowMs });
	await admin.writeRecords("farms", [farm]);
	await admin.writeRecords("fields", fields);
	await admin.writeRecords("futuresQuotes", [...buildQuoteHistory(nowMs), frontQuote]);
	await admin.writeRecords("invoices", buildInvoices(account.uid, invoiceCount, nowMs));
	await admin.writeRecords("rebatePrograms", [buildProgram(buildProgramDates(nowMs))]);

	const phone = createTestPhone({ suite });
	const interceptFunction = createFunctionInterceptor(fields);
	phone.interceptRequest = (url, init) => {
		if (shouldFail(url, String(init?.body))) throw new TypeError("Network request failed");
		return interceptFunction(url, init);
	};
	await phone.launch(account);
	return { phone, admin, uid: account.uid };
}

/** Resolves to the elements of `cardNames`, keys of HOME_CARD_TEXTS, once each card has content. */
export async function findHomeCards(cardNames = Object.keys(HOME_CARD_TEXTS)) {
	const elements = [];
	for (const name of cardNames) elements.push(await screen.findByText(HOME_CARD_TEXTS[name]));
	return elements;
}
