import type { TextStyle } from "react-native";

export const spacing = {
    xs: 4,
    sm: 8,
    md: 12,
    lg: 16,
    xl: 24,
    xxl: 32,
    page: 18,
};

export const radii = { input: 12, card: 16, hero: 24, pill: 999 };

export const sizes = { touchTarget: 44, button: 52 };

export const pressedOpacity = 0.65;

export const fontFamilies = {
    regular: "Montserrat_400Regular",
    medium: "Montserrat_500Medium",
    semiBold: "Montserrat_600SemiBold",
};

export const textVariants = {
    display: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 44,
        lineHeight: 52,
    },
    title: { fontFamily: fontFamilies.semiBold, fontSize: 28, lineHeight: 35 },
    heading: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 22,
        lineHeight: 28,
    },
    section: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 18,
        lineHeight: 24,
    },
    lead: { fontFamily: fontFamilies.regular, fontSize: 20, lineHeight: 28 },
    button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
    bodyStrong: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 15,
        lineHeight: 21,
    },
    label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
    labelStrong: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 14,
        lineHeight: 19,
    },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 12,
        lineHeight: 16,
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
