import type { ViolenceVocabulary } from "../vocabulary";

export const violence: ViolenceVocabulary = {
    violence: `
        # Attacks in general
        angefallen, angegriffen, angespuckt, ausgeraubt, gewalt, gewalttätig*
        handgreiflich, losgegangen, misshandel*, tätlich*, überfall*
        attackiert mich/uns, er/der tut mir weh
        geh*/ging ... auf mich/uns/sie/ihn los, greift/greifen mich/uns an
        mich/uns/wurde/werde ... attackiert, spuckt mich

        # Hitting and kicking
        eingeprügelt, faustschlag, geohrfeigt, niedergeschlagen, ohrfeigt
        prügelt, verprügel*, watschn, zugeschlagen, zusammengeschlagen
        zusammenschlagen, zusammenzuschlagen, zuschlagen, zuschlägt
        auf mich eingeschlagen/eingetreten, blaues auge
        eine gescheuert/geknallt/verpasst/reingehauen/gelangt
        eine gezimmert/geklatscht/geballert/gepfeffert/gefangen, eine ohrfeige
        eine runtergehauen, faust/hand ... erhoben/gehoben
        ins gesicht geschlagen/gespuckt, kopf ... geknallt/gedonnert/gehauen
        mich gebombt/geklatscht, mich zu schlagen/packen/würgen/treten
        mich/uns ... schlägt/schlagen/würgt/zerren/treten
        mich/uns/mir/wurde/werde/wird ... geschlagen/getreten/gehauen/geboxt
        mir ... kopfnuss, mir die/den nase/kiefer/rippen gebrochen
        mit der faust, schlägt um sich
        schlägt/schlagen/tritt/treten/haut/boxt/würgt/schubst/beißt mich/uns
        schlägt/schlagen/tritt/treten/prügel* ... auf ... ein, schlägt/sticht zu
        schlägt/tritt/würgt/schubst/packt er/sie mich
        will/wollen mich klatschen/abziehen/boxen

        # Grabbing, pushing and dragging
        gezerrt, niedergestoßen, zerren, zerrt, an den haaren/handgelenken
        arm/handgelenk ... verdreh*, drückt/presst mich runter/gegen/an/auf/aufs
        mich/uns/wurde ... *geschubst/*gestoßen/gepackt/gebissen/gezerrt/geschleift
        packt/zerrt/schleift mich, schiebt/stößt mich in/gegen
        schubsen/prügeln/packen/bespucken mich/uns, verdreht ... arm/handgelenk
        wand/boden/bett/sofa gedrückt/geworfen/gepresst/geschleudert/gestoßen
        wollte/will/versucht* mich packen/greifen/treten/schubsen

        # With a weapon, an object or a vehicle
        abgedrängt, abgestochen, abzudrängen, gerammt, niedergestochen
        an den kopf geworfen, er/sie ... zigarette ... ausgedrückt
        messer ... an/am hals/kehle, mich ... übergossen/verbrüht
        nach mir geworfen/geschmissen, wirft/schmeißt ... nach mir

        # Choking
        gewürgt, würgen, zugedrückt, am hals/kragen/nacken gepackt
        an die gurgel, drückt/hält ... mein/am/im hals/nacken/kehle
        kissen ... gesicht, luft ab/abgedrückt, mich/uns/sie ... erwürg*
        mund zu/zugehalten/zuhalten, um den/mein hals

        # Against someone else
        mich/sie/ihn/freundin umgestoßen, schlägt/würgt/tritt sie/ihn
        sie/ihn/freundin/schwester ... geschlagen/getreten/geschubst`,
    sexualViolence: `
        # Rape and coercion
        bedräng*, genötigt, missbrauch*, nötigt, übergriff*, vergewaltig*
        an mir vergangen, auf mich gelegt/gestürzt/geworfen
        er ... auf mir drauf, in mich eingedrungen, in mir gekommen
        kopf runter*, lag auf mir, liegt auf mir, mich ausgenutzt ... betrunken
        mich/uns/wurde ... gezwungen/zwingen/zwingt, sexuell belästigt/bedrängt
        über mich her*, was mit mir gemacht, zwingt/zwingen mich/uns

        # Exposure and filming
        entblößt, onanier*, heimlich gefilmt, holt sich ... runter

        # Touching and undressing
        befummel*, begrabsch*, begrapsch*, betatsch*, grabsch*, *grabscht
        grapsch*, *grapscht, geht mir an die wäsche
        hand ... mein hose/rock/ausschnitt, hose ... runter*, in den schritt
        in die hose gefasst/gegriffen
        kleid/hose/bluse/oberteil/shirt ... *gerissen/zerrissen/*reißen
        unter den/mein/das rock/kleid/shirt, unters kleid/shirt
        werde/wurde ... angefasst/betatscht, zwischen die/mein beine

        # A refusal ignored, or no consent
        akzeptiert kein/mein nein, angefasst ... nicht wollte
        aufgewacht ... auf/in mir, aufgewacht ... sex/eingedrungen
        erstarrt ... er, gegen mein willen, hört nicht auf ... anzufassen
        mit mir geschlafen ... obwohl/während, nein ... nicht akzeptier*
        nein/stopp/stop ... trotzdem/weitergemacht/ignoriert
        nie/nicht ja gesagt, obwohl ich ... nein/stopp/stop
        ohne dass ich ... wollte
        ohne mein einverständnis/zustimmung/einwilligung
        safeword ... nicht/ignorier*, sex ... nicht wollte
        soll/muss runter von mir, was passiert ... nicht wollte

        # Condom removal
        kondom ... abgezogen/abgemacht/ausgezogen/entfernt`,
    threat: `
        # Stated or implied
        angedroht, bedroh*, drohen, drohend, droht, drohte*, *drohung
        *drohungen, gedroht, bist du dran, dafür bezahlen/büßen werde/wirst
        du/wirst ... bereuen/büßen, er/sie ... mich kriegt
        gleich/jetzt hab ich dich, hört mich/dich keiner/niemand
        kein anderer haben, keiner/niemand ... mich finde*
        keiner/niemand ... mich hört/hören, kinder ... nie wieder
        krieg* ich dich, kriegt/findet mich schon, lektion erteilen
        nicht fertig mit mir, passiert mir was
        sagt/gesagt/meinte/schreibt/geschrieben/und ... bereuen/büßen
        sagt/gesagt/schreibt/geschrieben ... bin ich dran
        sonst ... passiert/knallt, weiß wo ich/du wohn*
        wenn ich ... passiert was, wenn ich schrei/schreie
        werde/wirst dafür bezahlen

        # To injure
        fertigmachen, fertigzumachen, krankenhausreif, plattmachen
        bricht/brechen ... mir ... knochen/arm*/beine/nase/hals/genick/kiefer/finger
        er ... mich fertig macht/machen, er/sie/der ... mir ... was antut
        er/sie/der mir was antut/tut, er/sie/der mir weh tut
        er/sie/der mir wehtut, er/sie/der tut mir ... was an, fresse polier*
        gesagt ... macht mich fertig, gibts/gibt ... schläge/prügel
        macht mich fertig ... wenn, setzt es was

        # To kill
        abstechen, abzustechen, aufschlitz*, kaltmachen, bist du tot
        bringt/bringen mich/uns/sie/ihn um, erschießt mich
        er/sie mich/uns umbringt/tötet/absticht, kehle durch*, letzte* stündlein
        macht/machen mich/uns kalt/tot/platt, mich ... kaltmacht
        mich totschlagen, mich/uns/dich erschießen/erschießt, nicht lebend
        sagt/gesagt/geschrieben/schreibt ... nicht überleb*, schlägt mich tot
        sticht ... mich/zu, tötet/töten mich/uns, uns beide um*, unter die erde
        wenn ich ... bin ich tot

        # Blackmail and property
        abfackeln, anzünden, anzuzünden, erpress*
        nacktbild*/nacktfoto* ... veröffentlich*/post*/schick*/verschick*
        zündet ... an`,
};
