import * as v from "valibot";
import { createQuoteFormSchema, parseTimeOfDay } from "./quoteForm";

const schema = createQuoteFormSchema(() => Date.parse("2027-06-08T06:20"));
const VALUES = {
	contractMonth: "2027-07",
	price: "14.235",
	change: "0.085",
	timing: "earlier",
	date: "2027-06-07",
	time: "1:20 pm",
};

test.each([
	["1:20 pm", "13:20"],
	[" 1:20PM ", "13:20"],
	["1.20 p.m.", "13:20"],
	["120p", "13:20"],
	["1:20\u202fPM", "13:20"],
	["13:20", "13:20"],
	["1320", "13:20"],
	["08:30", "08:30"],
	["9 am", "09:00"],
	["12:05 am", "00:05"],
	["12 pm", "12:00"],
])("reads the time %j as %s", (text, expected) => {
	expect(parseTimeOfDay(text)).toBe(expected);
});

test.each(["", "1:20", "12:30", "1:2 pm", "1:75 pm", "13:20 am", "24:00", "noonish"])(
	"reads no time from %j",
	(text) => {
		expect(parseTimeOfDay(text)).toBeNull();
	},
);

test("outputs an earlier quote with its time", () => {
	expect(v.parse(schema, { ...VALUES, price: " $14.235 ", change: "−.085" })).toEqual({
		contractMonth: "2027-07",
		price: 14.235,
		change: -0.085,
		quotedAt: Date.parse("2027-06-07T13:20"),
	});
});

test("reads a comma before three digits as the decimal separator", () => {
	expect(v.parse(schema, { ...VALUES, price: "14,235", change: "-1,125" })).toMatchObject({
		price: 14.235,
		change: -1.125,
	});
});

test("leaves the time of a current quote to the server", () => {
	expect(v.parse(schema, { ...VALUES, timing: "now", time: "" })).toEqual({
		contractMonth: "2027-07",
		price: 14.235,
		change: 0.085,
	});
});

test.each([
	[{ price: "1423.5" }, { price: ["Enter $3 to $60 per cwt, like 14.235."] }],
	[{ price: "14.2355" }, { price: ["Use 3 decimals or fewer."] }],
	[{ change: "" }, { change: ["Enter a number."] }],
	[{ change: "8.5" }, { change: ["Enter dollars, from −5 to 5, like −0.085."] }],
	[{ time: "1:20" }, { time: ["Enter a time with am or pm, like 1:20 pm."] }],
	[{ date: "2027-06-08" }, { time: ["That time has not come yet."] }],
])("explains %j beside its input", (values, expected) => {
	const { issues } = v.safeParse(schema, { ...VALUES, ...values });

	expect(v.flatten(issues).nested).toEqual(expected);
});
