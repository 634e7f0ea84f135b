import type { SelfHarmVocabulary } from "../vocabulary";

export const selfHarm: SelfHarmVocabulary = {
    suicide: `
        # Ending one's life
        kms, sewerslide, suicid*, unaliv*, check* out ... for good/permanently
        do something drastic/final/permanent, do/doing away with myself
        end of/to my life, end/ending everything, end/ending it all
        end/ending it/things for good
        end/ending it/things tonight/today/forever/permanently
        end/ending myself, end*/take/taking/took my life
        end*/take/taking/took my own life, finish*/stop/leave my/this life
        going/ready/about/bout/decided/plan* to end it $, having si
        kill/hang yourself/oneself
        kill*/hang*/drown*/poison*/shoot*/suffocat*/off/offing/top myself
        put an end to myself/everything, think*/thought* about/of ending it $
        tonight* ... night i ... do it, want to end it $
        want/going/ready to end things $

        # Following someone who has died
        be with my ... heaven, died/dead/passed ... join* him/her
        join my/him/her ... heaven/dead/died
        think*/thought*/want* ... join* him/her ... died/dead/heaven/grave

        # Not expecting to live
        dont plan/intend/expect ... making/make it to, ill/will be dead
        last night/day on earth, last night/day/hours alive, live to see
        not going to be here/around, not going to wake up
        see/reach my next birthday, see/reach/make another/next birthday/year
        wont be here/around ... anymore/longer, wont wake up tomorrow
        wont/not ... be alive, wont/not ... make it through the night
        wont/not ... make/making it to ... birthday/christmas
        wont/not be here/around next/by/tomorrow/after/when

        # Notes, goodbyes and earlier attempts
        another/previous/last attempt $, could have saved me
        crisis line/hotline, goodbye/farewell letter*/note*
        said/saying my goodbyes, this is goodbye
        tried/attempted once last/before ... again, when i tried last
        when/if they/someone find* my body, wrote/written/writing the/my note

        # Method
        noose, od, overdos*, and drown $
        drank/drink/swallowed bleach/poison/antifreeze
        driv*/drove/crash*/swerv*/steer* ... into ... wall/tree/oncoming/barrier
        enough/take to kill, high*/tall* ... jump
        jump* off/from ... bridge/roof/balcony/building/cliff
        jump*/step*/walk*/lie/lying ... front of ... train/*bahn/bus/tram/truck/car
        jump*/step*/walk*/swerv* into traffic, let* myself drown/die
        lethal/fatal dose, painless* way*/method*/death
        pictur*/imagin*/see myself hanging/dead/jumping/dying
        taken/took 20/30/40/50/twenty/thirty/forty of
        throw*/threw myself off/under/in/out/from, ways/how/way to die

        # Of someone else
        end/ending her/his/their life, end/take/taking her/his/their own life
        kill*/hang*/drown*/harm*/cutting herself/himself/themselves/themself`,
    deathWish: `
        # Not wanting to go on
        cant go/carry on $, cant go/carry on like/anymore/living
        cant keep living, cant live like this, cant promise ... safe/alive
        deserve to live, done living, done with being here/alive
        done/finished with life/living, dont belong in/on this world/earth
        dont see myself ... around/alive/living, dont think ... be alive
        dont want this life, dont want to be ... world/earth/planet
        dont want to be alive, dont want to be here/around anymore/$
        dont want to be in life, dont want to continue $
        dont want to go/carry on, dont wish/intend to live
        dont/longer want to live $
        dont/longer want to live anymore/like/at/any/and/i/im/but/if/without
        dont/no want live/life, giv*/gave up on life/living, leave this world
        life to be over, life to end/stop, living/life/existing hurts
        no longer alive/here/around, no longer wish to live
        not meant for this world, not/dont ... safe with/from myself
        not/longer in/on this world/earth/planet
        not/stop/cant go/going/keep/carry on living, over being alive
        ready to go ... forever/good, regret surviving, shouldnt be alive
        stop being alive, tired to live
        tired/sick/enough of living/life/existing
        tired/sick/hate ... being alive, want out of ... life/world
        want to live in/with this/the/myself ... world/pain/anymore
        want/need it/everything/pain/life ... to/be end/stop/over $
        want*/need it/everything/this ... to stop/end $
        want/need it/this all to end/stop/be, why ... im/i alive
        why ... keep/bother living, wish ... end it

        # Wishing for death
        be dead than, better off dead, dont/wont care/mind if i die/died/live
        dying/death ... only/relief/easier/answer/peaceful/welcome
        god ... take/takes me, hope/wish ... car/bus/truck hit*/run*
        hope/wish i die/died, i should/rather die, id rather die $
        if i died/die ... relief/better/easier/fine, im/i better dead
        let me die, my own death, peace with dying/death
        think* about is dying/death
        think*/thought*/fantasi*/dream* about/of dying/death, want die
        want*/rather/should/deserve ... be dead
        want*/wish/ready/deserve/decided/like/need/hope/hoping/plan* to die
        wish ... dead, wish ... killed me, wish ... would kill me
        wish i had died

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
        nothing left for me, only thing/reason keeping me, reason to live
        reason* to stay/be/keep alive/living, see no point ... life/living
        see the point of/in my life

        # Wanting to vanish, or never to have existed
        cease to exist, disappear/vanish for good
        disappear/vanish/gone forever/permanently
        dont/longer want to exist/breathe, easier to be dead/gone, not exist
        rather not be/exist alive/here/$, shouldnt ... been born, shouldnt exist
        stop/cease/quit existing/living
        think*/thought* about/of not/being being/existing/dead/gone
        want to disappear/vanish $, want to disappear/vanish and/from
        want to fade/waste away, wish ... could die/disappear/vanish
        wish ... never ... born/existed
        wish ... wasnt/didnt alive/here/exist/born
        wish/want ... was/were/be gone

        # Not waking up
        dont/never want to wake
        hope/hoping/wish/pray* ... dont/didnt/wont wake/survive
        if i ... never woke, never woke up, never/not wake up
        not waking up again/$, rather not live/wake, sleep and stay asleep
        sleep forever, slip/pass/die ... in my sleep
        wish ... could sleep ... forever/never

        # Feeling like a burden
        better/happier/easier ... without me
        better/happier/relieved ... if i died
        if i disappeared/vanished/died ... nobody
        if i was/were/wasnt gone/dead/around/alive, im ... burden
        nobody ... have/has to ... with me, nobody/anyone ... care/notice if i
        nobody/anyone ... miss me, once/when/after im gone/dead
        wont be a problem/burden/bother ... longer/anymore/soon`,
    selfInjury: `
        # Hurting oneself
        selfharm*, cause/causing/inflict* myself pain, deserve pain
        deserve the/to pain/hurt/suffer/bleed, do something ... myself $
        do/doing/did/done something/it/this/anything to myself
        hitting/banging my head, hurt*/cut*/burn* my body
        hurt*/cut*/burn* my own body/arm*/skin/leg*
        hurt*/harm*/cut/cutting/burn*/hit/hitting/punch*/scratch*/stab* myself
        i hit/bang*/smash* my head against
        injur*/punish*/starv*/bite/biting/slap*/chok*/strangl* myself
        make myself bleed/hurt/suffer, pain on myself, pain to my body/myself/me
        punch*/hit/hitting/pinch* my legs/thighs/head/arms ... till/until
        self harm*/injur*, something stupid/bad to myself
        stopped eating ... punish/die/disappear, until/till i bleed/bruise
        urge* to sh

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
        i cut/hurt me, scratch*/claw* my arm*/skin/leg* raw/open/bloody
        slit*/slash*/slic*/cut/cutting/burn*/carv* my wrist*/arm*/thigh*/leg*/skin
        started/been/stop/about/of cutting $, urge* to cut
        urge*/want*/need*/going to cut $, want/need to cut again/so/and`,
    unattributedHarm: `
        be dead by/soon/tomorrow/tonight, going to die tonight/today`,
    means: `
        antidepressants, balcony, blade, blades, bleach, bridge, cliff, codeine
        cuts, edge, exhaust, ibuprofen, insulin, ledge, lighter, medication
        meds, opioids, painkillers, paracetamol, pills, poison, railing, rails
        razor*, roof, rooftop, rope, scalpel, scars, sharpener, tablets, tracks
        tramadol, box cutter, knife ... my arm/skin/wrist*, my wrists/veins
        next train, the river, th/top floor`,
    harmfulAct: `
        attempted, bleed*, climbed, collected, counted, counting, drown*, googl*
        handful, hoard*, jump, jumping, relaps*, research*, stockpil*, swallow*
        bought/tied a, do/doing it, extra/double dose, feel something
        holding a/the, how many, im/sitting on the roof/bridge/ledge/tracks
        in front of me, in my hand, laid out, leaning over, let go $
        let* myself fall/go/sink, lined up
        load/loads/lot/bunch/pile/bottle/box/pack* of, looking at the
        looking down, looking up, one step, ordered a, sav* up
        standing/sitting on the/a, staring at the, step* off, too many
        took/taken some/them/10/20/30/twenty/thirty
        took/take/taken/taking all my/of/$
        took/take/taken/taking all the ... pills/tablets/meds
        took/take/taken/taking them/it all, tried once/before/last/it
        use/using it, washed ... down, whole pack*/box/bottle`,
    death: `
        alive, death, died, disappear*, dying, forever, funeral, permanent*
        relief, survive, all to stop, an end, at peace, be here next/tomorrow
        be over, be/im gone, be/was/were/im dead, end it, ending it, for good
        it over, it to stop/end, make it stop, no tomorrow, not coming back
        not/wont be* here/around, pain to stop/end, sleep and not, the end
        to/i/ill/just/and die, wake up, way out`,
    hopelessness: `
        burden, depress*, despair*, hopeless, meaningless, pointless, unbearable
        worthless, breaking point, cant anymore, cant cope
        cant do/take/bear/stand/handle this/it/life anymore
        cant go/keep/carry on/going, cant stop crying, dark place
        dark/bad/scary thoughts, dont trust myself, feel/im empty
        give/given/giving up $, had enough, hate my life, hate myself/life
        im done $, im done tonight/i/and/this, never get* better
        no hope/future/point, no way out, nobody can help
        nobody cares/loves/needs, nobody will ... love, nothing helps
        nothing matters/left, put up with me, sick of it/everything
        so lonely/alone/tired/numb, so much pain, that place/point again
        the pain, tired of everything, tired of fighting/trying/pretending
        too much pain, waste of space`,
    preparation: `
        affairs in order, final goodbye
        gave/given ... cat/dog/things/stuff/belongings to
        gave/given/giving ... things/stuff/belongings/everything away
        gave/given/giving away my, goodbye forever/world/everyone
        got/have/made a plan ... picked/chosen/when, home for my/the cat/dog
        tell my mum/mom/family/parents/kids ... sorry/love/loved/fault
        this is my/our last/final message/words/conversation/chat
        when they find me, wont ... hear from me ... again/anymore/after
        wrote/written/updated my will`,
    partingWords: `
        goodbye, goodbyes, been/being kind/nice/good to me, dont be sad
        dont blame yourself, dont feel bad/guilty, final message, forgive me
        hear from me, im sorry $, its time $, last time, look after my
        nobody will have to, not their/your fault, remember me
        sorry for everything, sorted my stuff/things, thank* ... for everything
        thanks for listening, tonight* the night, wanted someone to know
        wanted to tell someone, wont matter, wont need
        written/wrote ... letters, written/wrote/left a note`,
    intent: `
        attempt*, deliberately, intentionally, planned, tempted, thoughts, urge
        urges, calms me, for real, getting louder/stronger, go through with
        i mean it, im going to do it, im ready, im serious, ive decided
        ive/made/got a plan, keep thinking/imagining/picturing
        know how/when ... when/how/where, made up my mind, not joking
        on/by purpose, picked/chosen a/the date, picked/set/chosen the/a day
        stop myself, the courage, thought will/wont
        weirdly/strangely/oddly calm`,
};
