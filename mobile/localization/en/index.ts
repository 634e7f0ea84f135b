import { account, accountErrors } from "./account";
import { alarm, alarmErrors } from "./alarm";
import { chat, chatErrors } from "./chat";
import { common, commonErrors } from "./common";
import { companion, companionErrors } from "./companion";
import { discover, discoverErrors } from "./discover";
import { meetups, meetupsErrors } from "./meetups";
import { moderation, moderationErrors } from "./moderation";
import { profile, profileErrors } from "./profile";
import { safety, safetyErrors } from "./safety";
import { venues, venuesErrors } from "./venues";

export const en = {
    common,
    account,
    profile,
    discover,
    chat,
    moderation,
    alarm,
    safety,
    companion,
    venues,
    meetups,
    /** User text by the code of a problem document. */
    errors: {
        ...commonErrors,
        ...accountErrors,
        ...profileErrors,
        ...discoverErrors,
        ...chatErrors,
        ...moderationErrors,
        ...alarmErrors,
        ...safetyErrors,
        ...companionErrors,
        ...venuesErrors,
        ...meetupsErrors,
    },
};
