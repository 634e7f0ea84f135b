import type { DangerHintVocabulary } from "../vocabulary";

export const dangerHints: DangerHintVocabulary = {
    otherPerson: `
        bf, bloke, blokes, boss, boyfriend, boys, brothers, colleague, creep
        driver, drunks, dude, ex, fans, fiance, flatmate, gentleman, gf
        girlfriend, group, guy, guys, he, hed, hes, him, his, husband, lads, lady
        landlord, mates, men, neighbor, neighbour, partner, roommate, she, shes
        someone*, stepdad, stepfather, stranger*, them, they, theyll, theyre
        theyve, uncle, wife, woman, a gang, a person
        a/the/this/that/some/same/old/strange man, her date
        her son/brother/friends, ^ man, my date/match, the couple
        with/of/from her`,
    weapon: `
        acid, armed, blade, boxcutter, cleaver, crowbar, gun, handgun, hatchet
        *knife, knuckle*, machete, petrol, pistol, rifle, scissors, screwdriver
        shard, shotgun, taser, weapon*, wrench, a bat/hammer/axe/belt
        baseball bat, bottle in his, box cutter, broken/smashed bottle/glass
        duct tape
        got/has/holding/grabbed a bottle/brick/chain/pipe/stick/club/lighter
        his belt, iron/metal bar/pipe, pepper spray, rope and tape, the poker, tyre/tire iron`,
    aggression: `
        abusive, aggressive*, aggro, berserk, brandish*, clench*, furious, harass*
        livid, maniac, menacing, rage, raging, rampage, seething, shoved, shoving
        smashing, snarling, swinging, trashing, tweaking, unhinged, wrecking
        become/became/turned/got unpleasant/nasty/scary
        break*/smash*/destroy*/trash* everything
        calling us/me ... faggot*/dyke*/tranny/whore/slut/bitch
        completely/totally lost it, doing 180/190/200/220
        driving dangerously/drunk, driving like, flipp* out
        getting/being scary/nasty/rough/handsy
        going/went/gone crazy/mad/nuts/ballistic/psycho, hear ... screaming
        hes/shes crazy/insane/psycho/mad $, hes/shes lost/losing it
        hes/shes on drugs/coke/meth/something
        hes/shes/theyre/is/started/keeps screaming, in my face, kicking off
        lashing/lashed out, lost/losing his/her temper, off his/her head
        out of control, punch* the/a/my wall/door/window
        reached/reaching for something, scream*/shout*/yell* at me/us
        shout*/scream* on me, smashed a/the/my, squaring up, tearing ... apart
        throwing/breaking things/stuff/plates/bottles/furniture
        throwing/threw stones/rocks/bottles/glass*/chairs, waving a/the`,
    terror: `
        frightened, petrified, terrified, whispering, dont know where i/im/we
        going to die here, im shaking/trembling
        im so/really/very scared/afraid $, scared of what, scared shitless
        scared to death, so/really/very scared/afraid hes/he/and/of/please/right
        too scared/afraid to move/leave/go/walk/come`,
    fear: `
        afraid, creepy, crying, dread*, fear, froze, frozen, panic*, paralys*
        paralyz*, scared, scary, shaking, sobbing, spooked, trembling, uneasy
        unnerv*, bad feeling, cant breathe, cant move, creep* me out, dont dare
        dont like this, feels wrong/off, freak* ... out, gut ... says/telling
        nightmare ... real, something* is off/wrong`,
    plea: `
        hurry, police, security, cant talk/call/speak, ^ help, help $, help me $
        how do i get out/away, need help, please help, someone please`,
    urgency: `
        urgent*, dont know what to do, happening now, quick $, right now
        what do i do`,
    hostility: `
        angrier, angry, atm, bitch, catcall*, cursing, dangerous, dyke*, faggot*
        glaring, growl*, hammered, hiss*, homophobic, insult*, jealous, jeering
        leering, mocking, nasty, pacing, punish*, racist, ranting, regret, revenge
        scream*, setup, shout*, slurs, slut, smirk*, snapped, sneer*, spitting
        swearing, taunt*, temper, tranny, wasted, whore, worse, yell*, a trap
        been drinking, calling me names, cash machine, changed completely
        crash ... us/car, different person, done it before
        found/read/seen/saw my messages/texts, gone quiet/cold/silent, he means it
        hes serious, hes/is/very drunk, his eyes ... changed/gone/dead
        i believe him, laughing at me, like last time, look in his eye*, mad at
        mood ... changed/switched/flipped, my fault ... he, my pin/cards/money
        not joking, on bail, out of prison/jail, police ... before
        want/wants my card/pin/cash
        want/wants/demand* my wallet/phone/money/bag, warned me
        went/going through my phone, wont look`,
    physicalForce: `
        barged, barging, bashing, choking, clamp*, claw*, fist*, flung, forc*
        grabb*, grabs, grip*, hauling, hits, hitting, hurl*, jabb*, kicking, kicks
        lunge*, pinn*, poking, punch*, pushed, pushes, pushing, ripp*, scratch*
        shov*, slam*, slap*, smash*, snatch*, squeez*, stamping, stomping, tackled
        threw, throwing, thrown, thump*, tore, tugg*, twist*, wrench*, wrestl*
        yank*, bit my, blocking/blocks me/my/the/us
        dragg*/drag/drags me/her/my/us, foot in the door, grab me/my/her
        grabb* ... wheel, his weight, hit me/my/her/him
        hold/holds/holding/held ... tight/down
        holding/holds my arm*/wrist*/leg*/head/hair/face, holding/holds me
        kicked my/the/in/her/him, leaning/looming/towering over, on top of me
        picked me up and, press* against me, pressed/pressing me/my/his
        pull* me/my/her/at/out/us, pulled/ripped ... out of the wall, push me
        standing over me`,
    injury: `
        bleed*, blood, bruis*, burns, concuss*, dislocated, gash, injur*, limping
        marks, scratches, swollen, unconscious, wound*
        broken nose/arm/rib*/wrist/tooth/finger, cant get up, cut on my
        head is bleeding, hes/has hurt me, hurt badly, in pain
        it hurts so/and/when`,
    bodyPart: `
        my leg/legs/hair/chest/skin
        my throat/neck/wrist*/arm/arms/face/head/ribs/stomach/mouth/lip/jaw
        on/to the floor/ground, the/a wall`,
    intimacy: `
        condom, groin, kissing, licking, naked, nudes, rubbing, sex, touch*
        undress*, zipper, all over me, belt off, clothes off, hand on my
        his hands, his lap/trousers/pants, kiss me, my bra/knickers/panties/skirt
        my thigh*/breast*/boobs/bum/ass/crotch/body/underwear, onto/on/to the bed
        sleep with, take ... off ... clothes`,
    refusal: `
        asked/asking/begg* ... stop/leave, changed my mind
        didnt/dont want it/this/that, didnt/dont want to $, i blocked
        never agreed, rejected him/her, said/say/saying/told/telling ... no/stop
        told him ... over, turned him/her down, while i ... asleep/sleeping`,
    persistence: `
        anyway, asked ... times, carried on, doesnt care, every time i
        hes/shes/theyre/is still, ignor* me/my, isnt/not leaving/slowing
        just laughs/laughed, keeps/kept coming/getting/blocking/putting
        keeps/kept following/staring/circling/calling/ringing
        keeps/kept touching/pushing/pulling/grabbing/asking/telling
        kept/keeps going/driving/coming/trying, not responding, over and over
        wont answer/turn/slow/tell, wont leave/go/move/open/let/give
        wont take ... hand*, wont/didnt/doesnt/not/isnt stop*/listen*
        wont/doesnt back off, wont/doesnt/dont/not let`,
    coercion: `
        demand*, insist*, do as/what he says, has/have to ... he says
        he says i have/need/should/will, if i leave/go/move/tell/try/dont/call
        if i say/make ... word/sound/noise, im not allowed, keep/stay quiet
        made to hand/give/go/get, make a scene
        making/makes/made/make me go/get/stay/take/drink/hand, me to get in
        me to shut up, not ... until he, not to tell/move/scream, only if i
        or else, or i/ill/hell, ordered/ordering me to, says/said i must/owe/cant
        says/said ive to, says/said/saying if i, telling/tells me to
        told me to get/sit/stay/take/come/undress/be, transfer money, unless i
        until i, wants/want me to strip/undress/get/come/pay
        wants/want money/sex/cash`,
    vehicle: `
        cab, car, drive, drives, driving, drove, kmh, speeding, swerving, taxi
        van, doing ... hundred, my/the/an uber, pulled over/up, red lights`,
    barrier: `
        door, doors, doorway, entrance, exit, lock, locked, locks, my window
        stuck in/here/with, the/only way out`,
    belongings: `
        key, keys, my phone/bag/wallet/passport/shoes/coat/clothes`,
    proximity: `
        approach*, buzzer, circling, closer, creeping, doorstep, driveway
        flashlight, followed, following, footsteps, gaining, hallway, headlights
        intercom, knocking, letterbox, loitering, peephole, peering, porch, prowl*
        ringing/buzzing, shadow, slowing, sneaking, stares, staring, surround*
        torch, wakes/waking, across the street/road, around me, at/by the gate
        behind me/us, can see me/you, coming back/over/up/for
        coming in/towards/closer, crawling along/behind, engine running
        getting out, getting/coming/moving closer, got off ... with me
        hanging around, has a key, hear footsteps/someone/voices
        hear/hears him/her/me/them, hear/hears them/him/someone in/outside
        heard him/her/someone, hes asleep, hes/shes/theyre behind
        hes/shes/theyre coming back/up/in/for/towards
        hes/shes/theyre right here/there/outside, hes/theyre running
        in the garden/yard/courtyard/stairwell, in the shower, keeps looking
        metres/meters behind/away, next/other room, on the landing, on the stairs
        other side of, out there, passed me, same guy/man/car
        sat/sitting/moved ... opposite/beside me, saw/seen/spotted/noticed me
        slowed down, towards me/us, turned around/round, up the stairs
        walking towards/over, watching/watches/filming me, wont move`,
    arrival: `
        doorbell, downstairs, outside, parked, slowly
        at my work/office/house/place, hes/is waiting
        hes/shes/theyre/is here/there/back/coming/near*, min/mins/minutes away
        my stop, next to me, on his/her/their way, pulled up
        see/sees/find/finds/found me, showed/turned up, waiting/waits for me`,
    isolation: `
        alley*, alone, basement, bushes, cabin, carriage, cellar, cemetery
        countryside, dark, deserted, empty, field, forest, garage, highway, hut
        industrial, lake, layby, motorway, parking, platform, stairwell, towpath
        tunnel, underpass, unlit, warehouse, woods, back room, battery ... low
        building site, by myself, car park, dirt road/track
        everyone* ... left/gone, his boat/office/studio, his friends/mates
        his/her/their place/flat/apartment/house/room/bedroom, hotel room
        in/into his/their car/van
        in/into the bathroom/toilet*/loo/bedroom/car/taxi/stall, last train
        middle of nowhere, night bus, no lights/houses/people, no signal
        no streetlight*, nobody ... around/here, nobody knows
        not/isnt ... his/the photos/pictures, not/isnt the way, on my own
        opposite way/direction, out of the city, power/lights off/cut, rest stop
        side street/road, somewhere else, the park
        two/three/four other/more men/guys, walking/way home, wrong way/direction`,
    wishToLeave: `
        hide, hiding, to/cant/i/no escape
        get out, get rid of, get/got away
        i ran out/off/away/from, im running, run away, to/cant/i leave, walk out
        want out, want*/need/try*/tried to go $, want*/need/try*/tried to go home
        way out`,
    lightTone: `
        adorable, amazing, awkward, butterflies, cute, embarrass*, excited
        flowers, haha*, hangover, hehe*, hilarious, hungover, lmao, lol, lovely
        romantic, smiling, wonderful, all good, by mistake, escape room
        great time/date/night, horror film/movie, in love
        is it safe/ok*/weird/normal to, so fun/funny/happy, so sweet
        wish me luck`,
};
