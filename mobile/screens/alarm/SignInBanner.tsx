import { Banner } from "@/components/Banner/Banner";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";

/** Opens sign-in above the current screen, which is back on top once the member is signed in. */
export function SignInBanner({ message }: { message: string }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Banner
            tone="warning"
            icon="lock-outline"
            message={message}
            action={{
                label: t("alarm.signIn"),
                onPress: () => navigation.navigate("Welcome"),
            }}
        />
    );
}
