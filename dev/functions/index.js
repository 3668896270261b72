// CommonJS, so that `module.exports` can be the object that createFunctions returns.
const { initializeApp } = require("firebase-admin/app");
const { getAuth } = require("firebase-admin/auth");
const { getFirestore } = require("firebase-admin/firestore");
const { createFunctions } = require("../../functions/createFunctions.js");
const { createFakeSources } = require("../fakes/createFakeSources.js");

const app = initializeApp();

module.exports = createFunctions({
	db: getFirestore(app),
	auth: getAuth(app),
	getNowMs: Date.now,
	sourceOptions: {},
	...createFakeSources(Date.now),
});
