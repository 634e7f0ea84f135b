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

/** Larger variants scale less, so that they fit a small phone, but each stays larger than the next smaller one. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
    display: 1.5,
    title: 1.5,
    heading: 1.6,
    lead: 1.65,
    section: 1.8,
};
const defaultMaxFontScale = 2;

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
    const renderedText =
        hasBreakCharacters && typeof children === "string"
            ? insertEmailBreaks(insertSoftHyphens(children))
            : children;
    return (
        <NativeText
            role={headingVariants.includes(variant) ? "heading" : undefined}
            // A screen reader would pause at the invisible characters, and a braille display would show them.
            aria-label={
                renderedText === children ? undefined : String(children)
            }
            maxFontSizeMultiplier={
                maxFontScales[variant] ?? defaultMaxFontScale
            }
            // Android ignores soft hyphens at "none".
            android_hyphenationFrequency={
                hasBreakCharacters ? "normal" : "none"
            }
            style={[
                textVariants[variant],
                { color: colors[color] },
                isCentered && { textAlign: "center" },
                style,
            ]}
            {...props}
        >
            {renderedText}
        </NativeText>
    );
}
