import type { TrustedFriend, TrustedFriendStatus } from "@/api/generated";

type DisplayStatus = TrustedFriendStatus | "introductionFailed";

export function getDisplayStatus(friend: TrustedFriend): DisplayStatus {
    return friend.hasIntroductionFailed ? "introductionFailed" : friend.status;
}
