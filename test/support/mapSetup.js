// react-native-maps runs as it does on a phone, down to its native views. Only the native module
// that it requires at import is replaced; the app calls none of its methods.
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
