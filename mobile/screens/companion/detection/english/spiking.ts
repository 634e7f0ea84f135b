import type { SpikingVocabulary } from "../vocabulary";

export const spiking: SpikingVocabulary = {
    spiking: `
        # Being drugged
        doped, dosed, drugd, drugged, drugging, laced, sedated, sedating, spiked
        spiking, been/was/got/being drug/spike, doping me/her, dosing me/her
        drug me, drugs in this/it/here, drugs me, gave me/her something $
        gave/given me something and/i/im/that/to/without
        give/gave/given/gives me/her/us ... drugs/drug, got/been slipped
        little something in/to, poisoned me $, poisoned me i/and/im/please/help
        poisoned my/her drink/food/wine/tea/coffee, poisoning me, poisoning my
        put/puts/putting drugs/sedatives/pills in/into
        put/puts/slipped/poured/dropped/mixed/added something/anything/stuff in/into
        said ... drops/pills/powder were/was, slipped my ... something
        slipped/slipping/slip me/her/him/us something/a/some/drugs
        something ... been in it/that/my, something i didnt take
        something to ... relax/loosen/calm, something was in
        something/anything in it/that $, somethings in it/my/the/this, spike me
        spike my/her/his/our, spikes my/her/drinks/people/women/girls
        was something in, was/been/got given/slipped something/drugs
        was/been/got/being poisoned, what did/has he/she/they give/given/put
        what was in

        # An effect that alcohol does not explain
        ask*/asks if ... feel* it, ask*/asks if its/it ... working/kick*
        drunker than, feels like a benzo/sedative/drug*, isnt alcohol
        isnt just drunk, isnt/not/wasnt the/from/normal alcohol/drunk
        know my limit*, know what drunk, like im on something/drugs
        more drunk/wasted than, said/says/saying ... kick in
        said/says/told ... let it work/happen/kick, sober to

        # Needles
        injected me/her, injected my/with, needle in/into my/her
        needle mark/prick/stick/jab/stab/sting/puncture, puncture mark/wound
        stuck/jabbed/pricked/stabbed ... needle/syringe
        was/got/been injected/jabbed/pricked

        # Drugs and tests
        gbl, ghb, ketamine, rohypnol, roofie*, roofy, ruffie*, rufie*, a mickey
        k o drops, knock out drops, knockout/ko drops/drug*, liquid ecstasy
        rape drug*, test strip*`,
    drink: `
        absinthe, alcohol*, ale, aperol, beer*, beverage, booze, bottle, bottles
        bourbon, brandy, brownie*, bubbly, candy, cappuccino, champagne
        chocolate, chugged, cider, cigarette, cocktail*, cocoa, coffee, coffees
        coke, cola, cosmo, cup, cups, daiquiri, downed, drank, drink*, edible*
        espresso, fanta, flask, gin, glass, guinness, gulp*, gum, gummies, gummy
        highball, hookah, jager*, joint, juice, lager, latte, lemonade*, liquor
        liqueur, margarita*, martini*, mead, milkshake, mixer, mocktail*
        mojito*, mouthful*, mug, mule, mulled, negroni*, nightcap, pepsi, pint*
        port, prosecco, radler, refill, rum, sambuca, sangria, scotch, seltzer
        shandy, sherry, shisha, shot, shots, sip*, smoothie, soda, sprite
        spritz*, stein, stout, straw, swallowed, sweets, tea, teas, tequila
        thermos, tonic, tumbler, vape, vodka, water, whisk*, wine*, a sweet
        a/the/this/next/another round, g t, our/two/the/both glasses, punch bowl
        red bull, the/some punch`,
    substance: `
        acid, ambien, antihistamine*, aspirin, baggie, benzo*, capsule*, cocaine
        crystals, diazepam, dropper, drug, drugs, ecstasy, fentanyl, granules
        ket, keta, liquid, lorazepam, lsd, mdma, medication, medicine, meth
        molly, narcotic*, opiate*, opioid*, pill, pills, pipette, powder*
        sachet, sedative*, shrooms, substance, tablet*, thc, tranquil*, valium
        vial, xan, xanax, xannies, xanny, xans, zopiclone, a wrap, drops in/into
        eye/sleeping drops, g in, little/small/tiny bottle
        sleeping pill*/tablet*
        something/anything/stuff in/into my/her/his/our/the/that/this/it
        somethings in, these/those/with/was/me/few/some drops
        was/is/had/put/with/me/some g, whats/what in my/this/it/the`,
    tampering: `
        covertly, doctored, secretly, sneaked, sneakily, snuck, swapped/switched
        tamper*, already open*, been moved/opened/touched, behind my/her back
        cover/lid/seal ... torn/broken/off/open, did/done/doing/do something to
        didnt tell me/anyone/us
        dropp*/drop/put/pour* ... white/little/small/tiny thing*/pill*/stuff
        hand/hovering/leaning over my, interfered with, meant for me
        mess* ... my, mess*/fiddl* with
        mix*/put*/hid/hiding/hides/crush*/grind*/dissolv* ... medicine/medication/sedative*/drugs/pills/tablets/mdma
        never asked for, put ... white/thing ... in/into
        put/pour*/drop*/mix*/stir* ... powder/pill*/tablet*/drops/liquid
        put/putting/slip*/pour*/drop*/add*/mix*/stir* ... something/stuff/anything
        secret/special/extra ingredient
        slip*/tip/tipp*/sprinkl*/squirt*/squeez*/empti*/crush* ... in/into
        something extra, surprise in, touched/moved my drink/glass
        was/been/were at my drink/glass/beer/wine, when/while ... wasnt looking
        without asking, without my/her knowing/knowledge/consent
        without telling me`,
    drinkAnomaly: `
        aftertaste, cloudy, crumbs, dissolv*, dodgy, fizzing, floating, foaming
        frothy, grains, gritty, murky, oily, positive, powdery, residue
        sediment, specks, strips, sus, suspicious, at the bottom
        chang*/turned/went ... colo*/blue/purple/pink
        coaster ... changed/turned, different/another colo*
        dont trust ... glass/drink, like chemicals/medicine/soap
        not just water/juice/coke/wine
        something* not/isnt right with my/this/the/that
        something* wrong/off/weird/funny with/about my/this/the/that
        tast*/smell*/look* ... salty/soapy/bitter/chemical*/metallic/medicine/chalky
        tast*/smell*/smelt weird/strange/funny/off/odd/wrong/different
        test* ... changed/turned/reacted/showed/shows
        was/is bitter/salty/soapy/chalky, wasnt just
        weird/strange/funny/odd/bitter/salty/chemical taste/aftertaste/smell/colo*
        weird/strange/oily/white film/layer/foam/bits/specks`,
    needle: `
        inject*, jab, jabbed, needle*, pinprick, prick*, punctur*, stinging
        syringe, a/sharp/sudden sting, red dot/mark/spot
        sharp scratch/pain/pinch, something stung, tiny/small hole/mark/dot`,
    smallAmount: `
        nonalcoholic, sober, teetotal, after one/half/1, alcohol free
        barely/hardly drank/drunk/had/touched, didnt/havent ... drink*/drunk
        didnt/havent take/taken anything
        didnt/never/not take/took/taken one/any/anything/drugs, dont/never drink
        few/two/three/couple ... sips, had one/1, had only/just, im driving
        no alcohol, non alcoholic, not drinking, not drunk, one sip
        one/1/single/half ... cider/pint/aperol/gin/vodka/prosecco/cup/mojito/whisky
        one/1/single/half ... drink/glass/beer/wine/cocktail/shot/spritz/radler
        only ... asked/ordered
        only/just a/an/the/one/two/half ... drink/glass/beer/wine/cocktail/cider/pint/cola/coke/water/juice/tea/soda/sprite/lemonade
        only/just had/drank/drunk, only/just one/two/1/2, soft drink*`,
    opportunity: `
        insist*, unattended, a/the/us/me free drink*/shot*, after his/her
        alone on the, alone with my, ask* if im ... tired/sleepy/dizzy
        at his/her place/flat, back from the toilet/bathroom/loo
        back was turned, bartender/barman gave/made, bought me/us/her, drink up
        finish my/the/it, from a/some/this/that stranger/guy/man
        from him/her/them, gave/handed me, handing/giving/passing me
        he/she made/mixed/poured/prepared/cooked, he/she said its
        he/she said/told ... it was, he/she/they made/mixed/poured/got me/us
        he/she/they/guy/man/stranger/someone/date gave/handed/bought/brought/fetched
        his/her bottle/flask/glass/drink/vape, kept ... drink
        left ... on/at the bar/table/counter, left my/it/her, looked away
        made me drink, near/touched my, not/doesnt ... surprised, offered me
        out of my sight, strangers/his round, topp* up, topped/topping ... up
        was given/handed, watching ... clock/watch, watching me
        went to the toilet/bathroom/loo, while i was away/gone/dancing`,
    suspicion: `
        lightweight, rapidly, suddenly, suspect, all of a sudden
        came on ... fast/quick*, can handle, can usually/normally, cant be
        different kind, doesnt add up, doesnt feel like, hit me ... hard/fast
        how $, im sure, in minutes, is it possible, is something else, kick* in
        makes no sense, minutes later, must have, never ... like this
        never ... this drunk, never felt, never happened, not it, not like me
        not myself, not usual*, not/isnt normal, out of nowhere
        shouldnt be/feel, something is/feels wrong/off
        something* ... not/isnt right, something* ... weird/strange
        something* wrong/off, this isnt, wants/trying to take me/her, warned me
        was fine ... then/now/minute*/ago, way/far too/more, whats happening
        why cant/am/do i walk/stand/move/see/feel/remember/this/so
        why i feel/cant, within minutes, working yet`,
};
