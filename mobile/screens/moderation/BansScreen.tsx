import { type Ban, useUnbanMemberMutation } from "@/api/generated";
import { useBansInfiniteQuery } from "@/api/moderationPages";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { TextField } from "@/components/TextField/TextField";
import { formatDay } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { CardList } from "./CardList";
import { MemberRow } from "./MemberRow";
import { formatReason } from "./reasons";
import { ReasonSheet } from "./ReasonSheet";

export function BansScreen() {
    const { t, locale } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const email = z.email().safeParse(searchText.trim()).data;
    const query = useBansInfiniteQuery({ email });
    const [selectedBan, setSelectedBan] = useState<Ban>();
    return (
        <Page
            isScrollable={false}
            header={<Header hasBackButton title={t("moderation.bans.title")} />}
        >
            <View style={styles.search}>
                <TextField
                    label={t("moderation.bans.searchLabel")}
                    hint={t("moderation.bans.searchHint")}
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    value={searchText}
                    onChangeText={setSearchText}
                />
            </View>
            <CardList
                // `data` would show the previous list as the result of a pending or failed search.
                query={{ ...query, data: query.currentData }}
                itemHeight={88}
                emptyState={
                    email ? (
                        <StateView
                            icon="search-off"
                            title={t("moderation.bans.noMatchTitle")}
                            message={t("moderation.bans.noMatchMessage")}
                        />
                    ) : (
                        <StateView
                            icon="gavel"
                            title={t("moderation.bans.emptyTitle")}
                            message={t("moderation.bans.emptyMessage")}
                        />
                    )
                }
                renderItem={(ban) => (
                    <MemberRow
                        name={ban.memberName}
                        details={[
                            formatReason(t, "banReasons", ban.reason),
                            formatDay(ban.createdAt, locale),
                            ...(ban.isCarriedOver
                                ? [t("moderation.bans.carriedOver")]
                                : []),
                            ...(ban.isMemberDeleted
                                ? [t("moderation.console.accountDeleted")]
                                : []),
                        ]}
                        action={{
                            label: t("moderation.bans.unban"),
                            formatAccessibilityLabel: (name) =>
                                t("moderation.bans.unbanMember", { name }),
                            onPress: () => setSelectedBan(ban),
                        }}
                    />
                )}
            />
            {selectedBan && (
                <UnbanSheet
                    ban={selectedBan}
                    onClose={() => setSelectedBan(undefined)}
                />
            )}
        </Page>
    );
}

function UnbanSheet({ ban, onClose }: { ban: Ban; onClose: () => void }) {
    const { t } = useTranslation();
    const [unbanMember] = useUnbanMemberMutation();
    const name = ban.memberName ?? t("moderation.unnamedMember");
    return (
        <ReasonSheet
            group="unbanReasons"
            title={t("moderation.bans.unbanTitle", { name })}
            message={t("moderation.bans.unbanMessage")}
            confirmLabel={t("moderation.bans.unban")}
            successMessage={t("moderation.bans.unbannedNotice", { name })}
            sendDecision={(reason) =>
                unbanMember({ id: ban.id, body: { reason } })
            }
            onClose={onClose}
        />
    );
}

const styles = StyleSheet.create({
    search: {
        paddingHorizontal: spacing.page,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
    },
});
