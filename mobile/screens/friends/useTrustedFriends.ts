import { useListTrustedFriendsQuery } from "@/api/generated";
import { selectIsSignedIn } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { selectStoredFriends } from "@/store/trustedFriendsSlice";

export const maxFriendCount = 5;

/** Returns the friends stored on the device, and refreshes them while the member is signed in. */
export function useTrustedFriends() {
    const storedFriends = useAppSelector(selectStoredFriends);
    const query = useListTrustedFriendsQuery(undefined, {
        skip: !useAppSelector(selectIsSignedIn),
    });
    const friends = storedFriends ?? [];
    return {
        friends,
        /** Those who have not opted out. */
        reachableFriends: friends.filter(({ status }) => status !== "optedOut"),
        isLoaded: storedFriends !== null,
        /** For QueryView. */
        query: { ...query, data: storedFriends ?? undefined },
    };
}
