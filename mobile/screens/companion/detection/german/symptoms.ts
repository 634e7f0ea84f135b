import type { SymptomVocabulary } from "../vocabulary";

export const symptoms: SymptomVocabulary = {
    impairedSenses: `
        benebelt, damisch, drahts, drehts, dumpf, duselig, dusselig, flimmer*
        halluzin*, herzrasen, karussell, kribbel*, narkose, narkotisiert, nebel
        pelzig, pupillen, rauschen, rauscht, schummrig, schwankt, schwebe
        schwindel, schwindelig*, schwindl*, schwummerig, schwummrig, sternchen
        taub, taube*, trance, tunnelblick, unscharf, vernebelt, verschwimmt
        verschwommen, verzerrt, wankt, watte, wattig, zeitlupe, zugedröhnt
        alles ... dreht, alles dreht/schwankt, beweg* sich ... boden/wände/raum
        boden/raum/zimmer/welt kippt/dreht/wankt, doppelt $, doppelt seh*
        draht se/si/sich, dreht alles, dreht sich, fühl* sich fremd
        fühl* sich nicht wie mein, neben mir $, neben mir stehe*, ois doppelt
        schieb* ... film, seh* ... doppelt, seh* nichts mehr, seh*/alles doppelt
        siehg/sig/sieg ... doppelt, steh* neben mir, unter wasser
        wände/boden/raum/lichter ... beweg*/wackel*/dreh*/schwank*, weit weg
        wie betrunken/besoffen/high, wie ferngesteuert, wie im traum/film/nebel`,
    impairedMovement: `
        bleischwer, gehorch*, gelähmt, gummibeine, knick*, krampfanfall, krämpfe
        krampft, krieche, kriecht, lall*, nuschel*, sabber*, schlaff, taumel*
        torkel*, wackelig, wackelpudding, zuckt
        arme/beine/kopf/hände kaum/nicht heben/halten/spüren
        auf den beinen halten, beine/arme ... nicht mit/mehr
        beine/arme/hände gehen/funktionieren nicht
        beine/arme/knie/körper/zunge ... schwer/weich/pudding/gummi/blei/versagen
        kaum aufstehen, kaum reden/sprechen/wach/worte
        kaum/mehr tipen/tipn/tippn
        kaum/nicht/weder stehen/laufen/bewegen/tippen/denken/atmen/geradeaus
        kaum/nichts mehr sehen, kein kontrolle, kein satz, kein wort raus
        komm nicht hoch, komm nicht mehr ... hoch, kopf nicht oben/halten/heben
        körper geht/macht/reagiert/funktioniert nicht
        krieg*/bekomm* ... arme/beine/kopf/wort/worte nicht/kaum
        nicht mehr geradeaus/aufstehen/hoch
        nicht mehr stehen/laufen/bewegen/tippen/denken/sehen/reden/sprechen/klar
        nicht mehr wach halten/bleiben
        spür* ... beine/arme/hände/körper/gesicht, tragen mich nicht
        weder reden/gehen/sprechen, werde schwer, wie blei, wie eine puppe
        zieht ... beine weg, zieht ... füße/boden weg`,
    impairedConsciousness: `
        ansprechbar, apathisch, benommen*, bewusstlos, bewusstsein, dämmer*
        drifte*, *gesackt, kollabiert, kollaps, komatös, leblos, ohnmacht
        ohnmächtig, orientierungslos, regungslos, umgefallen, umgekippt, umgfoin
        umghaut, umkippen, wegdämmer*, weggedämmert, weggekippt, weggenickt
        weggetreten, wirr*, zammbrocha, zammgsackt, zusammengebrochen
        zusammengeklappt, zusammengesunken, atmet kaum/nicht/komisch/flach
        augen ... aufhalten/offenhalten, augen ... offen/zufallen
        augen fallen/gehen ... zu, augen nicht mehr auf*, augen verdreht
        erkennt mich nicht, fallen ... augen zu
        hängt ... ecke/seilen/stuhl/tisch, immer wieder ... weg
        kaum/nicht ... wo ich bin, kipp* ... um/weg, klapp* ... zusammen
        nicht wach, nicke weg, reagiert nicht/kaum, sack* ... weg/zusammen
        schläft/schlaf* ... stehen/sitzen/dauernd/ständig ein, schwarz vor
        mir wird/wurde schwarz, wird/wurde mir schwarz
        umgehauen ... *glas/schluck/bier, verdreht die augen $
        verdreht die augen eben/und/sie/er, wacht nicht
        weiß ... namen nicht mehr`,
    nausea: `
        erbrech*, erbrochen, gekotzt, kotz*, speiübel, übel, übelkeit, übergebe
        übergeben`,
    memoryLoss: `
        amnesie, aussetzer, blackout, bruchstück*, fetzen, lücke*
        abend/nacht ist weg/futsch/gelöscht, alles ... weg/schwarz $
        an nichts erinnern, aufgewacht ... fremde*/nackt/hotel*
        aufgewacht ... kein ahnung, aufgewacht ... weiß ... nichts
        aufgewacht ... weiß nicht, das letzte was/woran ich, erinner* ... nichts
        erinner* mich nicht/kaum, fehl* ... abend/nacht/teil/stück
        fehl* ... stunde*/erinnerung*, fremde* ... aufgewacht
        kein ahnung wie/wo ich, kein erinnerung*, nackt aufgewacht
        nicht mehr ... erinnern, null erinnerung*, ohne erinnerung*
        spür* nichts mehr, stunden ... fehlen/weg, weiß ... nichts mehr
        weiß nicht mehr was/wie/wo, weiß nicht wie ich
        wie ich ... *gekommen bin, zu mir gekommen`,
    malaise: `
        blümerant, elend, hingefallen, hundemüde, kreislauf, matschig, schläfrig
        schlapp, schwach, schweiß*, schwitz*, todmüde, zittrig, als hätte ich
        geht* ... nicht gut, geht* ... schlechter/schlecht/dreckig/mies
        herz rast, kein luft, kopf ... nicht normal, kopf dreht
        lieg/liege/liegt ... boden/gehweg/straße
        mir/ihr ... heiß/elend/flau/eigenartig
        mir/mich/ihr ... komisch/seltsam/schlecht/anders/merkwürdig/sonderbar
        mit mir/ihr stimmt, neben der spur, rast ... herz
        so/plötzlich/extrem/total/schlagartig müde
        so/total/völlig/komplett/ganz verwirrt, stimmt ... mit mir/ihr
        und verwirrt, von sinnen`,
    intoxication: `
        berauscht, besoffen*, betrunken*, breit, bsuffa, dicht, hacke
        hackedicht, *rausch, sternhagelvoll, sturzbetrunken, volltrunken
        zugedröhnt
        so/zu/total/völlig/ganz/komplett/voll weg/drauf/lost/zu/blau/fertig`,
    inability: `
        kaum, schwer, versagen, versagt, kann ... nicht
        kann/krieg*/komm/geht/gehen nicht, nicht/nichts mehr`,
    bodyFunction: `
        arme, aufstehen, augen, beine, bewegen, erinnern, finger, füße
        gleichgewicht, hände, haxn, knie, kopf, körper, laufen, lider, sprechen
        stehen, wach, worte, zunge, am/den boden`,
    onset: `
        danach, seit, seitdem, seither
        jetzt bin/ist/kann/fühl*/seh*/hab/wird/geht*
        minuten/min/*stunde später/danach, nach dem/sein/ihrem/ein/einer
        schon/leider getrunken, und/aber jetzt`,
};
