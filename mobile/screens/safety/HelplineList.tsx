import { Badge } from "@/components/Badge/Badge";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { Touchable } from "@/components/Touchable/Touchable";
import { emergencyNumber, useCallNumber } from "@/hooks/useCallNumber";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { StyleSheet, View } from "react-native";
import { type CurrentHelpline, useHelplines } from "./useHelplines";

/** Tap-to-call helplines: all of them, or those of `ids` in that order. */
export function HelplineList({ ids }: { ids?: readonly string[] }) {
    const helplines = useHelplines();
    const shownHelplines =
        ids?.flatMap((id) =>
            helplines.filter((helpline) => helpline.id === id),
        ) ?? helplines;
    return (
        <ListCard>
            {shownHelplines.map((helpline) => (
                <HelplineRow key={helpline.id} helpline={helpline} />
            ))}
        </ListCard>
    );
}

function HelplineRow({ helpline }: { helpline: CurrentHelpline }) {
    const { t, locale } = useTranslation();
    const callNumber = useCallNumber();
    const hasLargeText = useHasLargeText();
    const openUrl = useOpenUrl();
    const { name, phone, url, isOpen } = helpline;
    const details = `${helpline.description[locale]} · ${helpline.hours[locale]}`;
    const status =
        isOpen === undefined
            ? undefined
            : t(isOpen ? "safety.helplines.open" : "safety.helplines.closed");
    const isEmergency = phone === emergencyNumber;
    return (
        <View>
            <Touchable
                label={[
                    t("safety.helplines.call", { name, phone }),
                    details,
                    status,
                ]
                    .filter(Boolean)
                    .join(", ")}
                onPress={() => callNumber(phone)}
                style={styles.row}
            >
                <View style={styles.text}>
                    <Text variant="bodyStrong">{name}</Text>
                    <Text variant="caption" color="textMuted">
                        {details}
                    </Text>
                    <View style={styles.numberRow}>
                        <Text
                            variant="button"
                            color={isEmergency ? "dangerText" : "primary"}
                        >
                            {phone}
                        </Text>
                        {status !== undefined && (
                            <Badge
                                label={status}
                                tone={isOpen ? "info" : "warning"}
                            />
                        )}
                    </View>
                </View>
                {!hasLargeText && (
                    <IconTile icon="call" size={44} isDanger={isEmergency} />
                )}
            </Touchable>
            {url !== undefined && (
                <Button
                    variant="text"
                    isCompact
                    icon="open-in-new"
                    label={url.replace(/^https?:\/\//, "")}
                    onPress={() => openUrl(url)}
                    style={styles.website}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: 2 },
    numberRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
        marginTop: spacing.xs,
    },
    website: {
        alignSelf: "flex-start",
        paddingHorizontal: 0,
        marginTop: -spacing.sm,
    },
});
