import { IconButton } from "@/components/IconButton/IconButton";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { sizes, spacing, useColors } from "@/theme";
import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

interface NumberSliderProps {
    label: string;
    valueLabel: string;
    value: number;
    min: number;
    max: number;
    onChange: (value: number) => void;
}

/** A slider of whole numbers, with buttons for single steps. */
export function NumberSlider({
    label,
    valueLabel,
    value,
    min,
    max,
    onChange,
}: NumberSliderProps) {
    const { t } = useTranslation();
    const colors = useColors();
    // Keeps the drag from a surrounding sheet, which would otherwise take it over on Android.
    const gesture = Gesture.Native()
        .disallowInterruption(true)
        .shouldActivateOnStart(true);
    return (
        <View>
            <View style={styles.row}>
                <Text color="textMuted" style={styles.label}>
                    {label}
                </Text>
                <Text variant="section" color="primary" aria-live="polite">
                    {valueLabel}
                </Text>
            </View>
            <View style={styles.row}>
                <IconButton
                    icon="remove"
                    label={t("discover.decrease", { label })}
                    isDisabled={value <= min}
                    onPress={() => onChange(value - 1)}
                />
                <GestureDetector gesture={gesture}>
                    <Slider
                        accessibilityLabel={label}
                        accessibilityValue={{ text: valueLabel }}
                        value={value}
                        minimumValue={min}
                        maximumValue={max}
                        step={1}
                        tapToSeek
                        minimumTrackTintColor={colors.primary}
                        maximumTrackTintColor={colors.inputBorder}
                        thumbTintColor={colors.primary}
                        style={styles.slider}
                        onValueChange={onChange}
                    />
                </GestureDetector>
                <IconButton
                    icon="add"
                    label={t("discover.increase", { label })}
                    isDisabled={value >= max}
                    onPress={() => onChange(value + 1)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    label: { flex: 1 },
    slider: { flex: 1, height: sizes.touchTarget },
});
