const numberFormats = new Map();

/** Returns "1,234.5", with `minDigits` to `maxDigits` decimals and a true minus sign. */
export function formatNumber(value, maxDigits = 0, minDigits = maxDigits) {
	const key = `${minDigits}/${maxDigits}`;
	// Constructing an Intl.NumberFormat costs far more than using one.
	if (!numberFormats.has(key)) {
		const options = { minimumFractionDigits: minDigits, maximumFractionDigits: maxDigits };
		numberFormats.set(key, new Intl.NumberFormat("en-US", options));
	}
	const magnitude = numberFormats.get(key).format(Math.abs(value));
	return value < 0 && /[1-9]/.test(magnitude) ? `−${magnitude}` : magnitude;
}

/** Returns "$1,234.50" or "−$40.41". */
export function formatMoney(dollars, maxDigits = 2, minDigits = maxDigits) {
	return formatNumber(dollars, maxDigits, minDigits).replace(/^−?/, (sign) => `${sign}$`);
}

/** Returns "1 field" or "3 fields". */
export function formatCount(count, singular, plural = `${singular}s`) {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
