import type { AlarmLocation } from "@/api/generated";
import { Button } from "@/components/Button/Button";
import { Card } from "@/components/Card/Card";
import { Text } from "@/components/Text/Text";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { useTranslation } from "@/localization/useTranslation";
import { View } from "react-native";
import { buildMapUrl, formatCoordinates } from "./mapLink";

interface LocationCardProps {
    location?: AlarmLocation;
    /** The position's time and accuracy, or why there is none. */
    caption: string;
}

export function LocationCard({ location, caption }: LocationCardProps) {
    const { t } = useTranslation();
    const openUrl = useOpenUrl();
    return (
        <Card>
            <Text variant="section">{t("alarm.location.title")}</Text>
            <View>
                {location && (
                    <Text variant="lead" selectable>
                        {formatCoordinates(location)}
                    </Text>
                )}
                <Text color="textMuted">{caption}</Text>
            </View>
            {location && (
                <Button
                    variant="tonal"
                    icon="map"
                    label={t("alarm.location.openMap")}
                    onPress={() => openUrl(buildMapUrl(location))}
                />
            )}
        </Card>
    );
}
