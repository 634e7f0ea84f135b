import type { MemberSummary } from "@/api/generated";
import { useServerEvent } from "@/hooks/useServerEvent";
import { useIsFocused } from "@react-navigation/native";
import { AccessibilityInfo } from "react-native";

/** Reads a message from `partner` to screen-reader users if it arrives while the chat is on screen. */
export function useMessageAnnouncement(partner: MemberSummary): void {
    const isFocused = useIsFocused();
    useServerEvent("message", ({ message }) => {
        if (isFocused && message?.senderId === partner.id) {
            AccessibilityInfo.announceForAccessibility(
                `${partner.displayName}: ${message.text}`,
            );
        }
    });
}
