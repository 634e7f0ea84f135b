import { Button } from "@/components/Button/Button";
import { DiscardGuard } from "@/components/DiscardGuard/DiscardGuard";
import { MessageField } from "@/components/MessageField/MessageField";
import { Text } from "@/components/Text/Text";
import { emergencyNumber, useCallNumber } from "@/hooks/useCallNumber";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { countCharacters } from "@/utils/countCharacters";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { maxMessageLength } from "../conversation/conversationState";

interface ChatComposerProps {
    onSend: (text: string) => void;
    onSwitchToTalk: () => void;
}

/** Owns the draft, so a keystroke re-renders no message. */
export function ChatComposer({ onSend, onSwitchToTalk }: ChatComposerProps) {
    const { t } = useTranslation();
    const callNumber = useCallNumber();
    const [draft, setDraft] = useState("");
    const text = draft.trim();
    const characterCount = countCharacters(text);
    const isTooLong = characterCount > maxMessageLength;

    function sendDraft() {
        onSend(text);
        setDraft("");
    }

    return (
        <View style={styles.composer}>
            <View style={styles.disclosure}>
                <Text
                    variant="caption"
                    color="textMuted"
                    maxFontSizeMultiplier={1.3}
                    style={styles.text}
                >
                    {t("companion.disclosure")}
                </Text>
                <Button
                    isCompact
                    variant="dangerOutline"
                    icon="call"
                    label={emergencyNumber}
                    accessibilityLabel={t("common.call112")}
                    onPress={() => callNumber(emergencyNumber)}
                />
            </View>
            <DiscardGuard isEnabled={text !== ""} />
            <MessageField
                label={t("companion.chat.input")}
                placeholder={t("companion.chat.placeholder")}
                value={draft}
                onChangeText={setDraft}
                isRefused={isTooLong}
                note={
                    isTooLong
                        ? t("companion.chat.tooLong", {
                              length: characterCount,
                              maxLength: maxMessageLength,
                          })
                        : undefined
                }
                button={
                    text === ""
                        ? {
                              icon: "videocam",
                              label: t("companion.chat.switchToTalk"),
                              onPress: onSwitchToTalk,
                          }
                        : {
                              icon: "send",
                              label: t("companion.chat.send"),
                              isDisabled: isTooLong,
                              onPress: sendDraft,
                          }
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: spacing.sm },
    disclosure: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    text: { flex: 1 },
});
