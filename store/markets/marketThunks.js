import { callServer } from "../serverActions";

export function postFuturesQuote(quote) {
	return callServer("postFuturesQuote", quote, ["futuresQuotes"]);
}

export function postCashBid(bid) {
	return callServer("postCashBid", bid, ["cashBids"]);
}

export function removeCashBid(id) {
	return callServer("removeCashBid", { id }, ["cashBids"]);
}
