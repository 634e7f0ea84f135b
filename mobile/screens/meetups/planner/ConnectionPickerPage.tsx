import { chatPagesApi } from "@/api/chatPages";
import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { PagedList } from "@/components/PagedList/PagedList";
import { CoupleIllustration } from "@/components/Portrait/CoupleIllustration";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { spacing } from "@/theme";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

export function ConnectionPickerPage({
    onSelect,
}: {
    onSelect: (connectionId: string) => void;
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = chatPagesApi.useListChatPagesInfiniteQuery();
    return (
        <Page
            isScrollable={false}
            header={
                <Header
                    hasBackButton
                    title={t("meetups.planner.createTitle")}
                />
            }
        >
            <PagedList
                query={query}
                items={query.data?.pages.flatMap(({ items }) => items) ?? []}
                keyExtractor={({ id }) => id}
                skeletonHeights={[80, 80, 80]}
                ListHeaderComponent={
                    <View style={styles.heading}>
                        <Text variant="heading">
                            {t("meetups.planner.who")}
                        </Text>
                        <Text color="textMuted">
                            {t("meetups.planner.whoNote")}
                        </Text>
                    </View>
                }
                renderItem={({ item: { id, partner } }) => (
                    <View style={styles.item}>
                        <ListCard>
                            <ListRow
                                leading={
                                    <Avatar
                                        name={partner.displayName}
                                        photoUrl={partner.photoUrl}
                                        size={56}
                                    />
                                }
                                title={partner.displayName}
                                onPress={() => onSelect(id)}
                            />
                        </ListCard>
                    </View>
                )}
                emptyState={
                    <StateView
                        illustration={<CoupleIllustration />}
                        title={t("meetups.planner.noConnectionsTitle")}
                        message={t("meetups.planner.noConnectionsMessage")}
                    >
                        <Button
                            label={t("meetups.planner.discover")}
                            onPress={() =>
                                navigation.navigate(
                                    "Tabs",
                                    { screen: "Discover" },
                                    { pop: true },
                                )
                            }
                        />
                    </StateView>
                }
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.xs, paddingBottom: spacing.lg },
    item: { paddingBottom: spacing.md },
});
