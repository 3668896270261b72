import { callServer } from "../serverActions";

export function saveProduct(product) {
	return callServer("saveProduct", product, ["products"]);
}
