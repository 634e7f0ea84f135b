import type { IconName } from "@/components/Icon/Icon";
import type { Translate } from "@/localization/translator";

export const interestIcons = {
    hiking: "hiking",
    cycling: "directions-bike",
    running: "directions-run",
    climbing: "terrain",
    swimming: "pool",
    skiing: "downhill-skiing",
    yoga: "self-improvement",
    football: "sports-soccer",
    dancing: "nightlife",
    cooking: "restaurant",
    baking: "bakery-dining",
    coffee: "local-cafe",
    wine: "wine-bar",
    beerGardens: "sports-bar",
    concerts: "music-note",
    cinema: "movie",
    theatre: "theater-comedy",
    art: "palette",
    books: "menu-book",
    photography: "photo-camera",
    boardGames: "casino",
    gaming: "sports-esports",
    travel: "flight",
    languages: "translate",
    animals: "pets",
    plants: "local-florist",
    fleaMarkets: "storefront",
    volunteering: "volunteer-activism",
} satisfies Record<string, IconName>;

function isKnownInterest(
    interest: string,
): interest is keyof typeof interestIcons {
    return Object.hasOwn(interestIcons, interest);
}

/** Translates a key of the catalogue. Any other interest appears as its author wrote it. */
export function formatInterest(t: Translate, interest: string): string {
    return isKnownInterest(interest)
        ? t(`profile.interests.${interest}`)
        : interest;
}

export function getInterestIcon(interest: string): IconName | undefined {
    return isKnownInterest(interest) ? interestIcons[interest] : undefined;
}
