import { createInvoiceSearchTerms, splitGrowerSearchWords } from "./staffSearch.js";

test.each(["(870) 555-0142", "+1 870 555 0142", "1-870-555-0142", " 8705550142 "])(
	"reads %j as one phone number",
	(text) => {
		expect(splitGrowerSearchWords(text)).toEqual(["8705550142"]);
	},
);

test("drops the country code from a partly typed phone number", () => {
	expect(splitGrowerSearchWords("+1 870 55")).toEqual(["87055"]);
});

test("splits a business name into lowercase words", () => {
	expect(splitGrowerSearchWords("  Smith & SONS 2 ")).toEqual(["smith", "sons", "2"]);
});

test("finds no word in blank text", () => {
	expect(splitGrowerSearchWords("  ")).toEqual([]);
});

test.each(["inv", "2041", "inv2041", "prai"])("indexes an invoice under %j", (term) => {
	const terms = createInvoiceSearchTerms({ number: "INV-2041", billedName: "Grand Prairie" });

	expect(terms).toContain(term);
});
