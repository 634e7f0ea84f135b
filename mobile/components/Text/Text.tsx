import { useHasLargeText } from "@/hooks/useHasLargeText";
import {
    insertEmailBreaks,
    insertSoftHyphens,
} from "@/localization/hyphenation";
import {
    type ColorName,
    type TextVariant,
    textVariants,
    useColors,
} from "@/theme";
import {
    Text as NativeText,
    type TextProps as NativeTextProps,
} from "react-native";

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
}

const headingVariants: TextVariant[] = [
    "display",
    "title",
    "heading",
    "section",
];

export function Text({
    variant = "body",
    color = "text",
    isCentered = false,
    style,
    children,
    ...props
}: TextProps) {
    const colors = useColors();
    const hasLargeText = useHasLargeText();
    // Copied text would contain the invisible characters.
    const hasBreakCharacters = hasLargeText && !props.selectable;
    const isHeading = headingVariants.includes(variant);
    return (
        <NativeText
            role={isHeading ? "heading" : undefined}
            maxFontSizeMultiplier={isHeading ? 1.5 : 2}
            // Android ignores soft hyphens at "none".
            android_hyphenationFrequency={hasLargeText ? "normal" : "none"}
            style={[
                textVariants[variant],
                { color: colors[color] },
                isCentered && { textAlign: "center" },
                style,
            ]}
            {...props}
        >
            {hasBreakCharacters && typeof children === "string"
                ? insertEmailBreaks(insertSoftHyphens(children))
                : children}
        </NativeText>
    );
}
