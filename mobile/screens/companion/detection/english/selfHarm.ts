import type { SelfHarmVocabulary } from "../vocabulary";

export const selfHarm: SelfHarmVocabulary = {
    suicide: `
        # Ending one's life
        kms, sewerslide, suicid*, unaliv*, catch the bus ... for good
        check* out ... for good/permanently
        destroy*/delet*/eras*/murder*/gas/gassing/yeet* myself
        do something drastic/final/permanent, do/doing away with myself
        do/doing/did myself in, do/doing/done myself a mischief/harm, end me $
        end my existence/suffering/misery, end of/to my life
        end*/take/taking/took my life, end*/take/taking/took my own life
        end/ending everything, end/ending it all, end/ending it/things for good
        end/ending it/things tonight/today/forever/permanently
        end/ending it/everything with ... pills/tablets/rope/knife/blade
        end/ending myself, end/ending/take/taking their lives
        end/ending/take/taking their own lives, everything ready to end it
        finish* myself, finish*/stop/leave my/this life
        get it over with ... life/die/dying
        going/ready/about/bout/decided/plan* to end it $, having si
        hop*/want*/wish* it/itll/they/theyll/this ... kill/kills me
        i will/want/must me kill, just end it $, just end it and/im/i
        kill*/hang*/drown*/poison*/shoot*/suffocat*/off/offing/top myself
        kill/hang yourself/oneself, log* off/out ... life/permanently/forever
        put an end to it all, put an end to myself/everything
        put myself down/out, rather/might end it, stop my heart
        switch/turn myself off, take myself out $
        think*/thought* about/of ending things $
        think*/thought*/consider*/contemplat* about/of/on ending it
        tonight* ... night i ... do it, topping myself
        tried/try/trying/attempted/planning/intend*/rather/might/could/should/will/ill to/just end it
        unsubscrib*/resign*/retir*/opt* from/out ... life/living/existence
        want to end it $, want/going/ready to end things $

        # Following someone who has died
        be with ... other side, be with my ... heaven, be with my late/dead
        died/dead/passed ... join* him/her, join my/him/her ... heaven/dead/died
        join the dead, join* my late/dead
        join*/follow* ... grave/afterlife/heaven
        think*/thought*/want* ... join* him/her ... died/dead/heaven/grave

        # Not expecting to live
        by the time you/anyone/they/someone read*/find*/notice*
        dont plan/intend on/to being/be here/around
        dont plan/intend/expect ... making/make it to
        dont want to make it to/past/through
        dont want to reach/turn/see 2*/3*/4*/5*/6*/7*/8* $
        i wont see the morning/sunrise
        i/ill wont/not/never see/reach/turn 1*/2*/3*/4*/5*/6*/7*/8*/thirty/forty/fifty/spring/summer/christmas
        ill/will be dead, last day/night in/of this/my life/world
        last night/day on earth, last night/day/hours alive
        last time we/well/ill/i talk/speak/write, live to see my/next/another
        nobody would find me/my for/body, not going to be here/around
        not going to wake up, not/wont be ... this world
        see myself ... making/reaching/turning, see/reach my next birthday
        see/reach/make another/next birthday/year
        wont be here/around ... anymore/longer
        wont be here/around/alive in/for/to/much/on/this, wont wake up tomorrow
        wont/not ... be alive, wont/not ... make it through the night
        wont/not ... make/making it to ... birthday/christmas
        wont/not be here/around next/by/tomorrow/after/when

        # Notes, goodbyes and earlier attempts
        samaritans, another/previous/last attempt $, attempt ... failed/survived
        cant have stopped/saved/prevented, could have saved me
        crisis chat/team/number, crisis line/hotline, failed attempt
        goodbye/farewell letter*/note*
        goodbye/farewell text*/message*/email*/video*
        nothing ... could have done/said, said/saying my goodbyes
        surviv* an/my/the attempt, tell my ... i loved/im, this is goodbye
        tried once/before ... again, tried/attempted once last/before ... again
        when i tried last, when/if they/someone find* my body
        wrote/written/writing the/my note

        # Method
        noose, od, overdos*, and drown $, around my neck ... myself
        drank/drink/swallowed bleach/poison/antifreeze
        driv*/drove/crash*/swerv*/steer* ... into ... wall/tree/oncoming/barrier
        dying/death hurt, dying/death painful, enough ... not wake
        enough/take to kill, got/have the means, high*/tall* ... jump
        hose ... exhaust, how many ... would/will/does it take
        i want/might/will to jump $, ill/might jump $
        im/ill going/about to jump $
        jump* off/from ... bridge/roof/balcony/building/cliff
        jump*/step*/walk*/lie/lying ... front of ... train/*bahn/bus/tram/truck/car
        jump*/step*/walk*/swerv* into traffic, let* myself drown/die
        lethal/fatal dose, painless* way*/method*/death
        pictur*/imagin*/see myself hanging/dead/jumping/dying
        quickest/easiest/fastest/surest way to die/end
        quickest/painless way to go $, stones in my pockets
        stop* wearing ... seatbelt, swallowed them all
        swallowed/took/taken everything/all i had/could
        take/swallow them all tonight/now
        taken/took 20/30/40/50/twenty/thirty/forty of
        throw*/threw myself off/under/in/out/from, tie a rope/ligature
        tied ... rope, took/taken/swallowed all her/his/their pills/tablets/meds
        turn/jerk*/yank*/turning ... the wheel ... want*/tempt*/think*/would
        ways/how/way to die, weight* ... pockets ... river/water/lake

        # Of someone else
        do/doing something to herself/himself/themselves
        end/ending/take/taking her/his/their life
        end/take/taking her/his/their own life, hurt*/off herself/himself
        kill*/hang*/drown*/harm*/cutting herself/himself/themselves/themself`,
    deathWish: `
        # Not wanting to go on
        cant go/carry on $, cant go/carry on like/anymore/living
        cant keep living, cant live like this, cant promise ... safe/alive
        cant/dont ... this life anymore, deserve to live, done living
        done with being here/alive, done/finished with life/living
        dont belong in/on this world/earth
        dont see myself ... around/alive/living, dont think ... be alive
        dont think ill be around/here/alive, dont want a future/tomorrow
        dont want this life, dont want to be ... world/earth/planet
        dont want to be alive, dont want to be here/around anymore/$
        dont want to be in life, dont want to go/carry on
        dont want to see tomorrow/another
        dont want to wake/exist/continue/survive, dont wish/intend to live
        dont/longer want to live $
        dont/longer want to live anymore/more/like/at/any/and/i/im/but/if/without
        dont/no want live/life, giv*/gave up on life/living, had enough ... life
        hate living/existing
        hop*/wish* i dont/wont/never see tomorrow/morning/another
        leave/leaving/left/exit/quit* this world/earth/life/planet
        life ... isnt/not for me, life is/was over $, life to be over
        life to end/stop, live or not/die, lived long enough
        living/life/existing hurts, no longer alive/here/around
        no longer wish to live, no will/wish/desire to live/exist/continue
        not cut out for life/living, not meant for this world, not more to live
        not to be here/alive/around, not to live
        not/dont ... safe with/from myself, not/isnt worth living
        not/longer in/on this world/earth/planet
        not/stop/cant go/going/keep/carry on living, over being alive
        overstayed ... life/earth, ready to go ... forever/good
        regret surviving, shouldnt be alive
        shouldnt be here/on ... earth/world/planet, stop being alive
        tired to live, tired/sick/done/finished/bored ... be/being alive
        tired/sick/enough of living/life/existing
        tired/sick/hate ... being alive, want not ... to live $
        want out of ... life/world
        want to live in/with this/the/myself ... world/pain/anymore
        want*/need it/everything/this ... to stop/end $
        want/need it/everything/pain/life ... to/be end/stop/over $
        want/need it/this all to end/stop/be, why ... im/i alive
        why ... keep/bother living, wish ... end it

        # Wishing for death
        be dead than, better off dead, dont/wont care/mind if i die/died/live
        dying/death ... only/relief/easier/answer/peaceful/welcome
        envy ... dead, god ... take/takes me
        hop*/wish* ... get/got hit/cancer/killed
        hop*/wish* ... heart stop*/giv*, hop*/wish* ... plane/bus/train crash*
        hope*/pray* i die, hope/wish ... car/bus/truck hit*/run*
        hope/wish i die/died
        hoping/wishing ... car/bus/truck/lorry/train ... hit*/run*
        i should/rather die, id rather die $
        if i died/die ... relief/better/easier/fine, im going to die $
        im/i better dead
        intend*/chosen/choose/prefer/long*/pray*/wanting/wants/trying to die $
        intend*/chosen/choose/wanting/wants to die, jealous ... dead/died
        let me die, long* for death, my own death
        not scared/afraid ... die/dying/death, only ... is to die
        peace with dying/death, rather die than live/go/keep/carry/be
        think* about is dying/death
        think*/thought*/fantasi*/dream* about/of dying/death, want die
        want*/rather/should/deserve ... be dead
        want*/wish/ready/deserve/decided/like/need/hope/hoping/plan* to die
        wish ... dead, wish ... killed me, wish ... would kill me
        wish for/of death, wish i had died, wont mind dying

        # Seeing no reason to live
        dont see ... point ... anything/being
        dont/cant see ... reason/point ... living/live/going/alive
        life ... no meaning/sense/point, life is/feels pointless/meaningless
        life/living ... not/isnt worth, lost ... will to live
        no meaning ... life, no point ... being here
        no/any reason/point to/in go*/keep*/carry* on/going
        no/any wish/desire/will to go/carry/live
        no/any/whats ... point/reason/will/sense ... living/live/alive/existing
        nothing ... live for, nothing keeping/holding me here/alive/going
        nothing left for me, nothings keeping/holding me
        only thing/reason keeping me, reason to live
        reason* to stay/be/keep alive/living, see no point ... life/living
        see the point of/in my life

        # Wanting to vanish, or never to have existed
        cease to exist, disappear/vanish for good
        disappear/vanish/gone forever/permanently
        dont/longer want to exist/breathe, easier to be dead/gone
        never ... been born, not exist, not existing
        rather not be/exist alive/here/$, shouldnt ... been born, shouldnt exist
        stop breathing ... wish/hope/want, stop/cease/quit existing/living
        think*/thought* about/of not/being being/existing/dead/gone
        want to disappear/vanish $, want to disappear/vanish and/from
        want to fade/waste away, wasnt/never born
        wish ... could die/disappear/vanish, wish ... never ... born/existed
        wish ... wasnt/didnt alive/here/exist/born
        wish/want ... was/were/be gone

        # Not waking up
        about/of not waking, dont/never want to wake
        hope/hoping/wish/pray* ... dont/didnt/wont wake/survive
        if i ... never woke, never woke up, never woken, never/not wake up
        not waking up again, rather not live/wake
        sad/sorry/angry/disappoint*/upset/gutted ... i woke/wake/survived
        sleep and never, sleep and stay asleep, sleep forever
        slip/pass/die ... in my sleep, wish ... could sleep ... forever/never

        # Feeling like a burden
        better ... me dead/gone, better/happier/easier ... without me
        better/happier/relieved ... if i died
        if i disappeared/vanished/died ... nobody
        if i was/were/wasnt gone/dead/around/alive, im ... burden
        nobody ... have/has to ... with me, nobody ... miss/mourn me
        nobody/anyone ... care/notice if i, nobody/anyone ... miss me
        once/when/after im gone/dead, waste of oxygen/air/life
        wont be a problem/burden/bother ... longer/anymore/soon
        wont be anyones/your/their/a problem/burden, world ... without me`,
    selfInjury: `
        # Hurting oneself
        selfharm*, as a punishment ... myself
        beat/beating/whip*/scald*/wound*/mutilat*/slic*/slash*/carv*/claw*/pinch*/bruis* myself
        bleed*/cut*/blood/burn* ... did it/this/that myself
        cause/causing/inflict* myself pain, deserve pain
        deserve the/to pain/hurt/suffer/bleed
        did it/this/that myself ... bleed*/cut*/blood
        dig*/dug ... nails into my, do something ... my arm*/wrist*/leg*/skin
        do something ... myself $
        do/doing/did/done something/it/this/anything to myself
        hurt/injured myself ... gym/running/skiing/climbing/bouldering ... purpose
        harm/damage/violence to/on/against myself, hitting/banging my head
        hurt*/cut*/burn* my body, hurt*/cut*/burn* my own body/arm*/skin/leg*
        hurt*/harm*/cut/cutting/burn*/hit/hitting/punch*/scratch*/stab* myself
        hurt/harm/pain to myself, i dig/dug my nails
        i hit/bang*/smash* my head against
        i burned/burnt my arm/hand/leg/wrist on the iron/oven/stove/pan/grill ... purpose/deliberately
        i burned/burnt myself on the iron/stove/pan/grill ... purpose/deliberately
        i scalded/cut/burned/burnt/hurt my ... deliberately/purpose/intentionally
        i/^ scratch*/claw*/pick*/bit/bite my arm*/leg*/skin/thigh* ... until/till
        injur*/punish*/starv*/bite/biting/slap*/chok*/strangl* myself
        make myself bleed/hurt/suffer
        making/made/makes myself bleed/hurt/suffer, need/want to bleed
        need/want to feel pain, not to cut right/tonight/again/today/but/and
        not to sh/relapse, pain on myself, pain to my body/myself/me
        pull* my hair out ... blood/bleed*
        punch*/hit/hitting/pinch* my legs/thighs/head/arms ... till/until
        put* ... cigarette* out on my/myself, reopen* ... wound*/cut*/scar*
        self harm*/injur*, something stupid/bad to myself
        stopped eating ... punish/die/disappear
        tak* ... blade/knife/razor/lighter/scissors to my
        take/taking/took it out on my body/skin/arm*
        took ... blade/knife/razor/lighter/scissors to my
        until/till ... draw/drew blood, until/till i bleed/bruise, urge* to sh

        # Fear of harming oneself
        danger to myself, ill/id/might/could do to myself, keep myself safe
        safe/protect* ... from myself, scared/afraid of myself
        trust myself ... alone/tonight/pills

        # Relapse
        clean ... relapsed, clean streak, relaps* ... sh/cutting, sh ... relaps*
        sh again

        # Cutting and burning
        cut too deep, cutting/cut again/deeper, fresh/new cuts
        hide/hiding ... cuts/scars, i cut tonight/today/last/again/$
        i cut/hurt me, i dont/wont cut $, i might/will/could/should cut $
        ive cut $, ive/i been cutting, ive/im cut/cutting again/tonight/and
        made/make/making cuts, not to cut $
        scratch*/claw* my arm*/skin/leg* raw/open/bloody
        slit*/slash*/slic*/cut/cutting/burn*/carv* my wrist*/arm*/thigh*/leg*/skin
        started/been/stop/about/of cutting $, stop/keep me ... cutting $
        urge* to cut, urge*/want*/need*/going to cut $
        want/need to cut again/so/and, wanted/wanting to cut so/again/and
        wanted/wanting/tempted to cut $`,
    unattributedHarm: `
        be dead by/soon/tomorrow/tonight, going to die tonight/today
        look*/seem* like an accident, wont/not/never live to see`,
};
