import type { SpikingVocabulary } from "../vocabulary";

export const spiking: SpikingVocabulary = {
    spiking: `
        # Being drugged
        ausgeknockt, beigemischt, betäuben, betäubt, eingeflößt, gedrogt
        gedrugged, gespiked, gespiket, gespikt, nachgeholfen, neido, neigebn
        neigmischt, neigschütt*, präpariert, sediert, untergejubelt
        untergemischt, unterjubel*, untermisch*, unterzujubeln, verabreich*
        an mein/ihrem *getränk/*glas/*drink zu schaffen, droge/drogen in/ins/im
        drogen drin, drogen gegeben/bekommen/abbekommen
        hat ... wer/jemand was gegeben/gegebn, mich/sie/bin/wurde/ist vergiftet
        mir/ihr ... was gegebn/eingegeben, mir/ihr was gegeben $
        mir/ihr was gegeben/reingetan haben/hat/worden
        mir/ihr/eam/ihm ... was gebn/gem/geben $, unter drogen
        war/ist was drin $
        was ... reingemacht/hinein*/reingerührt/reingegeben/reingetropft
        was ... reingetan/reingemischt/reingekippt/reingeschüttet/reingeworfen
        was ... reinkipp*/reintu*/reinschütt*/reinmisch*/neido*/neikippt/neigschütt*/neitan
        was ... zum entspannen/lockerwerden ... gegeben, was abbekommen $
        was drin war/gewesen, was hat ... mir gegeben

        # An effect that alcohol does not explain
        erinnerungslücke*, filmriss, gedächtnislücke*
        betrunkener/besoffener als, fragt ... ob es wirkt
        fragt ... ob ich was merke/spüre, kein normale* rausch
        kenn* mein rausch/grenze*/limit, lass es wirken
        nicht der/vom/am alkohol, sagt/meint*/gesagt ... gleich wirk*
        sagt/meint*/gesagt ... wirkt gleich, von nüchtern auf, was ich vertrag*
        wie auf drogen, wie nach zehn/10/acht/fünf/sechs/zwanzig

        # Needles
        einstich*, injiziert, nadelstich*
        nadel/spritze ... gestochen/gerammt/gespürt/gesteckt
        was gespritzt/injiziert

        # Drugs and tests
        betäubungsmittel, keta, ketamin, kos, kotropfen, testarmband, testkarte
        teststreifen, vergewaltigungsdroge*, k o tropfen, ka o tropfen
        knockout tropfen, ko/k/kao tropfen, liquid x`,
    drink: `
        absacker, alkohol*, almdudler, aperitif, austrinke, *becher, *bier
        bierchen, *biere, bonbon*, bowle, caipi*, *cocktail, cognac, digestif
        *drink, drunga, exen, flachmann, *flasche, geext, genippt, gesoffen
        *getränk, getränk*, *getrunken, *glas, gläschen, *gläser, gläser*
        *gläsern, glasl, glasrand, gnippt, gummibär*, hellen, helles, hugo
        kaffee, kakao, keks*, *krug, kurze, *likör, lillet, *limo, limo*, maß
        noagerl, obstler, ouzo, pils, punsch, raki, runde, *saft, schluck
        schlückchen, schlucke*, *schnaps, schnapserl, *schorle, *schorlen, seidl
        *sekt, spezi, sprizz, sprudel, stamperl, strohhalm, suppe, tasse, tassen
        *tee, teekanne, trank, trink*, *trinken, trunga, trunken, *wasser, *wein
        weinbrand, weinchen, weinderl, *weine, weizen, wodka, zigarette
        club/die/mein/der/eine mate, cuba libre, ein/zwei kurze*
        eine/a/die/mein/zwei halbe, einer/der/zwei halben $, ins/unters/im essen`,
    substance: `
        ampulle, augentropfen, beruhigungsmittel, betäubung*, droge*, fläschchen
        flüssigkeit, ibu, kapsel*, kokain, koks, kristalle, medikament*
        narkosemittel, pille*, *pulver, pülverchen, pulverl, rauschgift
        schlafmittel, schlafpille*, schlaftablette*, schlaftropfen
        *schmerzmittel, substanz, *tablette, *tabletten, tavor, tropferl
        tütchen, das/so/ein/weiße*/komische*/irgendein zeug, g gegeben/drin
        im/in ... war/ist was, irgendso* zeug, irgndwas im/in, ist/war/mir g
        o tropfen, paar/diese/solche/mit/waren/so/irgendwelche/auf tropfen
        tropfen hinein/nei/eini
        tropfen in/ins/im/drin/rein*/abbekommen/bekommen/gegeben/getan/gemischt/war*/gewesen/$
        war/ist ... was im/in/drin, war/ist was in/im/drin/$, was drin/rein/nei
        was in mein/ihr*/sein/den/die/das/dem, was ins/im, was war/ist in/im`,
    tampering: `
        ausgetauscht, geheimzutat, gemörsert, gepanscht, gestreut, geträufelt
        getropft, *hantiert, heimlich, herumgespielt, manipulier*, reingekippt
        reingemacht, reingemischt, reingerührt, reingeschüttet, reingetan
        reingeworfen, reinkipp*, rumgefummelt, rumgemacht, rumgepfuscht
        spezialzutat, unbemerkt, untergerührt, vertauscht, zerbröselt, zerdrückt
        an mein/ihrem *glas/*getränk/*drink/*bier/becher/*wein war*/gewesen
        dran gewesen, für mich gedacht/bestimmt, hinein hat/getan
        hinter mein/ihrem rücken
        in mein/ihr *glas/*getränk/*drink/*bier/becher ... geschüttet/gekippt/getan/geworfen/gerührt
        medikament*/*mittel ... gemischt/gerührt/getan
        mir/uns/ihr ... in/ins/unter* ... gemischt/gerührt/gekippt/geschüttet
        misch*/rühr* mir, mit was versetzt
        ohne dass ich ... wusste/merk*/gemerkt, ohne mein wissen
        schon offen/geöffnet, stand woanders, über mein ... gehalten
        überraschung ... drin/gewesen, versetzt mit
        war ... an mein/ihrem *glas/*getränk/*drink/*bier/becher/*wein
        war an mein, war dran, was ... ins/in ... gemacht/getan, was ... nei
        was mit dem/mein/ihrem ... gemacht
        was/*pulver/*tablette/*tropfen ... gemischt/gekippt/geschüttet/gerührt/geworfen
        zu schaffen gemacht`,
    drinkAnomaly: `
        angeschlagen, aufgelöst, beigeschmack, bodensatz, brösel, chemisch
        flocken, körnchen, krümel, metallisch, milchig, nachgeschmack, ölig
        positiv, rückstände, salzig, schäumt, schlieren, schwimmt, seifig
        sprudelt, trüb, trübe, verdächtig, verfärbt, andere/blaue farbe
        blau/lila geworden, farbe ... geändert/verändert/gewechselt
        komisch/seltsam/bitter/merkwürdig/anders/eigenartig geschmeckt/gerochen/schmeckt
        komische*/ölige*/weiße* film/schicht/schaum/flocken
        komische*/seltsame*/bittere* *geschmack, löst sich
        mit mein/dem/diesem ... stimmt was nicht, nach seife/chemie/medizin
        nicht nur wasser/cola/saft/wein, nicht sauber/koscher
        schmeck*/riech*/roch ... komisch/seltsam/bitter/merkwürdig/anders/eigenartig
        stimmt was nicht mit mein/dem/diesem, *test ... reagiert/rot/blau
        trau* dem/diesem glas/drink/getränk, war/ist ... bitter
        weiße* reste/zeug/rand/spuren`,
    needle: `
        gepiekst, gepikst, nadel, pieks*, piks*, spritze, stich
        arm/bein/*schenkel/rücken/schulter/hals/nacken/po/hintern/hüfte gestochen
        kleine* loch, rote* punkt, was/mich/mir/wurde ... gestochen
        was/mich/mir/wurde/bin gestochen`,
    smallAmount: `
        alkoholfrei*, einzige*, nüchtern, bin fahrer*, ein schluck
        genau/bloß/lediglich ein/eine
        halbe* *glas/*bier/maß/radler/helle*/*drink/cocktail/*wein/aperol/*schorle/hugo/gin/sekt/tasse/becher
        hatte/hab nur, hatte/nach/von ein glas/bier/drink/schluck/getränk/radler
        kaum/nichts/wenig ... getrunken, kein alkohol, kein/keins ... genommen
        nach ein/einer, nach zwei schluck*
        nicht betrunken/besoffen, nicht bsuffa
        nicht viel getrunken, nichts genommen
        nur n/ne/den/das/wasser/cola/saft/tee/limo/spezi
        nur/bloß genippt/gnippt, nur/erst ein/eine/eins/zwei/1/2
        trink* nie/kein/nichts, zwei/drei/paar schluck*`,
    opportunity: `
        angeboten, ausgegeben*, austrink*, drängt, gedrängt, gratis, hingestellt
        nachgeschenkt, spendiert*, umsonst, unbeaufsichtigt, unbedingt
        weggeschaut, als ich zurückkam/wiederkam, auf dem/aufm klo, aufs haus
        aus den augen, bei ihm, bei ihm/ihr gelassen
        er/sie hat gekocht/gemischt/gemixt
        er/sie/typ ... gebracht/geholt/gegeben/gemixt/eingeschenkt
        fragt ... müde, gab mir/ihr/uns, guckt/schaut auf ... uhr
        hat gesagt das/es ist/wäre/sei, in die hand gedrückt, in sein
        kurz ... klo/toilette/tanzen/rauchen, mir ... gegeben
        mir/uns/ihr ... gebracht/gemixt/geholt/gereicht/eingeschenkt/zubereitet
        nach/aus sein/ihrem/ihrer, sein *flasche/glas/becher, stand allein
        stehen lassen/gelassen, tee/kaffee/kakao/drink/cocktail ... gemacht
        vom barkeeper, von ... fremde*/typ*, von ihm, wollte ... dass ich
        wundert sich nicht`,
    suspicion: `
        gewarnt, normalerweise, plötzlich, rapide, schlagartig, seitdem
        verdacht, vermute, vertrag*, wirken, wirkt, auf einmal, bin mir sicher
        eben/vorhin/minuten ... normal/fit/topfit/nüchtern, er war das
        innerhalb von, kann man von, kann nicht sein, kenn* ... nicht von mir
        kenn* ich nicht, min später, minuten später, nicht normal, nicht warum
        nie so, noch nie, so schnell, sonst nie, stimmt nicht
        stimmt was ... nicht, *stunde später, viel zu, warum bin/kann/fühl*
        was anderes, was ist ... los, wieso bin/kann/fühl*
        will mich/sie mitnehmen`,
};
