import { Banner } from "@/components/Banner/Banner";
import { Button } from "@/components/Button/Button";
import { Card, ListCard } from "@/components/Card/Card";
import { Header } from "@/components/Header/Header";
import { IconTile } from "@/components/IconTile/IconTile";
import { ListRow } from "@/components/ListRow/ListRow";
import { Page } from "@/components/Page/Page";
import { Section } from "@/components/Section/Section";
import { Skeleton } from "@/components/Skeleton/Skeleton";
import { Text } from "@/components/Text/Text";
import { useCallNumber } from "@/hooks/useCallNumber";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTranslation } from "@/localization/useTranslation";
import { useServices } from "@/services/ServicesContext";
import { HelplineList } from "./HelplineList";
import { useTaxiBooking } from "./useTaxiBooking";

const dispatchCentres = [
    { name: "Taxi München eG", phone: "089 21610" },
    { name: "IsarFunk", phone: "089 450540" },
];

export function TaxiScreen() {
    const { t } = useTranslation();
    const callNumber = useCallNumber();
    return (
        <Page
            header={
                <Header
                    title={t("safety.taxi.title")}
                    hasBackButton
                    hasEmergencyButton
                />
            }
        >
            <BookingCard />
            <Section
                title={t("safety.taxi.callTitle")}
                description={t("safety.taxi.callHint")}
            >
                <ListCard>
                    {dispatchCentres.map(({ name, phone }) => (
                        <ListRow
                            key={phone}
                            title={name}
                            subtitle={phone}
                            trailing={<IconTile icon="call" size={44} />}
                            onPress={() => callNumber(phone)}
                        />
                    ))}
                </ListCard>
            </Section>
            <Section title={t("safety.taxi.walkTitle")}>
                <HelplineList ids={["walk-home"]} />
            </Section>
        </Page>
    );
}

function BookingCard() {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    const { links } = useServices();
    const { linkQuery, status, openBooking } = useTaxiBooking();
    const urlTemplate = linkQuery.data?.urlTemplate;
    if (linkQuery.isLoading) {
        return <Skeleton heights={[220]} />;
    }
    if (urlTemplate === undefined) {
        return (
            linkQuery.isError && (
                <Banner
                    tone="warning"
                    icon="cloud-off"
                    message={t("safety.taxi.offline")}
                    action={{
                        label: t("common.retry"),
                        onPress: linkQuery.refetch,
                    }}
                />
            )
        );
    }
    return (
        <Card>
            {!hasLargeText && <IconTile icon="local-taxi" size={56} />}
            <Text variant="section">{t("safety.taxi.bookTitle")}</Text>
            <Text color="textMuted">{t("safety.taxi.bookHint")}</Text>
            {status === "permissionDenied" && (
                <Banner
                    tone="warning"
                    icon="location-off"
                    message={t("safety.taxi.permissionDenied")}
                    action={{
                        label: t("common.openSettings"),
                        onPress: () => links.openSettings(),
                    }}
                />
            )}
            {status === "positionUnavailable" && (
                <Banner
                    tone="warning"
                    icon="location-off"
                    message={t("safety.taxi.positionUnavailable")}
                />
            )}
            <Button
                label={t("safety.taxi.book")}
                icon="near-me"
                isLoading={status === "locating"}
                onPress={() => openBooking(urlTemplate)}
            />
        </Card>
    );
}
