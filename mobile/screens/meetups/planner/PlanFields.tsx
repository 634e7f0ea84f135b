import { useGetVenueQuery } from "@/api/generated";
import { Banner } from "@/components/Banner/Banner";
import { ListCard } from "@/components/Card/Card";
import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { DateField } from "@/components/DateField/DateField";
import { ListRow } from "@/components/ListRow/ListRow";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { TextField } from "@/components/TextField/TextField";
import { useNow } from "@/hooks/useNow";
import { useTranslation } from "@/localization/useTranslation";
import { isOpenAt } from "@/screens/venues/openingHours";
import { VenuePicker } from "@/screens/venues/VenuePicker";
import { spacing } from "@/theme";
import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import {
    getStartRange,
    maxPlaceCharacterCount,
    type PlannerValues,
    shiftDeadline,
    translateFieldError,
} from "./plannerForm";

/** The time and place, which both members see. */
export function PlanFields() {
    const { t } = useTranslation();
    const { control, getValues, setValue, clearErrors, formState } =
        useFormContext<PlannerValues>();
    const startsAt = useController({ control, name: "startsAt" });
    const placeKind = useController({ control, name: "placeKind" }).field;
    const startRange = getStartRange(useNow(60_000));
    const validation = { shouldValidate: formState.isSubmitted };

    function handleStartChange(nextStart: Date) {
        const deadline = shiftDeadline(
            getValues("timerDeadline"),
            startsAt.field.value,
            nextStart,
        );
        startsAt.field.onChange(nextStart);
        setValue("timerDeadline", deadline, validation);
    }

    function selectPlaceKind(kind: PlannerValues["placeKind"]) {
        placeKind.onChange(kind);
        clearErrors(["venueId", "placeText"]);
    }

    return (
        <>
            <DateField
                label={t("meetups.planner.when")}
                mode="dateTime"
                value={startsAt.field.value}
                onChange={handleStartChange}
                error={translateFieldError(startsAt.fieldState.error, t)}
                {...startRange}
            />
            <View style={styles.place}>
                <Text variant="labelStrong">{t("meetups.planner.where")}</Text>
                <ChipGroup>
                    <Chip
                        selectionRole="radio"
                        icon="verified-user"
                        label={t("meetups.safeVenue")}
                        isSelected={placeKind.value === "venue"}
                        onPress={() => selectPlaceKind("venue")}
                    />
                    <Chip
                        selectionRole="radio"
                        label={t("meetups.planner.otherPlace")}
                        isSelected={placeKind.value === "text"}
                        onPress={() => selectPlaceKind("text")}
                    />
                </ChipGroup>
                {placeKind.value === "venue" ? (
                    <VenueField startsAt={startsAt.field.value} />
                ) : (
                    <PlaceTextField />
                )}
            </View>
        </>
    );
}

function VenueField({ startsAt }: { startsAt: Date }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController<PlannerValues, "venueId">({
        name: "venueId",
    });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const venue = useGetVenueQuery(
        { id: field.value },
        { skip: !field.value },
    ).currentData;
    const placeholder = field.value
        ? t("meetups.safeVenue")
        : t("meetups.planner.chooseVenue");
    return (
        <>
            <ListCard>
                <ListRow
                    icon="storefront"
                    title={venue?.name ?? placeholder}
                    subtitle={
                        venue?.address ?? t("meetups.planner.venueBenefit")
                    }
                    onPress={() => setIsPickerOpen(true)}
                />
            </ListCard>
            {venue && !isOpenAt(venue.openingHours, startsAt) && (
                <Banner
                    tone="warning"
                    icon="schedule"
                    message={t("meetups.planner.venueClosed")}
                />
            )}
            {fieldState.error && (
                <Text variant="caption" color="dangerText">
                    {translateFieldError(fieldState.error, t)}
                </Text>
            )}
            {isPickerOpen && (
                <Sheet
                    title={t("meetups.planner.chooseVenue")}
                    onClose={() => setIsPickerOpen(false)}
                >
                    <VenuePicker
                        selectedVenueId={field.value}
                        onSelect={({ id }) => {
                            field.onChange(id);
                            setIsPickerOpen(false);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}

function PlaceTextField() {
    const { t } = useTranslation();
    const { field, fieldState } = useController<PlannerValues, "placeText">({
        name: "placeText",
    });
    return (
        <TextField
            label={t("meetups.planner.place")}
            placeholder={t("meetups.planner.placePlaceholder")}
            hint={t("meetups.planner.placeHint")}
            value={field.value}
            onChangeText={field.onChange}
            error={translateFieldError(fieldState.error, t)}
            maxCharacterCount={maxPlaceCharacterCount}
            returnKeyType="done"
        />
    );
}

const styles = StyleSheet.create({ place: { gap: spacing.md } });
