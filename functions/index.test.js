import { createFunctions } from "./createFunctions.js";
import * as deployedFunctions from "./index.js";

test("deploys every function that createFunctions defines", () => {
	const definedNames = Object.keys(createFunctions({ sourceOptions: {} }));

	expect(Object.keys(deployedFunctions).sort()).toEqual(definedNames.sort());
});
