import { useGetMeQuery } from "@/api/generated";
import { selectIsSignedIn } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";

/** Keeps the stored account current. */
export function AccountTasks() {
    useGetMeQuery(undefined, { skip: !useAppSelector(selectIsSignedIn) });
    return null;
}
