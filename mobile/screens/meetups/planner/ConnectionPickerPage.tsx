import { chatPagesApi } from "@/api/chatPages";
import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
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
import { StyleSheet } from "react-native";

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
                skeletonHeights={[72, 72, 72]}
                ListHeaderComponent={
                    <Text variant="heading" style={styles.heading}>
                        {t("meetups.planner.who")}
                    </Text>
                }
                renderItem={({ item: { id, partner } }) => (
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

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.md } });
