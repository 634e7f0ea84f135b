import { MemberActionSheets } from "@/screens/moderation/MemberActionSheets";

export function ModerationTasks() {
    return <MemberActionSheets />;
}
