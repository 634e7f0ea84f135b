import { companionGuidance as de } from "@/localization/de/companionGuidance";
import {
    companionGuidance as en,
    type Guidance,
    type GuidanceCatalogue,
} from "@/localization/en/companionGuidance";
import { useTranslation } from "@/localization/useTranslation";

/** The text is part of the app's bundle, so it needs no network and no earlier launch. */
export function useGuidance(topic: keyof GuidanceCatalogue): Guidance {
    return { de, en }[useTranslation().locale][topic];
}
