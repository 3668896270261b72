import { useIsFocused } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { ProfileCard } from "../../components/account/ProfileCard";
import { RemindersCard } from "../../components/account/RemindersCard";
import { SignInMethodsCard } from "../../components/account/SignInMethodsCard";
import { UnitsCard } from "../../components/account/UnitsCard";
import { useSignOut } from "../../components/account/useSignOut";
import { IconTile } from "../../components/ui/IconTile";
import { ListRow } from "../../components/ui/ListRow";
import { RowCard } from "../../components/ui/RowCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { tones } from "../../constants/tokens";
import { useRefresh } from "../../hooks/useRefresh";
import { useResumeEffect } from "../../hooks/useResumeEffect";
import { selectProfile } from "../../store/account/accountSelectors";
import { refreshProfile } from "../../store/account/accountThunks";
import { selectIsOnline } from "../../store/sync/syncSlice";

export function ProfileScreen({ navigation }) {
	const dispatch = useDispatch();
	const profile = useSelector(selectProfile);
	const isOnline = useSelector(selectIsOnline);
	const errorCode = useSelector((state) => state.account.errorCode);
	const confirmSignOut = useSignOut();

	const loadProfile = () => dispatch(refreshProfile());
	// The grower verifies an address in the mail app, and then comes back.
	useResumeEffect(loadProfile, useIsFocused());
	const source = { hasCopy: true, isOnline, errorCode, ...useRefresh(loadProfile) };

	return (
		<Screen>
			<ScreenHeader title="Profile" />
			<ScrollPage
				source={source}
				offlineMessage="Units and reminders change now, and sync when you have signal."
			>
				<ProfileCard profile={profile} onEdit={() => navigation.navigate("ContactDetails")} />
				<SignInMethodsCard />
				<UnitsCard />
				<RemindersCard />
				<RowCard>
					<ListRow
						leading={<IconTile icon="shield-lock-outline" />}
						title="What Levee keeps"
						subtitle="Your location and contact details"
						onPress={() => navigation.navigate("Privacy")}
					/>
					<ListRow
						leading={<IconTile icon="logout" />}
						title="Sign out"
						trailing={null}
						onPress={confirmSignOut}
					/>
					<ListRow
						leading={<IconTile icon="trash-can-outline" tone="poor" />}
						title="Delete account"
						titleColor={tones.poor.text}
						onPress={() => navigation.navigate("DeleteAccount")}
					/>
				</RowCard>
			</ScrollPage>
		</Screen>
	);
}
