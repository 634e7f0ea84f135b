import { createContext, type ReactNode, useContext } from "react";
import {
    type ImageStyle,
    StyleSheet,
    type TextStyle,
    useColorScheme,
    type ViewStyle,
} from "react-native";
import { type Colors, type PaletteName, palettes } from "./colors";

const PaletteContext = createContext<PaletteName>("light");
const SystemPaletteContext = createContext<PaletteName>("light");

/** The root scope, and the app's only subscription to the system's colour scheme. */
export function SystemThemeScope({ children }: { children: ReactNode }) {
    const palette = useColorScheme() === "dark" ? "dark" : "light";
    return (
        <SystemPaletteContext value={palette}>
            <PaletteContext value={palette}>{children}</PaletteContext>
        </SystemPaletteContext>
    );
}

/** Fixes the palette of a subtree. Without `palette`, it keeps the surrounding one. */
export function ThemeScope({
    palette,
    children,
}: {
    palette?: PaletteName;
    children: ReactNode;
}) {
    const surroundingPalette = usePaletteName();
    return (
        <PaletteContext value={palette ?? surroundingPalette}>
            {children}
        </PaletteContext>
    );
}

export function usePaletteName(): PaletteName {
    return useContext(PaletteContext);
}

/** Ignores every surrounding ThemeScope. */
export function useSystemPaletteName(): PaletteName {
    return useContext(SystemPaletteContext);
}

export function useColors(): Colors {
    return palettes[usePaletteName()];
}

/** Returns a hook for styles that depend on the palette. Each palette's styles are built once. */
export function createThemedStyles<
    Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
    const stylesByPalette: Record<PaletteName, Styles> = {
        light: StyleSheet.create(buildStyles(palettes.light)),
        dark: StyleSheet.create(buildStyles(palettes.dark)),
        brand: StyleSheet.create(buildStyles(palettes.brand)),
    };
    return function useStyles() {
        return stylesByPalette[usePaletteName()];
    };
}
