import {
	BottomSheetBackdrop,
	BottomSheetFlatList,
	BottomSheetModal,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../../constants/tokens";
import { useBackHandler } from "../../hooks/useBackHandler";
import { AppText } from "./AppText";
import { IsInsideSheetContext } from "./BareTextInput";
import { IconButton } from "./IconButton";

// A sheet is open while it is mounted: `{isOpen ? <Sheet onClose={…} /> : null}`. Its content renders
// in a portal above the navigators, so pass it callbacks, not the screen's navigation hooks.

const LIST_SNAP_POINTS = ["85%"];

function Backdrop({ style, ...backdropProps }) {
	return (
		<BottomSheetBackdrop
			{...backdropProps}
			style={[style, styles.backdrop]}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
		/>
	);
}

// Keeps VoiceOver from reaching the screen behind the sheet.
function ModalContainer({ children }) {
	return (
		<View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
			{children}
		</View>
	);
}

function SheetModal({ onClose, children, ...modalProps }) {
	const modalRef = useRef(null);
	const isMountedRef = useRef(false);
	const { top } = useSafeAreaInsets();
	useBackHandler(onClose);

	useEffect(() => {
		isMountedRef.current = true;
		Keyboard.dismiss();
		modalRef.current.present();
		return () => {
			isMountedRef.current = false;
		};
	}, []);

	// A sheet lies above every screen, so it must close when a reminder's tap opens another.
	const isFocused = useIsFocused();
	useEffect(() => {
		if (!isFocused) onClose();
	}, [isFocused, onClose]);

	// The dismissal that follows an unmount must not close the sheet that replaced this one.
	function handleDismiss() {
		if (isMountedRef.current) onClose();
	}

	return (
		<BottomSheetModal
			ref={modalRef}
			accessible={false}
			stackBehavior="push"
			topInset={top + spacing.sm}
			keyboardBlurBehavior="restore"
			containerComponent={ModalContainer}
			backdropComponent={Backdrop}
			backgroundStyle={styles.background}
			handleIndicatorStyle={styles.handle}
			onDismiss={handleDismiss}
			{...modalProps}
		>
			<IsInsideSheetContext value>{children}</IsInsideSheetContext>
		</BottomSheetModal>
	);
}

function SheetHeader({ leading, title, subtitle, onClose }) {
	return (
		<View style={styles.header}>
			{leading}
			<View style={styles.titles}>
				<AppText variant="stat" role="heading" numberOfLines={2}>
					{title}
				</AppText>
				{subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
			</View>
			<IconButton icon="close" label="Close sheet" variant="plain" onPress={onClose} />
		</View>
	);
}

/** A sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ leading, title, subtitle, onClose, children }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<SheetModal onClose={onClose}>
			<BottomSheetScrollView aria-modal keyboardShouldPersistTaps="handled">
				<View style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
					<SheetHeader leading={leading} title={title} subtitle={subtitle} onClose={onClose} />
					{children}
				</View>
			</BottomSheetScrollView>
		</SheetModal>
	);
}

/** A tall sheet with a fixed `header` above a virtualized list. Other props reach the list. */
export function ListSheet({ title, subtitle, header, onClose, ...listProps }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<SheetModal
			snapPoints={LIST_SNAP_POINTS}
			enableDynamicSizing={false}
			keyboardBehavior="interactive"
			onClose={onClose}
		>
			<View style={styles.content}>
				<SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
				{header}
			</View>
			<BottomSheetFlatList
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.list, { paddingBottom: bottom + spacing.lg }]}
				{...listProps}
			/>
		</SheetModal>
	);
}

const styles = StyleSheet.create({
	backdrop: { backgroundColor: colors.navy },
	container: { pointerEvents: "box-none" },
	background: { borderRadius: radii.sheet, backgroundColor: colors.sheet },
	handle: { width: 42, height: 5, backgroundColor: colors.border },
	content: { gap: spacing.md, paddingHorizontal: spacing.lg },
	header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	titles: { flex: 1 },
	list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
