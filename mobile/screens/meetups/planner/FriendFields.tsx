import { usePreviewMeetupMessageQuery } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { ListCard } from "@/components/Card/Card";
import { ErrorBanner } from "@/components/ErrorBanner/ErrorBanner";
import { ListRow } from "@/components/ListRow/ListRow";
import { Section } from "@/components/Section/Section";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { Text } from "@/components/Text/Text";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useTranslation } from "@/localization/useTranslation";
import { useTrustedFriends } from "@/screens/friends/useTrustedFriends";
import { countCharacters } from "@/utils/countCharacters";
import { useNavigation } from "@react-navigation/native";
import { useController, useWatch } from "react-hook-form";
import { MessagePreview } from "../MessagePreview";
import {
    buildPlan,
    maxPlaceCharacterCount,
    type PlannerValues,
} from "./plannerForm";

const previewDelayMs = 400;

interface FriendFieldsProps {
    connectionId: string;
    meetupId?: string;
    partnerName: string;
}

/** The friends to notify, with the message that they will get. */
export function FriendFields({ partnerName, ...meetupIds }: FriendFieldsProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { reachableFriends, isLoaded, query } = useTrustedFriends();
    const friendIds = useController<PlannerValues, "friendIds">({
        name: "friendIds",
    }).field;
    const sharesName = useController<PlannerValues, "sharesPartnerName">({
        name: "sharesPartnerName",
    }).field;

    function toggleFriend(id: string) {
        const selectedIds = friendIds.value;
        friendIds.onChange(
            selectedIds.includes(id)
                ? selectedIds.filter((selectedId) => selectedId !== id)
                : [...selectedIds, id],
        );
    }

    const hasRecipients = reachableFriends.some(({ id }) =>
        friendIds.value.includes(id),
    );
    return (
        <Section
            title={t("meetups.planner.friendsTitle")}
            description={t("meetups.planner.friendsNote", {
                name: partnerName,
            })}
        >
            {!isLoaded &&
                (query.isError ? (
                    <ErrorBanner error={query.error} onRetry={query.refetch} />
                ) : (
                    <Skeleton heights={[64]} />
                ))}
            {isLoaded && (
                <ListCard>
                    {reachableFriends.map(({ id, name }) => (
                        <ListRow
                            key={id}
                            leading={<Avatar name={name} />}
                            title={name}
                            selection={{
                                role: "checkbox",
                                isSelected: friendIds.value.includes(id),
                            }}
                            onPress={() => toggleFriend(id)}
                        />
                    ))}
                    {reachableFriends.length === 0 && (
                        <ListRow
                            icon="group-add"
                            title={t("meetups.planner.addFriend")}
                            onPress={() =>
                                navigation.navigate("TrustedFriends")
                            }
                        />
                    )}
                    {reachableFriends.length > 0 && (
                        <ListRow
                            icon="badge"
                            title={t("meetups.planner.includeName", {
                                name: partnerName,
                            })}
                            subtitle={t("meetups.planner.includeNameNote")}
                            selection={{
                                role: "checkbox",
                                isSelected: sharesName.value,
                            }}
                            onPress={() =>
                                sharesName.onChange(!sharesName.value)
                            }
                        />
                    )}
                </ListCard>
            )}
            {hasRecipients && <PlanPreview {...meetupIds} />}
        </Section>
    );
}

function PlanPreview(meetupIds: Omit<FriendFieldsProps, "partnerName">) {
    const { t } = useTranslation();
    const [startsAt, placeKind, venueId, typedText, sharesPartnerName] =
        useWatch<
            PlannerValues,
            [
                "startsAt",
                "placeKind",
                "venueId",
                "placeText",
                "sharesPartnerName",
            ]
        >({
            name: [
                "startsAt",
                "placeKind",
                "venueId",
                "placeText",
                "sharesPartnerName",
            ],
        });
    const placeText = useDebouncedValue(typedText, previewDelayMs);
    const plan = buildPlan({ startsAt, placeKind, venueId, placeText });
    const hasPlace =
        Boolean(plan.venueId ?? plan.placeText) &&
        countCharacters(plan.placeText ?? "") <= maxPlaceCharacterCount;
    const query = usePreviewMeetupMessageQuery(
        { ...meetupIds, ...plan, sharesPartnerName },
        { skip: !hasPlace },
    );
    return hasPlace ? (
        <MessagePreview query={query} />
    ) : (
        <Text variant="caption" color="textMuted">
            {t("meetups.planner.previewNeedsPlace")}
        </Text>
    );
}
