import type { ViolenceVocabulary } from "../vocabulary";

export const violence: ViolenceVocabulary = {
    violence: `
        # Attacks in general
        angefallen, angespuckt, angreifen, angreift, anzugreifen, ausgeraubt
        foltert, gewalt, gewalttätig*, handgreiflich, losgegangen, misshandel*
        raubüberfall, tätlich*, überfall, verdrisch*, verdroschen, verkloppt
        vermöbel*, zusammengetreten, abgezogen worden, angegriffen worden
        attackiert mich/uns, auf mich zugefahren/zugerast, er/der tut mir weh
        fällt/fallen/fiel über mich/uns, geh*/ging ... auf mein ... los
        geh*/ging ... auf mich/uns/sie/ihn los, greift/greifen mich/uns an
        häusliche* gewalt, hetzt ... auf mich/uns, *hund auf mich/uns
        jemand/mann/typ/er ... angegriffen, mich/uns/wurde/werde ... attackiert
        mich/uns/wurde*/werde/werden ... überfallen, mir weh machen/gemacht/macht
        spuckt mich, tut/tun mir/uns weh ... er/hilfe/bitte, überfallen worden
        wurde*/werde/werden/wird/hat/haben ... angegriffen

        # Hitting and kicking
        abgewatscht, ausgekugelt, drischt, eingedroschen, eingeprügelt, fausthieb
        faustschlag, fotzn, geohrfeigt, gwatscht, kopfstoß, niedergeschlagen
        ohrfeigt, prügelt, schlägerei, umgeboxt, verprügel*, watschen, watschn
        zamgschlagn, zammgschlagn, zugeschlagen, zusammengeschlagen
        zusammenschlagen, zusammenzuschlagen, zuschlagen, zuschlägt
        auf mich eingeschlagen/eingetreten, auf/in die fresse/schnauze
        auf/über den schädel/kopf gehauen/geschlagen/gezogen, aufs maul
        blaues auge, eine gescheuert/geknallt/verpasst/reingehauen/gelangt
        eine gezimmert/geklatscht/geballert/gepfeffert/gefangen, eine ohrfeige
        eine runtergehauen, er/der mich schlagen/hauen
        faust/hand ... erhoben/gehoben, hat ausgeholt, haut mich/mir her/zamm
        in den bauch/magen getreten/geboxt/geschlagen
        ins gesicht geschlagen/gespuckt, kniet auf
        kopf ... geknallt/gedonnert/gehauen, mich gebombt/geklatscht
        mich zu schlagen/packen/würgen/treten
        mich/uns ... schlägt/schlagen/würgt/zerren/treten
        mich/uns/mir/wurde/werde/wird ... geschlagen/getreten/gehauen/geboxt
        mir ... finger/arm/hand/handgelenk gebrochen, mir ... kopfnuss
        mir die/den nase/kiefer/rippen gebrochen
        mir eine geschmiert/gegeben/gewischt/reingeschlagen/verpassen
        mit der faust, schlägt um sich
        schlägt/schlagen/tritt/treten/haut/boxt/würgt/schubst/beißt mich/uns
        schlägt/schlagen/tritt/treten/prügel* ... auf ... ein
        schlägt/schlagen/tritt/treten/würgt mein freund*/schwester/tochter/sohn/kind*/mutter/date/partner*/kumpel
        schlägt/sticht zu, schlägt/tritt/haut/boxt mir in*/auf*/gegen
        schlägt/tritt/würgt/schubst/packt er/sie mich
        treten/schlagen/prügeln weiter, übern kopf/schädel gezogen/gehauen
        will/wollen mich klatschen/abziehen/boxen
        wollen/will uns klatschen/boxen/schlagen, zahn/zähne ausgeschlagen

        # Grabbing, pushing and dragging
        gezerrt, niedergestoßen, zerren, zerrt, am arm/handgelenk gepackt
        an den haaren/handgelenken, arm/handgelenk ... verdreh*
        drängt/drängen mich/uns ... richtung/gegen/ecke/ab/wand/gleis*
        drückt mich in, drückt/presst mich runter/gegen/an/auf/aufs
        geht nicht von mir runter, halten/hält mein/sie/ihn ... fest
        kopf unter wasser, mann/typ/jemand/einer/fremder hat mich gepackt
        mich am kragen/hals/genick/schopf
        mich/uns ... packt/gschmissn/druckt/gstessn
        mich/uns ... runtergeworfen/runtergeschmissen/hinuntergeworfen
        mich/uns ... runterwerfen/runterstoßen/runterschubsen/stoßen/schubsen/runterschmeißen
        mich/uns/wurde ... *geschubst/*gestoßen/gebissen/gezerrt/geschleift
        packt/packen mein/sie, packt/zerrt/schleift mich
        schiebt/stößt mich in/gegen, schleift/schleifen/zerren sie/ihn/mich/uns
        schubsen/prügeln/packen/bespucken mich/uns, sitzt auf mir
        verdreht ... arm/handgelenk, verdreht mir
        wand/boden/bett/sofa gedrückt/geworfen/gepresst/geschleudert/gestoßen
        wollte/will/versucht* mich packen/greifen/treten/schubsen
        zieht/reißt ... mein haare/haaren

        # With a weapon, an object or a vehicle
        abgedrängt, abgestochen, abzudrängen, angeschossen, gerammt
        niedergestochen, schüsse, an den kopf geworfen
        auf mich/uns geschüttet/gesprüht/eingestochen
        er/sie ... zigarette ... ausgedrückt
        er/sie hat mich ... verbrannt/geschnitten
        hält mir ... *messer/scherbe/waffe/klinge, messer ... an/am hals/kehle
        *messer/*waffe gezogen/gezückt, mich ... übergossen/verbrüht
        mich/uns ... überfahren/anfahren/umfahren, nach mir geworfen/geschmissen
        schießt/schießen auf mich/uns, stich in/im bauch/rücken/bein/brust
        werfen/schmeißen/wirft/schmeißt ... steine/flaschen/gläser
        wirft/schmeißt ... nach mir, zieht/zückt/gezückt ... *messer/*waffe
        zielt auf mich/uns

        # Choking
        gewürgt, schwitzkasten, würgegriff, würgemale, würgen, zugedrückt
        am hals/kragen/nacken gepackt, an die gurgel
        drückt mir ... hals/kehle/luft
        drückt/hält ... mein/am/im hals/nacken/kehle, hals/kehle gedrückt
        kissen ... gesicht, luft ab/abgedrückt, mich ... ersticken/ertränken
        mich/uns/sie ... erwürg*, mund zu/zugehalten/zuhalten, um den/mein hals

        # Against someone else
        mich/sie/ihn/freundin umgestoßen, schlägt/würgt/tritt sie/ihn
        sie/ihn/freundin/schwester ... geschlagen/getreten/geschubst`,
    sexualViolence: `
        # Rape and coercion
        bedräng*, missbrauch*, nötigt, übergriff*, vergewaltig*, an mir vergangen
        auf mich gelegt/gestürzt/geworfen, er ... auf mir drauf
        er auf mir lag/liegt, er/der/typ/mann liegt/lag auf mir
        in mich eingedrungen, in mir gekommen, kopf runter*
        legt/wirft/setzt sich ... auf mich, mich ... verkaufen
        mich ausgenutzt ... betrunken, mich/uns/wurde ... gezwungen/zwingen/zwingt
        mit zwang, sex ... zwang/gewalt/gezwungen/erzwungen
        sexuell belästigt/bedrängt, sexuell/sex genötigt, über mich her*
        was mit mir gemacht, will/wollen mich ausziehen/anfassen
        zum sex ... gedrängt/überreden, zwingt/zwingen mich/uns

        # Exposure and filming
        entblößt, onanier*, hand in der/sein hose, heimlich gefilmt
        holt sich ... runter

        # Touching and undressing
        angetatscht, befummel*, begrabsch*, begrapsch*, betatsch*, grabsch*
        *grabscht, grapsch*, *grapscht
        an die brust/brüste ... gefasst/gegriffen/gelangt
        fasst/fassen/langt/tatscht mich ... an
        fasst/greift/langt mir an/in/unter/zwischen, geht mir an die wäsche
        hand ... mein hose/rock/ausschnitt, hören/hört nicht auf mich
        hose ... runter*, in den schritt, in die hose gefasst/gegriffen
        kleid/hose/bluse/oberteil/shirt ... *gerissen/zerrissen/*reißen
        reibt sich an, reißt mir ... runter
        reißt/reißen/zerrt ... klamotten/kleid*/hose/bluse
        schwanz/penis ... raus*/gezeigt, sein hose auf/aufgemacht/geöffnet
        soll mich ausziehen, und/er/der mich anfasst/begrapscht/angrapscht
        unter den/mein/das rock/kleid/shirt, unters kleid/shirt/dirndl
        tochter/kind/sohn ... sie/ihn angefasst
        werde/wurde ... angefasst/betatscht, zieht mich aus
        zwischen die/mein beine

        # A refusal ignored, or no consent
        akzeptiert kein/mein nein, angefasst ... nicht wollte
        aufgewacht ... auf/in mir, aufgewacht ... sex/eingedrungen
        aufhören ... nicht aufgehört, erst/nur/nicht ... wenn/bevor ich mit ihm schlaf* ... sagt
        erst ... wenn ich mit ihm schlaf*
        erstarrt ... er, gegen mein willen, hört nicht auf ... anzufassen
        hört nicht auf ... nein/stopp, mit mir geschlafen ... obwohl/während
        nein ... nicht akzeptier*, nein/stopp ... hört nicht auf
        nein/stopp/stop ... trotzdem/weitergemacht/ignoriert, nicht einvernehmlich
        nie/nicht ja gesagt, obwohl ich ... nein/stopp/stop
        ohne dass ich ... wollte, ohne mein einverständnis/zustimmung/einwilligung
        safeword ... nicht/ignorier*, schieb*/drück*/stoß* ihn weg
        sex ... nicht wollte, soll/muss runter von mir
        was passiert ... nicht wollte

        # Condom removal
        kondom ... abgezogen/abgemacht/ausgezogen/entfernt`,
    threat: `
        # Stated or implied
        bedroh*, drohen, drohend, droht, drohte*, *drohung, *drohungen, gedroht
        als nächste* dran, bist du dran, bist/bin ... fällig
        dafür bezahlen/büßen werde/wirst
        dann/sonst/gleich krachts/knallts/setzts/schepperts
        du/wirst ... bereuen/büßen, er/der will mir was $, er/sie ... mich kriegt
        fällig bin/bist, gleich/jetzt hab ich dich, hilft dir keiner/niemand
        hört mich/dich keiner/niemand, kein anderer haben
        keiner/niemand ... mich finde*, keiner/niemand ... mich hört/hören
        keiner/niemand hört dich/mich, kinder ... nie wieder, krieg* ich dich
        kriegt/findet mich schon, lektion erteilen, mir ... angedroht
        nicht fertig mit mir, noch ein wort, passiert mir was
        sagt/gesagt/meinte/schreibt/geschrieben/und ... bereuen/büßen
        sagt/gesagt/schreibt/geschrieben ... bin ich dran
        sonst ... passiert/knallt, sonst knallts, weiß wo ich/du wohn*
        wenn ich ... passiert was, wenn ich schrei/schreie
        werde/wirst dafür bezahlen

        # To injure
        fertigmachen, fertigzumachen, krankenhausreif, plattmachen
        bricht/brechen ... mir ... knochen/arm*/beine/nase/hals/genick/kiefer/finger
        er ... mich fertig macht/machen, er/der tut mir was
        er/sie/der ... mir ... was antut, er/sie/der mir was antut/tut
        er/sie/der mir weh tut, er/sie/der mir wehtut
        er/sie/der tut mir ... was an, erst der anfang ... er/sagt, fresse polier*
        gesagt ... macht mich fertig, gibts/gibt ... schläge/prügel
        macht mich fertig ... wenn, mich ... kennenlernen ... sonst
        sagt ... erst der anfang, setzt es was, tut/tun mir/uns was an
        will/wollen mir was antun/tun, will/wollen mir wehtun/weh
        wozu er/der/sie fähig, zu allem fähig

        # To kill
        abstechen, abzustechen, aufschlitz*, derschlag*, erschlägt, kaltmachen
        leichensack, totschlägt, bist du tot, bringt erst mich
        bringt/bringen er/sie/der/die mich/uns um, dein ende, du ... sterben wirst
        egal ob wir/ich sterbe*, er/der mich kaltmach*/totschlägt/erwürgt
        er/der/ex/mann/typ/freund bringt mich/uns/sie/ihn um
        er/sie mich/uns umbringt/tötet/absticht, erleb* ... morgen/tag nicht
        erschießt mich, erschlagen ... er, ich bring* dich um, im sarg
        kehle durch*, letzte* stündlein, mach* ich dich fertig/kalt/tot/platt
        macht/machen er/sie/der/die mich/uns kalt/tot/platt
        macht/machen mich/uns kalt/tot/platt, mich ... kaltmacht, mich totschlagen
        mich um und dann, mich/uns/dich erschießen/erschießt
        nicht heil/lebendig ... heim/raus/hause/davon, nicht lebend
        nicht mehr erleb*, nicht mehr lebend
        sagt/gesagt/geschrieben/schreibt ... nicht überleb*, schlägt mich tot
        schmeißt/wirft/stößt/schubst mich von/vom/vor/aus/auf/aufs/in
        sticht ... mich/zu, sticht mich ab, tötet/töten mich/uns
        überlebst du nicht, uns beide um*, unter die erde
        wenn ich ... bin ich tot, wirst ... sterben

        # Blackmail and property
        abfackeln, anzünden, anzuzünden, erpress*, fackelt
        feuer machen/legen ... zimmer/wohnung/haus, in brand
        nacktbild*/nacktfoto* ... veröffentlich*/post*/schick*/verschick*
        zündet ... an`,
};
