import { Circle, Ellipse, G, Path } from "react-native-svg";

/** The side of the square that the parts are drawn in. */
export const drawingSize = 200;

const colors = {
    hair: "#3A2430",
    top: "#F4B183",
    skin: "#EDBE9B",
    skinShade: "#D9A27D",
    blush: "#E2766B",
    eye: "#22181A",
    lips: "#9C3F40",
    mouth: "#7A2A30",
    white: "#FFFFFF",
};

export function BackHair() {
    return (
        <Path
            d="M52 92C48 46 74 28 100 28s52 18 48 64c-1 22 10 38 4 56-10 10-94 10-104 0-6-18 5-34 4-56z"
            fill={colors.hair}
        />
    );
}

export function Shoulders() {
    return (
        <>
            <Path
                d="M26 200c2-30 26-44 56-48h36c30 4 54 18 56 48z"
                fill={colors.top}
            />
            <Path d="M87 124h26v30c0 16-26 16-26 0z" fill={colors.skinShade} />
        </>
    );
}

export function Face() {
    return (
        <>
            <Ellipse cx={64} cy={97} rx={6} ry={8} fill={colors.skinShade} />
            <Ellipse cx={136} cy={97} rx={6} ry={8} fill={colors.skinShade} />
            <Path
                d="M65 84c0-26 15-38 35-38s35 12 35 38v14c0 24-17 40-35 40s-35-16-35-40z"
                fill={colors.skin}
            />
            <Path
                d="M62 94C56 52 78 36 102 37c26 1 42 20 36 57-4-14-8-24-22-34-10 14-34 18-48 22z"
                fill={colors.hair}
            />
            <G fill={colors.blush} opacity={0.22}>
                <Circle cx={77} cy={110} r={6} />
                <Circle cx={123} cy={110} r={6} />
            </G>
            <Stroke d="M96.5 109q3.5 3 7 0" color={colors.skinShade} />
        </>
    );
}

export function Eyebrows() {
    return <Stroke d="M77 87q7-4 14-1M109 86q7-3 14 1" color={colors.hair} />;
}

export function Eyes() {
    return [85, 115].map((x) => (
        <G key={x}>
            <Ellipse cx={x} cy={97} rx={3.2} ry={3.8} fill={colors.eye} />
            <Circle cx={x + 1} cy={95.6} r={1} fill={colors.white} />
        </G>
    ));
}

export function Smile() {
    return <Stroke d="M90 118q10 9 20 0" color={colors.lips} />;
}

export function OpenMouth() {
    return (
        <>
            <Path
                d="M89 117q11 3 22 0c-1 8-6 12-11 12s-10-4-11-12z"
                fill={colors.mouth}
            />
            <Path
                d="M92 118.2q8 1.8 16 0l-1 3q-7 1.4-14 0z"
                fill={colors.white}
            />
            <Ellipse
                cx={100}
                cy={126.4}
                rx={4.6}
                ry={2.2}
                fill={colors.blush}
            />
        </>
    );
}

function Stroke({ d, color }: { d: string; color: string }) {
    return (
        <Path
            d={d}
            fill="none"
            stroke={color}
            strokeWidth={2.2}
            strokeLinecap="round"
        />
    );
}
