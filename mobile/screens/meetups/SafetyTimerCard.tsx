import { useAppSelector } from "@/store/hooks";
import { selectOpenMeetups } from "@/store/meetupsSlice";
import { TimerCard } from "./timer/TimerCard";

/** The controls of every armed or fired timer. Renders nothing without one. */
export function SafetyTimerCard() {
    return useAppSelector(selectOpenMeetups).map(
        ({ id, timer }) =>
            timer && <TimerCard key={id} meetupId={id} timer={timer} />,
    );
}
