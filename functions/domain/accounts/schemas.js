import * as v from "valibot";
import { createRequiredTextSchema } from "../common/schemas.js";
import { parsePhoneInput, PHONE_CODE_LENGTH } from "./phoneNumbers.js";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_INPUT_LENGTH = 40;
// Valibot's own e-mail pattern refuses valid addresses, such as one with an apostrophe.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

const emailSchema = v.pipe(
	createRequiredTextSchema("Enter your e-mail address.", MAX_EMAIL_LENGTH),
	v.toLowerCase(),
	v.regex(EMAIL_PATTERN, "Enter an e-mail address, like name@example.com."),
);

const phoneSchema = v.pipe(
	createRequiredTextSchema("Enter your phone number.", MAX_PHONE_INPUT_LENGTH),
	v.transform(parsePhoneInput),
	v.string("Enter a 10-digit US number, like (870) 555-0142."),
);

const newPasswordSchema = v.pipe(
	v.string(),
	v.minLength(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more.`),
	v.maxLength(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`),
);

export const emailAddressSchema = v.object({ email: emailSchema });

export const emailCredentialsSchema = v.object({
	email: emailSchema,
	password: v.pipe(v.string(), v.nonEmpty("Enter your password.")),
});

export const newEmailCredentialsSchema = v.object({
	email: emailSchema,
	password: newPasswordSchema,
});

export const contactDetailsSchema = v.object({
	name: createRequiredTextSchema("Enter your name."),
	businessName: createRequiredTextSchema("Enter your farm business name."),
	phone: phoneSchema,
});

export const emailSignUpSchema = v.object({
	...contactDetailsSchema.entries,
	...newEmailCredentialsSchema.entries,
});

export const phoneNumberSchema = v.object({ phone: phoneSchema });

export const phoneCodeSchema = v.object({
	phone: phoneSchema,
	code: v.pipe(
		v.string(),
		v.regex(new RegExp(`^\\d{${PHONE_CODE_LENGTH}}$`), `Enter all ${PHONE_CODE_LENGTH} digits.`),
	),
});

export const phoneProofSchema = v.object({
	phone: phoneSchema,
	phoneProof: v.pipe(v.string(), v.maxLength(128)),
	purpose: v.picklist(["createAccount", "addToAccount"]),
});

/** The most uids that one findDeletedAccounts request holds. */
export const MAX_CHECKED_ACCOUNT_COUNT = 20;
