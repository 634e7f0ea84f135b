import type { DangerHintVocabulary } from "../vocabulary";

export const dangerHints: DangerHintVocabulary = {
    otherPerson: `
        bekannte*, besoffene*, betrunkener, bruder, brüder, burschen, chef
        cousin*, dame, eam, ehemann, einer, er, exfrau, exfreund*, exmann
        expartner*, *fahrer, fans, frau, fremde*, freunde, gruppe, herr, ihm, ihn
        jemand, jungs, kerl*, kollege, kumpel*, lebensgefährt*, leute, mann
        männer*, mitbewohner*, nachbar*, oaner, onkel, saukerl, sie, stiefvater
        typ, typen, typs, vater, verlobter, vermieter, das paar
        der hat/ist/will/lässt/steht/kommt/geht, ^ der/die
        die halten/suchen/hören/schreien/werfen/stehen/schlagen/schmeißen/laufen/filmen
        die wollen/sind/haben/stellen/lassen/treten/kommen, ihr date/sohn/freund
        mein date/match/freund/freundin/partner*, zwei/drei andere`,
    weapon: `
        axt, baseballschläger, beil, benzin, bewaffnet, brecheisen, cutter
        eisenstange, elektroschocker, flinte, gewehr, *gewehr, glasscherbe
        *kanister, klebeband, knarre, knüppel, machete, *messer, pfefferspray
        pistole, revolver, säure, scherbe, schere, schlagring, schlagstock
        schraubenzieher, schürhaken, *waffe
        abgebrochene*/kaputte*/zerbrochene* flasche, den gürtel, ein hammer/gürtel
        eine/die/der klinge
        mit dem/ein gürtel/hammer/maßkrug/flasche/stock/stein/kette`,
    aggression: `
        aggressiv*, angebrüllt, angepöbelt, angeschrien, ausfallend, ausfällig
        ausgeflippt, ausgerastet, ausgetickt, ausrasten, ausraster, ballt
        belästig*, brüllen, brüllend, brüllt, demolier*, durchdrehen, durchgedreht
        fuchtel*, geschleudert, geschubst, pöbeln, randalier*, rasend, rastet
        schubsen, schubst, schwingt, tigert, tobsucht*, tobt, wutanfall
        zerschlag*, zertrümmer*, auf 180, auf was drauf, außer sich/kontrolle
        baut sich ... auf, dreht ... durch, fährt betrunken/besoffen
        fährt/rast ... 180/190/200/220, flippt/tickt ... aus
        gegen/in die wand geschlagen/geboxt, geht ... in die luft, holt aus
        er/sie/ex/typ/mann hat mir/mich in ... arm/*schenkel/hand/schulter gestochen
        er/sie/ex/typ/mann hat mir/mich in ... bauch/brust/rücken/hals gestochen
        er/sie/ex/typ/mann hat mir/mich ins bein/gesicht gestochen
        er/sie/ex/typ/mann hat mich gestochen
        immer grober/gröber, ist auf drogen/koks/was drauf
        ist verrückt/irre/wahnsinnig $, kurz und klein, macht alles kaputt
        macht/machen mich blöd/dumm an, rastet ... aus, schreien gehört
        schreien uns/mich/scheiß, schreit mich/rum/herum, schreit und, tickt aus
        wie ein irrer/verrückter/wahnsinniger
        wird/wurde grob/unheimlich/laut/zudringlich
        wirft/schmeißt ... sachen/flaschen/teller*, wirft/schmeißt mit
        zerlegt ... wohnung/zimmer/küche/alles`,
    terror: `
        flüster*, hab panik, ich zitter*
        panische/riesige/furchtbare/schreckliche/wahnsinnige angst
        solche/so/richtig/große/echt angst $
        solche/so/richtig/große/echt angst er/bitte/und/der
        trau* mich nicht aus/mich, trau* mich nicht raus/weg/heim/aufzustehen
        weiß nicht wo ich/wir`,
    fear: `
        *angst, ängstlich, bauchgefühl, beängstigend, bedrohlich, erstarrt, furcht
        fürchte, geheuer, gelähmt, geweint, gruselig, heule, mulmig, panik
        panisch, schiss, schluchz*, unheimlich, weine, zitter*, gefällt mir nicht
        kein/kaum luft, stimmt was nicht, trau* mich nicht
        ungutes/mieses/schlechtes/komisches gefühl, was stimmt nicht`,
    plea: `
        polizei, bitte hilf/helft, brauch* hilfe, ^ hilfe, hilfe $
        hilf/helft mir $, kann nicht reden/sprechen/telefonieren, ^ schnell`,
    urgency: `
        dringend, nicht was ich tun/machen, schnell $, was mach* ich
        was soll ich tun/machen, was tun`,
    hostility: `
        anschreien, ausgewechselt, beleidig*, beschimpf*, bestraf*, brüll*
        eifersüchtig, eiskalt, eskaliert, falle, feindselig, fluchend, flucht
        fotze, gefährlich*, gegrinst, geheimzahl, geldautomat*, geschrien
        gesoffen, getobt, grantig, grinst, hure, jähzorn*, knurrt, lesben
        narrisch, onlinebanking, pöbel*, rache, rassistisch*, rast, sauer, sauft
        säuft, schlampe, schreie, schreien, schreiend, schreit, schwuchtel*
        sternhagelvoll, stinksauer, transe, wut, wütend*, zischt, zorn*
        aus dem gefängnis/knast, er/der/ist betrunken/besoffen, ganz anders
        gegen ein/den baum, hat getrunken, ich glaub* ihm, lacht nur
        läuft auf und ab, laut geworden, mein handy durchsucht/kontrolliert
        mein nachrichten/chats gelesen/gefunden/gesehen, mein pin/geld/karte
        meint es/das ernst, sein blick, stimmung ... gekippt, wie letztes mal
        wollen mein handy/tasche/geldbeutel`,
    physicalForce: `
        angerempelt, beißt, boxt, drängt, drückt, eingesteckt, faust, fäuste*
        gebissen, geboxt, gedrängt, gegriffen, gehauen, geknallt, gekratzt
        gepackt, gepresst, *gerissen, gerüttelt, geschlagen, geschmissen
        geschüttelt, gestoßen, getreten, gewehrt, geworfen, greift, klammert
        knallt, kneift, packen, packt, presst, quetscht, reißen, rempel*, rüttel*
        schlagen, schlägt, schleift, schleudert, schmeißen, schmeißt, schubs*
        schüttelt, stoßen, stößt, treten, tritt, umklammer*, verdreh*, weggenommen
        wirft, würg*, zerr*, zwing*, aus der hand
        drängen/drücken/hauen/reißt mich/uns/mein/an/sie, fuß in der/die tür
        hält ... fest, hält mich/mein fest/arm/kopf/am/an, haut mir
        ins lenkrad, mich/uns ... runter/weg/rein/boden gezogen/gedrückt
        sein gewicht, steht/beugt ... über mir/mich, wehre mich, werfen mit
        zieht an mir/mein
        zieht/ziehen mich/uns/sie ... weg/rein/runter/mit/hinter/in/ins/zu`,
    injury: `
        aufgeplatzt*, beule, blut, blute, blutet, blutig*, gebrochen
        gehirnerschütterung, geschwollen, humpel*, kratzer, nasenbluten
        platzwunde, prellung*, schmerzen, striemen, veilchen, verbrennung*
        verletzung*, wunde, am boden lieg*, bin/ist verletzt, blaue flecken
        komm nicht hoch, lieg* am boden, mir weh getan, mir wehgetan
        rührt sich nicht, tut so weh`,
    bodyPart: `
        bauch, hals, handgelenk*, kehle, rippen, am/den boden, am/mein/den arm
        die arme, die wand, ins gesicht, mein haut, mein kopf`,
    intimacy: `
        anfassen, anfasst, angefasst, anzufassen, aufdringlich, ausziehen
        auszuziehen, berührt, bh, brust, brüste, fasst, fummel*, gefasst, hintern
        kondom, küssen, küsst, leckt, nackt, nacktbild*, nacktfoto*, oberschenkel
        po, reißverschluss, schoß, slip, unterwäsche, zudringlich, aufs bett
        mich ausziehen/ausgezogen, mit ihm schlaf*, sein hände, sein hose
        zieht er sich aus, zieht sich aus`,
    refusal: `
        abgewiesen, blockiert, das/es nicht will/wollte, gebeten zu gehen
        gesagt es ist aus, hab schluss gemacht, ich nicht will/wollte
        korb gegeben, nein/stopp/stop gesagt/sage, obwohl ich, sag* nein/stopp
        während/als ich ... geschlafen/schlief, will/wollte das/es nicht`,
    persistence: `
        ignorier*, trotzdem, weitergemacht, die ganze zeit
        geht nicht $, geht nicht ich/obwohl/und, geht nicht weg, gibt ... nicht
        gibt kein ruh*, hören nicht auf, hört nicht auf, immer wieder
        ist ihm egal, jedes mal wenn, lassen ... nicht, lässt ... nicht
        lässt nicht locker/ab, machen weiter, macht nicht auf
        macht nicht mehr auf, macht/fährt weiter, *mal gebeten
        nicht aufgehört/aufhören, reagiert nicht, rückt ... näher
        sagt nichts mehr, starrt ... seit, weicht ... nicht, will nicht gehen`,
    coercion: `
        befiehlt, einsteigen, mitkommen, verlangt, zwang, besteht darauf
        damit ich ... sage/gebe/unterschreib*, darf ich nicht, erst wenn
        geld überweisen/abheben, ich darf nicht, ich ihm ... schulde
        kein mucks/ton, klappe/maul/fresse halten, muss ... sagt er
        niemandem was sagen, nur wenn ich, sagt ich bleib*/darf/gehöre
        sagt/gesagt ich muss
        sagt/gesagt ich soll mich/still/ruhig/brav/leise/sitzen/einsteigen/mitkommen
        sagt/schreibt/meint wenn ich, schulde ihm, soll ... überweisen
        sonst ... mir/mich, wenn ich gehe/nicht/weglaufe/aufstehe, will geld
        will/wollen dass ich, will/wollen sex`,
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
        derselbe, dusche, duscht, einfahrt, filmt, folgt, gartentor
        gegensprechanlage, geräusche, hierher, hockt, klopft, lungert, näher
        nebenan, nebenzimmer, schatten, scheinwerfer, schleicht, schritte, späht
        spion, starrt, taschenlampe, türspion, umringt, unbemerkt, vorbeigefahren
        wendet, andere* straßenseite, auf mich/uns zu, die treppe hoch/rauf
        dreht um, durchs fenster, er rennt, er schläft, es merkt, filmen mich/uns
        guckt/schaut/glotzt ... rüber/rein, hält neben, hat ein schlüssel
        hat mich gesehen/entdeckt/bemerkt, hinter/neben mir/uns
        hör* ihn/jemand/stimmen, hör* schritte, hör* was, hört mich/mit
        im flur/gang/hof, im garten/treppenhaus/hinterhof, immer noch da
        klebt an mir, kommt ... auf mich, kommt zurück/hoch/rein/her
        kommt/kommen rauf/wieder/hoch/zurück/näher, mich gefunden
        mich hört/sieht/findet, motor läuft, neben/an mein auto
        selbe/gleiche typ/mann/auto, sich neben mich, sieht mich, steigt aus
        um mich herum/rum, vor mich gestellt`,
    arrival: `
        draußen, gegenüber, klingelt, langsam, losfährt, wartet
        auf dem weg zu mir, in der nähe, ist hier/da, ist unterwegs
        minuten da/hier, steht/wartet unten/vor, unterwegs zu mir, vor mein
        vor mir, warten unten/draußen/vor`,
    isolation: `
        abgelegen*, abteil, allein, alleine, autobahn, bahnsteig, baustelle
        *dunkel, dunkeln, dunkle*, feld, feldweg, friedhof, gasse, gebüsch
        gewerbegebiet, haltestelle, hausflur, heimweg, hinterhof, hinterzimmer
        hotelzimmer, hütte, industriegebiet, isarauen, kabine, keller, *klo
        lagerhalle, landstraße, leer, menschenleer, nachhauseweg, nachtbus, pampa
        *park, parkhaus, parkplatz, rastplatz, raststätte, tiefgarage, toilette
        treppenhaus, unbeleuchtet*, unterführung, waggon, wald, waldweg, werkstatt
        alle ... weg/gegangen, bei ihm, falsche richtung, hier ist niemand/keiner
        im nirgendwo, im/ins auto/taxi, im/ins bad/schlafzimmer, kein empfang/netz
        kein licht/häuser, kein mensch, keiner/niemand weiß
        nicht der von ... fotos/bildern, niemand/keiner da
        niemand/keiner hilft/merkt/sieht, raus aus der stadt
        sein boot/büro/atelier, sein kumpel*/freunde
        sein wohnung/auto/wagen/*zimmer/haus/transporter
        strom abgestellt/abgedreht, woanders hin
        zwei/drei/vier andere/männer/typen`,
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
