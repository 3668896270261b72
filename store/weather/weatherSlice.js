import { createSlice } from "@reduxjs/toolkit";
export const weatherSlice = createSlice({
	name: "weather",
	initialState: { selectedFieldId: null },
	reducers: {
		fieldSelected(state, { payload: fieldId }) {
			state.selectedFieldId = fieldId;
		},
	},
});
export const { fieldSelected } = weatherSlice.actions;
export const PERSISTED_WEATHER_KEYS = ["selectedFieldId"];
