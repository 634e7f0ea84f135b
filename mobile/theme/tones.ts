import type { ColorName } from "./colors";

/** The container and content colours of badges and banners. */
export const tones = {
    info: { fill: "primaryContainer", content: "primary" },
    warning: { fill: "warningContainer", content: "warningText" },
    danger: { fill: "dangerContainer", content: "dangerText" },
    overlay: { fill: "scrim", content: "onScrim" },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
