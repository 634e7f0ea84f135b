import type { Me } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { useNow } from "@/hooks/useNow";
import { useTranslation } from "@/localization/useTranslation";
import { selectMe } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

const trialDayCount = 7;

/** The trial days left, with "Verify ID". Renders nothing for a verified member. */
export function TrialBanner() {
    const me = useAppSelector(selectMe);
    return me && me.idStatus !== "verified" && <UnverifiedBanner me={me} />;
}

function UnverifiedBanner({ me }: { me: Me }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const remainingMs =
        Date.parse(me.trialEndsAt) - useNow(millisecondsInMinute);
    // Clamped, because the phone's clock may differ from the server's.
    const dayCount = Math.min(
        Math.max(Math.ceil(remainingMs / millisecondsInDay), 1),
        trialDayCount,
    );
    const isPending = me.idStatus === "pending";
    return (
        <Banner
            tone="warning"
            icon={me.isLocked ? "lock-outline" : "schedule"}
            message={
                me.isLocked
                    ? t("account.trial.ended")
                    : t("account.trial.daysLeft", { count: dayCount })
            }
            action={{
                label: t(
                    isPending
                        ? "account.trial.seeStatus"
                        : "account.trial.verify",
                ),
                onPress: () => navigation.navigate("Verification"),
            }}
        />
    );
}
