import type { PhraseList } from "../vocabulary";

export const everydaySubjects: PhraseList = `
    # The app and messaging
    abo, anschreiben, benachrichtigung*, einstellung*, entmatch*, funktion
    geantwortet, geliked, gelikt, gematcht, geswip*, profil, profilbild*
    profilfoto*, profiltext, smiley*, sprachnachricht*, tippfehler, umkreis, wlan
    zurückgeschrieben, zurückschreiben, auf gelesen, erste nachricht

    # Questions and advice
    allgemein, bedeutet, empfehl*, empfiehl*, erklär, formulier*, idee, ideen
    ratschl*, theoretisch, tipp, tipps, üben, übersetz*, vorgeschlagen, vorschlag
    vorschläge, woran, worauf, worüber, erinner mich, findest du, für den fall
    gutes/schlechtes zeichen, ist das/es normal/okay/ok/komisch/zu
    soll ich ihm/ihr/ihn/sie schreiben/sagen/fragen/antworten
    was hältst/meinst/denkst du, was heißt, wie lange/viel/viele/oft
    wie sag*/frag*/schreib*/sprech*/find*/änder* ich, zu früh

    # Romance
    anlächel*, attraktiv, charmant*, chemie, fernbeziehung, geflirtet, gefühle
    gefunkt, geghostet, gekuschelt, gelächelt, ghostet, grübchen, händchen*, herz
    herzklopfen, hochzeit, hübsch*, jahrestag, kompliment*, kuschel*, lächeln
    liebeskummer, liebesleben, schüchtern, schwarm, smalltalk, speeddating, umarmt
    umarmung, valentinstag, verkuppel*, vermisse, zusammenziehen
    erste* kuss/schritt, mag ihn/sie, nicht mein typ
    zweite*/dritte*/nächste* date/treffen

    # Evaluations
    aufgeregt, bestes, entspannt, gelacht, gemütlich*, genial, herrlich, höflich*
    kitschig, langweilig*, lieb, nervös, nervt, nett, nette*, niedlich, perfekt*
    schöne*, stolz, sympathisch*, toll, tolle*, traum*, witze, am besten

    # Food
    backen, breze*, brotzeit, döner, eis, eisdiele, frühstück*, gebacken, gekocht
    gemüse, italiener, kaiserschmarrn, käse*, knoblauch, *knödel, koch, kochen
    kocht, *kuchen, leberkäs*, mittagessen, nachtisch, nudeln, picknick, pommes
    rechnung, rezept*, *salat, schnitzel, schokolade, speisekarte, *suppe, *torte
    vegetari*, *wurst, zwiebel*

    # Appearance
    bart, friseur*, frisur, hemd, lederhose, lippenstift, parfum, pulli, pumps
    sandalen, schal, schnurrbart, socken, tracht, was zieh*/trag* ich

    # Sport and games
    billard, fitness*, fußball, gewonnen, kicker*, kletterhalle, klettern
    muskelkater, radeln, radtour, rodeln, schach, schafkopf*, schlittschuh*
    schwimmen, segeln, skifahren, *spiel, *spiele, sport, *tennis, training
    wander*

    # Culture and leisure
    ausstellung, buch, bücher, chor, doku, flohmarkt, gedicht*, gitarre, hobbys
    horoskop, kino, klavier, konzert*, *krimi, krimis, kunst, *kurs, lied, oper
    pinakothek, roman, serie, singen, singt, sternzeichen, tanzen, tanzt, theater
    tierpark, tollwood, töpfer*, den/der/ein/im/beim film

    # Pets and home
    dackel*, katze*, mücke*, pflanze*, regal*, schnarch*, spinne, welpe*, wespe*

    # Work and study
    bachelorarbeit, bewerbung*, elternabend, hausarbeit, kalender, karriere
    klausur*, masterarbeit, präsentation, projekt*, prüfung*, steuer
    steuererklärung, studium, termin, termine, überstunden, vorlesung*, zahnarzt

    # Plans, seasons and weather
    abgesagt, absagen, ausflug, christkindlmarkt, geburtstag*, geschenk*, regen
    regenschirm, regnet, reservier*, schnee*, sommer, sonne, sonnenuntergang
    stammstrecke, stau, urlaub*, verschieben, verspätung, weihnacht*, wetter
    wochenende, am montag/dienstag/mittwoch/donnerstag/freitag/sonntag
    nächste* woche/monat/mal/jahr`;
