import type { DiscoverCard } from "@/api/generated";
import { Icon } from "@/components/Icon/Icon";
import { Text } from "@/components/Text/Text";
import { createThemedStyles, radii, spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { CardPhoto } from "./CardPhoto";
import { InterestBadges } from "./InterestBadges";
import { DecisionButtons, ReportAndBlockButtons } from "./MemberButtons";
import { useCardSwipe } from "./useCardSwipe";
import { useDecisions } from "./useDecisions";
import { useIsShortScreen } from "./useIsShortScreen";

/** The scale of the card that waits behind the top one. */
export const waitingCardScale = 0.94;

const entryAnimation = {
    animationName: { from: { transform: [{ scale: waitingCardScale }] } },
    animationDuration: 180,
    animationTimingFunction: "ease-out" as const,
};

/** The top card of the deck. It can be swiped, and every swipe has a button. */
export function MemberCard({ card }: { card: DiscoverCard }) {
    const { id, profile, preview } = card;
    const styles = useStyles();
    const navigation = useNavigation();
    const isMotionReduced = useReducedMotion();
    const { sendDecision } = useDecisions();
    const { gesture, cardStyle, likeStampStyle, passStampStyle, startExit } =
        useCardSwipe(!preview, (decision) => void sendDecision(card, decision));
    const maxInterestCount = useIsShortScreen() ? 2 : 3;
    const interests =
        (profile ?? preview)?.interests.slice(0, maxInterestCount) ?? [];

    return (
        <Animated.View
            style={[styles.fill, !isMotionReduced && entryAnimation]}
        >
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <Animated.View style={[styles.card, cardStyle]}>
                    <CardPhoto card={card} />
                    <View style={styles.body}>
                        {profile?.bio ? (
                            <Text numberOfLines={2}>{profile.bio}</Text>
                        ) : (
                            interests.length > 0 && (
                                <InterestBadges interests={interests} />
                            )
                        )}
                        <View>
                            <DecisionButtons
                                onDecide={startExit}
                                onVerify={
                                    preview &&
                                    (() => navigation.navigate("Verification"))
                                }
                            />
                            <ReportAndBlockButtons
                                member={{ id, name: profile?.displayName }}
                            />
                        </View>
                    </View>
                    <Animated.View
                        style={[styles.stamp, styles.likeStamp, likeStampStyle]}
                    >
                        <Icon name="favorite" size={36} color="onPrimary" />
                    </Animated.View>
                    <Animated.View
                        style={[styles.stamp, styles.passStamp, passStampStyle]}
                    >
                        <Icon name="close" size={36} />
                    </Animated.View>
                </Animated.View>
            </GestureDetector>
        </Animated.View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    fill: { flexGrow: 1 },
    card: {
        flexGrow: 1,
        borderRadius: radii.hero,
        overflow: "hidden",
        backgroundColor: colors.surface,
        boxShadow: `0 2px 10px ${colors.shadow}`,
    },
    body: {
        gap: spacing.md,
        padding: spacing.lg,
        paddingTop: 14,
        paddingBottom: spacing.xs,
    },
    stamp: {
        position: "absolute",
        top: spacing.xxl,
        padding: spacing.lg,
        borderRadius: radii.pill,
        pointerEvents: "none",
    },
    likeStamp: { left: spacing.xl, backgroundColor: colors.primary },
    passStamp: { right: spacing.xl, backgroundColor: colors.surface },
}));
