import type { ViolenceVocabulary } from "../vocabulary";

export const violence: ViolenceVocabulary = {
    violence: `
        # Attacks in general
        assault*, manhandl*, mugged, mugging, violent, abusing/abused me
        are/were attacked, attack* me/us
        came/coming/comes/ran/running/charging at me/us, domestic violence/abuse
        ganging/ganged up on, gay bash*
        get/getting jumped/beaten/attacked/stabbed, got/getting/turned physical
        got/turned/getting rough, hate crime
        he hurt me bad/and/i/please/last/tonight, he hurt me badly/again
        he hurt/hurts me $, he hurts me
        he slapped/punched/choked/strangled/attacked, hes hurt me
        hurting me/us/her, im/were/friend are/is/was attacked, jumped me/us
        laid hands on, laid into, laying into, lunged/lunging/swung/swinging at
        put his hands on me, robbed/robbing me/us, rough with me, roughed ... up
        set/setting ... dog on, spat/spit/spits/spitting at/on/in, tortur* me
        turn* on me $, went for me $, went for my throat/neck/face

        # Hitting and kicking
        headbutt*, headlock, beat/beaten/beating ... up
        beat/beats/beating me/us $
        beat/beats/beating me/us after/and/because/when/with/until/for/last/every/badly
        beat/beats/beating me/us in/on/outside/yesterday/tonight/today
        beat*/kick* the shit/crap/hell out, black eye
        broke my nose/arm/jaw/rib*/wrist/finger*
        gave/given me ... slap/punch/kick/beating/smack, getting hit by
        getting/got/being/been battered/decked/bottled/thrashed/pummel*/stomped
        he/hes/she broke/broken/dislocated ... my finger*/hand/tooth/teeth/leg/shoulder
        he/she hit/push/kick/slap me, head butt*
        hit me up against, hit me that hard
        hit/hits/hitting/struck/kicked/kicks/kicking me/us, knee on/in my
        kneeling/knelt/kneels on, knock* my teeth, knocked my tooth/teeth
        punch*/slap*/smack*/shov*/bit/biting/burned/burnt/whipp* me/us
        punch*/slapp*/kick*/hit ... in the face/stomach/head/ribs/belly
        punch*/slapp*/kick*/smack* my face/head/stomach/ribs
        raised/raising his/her/a fist*/hand
        socked/decked/backhanded/clocked/whacked/thumped/battered/elbowed/kneed me
        split lip, stamp*/stomp* on, threw/thrown ... on/in my head/face
        trying/tried/tries to grab/hit/drag/punch/kick/push/pull me
        wants/going to hit/punch/slap/kick/strike
        was/got/been/being hit/slapped/kicked/jumped/robbed/shot/abused
        was/got/been/being/im attacked/beaten/punched/choked

        # Grabbing, pushing and dragging
        being dragged/pulled/pushed/forced
        by the/my hair/throat/neck/wrist/collar
        dangling/holding ... over the balcony/edge
        dragg* me/her to his/the car/van/room/bedroom/flat/bushes/toilet*
        dragg*/drags/drag/yank* me/her $
        dragg*/drags/drag/yank* me/her by/into/out/away/off/down/across/through/towards/somewhere/back/outside/inside/upstairs/and
        get him/her/them off me, get off me, got/has/hes hold of my
        got/has/took hold of me
        grab*/twisting/grip*/squeez*/crush* my arm*/wrist*/neck/throat/hair/face
        grabb*/pulling/dragg* my friend/sister/daughter/son
        grabbed/grabbing/grabs me/her, has/got/had me by
        held/holding/holds me down, held/holding/push* my head under*
        marching/marched/hauling/hauled/bundl* me/us/her, pinn* ... against
        pinned me down and/$/i/while/when/so, pinned me down on the/his/my
        pinned me/my to/against/arm*/wrist*/and/$, pinning/pins me/my
        pull* me towards/toward/away, pull*/yank*/ripp* my hair
        push*/threw/throw*/knock* me ... ground/floor/wall/stairs/bed
        push*/threw/throw*/slam* me into/inside/in/out/through/across
        push*/threw/throw*/slam*/press*/knock* me back
        push*/threw/throw*/slam*/press*/knock* me down/against/over/onto/off
        restrain* me, shaking/shook me, sitting on my chest
        slam*/smash*/smack*/bang*/bash* my head/face, stronger than i/me
        twisted my arm behind, twisted my wrist

        # With a weapon, an object or a vehicle
        glassed, maced, stabbing, tased, tasered, been/got/im stabbed
        boiling/hot water/oil on/over/at me/my
        burn/burns/burned/burnt/scald* my hand/arm/face/leg/skin
        cigarette ... on my, drove/driving at me/us, he cut/stabbed/burned me/my/us
        knife/gun/blade to/at/against my, pepper sprayed/spraying
        point* ... gun/knife/pistol, pour*/threw ... petrol/acid/bleach
        pulled a knife/gun, ramm* my/me/us, run me over/off, run/running me down
        shot/shooting at me/us, shots fired, slashed me/my, stabbed a/someone/the
        stabbed me/her/him/us/my, threw/throw* ... at me/us
        threw/throw* ... at my head/face

        # Choking
        strangling, arm/forearm/knee/foot across/against my throat/neck
        chok*/strangl*/throttl* me/her, cover* my mouth
        hand/hands/arm around/round/on/over my neck/throat/mouth
        hold/holds/holding my neck/throat, pillow/cushion/bag over/on my face/head
        squeez* my throat/neck
        stood/standing/pressing/leaning on my neck/throat/chest/head
        suffocat*/smother*/drown* me, was/got/been/being strangled

        # Against someone else
        got/have/has my ... on the ground/floor
        hits/hit/slapped/punched/kicked/beat her/him in/across
        hitting/beating/kicking/attack*/chok* my brother/daughter/partner/date
        hitting/beating/kicking/attack*/chok*/dragging my *friend/sister/mate
        hitting/beating/punch*/slapp*/kicking/attack*/dragging her/him
        hes/shes/theyre killing me $
        killing her/him, push*/shov*/hit/punch*/slap* my friend/sister/mate
        struck/strikes my/her/him`,
    sexualViolence: `
        # Rape and coercion
        coerc*, molest*, rape, raped, rapes, raping, rapist, stealth*, violated
        did something to me, did things/stuff to me, finished/came in/inside me
        forc* himself/herself/themselves, forced sex/oral
        forced/forcing/forces me/us/her, get/got/climbed on top of me
        had his way, hes/shes/is/lying/climb*/got on top of me
        made/making/makes me do things/stuff, made/making/makes me go down
        pressur* me into sex, pushing my head, sex by/with force
        sexually abus*/harass*, took advantage of me, trying/tried/tries to force

        # Exposure and filming
        masturbat*, exposed/exposing himself
        filmed/filming/recorded me ... naked/secretly, flashed me
        hand/hands in/down his trousers/pants
        pull*/taking/took his trousers/pants down/off

        # Touching and undressing
        grop*, upskirt*, wanking, between my legs, doing things/stuff to me
        dont/cant get to change my mind, feeling/felt me up, fingers/hand inside
        forc* his fingers/hand/tongue/penis, got/took/has his dick/penis/cock out
        hand/hands up/under/down/inside/in my skirt/dress/top/shirt/pants/trousers
        jerking off, keeps/kept/is/hes/theyre touching me
        made/making/makes me ... sex/strip/undress/touch/naked
        paw/paws/pawing/pawed at/me, pulled/pulling my ... down/off
        ripp*/tore/tearing my top/dress/clothes/shirt/tights
        rubbing ... against me, strip*/undress* me
        taking/took/pulling my clothes/top/dress/pants/trousers/underwear off
        touch*/grabb*/squeez* my breast*/boob*/crotch/ass/arse/bum/thigh*/privates
        touched me without, touching himself
        trying/tried to ... clothes/trousers/pants/dress off
        trying/tried to undress, undid/undoing/unzipp* my/his
        wont stop/stpo touching

        # A refusal ignored, or no consent
        against my will, cant get him/her off, didnt/never say/said yes
        didnt/never/dont consent, i froze ... he, ignor* ... safeword
        keep/kept saying no/stop ... he/hes, non consensual, push*/fight* him off
        safe word ... ignor*/stop*/kept, safeword ... ignor*/stop*/kept
        said no ... kept/didnt/wont/carried/continu*
        said/told/asked/begged ... stop ... didnt/wont/kept/doesnt/continu*
        said/told/saying ... no/stop ... anyway/ignor*
        sex ... i didnt/never want*/agree*, sex ... too drunk/unconscious
        stop ... i cried/screamed/begged, tell*/told/begg* him/her to get off
        though i said no/stop, though i was crying/screaming/asleep
        touch*/sex ... while i ... asleep, wasnt consensual, without ... consent
        woke/wake ... having sex, woke/wake ... inside/touching me
        woke/wake ... on top of me, wont get off, wont stop touching/kissing
        wont/didnt stop when/after/though i
        wont/doesnt/didnt/not take/taking/accept* no

        # Condom removal
        removed ... condom, took/take*/slipped/pulled ... condom off
        without a condom ... no`,
    threat: `
        # Stated or implied
        threat, threaten, threatens, threats, being/been/was/got threatened
        come/coming for me/you, deal with me later, do something to me
        going to do to me, going to sort me out, going/coming to get me/you
        has/got it coming, hell/theyll sort me out, if he/she/i cant have
        if i scream/shout/resist/struggle, ill/youll pay for this
        im/youre going to pay/regret, intimidating me, kids/children ... never see
        knows where my/i kids/family/parents/work/sister
        knows/know where i/you live, last thing i/you ... do
        make me pay/regret/suffer/disappear, make me sorry
        never see ... kids/children/family, nobody else can/will have
        nobody will/can have/help you/me now/$/and
        nobody will/would/can/could hear/find me/you, not done/finished with me
        one more word, says/said im next, says/said/told/texted ... regret it/this
        show me whos/what, something bad will/would happen, teach me/us a lesson
        that ill regret
        threatened/threatening ... hurt/kill/beat/hit/harm me/us/my
        threatened/threatening me/us/my/her/with/by/and/$
        threatened/threatening to come/find/follow/wait
        threatening message*/text*/call*/voice*
        until/when hes/ive finished with me/you
        was/is/got/being/hes/getting threatening $, watch my/your back
        what happens to girls/women/people, what hell do, youll be sorry
        youll/ill get whats coming, youll/you ... regret it/this, youre mine

        # To injure
        break/smash/snap my/our legs/arm*/neck/face*/jaw/bones/head*/teeth
        harm me/us, hell/shell/theyll/hed/shed/will/would/might/to hurt me/us
        hell/shell/theyll/hed/will cut/burn/find/destroy me/us
        hurt/kill/harm my family/kid*/child*/son/daughter/dog/cat/sister/mum
        put me in hospital, theyll/hell/shell/will/to beat me/it/us

        # To kill
        body bag, doesnt care if we/i die, drive/crash/kill us both
        end me/my ... he, finish me/us, going to kill her/him/them/someone
        going/hell/will/to throw/push me off/out/under/on/from/down/in
        he/hell/hed/hes/theyll/shell/ex/husband/boyfriend/man/guy ... kill/murder me/us
        he/hell/will finish/end me, he/she say/says/said ... kill
        he/she want/wants ... kill/hurt/beat me, hell/shell/theyll kill her/him
        hell/will/going ... make sure nobody/i, im/youre a dead woman/man/girl
        in a coffin/box/bodybag, in one piece, leav*/home/out ... alive
        my last night/day ... he, or theyll/hell/else ... hurt/beat/kill
        put me in the ground/grave, says/said ... going to die
        says/said/texted ... wont make it
        says/said/texted/wrote ... ill/youll/you die, shut*/silence me up for good
        slit/cut my/your throat, stab/shoot/strangle/drown/choke me/us
        threat* to kill/hurt/beat/hit/harm/rape/stab/post/leak/send
        told me ... die, wont make/get ... home/out tonight/alive
        wont survive/last the night, wont/not/never live to see
        wont/not/never see ... morning/tomorrow/sunrise, youre dead/next

        # Blackmail and property
        blackmail*, extort*, sextort*, burn ... down, burn me alive
        post/leak/send/share/publish ... nudes/naked/intimate, put/set/make fire
        ruin/destroy my life, set ... on fire
        torch/burn my/the flat/house/room/place/car`,
};
