import type { ViolenceVocabulary } from "../vocabulary";

export const violence: ViolenceVocabulary = {
    violence: `
        # Attacks in general
        assault*, mugged, mugging, violent, abusing/abused me, attack* me/us
        came/coming/comes/ran/running/charging at me/us
        get/getting jumped/beaten/attacked/stabbed, got/getting/turned physical
        he hurt me badly/again, he hurt/hurts me $
        he slapped/punched/choked/strangled/attacked, hurting me/us/her
        laid hands on, laid into, lunged/lunging/swung/swinging at
        put his hands on me, robbed/robbing me/us, rough with me, roughed ... up
        spat/spit/spits/spitting at/on/in, turn* on me $

        # Hitting and kicking
        headbutt*, beat/beaten/beating ... up, black eye
        broke my nose/arm/jaw/rib*/wrist/finger*, head butt*
        he/she beat/hit/push/kick/slap me
        hit/hits/hitting/struck/beat/beats/beating/kicked/kicks/kicking me/us
        knocked me out
        punch*/slap*/smack*/shov*/bit/biting/burned/burnt/whipp* me/us
        raised/raising his/her/a fist*/hand
        socked/decked/backhanded/clocked/whacked/thumped/battered/elbowed/kneed me
        split lip, stamp*/stomp* on
        trying/tried/tries to grab/hit/drag/punch/kick/push/pull me
        was/got/been/being hit/slapped/kicked/jumped/robbed/shot/abused
        was/got/been/being/im attacked/beaten/punched/choked

        # Grabbing, pushing and dragging
        being dragged/pulled/pushed/forced
        by the/my hair/throat/neck/wrist/collar
        dangling/holding ... over the balcony/edge
        dragg*/drags/drag/yank* me/her, got/has/took hold of me
        grabbed/grabbing/grabs me/her
        grab*/twist*/grip*/squeez*/crush* my arm*/wrist*/neck/throat/hair/face
        has/got/had me by, held/holding/holds me down, pinned/pinning/pins me/my
        pull* me towards/toward/away, pull*/yank*/ripp* my hair
        push*/threw/throw*/knock* me ... ground/floor/wall/stairs/bed
        push*/threw/throw*/slam*/press*/knock* me back
        push*/threw/throw*/slam*/press*/knock* me down/against/over/onto/off
        restrain* me, shaking/shook me
        slam*/smash*/smack*/bang*/bash* my head/face

        # With a weapon, an object or a vehicle
        glassed, stabbed, stabbing, cigarette ... on my
        he cut/stabbed/burned me/my, knife/gun/blade to/at/against my
        pulled a knife/gun, ramm* my/me/us, run me over/off
        threw/throw* ... at me/us, threw/throw* ... at my head/face

        # Choking
        strangling, chok*/strangl*/throttl* me/her, cover* my mouth
        hand/hands/arm around/round/on/over my neck/throat/mouth
        hold/holds/holding my neck/throat, pillow over/on my face
        was/got/been/being strangled

        # Against someone else
        hits/hit/slapped/punched/kicked/beat her/him in/across
        hitting/beating/kicking/attack*/chok* my brother/daughter/partner/date
        hitting/beating/kicking/attack*/chok*/dragging my *friend/sister/mate
        hitting/beating/punch*/slapp*/kicking/attack*/dragging her/him
        killing her/him, push*/shov*/hit/punch*/slap* my friend/sister/mate
        struck/strikes my/her/him`,
    sexualViolence: `
        # Rape and coercion
        molest*, rape, raped, rapes, raping, rapist, stealth*, violated
        did something to me, did things/stuff to me, finished/came in/inside me
        forc* himself/herself/themselves, forced/forcing/forces me/us/her
        get/got/climbed on top of me, had his way
        made/making/makes me do things/stuff, made/making/makes me go down
        pushing my head, sexually abus*/harass*, took advantage of me
        trying/tried/tries to force

        # Exposure and filming
        masturbat*, exposed/exposing himself
        filmed/filming/recorded me ... naked/secretly, flashed me

        # Touching and undressing
        grop*, between my legs, fingers/hand inside
        forc* his fingers/hand/tongue/penis
        hand/hands up/under/down/inside/in my skirt/dress/top/shirt/pants/trousers
        made/making/makes me ... sex/strip/undress/touch/naked
        pulled/pulling my ... down/off
        ripp*/tore/tearing my top/dress/clothes/shirt/tights, touched me without
        trying/tried to ... clothes/trousers/pants/dress off
        trying/tried to undress, undid/undoing/unzipp* my/his

        # A refusal ignored, or no consent
        against my will, cant get him/her off, didnt/never say/said yes
        didnt/never/dont consent, i froze ... he, ignor* ... safeword
        safe word ... ignor*/stop*/kept, safeword ... ignor*/stop*/kept
        said/told/saying ... no/stop ... anyway/ignor*
        sex ... i didnt/never want*/agree*, sex ... too drunk/unconscious
        stop ... i cried/screamed/begged, tell*/told/begg* him/her to get off
        touch*/sex ... while i ... asleep, without ... consent
        woke/wake ... having sex, woke/wake ... inside/touching me
        woke/wake ... on top of me, wont get off, wont stop touching/kissing
        wont/doesnt/didnt/not take/taking/accept* no

        # Condom removal
        removed ... condom, took/take*/slipped/pulled ... condom off
        without a condom ... no`,
    threat: `
        # Stated or implied
        threat*, come/coming for me/you, deal with me later, do something to me
        going/coming to get me/you, if he/she/i cant have
        if i scream/shout/resist/struggle, ill/youll pay for this
        im/youre going to pay/regret, intimidating me
        kids/children ... never see, knows/know where i/you live
        last thing i/you ... do, make me pay/regret/suffer/disappear
        never see ... kids/children/family, nobody else can/will have
        nobody will/would/can/could hear/find me/you, not done/finished with me
        says/said im next, says/said/told/texted ... regret it/this
        something bad will/would happen, sort me out, teach me a lesson
        that ill regret, watch my/your back, what happens to girls/women/people
        youll be sorry, youll/you ... regret it/this

        # To injure
        break/smash/snap my/our legs/arm*/neck/face*/jaw/bones/head*/teeth
        harm me/us, hell/shell/theyll/hed/shed/will/would/might/to hurt me/us
        hell/shell/theyll/hed/will cut/burn/find/destroy me/us
        hurt/kill/harm my family/kid*/child*/son/daughter/dog/cat/sister/mum
        put me in hospital, theyll/hell/shell/will/to beat me/it/us

        # To kill
        bury me, drive/crash/kill us both, going to kill her/him/them/someone
        he/she say/says/said ... kill, he/she want/wants ... kill/hurt/beat me
        im/youre a dead woman/man/girl
        kill/murder/stab/shoot/strangle/drown/choke me/us
        leav*/home/out ... alive, or theyll/hell/else ... hurt/beat/kill
        put me in the ground/grave, says/said ... going to die
        says/said/texted/wrote ... ill/youll/you die, slit/cut my/your throat
        wont make/get ... home/out tonight/alive, wont survive/last the night
        youre dead/next

        # Blackmail and property
        blackmail*, burn ... down
        post/leak/send/share/publish ... nudes/naked/intimate
        ruin/destroy my life, set ... on fire`,
};
