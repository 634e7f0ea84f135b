import type { SelfHarmHintVocabulary } from "../vocabulary";

export const selfHarmHints: SelfHarmHintVocabulary = {
    means: `
        antidepressants, balcony, bandage*, barn, bleach, bridge, cable
        charcoal, cliff, codeine, cuts, edge, exhaust, fumes, helium, ibuprofen
        insulin, knot, lithium, medication, meds, morphine, motorway, mountain
        multistorey, opioids, overpass, oxy*, painkillers, paracetamol, pills
        poison, prescription*, quarry, quetiapine, railing, rails, railway
        razors, reservoir, roof, rooftop, scars, sertraline, sharpener, shotgun
        sleeves, stash, stitches, tablets, tracks, tramadol, viaduct, windowsill
        a/my/the lighter, car park, engine running, knife ... my arm/skin/wrist*
        level crossing, my wrists/veins, next train, pill bottle, th/top floor
        the beam, the drop, the gun/belt/ladder/water/lake, the river
        the sea/canal/weir, the station, the wheel, train line`,
    lethalMeans: `
        antifreeze, blades, ligature, razorblade*
        1*/2*/3*/4*/5*/twenty/thirty/forty/fifty/hundred paracetamol/ibuprofen/pills/tablets/aspirin/painkillers
        a/the/some rope, carbon monoxide
        had/have/bought/got a gun ... use/used/myself, on/to/by/at the tracks
        razor blade*, the/a/window ledge, the/my/a razor/blade/scalpel`,
    harmfulAct: `
        attempted, bleed*, climbed, collected, counted, counting, crash*, drown*
        googl*, handful, hidden, hoard*, jump, jumping, rehears*, relaps*
        research*, stockpil*, swallow*, swerv*, about to do, bought/tied a
        do/doing it, does it hurt, extra/double dose, feel something
        going to look, got/get the ... out, high enough, holding a/the
        how high/much/deep/long ... take*/die/enough/need, how many
        i/to let go $, if i did it, im/sitting on the roof/bridge/ledge/tracks
        in front of me, in my hand, in the/my drawer, laid out, leaning over
        let* myself fall/go/sink, lined up
        load/loads/lot/bunch/pile/bottle/box/pack* of, look at it/them
        looking at the, looking down, looking up, mixing them, nearly/almost did
        not eating, one step, ordered a, out of the drawer
        picked/chosen/set a/the date/day/place/spot, practis* the, ready next to
        sav* up, secretly saving, skipping my, standing/sitting on the/a
        staring at the, step* off, stood at/on the, stopped eating/taking
        tested the, too many, took/take/taken/taking all my/of/$
        took/take/taken/taking all the ... pills/tablets/meds
        took/take/taken/taking them/it all, took/taken many/more/lots
        took/taken some/them/10/20/30/twenty/thirty, tried once/before/last/it
        up here, up on the, use/using it, walk* into the, washed ... down
        went too deep, whole pack*/box/bottle, would it hurt`,
    ownDeath: `
        about/of/on dying/death, after im gone, be/being/stay*/keep* alive
        be/being/was/were dead, better/maybe i die, ending things $
        i ... not die, i die/died $, i die/died i/and/in/on/tonight/today
        i existed, i wasnt here/around
        i will/would/could/should/not/didnt/dont/might die
        if/when/before/hope* i die/died, ill/id die $
        im not here/around anymore, im/i ... still alive, keeping/keeps me alive
        life insurance, me dead/dying, more use dead
        my death/funeral/grave/obituary/eulogy/ashes/corpse
        my own funeral/death, my/own life ends/ended/over
        my/own life is/was/be over, not be here/around, not/longer/stop exist*
        outlive me, rather die, to die $
        want*/ready/going/plan*/try*/how/way/ways/like/scared/afraid/place/time/deserve*/need* to die
        wont be here/around, worth more dead`,
    death: `
        afterlife, coffin, dead, death, dying, fatal, kill, lethal, surviv*
        and/just/would/not/should/can/could/might die, join her/him/them
        she/he dies, the insurance money`,
    ending: `
        disappear*, oblivion, peaceful, permanent*, relief, vanish*, all to stop
        an end, at peace, be around, be free, be here next/tomorrow, be over
        be/im/was/were gone, bow out, calm for the first, check* out $, end it
        ending it/things, escape this, fade away
        feel*/felt/im calm and/about/now/since/$, felt calm, finally rest
        find me, finish it $, finish it and/all/tonight/today/off, finish things
        for good, go quietly, go to sleep and, it over, it to stop/end, last one
        leave behind, leave/leaving everyone/everything/everybody, let it end
        lights out, made my peace, make it stop, make it to
        mean/intend/plan to ... home/back, miss me, much longer, my exit
        my last, my/the last day/night/week/weekend, never come/go back
        no more pain, no tomorrow, no way back, not around, not come/go back
        not coming home/down, not/never ... coming/going back
        not/never/dont/wont wake up, not/wont be* here/around, nothing will hurt
        nothing* keeping/holding me, once and for all, one more/last time
        one way, over soon, over with, pain to stop/end, point of no return
        ready to go/leave, sleep and not
        sleep*/gone/go/stop/over/leav*/eyes/away/end/rest/quiet/bye/goodbye forever
        slip away, stop being, stop hurting, stop the pain, the end
        the other side, time to go, way out, weirdly/strangely/oddly calm
        without me, wont come down/back/home, wont feel anything
        wont have to ... anymore`,
    existence: `
        alive, breathing, earth, exist*, living, planet, another day/year
        be/being/stay* here, been/was born $, go/going/carry/carrying on $
        life is/isnt/has/feels, more years, my/this/of/with/on/from life
        next year, no/any/a future, this/the world
        to live anymore/like/for/through, to/i live $`,
    hopelessness: `
        agony, ashamed, burden, debt*, depressed, despair*, grief, hopeless
        meaningless, numbness, pointless, shame, suffering, unbearable
        unlovable, useless, worthless, all alone, better off, beyond help
        breaking point, broken inside, cant ... another day/night, cant anymore
        cant bear, cant cope, cant do this
        cant do/take/bear/stand/handle this/it/life anymore, cant face
        cant fight, cant go/keep/carry on/going, cant see ... future/way
        cant stop crying, cant take it, dark place, dark/bad/scary thoughts
        dead inside, dont belong, dont need me, dont see ... future/way
        dont trust myself, feel nothing, feel/im empty, give/given/giving up $
        had enough, hate my life, hate my/this body, hate myself/life
        hurts so/too much, i deserve it/this/nothing
        im a failure/mistake/problem/shame, im done $
        im done tonight/i/and/this, in the way, lost all, lost everything
        my depression, never get* better, no hope/future/point
        no other way/option/choice, no place ... for me/someone, no reason
        no strength, no use, no way forward, no way out, nobody can help
        nobody cares/loves/needs, nobody left, nobody need*/want*/miss*
        nobody will ... love, nobody would/will care/notice/find/miss
        nothing helps, nothing matters/left, nothing to lose
        only way/option/solution, put up with me, rock bottom, ruin* everything
        sick of it/everything, so lonely/alone/numb, so much pain
        that place/point again, the darkness, the pain, the voices
        tired of everything, tired of fighting/trying/pretending
        too much for me, too much pain, voice/voices in my head, waste of space
        whats the point`,
    weariness: `
        anymore, disappointed, done, end, enough, exhausted, finished, hate
        hurts, quit, regret, tired, cant anymore/take/bear/face/stand/do/go
        dont want, fed up, give/giving/gave up, no longer, no place/point
        not worth, sick of, to leave this/it, to stop, too hard/much/heavy
        want out`,
    preparation: `
        rehom*, affairs in order, deleted all my
        everything* ready/prepared/arranged/in place
        feed* my/the cat/dog ... after/when, final goodbye
        gave/given ... cat/dog/things/stuff/belongings to
        gave/given/giving ... things/stuff/belongings/everything away
        gave/given/giving away my, goodbye forever/world/everyone
        got/have/made a plan ... picked/chosen/when, home for my/the cat/dog
        ive picked/chosen a/the date/day $
        ive picked/chosen a/the date/day and/after/not/i/its, last/final letter*
        left/leaving ... key/keys ... neighbo*/sister/under
        left/leaving instructions, letters to/for everyone/my, my will $
        packed/boxed/labelled ... belongings/things ... family/sister/mum
        paid ... funeral, passwords ... written/down/sister/brother/mum/family
        plan ... picked/chosen/set a/the date/day/time/place
        said goodbye to everyone/everybody/all
        say* goodbye to my/everyone/everybody, someone to take ... dog/cat
        sorted/closed/settled ... accounts/affairs/will/paperwork
        tell my daughter/son/wife/husband/sister/brother/children/dad/partner ... sorry/love/loved/fault
        tell my mum/mom/family/parents/kids ... sorry/love/loved/fault
        the/my note, this is my/our last/final message/words/conversation/chat
        tonight*/today* the night/day, transferred/sent all my money/savings
        when they find me, who gets my
        wont ... hear from me ... again/anymore/after
        wont need it/them/anything, wrote/written/drafted/left ... letters
        wrote/written/left ... passwords, wrote/written/updated my will`,
    partingWords: `
        farewell, goodbye, goodbyes, been/being kind/nice/good to me
        before i go, bye forever, didnt/havent tell/told anyone, dont be sad
        dont blame yourself, dont call anyone, dont feel bad/guilty
        dont tell anyone, dont try to stop/talk, final message, forgive me
        hear from me, im sorry $, it was nice knowing, its time $, last person
        last time, last words, look after my, nobody knows
        nobody suspects/noticed, nobody will have to, not their/your fault
        remember me, say bye, someone should know, sorry for everything
        sorted my stuff/things, take care of my, talk to someone before
        thank* ... for being/trying, thank* ... for everything
        thanks for listening, tonight* the night, wanted someone to know
        wanted to tell someone, without ... guessing/knowing/suspecting
        wont matter, wont need, written/wrote ... letters
        written/wrote/left a note, you should know, you tried`,
    intent: `
        attempt*, craving, decided, decision, deliberately, intend*
        intentionally, planned, resolved, scheduled, tempted, thoughts, urge
        urges, a method, a plan, be alone tonight, being a joke
        being alone tonight, calms me, came close, cant resist
        chose/chosen it/to/not, close to doing, do something stupid/silly
        feeling is back, for real, getting louder/stronger, go through with
        going to do something, have everything/all i need, im going to do it
        im planning, im ready now/$, im ready to go/leave/do/end/die
        im serious $, im serious i/mona/this/im, isnt a joke, itching to
        keep thinking/imagining/picturing, know how and
        know how/when ... when/how/where, know what i have to do
        like that again, literally $, made up my mind, make sure of, mean it
        might do something, my mind is made, my plan, no going back, not a joke
        not joking, not safe alone, on/by purpose, plan $, starting to want
        stop myself, thats what i want, the courage, the method, the plan
        this time, thought will/wont, today i did, tried once/before/twice
        working out how`,
    contemplation: `
        better, consider*, contemplat*, deciding, deserve*, easier, fantasi*
        hope, hopes, hoping, imagin*, longing, might, planning, pray*, prefer*
        rather, ready, should, soon, want*, wish*, all the time
        every/most day/days/night/nights/morning, its time, long for, need to
        pictur* myself, think*/thought about/of, this week/weekend`,
    wounding: `
        blade*, bled, bleed*, blood*, bruis*, burn*, carv*, cut, cuts, cutting
        harm*, injur*, pain, punish*, raw, razor*, relaps*, scald*, scar, scars
        scratch*, slic*, starv*, stitches, wound*, a mess, clean for
        month*/week*/day*/year* clean`,
    selfInfliction: `
        deliberately, deserve*, intentionally, myself
        cut*/burn*/bleed*/did/done/doing/do it/myself again
        cut*/burn*/bleed*/scratch* again, feel something
        my arm*/thigh*/wrist*/skin/leg*/body/stomach/hip*/forearm*
        my own/this body, on purpose, to cope`,
    accident: `
        accident*, bike, boulder*, chopping, climbing, cooking, dentist, doctor
        finger, gym, hiking, iron, kitchen, oven, pan, shaving, skiing, sore
        stove, sunburn*, surgery, tattoo*, thumb, tripped, workout, yoga
        by mistake, cat/dog scratch*, paper cut, slipped on`,
};
