import { createContext, type ReactNode, useContext } from "react";
import {
    type ImageStyle,
    type TextStyle,
    useColorScheme,
    type ViewStyle,
} from "react-native";
import { type Colors, type PaletteName, palettes } from "./colors";

const PaletteContext = createContext<PaletteName | undefined>(undefined);

/** Fixes the palette of a subtree. Without `palette`, it follows the system's colour scheme. */
export function ThemeScope({
    palette,
    children,
}: {
    palette?: PaletteName;
    children: ReactNode;
}) {
    return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePaletteName(): PaletteName {
    const systemPalette = useColorScheme() === "dark" ? "dark" : "light";
    return useContext(PaletteContext) ?? systemPalette;
}

export function useColors(): Colors {
    return palettes[usePaletteName()];
}

/** Returns a hook for styles that depend on the palette. Each palette's styles are built once. */
export function createThemedStyles<
    Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
    const stylesByPalette: Record<PaletteName, Styles> = {
        light: buildStyles(palettes.light),
        dark: buildStyles(palettes.dark),
        brand: buildStyles(palettes.brand),
    };
    return function useStyles() {
        return stylesByPalette[usePaletteName()];
    };
}
