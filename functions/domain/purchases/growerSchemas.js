import * as v from "valibot";
import { idSchema } from "../common/schemas.js";

/** The most accounts that Firebase Authentication returns for one request. */
export const MAX_GROWER_CONTACTS = 100;

export const growerContactsSchema = v.object({
	growerIds: v.pipe(v.array(idSchema), v.minLength(1), v.maxLength(MAX_GROWER_CONTACTS)),
});
