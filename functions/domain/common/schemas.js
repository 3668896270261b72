import * as v from "valibot";
import { isCalendarDate } from "./calendarDates.js";

// Schema messages appear beside form inputs, so they are in the user's words.

const MAX_NAME_LENGTH = 60;

/** A document id. The pattern excludes "/", so an id cannot address another path. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/));

export const calendarDateSchema = v.pipe(
	v.string("Choose a date."),
	v.check(isCalendarDate, "Choose a date."),
);

function createTrimmedTextSchema(maxLength) {
	return v.pipe(
		v.string(),
		v.trim(),
		v.maxLength(maxLength, `Use ${maxLength} characters or fewer.`),
	);
}

export function createRequiredTextSchema(emptyMessage, maxLength = MAX_NAME_LENGTH) {
	return v.pipe(createTrimmedTextSchema(maxLength), v.nonEmpty(emptyMessage));
}

/** Outputs null for an absent or blank value. */
export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH) {
	return v.pipe(
		v.nullish(createTrimmedTextSchema(maxLength), ""),
		v.transform((text) => text || null),
	);
}
