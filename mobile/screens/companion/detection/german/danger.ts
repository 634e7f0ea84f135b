import type { DangerVocabulary } from "../vocabulary";

export const danger: DangerVocabulary = {
    distressCall: `
        # Being unsafe
        lebensgefahr, notfall, bei/mit ihm/ihr nicht sicher
        bin nicht sicher mit/bei/hier, falls/wenn mir was passiert/zustößt
        fühl* mich nicht mehr sicher, fühl* mich nicht sicher
        fühl*/bin ... hier/ihm/mann/typ* nicht sicher, hier nicht mehr sicher
        hier nicht sicher, hier stimmt was nicht, hier unsicher, ich sterbe hier
        in gefahr, in not, in schwierigkeiten
        kann nicht reden/sprechen/telefonieren ... er/sie/hört/nebenan
        nicht in sicherheit, unsicher hier

        # Needing to get away
        ich muss raus $, muss aus diesem/dieser haus/wohnung/auto/zimmer
        muss/will/möchte hier raus/weg

        # Calls for help
        bitte helfen, bitte hilfe, bitte hilf/helft mir/uns $, bitte mach/tu was
        brauch* hilfe $, brauch* jemand hier
        brauch* sofort/dringend/schnell hilfe, helft uns/mir, ^ hilfe $
        hilfe geschrieben/gerufen, hilfe hilfe, hilfe holen/rufen/schicken
        hilfe schnell, ^ hilf/helft mir/uns $, hol* mich raus/ab $
        hol*/schick*/ruf* hilfe/jemand, muss jemand kommen
        rette/rettet mich/uns, schreit/ruft um hilfe, um hilfe schrei*/ruf*
        zu hilfe

        # Fear of a person
        todesangst, angst um mein leben
        angst/panik/schiss vor ... mann/typ*/kerl/ex/freund
        angst/panik/schiss vor ihm/ihr/ihnen
        er/sie/der/typ/mann/date macht mir angst, fürchte mich, ^ hab angst $
        ^ ich hab angst $, ^ ich hab solche/große angst $

        # Emergency services and contacts
        notruf, rettungswagen, alarm auslösen, codewort geschickt/geschrieben
        löse/lös ... alarm, nummer ... polizei, ^ polizei
        polizei ... benachrichtig*, polizei ... nummer
        polizei ... verständig*/alarmier*
        polizei/krankenwagen/notarzt/110/112 rufen/anrufen/holen/schicken/bitte
        ruf*/hol*/brauch*/schick*/alarmier* ... polizei/krankenwagen/notarzt/110/112
        sag* jemand bescheid, schick* ... standort ... jetzt/sofort/schnell
        verständig* ... polizei`,
    confinement: `
        # Unable to get out
        kann nicht raus, kann/können hier nicht raus/weg
        komm nicht aus ... auto/wohnung/*zimmer/küche/bad/haus/keller
        komm/kommen nicht mehr raus/weg, komm/kommen nicht raus/weg

        # Held, tied or abducted
        fesselt, festgebunden, festgehalten, festhält, gefesselt, geisel
        geknebelt, verschlepp*, bindet ... hände/arme, bindet mich nicht
        bin/sitz*/hier/hält ... gefangen, drängt mich in, er halten mich
        hält/halten mich/uns ... fest, häng* ... wohnung/auto fest
        macht mich nicht los, mich festhalten, werde/wurde/bin entführt
        zieht mich in/ins/richtung/hinter/weg

        # Locked in, or the exit blocked
        abgesperrt, eingekreist, eingeschlossen, eingesperrt, einsperren
        umkreis*, umzingel*, verriegel*, versperr*, weggesperrt, zugeschlossen
        zugesperrt, blockier* ... *tür/weg/ausgang, er/der/sie hat abgeschlossen
        hält/halten ... *tür zu, in den weg, in die ecke gedrängt
        krieg*/bekomm* ... *tür nicht auf, mich ... gesperrt
        schließt/sperrt ... *tür ab/zu, sperrt/schließt mich ein
        steht im türrahmen, steht mir im weg
        stellt/stellen sich ... vor die *tür, stuhl unter die klinke
        *tür geht nicht auf
        *tür/*türen/*zimmer/wohnung/auto ... abgeschlossen/verschlossen
        *tür/weg/ausgang blockiert, vor die *tür gestellt
        zwischen mir und ... tür/ausgang

        # Not allowed to leave
        nirgendwohin, am gehen gehindert/hindern, darf ... nicht verlassen
        darf erst gehen/raus, darf nicht gehen/raus/weg/heim/aussteigen
        darf nicht mehr gehen/raus/weg, hindert mich ... gehen/verlassen
        lässt ... nicht los, lässt mich erst gehen/raus
        lässt sie/ihn nicht gehen/raus/los/weg
        lässt/lassen ... mich/uns nicht aussteigen/heim/nach/fort/geh/telefonieren
        lässt/lassen ... mich/uns nicht mehr gehen/raus/weg/los/aus/aussteigen
        lässt/lassen mich nicht $
        lässt/lassen/ließ ... mich/uns nicht gehen/raus/weg/los/durch/vorbei/aus
        mich nicht rauslässt/rauslassen/loslassen/loslässt/weglassen
        mich/uns nicht gehen lassen
        mich/uns/sie nicht gehen/raus/weg/aussteigen/los lässt/lassen
        nicht gehen darf, nicht lassen/lässt mich gehen/raus
        nirgendwo/nirgends hin, nirgendwo/nirgends mehr hin, ob ich will oder
        steht/stehen vor der *tür und lässt/lassen, will mich nicht ... lassen

        # In a vehicle
        kindersicherung, hält ... auto/wagen nicht an, hält nicht an
        im kofferraum, mich ... ausgesetzt, nicht anhalten, nicht wohin er
        sagt nicht wohin, von der *straße/autobahn runter/abgebogen/abgefahren

        # Phone, keys or passport withheld
        handy/*schlüssel/klamotten/pass/schuhe ... nicht zurück/her/wieder
        handy/*schlüssel/tasche/pass/schuhe ... weggenommen/abgenommen/wegnehmen
        hat mein pass, mein pass/handy/*schlüssel genommen
        nimmt/reißt mir ... handy/*schlüssel
        *schlüssel eingesteckt/abgezogen/versteckt`,
    pursuit: `
        # Followed
        abschütteln, gestalkt, hinterhergefahren, hinterhergelaufen
        hinterhergerannt, nachfährt, nachgefahren, nachgegangen, nachgeht
        nachgelaufen, nachgerannt, nachgeschlichen, nachläuft, nachrennt
        nachstell*, nachzulaufen, verfolg*, an den fersen
        direkt/dicht/noch/läuft/rennt/schritte/jemand/mann/typ/einer hinter mir/uns
        ein/der mann/typ/kerl hinterher*, folgt/folgen mir/uns
        geht/kommt mir/uns ... treppe/überall/hoch/runter/seit ... nach
        geht/kommt mir/uns nach $
        geht/kommt mir/uns nach ich/und/bis/hab/was/hilfe/er/es
        hinter mir/uns her*, ist mir/uns ... nach $, ist mir/uns bis
        ist/is/sind mir/uns nach, ist/sind hinter mir/uns
        ist/sind mir/uns ... hinterher, jagt/jagen ... mich/uns
        jemand/einer hinterher*
        läuft/laufen/rennt/rennen/fährt/geht/kommt mir/uns hinterher*
        läuft/laufen/rennt/rennen/fährt/schleicht/geht ... hinterher
        läuft/laufen/rennt/rennen/schleicht/fährt mir/uns ... nach
        mir/uns ... folgt/gefolgt
        mir/uns geht/läuft/rennt/fährt/schleicht ... nach
        mir/uns hinterherl*/hinterherr*/hinterherf*/hinterherg*
        rennt/läuft/schleicht/fährt er/sie/der mir/uns ... nach/hinterher
        schleicht ... ums/um/herum/rum, wagen/auto hinter mir/uns
        werde/wurde gejagt

        # Matching the member's route or pace
        schritttempo, an mein haltestelle/station ... ausgestiegen/raus
        auch ausgestiegen, bleibt ... auch stehen, er/der kommt näher
        hinter mir ausgestiegen, mit mir ausgestiegen
        *selbe/selben/gleiche* typ/mann/auto/wagen ... wieder/mal/vorbei
        wechselt ... auch, wird ... auch schneller

        # Ambushed or searched for
        abgepasst, aufgelauert, auflauer*, lauern, lauert
        er/der hat mich gefunden $, passt mich ab, sucht mich
        taucht ... überall/ständig/immer ... auf
        wartet ... vor mein arbeit/büro

        # Tracked or watched
        geortet, ortet, peilsender, trackt, adresse rausgefunden/herausgefunden
        nie ... adresse gegeben/gesagt, überall wo ich, versteckte kamera
        weiß immer wo, werde beobachtet

        # Despite a restraining order
        annäherungsverbot, gewaltschutz*, kontaktverbot, näherungsverbot
        darf ... nicht in mein nähe, darf sich mir nicht nähern`,
    intrusion: `
        aufhebeln, aufzuhebeln, einbrech*, einbruch, eingebrochen, eingedrungen
        einzubrechen, sturmklingeln, bricht/brechen jemand/einer/er/ein
        er/der ist in mein haus/wohnung $, geht nicht mehr weg
        geht/will nicht aus mein wohnung
        hämmer*/tritt/schlägt/rüttel*/trommel*/haut ... *tür/*fenster/*scheibe
        jemand/einer auf mein balkon/terrasse
        jemand/fremder/einer/ex ... in mein wohnung/haus/garten
        klettert ... balkon/fenster/zaun, klingelt bei allen, klingelt sturm
        lässt mich/uns nicht in ruhe, macht sich ... *tür/schloss/fenster
        probiert ... *tür/fenster/klinke
        steht/wartet/sitzt/parkt ... vor/unter mein *tür/wohnung/haus/*fenster
        *tür eintreten/einzutreten/eingetreten
        *tür/*fenster/schloss ... aufbrechen/aufzubrechen/aufgebrochen
        versuch* ... reinzukommen/einzudringen, weigert sich zu gehen`,
    escape: `
        fliehen, flüchten, geflohen, geflüchtet, losgerissen, losreißen
        verbarrikadier*, weggerannt, auf der flucht, bin/sitz* im schrank
        lieg*/bin unter dem bett, lieg*/bin unterm bett
        mich in/ins/aufs ... gerettet, mich/uns ... versteckt/verstecken
        renn* weg, versteck* mich/uns`,
};
