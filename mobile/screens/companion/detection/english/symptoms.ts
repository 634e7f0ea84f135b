import type { SymptomVocabulary } from "../vocabulary";

export const symptoms: SymptomVocabulary = {
    impairedSenses: `
        anaesthesia, anaestheti*, anestheti*, blur*, buzzing, detached
        dissociat*, distorted, dizz*, echo*, floaty, fog, foggy, fuzzy, giddy
        hallucinat*, hazy, lightheaded, melting, muffled, numb, pupils, rushing
        spacey, spinning, spinny, spins, swaying, swimmy, swirling, tilt*
        tingl*, tripping, trippy, underwater, vertigo, warping, whirling, wobbly
        woozy, cant feel, cant focus, colo* ... bright/weird, cotton wool
        double/tunnel vision, ears ... ringing
        everything* ... slow/moving/wavy/weird
        feel*/felt high/stoned/wasted/hammered/smashed/trippy, going round
        head/room/vision ... swimming, in a fog/dream/haze, light headed
        like im floating/flying/dreaming, my vision, out of it
        outside/out of my body
        room/floor/ground ... tipping/sliding/turning/shifting
        seeing double/things/spots, slow motion
        sound*/feel*/voices/everything* ... far away, spaced out
        two of everything/him/her
        walls/floor/room/lights ... moving/melting/breathing/wavy
        went/going/gone sideways`,
    impairedMovement: `
        convuls*, drooling, floppy, jelly, limp, mumbl*, paraly*, ragdoll
        rubber*, seizure, slur*, stagger*, stumbl*, twitching, uncoordinated
        unsteady, barely/hardly lift/hold the/a
        barely/hardly stand/walk/move/speak/talk/see/type/focus/sit
        body/legs/arms wont/dont/doesnt/isnt, can walk/stand $, cant see strait
        cant stand/move/speak/see/focus straight/right/properly/anymore
        cant stand/move/speak/talk/see/focus or/and/after/since/i/im/my
        cant stand/move/speak/talk/see/focus/sit $, cant stand/sit up
        cant walk/stand or, cant walk/type, cant/barely typ*/tpye
        cant/barely/hardly feel/lift/control/hold/keep/use my/her/his
        cant/barely/hardly get up, carry* me/her out, dont feel like mine
        falling over/down, fell over, get my words
        hard to walk/stand/type/talk/move/breathe, hold* me/her up
        im/shes/to/only crawl*, keep* falling
        leg*/arm*/body/limbs/hands/head/tongue/eyelids ... heavy/weak/work/working
        legs ... gone/stopped/noodles, legs/knees ... giv*/gave/buckl*
        legs/knees ... mush/noodles/spaghetti, like lead/concrete
        mouth wont/doesnt/isnt, neither walk/talk/speak/stand
        no control ... body, not can move/stand/walk, on the floor ... cant/why
        rag doll, slid/fell off ... chair/stool/seat
        why cant i/she/he walk/stand/move/talk/see/feel, wont obey
        words wont/dont/arent`,
    impairedConsciousness: `
        blackout*, collaps*, comatose, consciousness, dazed, delirious
        disorient*, drifting, drowsy, fading, faint*, groggy, incoherent
        lifeless, slump*, stupor, unconscious, unresponsive, barely breathing
        barely/not/semi/half/hardly/isnt conscious, cant think $, cant wake
        cant/barely/hardly keep ... eyes
        cant/barely/hardly think/stay straight/clearly/awake/upright
        doesnt/dont know her/his/my name, doesnt/dont recognise/recognize me
        eyes ... rolled, eyes ... rolling/closing/shutting
        eyes ... wont/cant ... open, going under, going/went/gone black/dark
        hard to stay/think/keep, in and out, keeled over, keep* falling asleep
        losing it ... eyes, nodding/dozing off, not waking
        not/barely/isnt respond*/awake, not/isnt breathing
        not/isnt making sense, out cold, pass*/black*/blank*/zon*/knocked out
        shutting down, slipping away, wont wake`,
    nausea: `
        nause*, puk*, vomit*, throw*/threw up`,
    memoryLoss: `
        amnesia, a blank, blank spot*, came to on/in
        cant ... remember getting/how, dont/cant remember a thing
        dont/cant remember anything/how/getting/what/last/leaving/most
        everything after ... gone/blank/blur*, gap/gaps in
        hours ... missing/gone/blank, know/idea how i got, last thing i remember
        lost the/a whole/entire night/evening
        lost/losing/missing ... hours/time/chunks, memory ... gone/blank/gap*
        next thing ... morning/woke/knew, night/evening is a blur
        night/evening is/was gone/blank, no idea how/what happened
        no memory/recollection, nothing after, only/just flashes/fragments
        remember ... nothing
        woke ... his/strangers/someones bed/flat/place ... no/dont/cant
        woke up ... strange*/naked/somewhere
        woke up in a/an/his/her ... hotel/room/bed/car/park
        woke/came ... dont know where/how, woke/came ... no idea
        woke/wake ... dont recognise/recognize, zero memory/recollection`,
    malaise: `
        clammy, heavy, queasy, shaky, shivering, sick, sleepy, sluggish
        sweating, sweaty, unwell, weak, weaker, and confused, burning up
        cant breathe, come over, confused $, confused and
        dont/not/doesnt feel* right/good/well/normal/ok*, fall* asleep
        feel* ... terrible/horrible/bad/different, feel* like im on
        feel*/felt ... weird/strange/funny/odd/off/wrong/sick/ill/awful/peculiar
        getting worse, head ... not normal/right, head ... turn/turns/turning
        heart* ... going mad/crazy, heart* ... racing/pounding, like drunk
        like ive had, out of my mind, so/incredibly/unbelievably/insanely tired
        suddenly tired/hot/cold/confused/drunk, weakness in, worse and worse
        wrong with me/her`,
    intoxication: `
        battered, blitzed, drunk, hammered, intoxicated, legless, mortal
        paralytic, plastered, shitfaced, sloshed, smashed, stoned, trashed
        wasted, wrecked, zooted, a mess, im/shes/feel*/felt high
        messed/fucked up, off my/her face/head, this/so/completely gone`,
    inability: `
        barely, cant, hardly, impossible, losing, struggling, trouble, wont
        arent working, hard to, isnt working, not working, stopped working`,
    bodyFunction: `
        arms, awake, balance, body, breathe, eyelids, eyes, feet, fingers, focus
        hands, head, knees, legs, limbs, move, remember, speak, stand, tongue
        upright, vision, walk, words, get off, get up, sit up
        the floor/ground/pavement`,
    onset: `
        afterwards, since, after that/it/the/a/one/two/his/her/drinking
        already drank/had/drunk, and/but now, hour later
        minutes/min/mins later/after/ago, now im/i/my/shes/she/everything*
        then i/my/everything`,
};
