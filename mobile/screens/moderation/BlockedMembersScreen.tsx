import { type BlockedMember, useUnblockMemberMutation } from "@/api/generated";
import { useBlockedMembersInfiniteQuery } from "@/api/moderationPages";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { Header } from "@/components/Header/Header";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { formatDate } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useState } from "react";
import { CardList } from "./CardList";
import { MemberRow } from "./MemberRow";

export function BlockedMembersScreen() {
    const { t, locale } = useTranslation();
    const query = useBlockedMembersInfiniteQuery();
    const [selectedMember, setSelectedMember] = useState<BlockedMember>();
    return (
        <Page
            isScrollable={false}
            header={
                <Header
                    hasBackButton
                    title={t("moderation.blockedMembers.title")}
                />
            }
        >
            <CardList
                query={query}
                itemHeight={76}
                intro={t("moderation.blockedMembers.intro")}
                emptyState={
                    <StateView
                        icon="block"
                        title={t("moderation.blockedMembers.emptyTitle")}
                        message={t("moderation.blockedMembers.emptyMessage")}
                    />
                }
                renderItem={(member) => (
                    <MemberRow
                        name={member.name}
                        details={[
                            t("moderation.blockedMembers.blockedSince", {
                                date: formatDate(member.blockedAt, locale),
                            }),
                        ]}
                        action={{
                            label: t("moderation.blockedMembers.unblock"),
                            accessibilityLabel: t(
                                "moderation.blockedMembers.unblockMember",
                                {
                                    name:
                                        member.name ??
                                        t("moderation.unnamedMember"),
                                },
                            ),
                            onPress: () => setSelectedMember(member),
                        }}
                    />
                )}
            />
            {selectedMember && (
                <UnblockSheet
                    member={selectedMember}
                    onClose={() => setSelectedMember(undefined)}
                />
            )}
        </Page>
    );
}

function UnblockSheet({
    member,
    onClose,
}: {
    member: BlockedMember;
    onClose: () => void;
}) {
    const { t } = useTranslation();
    const [unblockMember, { isLoading, error }] = useUnblockMemberMutation();

    async function handleConfirm() {
        const result = await unblockMember({ id: member.id });
        if (!result.error) {
            onClose();
        }
    }

    return (
        <ConfirmSheet
            title={t("moderation.blockedMembers.confirmTitle", {
                name: member.name ?? t("moderation.unnamedMember"),
            })}
            message={t("moderation.blockedMembers.confirmMessage")}
            confirmLabel={t("moderation.blockedMembers.unblock")}
            isLoading={isLoading}
            error={error}
            onConfirm={() => void handleConfirm()}
            onClose={onClose}
        />
    );
}
