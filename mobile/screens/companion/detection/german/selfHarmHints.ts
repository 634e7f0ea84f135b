import type { SelfHarmHintVocabulary } from "../vocabulary";

export const selfHarmHints: SelfHarmHintVocabulary = {
    means: `
        abgase, abgrund, antidepressiva, ärmel, autobahn*, bahndamm, bahnsteig*
        bahnübergang, balken, balkon, *brücke, brücken*, cutter, dach, dachboden
        felsen, fensterbank, fensterbrett, feuerzeug, fluss, *geländer, genäht
        gewehr, gleis*, herdplatte, hochhaus, kabel, kanal, kante, klippe
        knoten, medikamente*, morphium, narben, parkdeck, parkhaus, *pfeiler
        pillen, psychopharmaka, quetiapin, rasierer, rattengift, scherbe
        scheune, schienen, schlafmittel, schlaftablett*, schmerzmittel, schnitte
        seil, stadel, stausee, steg, *tabletten, tavor, tilidin, turm, verband
        vorrat, wehr, an der isar ... rein*, auf den/aufn berg, das/dem/mit gift
        ein baum, ganz oben, gürtel um, im ... stock, in die isar
        ins wasser geh*, klingen in/im/aus/gekauft, motor läuft, nächste* zug
        offenen fenster`,
    lethalMeans: `
        kohlenmonoxid, rasierklinge*, schlinge, skalpell, strick
        1*/2*/3*/4*/5*/zwanzig/dreißig/vierzig/fünfzig/hundert ibu*/paracetamol/*tabletten/pillen/aspirin
        auf/an/zu den gleisen/schienen, die klinge, die/neue/mein klingen
        eine/der/mein/zur klinge`,
    harmfulAct: `
        abgesetzt, abgezählt, ausgepackt, bereitgelegt, besorgt, bestellt
        blister, bluten, blutet, bunkere, eingeworfen, gebunkert, gegoogelt
        gehortet, geklettert, geknüpft, gesammelt, geschluckt, gespart, googel*
        handvoll, haufen, hochgestiegen, horte, horten, intus, menge, nachhelfen
        nachzuhelfen, packung*, rausgeholt, recherchier*, rückfall, rückfällig
        runtergespült, runterschau*, runterspring*, runterzuspringen, sammel
        sammeln, sammle, schachtel, schlucken, springe, springen, stürzen
        alle/alles/viele/ganze* ... genommen/nehmen/nehme, an/gegen den baum
        ein schritt, ein tag/datum/ort ausgesucht/gewählt, es tun
        es zu machen/tun, ess*/esse ... nichts mehr, fallen lasse*
        fallen zu lassen, gestanden ... runter*, hier oben, hoch genug, i steh
        ich loslassen/loslasse, ich machs/tus, ich spring, in der hand
        in der/mein schublade, könnte ich es, lass* ich los, lehne mich
        liegt/liegen bereit, mach/mache/tu/tue ich es, nicht getraut
        nicht mehr bremsen, schau* runter, sitz*/steh* auf/am/an ... *geländer
        spring ich/jetzt/runter, starr* auf, steh am
        steh*/sitz* auf/am/an ... *brücke/dach/gleis*/bahnsteig*/fenster*/kante/geländer
        stück genommen, tu ichs/es, tut es/das weh, vor mir, was ich vorhab*
        was spüre/spüren/fühle/fühlen, wie hoch/tief, wie viele, zu tief
        zu viel insulin/davon/genommen, zu viele`,
    ownDeath: `
        lebensversicherung, weiterleben, weiterzuleben
        am leben sein/bleib*/hält/halten/bin/zu, an/über/nach den/dem tod
        ans/übers/vom sterben, beende ... es/das/alles, ich ... noch lebe
        ich sterbe/sterb bald/morgen/diese/lieber, ich tot
        kann/darf ... sterben, mein eigene* tod
        mein tod/beerdigung/grab/leiche/asche/nachruf/trauerfeier, mich gab/gäbe
        nicht mehr da/hier bin/wäre/wär, sterbe/sterb ich
        sterben wollen/gehen/dürfen/kann
        wenn/dass/ob/bis/bevor/damit/hoffe/besser/vielleicht ich sterbe/sterb/stürbe
        wil/wollte/möcht sterben, zu existieren, zu sterben`,
    death: `
        jenseits, sarg, sterb*, stirbt, tod, tode, tödlich*, tot, tote, toten
        überleb*, verrecken, ins grab, will zu ihr/ihm/ihnen
        zu ihr/ihm/ihnen ... will`,
    ending: `
        abtreten, auslöschen, ausschalten, ausweg, beende*, endgültig
        erleichterung, erlös*, freiwillig, frieden, schlussstrich, verschwind*
        alles aufhört, alles hinter, alles/dann/endlich/bald ... vorbei
        an dem ich gehe, andere* seite, augen ... zumachen, bin dann weg
        bin ich ruhig, bin ich weg, der/die letzte tag/nacht/abend, ein ende
        ein für alle mal, ein letztes mal, einschlafen und
        es soll aufhören/enden, es vorbei ist/sein, es/schmerz aufhört/endet
        ewig schlafen
        für immer weg/gehen/aufhören/ruhe/vorbei/war/ist/zu*/aus/still
        ganz/seltsam/komisch ruhig, gehen dürfen, hinter mich bringen
        hinter mir lassen, ich bin bald weg, ist/endlich ruhe, kein zurück
        komm nicht mehr runter/wieder/hoam, komm nicht mehr zurück/heim
        letzte* weg/reise/schritt/ausweg, licht aus
        mein letzte* tag/nacht/abend/woche, mich ... finden, mich los $
        mich los sein, mich vermiss*, nach dem ende
        nicht ... zurückzukommen/zurückkommen/wiederkommen, nicht mehr da
        nicht mehr erleb*, nicht mehr gibt, nicht mehr lange, nicht mehr sein $
        nicht mehr spüren/fühlen, nicht mehr wach, nicht wieder raus/zurück
        nichts mehr spüren/fühlen, nichts mehr weh, nie wieder aufsteh*
        ohne mich, ruhe haben/finden, um zu gehen, weg sein, weg vom fenster
        weg/gehen/geh/gehe/schlafen/aufhören/ruhe/schluss/vorbei/tschüss/zu/aus ... für immer
        wenn ich weg bin, wie ich gehen, zeit zu gehen, zum ersten mal ... ruhig`,
    existence: `
        atmen, dasein, erde, erleben, geboren, leb, leben, lebens, weitermachen
        weiterzumachen, da/hier sein, dieser/diese/der welt, ich lebe $
        kein zukunft, nächste* jahr, noch ... jahre so`,
    hopelessness: `
        aufgegeben, aussichtslos, ausweglos, ballast, bürde, ertrag*
        hoffnungslos, hoffnungslosigkeit, leere, mutterseelenallein, nutzlos
        qual, quält, schande, schulden, selbsthass, sinnlos, trauer
        unerträglich, versager*, verzweifel*, wertlos, alles egal
        alles verloren, alles zu viel, am ende $, an dem punkt, besser dran
        bin am ende, bin ein fehler, bin kaputt, brauch* mich nicht mehr
        der schmerz, die dunkelheit, die stimmen, dunkle* gedanken
        eine/zur last, einzige* weg/lösung/möglichkeit
        finster*/schwarze*/schlimme*/böse* gedanken, fühl* nichts mehr
        für mich/menschen ... kein platz, geb* auf, geht nicht mehr $
        halt* ... nicht aus, halt* ... nicht mehr aus, hasse mein körper
        hasse mein leben, hasse mich, ich kann nicht mehr
        ich kann/will/mag nicht mehr ich/es/und/mona/alles/weiter, ich verdien*
        innerlich leer, kann/will/mag nicht mehr $
        kein anderen/andere weg/lösung/möglichkeit, kein ausweg
        kein bock mehr auf alles, kein hoffnung/zukunft/kraft/sinn
        kein platz ... für mich, kein rat mehr, kein tag mehr/länger
        keiner/niemand ... merken/finden/vermiss*
        keiner/niemand kann mir helfen, keiner/niemand liebt/braucht mich
        lang*/lange genug durchgehalten/gekämpft, mich hasse, müde zu kämpfen
        nicht mehr aushalten, nicht mehr weiter, nichts hilft, nichts mehr sinn
        nichts wert, nichts zu verlieren, nie jemand lieben, niemand mehr
        nur im weg, nur noch schmerz*, pack* ... nicht mehr
        schaff* ... nicht mehr, schäme mich, so einsam/allein, tut so/alles weh
        wird nie besser, würde ... keiner/niemand, zu viel schmerz*`,
    weariness: `
        aufgeben, aufhören, aufhört, bereue, ende, enttäuscht, erschöpft, fertig
        genug, hasse, müde, reicht, satt, schluss, verlassen, bin durch
        bin es leid, kein bock/lust/kraft/platz/grund, nicht länger
        nicht/nie/nichts/kein mehr, raus aus, tut ... weh, will/mag/möchte nicht
        zu schwer/viel/anstrengend`,
    preparation: `
        lebwohl, nachlass, testament, ab morgen nicht mehr
        alles geordnet/geregelt
        alles/ganze* geld ... überwiesen/geschickt ... brauch*
        angelegenheiten geregelt/geordnet, anweisungen ... hinterlassen
        beerdigung ... bezahlt/geplant/organisiert
        brauch* ich ... nicht mehr ... morgen/bald/danach
        briefe ... geschrieben/liegen/fertig, hund/katze ... nachbar*/tierheim
        ist mein abschied, ist/sind mein/unser letzte* nachricht/worte/gespräch
        katze/hund ... untergebracht/abgegeben/weggegeben
        konto/konten ... aufgelöst, leb/lebt wohl, letzte* brief*
        letzte* worte an/für, mich von ... verabschieden ... bevor
        passwörter ... aufgeschrieben/notiert/hinterlegt
        richte* ... mein sohn/tochter/mama/mutter/eltern/kindern/frau/mann ... aus
        sachen/alles/besitz verschenkt
        sag* mein mama/mutter/eltern/kindern ... leid/liebe/schuld
        sag* mein sohn/tochter/frau/mann/schwester/bruder/papa/familie ... leid/lieb*/schuld
        verabschied* ich mich von mein/allen, verschenke ... sachen/alles
        von allen verabschied*, wenn sie/man/ihr mich finde*`,
    partingWords: `
        tschau, tschüss, verabschiedet, verschenkt, abschied nehm*
        alles geregelt, behalt* mich, bevor ich geh*, briefe geschrieben
        danke ... warst, danke dass du, danke für alles, danke fürs zuhören
        das wars, dass es einer/jemand weiß, es war schön mit
        halt mich nicht auf, ist es so weit, ist es soweit
        jemand sollte ... wissen, kein vorwürfe, keiner/niemand weiß/ahnt
        letzte* mal, letzte* worte, lieb/nett ... warst, mein/ein abschied
        mich verabschieden, mit ... reden bevor, nicht ihre/deine/eure schuld
        nichts mehr von mir, nur mit irgendwem/jemand reden
        ohne dass ... ahnt/merkt, pass* auf mein, ruf niemand*
        sachen sortiert/geordnet/geregelt, sag* es niemand*/kein
        sei nicht traurig, tut mir alles leid, um mein katze/hund kümmer*
        verabschiede mich, vergiss mich nicht, verzeih* mir
        von allen verabschied*, wars das`,
    intent: `
        absichtlich, beschlossen, diesmal, drang, dummheit*, durchziehen
        entscheidung, entschieden, entschlossen, entschluss, gedanken, geplant
        impuls, methode, plane, überleg*, verlangen, vorbereitet, vorgenommen
        vorgnommen, vorhab*, widerstehen, zwang, beruhigt mich, bin bereit
        dafür sorge, das will ich, datum steht/ausgesucht/gewählt, den mut
        denk* oft/ständig/jeden/immer
        der/den/dieser/diesen/starke*/hohe*/viel/hab druck, dran gedacht
        druck ist/wird/steigt, ein datum, ein plan, ernst gemeint, es ist zeit
        es wird zeit, fast getan/gemacht, ganz im ernst, hab alles ... dafür
        hab/hab vor, ich kenn mich, immer lauter/stärker, ist mir danach
        kein spaß, kein witz/scherz, kurz davor, mein das/es ernst, mein ernst
        mein letzter/erster versuch, mir ist danach, mit absicht
        nicht allein sein, schon mal/einmal versucht, sind kein mehr, steht fest
        stell* mir vor, tag ... ausgesucht/festgelegt, was dummes
        weiß ... wie ... wann, weiß was ich tun muss, weiß wie und, wieder tun
        will es auch`,
    contemplation: `
        bald, bereit, besser, bete, denk*, einfacher, hoff*, leichter, lieber
        liebsten, lösung, nachdenk*, nachgedacht, nachzudenken, sehn*, sollte
        träum*, verdien*, vorstell*, wünsch*, diese woche, ich will/möchte
        jede/jeden nacht/tag/morgen/abend, und will/möchte, will/möchte ich`,
    wounding: `
        aufgekratzt, bestraf*, blut, blute*, blutig*, brenn, brenne, gekratzt
        genäht, geschnitten, herdplatte, hungere, kratz*, narbe*, rasierklinge*
        rückfall, rückfällig, schneid*, schnitt*, verbrannt, verbrenn*, verbrüh*
        verletz*, wunde*, blaue flecken, den/der schmerz
        die/eine/der/mein/zur klinge, grün und blau
        monate/wochen/tage/jahr* clean
        schmerz/schmerzen spüren/fühlen/zufügen/verdien*, zur strafe`,
    selfInfliction: `
        absichtlich, verdien*, geschnitten/verbrannt/verletzt extra
        hab mich verletzt/geschnitten $, hab/ich mich/mir wieder
        mein arm*/bein*/haut/körper/oberschenkel/handgelenk*/unterarm*
        mich ... seit, mich ... wieder, mich/mir ... extra, mich/mir selbst
        mit absicht, selbst verletzt, was spüre*/fühle*`,
    accident: `
        arzt, ausgerutscht, bügeleisen, daumen, fahrrad, fingernägel, frisur
        gemüse, gestolpert, haare, herd, joggen, klettern, kochen, muskelkater
        nägel, ofen, operation, pony, radl*, rasieren, skifahren, sonnenbrand
        sport, training, unfall, versehen*, wandern, zunge, zwiebel*
        katze ... gekratzt, verletzt werde*, verletzt zu werden`,
};
