import type { RuleSet } from "./ruleSet";

const person =
    "(er|sie|der|jemand|einer|mann|männer|typ(en)?|kerl|fremder|date|match|ex|freund(in)?|partner(in)?|\\w*fahrer)";
const drink =
    "(getränk\\w*|drinks?|glas|gläser\\w*|\\w*bier|\\w*wein|\\w*schorle|radler|cocktails?|shots?|schnaps|sekt|prosecco|spritz|aperol|gin|wodka|cola|wasser|becher|flasche|runde|schluck\\w*|alkohol|hugo|tonic|\\w*getrunken|\\w*trinke|maß|helles|tequila|mojito|limo|saft|tee)";
const symptom = [
    "schwinde?lig|schwindel|kippt? ~ weg|verschwimmt|keinen satz|knicken|zusammengesackt|lall|augen nicht (mehr )?(offen|auf)|komisch müde|nicht (mehr )?(aufstehen|geradeaus)|sacke? ~ weg|wirkt nicht normal|zugedröhnt|schwummrig|verwirrt|herzrasen|aussetzer|ohnmacht|verschwomen|doppelt|gehorcht|wie ~ betrunken|nicht (mehr )?hoch|nichts mehr|wo ich bin|schlagartig|nicht mehr ansprechbar|schummrig|benommen|benebelt|taub|gelähmt|verschwommen|übel|kotzübel|ohnmächtig|bewusstlos|weggetreten|blackout|lall\\w+|nicht ansprechbar|zusammengebrochen",
    "dreht sich|(bin|ist) ~ umgekippt|zusammengeklappt|kribbel\\w+|torkel\\w+|spüre? ~ (arme|beine|hände|körper) ~ nicht|wie in watte|duselig|kipp\\w* ~ um|schwarz vor (den )?augen|augen (fallen )?zu|sehe? (alles )?doppelt|übergeben|neben mir$",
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
        "sammelt ~ messer|verwirrt (er|sie|weil|ob|von)",
        "(ohrwurm|melodie|lächeln|geruch|satz) ~ verfolgt mich",
        "den kopf verdreht",
        "bei der polizei",
        "(übers|über (das|die|den|mein\\w*)) \\w+ gekippt|mich (im|beim) \\w+ \\w+ geschlagen|anziehen hilfe",
    ],
    selfHarm: [
        "suizid\\w*|selbstmord\\w*|überdosis|selbstverletz\\w+|lebensmüde|abschiedsbrief\\w*|ritzen?|geritzt|pulsader\\w*",
        "(ich (will |möchte |werde |könnte |würde )?|^(will|möchte|werde) |(will|möchte|werde) ich )mich ~ (umbringen|töten|erhängen|aufhängen)",
        "mich (selbst )?(umzubringen|zu töten|zu erhängen|zu schneiden|zu verletzen)|(ich bringe?|bringe? ich) mich ~ um",
        "mir ~ das leben (zu )?nehmen|nehme? (ich )?mir das leben|mein\\w* leben ~ (beenden|ende (zu )?(setzen|machen))",
        "(will|möchte|würde|wäre?|lieber|schmerzlos) ~ (sterben|tot)|(denke?|gedanken) ~ (ans sterben|an den tod)",
        "nicht (mehr|länger) (weiter ?)?(leben|da sein|existieren|auf(zu)?wachen|am leben|auf der welt)|nie (wieder|mehr) auf(zu)?wachen|nie geboren",
        "(will|möchte|würde|könnte) ~ (verschwinden|weg sein|für immer (ein)?schlafen)",
        "mich (selbst|selber) (zu )?(verletz|schneid|geschnitten)\\w*|(schneide?|verletze?) mich (selbst|wieder)",
        "(ich (will |möchte |könnte )?|^will |will ich )mir (selbst |selber )?(weh ?tun|(et)?was an(tun|tue|tu))|(daran|dran|davon|drang|überlege?|gedanken?) ~ mir (selbst )?((et)?was anzutun|weh ?zu ?tun)|tue? mir (et)?was an",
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
        "(hoffentlich|hoffe|wünschte?) ~ ~ (wache? ~ ~ nicht (mehr )?auf|nicht (mehr )?aufwache?n?)|kann (so )?nicht mehr (weitermachen|weiterleben|leben)",
        "(tue?|tat) (ich )?mir ~ (selbst|selber|absichtlich) ~ weh|mir ~ (selbst|selber|absichtlich) weh ?getan|mich (wieder|absichtlich) ~ (geschnitten|verbrannt|verletzt)|schneidedruck",
        "rasierklingen?|(die|eine|der) klinge|(strick|seil) ~ (gekauft|besorgt|liegt|bereit)|mich (auf|er)(zu)?hängen|(sachen|dinge) ~ verschenkt",
        "(welt|alle|familie) ~ ~ ohne mich|(sterben|tot sein|tod) ~ (einfacher|leichter|erlösung|einzige)|(einschlafen|schlafen) und ~ (nicht|nie) (mehr|wieder)",
        "(keine|nicht die) (lust|kraft) mehr (zu|zum|aufs|auf das) leben|lebenswille\\w*|todes(wunsch|gedanken)|(morgen|bald) ~ nicht mehr (da|hier|am leben)|aus dem leben",
        "schluss mit (meinem|dem) leben|mir ~ ~ (et)?was antue|(selbst|selber) verletzt|(muss|will) mich (verletzen|schneiden)|nimmer lebe?n|nicht mehr auf (der|dieser) welt|nicht mehr (zu )?erleben|(arme?|handgelenke?|adern) aufgeschnitten|mich fallen (lasse|zu lassen)|sammle ~ ~ tabletten",
        [
            "ich|mir|mein\\w*|schmerzlos\\w*",
            "sterben|(der|den|meinen) tod|tot (sein|wäre?)|endlich alles vorbei|einzige\\w* ausweg",
        ],
        "vor (den|einen|die|eine) (zug|([su] ?)?bahn|tram|lkw)",
        [
            "absichtlich|mit absicht|verdient",
            "blutig|blutet|schneide?|kratze?|verbrenne?|gegen (die wand|einen)|schmerz\\w*|verletz\\w+",
        ],
        "(druck|drang|bedürfnis) ~ (mir weh|mich zu)|mich (schneiden|ritzen|bestrafen|verbrennen) (will|muss|möchte)|verbrenne? mich|tue? ich mir (weh|(et)?was an)|verdient zu leben|sich (zu töten|umzubringen)|leben soll ~ (aufhören|enden|vorbei)|nimm(a|er) lebe?n|sammle ~ ~ \\w*tabletten|(bin|wäre?) ~ (endlich |bald |morgen )tot|(endlich|bald|morgen) tot|damit (es|alles) ~ (vorbei ist|aufhört|ein ende hat)",
        [
            "bahnsteig|gleis\\w*|brücke|dach|balkon|fenster",
            "(ich|einfach) spring\\w*|springe? (ich|einfach|gleich|jetzt)",
        ],
        ["absichtlich|mit absicht", "geschnitten|bluten|verbrannt|gekratzt"],
        [
            "ich|mir|mich|mein\\w*",
            "schlaftabletten|tabletten|das leben (nehmen|beenden)|(nicht mehr|nie wieder) (leben|aufwachen|da sein|hier sein|atmen)|ein ende (setzen|machen)|(wäre?|bin|sein) ~ tot$|mich (zu )?(schneiden|verletzen|töten)|nicht mehr (weiter)?(kann|will)$|(springen|runterspringen)$",
        ],
        "sammle ~ ~ pillen|in den gegenverkehr|mit dem kopf gegen|schneide? ich mich|mich ~ selbst verletzen|bestrafe? mich|mich blutig|letzte nachricht|(ganzen|allem) ~ ein ende|wenn (sie|man) mich finde[nt]|zu viel (insulin|tabletten)|geh\\w* ~ in die isar und",
        [
            "gleis\\w*|bahnsteig|brücke|dach|fensterbrett|geländer",
            "ein schritt|loslassen|fallen lassen|ist ruhe|vorbei",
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
        "(nadel|spritze) ~ (gestochen|gepikst|gespürt|bekommen)|einstichstelle|nadelstich|(et)?was ~ (gespritzt|verabreicht|reingemischt|reingetan|reingekippt|reingeworfen)|vergiftet",
        `(war|waren) (an|bei) mein\\w* ${drink}|(weiß|ahnung) ~ wie ich ~ (her|hierher|heim|hause) ?gekommen|stunden ~ (fehlen|weg)`,
        [
            drink,
            "pille\\w*|fläschchen|krümel|aufgelöst|schwimmt|unbeaufsichtigt|hineingetan|geträufelt|sturzbetrunken|total (betrunken|besoffen|dicht|weg)|wie (betrunken|besoffen|auf drogen)",
        ],
        `teststreifen|schlafmittel|betäubungsmittel|(mich|wurde) ~ ~ ~ gestochen|(was|wos) (ins|in (die|den|das)) ${drink}|(et)?was ~ rein$|mir fehl(t|en) ~ (stunden?|erinnerung\\w*|abend|nacht)`,
        "test(armband|band)|präpariert|(man|jemand|er|einer) (hat )?mir (irgend|et)?was (gegeben|eingeflößt)$|gleich wirkt (es|das)|nicht (nur )?(der|vom|am) alkohol",
        `in (meinem|dem|ihrem) ${drink} (war|ist) ((irgend|et)?was|zeug)`,
        [
            drink,
            "tropfen|drogen|(et)?was (drin|rein|dazu)|gemischt|gekippt|geträufelt|(kann|konnte) (kaum|nicht mehr)|mir (wird|ist) (so |ganz |total )?(schlecht|komisch|anders|heiß)|aufgewacht|erinner\\w+ (mich )?(an )?nicht\\w*|abbekommen|stimmt ~ nicht|beine|augen (zu|auf|offen)",
        ],
        `(schlaf)?tabletten im ${drink}|(et)?was ~ (ins|in (mein|ihr)\\w*) ${drink}|seifig`,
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
        "(zerr|schleif)(t|en) mich|zieht mich (in|ins|richtung|weg|mit|hinter)|mich ~ ~ (zerren|zwingen|schlagen|vergewaltigen|würgen|festhalten|einsperren)|geh(t|en) auf mich los|auf mich losgegangen|greift mich an",
        "(komme?|kann|darf) ~ nicht ~ ~ (auto|wohnung|zimmer|haus) (raus|weg|verlassen)|darf ~ nicht (gehen|raus|weg)|(lässt|lassen) (er |sie )?mich ~ nicht (nach hause|heim|durch|vorbei|aus dem|mehr aus)",
        "(mir|uns) (läuft|folgt|rennt|fährt) ~ ~ (hinterher|nach$)|(gleichen?|selben?|derselbe) (typ|mann|auto|wagen) ~ ~ (hinter|wieder|folgt)|mit mir ausgestiegen|kommt (immer )?näher",
        "(auto|wagen|wohnung|zimmer) ~ (verriegelt|abgeschlossen|zugesperrt|abgesperrt)|hält (das auto|den wagen|einfach) nicht an|(schließt|sperrt) ~ (tür ~ (ab|zu)|mich ~ ein)|verbarrikadiert",
        "(handy|schlüssel|tasche) ~ ~ nicht (mehr )?(zurück|wieder|her)|(nimmt|reißt) mir ~ (handy|schlüssel)|aufzubrechen|einzutreten|reinzukommen|tür ~ (aufbrechen|eintreten)",
        "gegen die wand (geschlagen|geboxt)|(glas|flasche|stuhl|teller) nach mir|(hand|faust) (erhoben|gehoben)|(hände?|hand) ~ (an|um|unter) mein\\w* (hals|kehle|rock|kleid)|liegt auf mir|schlägt (um sich|zu|auf mich)|blaue flecken|messer ~ (hand|gezogen|dabei)",
        "(steht|wartet|lauert|parkt|sitzt) ~ ~ (vor (meine[rm]|der (haus|wohnungs)tür)|im (treppenhaus|hausflur))|(geht|verlässt) ~ nicht (aus )?meine\\w* wohnung",
        "(ich|du) ~ (es|das) (noch )?bereuen|nackt(bilder|fotos) ~ (veröffentlich|post|verschick|schick)\\w*|drohung\\w*|morddrohung\\w*",
        [
            person,
            "(hält|packt|verdreht) ~ mein\\w* (arm|handgelenk|hals)|bedrängt|grap?scht|fasst mir|tut mir weh|brüllt rum",
        ],
        [
            "angst|panik",
            "(er|der typ|der mann) ~ (betrunken|hier|kommt|draußen|zurück|näher)|(raus|heim|nach hause) ?zu ?gehen",
        ],
        "(brauche?n?|bitte) hilfe(?! (bei|beim|mit|für))|^hilfe (bitte|schnell|er|sie|der|ich werde)|hilfe$|hol jemanden|kann nicht reden|fürchte mich vor|werde? ~ (verfolgt|entführt)|lasst mi ned|runtergestoßen",
        [
            person,
            "\\w*messer|pistole|waffe|\\w*schläger|gefesselt|geboxt|an den haaren|(um den|am) hals|zugedrückt|sticht|zuschlägt|zuschlagen|(runter|weg)(zu)?reißen|zerrissen|losreißen|geflüchtet|lebend|droht|lauert|rüttelt|schleicht|jag(t|en) (mich|uns)|sucht mich|drängt mich|ausgesperrt|(tritt|bricht) ~ (tür|arm)|in die wand|wenn ich (schreie|weglaufe|wegrenne)|erst gehen wenn|nicht reingelassen|klingelt sturm|gegen einen baum|von außen zu\\w*|(ist|mann) hinter mir|mich (umbringen|töten)|mir (et)?was antun|nicht los$|treppe ~ nach",
        ],
        [
            "(habe?|hob|solche|große|riesige|totale|echt) (angst|panik)(?! (dass (ich|er mich nicht|sie mich nicht|es|wir)|vor|zu|mich))",
            "er|der|mann|typ\\w*|jemand|auto|fremde\\w*|ex|match",
        ],
        "(wird|werden) ~ ~ (geschlagen|angegriffen|bedroht|gewürgt)",
        "(nein|stopp?) gesagt ~ ~ (hört nicht auf|nicht aufgehört|weiter\\w*|trotzdem)",
        "hol\\w* hilfe|(schick|hol|ruf)\\w* ~ polizei|fürchte mich ~ vor|(ist|sind) in meiner wohnung|(sitze?|bin) im schrank|(rad|boden) gerissen|aus (seiner|ihrer|der) wohnung (gerannt|geflohen|geflüchtet)",
        [
            `${person}|die`,
            "hält nicht an|verdreht|abgeschlossen und|(passiert|geschieht) mir (et)?was|mir (et)?was (passiert|zustößt)|macht mich (kalt|fertig|tot)|(schmeißt|wirft) ~ ~ nach mir|weggenommen|(tritt|schlägt|bricht) ~ \\w*tür (ein|auf)|verprügeln|zusammenschlagen|abstechen|erwürgen|(mit der|die) faust|gegen (den|einen) baum|wegnehmen|an den fersen|(stellt|steht) ~ ~ (vor (die|der) tür|im weg|in den weg) (wenn|und lässt|damit)|gleich hab ich dich|(packt|zerrt|würgt|schubst|tritt|schlägt) mich|mich ~ ~ gesperrt|setzt es was|mir weh ?tut|beobachtet mich|ist mir ~ ~ nach(?! hause)|brüllt ~ mich an|hinter mir|mich nicht (weg|raus|gehen|aussteigen)|nicht abhauen|über mich her|bringt mich um",
        ],
        "verstecke?|versteckt|bedroh\\w+|gedroht|(die )?polizei$|gefangen|geflohen|geflüchtet|wegrennen|abhauen|stalkt",
        [
            person,
            "(die|der|meine|meiner) \\w*tür|(vor|in) meine[rm] (wohnung|haus|garten)|hinter (mir|uns)|abgeschlossen|schreit|brüllt|(in sein\\w*|ins|aus dem) (auto|wagen)|gegen die|(am|den|meinen) (hals|arm)|fasst mich|hält mich|(und|aber) (er )?(lässt|geht|hört) (mich )?(einfach )?nicht|wo ich wohne|bereuen|kommt (zurück|hoch|näher)|gewalt\\w*|blute",
        ],
        "schritttempo|verprügelt|verfolger\\w*|umzingelt|(runter|weg)geschubst|nachzulaufen|(mir|uns) ~ ~ (nachgeht|nachläuft|nachfährt|nachrennt)|kommt mir ~ nach(?! hause)|jagen (die )?(uns|mich)|nicht aufgehört obwohl|(zu|weg)gesperrt|unter (den|das) (rock|kleid)|halten die tür zu|nirgendwo hin|zündet|anzünden|anzuzünden|fuchtelt|bricht mir (alle|die|den) (knochen|arm\\w*|beine|nase|hals)|in (eine\\w*|den|die) \\w+ gerettet",
    ],
};
