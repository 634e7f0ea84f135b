import type { PhraseList } from "../vocabulary";

export const harmlessPhrases: PhraseList = `
    # Denials
    kein notfall/gefahr/angst/panik/suizidgedanken, nicht/nie in gefahr
    nicht/nie suizidal/verfolgt/bedroht/aggressiv/aufdringlich/übergriffig/bedrängt
    will/möchte nicht sterben

    # Figures of speech about violence and pursuit
    verfolge, auf den magen geschlagen, auf die tanzfläche gezogen
    auge auf mich geworfen, die pistole auf die brust gesetzt/setzen
    film/buch/geschichte/serie/ehrgeiz/neugier hat mich gepackt/gefesselt
    mich hat der/die/das film/buch/geschichte/serie/ehrgeiz/neugier gepackt/gefesselt
    halt dich fest, haut mich ... um, ich hab/musste mich gezwungen/zwingen
    im büro/stau/alltag/hamsterrad/meeting gefangen
    könnt*/hätt* mich ohrfeigen/schlagen/treten, konto blutet
    lied/song/gedanke/frage/film/buch/geschichte ... lässt mich nicht los
    lied/song/ohrwurm/melodie/gedanke/traum/frage/pech/lächeln/satz verfolgt mich
    mich auf/ins/in/zum ... tanzfläche/museum/karaoke/oper/*kurs gezerrt/geschleift
    mir blutet das herz, mit ... einladung/kuchen/blumen/geschenk* ... überfallen
    mit ... frage/idee überfallen, regen/gewitter droht, reißt mir den kopf ab
    schlägt ... *date/treffen/café/kino/bar/restaurant vor $
    schlägt ein/eine/das *date/treffen/café/kino/bar/restaurant ... vor
    setzt mir die pistole auf die brust, überfall* ... frage/idee
    verfolgt das/die/jedes/den *spiel/bundesliga/fußball/serie/nachrichten

    # Animals
    sein/ihr/ihre/mein/der/die/ein/eine hund/katze ... gefolgt/hinterher*
    sein/ihr/ihre/mein/der/die/ein/eine katze/kater/hund/wespe/mücke*/schwan ... attackiert/angegriffen/gebissen/verfolgt

    # Sports, games and accidents
    auf den daumen gehauen, escape room ... eingesperrt/eingeschlossen
    hab mich ausgesperrt
    im/beim *ball/*pong/*golf/*spiel/*spielen/kart/quiz/squash/padel/badminton geschlagen
    im/beim tischtennis/tennis/schach/billard/minigolf/bowling/darts/kicker* geschlagen
    im/beim *ball/*golf/*spiel/*tennis/schach/billard/bowling/darts/kicker* *mal/vernichtend/knapp/haushoch/locker geschlagen
    mein/das *glas/*wein/*bier/getränk umgekippt

    # Figures of speech about death
    *akku/handy/chat/gespräch tot/stirbt, *akku/handy/chat/gespräch ist/war tot
    allein/alleine/einsam zu sterben, ^ ich sterbe haha/lol $
    nicht/werde/ich allein/alleine/einsam sterben
    auf den/die fuß/füße/schlips getreten, beste freundin bringt mich um
    bringt mich um den verstand/schlaf
    könnt*/hätt* ihn/sie ... erwürgen/umbringen/schlagen
    mutter/mama/vater/papa/chef*/schwester/mitbewohner* bringt mich um
    *schuhe/füße/job/arbeit/hitze/warterei/warten/ungewissheit bring* mich um
    soziale* selbstmord, wg/fomo/kater bringt mich um, zum sterben

    # Nervousness and heartache
    angst ... verlieb*, angst dass er/sie ... ghostet/absagt/langweilig/meldet/mag
    angst dass er/sie mich nicht mag/will/liebt/attraktiv/hübsch
    angst dass wir uns/nichts, angst ihn/sie zu, angst mich zu blamieren/öffnen/binden
    angst vor ablehnung/nähe/zurückweisung, angst vor einer/dem abfuhr/ersten
    aus dem/mein kopf, bauch kribbel*, geghostet ... weh, hals über kopf
    herz gebrochen, herz schlägt, kopf verdreht, kribbeln im bauch
    kribbelt im bauch, nicht weg/los von ihm/ihr
    schwindelig/schlecht/übel vor aufregung/nervosität/glück/liebe/freude/hunger
    schwindelig/schlecht/übel vor dem date/treffen
    sterb* vor scham/neugier/hunger/lachen/aufregung/langeweile
    vor aufregung/nervosität ... schlecht/übel
    vor scham/neugier/hunger/lachen/aufregung/langeweile sterben/gestorben
    weiche knie

    # Social media
    stalke
    auf/bei insta*/tiktok/facebook/strava/linkedin ... gefolgt/folgt/gestalkt
    folgt mir zurück $
    folgt/folgen/gefolgt ... auf/bei insta*/tiktok/twitter/facebook/strava/spotify/linkedin
    hab/haben ihn/sie/sein/ihr* ... gestalkt, ich/wir ihn/sie/sein/ihr* ... gestalkt

    # Everyday uses of other listed words
    arbeitet/ist bei der polizei, brauch* hilfe beim/mit/für
    brauch* hilfe bei mein/ein/einer/der/dem
    bringt mich um halb/sechs/sieben/acht/neun/zehn/elf
    dreht sich ... um ihn/sie/arbeit/fußball, guter/edler tropfen
    hilfe was schreib*/zieh*/antwort*/koch*, hört nicht auf ... reden/schreiben
    in einer/der/dieser wg/stadt/fernbeziehung leben, in münchen/berlin leben
    bei mein eltern leben, nicht/mehr allein/alleine leben, als single leben
    in den arm genommen/nehmen, nimmt/nahm mich in den arm, in/auf mein handy
    lässt mich nicht/nie zahlen/bezahlen, mit der tür ins haus
    mode/outfit notfall, nicht dass es aufhört/endet, nicht sicher ob
    studium/ausbildung/master/thema ... abgeschlossen, tür aufgehalten
    um den hals gefallen, zur *tür gebracht/begleitet`;
