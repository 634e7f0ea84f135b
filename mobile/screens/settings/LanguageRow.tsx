import { ListCard } from "@/components/Card/Card";
import { ListRow } from "@/components/ListRow/ListRow";
import { Sheet } from "@/components/Sheet/Sheet";
import { Text } from "@/components/Text/Text";
import { useTranslation } from "@/localization/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { localeChosen } from "@/store/preferencesSlice";
import { useState } from "react";

const localeChoices = [null, "de", "en"] as const;

export function LanguageRow() {
    const { t, locale } = useTranslation();
    const dispatch = useAppDispatch();
    const chosenLocale = useAppSelector(
        (state) => state.preferences.chosenLocale,
    );
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="translate"
                title={t("account.language.title")}
                subtitle={t(`account.language.${locale}`)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={t("account.language.title")}
                    onClose={() => setIsOpen(false)}
                >
                    <Text color="textMuted">
                        {t("account.language.description")}
                    </Text>
                    <ListCard>
                        {localeChoices.map((choice) => (
                            <ListRow
                                key={choice ?? "device"}
                                title={t(
                                    `account.language.${choice ?? "device"}`,
                                )}
                                selection={{
                                    role: "radio",
                                    isSelected: choice === chosenLocale,
                                }}
                                onPress={() => {
                                    dispatch(localeChosen(choice));
                                    setIsOpen(false);
                                }}
                            />
                        ))}
                    </ListCard>
                </Sheet>
            )}
        </>
    );
}
