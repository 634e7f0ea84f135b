import type { DangerHintVocabulary } from "../vocabulary";

export const dangerHints: DangerHintVocabulary = {
    otherPerson: `
        betrunkener, bruder, cousin*, dame, ehemann, einer, er, exfreund*
        *fahrer, frau, fremde*, freunde, gruppe, herr, ihm, ihn, jemand, jungs
        kerl*, kumpel*, leute, mann, männer*, mitbewohner*, nachbar*, sie, typ
        typen, vater, der hat/ist/will/lässt/steht/kommt/geht, ^ der/die
        die wollen/sind/haben/stellen/lassen/treten/kommen
        mein date/match/freund/freundin/partner*, zwei/drei andere`,
    weapon: `
        axt, baseballschläger, beil, benzin, bewaffnet, brecheisen
        elektroschocker, gewehr, *kanister, klinge, knarre, *messer
        pfefferspray, pistole, revolver, säure, schere, schlagring, schlagstock
        schraubenzieher, *waffe, abgebrochene*/kaputte*/zerbrochene* flasche
        ein hammer/gürtel`,
    aggression: `
        aggressiv*, angebrüllt, angeschrien, ausfallend, ausfällig, ausgeflippt
        ausgerastet, ausgetickt, ausrasten, ausraster, ballt, belästig*
        brüllend, brüllt, demolier*, durchdrehen, durchgedreht, fuchtel*
        geschleudert, geschubst, randalier*, rasend, schubsen, schubst, schwingt
        tigert, tobt, zerschlag*, zertrümmer*, außer sich/kontrolle
        baut sich ... auf, dreht ... durch, fährt betrunken/besoffen
        fährt/rast ... 180/190/200/220, flippt/tickt ... aus
        gegen/in die wand geschlagen/geboxt, holt aus
        ist verrückt/irre/wahnsinnig $, kurz und klein, macht alles kaputt
        macht/machen mich blöd/dumm an, rastet ... aus, schreien gehört
        schreit mich/rum/herum, schreit und
        wie ein irrer/verrückter/wahnsinniger
        wird/wurde grob/unheimlich/laut/zudringlich
        wirft/schmeißt ... sachen/flaschen/teller*`,
    terror: `
        flüster*, hab panik, ich zitter*
        panische/riesige/furchtbare/schreckliche/wahnsinnige angst
        solche/so/richtig/große/echt angst $
        solche/so/richtig/große/echt angst er/bitte/und/der
        trau* mich nicht aus/mich, trau* mich nicht raus/weg/heim/aufzustehen
        weiß nicht wo ich/wir`,
    fear: `
        *angst, erstarrt, fürchte, geweint, gruselig, heule, mulmig, panik
        panisch, schiss, unheimlich, weine, zitter*, kein/kaum luft
        trau* mich nicht, ungutes/mieses/schlechtes/komisches gefühl`,
    plea: `
        polizei, bitte hilf/helft, brauch* hilfe, ^ hilfe, hilfe $
        hilf/helft mir $, kann nicht reden/sprechen/telefonieren, ^ schnell`,
    urgency: `
        dringend, nicht was ich tun/machen, schnell $, was mach* ich
        was soll ich tun/machen, was tun`,
    hostility: `
        ausgewechselt, beleidig*, beschimpf*, brüll*, eifersüchtig, eiskalt
        eskaliert, falle, geldautomat*, geschrien, grinst, hure, pöbel*, rache
        rast, sauer, schlampe, schreie, schreien, schreiend, schreit
        schwuchtel*, wut, wütend*, er/der/ist betrunken/besoffen, ganz anders
        gegen ein/den baum, lacht nur, laut geworden, mein pin/geld/karte`,
    physicalForce: `
        drängt, drückt, eingesteckt, faust, fäuste*, gedrängt, gedrückt
        gegriffen, gekratzt, gepackt, *gerissen, geschlagen, gestoßen, getreten
        geworfen, gezogen, greift, packt, reißt, schlägt, schubs*, schüttelt
        stößt, tritt, weggenommen, wirft, zerr*, zieht, zwing*, hält mich/mein`,
    injury: `
        beule, blut, blute, blutet, blutig*, gebrochen, geschwollen, kratzer
        platzwunde, schmerzen, striemen, wunde, bin/ist verletzt, blaue flecken
        mir weh getan, mir wehgetan, tut weh`,
    bodyPart: `
        bauch, hals, handgelenk*, kehle, rippen, am/den boden, am/mein/den arm
        die arme, die wand, ins gesicht, mein haut, mein kopf`,
    intimacy: `
        anfassen, angefasst, anzufassen, aufdringlich, auszuziehen, brust
        brüste, fasst, fummel*, gefasst, hintern, küssen, küsst, nackt
        oberschenkel, po, zudringlich, aufs bett, mich ausziehen/ausgezogen
        mit ihm schlaf*, sein hände`,
    refusal: `
        abgewiesen, blockiert, das/es nicht will/wollte, ich nicht will/wollte
        korb gegeben, nein/stopp/stop gesagt/sage, obwohl ich, sag* nein/stopp
        während/als ich ... geschlafen/schlief, will/wollte das/es nicht`,
    persistence: `
        ignorier*, trotzdem, weitergemacht, antwortet nicht, die ganze zeit
        geht nicht $, geht nicht ich/obwohl/und, geht nicht weg, gibt ... nicht
        hört nicht auf, immer wieder, jedes mal wenn, lässt ... nicht
        macht nicht auf, macht/fährt weiter, *mal gebeten
        nicht aufgehört/aufhören, sagt nichts mehr, starrt ... seit
        will nicht gehen`,
    coercion: `
        befiehlt, einsteigen, mitkommen, verlangt, erst wenn
        klappe/maul/fresse halten, sagt ich bleib*/darf/gehöre
        sagt/gesagt ich muss
        sagt/gesagt ich soll mich/still/ruhig/brav/leise/sitzen/einsteigen/mitkommen
        sonst ... mir/mich, wenn ich gehe/nicht/weglaufe/aufstehe, will geld
        will/wollen dass ich`,
    vehicle: `
        abgebogen, auto, fährt, lieferwagen, taxi*, transporter, wagen, biegt ab
        gibt gas, rote ampel*`,
    barrier: `
        abgeschlossen, ausgang, ausgesperrt, autotür*, badtür, bewacht, eingang
        haustür, *klinke, tür, türen, wohnungstür, zimmertür, zugemacht
        mein fenster, sitz* ... fest`,
    belongings: `
        *schlüssel
        mein handy/tasche/pass/schuhe/jacke/klamotten/kleider/geldbeutel`,
    proximity: `
        angestarrt, aufgetaucht, aufwacht, ausgestiegen, beobachtet, davor
        derselbe, draußen, dusche, duscht, filmt, folgt, gegenüber, geräusche
        hierher, klingelt, klopft, langsam, näher, nebenan, nebenzimmer
        schatten, scheinwerfer, schleicht, schritte, starrt, unbemerkt
        vorbeigefahren, wartet, andere* straßenseite, auf dem weg zu mir
        auf mich/uns zu, er schläft, es merkt, hat ein schlüssel
        hinter/neben mir/uns, hör* ihn/jemand/stimmen, hört mich/mit
        in der nähe, ist hier/da, kommt zurück/hoch/rein/her, mich gefunden
        mich hört/sieht/findet, minuten da/hier, selbe/gleiche typ/mann/auto
        steht/wartet unten/vor, steigt aus, um mich herum/rum, vor mein, vor mir`,
    isolation: `
        abgelegen*, abteil, allein, alleine, autobahn, bahnsteig, baustelle
        *dunkel, dunkeln, dunkle*, feld, feldweg, gasse, gebüsch, gewerbegebiet
        haltestelle, hausflur, heimweg, hinterhof, hotelzimmer, industriegebiet
        kabine, keller, *klo, landstraße, leer, menschenleer, nachhauseweg
        nachtbus, *park, parkhaus, parkplatz, tiefgarage, toilette, treppenhaus
        unterführung, wald, waldweg, bei ihm, falsche richtung
        hier ist niemand/keiner, im/ins auto/taxi, im/ins bad/schlafzimmer
        kein empfang/netz, kein mensch, keiner/niemand weiß
        nicht der von ... fotos/bildern, niemand/keiner da, raus aus der stadt
        sein kumpel*/freunde, sein wohnung/auto/wagen/*zimmer/haus/transporter
        woanders hin, zwei/drei/vier andere/männer/typen`,
    wishToLeave: `
        abhauen, entkommen, gerannt, loswerden, rauskomm*, renn, renne, wegkomm*
        weglaufen, wegrennen, gehen/raus/weg/heim/aussteigen will/wollte
        komm ich weg/raus, nicht raus/weg, will/wollte nach hause
        will/wollte/möchte/muss gehen/raus/weg/heim/aussteigen`,
    lightTone: `
        blumen, glücklich, hihi, horrorfilm*, kater, lecker, lustig, peinlich
        romantisch, schmetterlinge, süß, verkatert, verknallt, verliebt, witzig
        wunderschön*, zärtlich, alles gut, freu* mich, schöne* abend/date
        total/so/sehr lieb, war schön`,
};
