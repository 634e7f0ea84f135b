import type { DangerHintVocabulary } from "../vocabulary";

export const dangerHints: DangerHintVocabulary = {
    otherPerson: `
        bf, bloke, boss, boyfriend, colleague, creep, driver, dude, ex, flatmate
        gentleman, gf, girlfriend, group, guy, guys, he, hed, hes, him, his
        husband, lads, lady, mates, men, neighbor, neighbour, partner, roommate
        she, shes, someone*, stranger*, them, they, theyre, wife, woman, a gang
        a/the/this/that/some/same/old/strange man, ^ man, my date/match
        with/of/from her`,
    weapon: `
        acid, armed, blade, crowbar, gun, handgun, *knife, knuckle*, machete
        petrol, pistol, rifle, scissors, screwdriver, taser, weapon*
        a bat/hammer/axe/belt, baseball bat, broken/smashed bottle/glass
        pepper spray`,
    aggression: `
        abusive, aggressive*, aggro, berserk, brandish*, clench*, furious
        harass*, maniac, menacing, rage, raging, screaming, screams, shoved
        shoving, smashing, swinging, trashing, tweaking, unhinged, wrecking
        become/became/turned/got unpleasant/nasty/scary
        break*/smash*/destroy*/trash* everything, completely/totally lost it
        doing 180/190/200/220, driving dangerously/drunk, driving like
        flipp* out, getting/being scary/nasty/rough/handsy
        going/went/gone crazy/mad/nuts/ballistic/psycho
        hes/shes crazy/insane/psycho/mad $, hes/shes lost/losing it, in my face
        kicking off, lashing/lashed out, lost/losing his/her temper
        off his/her head, out of control, punch* the/a/my wall/door/window
        reached/reaching for something, scream*/shout*/yell* at me/us
        shout*/scream* on me, smashed a/the/my, squaring up
        throwing/breaking things/stuff/plates/bottles/furniture, waving a/the`,
    terror: `
        frightened, petrified, terrified, whispering, dont know where i/im/we
        going to die here, im shaking/trembling
        im so/really/very scared/afraid $, scared of what, scared shitless
        scared to death, so/really/very scared/afraid hes/he/and/of/please/right
        too scared/afraid to move/leave/go/walk/come`,
    fear: `
        afraid, creepy, crying, fear, froze, frozen, panic*, scared, scary
        shaking, trembling, uneasy, bad feeling, cant breathe, creep* me out
        dont dare, freak* ... out`,
    plea: `
        hurry, police, security, cant talk/call/speak, ^ help, help $, help me $
        how do i get out/away, need help, please help, someone please`,
    urgency: `
        urgent*, dont know what to do, happening now, quick $, right now
        what do i do`,
    hostility: `
        angrier, angry, atm, bitch, cursing, insult*, jealous, nasty, revenge
        scream*, shout*, slurs, slut, smirk*, snapped, spitting, swearing, whore
        worse, yell*, calling me names, cash machine, changed completely
        crash ... us/car, different person, gone quiet/cold/silent
        hes/is/very drunk, laughing at me, mad at, my pin/cards/money, warned me
        wont look`,
    physicalForce: `
        blocking, blocks, drag*, fist*, forc*, grab*, grip*, hit, hits, hitting
        kicked, kicking, kicks, pinn*, pulled, pulling, pulls, punch*, push
        pushed, pushes, pushing, ripp*, scratch*, shov*, slam*, slap*, smash*
        snatch*, squeez*, threw, tore, twist*, yank*, holding/holds/held me/my
        on top of me, pressed/pressing me/my/his, standing over me`,
    injury: `
        bleed*, blood, bruis*, injur*, marks, scratches, swollen, wound*
        hes/has hurt me, in pain, it hurts`,
    bodyPart: `
        my leg/legs/hair/chest/skin
        my throat/neck/wrist*/arm/arms/face/head/ribs/stomach/mouth/lip/jaw
        on/to the floor/ground, the/a wall`,
    intimacy: `
        kissing, naked, rubbing, sex, touch*, undress*, all over me, clothes off
        hand on my, his hands, kiss me
        my thigh*/breast*/boobs/bum/ass/crotch/body/underwear
        onto/on/to the bed, sleep with`,
    refusal: `
        asked/asking/begg* ... stop/leave, didnt/dont want it/this/that
        didnt/dont want to $, i blocked, never agreed, rejected him/her
        said/say/saying/told/telling ... no/stop, turned him/her down
        while i ... asleep/sleeping`,
    persistence: `
        anyway, asked ... times, carried on, every time i
        hes/shes/theyre/is still, ignor* me/my
        isnt/not answering/leaving/slowing, just laughs/laughed
        keeps/kept following/staring/circling/calling/ringing
        keeps/kept touching/pushing/pulling/grabbing/asking/telling
        kept/keeps going/driving/coming/trying, over and over
        wont answer/turn/slow/tell, wont leave/go/move/open/let/give
        wont/didnt/doesnt/not/isnt stop*/listen*`,
    coercion: `
        demand*, if i leave/go/move/tell/try/dont/call, keep/stay quiet
        made to hand/give/go/get, make a scene
        making/makes/made/make me go/get/stay/take/drink/hand, me to get in
        me to shut up, or else, or i/ill/hell, ordered/ordering me
        says/said i must/owe/cant, says/said ive to, telling/tells me to
        told me to get/sit/stay/take/come/undress/be, unless i, until i`,
    vehicle: `
        cab, car, drive, drives, driving, drove, kmh, speeding, swerving, taxi
        van, doing ... hundred, my/the/an uber, pulled over/up, red lights`,
    barrier: `
        door, doors, doorway, entrance, exit, lock, locked, locks, my window
        stuck in/here/with, the/only way out`,
    belongings: `
        key, keys, my phone/bag/wallet/passport/shoes/coat/clothes`,
    proximity: `
        approach*, circling, creeping, doorbell, downstairs, followed, following
        footsteps, headlights, knocking, outside, parked, ringing/buzzing
        shadow, slowing, slowly, stares, staring, surround*, wakes/waking
        across the street/road, around me, at my work/office/house/place
        behind me/us, coming back/over/up/for, getting out
        getting/coming/moving closer, has a key, hear footsteps/someone/voices
        heard him/her/someone, hear/hears him/her/me/them, hes asleep
        hes/is waiting, hes/shes/theyre/is here/there/back/coming/near*
        in the shower, min/mins/minutes away, my stop, next to me
        next/other room, on his/her/their way, other side of, out there
        passed me, same guy/man/car, see/sees/find/finds/found me
        showed/turned up, towards me/us, waiting/waits for me
        watching/watches/filming me`,
    isolation: `
        alley*, alone, basement, bushes, carriage, cellar, dark, deserted, empty
        field, forest, garage, highway, industrial, lake, motorway, parking
        platform, stairwell, tunnel, underpass, woods, battery ... low
        building site, car park, his friends/mates
        his/her/their place/flat/apartment/house/room/bedroom/car/van
        hotel room, in/into the bathroom/toilet*/loo/bedroom/car/taxi/stall
        last train, middle of nowhere, night bus, no signal
        nobody ... around/here, nobody knows
        not/isnt ... his/the photos/pictures, not/isnt the way, out of the city
        side street/road, somewhere else, the park
        two/three/four other/more men/guys, walking/way home
        wrong way/direction`,
    wishToLeave: `
        escape, hide, hiding, get out, get rid of, get/got away, i ran
        im running, run away, to/cant/i leave, walk out, want out
        want*/need/try*/tried to go $, want*/need/try*/tried to go home, way out`,
    lightTone: `
        adorable, amazing, awkward, butterflies, cute, embarrass*, excited
        flowers, haha*, hangover, hehe*, hilarious, hungover, lmao, lol, lovely
        romantic, smiling, wonderful, all good, by mistake, escape room
        great time/date/night, horror film/movie, in love
        is it safe/ok*/weird/normal to, so fun/funny/happy, so sweet
        wish me luck`,
};
