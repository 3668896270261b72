import { createContext, useContext } from "react";

/** The services that the entry point passed to App, native views included. */
export const ServicesContext = createContext(null);

export function useServices() {
	return useContext(ServicesContext);
}
