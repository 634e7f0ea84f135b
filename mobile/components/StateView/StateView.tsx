import type { IconName } from "@/components/Icon/Icon";
import { IconTile } from "@/components/IconTile/IconTile";
import { Text } from "@/components/Text/Text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface StateViewProps {
    title: string;
    message: string;
    icon?: IconName;
    /** Shown instead of `icon`. Omitted at large text sizes, where it would push the buttons off the screen. */
    illustration?: ReactNode;
    /** The buttons that say what to do next. */
    children?: ReactNode;
}

/** A centred empty, locked, denied or finished state. */
export function StateView({
    title,
    message,
    icon,
    illustration,
    children,
}: StateViewProps) {
    const hasLargeText = useHasLargeText();
    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.illustration}>
                {(hasLargeText ? undefined : illustration) ??
                    (icon && (
                        <IconTile icon={icon} size={hasLargeText ? 56 : 88} />
                    ))}
            </View>
            <Text variant="heading" isCentered>
                {title}
            </Text>
            <Text
                color="textMuted"
                isCentered
                style={!hasLargeText && styles.message}
            >
                {message}
            </Text>
            {children && (
                <View
                    style={[
                        styles.actions,
                        !hasLargeText && styles.narrowActions,
                    ]}
                >
                    {children}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingVertical: spacing.xl,
    },
    illustration: { marginBottom: spacing.lg },
    narrowActions: { maxWidth: 300 },
    message: { maxWidth: 320 },
    actions: {
        width: "100%",
        gap: spacing.sm,
        marginTop: spacing.lg,
    },
});
