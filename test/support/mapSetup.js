import { NativeModules } from "react-native";

// react-native-maps runs as it does on a phone, down to its native views. It requires this native
// module at import, and the app calls none of its methods.
NativeModules.RNMapsAirModule = {};
