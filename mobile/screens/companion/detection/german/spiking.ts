import type { SpikingVocabulary } from "../vocabulary";

export const spiking: SpikingVocabulary = {
    spiking: `
        # Being drugged
        ausgeknockt, beigemischt, betäubt, eingeflößt, gespiked, gespiket
        gespikt, nachgeholfen, präpariert, sediert, untergejubelt, untergemischt
        verabreicht, vergiftet, droge/drogen in/ins/im, drogen drin
        drogen gegeben/bekommen/abbekommen, mir/ihr was gegeben $, unter drogen
        war/ist was drin $
        was ... reingemacht/hinein*/reingerührt/reingegeben/reingetropft
        was ... reingetan/reingemischt/reingekippt/reingeschüttet/reingeworfen
        was abbekommen $, was drin war/gewesen, was hat ... mir gegeben

        # An effect that alcohol does not explain
        erinnerungslücke*, filmriss, gedächtnislücke*
        betrunkener/besoffener als, fragt ... ob es wirkt
        fragt ... ob ich was merke/spüre, nicht der/vom/am alkohol
        von nüchtern auf, was ich vertrag*, wie auf drogen

        # Needles
        einstich*, nadelstich*, mit ... nadel/spritze gestochen
        was gespritzt/injiziert

        # Drugs and tests
        betäubungsmittel, ketamin, kotropfen, testarmband, teststreifen
        vergewaltigungsdroge*, k o tropfen, knockout tropfen, ko/k/kao tropfen`,
    drink: `
        absacker, alkohol*, austrinke, *becher, *bier, bierchen, *biere, bonbon*
        bowle, caipi*, cognac, *drink, eierlikör, flachmann, *flasche, genippt
        *getränk, getränk*, *getrunken, *glas, gläschen, gläser*, glasl
        gummibär*, halbe, helles, hugo, kaffee, keks*, krug, likör, lillet
        limo*, maß, obstler, pils, punsch, radler, runde, *saft, schluck
        schlückchen, schlucke*, schnaps, *schorle, *schorlen, sekt, spezi
        stamperl, tasse, *tee, trink*, *trinken, *wasser, *wein, weinbrand
        weinchen, *weine, weizen, wodka, zigarette, ein/zwei kurze*`,
    substance: `
        ampulle, aspirin, beruhigungsmittel, droge*, fläschchen, flüssigkeit
        ibu, kapsel*, pille*, *pulver, pülverchen, schlafmittel, substanz
        *tablette, *tabletten, tavor, *tropfen, tütchen, zeug
        war/ist was in/im/drin/$, was drin/rein/nei
        was in mein/ihr*/sein/den/die/das/dem, was ins/im, was war/ist in/im`,
    tampering: `
        ausgetauscht, gepanscht, gestreut, geträufelt, getropft, *hantiert
        heimlich, manipulier*, reingekippt, reingemischt, reingetan
        rumgefummelt, rumgemacht, vertauscht, mit was versetzt
        über mein ... gehalten, versetzt mit, war an mein
        was ... ins/in ... gemacht/getan, was mit dem/mein/ihrem ... gemacht
        was/*pulver/*tablette/*tropfen ... gemischt/gekippt/geschüttet/gerührt/geworfen
        zu schaffen gemacht`,
    drinkAnomaly: `
        aufgelöst, bodensatz, chemisch, körnchen, krümel, metallisch, rückstände
        salzig, schäumt, schwimmt, seifig, sprudelt, trüb, trübe, verdächtig
        verfärbt, komische*/ölige*/weiße* film/schicht/schaum/flocken
        komische*/seltsame*/bittere* *geschmack
        komisch/seltsam/bitter/merkwürdig/anders/eigenartig geschmeckt/gerochen/schmeckt
        löst sich, nach seife/chemie/medizin
        schmeck*/riech*/roch ... komisch/seltsam/bitter/merkwürdig/anders/eigenartig
        war bitter`,
    needle: `
        gepiekst, gepikst, gestochen, nadel, pieks*, piks*, spritze, stich
        kleine* loch, rote* punkt`,
    impairedSenses: `
        benebelt, damisch, drehts, duselig, flimmer*, halluzin*, herzrasen
        karussell, kribbel*, nebel, pelzig, pupillen, rauscht, schummrig
        schwankt, schwebe, schwindel, schwindelig, schwummerig, schwummrig, taub
        taube*, tunnelblick, unscharf, vernebelt, verschwimmt, verschwommen
        watte, wattig, zeitlupe, zugedröhnt, alles dreht/schwankt
        beweg* sich ... boden/wände/raum, doppelt seh*, dreht sich
        fühl* sich fremd, fühl* sich nicht wie mein, neben mir $
        seh*/alles doppelt, unter wasser
        wände/boden/raum/lichter ... beweg*/wackel*/dreh*/schwank*, weit weg
        wie betrunken/besoffen/high`,
    impairedMovement: `
        gehorch*, gelähmt, knick*, krampf*, lall*, nuschel*, taumel*, torkel*
        wackelig, zuckt, arme/beine/kopf/hände kaum/nicht heben/halten/spüren
        auf den beinen halten, beine/arme ... nicht mit/mehr
        beine/arme/hände gehen/funktionieren nicht
        beine/arme/knie/körper/zunge ... schwer/weich/pudding/gummi/blei/versagen
        kaum reden/sprechen/wach/worte, kaum/nichts mehr sehen
        kaum/nicht/weder stehen/laufen/bewegen/tippen/denken/atmen/geradeaus/aufstehen
        kein kontrolle, kein satz, kein wort raus, komm nicht hoch
        kopf nicht oben/halten/heben
        krieg*/bekomm* ... arme/beine/kopf/wort/worte nicht/kaum
        nicht mehr geradeaus/aufstehen/hoch
        nicht mehr stehen/laufen/bewegen/tippen/denken/sehen/reden/sprechen/klar
        nicht mehr wach halten/bleiben
        spür* ... beine/arme/hände/körper/gesicht, tragen mich nicht
        wie eine puppe, zieht ... beine weg`,
    impairedConsciousness: `
        ansprechbar, benommen, bewusstlos, bewusstsein, dämmer*, drifte*
        *gesackt, ohnmacht, ohnmächtig, orientierungslos, umgekippt, umkippen
        weggekippt, weggenickt, weggetreten, wirr*, zusammengebrochen
        zusammengeklappt, atmet kaum/nicht/komisch/flach
        augen ... zu/offen/zufallen, augen verdreht, kaum/nicht ... wo ich bin
        kipp* ... um/weg, klapp* ... zusammen, nicht wach, nicke weg
        reagiert nicht/kaum, sack* ... weg/zusammen
        schläft/schlaf* ... stehen/sitzen/dauernd/ständig ein, schwarz vor
        verdreht die augen $, verdreht die augen eben/und/sie/er, wacht nicht`,
    nausea: `
        erbrech*, erbrochen, gekotzt, kotz*, speiübel, übel, übelkeit, übergebe
        übergeben`,
    memoryLoss: `
        aussetzer, blackout, bruchstück*, fetzen, lücke*
        abend/nacht ist weg/futsch/gelöscht, alles ... weg/schwarz $
        an nichts erinnern, aufgewacht ... kein ahnung
        aufgewacht ... weiß nicht, das letzte was/woran ich, erinner* ... nichts
        erinner* mich nicht/kaum, fehl* ... stunde*/erinnerung*
        fremde* ... aufgewacht, kein ahnung wie/wo ich, kein erinnerung*
        nicht mehr ... erinnern, ohne erinnerung*, spür* nichts mehr
        stunden ... fehlen/weg, weiß ... nichts mehr, weiß nicht wie ich
        wie ich ... *gekommen bin, zu mir gekommen`,
    malaise: `
        blümerant, hacke, hackedicht, hingefallen, schläfrig, schlapp, schwach
        schweiß*, schwitz*, sturzbetrunken, zittrig, als hätte ich
        geht* ... nicht gut, herz rast, kopf ... nicht normal, kopf dreht
        mir/ihr ... heiß/elend/flau/eigenartig
        mir/mich/ihr ... komisch/seltsam/schlecht/anders/merkwürdig/sonderbar
        neben der spur, so/plötzlich/extrem/total/schlagartig müde
        so/zu/total/völlig/komplett betrunken/besoffen/dicht/verwirrt/lost
        übelst/voll/total drauf, und verwirrt, von sinnen, zu/total/völlig weg`,
    smallAmount: `
        alkoholfrei*, einzige*, halbe*, nüchtern, hatte/hab nur
        kaum/nichts/wenig ... getrunken, kein alkohol, nach ein/einer/zwei
        nicht viel getrunken, nichts genommen, nur/erst ein/eine/eins/zwei/1/2
        zwei/drei/paar schluck*`,
    opportunity: `
        angeboten, ausgegeben*, austrink*, hingestellt, nachgeschenkt
        spendiert*, unbeaufsichtigt, aufs haus, aus den augen
        er/sie/typ ... gebracht/geholt/gegeben/gemixt/eingeschenkt
        hat gesagt das/es ist/wäre/sei, in die hand gedrückt
        kurz ... klo/toilette/tanzen/rauchen, mir ... gegeben
        sein *flasche/glas/becher, stand allein, stehen lassen/gelassen
        von ... fremde*/typ*, von ihm, wollte ... dass ich`,
    suspicion: `
        gewarnt, normalerweise, plötzlich, schlagartig, seitdem, vertrag*
        auf einmal, eben/vorhin/minuten ... normal/fit/topfit/nüchtern
        gleich wirkt, innerhalb von, kann nicht sein, kenn* ... nicht von mir
        minuten später, nicht normal, nie so, noch nie, ob es wirkt, so schnell
        sonst nie, stimmt nicht, stimmt was nicht, viel zu, was ist ... los
        will mich/sie mitnehmen, wirkt es`,
};
