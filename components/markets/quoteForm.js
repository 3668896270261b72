import { calendarDateSchema, findQuoteTimeError, futuresQuoteSchema } from "@levee/domain";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import { createDecimalInputSchema } from "../../utils/inputSchemas";

/** The words for each reason that the form or the server refuses a quote's time. */
export const QUOTE_TIME_MESSAGES = {
	futureTime: "That time has not come yet.",
	contractExpired: "That contract had stopped trading by then.",
	contractNotListed: "That contract was not trading yet on this date.",
	newerQuoteExists: "A later quote is already posted for that contract and day.",
};

const TIME_OF_DAY = /^(\d{1,2})(?:[:. ]?([0-5]\d))?\s*(?:([ap])\.?\s*m?\.?)?$/;

/**
 * Returns "13:20" for "1:20 pm", "120p" or "13:20". Returns null for other text, and for a time
 * such as "1:20" that needs am or pm.
 */
export function parseTimeOfDay(text) {
	const match = text.normalize("NFKC").trim().toLowerCase().match(TIME_OF_DAY);
	if (!match) return null;

	const [, hourText, minuteText = "00", meridiem] = match;
	const hour = Number(hourText);
	const formatHour = (hourOfDay) => `${String(hourOfDay).padStart(2, "0")}:${minuteText}`;
	if (meridiem) {
		return hour >= 1 && hour <= 12 ? formatHour((hour % 12) + (meridiem === "p" ? 12 : 0)) : null;
	}
	const is24HourTime = hourText.startsWith("0") || (hour > 12 && hour < 24);
	return is24HourTime ? formatHour(hour) : null;
}

// Futures prices have three decimals and no thousands, so "14,235" from a comma keypad is 14.235.
function createPriceInputSchema(numberSchema) {
	return v.pipe(
		v.string(),
		v.transform((text) => text.replace(",", ".")),
		createDecimalInputSchema(numberSchema),
	);
}

const priceEntries = {
	contractMonth: futuresQuoteSchema.entries.contractMonth,
	price: createPriceInputSchema(futuresQuoteSchema.entries.price),
	change: createPriceInputSchema(futuresQuoteSchema.entries.change),
};

const formValuesSchema = v.variant("timing", [
	v.object({ ...priceEntries, timing: v.literal("now") }),
	v.object({
		...priceEntries,
		timing: v.literal("earlier"),
		date: calendarDateSchema,
		time: v.pipe(
			v.string(),
			v.transform(parseTimeOfDay),
			v.string("Enter a time with am or pm, like 1:20 pm."),
		),
	}),
]);

function convertToQuote({ timing, date, time, ...quote }) {
	if (timing === "now") return quote;
	return { ...quote, quotedAt: parseISO(`${date}T${time}`).getTime() };
}

/** Outputs the input of postFuturesQuote. A typed date and time are in the phone's time zone. */
export function createQuoteFormSchema(getNowMs) {
	function findTimeMessage(values) {
		const quote = convertToQuote(values);
		return "quotedAt" in quote && QUOTE_TIME_MESSAGES[findQuoteTimeError(quote, getNowMs())];
	}

	return v.pipe(
		formValuesSchema,
		v.forward(
			v.check(
				(values) => !findTimeMessage(values),
				(issue) => findTimeMessage(issue.input),
			),
			["time"],
		),
		v.transform(convertToQuote),
	);
}
