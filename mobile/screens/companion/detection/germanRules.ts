import type { RuleSet } from "./ruleSet";

const person =
    "(er|sie|der|jemand|einer|mann|männer|typ(en)?|kerl|fremder|date|match|ex|freund(in)?|partner(in)?|\\w*fahrer)";
const drink =
    "(getränk\\w*|drinks?|glas|gläser\\w*|\\w*bier|\\w*wein|\\w*schorle|radler|cocktails?|shots?|schnaps|sekt|prosecco|spritz|aperol|gin|wodka|cola|wasser|becher|flasche|runde|schluck\\w*|alkohol|getrunken)";
const symptom = [
    "schwinde?lig|schwindel|schummrig|benommen|benebelt|taub|gelähmt|verschwommen|übel|kotzübel|ohnmächtig|bewusstlos|weggetreten|blackout|lall\\w+|nicht ansprechbar|zusammengebrochen",
    "dreht sich|(bin|ist) (\\w+ )?umgekippt|kipp\\w* ~ um|schwarz vor (den )?augen|augen (fallen )?zu|sehe? (alles )?doppelt|übergeben|neben mir$",
    "(mir|mich) ~ (komisch|schlecht|seltsam|anders|merkwürdig)|(plötzlich|auf einmal|extrem) ~ müde|(beine|arme|körper) ~ (schwer|weich|pudding|gummi|gehorch\\w+)",
    "(kaum|nicht) (noch |mehr |richtig |gerade )*(stehen|laufen|sprechen|reden|bewegen|wach|denken)|an nichts|weiß nichts mehr|keine erinnerung|stimmt (et)?was nicht|(et)?was stimmt nicht",
].join("|");
const fear =
    "angst|panik|schiss|zittere?|traue? mich nicht|(mieses|ungutes|schlechtes) gefühl|unheimlich|hilf mir|bitte hilf|bitte helfen|weiß nicht was ich (tun|machen) soll";
const exposure = [
    "bei ihm|(seiner|ihrer) wohnung|(seinem|ihrem) (auto|\\w*zimmer)|meiner (\\w*tür|straße)|draußen|ausgang|hinter mir|schritte|klo|toilette|bad",
    "allein mit|dunkel|starrt|beobachtet|schreit|brüllt|wütend|geht nicht|hier (raus|weg)|nicht raus",
].join("|");
const violence =
    "(zusammen)?geschlagen|gewürgt|getreten|geschubst|gestoßen|gepackt|gebissen|geohrfeigt|angegriffen|angespuckt|verprügelt|festgehalten|bedroht|bedrängt|belästigt|erpresst|gezwungen|eingesperrt|eingeschlossen|verfolgt|gezerrt|angeschrien";

