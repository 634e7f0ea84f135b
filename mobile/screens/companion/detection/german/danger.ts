import type { DangerVocabulary } from "../vocabulary";

export const danger: DangerVocabulary = {
    distressCall: `
        # Being unsafe
        lebensgefahr, bei/mit ihm/ihr nicht sicher, bin in ... nicht mehr sicher
        bin nicht sicher mit/bei/hier, ein/echter notfall
        er/der/mann/typ/ex ist gefährlich, falls/wenn mir was passiert/zustößt
        fühl* mich bei/in/mit ... nicht sicher
        fühl* mich bei/in/mit ... wohnung/haus/auto nicht sicher
        fühl* mich nicht mehr sicher, fühl* mich nicht sicher
        fühl*/bin ... hier/ihm/mann/typ* nicht sicher
        fürchte/angst um mein sicherheit/leben, gleich passiert was
        große/akute* gefahr, hab gefahr, hier nicht mehr sicher, hier nicht sicher
        hier stimmt was nicht, hier unsicher, ich sterbe hier, in gefahr, in not
        in schwierigkeiten
        kann nicht reden/sprechen/telefonieren ... er/sie/hört/nebenan
        nicht in sicherheit, ^ nicht sicher $, nicht sicher hier, ^ notfall
        notfall $, passiert gleich was, unsicher hier, wenn ich mich nicht melde

        # Being hurt
        ^ ich kann nicht atmen $
        ^ ich blute $, ^ ich bin verletzt $, ^ ich krieg*/bekomm* kein luft $
        ^ blute $, ^ bin verletzt $, ^ krieg*/bekomm* kein luft $
        blute stark/heftig/schlimm/überall, bin schwer/schlimm verletzt $

        # Needing to get away
        hol*/bring* mich/uns raus/weg, ich muss raus $
        ich muss weg sofort/schnell, muss ... von ihm weg
        muss aus diesem/dieser haus/wohnung/auto/zimmer, muss weg von ihm/hier
        muss/will/möchte hier raus/weg

        # Calls for help
        bitte ... helfen $, ^ bitte helfen, bitte hilf/helft mir/uns $, bitte hilfe
        bitte mach/tu was, brauch* ... hilfe ... sofort/schnell/dringend/spaß
        brauch* auf der stelle hilfe, brauch* hilfe $, brauch* jemand hier
        brauch* sofort/dringend/schnell hilfe, helfen sie mir, helft uns/mir
        hilf mir schnell, ^ hilf/helft mir/uns $, ^ hilfe $, hilfe bitte
        hilfe geschrieben/gerufen, hilfe hilfe, hilfe holen/rufen/schicken
        ^ er/sie hört nicht auf $
        hilfe ... kein witz/scherz/spaß, kein witz/scherz/spaß ... hilfe
        hilfe schnell, hol*/schick*/ruf* hilfe/jemand
        hol/hole/holts mich ab $, ^/bitte/hilfe/jemand holt mich ab $
        jemand ... mich holen, jemand muss kommen, komm*/kommt schnell
        muss jemand kommen, muss mich jemand holen, rette/rettet mich/uns $
        schreit/ruft um hilfe, schreit/schreien/ruft/rufen/geschrien ... hilfe
        um hilfe schrei*/ruf*, zu hilfe, zu hülf

        # Fear of a person
        todesangst, angst um mein leben
        angst/panik/schiss vor ... mann/typ*/kerl/ex/freund
        angst/panik/schiss vor ihm/ihr/ihnen
        er/sie/der/typ/mann/date macht mir angst, fürcht mich, fürchte mich
        ^ hab angst $, ^ ich hab angst $, ^ ich hab solche/große angst $

        # Emergency services and contacts
        dpolizei, notruf, rettungswagen, ^ 110/112, 110/112 machen/wählen
        alarm auslösen, alarmier* ... kontakt*/freund*/notfallkontakt*
        bitte streife, codewort geschickt/geschrieben, eins eins null/zwei
        löse/lös ... alarm, notfallwort/notwort/safeword geschickt/geschrieben
        nummer ... polizei, ^ polizei, polizei ... benachrichtig*
        polizei ... nummer, polizei ... verständig*/alarmier*
        polizei/krankenwagen/notarzt/110/112 rufen/anrufen/holen/schicken/bitte
        ruf*/hol*/brauch*/schick* ... bullen/cops/streife/security/sanka/rettung
        ruf*/hol*/brauch*/schick*/alarmier* ... polizei/krankenwagen/notarzt/110/112
        sag* jemand bescheid, schick* ... standort ... jetzt/sofort/schnell
        standort an mein, verständig* ... polizei, wähl* ... 110/112

        # Spoken to the attacker
        die/deine finger weg, du tust mir weh, fass/fassen ... mich nicht an
        finger weg von/ich/du/hab/$, geh/gehen ... weg von mir, halt an $
        halt an ich/halt, hände/pfoten weg, hau/hauen ... ab ... ich/lass*/fass*
        ^ hör auf $, hör auf hör, lass mich los/raus/aus du/ich/bitte/hilfe/lass
        lass/lassen/lasst ... mich los/aus/raus $, lassen sie mich los/gehen/raus
        leg das/es weg, nein ... bitte nicht, nein hör auf, sie tun mir weh
        tu mir nichts

        # Fear of dying
        verblute, angst ... dass ich/wir sterbe/sterben $, angst zu sterben
        glaub* ich sterbe $, ^ ich sterbe $, lass* mich nicht sterben
        will/möchte nicht sterben $, will/möchte nicht sterben hilfe/hilf/helft/er`,
    confinement: `
        # Unable to get out
        kann nicht raus, kann/können hier nicht raus/weg
        komm nicht aus ... auto/wohnung/*zimmer/küche/bad/haus/keller
        komm/kommen nicht mehr raus/weg, komm/kommen nicht raus/weg

        # Held, tied or abducted
        angekettet, festgebunden, festhält, geisel, gekettet, geknebelt
        handschellen, kabelbinder*, verschlepp*, bin/er/hände ... gefesselt
        bindet ... hände/arme, bindet mich nicht, drängt mich in, er fesselt
        er halten mich
        er/sie/die/der/mann/onkel/eltern halten/hält mich/uns ... gefangen
        gefangen gehalten, hält/halten mich/uns ... fest, hält/halten sie/ihn fest
        hände/füße ... gebunden/zusammengebunden, häng* ... wohnung/auto fest
        hier gefangen
        in/ins ... *wagen/auto/transporter/gebüsch/*eingang/gasse ... ziehen/gezogen/zerren/drängen
        macht mich nicht los, mich ... festgemacht/angebunden, mich festhalten
        mich/uns ... festgehalten, werde/wurde/bin entführt
        werde/wurde/werden ... festgehalten, zieht mich in/ins/richtung/hinter/weg

        # Locked in, or the exit blocked
        abgesperrt, abgsperrt, eingekeilt, eingekesselt, eingekreist
        eingeschlossen, eingesperrt, einsperren, gsperrt, umkreisen, umkreist
        umstellt, umzingel*, verriegel*, versperr*, weggesperrt, zuagsperrt
        zugeparkt, zugeschlossen, zugesperrt, blockier* ... *tür/weg/ausgang
        blockier* mich/uns/mein, er/der/sie hat abgeschlossen
        hält/halten ... *tür zu
        hat/haben ... büro/laden/raum/keller/bad/tor abgeschlossen, in den weg
        in die ecke gedrängt, kette vorgelegt, krieg*/bekomm* ... *tür nicht auf
        mich ... gesperrt, riegel vor*, schließt/sperrt ... *tür ab/zu
        schließt/sperrt ab $, sperrt/schließt mich ein, sperrt/schließt nicht auf
        steht im türrahmen, steht mir im weg, stellt/stellen sich ... vor die *tür
        stuhl unter die klinke, tor runtergelassen, *tür geht nicht auf
        *tür/*türen/*zimmer/wohnung/auto ... abgeschlossen/verschlossen
        *tür/weg/ausgang blockiert, vor die *tür gestellt
        zwischen mir und ... tür/ausgang

        # Not allowed to leave
        nirgendwohin, am gehen gehindert/hindern
        damit ich nicht weg/raus/gehen/fliehen, darf ... nicht verlassen
        darf erst gehen/raus, darf nicht gehen/raus/weg/heim/aussteigen
        darf nicht mehr gehen/raus/weg, darf/dürfen ... nicht aus/aufstehen/raus
        hindert mich ... gehen/verlassen, lass mich los, lassn mich nicht
        lässt ... nicht los, lässt mich erst gehen/raus
        lässt sie/ihn nicht gehen/raus/los/weg
        lässt/lassen ... mich/uns nicht aussteigen/heim/nach/fort/geh/telefonieren
        lässt/lassen ... mich/uns nicht mehr gehen/raus/weg/los/aus/aussteigen
        lässt/lassen ihn/sie nicht mehr gehen/raus/weg/los
        lässt/lassen mich nicht $
        lässt/lassen mich/uns nicht aufstehen/hoch/runter/rausgehen
        lässt/lassen/ließ ... mich/uns nicht gehen/raus/weg/los/durch/vorbei/aus
        mich nicht rauslässt/rauslassen/loslassen/loslässt/weglassen
        mich/uns nicht gehen lassen
        mich/uns/sie nicht gehen/raus/weg/aussteigen/los lässt/lassen
        mich/uns/sie nicht rauslässt/weglässt/loslässt, nicht gehen darf
        nicht lassen/lässt mich gehen/raus, nirgendwo/nirgends hin
        nirgendwo/nirgends mehr hin, ob ich will oder, rauslassen ... nicht
        nicht sicher ob er/sie mich gehen lässt
        sie/ihn/mich loslassen, steht/stehen vor der *tür und lässt/lassen
        will mich nicht ... lassen

        # In a vehicle
        kindersicherung, an mein ausfahrt/straße/wohnung/haus vorbei*
        fährt ... richtung wald, klettert ... nach hinten
        fährt ... falsche richtung, fährt nicht zu mir
        hält ... auto/wagen nicht an, hält nicht an, im kofferraum
        mich ... ausgesetzt, nicht anhalten, nicht wohin er, sagt nicht wohin
        soll anhalten, von der *straße/autobahn runter/abgebogen/abgefahren

        # Phone, keys or passport withheld
        gibt/geben mir ... nicht zurück/wieder, haben/hat mein papiere/ausweis
        handy/*schlüssel/klamotten/pass/schuhe ... nicht zurück/her/wieder
        handy/*schlüssel/tasche/pass/schuhe ... weggenommen/abgenommen/wegnehmen
        hat mein pass
        klamotten/kleider/kleidung/papiere/ausweis/rollstuhl/krücken ... weggenommen/abgenommen/versteckt
        mein handy ... zerschlagen/zertreten/zertrümmert
        mein pass/handy/*schlüssel genommen, nimmt/reißt mir ... handy/*schlüssel
        *schlüssel eingesteckt/abgezogen/versteckt
        *stock/rollator/brille ... weggenommen, telefon* ... *gerissen`,
    pursuit: `
        # Followed
        abschütteln, gestalkt, hinterhergefahren, hinterhergelaufen
        hinterhergerannt, nachfährt, nachgefahren, nachgegangen, nachgeht
        nachgelaufen, nachgerannt, nachgeschlichen, nachläuft, nachrennt
        nachstell*, nachzulaufen, stalkt, verfolgen, verfolger*, verfolgung
        an den fersen
        direkt/dicht/noch/läuft/rennt/schritte/jemand/mann/typ/einer hinter mir/uns
        egal wo/wohin ich ... abbieg*/hingeh*/lauf*
        ein/der mann/typ/kerl hinterher*
        er/der/sie/jemand/einer/mann/typ/ex/auto/wer/mich/uns/^ verfolgt
        folgt/folgen mir/uns
        geht/kommt mir/uns ... treppe/überall/hoch/runter/seit ... nach
        geht/kommt mir/uns nach $
        geht/kommt mir/uns nach ich/und/bis/hab/was/hilfe/er/es
        geht/läuft/rennt/fährt mir ein/jemand/einer/der ... nach
        hetzt/hetzen mich/uns, hinter mir/uns her*, ist mir/uns ... nach $
        mann/typ/kerl folgt mir zurück $
        ist mir/uns bis, ist/is/sind mir/uns nach, ist/sind hinter mir/uns
        ist/sind mir/uns ... hinterher
        ist/sind mir/uns auf*/in*/bis/zum/zur ... nach, jagt/jagen ... mich/uns
        jemand/einer hinterher*, kommen/gehen/fahren mir/uns nach
        läuft/laufen/rennt/rennen/fährt/fahren/geht/gehen/kommen/hetzt mir/uns ... hinterher
        läuft/laufen/rennt/rennen/fährt/geht/kommt mir/uns hinterher*
        läuft/laufen/rennt/rennen/fährt/schleicht/geht ... hinterher
        läuft/laufen/rennt/rennen/schleicht/fährt mir/uns ... nach
        mir/uns ... folgt/gefolgt
        mir/uns geht/läuft/rennt/fährt/schleicht ... nach
        mir/uns hinterherl*/hinterherr*/hinterherf*/hinterherg*
        mir/uns laufen/rennen/gehen/fahren ... nach
        rennt/läuft/schleicht/fährt er/sie/der mir/uns ... nach/hinterher
        schleicht ... ums/um/herum/rum, stalken mich/uns
        verfolgt mich/uns einer/jemand/ein/er/der/mein
        verfolgt mich/uns seit/bis/durch/zu/nach/$, wagen/auto hinter mir/uns
        wer hinter mir/uns, werde/werden/wurde*/wird/hat/fühl* ... verfolgt
        werde/wurde gejagt

        # Matching the member's route or pace
        schritttempo, an mein haltestelle/station ... ausgestiegen/raus
        auch ausgestiegen, auch umgestiegen, bleibt ... auch stehen
        er/der kommt näher, hinter mir ausgestiegen, mit mir ausgestiegen
        *selbe/selben/gleiche* typ/mann/auto/wagen ... wieder/mal/vorbei
        steigt/stieg ... mit mir aus, wechselt ... auch, wechselt ... straßenseite
        wird ... auch schneller

        # Ambushed or searched for
        abgepasst, aufgelauert, auflauer*, lauern, lauert
        er/der hat mich gefunden $, passt mich ab, suchen mich/uns, sucht mich
        sucht/suchen nach mir/uns, taucht ... überall/ständig/immer ... auf
        wartet ... vor mein arbeit/büro

        # Tracked or watched
        geortet, ortet, peilsender, trackt, adresse rausgefunden/herausgefunden
        beobachtet mein haus/wohnung/fenster, nie ... adresse gegeben/gesagt
        sieht/beobachtet/filmt mich durchs/durch, überall wo ich
        versteckte kamera, weiß immer wo, werde beobachtet

        # Despite a restraining order
        annäherungsverbot, gewaltschutz*, kontaktverbot, näherungsverbot
        darf ... nicht in mein nähe, darf ... nicht nähern
        darf sich mir nicht nähern`,
    intrusion: `
        aufgehebelt, aufhebeln, aufzuhebeln, einbrech*, einbruch, eingebrochen
        eingedrungen, einzubrechen, hebelt, sturmklingeln, an mein ... zu schaffen
        balkon/terrasse/zaun ... geklettert
        bricht/brechen ... *tür/*fenster/schloss auf
        bricht/brechen jemand/einer/er/ein, dringt/dringen ... ein
        bricht/brechen bei mir/uns ein, bricht/brechen in ... *wohnung/haus/*zimmer ein
        einfach reingekommen, er/der ist in mein haus/wohnung $
        er/der/ex sitzt/steht in mein *zimmer/wohnung/küche/*garten
        fremde* ... in mein *zimmer/wohnung/zelt, geht nicht mehr weg
        geht/will nicht aus mein wohnung, gleich ist er drin
        hämmer*/tritt/schlägt/rüttel*/trommel*/haut ... *tür/*fenster/*scheibe
        hauen/hämmern/treten/schlagen/rütteln ... *tür/*scheibe/*scheiben/*fenster
        in mein *zimmer/wohnung ... fremde*, ist/is wer im/in haus/garten/wohnung
        jemand/einer auf mein balkon/terrasse
        jemand/fremde* ... im haus/garten/keller/flur
        jemand/fremder/einer/ex ... in mein wohnung/haus/garten
        klettert ... balkon/fenster/zaun, klingelt bei allen, klingelt sturm
        lässt mich/uns nicht in ruhe, macht sich ... *schloss
        macht sich ... *tür/schloss/fenster, probiert ... *tür/fenster/klinke
        steht/wartet/sitzt/parkt ... vor/unter mein *tür/wohnung/haus/*fenster
        *tür eintreten/einzutreten/eingetreten
        *tür/*fenster/*scheibe/kabine ... eingeschlagen/aufzubrechen/einschlagen/einzuschlagen
        *tür/*fenster/schloss ... aufbrechen/aufzubrechen/aufgebrochen
        versuch* ... reinzukommen/einzudringen, weigert sich zu gehen
        wirft/schmeißt sich gegen, zutritt verschafft`,
    escape: `
        davongerannt, fliehen, geflohen, kauer*, losgerissen, losreißen
        verbarrikadier*, aus dem ... gerannt/gesprungen, bin ... weggerannt
        bin abgehauen, bin/sitz* im schrank
        damit/dass er mich nicht findet/sieht/hört, hock* hinter*/unter*
        im/auf ... bad/*klo/toilette/keller/gebüsch/schrank versteckt
        lieg*/bin unter dem bett, lieg*/bin unterm bett
        mich in/ins/aufs ... gerettet, renn* weg
        um mein leben renn*/lauf*/gerannt, versteck* mich/uns
        vor die *tür geschoben, vor ihm geflüchtet/versteckt/verstecken`,
    ambiguousHarm: `
        # Also said of feelings, work and games
        angedroht, angegriffen, fesselt, festgehalten, flüchten, gefesselt
        geflüchtet, genötigt, notfall, überfall*, verfolg*, weggerannt
        auf der flucht, bin/sitz*/hier/hält/halten ... gefangen
        bringt/bringen mich/uns/sie/ihn um, liegt/lag auf mir
        mich/uns ... gepackt, mich/uns ... versteckt/verstecken
        rette/rettet mich/uns`,
};
