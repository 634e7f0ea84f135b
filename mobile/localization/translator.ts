import type { Locale } from "@/api/generated";
import { I18n } from "i18n-js";
import { de } from "./de";
import { en } from "./en";

/** The dotted paths of a catalogue. An entry with `one` and `other` is one message, selected by `count`. */
type MessageKeys<Catalogue> = {
    [Name in keyof Catalogue & string]: Catalogue[Name] extends
        string | { one: string; other: string }
        ? Name
        : `${Name}.${MessageKeys<Catalogue[Name]>}`;
}[keyof Catalogue & string];

export type MessageKey = MessageKeys<typeof en>;

export type Translate = (
    key: MessageKey,
    values?: Record<string, string | number>,
) => string;

const i18n = new I18n({ de, en });

/** Inserts all values in one pass. The library's own interpolation would expand a placeholder inside a member's text. */
i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
        String(values[name]),
    );

export const translators: Record<Locale, Translate> = {
    de: (key, values) => i18n.t(key, { ...values, locale: "de" }),
    en: (key, values) => i18n.t(key, { ...values, locale: "en" }),
};
