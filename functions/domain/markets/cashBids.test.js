import { listLatestCashBids } from "./cashBids.js";

test("lists the latest bid of each location, newest first", () => {
	const bids = listLatestCashBids([
		{ location: "Stuttgart, AR", price: 13.5, postedAt: 1 },
		{ location: "Jonesboro, AR", price: 13.45, postedAt: 2 },
		{ location: "Stuttgart, AR", price: 13.6, postedAt: 3 },
	]);

	expect(bids.map((bid) => bid.price)).toEqual([13.6, 13.45]);
});

test("treats spellings that differ in case, spaces or punctuation as one location", () => {
	const bids = listLatestCashBids([
		{ location: "DeWitt, AR", price: 13.5, postedAt: 1 },
		{ location: "de witt  ar.", price: 13.6, postedAt: 2 },
	]);

	expect(bids.map((bid) => bid.price)).toEqual([13.6]);
});
