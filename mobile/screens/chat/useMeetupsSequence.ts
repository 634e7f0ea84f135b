import { useServerEvent } from "@/hooks/useServerEvent";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/**
 * Returns the sequence after which the meetup cards appear. They move to the end when the chat comes
 * into view or a meetup changes; later messages go below them, so a card never pushes those off screen.
 */
export function useMeetupsSequence(latestSequence: number): number {
    const isFocused = useIsFocused();
    const [sequence, setSequence] = useState(latestSequence);
    useServerEvent("meetup", () => setSequence(latestSequence));
    if (!isFocused && sequence !== latestSequence) {
        setSequence(latestSequence);
    }
    return sequence;
}
