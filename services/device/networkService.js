import NetInfo from "@react-native-community/netinfo";

export const networkService = {
	/** Calls `listener` with whether the phone has a connection, at once and then on change. */
	observeOnline(listener) {
		return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
	},
};
