import { isConnectionError } from "@/api/errors";
import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { ErrorState } from "@/components/ErrorState/ErrorState";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useIsLocked } from "@/hooks/useIsLocked";
import { useTranslation } from "@/localization/useTranslation";
import type { ScreenProps } from "@/navigation/routes";
import { LockedState } from "@/screens/verification/LockedState";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { MessagesSkeleton } from "./ChatSkeletons";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { PartnerLink } from "./PartnerLink";
import { useChatThread } from "./useChatThread";

export function ChatScreen({ route, navigation }: ScreenProps<"Chat">) {
    const { t } = useTranslation();
    const chatId = route.params.connectionId;
    const isLocked = useIsLocked();
    const hasLargeText = useHasLargeText();
    const { partner, messages, isClosed, query } = useChatThread(chatId);
    const header = (
        <Header
            hasBackButton
            hasEmergencyButton
            leading={partner && !isClosed && <PartnerLink partner={partner} />}
        />
    );
    useAnnouncement(isClosed ? t("chat.thread.closedTitle") : undefined);

    if (isLocked) {
        return (
            <Page header={header}>
                <LockedState />
            </Page>
        );
    }
    if (isClosed) {
        return (
            <Page header={header}>
                <StateView
                    icon="speaker-notes-off"
                    title={t("chat.thread.closedTitle")}
                    message={t("chat.thread.closedMessage")}
                >
                    <Button
                        label={t("chat.thread.backToChats")}
                        onPress={() =>
                            navigation.popTo("Tabs", { screen: "Chats" })
                        }
                    />
                    <Button
                        variant="text"
                        icon="outlined-flag"
                        label={t("chat.thread.reportClosed")}
                        onPress={() => navigation.navigate("PastConnections")}
                    />
                </StateView>
            </Page>
        );
    }
    if (!partner || !messages) {
        return (
            <Page
                header={header}
                bottomBar={
                    partner && (
                        <Composer
                            chatId={chatId}
                            partner={partner}
                            isFieldHidden
                        />
                    )
                }
            >
                {query.error ? (
                    <ErrorState error={query.error} onRetry={query.refetch} />
                ) : (
                    <MessagesSkeleton />
                )}
            </Page>
        );
    }
    return (
        <Page
            header={header}
            isScrollable={false}
            bottomBar={<Composer chatId={chatId} partner={partner} />}
        >
            {isConnectionError(query.error) && (
                <View style={styles.banner}>
                    <Banner
                        tone="warning"
                        icon="cloud-off"
                        message={t(
                            hasLargeText
                                ? "chat.thread.offlineShort"
                                : "chat.thread.offline",
                        )}
                    />
                </View>
            )}
            <MessageList
                chatId={chatId}
                partner={partner}
                messages={messages}
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    banner: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
