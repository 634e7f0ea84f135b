import { type ChatPage, useListChatsQuery } from "@/api/generated";
import { Avatar } from "@/components/Avatar/Avatar";
import { Button } from "@/components/Button/Button";
import { ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { CoupleIllustration } from "@/components/Portrait/CoupleIllustration";
import { QueryView } from "@/components/QueryView/QueryView";
import { StateView } from "@/components/StateView/StateView";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

interface ConnectionPickerProps {
    onSelect: (connectionId: string) => void;
}

export function ConnectionPickerPage({ onSelect }: ConnectionPickerProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useListChatsQuery({});
    return (
        <Page
            header={
                <Header
                    hasBackButton
                    title={t("meetups.planner.createTitle")}
                />
            }
        >
            <QueryView query={query} skeletonHeights={[72, 72, 72]}>
                {(page) =>
                    page.items.length > 0 ? (
                        <>
                            <Text variant="heading">
                                {t("meetups.planner.who")}
                            </Text>
                            <ConnectionList page={page} onSelect={onSelect} />
                        </>
                    ) : (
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
                    )
                }
            </QueryView>
        </Page>
    );
}

function ConnectionList({
    page,
    onSelect,
}: ConnectionPickerProps & { page: ChatPage }) {
    return (
        <>
            <ListCard>
                {page.items.map(({ id, partner }) => (
                    <ListRow
                        key={id}
                        leading={
                            <Avatar
                                name={partner.displayName}
                                photoUrl={partner.photoUrl}
                                size={48}
                            />
                        }
                        title={partner.displayName}
                        onPress={() => onSelect(id)}
                    />
                ))}
            </ListCard>
            {page.nextCursor && (
                <NextPage cursor={page.nextCursor} onSelect={onSelect} />
            )}
        </>
    );
}

function NextPage({
    cursor,
    onSelect,
}: ConnectionPickerProps & { cursor: string }) {
    const { t } = useTranslation();
    const [isRequested, setIsRequested] = useState(false);
    const query = useListChatsQuery({ cursor }, { skip: !isRequested });
    if (!isRequested) {
        return (
            <Button
                variant="text"
                label={t("meetups.planner.showMore")}
                onPress={() => setIsRequested(true)}
            />
        );
    }
    return (
        <QueryView query={query} skeletonHeights={[72, 72]}>
            {(page) => <ConnectionList page={page} onSelect={onSelect} />}
        </QueryView>
    );
}
