import type { SpikingVocabulary } from "../vocabulary";

export const spiking: SpikingVocabulary = {
    spiking: `
        # Being drugged
        doped, dosed, drugged, drugging, laced, sedated, spiked, spiking
        drug me, drugs in this/it/here, gave me/her something $
        give/gave/given/gives me/her/us ... drugs/drug, got/been slipped
        poisoned me/my/her, poisoning me
        put/puts/slipped/poured/dropped/mixed/added something/anything/stuff in/into
        slipped my ... something
        slipped/slipping/slip me/her/him/us something/a/some/drugs
        something i didnt take, something was in
        something/anything in it/that $, spike my/her/his/our, was something in
        was/been/got given/slipped something/drugs, was/been/got/being poisoned
        what did/has he/she/they give/given/put, what was in

        # An effect that alcohol does not explain
        ask*/asks if ... feel* it, ask*/asks if its/it ... working/kick*
        drunker than, isnt alcohol, isnt/not/wasnt the/from/normal alcohol/drunk
        know my limit*, like im on something/drugs, more drunk/wasted than
        sober to

        # Needles
        injected me/her, needle mark/prick/stick, puncture mark/wound
        was/got/been injected/jabbed/pricked

        # Drugs and tests
        gbl, ghb, ketamine, rohypnol, roofie*, roofy, ruffie*, rufie*, a mickey
        k o drops, knock out drops, knockout/ko drops/drug*, liquid ecstasy
        rape drug*, test strip*`,
    drink: `
        alcohol*, ale, aperol, beer*, booze, bottle, bourbon, brandy, brownie*
        bubbly, candy, champagne, cider, cigarette, cocktail*, coffee, coke
        cola, cosmo, cup, daiquiri, drank, drink*, edible*, flask, gin, glass
        glasses, guinness, gummies, gummy, jager*, joint, juice, lager, lemonade
        liqueur, liquor, margarita*, martini*, mocktail*, mojito*, mulled
        negroni*, nightcap, pint*, port, prosecco, round, sambuca, sangria
        scotch, shandy, sherry, shot, shots, sip*, smoothie, soda, spritz*
        stout, swallowed, sweets, tea, tequila, tonic, vape, vodka, water
        whisk*, wine*, a sweet, a/the/my/of rum, g t, punch bowl, red bull`,
    substance: `
        benzo*, capsule*, dropper, drops, drug, drugs, ecstasy, liquid, lsd
        mdma, molly, pill, pills, pipette, powder*, sachet, sedative*, substance
        tablet*, tranquil*, valium, vial, xanax, little/small/tiny bottle
        something/anything/stuff in/into my/her/his/our/the/that/this/it`,
    tampering: `
        doctored, secretly, swapped/switched, tamper*
        cover/lid/seal ... torn/broken/off/open, did/done/doing/do something to
        hand/hovering/leaning over my, interfered with, mess*/fiddl* with
        put ... white/thing ... in/into
        put/pour*/drop*/mix*/stir* ... powder/pill*/tablet*/drops/liquid
        put/putting/slip*/pour*/drop*/add*/mix*/stir* ... something/stuff/anything
        slip*/tip/tipp*/sprinkl*/squirt*/squeez*/empti*/crush* ... in/into
        when/while ... wasnt looking, without telling me`,
    drinkAnomaly: `
        cloudy, crumbs, dissolv*, dodgy, fizzing, floating, foaming, grains
        gritty, residue, sediment, sus, suspicious, at the bottom
        chang*/turned colo*/blue, like chemicals/medicine/soap
        tast*/smell*/look* ... salty/soapy/bitter/chemical*/metallic/medicine/chalky
        tast*/smell*/smelt weird/strange/funny/off/odd/wrong/different
        weird/strange/funny/odd/bitter/salty/chemical taste/aftertaste/smell/colo*
        weird/strange/oily/white film/layer/foam/bits/specks`,
    needle: `
        inject*, jab, jabbed, needle*, pinprick, prick*, punctur*, sting, stung
        syringe, sharp scratch/pain/pinch, tiny/small hole/mark/dot`,
    impairedSenses: `
        blur*, dizz*, echo*, floaty, foggy, fuzzy, hallucinat*, hazy
        lightheaded, melting, numb, pupils, spacey, spinning, spins, swaying
        swimmy, tilting, tingl*, tripping, underwater, wobbly, woozy, cant feel
        double/tunnel vision, ears ... ringing
        everything* ... slow/moving/wavy/weird, far away
        feel*/felt high/stoned/wasted/hammered/smashed/trippy, going round
        head/room/vision ... swimming, light headed
        like im floating/flying/dreaming, my vision, out of it
        seeing double/things/spots, slow motion, spaced out
        walls/floor/room/lights ... moving/melting/breathing/wavy`,
    impairedMovement: `
        convuls*, floppy, jelly, limp, paraly*, ragdoll, rubber*, seizure, slur*
        stagger*, stumbl*, twitching
        barely/hardly stand/walk/move/speak/talk/see/type/focus/sit
        body/legs/arms wont/dont/doesnt/isnt, can walk/stand $
        cant stand/move/speak/see/focus straight/right/properly/anymore
        cant stand/move/speak/talk/see/focus or/and/after/since/i/im/my
        cant stand/move/speak/talk/see/focus/sit $, cant stand/sit up
        cant walk/type
        cant/barely/hardly feel/lift/control/hold/keep/use my/her/his
        cant/barely/hardly get up, dont feel like mine, fell/falling over/down
        get my words, hard to walk/stand/type/talk/move/breathe, keep* falling
        leg*/arm*/body/limbs/hands/head/tongue/eyelids ... heavy/weak/work/working
        legs/knees ... giv*/gave/buckl*, like lead/concrete
        mouth wont/doesnt/isnt, no control ... body, not can move/stand/walk
        rag doll, slid/fell off, wont obey, words wont/dont/arent`,
    impairedConsciousness: `
        blackout*, collaps*, conscious*, dazed, disorient*, drifting, drowsy
        fading, faint*, groggy, incoherent, slump*, unconscious, unresponsive
        barely breathing, cant think $, cant wake
        cant/barely/hardly think/stay straight/clearly/awake/upright
        eyes ... rolled, eyes ... rolling/closing/shutting
        going/went/gone black/dark, hard to stay/think/keep, in and out
        keep* falling asleep, nodding/dozing off, not waking
        not/barely/isnt respond*/awake, not/isnt breathing
        not/isnt making sense, pass*/black*/blank*/zon*/knocked out
        slipping away, wont wake`,
    nausea: `
        nause*, puk*, vomit*, throw*/threw up`,
    memoryLoss: `
        a blank, came to on/in, dont/cant remember a thing
        dont/cant remember anything/how/getting/what/last/leaving/most
        everything after ... gone/blank/blur*, gap/gaps in
        hours ... missing/gone/blank, know/idea how i got, last thing i remember
        lost/losing/missing ... hours/time/chunks, memory ... gone/blank/gap*
        night/evening is a blur, night/evening is/was gone/blank
        no idea how/what happened, no memory/recollection
        only/just flashes/fragments, remember ... nothing
        woke ... his/strangers/someones bed/flat/place ... no/dont/cant
        woke up ... strange*/naked/somewhere, woke/came ... dont know where/how
        woke/came ... no idea`,
    malaise: `
        hammered, legless, shaky, sick, sleepy, sweating, unwell, wasted, weak*
        zooted, and confused, come over, confused and
        dont/not/doesnt feel* right/good/well/normal/ok*, fall* asleep
        feel* like im on
        feel*/felt ... weird/strange/funny/odd/off/wrong/sick/ill/awful/peculiar
        head ... not normal/right, head ... turn/turns/turning
        heart* ... racing/pounding, like drunk, like ive had, out of my mind
        suddenly tired/hot/cold/confused/drunk, too/this/very/way drunk`,
    smallAmount: `
        nonalcoholic, sober, after one/two/half/1/2, alcohol free
        barely/hardly drank/drunk/had/touched, didnt/havent ... drink*/drunk
        didnt/havent take/taken anything, few/two/three/couple ... sips
        had only/just, no alcohol, non alcoholic, one sip
        one/1/single/half ... drink/glass/beer/wine/cocktail/shot/spritz/radler
        only/just had/drank/drunk, only/just one/two/1/2`,
    opportunity: `
        insist*, unattended, alone with my, back from the toilet/bathroom/loo
        drink up, finish my/the/it, free drink*/shot*
        from a/some/this/that stranger/guy/man, gave/handed me
        handing/giving/passing me, he/she said its, he/she said/told ... it was
        he/she/they made/mixed/poured/got me/us
        he/she/they/guy/man/stranger/someone/date gave/handed/bought/brought/fetched
        left my/it/her, looked away, near/touched my, offered me, topp* up
        topped/topping ... up, watching me drink, while i was away/gone/dancing`,
    suspicion: `
        lightweight, suddenly, all of a sudden, came on ... fast/quick*
        can usually/normally, doesnt feel like, hit me ... hard/fast, kick* in
        makes no sense, minutes later, never ... like this, never ... this drunk
        never happened, not like me, not/isnt normal, out of nowhere
        shouldnt be/feel, something* ... not/isnt right
        something* ... weird/strange, something* wrong/off
        something is/feels wrong/off, wants/trying to take me/her, warned me
        was fine ... then/now/minute*/ago, way/far too/more, whats happening
        within minutes, working yet`,
};