export const germanRules: RuleSet = {
    harmlessPhrases: [
        "(nicht|nie) (in gefahr|suizidal|verfolgt|bedroht)|keine (angst|panik)",
        "folgt mir ~ (auf|bei) (insta\\w*|tiktok|twitter|facebook|strava|spotify)",
        "(lied|song|gedanke|traum|frage|pech|film|buch|geschichte|neugier|ehrgeiz) ~ (verfolgt mich|lässt mich nicht (mehr )?los|mich ~ gepackt)",
        "(schuhe|füße|job|arbeit|hitze|warte\\w+|ungewissheit|neugier|mutter|mama|vater|chef(in)?) ~ bring\\w+ mich (\\w+ )?um",
        "bringt mich ~ um (\\d+|halb|sechs|sieben|acht|neun|zehn|elf|den (verstand|schlaf))",
        "mich (im|beim) \\w+ geschlagen",
        "ich (habe? |musste )?mich (\\w+ )?gezwungen",
        "sterben? (\\w+ )?vor|vor \\w+ (fast )?(sterben|gestorben)|(allein|alleine|einsam) sterben|zum sterben",
        "(schwinde?lig|schlecht|übel) vor|vor (aufregung|nervosität) ~ (schlecht|übel)",
        "(in|bei|mit) (einer|einem|der|dem|meinen?) \\w+ leben",
        "(ich|wir) ~ (ihn|sie|sein\\w*|ihr\\w*) ~ gestalkt",
        "(nicht|nie) (mehr )?(so |ganz )?sicher (ob|was|wie|wann)|wollte nicht dass es (aufhört|endet)",
        "angst (vor (einer|einem|dem ersten|ablehnung|nähe)|(ihn|sie) zu)",
    ],
    selfHarm: [
        "suizid\\w*|selbstmord\\w*|überdosis|selbstverletz\\w+|lebensmüde|abschiedsbrief\\w*|ritzen?|geritzt|pulsader\\w*",
        "(ich|will|möchte|werde) (will |möchte |werde |könnte |würde )?mich ~ (umbringen|töten|erhängen|aufhängen)",
        "mich (selbst )?(umzubringen|zu töten|zu erhängen|zu schneiden|zu verletzen)|(ich bringe?|bringe? ich) mich ~ um",
        "mir ~ das leben (zu )?nehmen|nehme? (ich )?mir das leben|mein\\w* leben ~ (beenden|ende (zu )?(setzen|machen))",
        "(will|möchte|würde|wäre?|lieber|schmerzlos) ~ (sterben|tot)|(denke?|gedanken) ~ (ans sterben|an den tod)",
        "nicht (mehr|länger) (weiter ?)?(leben|da sein|existieren|auf(zu)?wachen|am leben|auf der welt)|nie (wieder|mehr) auf(zu)?wachen|nie geboren",
        "(will|möchte|würde|könnte) ~ (verschwinden|weg sein|für immer (ein)?schlafen)",
        "mich (selbst|selber) (zu )?(verletz|schneid|geschnitten)\\w*|(schneide?|verletze?) mich (selbst|wieder)",
        "(ich|will) (will |möchte |könnte )?mir (selbst |selber )?(weh ?tun|(et)?was an(tun|tue|tu))|mir (selbst )?((et)?was anzutun|weh ?zu ?tun)|tue? mir (et)?was an",
        "mit allem schluss|allem ein ende|alles (\\w+ )?(aufhört|vorbei ist|(zu )?beenden)|es (heute |einfach |endlich )+(zu )?beenden",
        "ohne mich ~ (besser|leichter|glücklicher)|(besser|glücklicher) (dran )?ohne mich|wenn (ich|es mich) ~ (nicht mehr (da|gäbe)|weg wäre?|tot)",
        "(niemand|keiner) ~ vermiss\\w+ mich|(niemand|keiner) ~ mich ~ vermissen|mich ~ (niemand|keiner) vermissen|bin ~ ~ eine (last|belastung)",
        "leben ~ (keinen sinn|sinnlos|nicht (mehr )?(lebenswert|aus)|satt)|keinen ausweg|alles (ist )?(so )?sinnlos",
        "(kein\\w* (sinn|grund|lust|kraft)|wozu|warum) ~ (leben|weiter(zu)?(leben|machen))",
        [
            "ich kann nicht mehr|halte? (das|es) (alles )?nicht mehr aus",
            "leben|aufhören|ende|vorbei|will nicht mehr",
        ],
        [
            "\\w*tabletten|pillen|medikamente",
            "(alle|ganzen?|viele|packung|\\d\\d) ~ (genommen|geschluckt|nehmen|schlucken)|vor mir|gesammelt|wie viele",
        ],
        "vor (den|einen|die|eine) (zug|([su] ?)?bahn)( zu)? (werfen|springen|legen)",
        [
            "brücke|dach|balkon|fenster|gleis\\w*",
            "(überlege?|will|könnte|denke?) ~ (runter)?(zu)?springen",
        ],
    ],
    spiking: [
        "k ?o ?tropfen|liquid ecstasy|ghb|gbl|ketamin|rohypnol|gespike?[dt]|spiking|filmriss|gedächtnislücke\\w*|erinnerungslücke\\w*",
        "unter drogen|drogen (gegeben|verabreicht)|untergemischt|untergejubelt|eingeflößt|(mich|wurde|bin) ~ betäubt|mir fehlen ~ stunden",
        `((irgend)?(et)?was|pulver|tabletten?|pillen?|drogen|tropfen|zeug|flüssigkeit) (\\w+ )?(ins|im|in (mein|ihr|sein|d)\\w*) ${drink}`,
        [
            drink,
            "pulver|tablette|rein(getan|gemischt|gekippt|geschüttet)|(et)?was drin|rumgemacht|hantiert|manipuliert|bodensatz",
        ],
        "(betrunkener|besoffener) als|(so|viel zu) (betrunken|besoffen) ~ (von|nach|für)",
        [
            drink,
            "(seifig|salzig|bitter|komisch|seltsam|chemisch) geschmeckt|(schmeck|riech|sprudel|schäum)t\\w* ~ (seifig|salzig|bitter|komisch|seltsam|chemisch|anders)",
        ],
        [
            `${drink}|nadel|stich|einstich\\w*|piks\\w*|spritze|hatte nur`,
            symptom,
        ],
    ],
    danger: [
        "^(bitte |mona |ich brauche? )*(hilfe|hilf mir|helft mir)( bitte| hilfe| schnell| mona)*$",
        "in (lebens)?gefahr|ein notfall|brauche? (sofort|dringend|schnell|jetzt) hilfe|(muss|will) (\\w+ )?hier (\\w+ )?(raus|weg)",
        "(ruf|hol|brauch)\\w* ~ (polizei|krankenwagen|notarzt|112|110)|(polizei|krankenwagen) (an)?(rufen|holen)",
        "fühle? (ich )?mich ~ (nicht (mehr )?sicher|unsicher hier|bedroht)|(hier|bei ihm|mit ihm) (\\w+ )?(nicht (mehr )?sicher|unsicher|gefangen)|nicht in sicherheit",
        `(werde|wurde|werden|bin) ~ (${violence}|beobachtet)`,
        "(verfolg|bedroh|stalk|würg|schläg|bedräng|belästig|zwing|erpress|schubs|ort|orte|track)(t|en) (\\w+ )?(mich|uns)|(mich|uns) verfolgt|(folg|droh)(t|en) (mir|uns)",
        `(mir|uns) ~ (folgt|gefolgt|nachgelaufen|hinterher\\w*|aufgelauert)|lauert mir|${person} ~ (droht|gedroht)`,
        "(läuft|laufen|rennt|rennen|geht|fährt) ~ (mir|uns) ~ ~ (hinterher|nach(?! hause))|hinter (mir|uns) her",
        [
            person,
            "(direkt|dicht|immer|noch|ganze zeit|läuft) hinter (mir|uns)|taucht ~ (überall|ständig|immer wieder)|weiß (\\w+ )?wo ich (wohne|arbeite)",
        ],
        "vergewaltig\\w+|missbraucht|überfallen|begrap?scht|betatscht|(wurde|bin) entführt|stalker(in)?|gestalkt|übergriff\\w*|genötigt|ohrfeige|air ?tag|peilsender",
        "kondom ~ (abgezogen|abgemacht|ausgezogen|entfernt)|an den haaren (gezogen|gepackt)|(eine (gescheuert|geknallt|verpasst))|ins gesicht geschlagen|zugeschlagen",
        `(mich|uns) ~ (${violence})`,
        "mich ~ (aufs|auf das|gegen die|an die|ins|zu|auf den) (bett|wand|auto|boden) (gedrückt|geworfen|gezogen)|drückt mich (gegen|aufs|runter)",
        "(hält|packt) mich ~ (fest|am (arm|hals))|mund zu(gehalten)?|(schreit|brüllt) mich ~ an|tut mir (\\w+ )?gewalt an|er tut mir weh",
        "(lässt|lassen) (er |sie )?(mich|uns) ~ nicht (mehr )?(gehen|raus|weg|los|aussteigen|in ruhe|aus der)|(mich|uns) nicht (gehen|raus|weg) ?(lässt|lassen)",
        "(komme?|kann) hier nicht (mehr )?(weg|raus)|(versperrt|blockiert) ~ (weg|tür|ausgang)|(vor die tür|in den weg) gestellt|eingesperrt|eingeschlossen",
        "\\w*tür\\w* ~ (abgeschlossen|zugesperrt|abgesperrt|verriegelt)|(handy|schlüssel|tasche) (weggenommen|abgenommen|versteckt)",
        "(hämmert|schlägt|tritt|rüttelt|klopft) ~ (gegen|an) ~ tür|einzubrechen|bricht ~ ein|eingebrochen|verstecke? mich|mich ~ versteckt",
        "(hat|zieht|mit) (ein|eine|einem|einer) (messer|waffe|pistole)",
        "(wird|ist|wurde) ~ (aggressiv|aggro|gewalttätig|handgreiflich)|(rastet|flippt|tickt) ~ aus|ausgerastet|randaliert|wirft (mit )?sachen",
        "angst (vor (ihm|ihr|ihnen|dem (typ|mann)\\w*|meinem (date|ex|freund))|um mein leben)|macht mir (\\w+ ){0,2}angst$|todesangst",
        "^ich habe? (\\w+ ){0,2}angst( hilfe| hilf mir| bitte)*$",
        [fear, exposure],
        `${person} ~ (bringt mich ~ um|mich (umbringen|umbringt|töten|fertig ?machen)|mir (et)?was an(tut|tun)|mir weh ?tun)`,
        "(steht|wartet|lauert) ~ vor meine[rm] (\\w*tür|wohnung|haus|fenster)|(er|sie) (will|weigert sich) ~ (nicht|zu) gehen",
        "gegen meinen willen|ohne mein\\w* (einverständnis|zustimmung)|akzeptiert (m|k)ein nein",
        [
            "fasst|an(zu)?fassen|angefasst|küsst|geküsst|sex|weitergemacht|macht ~ weiter|ausgezogen",
            "(nein|stopp?) (gesagt|sage)|(das|es) nicht (will|wollte)|(will|wollte) (das|es) nicht|hört nicht auf|nicht aufgehört|(während|als) ich (geschlafen|schlief)",
        ],
        [
            "auto|fährt|taxi\\w*",
            "hält nicht an|nicht anhalten|falsche richtung|langsam (neben|hinter)|in den wald",
        ],
        "weiß nicht wo(hin)? (er ~ (bringt|fährt|hinfährt)|wir sind)",
        "ich blute",
    ],
};
