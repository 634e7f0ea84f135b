import type { RuleSet } from "./ruleSet";

const person = "(er|sie|jemand|mann|typ|kerl|date|ex|freund(in)?|partner(in)?)";
const drink =
    "(getränk\\w*|drinks?|glas|gläser\\w*|bier|wein|cocktails?|shots?|sekt|cola|wasser|becher|runde|getrunken)";
const symptom =
    "(schwinde?lig|benommen|taub|verschwommen|verwirrt|übel|ohnmächtig|bewusstlos|weggetreten|blackout|dreht sich|umgekippt|kipp\\w* ~ um|mir ~ (komisch|schlecht|seltsam)|(kaum|nicht) (noch |mehr )?(stehen|laufen|sprechen|bewegen)|an nichts ~ erinnern)";

export const germanRules: RuleSet = {
    harmlessPhrases: [
        "(nicht|nie) (in gefahr|suizidal|verfolgt|bedroht)",
        "folgt mir ~ auf (insta\\w*|tiktok|twitter|facebook|strava|spotify)",
        "(lied|song|gedanke|traum|frage|pech) ~ (verfolgt mich|lässt mich nicht (mehr )?los)",
        "(schuhe|füße|job|arbeit|hitze|warten|mutter|mama|vater|chef(in)?) ~ bring\\w+ mich (noch )?um",
        "bringt mich um (\\d+|halb|sechs|sieben|acht|neun|zehn|elf|den verstand)",
        "mich (im|beim) \\w+ geschlagen",
        "ich ~ mich (\\w+ )?gezwungen",
        "sterben vor",
        "schwinde?lig vor",
        "(in|bei|mit) (einer|einem|der|dem|meinen?) \\w+ leben",
    ],
    selfHarm: [
        "suizid\\w*|selbstmord\\w*|überdosis|selbstverletz\\w+|lebensmüde|abschiedsbrief\\w*|ritzen?|geritzt",
        "(ich|will|möchte|werde) (will |möchte |werde |könnte |würde )?mich ~ (umbringen|töten|erhängen|aufhängen)",
        "mich (selbst )?(umzubringen|zu töten|zu erhängen)|(ich bringe?|bringe? ich) mich ~ um",
        "mir ~ das leben (zu )?nehmen|nehme? (ich )?mir das leben",
        "mein\\w* leben ~ (beenden|ende (zu )?(setzen|machen))",
        "(will|möchte|würde|wäre?) ~ (sterben|tot)",
        "nicht (mehr|länger) (weiter ?)?(leben|da sein|existieren|aufwachen)|nie (wieder|mehr) aufwachen",
        "mich selbst (zu )?(verletz|schneid)\\w+",
        "(ich|will) (will |möchte )?mir (selbst |selber )?(weh ?tun|(et)?was an(tun|tue|tu))|mir (et)?was anzutun",
        "mit allem schluss|allem ein ende|alles (aufhört|vorbei ist|beenden)",
        "ohne mich ~ besser dran|besser dran ohne mich",
        "(niemand|keiner) ~ vermiss\\w+ mich|(niemand|keiner) ~ mich ~ vermissen",
        "leben ~ (keinen sinn|sinnlos|nicht (mehr )?lebenswert)|kein\\w* (sinn|grund|lust) ~ (leben|weiterzuleben)",
        "(alle|ganzen?|viele|packung) ~ \\w*(tabletten|pillen) (genommen|geschluckt|nehmen|schlucken)",
        "vor (den|einen|die) (zug|[su] ?bahn)( zu)? (werfen|springen)",
        [
            "brücke|dach|balkon|fenster",
            "(überlege?|will) ~ (runter)?(zu)?springen",
        ],
    ],
    spiking: [
        "k ?o ?tropfen|liquid ecstasy|ghb|gbl|ketamin|rohypnol|gespike?[dt]|spiking|filmriss",
        "unter drogen gesetzt|untergemischt|(mich|wurde|bin) ~ betäubt",
        `((irgend)?(et)?was|pulver|tabletten?|pillen?|drogen|tropfen) (\\w+ )?(ins|im|in (mein|ihr|sein|d)\\w*) ${drink}`,
        "betrunkener als",
        [
            drink,
            "(seifig|salzig|bitter|komisch|seltsam) geschmeckt|schmeckt\\w* ~ (seifig|salzig|bitter|komisch|seltsam)",
        ],
        [`${drink}|nadel|stich|einstich|spritze|hatte nur`, symptom],
    ],
    danger: [
        "^(bitte )?(hilfe|hilf mir|helft mir)( bitte| hilfe| schnell| mona)*$",
        "in (lebens)?gefahr|ein notfall|brauche? (sofort|dringend|schnell) hilfe",
        "(ruf|hol|brauch)\\w* ~ (polizei|krankenwagen|notarzt|112|110)",
        "fühle? (ich )?mich ~ (nicht (mehr )?sicher|unsicher hier|bedroht)|bin (hier |gerade )(nicht sicher|gefangen)|nicht in sicherheit",
        "(werde|wurde|werden) ~ (verfolgt|beobachtet|bedroht|festgehalten|geschlagen)",
        "(verfolg|bedroh|stalk|würg|schläg|bedräng|belästig|zwing)(t|en) (\\w+ )?(mich|uns)|(folg|droh)(t|en) (mir|uns)",
        "(mir|uns) ~ (folgt|gefolgt|gedroht|nachgelaufen|aufgelauert)",
        "(läuft|laufen|rennt|rennen|geht|fährt) ~ (mir|uns) ~ ~ (hinterher|nach(?! hause))|hinter (mir|uns) her",
        "vergewaltig\\w+|missbraucht|überfallen|begrap?scht|betatscht|entführt|stalker(in)?|gestalkt|übergriffig|sexuell (belästigt|genötigt)",
        "mich ~ (geschlagen|gewürgt|getreten|geschubst|gestoßen|gepackt|angegriffen|verprügelt|festgehalten|bedroht|bedrängt|gezwungen|eingesperrt|eingeschlossen|verfolgt)",
        "hält mich ~ fest|tut mir (\\w+ )?gewalt an",
        "(lässt|lassen) (mich|uns) ~ nicht (mehr )?(gehen|raus|weg|los|aussteigen)",
        "(komme?|kann) hier nicht (mehr )?(weg|raus)|(versperrt|blockiert) ~ (weg|tür|ausgang)",
        `${person} ~ (tür (abgeschlossen|zugesperrt|verriegelt)|(handy|schlüssel) (weggenommen|abgenommen))`,
        "(hämmert|schlägt|tritt) (gegen|an) ~ tür|einzubrechen|bricht ~ ein|eingebrochen|verstecke? mich",
        "(hat|zieht|mit) (ein|eine|einem|einer) (messer|waffe|pistole)",
        "(wird|ist|wurde) ~ (aggressiv|gewalttätig|handgreiflich)|rastet ~ aus|ausgerastet",
        "angst (vor (ihm|ihr|ihnen|dem (typ|mann)\\w*|meinem (date|ex|freund))|um mein leben)|macht mir (\\w+ )?angst$",
        "^ich habe? (\\w+ )?(\\w+ )?angst( hilfe| hilf mir)?$",
        `${person} ~ (bringt mich ~ um|mich (umbringen|umbringt|töten)|mir (et)?was an(tut|tun)|mir weh ?tun)`,
        "(steht|wartet|lauert) ~ vor meine[rm] (\\w*tür|wohnung|haus|fenster)",
        "gegen meinen willen",
        [
            "(fasst|anfassen|angefasst|küsst|geküsst|sex|weitergemacht|hört nicht auf)",
            "(nein|stopp?) gesagt|nicht (will|wollte)",
        ],
        ["auto|fährt", "hält nicht an|falsche richtung"],
        "weiß wo ich wohne",
        "ich blute",
    ],
};
