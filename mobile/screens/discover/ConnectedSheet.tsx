import { getErrorCode } from "@/api/errors";
import { useGetChatQuery } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { connectionShown } from "@/store/discoverSlice";
import { useAppDispatch } from "@/store/hooks";
import { ThemeScope } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { ConnectedPhotos } from "./ConnectedPhotos";

export function ConnectedSheet({ connectionId }: { connectionId: string }) {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const {
        data: chat,
        error,
        isLoading,
    } = useGetChatQuery({ id: connectionId });
    const partner = chat?.partner;
    const hasEnded = getErrorCode(error) === "not_found";
    const isVisible = !isLoading && !hasEnded;
    const closeSheet = useCallback(
        () => dispatch(connectionShown(connectionId)),
        [dispatch, connectionId],
    );
    useAnnouncement(isVisible ? t("discover.connected.title") : undefined);

    useEffect(() => {
        if (hasEnded) {
            closeSheet();
        }
    }, [hasEnded, closeSheet]);

    useEffect(() => {
        if (isVisible) {
            haptics.playFeedback("success");
        }
    }, [isVisible, haptics]);

    function openChat() {
        closeSheet();
        navigation.navigate("Chat", { connectionId });
    }

    return (
        isVisible && (
            <ThemeScope palette="brand">
                <Sheet onClose={closeSheet}>
                    <ConnectedPhotos
                        name={partner?.displayName}
                        photoUrl={partner?.photoUrl}
                    />
                    <Text variant="title" isCentered>
                        {t("discover.connected.title")}
                    </Text>
                    <Text color="textMuted" isCentered>
                        {partner
                            ? t("discover.connected.message", {
                                  name: partner.displayName,
                              })
                            : t("discover.connected.messageUnnamed")}
                    </Text>
                    <Banner
                        icon="verified-user"
                        message={t("discover.connected.advice")}
                    />
                    <Button
                        icon="chat-bubble"
                        label={t("discover.connected.openChat")}
                        onPress={openChat}
                    />
                    <Button
                        variant="text"
                        isCompact
                        label={t("discover.connected.later")}
                        onPress={closeSheet}
                    />
                </Sheet>
            </ThemeScope>
        )
    );
}
