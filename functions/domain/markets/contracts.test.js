import {
	getContractSymbol,
	getFrontMonth,
	getLastTradingDate,
	isContractMonth,
	listContractMonths,
} from "./contracts.js";

test("ends trading in 2027 on the business day before each 15th", () => {
	expect(listContractMonths("2027-01", 6).map(getLastTradingDate)).toEqual([
		"2027-01-14",
		"2027-03-12",
		"2027-05-14",
		"2027-07-14",
		"2027-09-14",
		"2027-11-12",
	]);
});

test("lists contract months across a new year", () => {
	expect(listContractMonths("2027-09", 3)).toEqual(["2027-09", "2027-11", "2028-01"]);
});

test.each([
	["2027-06-08T06:20-05:00", "2027-07"],
	["2027-07-14T13:20-05:00", "2027-07"],
	["2027-07-14T13:21-05:00", "2027-09"],
	["2027-03-13T09:00-06:00", "2027-05"],
	["2027-12-31T23:00-06:00", "2028-01"],
])("the front month at %s is %s", (time, expected) => {
	expect(getFrontMonth(Date.parse(time))).toBe(expected);
});

test("gives each month the exchange's symbol", () => {
	expect(listContractMonths("2027-01", 6).map(getContractSymbol)).toEqual([
		"ZRF27",
		"ZRH27",
		"ZRK27",
		"ZRN27",
		"ZRU27",
		"ZRX27",
	]);
});

test.each(["2027-06", "2027-13", "2027-7", "2027-07-01", "ZRN27", ""])(
	"%j is not a contract month",
	(text) => {
		expect(isContractMonth(text)).toBe(false);
	},
);
