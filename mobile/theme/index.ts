export { brandGradient, type ColorName, type PaletteName } from "./colors";
export {
    ThemeScope,
    createThemedStyles,
    useColors,
    usePaletteName,
    useSystemPaletteName,
} from "./ThemeScope";
export * from "./tokens";
export * from "./tones";
