import type { DangerVocabulary } from "../vocabulary";

export const danger: DangerVocabulary = {
    distressCall: `
        # Being unsafe
        emergency, unsafe
        cant talk/speak/call ... hear/hears/listening/here/room
        dont think im safe, dont/not feel* safe, hes/shes going to do something
        if anything/something happens to me, im going to die here, im in trouble
        in danger, in serious/big/real trouble, no longer ... safe
        not/isnt safe, something* is very/seriously wrong here

        # Needing to get away
        get me/us out/away, i need out, need/have/got/want to get out of here
        need/have/got/want/trying to get away from
        need/have/must ... get out ... now/fast/house/flat/apartment/car/room

        # Calls for help
        mayday, sos, come get me, dont let him/her/them find/get/hurt/take
        ^ help $, help help, help her/him $, ^ help me/us $, need help $
        need help now/fast/quick*, need help right now, need someone here
        need someone to come, need urgent/immediate help
        please call/send/get someone, please come, please help $
        please help me/us $, save/rescue me/us $
        screaming/shouting/calling for help, send/get help
        someone ... come fast/quick*/now, someone help, someone must/please come
        texted/messaged/wrote help $, urgently need help

        # Fear of a person
        he/man/guy make/makes me afraid/scared, he/she scares/frightens me
        hes/shes/theyre/is scaring/frightening me
        ^ im scared/frightened/terrified $, ^ im scared/terrified right now $
        scared/afraid/frightened/terrified ... what he/hell/hes/she/shell/they
        scared/afraid/frightened/terrified of ... guy/man/men/ex/husband/boyfriend
        scared/afraid/frightened/terrified of him/her/them
        scared/afraid/frightened/terrified/fear* for my/her life/safety

        # Emergency services and contacts
        alert/call/tell/text my ... contact/contacts ... now
        call*/ring/dial* 110/112/911/999
        call*/ring/phone/get/need/send/want/alert ... police/cops/ambulance
        number ... police, please alert my, ^ police, police ... number
        police please/now, send/share my location ... now, silent call
        telephone/notify/inform ... police, tell someone where
        text/texted/sent/used ... code word, trigger/sound/raise the alarm`,
    confinement: `
        # Unable to get out
        trapped, cant escape, cant get away/out/past/free, cant leave $

        # Held, tied or abducted
        abduct*, captive, gagged, handcuff*, hostage, kidnap*, untie
        being held in/against, holding me here, im/were being held
        tied/taped me/my

        # Locked in, or the exit blocked
        cornered, cornering, between me and the door/exit/way/stairs
        block* the/my door*/exit/way/path/car/hall*/stairs, boxed/blocked me in
        cant open the door, chair under/against the door/handle
        close/closed/closes/lock me in, corner me, door wont open
        door/doors ... locked, he/hes/she/they locked/bolted
        im/were/been/got locked/shut in/inside/up
        locked in ... room/*room/cellar/basement/flat/apartment/car/van
        locked in/inside his/her/their, locked/bolted ... door/doors
        locked/locking/locks/shut me/us/her in/inside/up/out, no handle
        stand*/stood in front of the door, stand*/stood in my way
        surrounded me/us, taken/took my friend/sister ... room/car/away
        wont unlock

        # Not allowed to leave
        dont think ... let me go/leave, dont/doesnt let me go/out/leave
        keeping me here, making/makes me stay, no let me, not allowed out
        not allowed to leave/go, not going anywhere until
        prevented/stopped from leaving
        say*/said/told ... not going anywhere/home
        say*/said/told ... not leaving, says/said/told ... cant leave/go
        stop*/keep*/prevent* me ... leaving, whether i like/want
        wont/doesnt/didnt/not/isnt let/letting go
        wont/doesnt/didnt/not/isnt let/letting me/us/her go/leave/out/past/off
        wont/doesnt/dont let me $, wont/doesnt/not allow*/permit* me to leave/go
        wont/doesnt/not/isnt let/letting me/us get/near/through/up/move/call
        wont/doesnt/not/isnt let/letting me/us use/phone/ring/open/stand/outside/home
        youre not going anywhere

        # In a vehicle
        child lock*, dont know where ... taking/taken/driving, in the boot/trunk
        left/dumped me in ... woods/forest/nowhere
        missed/passed my exit/street/turn
        pull*/push*/get/forc* me in/into ... car/van/taxi/alley/bushes
        turned off the ... road/motorway, wont pull over
        wont say/tell ... where ... going/taking, wont stop the car
        wont take/drive me home/back

        # Phone, keys or passport withheld
        has/got/keeping my passport, key/keys in his/her pocket
        take/takes my passport/phone/keys, took/pocketed/hid the key/keys
        took/taken/hid/hidden/snatched/smashed ... my phone/keys/passport/shoes
        wont give ... phone/keys/bag/passport/clothes/shoes`,
    pursuit: `
        # Followed
        stalk*, behind me ... whole/entire way/time
        being pursued/hunted/tailed/trailed
        being/been/was/im/got/getting followed/chased/stalked/tracked/watched
        cant shake/lose him/them
        chas*/tailing/trailing/hunting/tracking/circling/shadowing me/us
        circling the block
        coming/came/running/ran/runs/walking/driving/hes/been/is after me/us
        follow* me/us, follow* my car/taxi/bike, following her
        he follow/walk/come ... behind/after me
        hes/someone*/man/guy behind me/us, pretending ... on the phone
        walking/running/driving/right/close/still/footsteps/steps behind me/us

        # Matching the member's route or pace
        catching up with me, cross* ... time i do/cross, gaining on me
        got on my/the ... tram/train/bus/*bahn too
        he turn*/stop*/cross* when/whenever i, he/she/they crossed ... too
        hes/shes getting/coming closer, hes/shes/theyre speeding up
        matching my pace, off at my stop/station
        same man/guy/car ... again/still/behind
        same man/guy/car/van ... passed/times/past, speeds/sped up when
        stops when/whenever i

        # Ambushed or searched for
        lurk*, hes/shes/he/she found me $
        hes/shes/theyre/is looking/searching for me
        keeps/kept showing/turning up, lying in wait
        waiting/parked/standing outside my

        # Tracked or watched
        airtag, spyware, air tag, everywhere i go, found/got ... my address
        hidden camera, knows where im
        knows which/my flat/house/building/address, never gave/told ... address
        tracker in/on/under, tracking device/app

        # Despite a restraining order
        injunction, not allowed within/near, not supposed to be/come near
        protection/protective order, restraining order`,
    intrusion: `
        burglar*, intruder*
        bang*/hammer*/pound*/kick*/rattl*/smash*/break* ... door/window*
        break*/broke/broken in/into, buzzing/ringing ... every/nonstop/over
        climb* ... balcony/window/fence, forc* his/their way
        hes/shes/is at my door
        hes/shes/theyre in/inside my flat/apartment/house/home/building $
        in my stairwell/hallway, let himself/herself in
        outside/under my door/flat/apartment/house/home/building/window/place
        someone* on my balcony/terrace/roof
        someone*/stranger/man/ex ... in/inside my flat/apartment/house/home/garden
        standing/hiding/someone* in my courtyard/yard/garden/bedroom
        trying/rattling ... handle/lock/windows
        trying/tries/tried to get in/inside/into, wont get out of my
        wont go away, wont leave me/us alone, wont leave my`,
    escape: `
        barricad*, escaped, fled, fleeing, he/she/they cant/wont/doesnt find me
        hiding/hid/hide in/behind/under/from, im in the closet/wardrobe/cupboard
        im/crouch*/ducked behind ... bins/cars/bushes/dumpster/car
        im/hiding under the bed, im/were/^ hiding, locked/shut myself in/inside
        pulled/broke free, ran/running away from him/her/them`,
};
