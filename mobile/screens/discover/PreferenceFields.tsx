import { Card } from "@/components/Card/Card";
import { Chip, ChipGroup } from "@/components/Chip/Chip";
import { Section } from "@/components/Section/Section";
import { useTranslation } from "@/localization/useTranslation";
import { type Control, useController } from "react-hook-form";
import { NumberSlider } from "./NumberSlider";
import {
    ageLimits,
    genderSchema,
    type PreferenceValues,
} from "./preferencesSchema";

interface FieldProps {
    control: Control<PreferenceValues>;
}

export function GenderField({ control }: FieldProps) {
    const { t } = useTranslation();
    const { value, onChange } = useController({
        control,
        name: "gender",
    }).field;
    return (
        <Section
            title={t("discover.preferences.genderTitle")}
            description={t("discover.preferences.genderHint")}
        >
            <ChipGroup>
                {[...genderSchema.options, null].map((gender) => (
                    <Chip
                        key={gender}
                        label={t(
                            `discover.preferences.genders.${gender ?? "unstated"}`,
                        )}
                        selectionRole="radio"
                        isSelected={gender === value}
                        onPress={() => onChange(gender)}
                    />
                ))}
            </ChipGroup>
        </Section>
    );
}

export function ShownGendersField({ control }: FieldProps) {
    const { t } = useTranslation();
    const { value, onChange } = useController({
        control,
        name: "shownGenders",
    }).field;
    return (
        <Section title={t("discover.preferences.shownTitle")}>
            <ChipGroup>
                {genderSchema.options.map((gender) => (
                    <Chip
                        key={gender}
                        label={t(`discover.preferences.shown.${gender}`)}
                        isSelected={value.includes(gender)}
                        onPress={() =>
                            onChange(
                                value.includes(gender)
                                    ? value.filter((other) => other !== gender)
                                    : [...value, gender],
                            )
                        }
                    />
                ))}
                <Chip
                    label={t("discover.preferences.shown.everyone")}
                    isSelected={value.length === 0}
                    onPress={() => onChange([])}
                />
            </ChipGroup>
        </Section>
    );
}

/** Moving one bound past the other takes the other along. */
export function AgeRangeField({ control }: FieldProps) {
    const { t } = useTranslation();
    const { value, onChange } = useController({
        control,
        name: "ageRange",
    }).field;
    const { minAge, maxAge } = value;
    return (
        <Section title={t("discover.preferences.ageTitle")}>
            <Card>
                <NumberSlider
                    {...ageLimits}
                    label={t("discover.preferences.minAge")}
                    valueLabel={String(minAge)}
                    value={minAge}
                    onChange={(age) =>
                        onChange({ minAge: age, maxAge: Math.max(age, maxAge) })
                    }
                />
                <NumberSlider
                    {...ageLimits}
                    label={t("discover.preferences.maxAge")}
                    valueLabel={
                        maxAge === ageLimits.max ? `${maxAge}+` : String(maxAge)
                    }
                    value={maxAge}
                    onChange={(age) =>
                        onChange({ minAge: Math.min(age, minAge), maxAge: age })
                    }
                />
            </Card>
        </Section>
    );
}
