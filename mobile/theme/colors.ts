const light = {
    background: "#F6F9F8",
    surface: "#FFFFFF",
    text: "#122325",
    textMuted: "#55686A",
    primary: "#146166",
    onPrimary: "#FFFFFF",
    primaryContainer: "#EAF5F4",
    divider: "#DDE6E6",
    inputBorder: "#7C8F91",
    danger: "#C4262E",
    onDanger: "#FFFFFF",
    dangerText: "#C4262E",
    dangerContainer: "#FDECEC",
    warningText: "#6B4500",
    warningContainer: "#FFF3D6",
    scrim: "rgba(10, 21, 22, 0.72)",
    onScrim: "#FFFFFF",
    shadow: "rgba(18, 35, 37, 0.08)",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
    ...light,
    background: "#0A1516",
    surface: "#152527",
    text: "#EAF5F4",
    textMuted: "#A9BCBD",
    primary: "#7FD1C7",
    onPrimary: "#0A1516",
    primaryContainer: "#213A3D",
    divider: "#26393B",
    inputBorder: "#6E8385",
    dangerText: "#FF8A8F",
    dangerContainer: "#3D1A1D",
    warningText: "#FFF3D6",
    warningContainer: "#4A3510",
    shadow: "rgba(0, 0, 0, 0.3)",
};

/** For content on the brand gradient, in both colour schemes. */
const brand: Colors = {
    ...dark,
    background: "#146166",
    surface: "#12494D",
    text: "#FFFFFF",
    textMuted: "#D5ECEA",
    primary: "#FFFFFF",
    onPrimary: "#146166",
    primaryContainer: "#2A6F73",
    divider: "#3C7D81",
    inputBorder: "#B5D9D7",
    dangerText: "#FFD2D4",
    warningText: light.warningText,
    warningContainer: light.warningContainer,
};

export const palettes = { light, dark, brand };
export type PaletteName = keyof typeof palettes;

export const brandGradient = ["#0B3437", "#146166", "#2E9097"] as const;
