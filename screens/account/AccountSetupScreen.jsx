import { AccountLoading } from "../../components/account/AccountLoading";

export function AccountSetupScreen() {
	return <AccountLoading />;
}
