import * as v from "valibot";
import { emailSignUpSchema } from "./schemas.js";

const VALID_INPUT = {
	name: "Test Grower",
	businessName: "Test Farms",
	phone: "8705550142",
	email: "grower@example.com",
	password: "levee-test-1",
};

const parseSignUp = (overrides) => v.safeParse(emailSignUpSchema, { ...VALID_INPUT, ...overrides });

test("ignores the case and surrounding spaces of an e-mail address", () => {
	expect(parseSignUp({ email: " O'Neal@Example.COM " }).output.email).toBe("o'neal@example.com");
});

test("trims a name in any script", () => {
	expect(parseSignUp({ name: " 田中 Nguyễn " }).output.name).toBe("田中 Nguyễn");
});

test("keeps the spaces of a password", () => {
	expect(parseSignUp({ password: " rice and beans " }).output.password).toBe(" rice and beans ");
});

test.each([
	[{ name: "  " }, "Enter your name."],
	[{ businessName: "x".repeat(61) }, "Use 60 characters or fewer."],
	[{ phone: "555-0142" }, "Enter a 10-digit US number, like (870) 555-0142."],
	[{ email: "grower@example" }, "Enter an e-mail address, like name@example.com."],
	[{ email: "grower@example,com" }, "Enter an e-mail address, like name@example.com."],
	[{ password: "1234567" }, "Use 8 characters or more."],
])("refuses %j", (overrides, message) => {
	expect(parseSignUp(overrides).issues[0].message).toBe(message);
});
