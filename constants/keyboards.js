import { Platform } from "react-native";

/** The `keyboardType` for a number that can be negative: the decimal pad has no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
