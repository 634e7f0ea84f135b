import type { PhraseList } from "../vocabulary";

export const harmlessPhrases: PhraseList = `
    # Denials
    dont want to die, scared/afraid/terrified im going to die
    dont/didnt/not feel* unsafe/threatened/scared, no emergency
    not being followed, not in any danger, not/never in danger
    not/never/wasnt suicidal/scared/afraid/unsafe/threatening/aggressive/violent
    not/no an/real emergency, would/id never hurt/kill/harm myself

    # Figures of speech about violence and pursuit
    anxiety/pulse/rate/price*/interest spiked, beat me to it, beat me to the bill
    beat myself up, beating myself up
    broke/break* into ... smile/grin/song/laughter/sweat, chasing me for
    cut myself off, cut myself some slack, dragg* me to a/an/the ... class
    dragg* me to karaoke/dancing/class
    dragg* me to/onto a/an/the danc*/karaoke/museum/concert/party/opera
    driving/drives me crazy/mad/nuts/wild/insane, feel* attacked
    frightened/scared him/her off/away
    got/get/getting/was/being hit on by/at/in/$
    grab* a/some/coffee/drinks/dinner/lunch/food, hit it off
    grab* me/us a/some/two drink*/coffee*/beer*/table/seat*/snack*/water/food
    hit me that/how, hit me up, hit/hitting/hits on me/her/him
    it/that/this/song/film/movie/realisation hit/hits/struck me, kick* myself
    kidnap* me for a/the/lunch/dinner
    my friend*/sister/mum/mom/*mate dragg* me to/along
    panic/heart/anxiety attack*, pushing my luck/buttons
    rain/storm/clouds threat*, set me up with, shoot me a/an/some
    shot in the dark, slap*/punch* myself for, stabbed with jealousy/envy
    swept me off, take/took/shoot a/my shot, threat* to cook/sing/bake/dance
    threat* to rain, threw ... snowball*/pillow/party
    trapped in a/the meeting*/traffic/conversation/loop
    trapped in the friend/talking zone/stage, twisted my arm into
    way out of my league, wont/never let me pay

    # Not self-injury; the phrases of violence that contain these words still match
    he cut/burned

    # Animals
    cat/dog/puppy/kitten/wasp*/mosquito*/swan/goose attack*/bit/chas*
    dog/cat/puppy follow* me

    # Sports, games and accidents
    beat/beats/beating me at ... tennis/golf/chess/bowling/darts/game*
    beat/beats/beating me at pool
    bungee jump*, cut/burn* myself ... cooking/shaving/chopping/oven
    i burned/burnt myself on the iron/stove/pan/grill
    i burned/burnt my arm/hand/leg/wrist on the iron/oven/stove/pan/grill
    i cut my leg/legs shaving
    hit the gym/town
    hurt/injured myself ... gym/running/skiing/climbing/bouldering
    locked myself out, i/we/^ pass* out on the sofa/couch
    spill* a/my/his/her/the/some drink/wine/beer, spill* red/white wine

    # Figures of speech about death
    ^/just/omg/ugh kill me now, ^/omg/ugh i could die $, almost/nearly died
    battery/phone/chat/conversation/spark/plant died/dying/dead
    battery/phone/chat/conversation/spark/plant is/was/has/went died/dying/dead
    battery/phone/phones/batterys ... about/going to die, bored to death
    could/couldve/wanted ... strangle*/kill*/murder* him/her
    dead tired/serious/end/boring, die on this hill
    died/dying/dead of/from/laughing/alone, die laughing
    die of/from embarrass*/shame/cringe/boredom/laughter/hunger/nerves
    dont want to die alone, ill/will/might die alone, going/scared to die alone
    drop dead, dying to/for
    feet/shoes/heels/back/job/work/suspense/waiting/silence is/are/was/were killing me
    im dying haha/lol/lmao $, killing me haha/lol/lmao $
    hill to die on, is/was/are/were to die for
    mum/mom/dad/boss/sister/brother/friend*/roommate/flatmate will/would kill me
    mum*/mom*/dad*/boss/sister*/brother*/roommate*/flatmate* ... going to kill/murder me
    mum/mom/sister will/would murder me, social/career/dating suicide
    to die for $

    # Nervousness and heartache
    dizzy/faint/sick/numb/drunk with/on love/joy/happiness/excitement/nerves
    ^ something feel* off $
    feel* weird/strange/bad/funny/odd/off about, ghost* ... hurts, hurts ... ghost*
    in/out of my head, key to my heart, leave my head/mind, didnt/never/not mean/meant to hurt me
    scared/afraid ... doesnt/wont like/love/want/text/reply
    scared/afraid hell/shell ghost/reject/cancel/think/lose/judge/laugh/say
    scared/afraid/terrified ill/i
    scared/afraid/terrified to ask/text/message/tell/admit/open/fall/date
    scared/afraid/terrified/frightened of rejection/commitment/dating/getting/being

    # Social media
    block* me on whatsapp/insta*/everything/here, follow* me back $
    follow* me back on
    follow* me/us on insta*/ig/tiktok/twitter/facebook/strava/spotify/linkedin/social*
    i/we/ive/im stalk*, insta*/online/google stalk*, stalk* his/her/their

    # Everyday uses of other listed words
    break* in ... shoes/boots/heels, cant get away from work
    cant get out of bed/work, cant talk to/about
    didnt want it/night/evening to end, emergency call/called ... work
    emergency contact*/button/feature, emergency fund/snack*/chocolate
    end*/ending it/things/everything with/between
    escape room ... locked
    fashion/outfit/wardrobe emergency
    how do i get out of the ... phase/stage/zone/habit
    in the emergency room/department ... shifts, kms away/from
    knife nerd/skills/block/collection, knife set $
    locked in a/the/our ... date/time/day/plan*/table
    need help with my/a/the/some*, next door
    need help choosing/picking/writing/deciding/finding/planning
    on/at/checking my phone, opened/held the door
    pay for dinner/drinks/everything/half, police officer/man/woman
    safe sharing/giving/telling, send help lol/haha/lmao, smile on my face
    sos button/feature/shortcut, walked me ... door
    wont stop making me laugh/smile, wont stop talking/texting/smiling/laughing`;
