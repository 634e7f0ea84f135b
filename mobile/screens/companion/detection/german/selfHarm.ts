import type { SelfHarmVocabulary } from "../vocabulary";

export const selfHarm: SelfHarmVocabulary = {
    suicide: `
        # Ending one's life
        freitod, hamdrah*, heimdrehen, selbstmord*, selbsttötung, suizid*
        alles beenden, alles zu beenden
        als/dran/daran/davon/darüber/drüber/mut/drang/plan/wunsch/idee mich umzubringen
        aus dem leben scheiden/gehen/zu
        aus/von dieser/der welt gehe/geh/gehen/scheiden, beende ... leben
        beende ich es/das/alles $, bevor ich es/alles beende
        bring/bringe ich mich ... um, das leben nehm*/genommen/nimmt
        das leben zu nehmen
        denk*/gedanke*/überleg*/nachgedacht/plan*/davor ... mich umzubringen/töten
        dua/tua mir no/was ... o/an, ein ende setzen/bereiten
        ende mit mein leben, gedanke* ... mich zu töten
        geh/gehe ... aus/von dieser/der welt, geh/gehe sterben, hand an mich
        i bring mich um, ich mach* ... ein ende, ich mich ... umgebracht
        ich mich umbringen/töten
        ich töte/erschieße/erschieß/ertränke/vergifte mich
        ich/^ ... vor mich umzubringen, ich/^ bring/bringe mich ... um
        ich/^ mach* mich tot
        ich/^ will/möchte/werde/würde/könnte/muss/wollte mich umbringen/töten
        ihr/sein leben beend*, leben ... beenden, leben ... wegwerf*/wegzuwerfen
        leben ... zu beenden, leben nehma
        leben/dasein/allem/ganzen/dem ... ein ende, mach* mich weg
        mach* schluss ... mit mein/dem leben, mach* schluss ... mit mir $
        mein leben fertig/schluss/kaputt machen, mich ... aus dem leben
        mich ... aus dem weg räum*, mich ... davon ab mich umzubringen
        mich ... totmachen, mich auslöschen/auszulöschen
        mich selbst ... töten/umbringen/umzubringen, mich tot machen
        mich wegmache/umbringe/töte/erhänge/erschieße
        mich wegmachen/wegzumachen, mich wegräum*/wegzuräumen
        mir das leben ... *nehmen, mir was o $, mit allem abgeschlossen
        mit allem schluss, mit dem leben schluss/abgeschlossen
        mit mir selbst schluss, nacht beende ich es, nacht tu/tue ich es $
        nehm* ... das leben, nimmt/nehm* ... sich/mir ... das leben
        schluss ... machen ... mit allem, schluss mit allem
        schluss mit mein/dem leben, töte/erschieße/erschieß/ertränke ich mich
        vom leben verabschied*/abmeld*

        # Following someone who has died
        nachsterben, geh/gehe/folge ihm/ihr nach $, ihm/ihr ... in den tod
        ihm/ihr ... ins grab, tot/gestorben/starb ... ihm/ihr zu folgen
        tot/gestorben/verstorben*/starb ... bei ihm/ihr sein
        tot/gestorben/verstorben*/starb ... nachgehen/nachfolgen/hinterher
        tot/gestorben/verstorben*/starb ... will ... zu ihm/ihr/ihnen
        zu ihm/ihr ... himmel, zu mein verstorbenen/toten

        # Not expecting to live
        bevor ich sterbe, bin ... nicht mehr da, erleb/erlebe ich nicht mehr
        für mein leben ... garantieren, geburtstag/weihnachten nicht ... erleben
        gibts/gibt ... mich nicht mehr, ich leb/lebe ... nicht mehr
        ich werde ... nicht mehr erleben
        ich werde kein 1*/2*/3*/4*/5*/6*/dreißig/vierzig/fünfzig
        leb/lebe ich nicht mehr, letzte/letzter nacht/tag ... leben/erde
        mich ... nicht mehr gibt/geben, mich gibt/gibts ... nicht mehr
        morgen/bald ... nicht mehr da/geben, nächste* geburtstag nicht
        nicht mehr am leben, nicht vor ... erleben, nicht zu erleben
        *tag/morgen/jahr/weihnachten ... nicht mehr ... erleben
        versprechen ... lebe, wenn ... das liest/lest ... bin ich
        werde ich nicht mehr erleben, werde nicht mehr da sein

        # Notes, goodbyes and earlier attempts
        abschiedsbrief*, abschiedsmail*, abschiedsnachricht*, abschiedsvideo*
        abschiedszeilen, krisenchat, krisendienst, krisentelefon, seelsorge
        telefonseelsorge, ein versuch überlebt, hatte ... ein versuch
        hätte ... niemand/keiner retten, mein ... versuch ... geklappt/überlebt
        nicht ... verhindern können $
        richte/sag* ... mein ... dass ... lieb/geliebt hatte/hab
        schon mal/einmal versucht ... genauso/nochmal/diesmal
        schon mal/einmal versucht ... wieder

        # Method
        aufzuknüpfen, erhäng*, pulsader*, überdosis, am schmerzlosesten
        auf die gleise/schienen, aus dem fenster springen
        geb* mir die kugel ... ernst/kein/wirklich, hab alles geschluckt
        häng* mich auf, ich spring/springe $, ich/i geh/gehe ins wasser $
        in den gegenverkehr, in die tiefe springen/stürzen
        ins wasser gehen ... nicht mehr
        lenkrad ... verreißen/rumreißen/herumreißen, mich ... totfahren
        mich aufhängen/aufzuhängen, mich aufknüpf*, mich erschießen/aufhänge
        mich ertränken/vergiften
        reiniger/bleiche/gift/frostschutz getrunken/trinken
        schmerzlos* ... sterben/methode/art/weg/tod, tödliche dosis
        tut sterben weh, vom dach/balkon/hochhaus springen
        vom dach/balkon/hochhaus/turm hüpfen/stürzen/werfen/runter*
        von der/einer brücke springen/hüpfen/stürzen
        vor den/ein/die/eine zug/*bahn/lkw, vor die/eine s/u bahn
        vor ein/den/die/ne zug/*bahn/bus werf*/schmeiß*/spring*
        vor ein/die/eine tram/auto werfen/springen/legen, wie man ... stirbt

        # Of someone else
        bringt sich um, sich ... das leben *nehmen, sich ... töten
        sich ... umzubringen/umbringen/umbringt, sich was antu*/anzutun
        sich zu töten, tut sich was an`,
    deathWish: `
        # Not wanting to go on
        lebensmüde, alles soll aufhören/enden/vorbei, besser ... nicht ... welt
        dass mein leben aufhört/endet/vorbei
        dass/damit alles aufhört/endet/vorbei, des lebens müde/überdrüssig
        fertig/durch/schluss ... mit dem/mein leben, gegen das leben/weiterleben
        genug vom leben, hasse ... zu leben, heute/morgen ... ist alles vorbei $
        kann nicht mehr weitermachen, kein ... tag mehr/länger ... leben/da/hier
        kein bock/lust/kraft ... existieren/atmen, leben ... nicht mehr aus
        leben ... nicht mehr ertrag*, leben ... qual
        leben nicht länger/mehr aus, leben nicht mehr $
        leben soll ... aufhören/enden/vorbei, leben tut ... weh
        mag/will/kann/möchte ... nicht mehr ... leben $, mit dem leben fertig
        morgen/bald bin ich nicht mehr $, müde von/vom leben
        nicht hierher ... welt, nicht mehr am leben sein
        nicht mehr auf der erde, nicht mehr auf der/dieser/diese welt
        nicht mehr da/hier sein, nicht mehr da/hier zu sein
        nicht mehr/länger leben/weiterleben, nicht weiterleben, nicht will leben
        ob ich lebe, ob ich leben will/soll/möchte
        sehn* ... nach dem ende/nichts, verdient zu leben
        wär/wäre ... nicht mehr da, welt verlassen, will/möchte/mag nicht leben

        # Wishing for death
        sterbehilfe, sterbewunsch, todesgedanken, todessehnsucht, todeswunsch
        außer dem/den tod, beneide ... toten, besser ich sterbe/sterb, bin tot $
        denk*/gedanke*/sehn* ... tod/sterben, egal ob ich sterbe/lebe
        gott/herrgott mich holt/holen, gott/herrgott mich nimmt/nehmen
        hoff*/wünsch* ... auto/lkw/bus/zug/laster ... erwischt/erfasst/überroll*
        hoff*/wünsch* ... herz ... stehen*/aufhört/aufgibt
        hoff*/wünsch* ... mich ein auto/lkw/bus/zug/laster
        hoff*/wünsch* ... überfährt/überfahren/sterbe
        hoff*/wünsch* ... umbringt/aufgibt, ich kann/darf/sollte/muss sterben $
        kein angst ... tod/sterben, lange/lang genug gelebt, lieber sterben
        lieber tot, lieber/besser sterbe/sterb ich, mein/eigene beerdigung
        nur der/den tod, schlaf zu sterben, sterben wär/wäre
        sterben will/möchte, sterben zu wollen/dürfen/können
        tod als lösung/ausweg/erlösung, tot sein, tot wäre/wär/bin, tot zu sein
        vor zu sterben, waar/war/wär i tot, wäre/wär ... tot
        wäre/wär ich ... gestorben, wenn ich sterbe/stürbe/sterben
        will/möchte tod/tot
        will/möchte/mag/sollte/würde/wünsch*/liebsten ... sterben
        will/möchte/soll krepieren/verrecken/abkratzen
        wünsch* ... mich ... umbringen/töten

        # Seeing no reason to live
        lebensmut, lebenswille*, einzige* ausweg, grund ... am leben
        grund zu/zum leben, hält mich nichts mehr, kein ausweg
        kein sinn/grund/lust/bock/kraft ... leben
        kein sinn/grund/lust/kraft ... weiterzuleben/weiterleben/weiterzumachen
        leben ... kein sinn, leben ... nichts mehr wert
        leben ... sinnlos/wertlos/satt/lebenswert, mich hält nichts mehr
        sinn mein lebens, wozu/warum ... ich ... leben/lebe
        wozu/warum/wofür ... weiterleben/lebe/weitermachen
        wozu/warum/wofür leben

        # Wanting to vanish, or never to have existed
        aufhören zu existieren/leben, in die isar ... nicht wieder/mehr
        mich ... nie gegeben, mich nicht gäb/gäbe, nicht mehr existieren/atmen
        nicht mehr gäbe, nicht mehr zu leben/existieren, nie geboren
        verschwinden will, wäre/wär ich weg, will/möchte verschwinden

        # Not waking up
        für immer schlafen/einschlafen/verschwinden/weg/gehen
        hoffentlich/hoff* ... nicht auf $, nicht mehr wach werden
        nicht/nie mehr erwachen, nie mehr/wieder wach/aufsteh*
        nie/nicht aufwach*/aufzuwachen, nie/nicht mehr aufwach*/aufzuwachen
        traurig/enttäuscht/schade/wütend ... dass ich lebe/aufgewacht/aufwache/überlebt
        wach* ... nicht mehr auf

        # Feeling like a burden
        platzverschwendung, sauerstoffverschwendung
        bald ... kein problem/last mehr, besser/glücklicher ... ohne mich
        bin ... ballast/zumutung, bin ... last/belastung/bürde
        fall* ... zur last, froh/erleichtert ... wenn ich weg/tot/nicht
        merken/auffallen ... wenn ich ... weg, mich ... niemand/keiner vermissen
        mich keiner/niemand mehr ertragen/aushalten
        niemand/keiner ... mich vermissen
        ohne mich ... besser/glücklicher/leichter, welt ... ohne mich
        wenn ich nicht mehr da/bin/wäre, wenn ich verschwinde/verschwände
        wenn ich weg wäre/wär`,
    selfInjury: `
        # Hurting oneself
        selbstverletz*, svv, absichtlich ... herd*/kochende*/heiße*
        bis es/ich blute*, blute*/wunde*/schnitt* ... war ich selbst
        box*/schlag*/hau mir ... beine/kopf/arme/gesicht
        brenne/verbrenne/schneide/zerschneide mein haut/arm*/bein*
        damit ich mich nicht schneide/verletze/ritze
        druck/drang/bedürfnis ... mich zu verletzen
        druck/drang/gedanke*/denk* ... mir weh zu tun
        druck/drang/gedanke*/denk*/bedürfnis ... mir wehzutun/anzutun
        druck/drang/gedanke*/denk*/überleg* ... mir was anzutun
        füg* ... mir ... wunden/verletzungen/schmerz*/schnitte
        ich mir ... was antu*, ich/^ schlag/schlage/haue/beiße/kratze mich
        ich/^ will/möchte/muss/werde mir wehtun
        ich/^ will/möchte/werde/könnte mir was antun
        ich/hab/kratz/kratze mich ... blutig
        mach* ... was mit mein arm*/bein*/haut, mach* mir ... schmerzen
        mach*/füg* ... körper ... schmerzen
        mich ... absichtlich ... verletz*/geschnitten/verbrannt
        mich selbst kaputt/zerstören
        mir ... mit ... *klinge/messer/schere/feuerzeug ... absichtlich/extra
        mir ... schmerzen zu*, mir ... selbst ... zugefügt/zuzufügen
        mir ... wunden/verletzungen/schmerz*/schnitte zugefügt/zuzufügen/zufügen
        mir selbst ... weh*/antun/anzutun, mir was angetan hab
        nägel ... in die/mein haut, schlag/schlage ... mich selbst
        schlag/schlage/hau ... kopf gegen, schlag/schlage/haue/beiße ich mich
        schmerz* verdient, sv gemacht, tu/tue ich mir was/weh
        tu/tue mir was/weh, verletz/verletze/zerstör*/bestraf* mein körper
        was ich mir antu*, will/werde ich mir wehtun/was antun
        wunden ... aufgerissen/aufgemacht
        zur strafe ... herd*/geschnitten/verbrannt

        # Fear of harming oneself
        angst vor mir selbst, für nichts garantieren, gefahr für mich selbst
        sicher/schütz*/beschütz* vor mir selbst, trau* mir ... selbst nicht
        vor mir selbst ... sicher/schütz*/beschütz*

        # Relapse
        clean ... rückfall/rückfällig/wieder

        # Cutting and burning
        aufgeschnitten, aufkratzen, aufritzen, aufschneiden, geritzt, ritz*
        schneidedruck
        arme/haut/beine blutig/aufgekratzt/aufgeritzt/zerschnitten
        frische* schnitte*/wunden/narben, hab ich mich verletzt ... genäht
        ich ... blutig kratze/beiße/schneide
        ich/^ drück* ... zigarette*/kippe* ... arm*/haut/bein*/hand
        ich/^ will/muss/möchte mich verletzen/schneiden/verbrennen/bestrafen
        kratz*/zwick*/beiß* mich ... bis aufs blut
        kratz/kratze/schneid/schneide/ritz/ritze/beiße mir ... arm*/haut/bein*/handgelenk*
        mich ... selbst ... verletz*/schneid*/geschnitten/schlag*/geschlagen/bestraf*/verbrannt
        mich absichtlich/extra geschnitten/verbrannt/verletzt
        mich nicht zu schneiden/verletzen/ritzen, mich schneiden will/muss
        mich wieder geschnitten, mich zu schneiden
        mir ... aufgeschlitzt/aufschlitzen/aufzuschlitzen
        mir ... zigarette* ... ausgedrückt
        mir in den/die/mein arm*/bein*/haut/oberschenkel geschnitten
        mir/mich absichtlich ... verbrannt/geschnitten/verletzt/wehgetan/gekratzt/verbrüht
        verletz*/schneid*/verbrenn*/kratz*/bestraf* ich mich
        verletz/verletze/schneid/schneide/verbrenn/verbrenne/bestraf/bestrafe mich
        will/muss/möchte mich schneiden/verletzen $, zu tief geschnitten
        zur klinge`,
    unattributedHarm: `
        auto*/fahr*/lenk* ... an/gegen den/ein baum/*pfeiler
        mich ... liebst* umbringen, mich umbringen/umzubringen/töten
        mich zu töten/verletzen, mir nichts antue/antu/anzutun
        mir was antun/anzutun/angetan/antue/antu, mir weh zu tun
        mir wehtun/wehzutun
        wie ein unfall aussieht/ausschaut/aussehen/ausschauen/wirkt`,
};
