import { Header } from "@/components/Header/Header";
import type { IconName } from "@/components/Icon/Icon";
import { Page } from "@/components/Page/Page";
import { StateView } from "@/components/StateView/StateView";
import { useTranslation } from "@/localization/useTranslation";
import type { ReactNode } from "react";
import { CardList, type CardListProps } from "./CardList";

interface CardListPageProps<Item> extends Omit<
    CardListProps<Item>,
    "emptyState"
> {
    /** The group in the `moderation` catalogue that holds the title and the empty state's text. */
    textGroup: "audit" | "blockedMembers" | "ownReports" | "pastConnections";
    emptyIcon: IconName;
    /** The screen's open sheet. */
    children?: ReactNode;
}

export function CardListPage<Item extends { id: string | number }>({
    textGroup,
    emptyIcon,
    children,
    ...listProps
}: CardListPageProps<Item>) {
    const { t } = useTranslation();
    return (
        <Page
            isScrollable={false}
            header={
                <Header
                    hasBackButton
                    title={t(`moderation.${textGroup}.title`)}
                />
            }
        >
            <CardList
                {...listProps}
                emptyState={
                    <StateView
                        icon={emptyIcon}
                        title={t(`moderation.${textGroup}.emptyTitle`)}
                        message={t(`moderation.${textGroup}.emptyMessage`)}
                    />
                }
            />
            {children}
        </Page>
    );
}
