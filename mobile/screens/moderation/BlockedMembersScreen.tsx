import { type BlockedMember, useUnblockMemberMutation } from "@/api/generated";
import { useBlockedMembersInfiniteQuery } from "@/api/moderationPages";
import { ConfirmSheet } from "@/components/ConfirmSheet/ConfirmSheet";
import { formatDate } from "@/localization/format";
import { useTranslation } from "@/localization/useTranslation";
import { useState } from "react";
import { CardListPage } from "./CardListPage";
import { MemberRow } from "./MemberRow";

export function BlockedMembersScreen() {
    const { t, locale } = useTranslation();
    const query = useBlockedMembersInfiniteQuery();
    const [selectedMember, setSelectedMember] = useState<BlockedMember>();
    return (
        <CardListPage
            textGroup="blockedMembers"
            emptyIcon="block"
            query={query}
            itemHeight={76}
            intro={t("moderation.blockedMembers.intro")}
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
                        formatAccessibilityLabel: (name) =>
                            t("moderation.blockedMembers.unblockMember", {
                                name,
                            }),
                        onPress: () => setSelectedMember(member),
                    }}
                />
            )}
        >
            {selectedMember && (
                <UnblockSheet
                    member={selectedMember}
                    onClose={() => setSelectedMember(undefined)}
                />
            )}
        </CardListPage>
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
