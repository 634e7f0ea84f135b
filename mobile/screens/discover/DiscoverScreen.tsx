import {
    api,
    type DiscoverSettings,
    useGetDiscoverSettingsQuery,
} from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { ErrorState } from "@/components/ErrorState/ErrorState";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useIsVerified } from "@/hooks/useIsVerified";
import { useTranslation } from "@/localization/useTranslation";
import { LockedState } from "@/screens/verification/LockedState";
import { TrialBanner } from "@/screens/verification/TrialBanner";
import { useAppDispatch } from "@/store/hooks";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { CardSkeleton } from "./CardSkeleton";
import { Deck } from "./Deck";
import { DiscoverToolbar } from "./DiscoverToolbar";
import { DistanceSheet } from "./DistanceSheet";
import { OriginPicker } from "./OriginPicker";
import { useIsShortScreen } from "./useIsShortScreen";
import { useSearchOrigin } from "./useSearchOrigin";

export function DiscoverScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isLocked = useIsLocked();
    const {
        data: settings,
        error,
        isFetching,
        refetch,
    } = useGetDiscoverSettingsQuery(undefined, {
        skip: isLocked,
    });

    function refreshDiscover() {
        dispatch(api.util.invalidateTags(["Discover"]));
        return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    }

    function renderContent() {
        if (isLocked) {
            return <LockedState />;
        }
        if (settings) {
            return <DiscoverContent settings={settings} />;
        }
        return error && !isFetching ? (
            <ErrorState error={error} onRetry={refetch} />
        ) : (
            <CardSkeleton />
        );
    }

    return (
        <Page
            header={
                <Header title={t("common.tabs.discover")} hasEmergencyButton />
            }
            onRefresh={refreshDiscover}
        >
            {renderContent()}
        </Page>
    );
}

function DiscoverContent({ settings }: { settings: DiscoverSettings }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isVerified = useIsVerified();
    const isShortScreen = useIsShortScreen();
    const { status, error, sendPosition } = useSearchOrigin(settings);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const openSheet = () => setIsSheetOpen(true);

    if (status === "locating") {
        return <CardSkeleton />;
    }
    if (status === "failed") {
        return <ErrorState error={error} onRetry={sendPosition} />;
    }
    if (status === "cityRequired") {
        return (
            <>
                <StateView
                    icon="explore"
                    title={t("discover.origin.title")}
                    message={t("discover.origin.privacy")}
                />
                <OriginPicker />
            </>
        );
    }
    return (
        <>
            {/* A preview card leads to the ID check too. */}
            {!isShortScreen && <TrialBanner />}
            {isVerified && !settings.isDiscoverable && (
                <Banner
                    icon="visibility-off"
                    message={t("discover.notDiscoverable")}
                    action={{
                        label: t("discover.ownProfile"),
                        onPress: () => navigation.navigate("ProfileEdit"),
                    }}
                />
            )}
            <DiscoverToolbar settings={settings} onChangeDistance={openSheet} />
            <Deck settings={settings} onChangeDistance={openSheet} />
            {isSheetOpen && (
                <DistanceSheet
                    settings={settings}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
