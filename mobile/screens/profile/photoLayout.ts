import { spacing } from "@/theme";

export interface Frame {
    left: number;
    top: number;
    width: number;
    height: number;
}

const gap = spacing.sm;
const cellAspectRatio = 0.9;

/** In a 3 by 3 grid, the main photo spans four cells and the others fill the rest in reading order. */
const slots = [
    { column: 0, row: 0, span: 2 },
    { column: 2, row: 0, span: 1 },
    { column: 2, row: 1, span: 1 },
    { column: 0, row: 2, span: 1 },
    { column: 1, row: 2, span: 1 },
    { column: 2, row: 2, span: 1 },
];

export function computeGridLayout(gridWidth: number): {
    frames: Frame[];
    height: number;
} {
    const columnStep = (gridWidth + gap) / 3;
    const rowStep = columnStep / cellAspectRatio;
    const frames = slots.map(({ column, row, span }) => ({
        left: column * columnStep,
        top: row * rowStep,
        width: span * columnStep - gap,
        height: span * rowStep - gap,
    }));
    return { frames, height: 3 * rowStep - gap };
}

/** Returns the index of the frame under the centre of the dragged one, or -1. */
export function findDropIndex(
    frames: Frame[],
    dragged: Frame,
    translationX: number,
    translationY: number,
): number {
    const x = dragged.left + dragged.width / 2 + translationX;
    const y = dragged.top + dragged.height / 2 + translationY;
    return frames.findIndex(
        ({ left, top, width, height }) =>
            x >= left &&
            x <= left + width + gap &&
            y >= top &&
            y <= top + height + gap,
    );
}
