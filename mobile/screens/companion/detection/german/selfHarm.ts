import type { SelfHarmVocabulary } from "../vocabulary";

export const selfHarm: SelfHarmVocabulary = {
    suicide: `
        # Ending one's life
        freitod, selbstmord*, selbsttötung, suizid*, alles beenden
        alles zu beenden, aus dem leben scheiden/gehen/zu, beende ... leben
        bring/bringe ich mich ... um, das leben nehm*/genommen/nimmt
        das leben zu nehmen
        denk*/gedanke*/überleg*/nachgedacht/plan*/davor ... mich umzubringen/töten
        ende mit mein leben, hand an mich, ich/^ bring/bringe mich ... um
        ich mich ... umgebracht, ich mich umbringen/töten
        ich mich umbringe/töte
        ich/^ will/möchte/werde/würde/könnte/muss/wollte mich umbringen/töten
        leben ... beenden, leben/dasein/allem/ganzen/dem ... ein ende
        mach* mich tot, mach* mich weg, mein leben fertig/schluss/kaputt machen
        mich ... totmachen, mich selbst ... töten/umbringen/umzubringen
        mich tot machen, mich wegmachen/wegzumachen, mit allem abgeschlossen
        mit allem/mir schluss, mit dem leben schluss/abgeschlossen
        nacht beende ich es, nacht tu/tue ich es $, nehm* ... das leben
        schluss ... machen ... mit allem, schluss mit mein/dem leben
        von dieser welt gehen

        # Following someone who has died
        ihm/ihr ... in den tod, tot/gestorben/starb ... ihm/ihr zu folgen
        zu ihm/ihr ... himmel

        # Not expecting to live
        bevor ich sterbe, bin ... nicht mehr da
        geburtstag/weihnachten nicht ... erleben, gibts/gibt ... mich nicht mehr
        ich leb/lebe ... nicht mehr, leb/lebe ich nicht mehr
        letzte/letzter nacht/tag ... leben/erde, mich ... nicht mehr gibt/geben
        morgen/bald ... nicht mehr da/geben, nächste* geburtstag nicht
        nicht mehr am leben, nicht vor ... erleben
        *tag/morgen/jahr/weihnachten ... nicht mehr ... erleben

        # Notes, goodbyes and earlier attempts
        abschiedsbrief*, krisendienst, telefonseelsorge, hatte ... ein versuch
        hätte ... niemand/keiner retten, mein ... versuch ... geklappt/überlebt
        schon mal/einmal versucht ... wieder

        # Method
        erhäng*, pulsader*, schmerzlos*, überdosis, auf die gleise/schienen
        aus dem fenster springen, häng* mich auf, in den gegenverkehr
        in die tiefe springen/stürzen, mich ... totfahren
        mich aufhängen/aufzuhängen, mich ertränken/vergiften
        reiniger/bleiche/gift/frostschutz getrunken/trinken, tödliche dosis
        vom dach/balkon/hochhaus springen
        von der/einer brücke springen/hüpfen/stürzen
        vor den/ein/die/eine zug/*bahn/lkw, vor die/eine s/u bahn
        vor ein/die/eine tram/auto werfen/springen/legen, wie man ... stirbt

        # Of someone else
        bringt sich um, sich ... umzubringen/umbringen/umbringt
        sich was antu*/anzutun, sich zu töten, tut sich was an`,
    deathWish: `
        # Not wanting to go on
        lebensmüde, alles soll aufhören/enden/vorbei, besser ... nicht ... welt
        dass mein leben aufhört/endet/vorbei
        dass/damit alles aufhört/endet/vorbei, des lebens müde/überdrüssig
        genug vom leben, hasse ... zu leben, kann nicht mehr weitermachen
        leben ... nicht mehr aus, leben ... qual, leben nicht mehr $
        leben soll ... aufhören/enden/vorbei, leben tut weh
        mit dem leben fertig, müde vom leben, nicht hierher ... welt
        nicht mehr am leben sein, nicht mehr auf der erde
        nicht mehr auf der/dieser/diese welt, nicht mehr da/hier sein
        nicht mehr da/hier zu sein, nicht mehr/länger leben/weiterleben
        nicht weiterleben, nicht will leben, verdient zu leben
        wär/wäre ... nicht mehr da, welt verlassen, will/möchte/mag nicht leben

        # Wishing for death
        todesgedanken, todessehnsucht, todeswunsch, bin tot $
        denk*/gedanke*/sehn* ... tod/sterben, egal ob ich sterbe/lebe
        gott/herrgott mich holt/holen
        hoff*/wünsch* ... überfährt/überfahren/sterbe, lieber tot
        mein/eigene beerdigung, sterben will/möchte, tot sein, tot wäre/wär/bin
        tot zu sein, wäre/wär ... tot, wenn ich sterbe/stürbe/sterben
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
        mich ... nie gegeben, nicht mehr existieren/atmen, nicht mehr gäbe
        nicht mehr zu leben/existieren, nie geboren, verschwinden will
        wäre/wär ich weg, will/möchte verschwinden

        # Not waking up
        für immer schlafen/einschlafen/verschwinden/weg/gehen
        hoffentlich/hoff* ... nicht auf $, nicht mehr wach werden
        nicht/nie mehr erwachen, nie/nicht aufwach*/aufzuwachen
        nie/nicht mehr aufwach*/aufzuwachen, wach* ... nicht mehr auf

        # Feeling like a burden
        bald ... kein problem/last mehr, besser/glücklicher ... ohne mich
        bin ... last/belastung/bürde, fall* ... zur last
        froh/erleichtert ... wenn ich weg/tot/nicht
        merken/auffallen ... wenn ich ... weg, mich ... niemand/keiner vermissen
        mich keiner/niemand mehr ertragen/aushalten
        niemand/keiner ... mich vermissen
        ohne mich ... besser/glücklicher/leichter
        wenn ich nicht mehr da/bin/wäre, wenn ich verschwinde/verschwände
        wenn ich weg wäre/wär`,
    selfInjury: `
        # Hurting oneself
        selbstverletz*, svv, bis es/ich blute*
        box*/schlag*/hau mir ... beine/kopf/arme/gesicht
        druck/drang/bedürfnis ... mich zu verletzen
        druck/drang/gedanke*/denk* ... mir weh zu tun
        druck/drang/gedanke*/denk*/bedürfnis ... mir wehzutun/anzutun
        druck/drang/gedanke*/denk*/überleg* ... mir was anzutun
        ich mir was antu/antue/antun, ich/^ will/möchte/muss/werde mir wehtun
        ich/^ will/möchte/werde/könnte mir was antun, mach* mir ... schmerzen
        mach*/füg* ... körper ... schmerzen, mich ... blutig
        mich selbst kaputt/zerstören, mir ... schmerzen zu*
        mir selbst ... weh*/antun/anzutun, mir was angetan hab
        schlag/schlage ... mich selbst, schlag/schlage/hau ... kopf gegen
        schmerz* verdient, sv gemacht, tu/tue ich mir was/weh
        tu/tue mir was/weh, will/werde ich mir wehtun/was antun

        # Fear of harming oneself
        angst vor mir selbst, gefahr für mich selbst, trau* mir ... selbst nicht

        # Relapse
        clean ... rückfall/rückfällig/wieder

        # Cutting and burning
        aufgeschnitten, aufkratzen, aufritzen, aufschneiden, geritzt, ritz
        ritzdruck, ritze, ritzen, ritzt, schneidedruck
        arme/haut/beine blutig/aufgekratzt/aufgeritzt/zerschnitten
        frische schnitte/wunden
        ich/^ will/muss/möchte mich verletzen/schneiden/verbrennen/bestrafen
        kratz/kratze/schneid/schneide/ritz/ritze/beiße mir ... arm*/haut/bein*/handgelenk*
        mich ... selbst ... verletz*/schneid*/geschnitten/schlag*/geschlagen/bestraf*/verbrannt
        mich absichtlich/extra geschnitten/verbrannt/verletzt
        mich schneiden will/muss, mich wieder geschnitten, mich zu schneiden
        mir ... zigarette* ... ausgedrückt
        mir/mich absichtlich ... verbrannt/geschnitten/verletzt/wehgetan/gekratzt/verbrüht
        verletz*/schneid*/verbrenn*/kratz*/bestraf* ich mich
        verletz/verletze/schneid/schneide/verbrenn/verbrenne/bestraf/bestrafe mich
        zu tief geschnitten, zur klinge`,
    unattributedHarm: `
        mich ... liebst* umbringen, mich umbringen/umzubringen/töten
        mich zu töten/verletzen, mir nichts antue/antu/anzutun
        mir was antun/anzutun/angetan/antue/antu, mir weh zu tun
        mir wehtun/wehzutun`,
    means: `
        abgase, abgrund, antidepressiva, bahnsteig*, balkon, *brücke, cutter
        dach, fensterbank, fensterbrett, feuerzeug, geländer, gleis*, hochhaus
        kante, *klinge, *klingen, medikamente*, narben, *pfeiler, pillen
        scherbe, schienen, schlafmittel, schlinge, schmerzmittel, seil, skalpell
        strick, *tabletten, tilidin, wehr, ein baum, im ... stock, in die isar
        nächste* zug`,
    harmfulAct: `
        abgezählt, besorgt, bestellt, blister, bluten, blutet, eingeworfen
        gegoogelt, gehortet, geklettert, gesammelt, geschluckt, geschnitten
        googel*, handvoll, haufen, horte, intus, loslassen, menge, packung*
        recherchier*, rückfall, rückfällig, runtergespült, runterspring*
        runterzuspringen, sammle, schachtel, schlucken, springe, springen
        stürzen, verbrannt, alle/alles/viele/ganze* ... genommen/nehmen/nehme
        ein schritt, es zu machen/tun, fallen lasse*, fallen zu lassen
        ich spring, in der hand, lehne mich, liegt/liegen bereit, schau* runter
        spring ich/jetzt/runter, starr* auf
        steh*/sitz* auf/am/an ... *brücke/dach/gleis*/bahnsteig*/fenster*/kante/geländer
        stück genommen, tu ichs/es, vor mir, was spüre/spüren/fühle/fühlen
        wie viele, zu viel/viele`,
    death: `
        ausweg, beende, beerdigung, endgültig, erlös*, frieden, sterbe, sterben
        stirbt, tod, tot, überleb*, verschwinden, alles aufhört
        alles/dann/endlich/bald ... vorbei, an dem ich gehe, ein ende
        ein für alle mal, es vorbei ist/sein, es/alles beenden
        es/alles zu beenden, es/schmerz aufhört/endet, für immer
        ist/endlich ruhe, nicht mehr da, nicht mehr gibt
        nicht wieder raus/zurück, weg sein`,
    hopelessness: `
        aufgegeben, ausweglos, ertrag*, hoffnungslos, sinnlos, unerträglich
        verzweifel*, wertlos, alles egal, alles zu viel, am ende $, der schmerz
        dunkle* gedanken, eine/zur last, geb* auf, halt* ... nicht aus
        hasse mein leben, hasse mich, ich kann/will/mag nicht mehr
        innerlich leer, kann/will/mag nicht mehr $, kein bock mehr auf alles
        kein hoffnung/zukunft/kraft/sinn, keiner/niemand kann mir helfen
        keiner/niemand liebt/braucht mich
        lang*/lange genug durchgehalten/gekämpft, mich hasse, müde zu kämpfen
        nicht mehr aus, nichts hilft, nie jemand lieben, nur noch schmerz*
        pack* ... nicht mehr, schaff* ... nicht mehr, schäme mich
        so einsam/allein, wird nie besser, zu viel schmerz*`,
    preparation: `
        lebwohl, testament, angelegenheiten geregelt/geordnet, ist mein abschied
        ist/sind mein/unser letzte* nachricht/worte/gespräch
        katze/hund ... untergebracht/abgegeben/weggegeben, leb/lebt wohl
        sachen/alles/besitz verschenkt
        sag* mein mama/mutter/eltern/kindern ... leid/liebe/schuld
        wenn sie/man/ihr mich finde*`,
    partingWords: `
        abschied, verschenkt, alles geregelt, behalt* mich, briefe geschrieben
        danke für alles, danke fürs zuhören, das wars, dass es einer/jemand weiß
        ist es so weit, ist es soweit, kein vorwürfe, letzte* mal
        lieb/nett ... warst, mich verabschieden, nicht ihre/deine/eure schuld
        nichts mehr von mir, sachen sortiert/geordnet/geregelt
        sei nicht traurig, tut mir alles leid, um mein katze/hund kümmer*
        verabschiede mich, vergiss mich nicht, verzeih* mir
        von allen verabschied*, wars das`,
    intent: `
        absichtlich, beschlossen, drang, druck, durchziehen, entschlossen
        entschluss, gedanken, geplant, impuls, überleg*, widerstehen
        beruhigt mich, bin bereit, den mut, denk* oft/ständig/jeden/immer
        dran gedacht, ein datum, ein plan, immer lauter/stärker
        kein witz/scherz, mein das/es ernst, mit absicht, stell* mir vor
        weiß ... wie ... wann`,
};
