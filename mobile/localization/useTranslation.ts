import type { Locale } from "@/api/generated";
import { useAppSelector } from "@/store/hooks";
import { selectLocale } from "@/store/preferencesSlice";
import { type Translate, translators } from "./translator";

export function useTranslation(): { t: Translate; locale: Locale } {
    const locale = useAppSelector(selectLocale);
    return { t: translators[locale], locale };
}
