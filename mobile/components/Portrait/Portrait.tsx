import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

const figures = {
    longHair: {
        background: "#A5D8D5",
        skin: "#F2C9A8",
        shade: "#DFAE8A",
        hair: "#8A4524",
        top: "#146166",
        backHair:
            "M52 92C48 46 74 28 100 28s52 18 48 64c-1 22 10 38 4 56-10 10-94 10-104 0-6-18 5-34 4-56z",
        frontHair:
            "M62 94C56 52 78 36 102 37c26 1 42 20 36 57-4-14-8-24-22-34-10 14-34 18-48 22z",
    },
    shortHair: {
        background: "#F8D0AC",
        skin: "#B97F58",
        shade: "#9F6843",
        hair: "#22181A",
        top: "#23484D",
        backHair: undefined,
        frontHair:
            "M63 90C55 54 74 35 100 35s45 19 37 55c-3-6-4-14-7-22-18 3-42 3-60 0-3 8-4 16-7 22z",
    },
};

interface PortraitProps {
    figure: keyof typeof figures;
    size: number;
}

/** A decorative drawing of a person. Its colours are the same in every theme. */
export function Portrait({ figure, size }: PortraitProps) {
    const { background, skin, shade, hair, top, backHair, frontHair } =
        figures[figure];
    return (
        <Svg width={size} height={size} viewBox="10 12 180 180">
            <Rect width={200} height={200} fill={background} />
            {backHair && <Path d={backHair} fill={hair} />}
            <Path
                d="M26 200c2-30 26-44 56-48h36c30 4 54 18 56 48z"
                fill={top}
            />
            <G fill={shade}>
                <Path d="M87 124h26v30c0 16-26 16-26 0z" />
                <Ellipse cx={64} cy={97} rx={6} ry={8} />
                <Ellipse cx={136} cy={97} rx={6} ry={8} />
            </G>
            <Path
                d="M65 84c0-26 15-38 35-38s35 12 35 38v14c0 24-17 40-35 40s-35-16-35-40z"
                fill={skin}
            />
            <Path d={frontHair} fill={hair} />
            {[-1, 1].map((side) => (
                <G key={side}>
                    <Ellipse
                        cx={100 + side * 15}
                        cy={97}
                        rx={3.2}
                        ry={3.8}
                        fill="#22181A"
                    />
                    <Circle
                        cx={101 + side * 15}
                        cy={95.6}
                        r={1}
                        fill="#FFFFFF"
                    />
                    <Circle
                        cx={100 + side * 23}
                        cy={110}
                        r={6}
                        fill="#E2766B"
                        opacity={0.22}
                    />
                </G>
            ))}
            <G fill="none" strokeWidth={2.2} strokeLinecap="round">
                <Path d="M77 87q7-4 14-1M109 86q7-3 14 1" stroke={hair} />
                <Path d="M96.5 109q3.5 3 7 0" stroke={shade} />
                <Path d="M90 118q10 9 20 0" stroke="#9C3F40" />
            </G>
        </Svg>
    );
}
