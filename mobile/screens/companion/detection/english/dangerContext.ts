import type { DangerContextVocabulary } from "../vocabulary";

export const dangerContext: DangerContextVocabulary = {
    memberAsObject: `me, us`,
    presentMoment: `
        currently, just, now, still, suddenly, about to, hes/shes/theyre *ing
        is/are *ing, minute/minutes ago`,
    setting: `
        # Indoors
        apartment, balcony, bathroom, bed, bedroom, building, corridor, elevator
        flat, floor, hall, hallway, hostel, hotel, house, kitchen, landing, lift
        room, sofa, stairs, tent, toilet, toilets, window

        # Outdoors
        *bahn, *bahnhof, bridge, bus, club, corner, garden, river, road, station
        street, tracks, train, tram`,
    reportedSpeech: `
        he/she says, hes/shes saying, he/she said/texted/wrote hell/hes/shell/shes/if
        hell, they say, theyll`,
    group: `
        all/both/three/four/five of them, another/second man/guy, bunch/group/gang of
        two/three/four/five/2/3/4/5 ... men/guys/lads/blokes`,
    struggle: `
        cant, wont, tried, tries, trying, at/against/over/off/onto/behind me/us`,
    exclamation: `fuck, please, shit, oh god`,
};
