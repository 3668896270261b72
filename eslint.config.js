const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const APP_DIRECTORIES = [
	"stacks",
	"screens",
	"components",
	"hooks",
	"store",
	"services",
	"utils",
	"constants",
];
const TEST_FILES = ["**/*.test.{js,jsx}", "test/**", "bench/**"];

const NO_COLOR_LITERAL = {
	selector: "Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*)$/i]",
	message: "Use a color from constants/tokens.js.",
};
const NO_ENVIRONMENT_SWITCH = {
	selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
	message: "Pass a stand-in from a dev entry point; app code has no environment switch.",
};

/** Forbids `files` to import from the listed root directories and packages. */
function restrictImports(files, directories, packages = []) {
	const patterns = [
		{
			regex: `^(\\.\\./|\\./)+(${["dev", "test", "bench", ...directories].join("|")})/`,
			message: "See the import rules in docs/architecture.md.",
		},
		{
			regex: "^(date-fns|@expo/vector-icons)$",
			message: "Import by its own path, to keep the bundle small.",
		},
		...packages.map((name) => ({
			regex: `^${name}`,
			message: "See the import rules in docs/architecture.md.",
		})),
	];
	return {
		files,
		ignores: TEST_FILES,
		rules: { "no-restricted-imports": ["error", { patterns }] },
	};
}

const NATIVE_SERVICES = [
	"firebase",
	"@react-native-async-storage",
	"@react-native-community",
	"react-native-maps",
	"expo-(location|print|sharing|notifications|file-system|crypto)",
];

module.exports = defineConfig([
	{ ignores: ["output/", "android/", "ios/", "**/.expo/", "**/dist/"] },
	expoConfig,
	{
		rules: {
			eqeqeq: "error",
			"no-nested-ternary": "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true }],
			"no-shadow": "error",
			"prefer-const": "error",
			"react-hooks/exhaustive-deps": "error",
			// The resolver does not read `exports` maps. Jest and the bundle export fail on a bad import.
			"import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
			// These three parse every imported package, which takes minutes.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		files: ["*.js", "functions/**", "dev/**", "plugins/**", ...TEST_FILES],
		languageOptions: { globals: globals.node },
	},
	{
		files: ["App.jsx", "index.js", ...APP_DIRECTORIES.map((directory) => `${directory}/**`)],
		ignores: ["constants/tokens.js", ...TEST_FILES],
		rules: { "no-restricted-syntax": ["error", NO_COLOR_LITERAL, NO_ENVIRONMENT_SWITCH] },
	},
	restrictImports(["App.jsx", "index.js", "functions/**"], []),
	restrictImports(["stacks/**"], [], NATIVE_SERVICES),
	restrictImports(["screens/**"], ["stacks"], NATIVE_SERVICES),
	restrictImports(["components/**", "hooks/**"], ["stacks", "screens"], NATIVE_SERVICES),
	restrictImports(
		["store/**"],
		["stacks", "screens", "components", "hooks"],
		[...NATIVE_SERVICES, "react(-native)?$"],
	),
	restrictImports(
		["services/**"],
		["stacks", "screens", "components", "hooks", "store"],
		["@reduxjs", "react-redux"],
	),
	restrictImports(
		["utils/**", "constants/**"],
		["stacks", "screens", "components", "hooks", "store", "services"],
		NATIVE_SERVICES,
	),
	restrictImports(
		["functions/domain/**"],
		[...APP_DIRECTORIES, "handlers", "sources"],
		["react", "firebase", "node:"],
	),
	{
		files: ["functions/domain/**"],
		ignores: TEST_FILES,
		rules: {
			"no-restricted-syntax": [
				"error",
				{
					selector:
						"MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
					message: "Domain rules take the time as a parameter.",
				},
			],
		},
	},
	{ files: TEST_FILES, languageOptions: { globals: globals.jest } },
	{ files: ["**/*.test.{js,jsx}"], ...jestPlugin.configs["flat/recommended"] },
]);
