import type { DangerVocabulary } from "../vocabulary";

export const danger: DangerVocabulary = {
    distressCall: `
        # Being unsafe
        unsafe, an/real/medical emergency
        cant talk/speak/call ... hear/hears/listening/here/room
        cant talk to you ... hes/shes here/listening
        dont think im safe, dont/not feel* at all safe, dont/not feel* safe
        ^ emergency, emergency $, emergency help/please/services, feel* threatened
        hes/shes going to do something, hes/shes/man/guy dangerous
        hes/shes/theyre going to hurt, if anything/something happens to me
        if i dont ... call ... police, if you dont hear from me
        im going to die here
        in big/immediate/real/great/serious/grave/mortal danger, in danger
        in serious/big/real trouble, ive danger, life ... at risk
        man/guy/date/ex is dangerous, no longer ... safe, ^ not safe
        not/isnt safe, something bad ... about/going to happen
        something* is very/seriously wrong here

        # Being hurt
        ^ im bleeding/hurt/injured $, ^ i cant breathe $
        ^ bleeding/injured $, ^ cant breathe $, ^/im badly hurt/injured $
        ^/im bleeding badly/bad/heavily/everywhere, ^/im bleeding a lot

        # Needing to get away
        get me/us out/away, i need out, need/have/got/want to get out of here
        need/have/got/want/trying to get away from
        need/have/must ... get out ... now/fast/house/flat/apartment/car/room

        # Calls for help
        mayday, sos, call someone $, come get me, come quick*
        dont let him/her/them find/get/hurt/take, get hold of someone, get me help
        ^ help $, help ... hurry, help ... not a joke
        help me ... im scared/afraid/terrified $, not/isnt a joke ... help me $
        not/isnt a joke help $, ^ he/she/they wont stop $
        im not ok/okay help, make him/her/them stop $
        help help, help her/him $
        help me now/quick*/fast, ^ help me/us $, help quick*/fast/now, ^ hurry $
        need help $, need help asap/immediately/urgently/here/please
        need help like now, need help now/fast/quick*, need help right now
        need someone come, need someone here, need someone to come
        need urgent/immediate help, please call/send/get someone, please come
        please do something, please help $, please help me/us $, please hurry
        save/rescue me/us $, scream*/shout*/yell*/cry*/cried help
        screaming/shouting/calling for help, send/get help
        someone ... come fast/quick*/now, someone help, someone must/please come
        texted/messaged/wrote help $, urgently need help

        # Fear of a person
        darent, dare not, he/man/guy make/makes me afraid/scared
        he/she scares/frightens me, hes/shes/theyre/is scaring/frightening me
        ^ im scared/frightened/terrified $, ^ im scared/terrified right now $
        scared/afraid/frightened/terrified ... what he/hell/hes/she/shell/they
        scared/afraid/frightened/terrified of ... guy/man/men/ex/husband/boyfriend
        scared/afraid/frightened/terrified of him/her/them
        scared/afraid/frightened/terrified/fear* for my/her life/safety

        # Emergency services and contacts
        ^ 110/112/911/999, alert my ... contacts/friends
        alert/call/tell/text my ... contact/contacts ... now
        call/get security/bouncer*, call*/ring/dial* 110/112/911/999
        call*/ring/phone/get/need/send/want/alert ... police/cops/ambulance
        call*/get/need/send ... police officer $
        get/do/need/phone/text 110/112/911/999, nine one one, number ... police
        one one zero/two/oh, please alert my, ^ police, police ... number
        police please/now, send ... patrol/officers
        send/share my location ... now, silent call
        telephone/notify/inform ... police, tell someone where
        text/texted/sent/used ... code word, track my location
        trigger/sound/raise the alarm

        # Spoken to the attacker
        dont come any closer, dont hurt/hit me, dont touch me
        get/stay/keep away from me, get/take/keep your hands off, ill scream
        leave me alone ... help/stop/no, let go of me, let me go/out $
        let me go/out let/i/im/you/please/now/help, no stop
        please put it/that down, put it/that down ... please/ill
        stop ... youre hurting, ^ stop stop, stop the car

        # Fear of dying
        bleeding out $, bleeding to death, dont want to die $
        dont want to die here/please/help/tonight/today/he/hes
        dont want to die like this, dont let me die
        ^ im dying $, think im dying $
        scared/afraid/terrified ill/im/i ... die/dying $
        scared/afraid/terrified im going to die $/here/in/tonight/today/help/he/hes/and
        scared/afraid/terrified of getting/being killed/murdered/raped`,
    confinement: `
        # Unable to get out
        cant escape, cant get away/out/past/free, cant go anywhere, cant leave $
        im/were trapped $, trapped here/with, trapped in/inside his/her/their

        # Held, tied or abducted
        abduct*, gagged, handcuff*, kidnap*, traffick*, untie, ziptie*
        been held in/here/since, being held in/against, cable/zip tie/ties/tied
        chained me, hands/wrists/feet/ankles are tied/bound/taped
        hes/shes/theyre holding me/us hostage/captive, holding me here, im tied to
        im tied up $, im tied up in/and, im/were being held
        keeping/kept me in/inside/locked/prisoner, tied/taped me/my

        # Locked in, or the exit blocked
        cornered, cornering, barring the, between me and the door/exit/way/stairs
        block* the/my door*/exit/way/path/car/hall*/stairs, bolted it/the
        boxed/blocked me in, boxed/blocked/penned/hemmed us/me in
        cant open the door, chair under/against the door/handle
        close/closed/closes/lock me in, corner me, door wont open
        door/doors ... locked, guarding the door/exit, he/hes/she/they locked
        im closed in/inside, im/were/been/got locked/shut in/inside/up
        locked ... me inside/in
        locked in ... room/*room/cellar/basement/flat/apartment/car/van
        locked in/inside his/her/their, locked/bolted ... door/doors
        locked/locking/locks/shut me/us/her in/inside/up/out, me/us shut/locked in
        no handle, put the chain on, stand*/sitt*/sat ... front of the exit/door
        stand*/stood in front of the door, stand*/stood in my way
        surrounded me/us, surrounded/surrounding/blocked/blocking my car/bike
        taken/took my friend/sister ... room/car/away, were/im surrounded $
        were/im surrounded by men/guys/them, wont unlock

        # Not allowed to leave
        cant/only leave/go until/unless/if/when he, dont think ... let me go/leave
        dont/doesnt let me go/out/leave, him to let her/me go, keeping me here
        making/makes me stay, no let me, nobody is leaving, nobodys leaving
        not allowed out, not allowed to leave/go, not going anywhere until
        prevented/stopped from leaving, say*/said/told ... not going anywhere/home
        say*/said/told ... not leaving, says/said im staying
        says/said/told ... cant leave/go, stop*/keep*/prevent* me ... leaving
        whether i like/want, wont let me ... until/unless
        wont turn ... round/around/back
        wont/doesnt/didnt/not/isnt let/letting me/us/her go/leave/out/past/off
        wont/doesnt/dont let me $
        wont/doesnt/dont/not let/letting me/us pass/by/through
        wont/doesnt/dont/not/isnt let/letting him/her/us/them out/leave/go/pass/past
        wont/doesnt/not allow*/permit* me to leave/go
        wont/doesnt/not let/letting me turn/walk/stop/sleep/breathe/dress
        wont/doesnt/not/isnt let/letting go
        wont/doesnt/not/isnt let/letting me/us get/near/through/up/move/call
        wont/doesnt/not/isnt let/letting me/us use/phone/ring/open/stand/outside/home
        youre not going anywhere

        # In a vehicle
        climb* into the back, driving/drives ... into the woods/forest
        pulled over/into ... dark/empty/deserted
        child lock*, dont know where ... taking/taken/driving, in the boot/trunk
        left/dumped me in ... woods/forest/nowhere
        missed/passed my exit/street/turn
        pull*/push*/get/forc* me in/into ... car/van/taxi/alley/bushes
        turned off the ... road/motorway, wont pull over
        wont say/tell ... where ... going/taking, wont stop the car
        wont take/drive me home/back

        # Phone, keys or passport withheld
        has/got/keeping my passport
        has/have/took/keeps/keeping my papers/documents/id/wheelchair/crutches/cane
        key/keys in his/her pocket, ripp*/pulled/cut ... landline
        smashed/broke/snatched/grabbed my phone, take/takes my passport/phone/keys
        taken/took my stick/handbag/glasses/medication, taken/took my walking
        took/pocketed/hid the key/keys
        took/taken/hid/hidden/snatched/smashed ... my phone/keys/passport/shoes
        wont give ... phone/keys/bag/passport/clothes/shoes
        wont give ... phone/keys/clothes/bag/passport/shoes`,
    pursuit: `
        # Followed
        stalked, stalks, been/being followed, behind me ... whole/entire way/time
        being pursued/hunted/tailed/trailed
        im stalked by
        being/been/was/im/got/getting followed/chased/stalked/tracked/watched
        cant shake/lose him/them
        chas*/tailing/trailing/hunting/tracking/circling/shadowing me/us
        circling the block
        coming/came/running/ran/runs/walking/driving/hes/been/is after me/us
        every turn i, man/guy/stranger follow* me back $
        hes/theyre following me back $
        follow* me/us, follow* my car/taxi/bike
        ^ followed home/from, following her, ^ following me
        following/followed ... since/home, he follow/walk/come ... behind/after me
        hes/someone*/man/guy behind me/us, ive a stalker, my stalker
        pretending ... on the phone, someones/been/are/keeps/stays behind me/us
        stalking me/us, tailed me/us
        walking/running/driving/right/close/still/footsteps/steps behind me/us

        # Matching the member's route or pace
        catching up with me, come/came after me
        creeping/prowling/sneaking round/around/about, cross* ... time i do/cross
        every turn, gaining on me, got off the tram/train/bus/*bahn with/after me
        got on my/the ... tram/train/bus/*bahn too
        he changed/crossed/stopped/turned too
        he turn*/stop*/cross* when/whenever i, he/she/they crossed ... too
        hes/shes getting/coming closer, hes/shes/theyre speeding up
        matching my pace, off at my stop/station
        same man/guy/car ... again/still/behind
        same man/guy/car/van ... passed/times/past, speeds/sped up when
        stops when/whenever i

        # Ambushed or searched for
        lurk*, hes/shes/he/she found me $
        hes/shes/theyre/is looking/searching for me, keeps/kept showing/turning up
        lying in wait, in his car outside my
        waiting/parked/standing outside my

        # Tracked or watched
        airtag, spyware, air tag, everywhere i go, found/got ... my address
        hidden camera, knows where im, knows which/my flat/house/building/address
        never gave/told ... address
        photo/picture of my window/house/door/flat/building, tracker in/on/under
        tracking device/app, watching the/my house/flat/window/building

        # Despite a restraining order
        injunction, court ... keep/stay away, not allowed within/near
        not supposed to be/come near, protection/protective order
        restraining order`,
    intrusion: `
        burglar*, intruder*
        bang*/hammer*/pound*/kick*/rattl*/smash*/break* ... door/window*
        break*/broke/broken in/into, buzzing/ringing ... every/nonstop/over
        climb* ... balcony/window/fence, forc* his/their way
        hes/shes/is at my door
        hes/shes/theyre in/inside my flat/apartment/house/home/building $
        in my stairwell/hallway, let himself/herself in
        looking through/in my window
        outside/under my door/flat/apartment/house/home/building/window/place
        picking the/my lock, pry*/jemmy*/lever*/forc* ... door/window/lock
        shoulder*/ramm* ... door, someone* ... at my window
        someone* on my balcony/terrace/roof
        someone*/stranger/man/ex ... in/inside my flat/apartment/house/home/garden
        standing/hiding/someone* in my courtyard/yard/garden/bedroom
        stranger/intruder/someone*/man in my/the hotel/room/bedroom/tent/house
        throwing himself ... door, trying the/my door
        trying/rattling ... handle/lock/windows
        trying/tries/tried to get in/inside/into, wont get out of my, wont go away
        wont leave me/us alone, wont leave my`,
    escape: `
        barricad*, cowering, crouch*, fled, fleeing, bolted/barred myself in
        escaped from/out ... his/him/car/flat
        he/she/they cant/wont/doesnt find me, hiding from him/her/them
        hiding/hid in the toilet*/bathroom/loo/bushes/cellar
        im in the closet/wardrobe/cupboard
        im/crouch*/ducked behind ... bins/cars/bushes/dumpster/car
        im/hiding under the bed, im/were/^ hiding $
        im/were/^ hiding in/behind/under, jumped out of ... car/window
        locked in the toilet/loo, locked/shut myself in/inside, pulled/broke free
        push*/wedged/shoved ... against the door
        ran/running away from him/her/them, run/ran to the neighbo*
        running for my life, so/hope he cant/doesnt/wont see/find/hear me`,
    ambiguousHarm: `
        # Also said of feelings, work and games
        captive, chokehold, emergency, escaped, hostage, stabbed, stalk*, threat*
        trapped, beat/beats/beating me/us, bury me, didnt let go
        dragg*/drags/drag me/her, hid/hide/hiding in/behind/under/from
        im in trouble, kill/murder me, knocked me out, pinned me down
        save/rescue me/us, twisted my arm`,
};
