import type { GuidanceCatalogue } from "../en/companionGuidance";

export const companionGuidance: GuidanceCatalogue = {
    unsafeNow: {
        intro: "Dein Gefühl ist Grund genug. Bist du in Gefahr, ruf jetzt die 112 an. Auch wenn du dir nicht sicher bist.",
        steps: [
            {
                title: "Geh zu anderen Menschen",
                text: "An die Theke, in einen Laden, ein Hotel, einen belebten Bahnhof. Folgt dir jemand, geh nicht nach Hause und meide ruhige Ecken.",
            },
            {
                title: "Sprich eine Person direkt an",
                text: "„Sie in der blauen Jacke, ich brauche Hilfe. Bitte bleiben Sie bei mir.“ Hat ein Partnerlokal ein Codewort, sag es dem Personal.",
            },
            {
                title: "Geh ohne Erklärung",
                text: "Du musst weder höflich noch ehrlich sein. „Ich muss kurz aufs Klo“ bringt dich zum Personal. Nimm dein Handy mit, alles andere ist ersetzbar.",
            },
            {
                title: "Wenn du nicht wegkommst",
                text: "Geh in einen abschließbaren Raum oder nah an einen Ausgang und stell dein Handy lautlos. Ruf die 112 an und sag zuerst, wo du bist. Kannst du nicht sprechen, bleib in der Leitung.",
            },
        ],
    },
    firstMeetup: {
        intro: "Mit ein paar Entscheidungen vorab kannst du das Treffen entspannt genießen. Die Ausweisprüfung zeigt, wer jemand ist, aber nicht, wie sich jemand verhält.",
        steps: [
            {
                title: "Trefft euch, wo etwas los ist",
                text: "Im Café, in einer Bar oder einem unserer Partnerlokale. Wohnung, Auto und einsame Wege haben Zeit, bis ihr euch kennt.",
            },
            {
                title: "Erzähl jemandem davon",
                text: "Mit wem, wo und bis wann. Plane das Treffen im Chat, um es zu teilen, und stell dir den Sicherheitstimer, wenn du magst.",
            },
            {
                title: "Regle deinen Weg selbst",
                text: "Behalte Adresse und Arbeitsplatz erst mal für dich. Lade dein Handy und schau, wann die letzte Bahn fährt.",
            },
            {
                title: "Behalte dein Getränk bei dir",
                text: "Nimm es direkt vom Personal an. War es unbeobachtet, bestell ein neues.",
            },
            {
                title: "Du darfst jederzeit gehen",
                text: "Nach fünf Minuten, und auch wenn du eingeladen wurdest. „Danke, ich mach mich auf den Weg“ reicht. Wer es gut meint, akzeptiert das.",
            },
        ],
    },
    redFlags: {
        intro: "Ein schräger Moment muss nichts heißen. Achte auf Muster, und vor allem darauf, wie jemand mit einem Nein umgeht.",
        steps: [
            {
                title: "Dein Nein zählt nicht",
                text: "Die Person drängt, schmollt oder verhandelt: über Fotos, noch ein Glas, Sex oder ein Treffen bei ihr zu Hause.",
            },
            {
                title: "Zu viel, zu schnell",
                text: "Große Worte nach wenigen Tagen, pausenlos Nachrichten und Druck, sofort die App zu verlassen.",
            },
            {
                title: "Kontrolle statt Fürsorge",
                text: "Die Person will wissen, wo und mit wem du bist, wird eifersüchtig oder redet deine Freunde schlecht.",
            },
            {
                title: "Die Geschichte ändert sich",
                text: "Details passen nicht zusammen. Fragst du nach, bist du „zu empfindlich“ oder erinnerst dich angeblich falsch.",
            },
            {
                title: "Verachtung oder Wut",
                text: "Gegenüber dem Personal, Ex-Beziehungen oder dir. Nimm Drohungen ernst, auch wenn sie „nur Spaß“ sein sollen.",
            },
            {
                title: "Du brauchst keine Beweise",
                text: "Ein ungutes Gefühl reicht, um es zu beenden. Melden und Blockieren findest du in jedem Chat. Die Person erfährt nicht, wer sie gemeldet hat.",
            },
        ],
    },
    romanceScam: {
        intro: "Wer so betrügt, ist geübt und geduldig und täuscht jeden Tag kluge Menschen. Für Vertrauen musst du dich nicht schämen.",
        steps: [
            {
                title: "Erkenne das Muster",
                text: "Schnell große Gefühle, immer ein Grund gegen ein Treffen, dann ein Notfall, eine Gebühr oder eine todsichere Geldanlage.",
            },
            {
                title: "Schick nichts",
                text: "Kein Geld, keine Gutscheine, kein Krypto, keine Codes oder Ausweiskopien. Leite auch kein Geld und keine Pakete weiter.",
            },
            {
                title: "Nimm das Tempo raus",
                text: "Die Eile ist der Trick. Schlaf darüber und zeig den Chat jemandem, dem du vertraust. Fotos und Videoanrufe lassen sich fälschen.",
            },
            {
                title: "Wenn du schon gezahlt hast",
                text: "Ruf sofort deine Bank an, sichere Chats und Belege, ändere geteilte Passwörter und erstatte Anzeige. Ignoriere Angebote, dein Geld gegen Gebühr zurückzuholen.",
            },
            {
                title: "Wenn mit Fotos gedroht wird",
                text: "Zahl nicht, die Forderungen hören selten auf. Mach Screenshots, melde und blockiere. Das ist Erpressung, und im Unrecht bist nicht du.",
            },
        ],
    },
    spikedDrink: {
        intro: "Dir ist plötzlich schwindelig oder übel, du bist müde oder viel betrunkener als erwartet? Handle jetzt. Es kann in Minuten schlimmer werden.",
        steps: [
            {
                title: "Sag es dem Personal oder Freunden",
                text: "„Ich glaube, in meinem Getränk war etwas. Bitte bleib bei mir.“ Trink nicht weiter und lass das Glas aufheben.",
            },
            {
                title: "Geh nicht mit deinem Date weg",
                text: "Auch nicht mit anderen, die du kaum kennst. Geh nicht allein zur Toilette oder nach Hause, und fahr weder Auto noch Rad.",
            },
            {
                title: "Ruf die 112, wenn es dir schlecht geht",
                text: "Schlaf es nicht aus und löse kein Erbrechen aus. Ist jemand nicht weckbar: 112 und stabile Seitenlage. Atmet die Person nicht normal, beginne mit der Herzdruckmassage.",
            },
            {
                title: "Lass dich schnell testen",
                text: "Bitte in einer Klinik um eine Blut- und Urinprobe. Manche Mittel sind nur etwa 6 bis 12 Stunden nachweisbar. Geh auch hin, wenn es länger her ist.",
            },
            {
                title: "Du bist nicht schuld",
                text: "Egal, was du selbst getrunken oder genommen hast: Dir steht Hilfe zu. Sag es dem Rettungsdienst, damit er dich sicher behandeln kann.",
            },
        ],
    },
    gettingHome: {
        intro: "Nimm den Weg, der sich für dich am besten anfühlt, auch wenn er länger dauert oder mehr kostet.",
        steps: [
            {
                title: "Verabschiede dich im Lokal",
                text: "Du musst dich weder fahren noch begleiten lassen. „Danke, mein Heimweg ist geregelt“ reicht.",
            },
            {
                title: "Mit dem Taxi",
                text: "Bestell es selbst und warte drinnen. Prüfe, ob es deines ist, setz dich nach hinten und schick jemandem die Taxinummer.",
            },
            {
                title: "Mit Bahn, Tram oder Bus",
                text: "Setz dich nach vorn oder zu anderen Leuten. An U-Bahnsteigen gibt es Notrufsäulen, in den Zügen Sprechstellen an den Türen.",
            },
            {
                title: "Zu Fuß",
                text: "Wähl helle, belebte Straßen und lass ein Ohr frei. Ruf jemanden an, oder das Heimwegtelefon, das dich am Telefon begleitet.",
            },
            {
                title: "Wenn dir jemand folgt",
                text: "Geh nicht zu deiner Haustür. Geh irgendwo hinein, wo offen ist, sprich jemanden an und ruf die 112.",
            },
        ],
    },
    afterIncident: {
        intro: "Du bist nicht schuld, egal was du getrunken, getragen oder vorher gewollt hast. Zu erstarren ist eine normale Reaktion. Wie es weitergeht, entscheidest du.",
        steps: [
            {
                title: "Geh an einen sicheren Ort",
                text: "Bist du verletzt oder noch in Gefahr, ruf die 112 an. Wenn es geht, hol dir einen vertrauten Menschen dazu.",
            },
            {
                title: "Lass dich bald untersuchen",
                text: "Auch ohne sichtbare Verletzungen. Die HIV-Vorsorge (PEP) wirkt am besten in den ersten Stunden und muss nach spätestens 72 beginnen. Die Pille danach gibt es ohne Rezept in der Apotheke.",
            },
            {
                title: "Halte dir alles offen",
                text: "Frag in einer Klinik nach vertraulicher Spurensicherung, sie geht ohne Anzeige. Dusch vorher möglichst nicht und heb deine Kleidung in einer Papiertüte auf. Hast du dich schon gewaschen, geh trotzdem hin.",
            },
            {
                title: "Sichere, was du hast",
                text: "Mach Screenshots und schreib auf, woran du dich erinnerst. In Isara kannst du jemanden auch nach dem Blockieren melden: in den Einstellungen unter „Frühere Kontakte“.",
            },
            {
                title: "Sprich, bevor du entscheidest",
                text: "Die Hilfetelefone unten sind vertraulich und erklären dir, was eine Anzeige bedeutet. Für einen Anruf ist es nie zu spät.",
            },
        ],
    },
    crisis: {
        intro: "Wenn du daran denkst, dir das Leben zu nehmen oder dich zu verletzen, verdienst du jetzt Unterstützung. Diese Gefühle können leichter werden, auch wenn es gerade nicht so scheint.",
        steps: [
            {
                title: "Sprich jetzt mit einem Menschen",
                text: "Die Krisentelefone unten sind Tag und Nacht da. Du brauchst nicht die richtigen Worte. „Mir geht es nicht gut“ reicht.",
            },
            {
                title: "Ruf die 112, wenn es akut ist",
                text: "Hast du etwas genommen, dich verletzt oder könntest es gleich tun, ist das ein Notfall. Du kannst auch in jede Klinik gehen.",
            },
            {
                title: "Schaff Abstand",
                text: "Geh weg von allem, womit du dich verletzen könntest, oder gib es jemandem. Lass Alkohol und Drogen jetzt stehen.",
            },
            {
                title: "Bleib nicht allein",
                text: "Schreib jemandem: „Mir geht es richtig schlecht. Kannst du anrufen oder vorbeikommen?“ Es geht erst mal nur um die nächste Stunde.",
            },
        ],
    },
    justListen: {
        intro: "Es muss nichts passiert sein, und nichts muss gelöst werden. Dating kann aufregend, anstrengend und einsam sein, alles in einer Woche.",
        steps: [
            {
                title: "Atme durch",
                text: "Füße auf den Boden. Vier Sekunden einatmen, sechs aus. Mach das dreimal.",
            },
            {
                title: "Fang irgendwo an",
                text: "„Gerade fühle ich mich …“ ist ein guter Anfang. Es muss noch keinen Sinn ergeben.",
            },
            {
                title: "Sei auf deiner Seite",
                text: "Was würdest du einem lieben Menschen in deiner Lage sagen? Das gilt auch für dich.",
            },
        ],
    },
    general: {
        intro: "Was auch los ist, diese drei Dinge helfen.",
        steps: [
            {
                title: "Vertrau deinem Bauchgefühl",
                text: "Fühlt sich etwas falsch an, darfst du gehen. Du schuldest niemandem einen Grund.",
            },
            {
                title: "Bleib unter Menschen",
                text: "Personal und Passanten helfen eher, wenn du eine Person direkt ansprichst.",
            },
            {
                title: "Sag jemandem Bescheid",
                text: "Ruf einen vertrauten Menschen oder eines der Hilfetelefone unten an. Bei Gefahr wähl die 112.",
            },
        ],
    },
};
