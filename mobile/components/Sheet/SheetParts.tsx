import { createThemedStyles, radii } from "@/theme";
import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { View } from "react-native";

// The library's own parts are screen-reader stops with English labels, such as "Bottom sheet handle".

export function SheetBackdrop(props: BottomSheetBackdropProps) {
    return (
        <BottomSheetBackdrop
            {...props}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.6}
        />
    );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
    return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
    return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
    background: {
        borderTopLeftRadius: radii.hero,
        borderTopRightRadius: radii.hero,
        backgroundColor: colors.background,
        // The dark palette's backdrop is too close to its background to show the edge.
        boxShadow: `0 -1px 0 ${colors.divider}`,
        pointerEvents: "none",
    },
    handle: {
        width: 40,
        height: 4,
        alignSelf: "center",
        marginVertical: 10,
        borderRadius: radii.pill,
        backgroundColor: colors.inputBorder,
    },
}));
