import { useIsSheetOpen } from "@/components/Sheet/SheetHost";
import { Toast } from "@/components/Toast/Toast";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import {
    brandGradient,
    type PaletteName,
    spacing,
    ThemeScope,
    useColors,
    usePaletteName,
} from "@/theme";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useContext, useState } from "react";
import {
    type LayoutChangeEvent,
    RefreshControl,
    StyleSheet,
    View,
} from "react-native";
import {
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FooterContent } from "./FooterContent";

/** Keeps a field's hint or error in view below the focused input. */
const fieldNoteClearance = 56;

interface PageProps {
    header?: ReactNode;
    children: ReactNode;
    /** Stays visible below the content, and above the keyboard. */
    footer?: ReactNode;
    /** A banner above `footer`. At large text sizes it scrolls, so that `footer` stays in view. */
    footerNotice?: ReactNode;
    /** A full-width bar in place of `footer`. The toast appears above it, so it never moves under a finger. */
    bottomBar?: ReactNode;
    /** "brand" draws the gradient; "dark" is for the alarm screens. */
    palette?: PaletteName;
    /** Pass false when the content is a list, map or camera that fills the page and sets its own padding. */
    isScrollable?: boolean;
    /** Enables pull to refresh. */
    onRefresh?: () => unknown;
}

/** The container of every screen: background, safe areas, status bar, scrolling and keyboard avoidance. */
export function Page({ palette, ...props }: PageProps) {
    return (
        <ThemeScope palette={palette}>
            <PageLayout {...props} />
        </ThemeScope>
    );
}

function PageLayout({
    header,
    children,
    footer,
    footerNotice,
    bottomBar,
    isScrollable = true,
    onRefresh,
}: PageProps) {
    const palette = usePaletteName();
    const backgroundColor = useColors().background;
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const bottomInset = isAboveTabBar ? 0 : insets.bottom;
    const refreshControlProps = useRefreshControl(onRefresh);
    const [footerHeight, setFooterHeight] = useState(0);
    const footerClearance = footer || bottomBar ? footerHeight : 0;
    const handleFooterLayout = ({ nativeEvent }: LayoutChangeEvent) =>
        setFooterHeight(nativeEvent.layout.height);
    return (
        <View
            style={[
                styles.fill,
                {
                    backgroundColor,
                    paddingTop: insets.top,
                    paddingBottom: bottomInset,
                },
            ]}
        >
            {palette === "brand" && (
                <LinearGradient
                    colors={brandGradient}
                    locations={[0, 0.6, 1]}
                    start={{ x: 0.3, y: 0 }}
                    end={{ x: 0.7, y: 1 }}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {isFocused && (
                <StatusBar style={palette === "light" ? "dark" : "light"} />
            )}
            {header}
            {/* A fixed page shrinks for the keyboard. A scrolling page scrolls to the input and lifts its footer. */}
            <KeyboardAvoidingView
                behavior="padding"
                enabled={isFocused && !isScrollable}
                style={styles.fill}
            >
                {isScrollable ? (
                    <KeyboardAwareScrollView
                        bottomOffset={footerClearance + fieldNoteClearance}
                        style={styles.fill}
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                        refreshControl={
                            onRefresh && (
                                <RefreshControl {...refreshControlProps} />
                            )
                        }
                    >
                        {children}
                    </KeyboardAwareScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {/* The toast floats above scrolling content. A fixed page makes room, since its controls cannot scroll clear. */}
                {isFocused && (
                    <KeyboardStickyView
                        enabled={isScrollable}
                        offset={{ opened: bottomInset }}
                        style={
                            isScrollable && [
                                styles.floatingToast,
                                { bottom: footerClearance },
                            ]
                        }
                    >
                        <PageToast />
                    </KeyboardStickyView>
                )}
                {footer && (
                    <KeyboardStickyView
                        enabled={isFocused && isScrollable}
                        offset={{ opened: bottomInset }}
                        onLayout={handleFooterLayout}
                        style={palette !== "brand" && { backgroundColor }}
                    >
                        <FooterContent
                            isPageScrollable={isScrollable}
                            notice={footerNotice}
                        >
                            {footer}
                        </FooterContent>
                    </KeyboardStickyView>
                )}
                {bottomBar && (
                    <View onLayout={handleFooterLayout}>{bottomBar}</View>
                )}
            </KeyboardAvoidingView>
        </View>
    );
}

/** An open sheet covers the page, and shows the toast itself. */
function PageToast() {
    return !useIsSheetOpen() && <Toast />;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    floatingToast: { position: "absolute", left: 0, right: 0, zIndex: 1 },
    content: {
        flexGrow: 1,
        gap: spacing.lg,
        paddingHorizontal: spacing.page,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xl,
    },
});
