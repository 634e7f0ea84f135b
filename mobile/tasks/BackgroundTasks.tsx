import { AccountTasks } from "./AccountTasks";
import { AlarmTasks } from "./AlarmTasks";
import { ChatTasks } from "./ChatTasks";
import { DiscoverTasks } from "./DiscoverTasks";
import { HelplineTasks } from "./HelplineTasks";
import { MeetupTasks } from "./MeetupTasks";
import { ModerationTasks } from "./ModerationTasks";
import { ProfileTasks } from "./ProfileTasks";
import { PushTasks } from "./PushTasks";

/** Work that runs whichever screen is open: queues, the event socket, and sheets that any screen can raise. */
export function BackgroundTasks() {
    return (
        <>
            <AccountTasks />
            <ProfileTasks />
            <ChatTasks />
            <PushTasks />
            <AlarmTasks />
            <HelplineTasks />
            <MeetupTasks />
            <ModerationTasks />
            <DiscoverTasks />
        </>
    );
}
