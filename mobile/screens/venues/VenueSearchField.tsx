import { Icon } from "@/components/Icon/Icon";
import { IconButton } from "@/components/IconButton/IconButton";
import { SheetTextInput } from "@/components/Sheet/Sheet";
import { useTranslation } from "@/localization/useTranslation";
import {
    createThemedStyles,
    fontFamilies,
    radii,
    sizes,
    spacing,
    useColors,
} from "@/theme";
import { TextInput, View } from "react-native";

interface VenueSearchFieldProps {
    value: string;
    onChange: (value: string) => void;
    isInSheet?: boolean;
}

export function VenueSearchField({
    value,
    onChange,
    isInSheet = false,
}: VenueSearchFieldProps) {
    const { t } = useTranslation();
    const styles = useStyles();
    const colors = useColors();
    const Input = isInSheet ? SheetTextInput : TextInput;
    return (
        <View style={styles.field}>
            <Icon name="search" color="textMuted" />
            <Input
                aria-label={t("venues.search")}
                placeholder={t("venues.search")}
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.primary}
                value={value}
                onChangeText={onChange}
                autoCorrect={false}
                enterKeyHint="search"
                maxFontSizeMultiplier={2}
                style={styles.input}
            />
            {value !== "" && (
                <IconButton
                    icon="close"
                    color="textMuted"
                    label={t("venues.clearSearch")}
                    onPress={() => onChange("")}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    field: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: 14,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        backgroundColor: colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        paddingHorizontal: spacing.sm,
        minHeight: sizes.touchTarget,
        color: colors.text,
        fontFamily: fontFamilies.regular,
        fontSize: 16,
    },
}));
