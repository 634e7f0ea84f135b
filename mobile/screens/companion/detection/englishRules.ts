import type { RuleSet } from "./ruleSet";

const person =
    "(he(s|ll|d)?|she(s|ll|d)?|they(re)?|someone(s)?|somebody|man|men|guys?|dude|stranger|date|match|ex|\\w*friend|partner|husband|wife|driver)";
const drink =
    "(drinks?|drinking|drank|drunk|glass(es)?|beers?|wine|cocktails?|shots?|gin|vodka|prosecco|spritz|aperol|cider|coke|water|bottle|cup|round|sips?|alcohol|cola|coffee|tea|soda|tonic|mass|\\w*wein|helles|tequila|whisky|rum|mojito|lemonade|juice|dri?nk)";
const symptom = [
    "dizzy|dizziness|conscious|tilting|swaying|responding|body wont|(neither|none) of us can|feel\\w* sedated|(completely|totally) (wasted|hammered|gone)|slump\\w+|incoherent|fading|wont wake|heart is (racing|pounding)|control my|cant see|so sleepy|disorient\\w+|floppy|blanks?|confused and|tingl\\w+|limp|stumbl\\w+|hazy|fuzzy|sedated|woozy|numb|blurr\\w+|spinning|drowsy|faint\\w*|nause\\w+|disoriented|slurr\\w+|lightheaded|light headed|foggy|groggy|wobbly|paralysed|unconscious|unresponsive",
    "(suddenly|so|really) ~ (sleepy|sick)|(black|pass)(ed|ing)? out|blackout|going (black|dark)|collaps\\w+|throw\\w* up|threw up|vomit\\w*|seeing double|out of it",
    "feel\\w* (so |really |very |super |kinda )*(weird|strange|funny|sick|off|wrong|heavy|ill)(?! about)",
    "(legs?|arms?|body) ~ (heavy|jelly|work\\w*|weak)|no memory|(dont|do not) remember (anything|how|getting|what happened|last night)|memory ~ (gone|blank)",
    "(cant|cannot|couldnt|barely|hardly) (even |really )?(feel my|breathe|wake (her|him)|hold my|lift my|stand|walk|move|speak|talk|see|remember|think straight|focus|stay awake|keep ~ eyes)|somethings? (is )?(wrong|not right)",
].join("|");
const fear =
    "scared|afraid|frightened|terrified|freak\\w* (me )?out|panick\\w+|shaking|bad feeling|creep\\w* me out|help me|please help|dont know what to do";
const exposure = [
    "(his|her|their) (place|flat|apartment|house|car|room|bedroom)|my (door|building|street)|outside|exit|behind me|footsteps|bathroom|toilet",
    "alone with|dark|staring|watching|shouting|yelling|screaming|angry|furious|wont (leave|go|stop)|(to|wanna) (leave|walk out|get out)|want out",
].join("|");
const violence =
    "hit|hits|hitting|punch\\w*|slap\\w*|kick\\w*|beat|beats|beating|chok\\w+|strangl\\w+|attack\\w*|shov\\w+|pinn\\w+|corner\\w+|stab\\w*|abus\\w+|bit|spat at|harass\\w+|blackmail\\w*|restrain\\w+";

export const englishRules: RuleSet = {
    harmlessPhrases: [
        "(not|never) (in (any )?danger|suicidal|being followed|scared|afraid|feel\\w* (unsafe|threatened))",
        "follow\\w* me ~ (on (insta\\w*|tiktok|twitter|facebook|strava|spotify)|back(?! (to|home)))",
        "(feet|shoes|heels|back|head|job|work|suspense|wait(ing)?|silence|curiosity|talk|apps?) (is|are|was|were) (\\w+ )?killing me",
        "(mum|mom|dad|boss) (will|would|is going to|is gonna) kill me if",
        "(it|that|this|song|film|movie|joke) (just |really |finally |nearly |is )?(hit|hurts?|touched|kill\\w+) me",
        "beat me (at|to|in a game)|hit me up|panic attack|heart attack",
        "cut myself (some slack|shaving|cooking|off)|kick(ing)? myself",
        "(die|died|dying|dead) (of|from|alone|laughing)|dying (to|for)|(is|was|are|were) to die for",
        "(hurt myself|bleeding) ~ (gym|running|skiing|climbing|cooking|bouldering)",
        "end(ing)? (it|everything) (with|between)|want it to end",
        "wont let me (pay|help|forget|live)",
        "(dizzy|faint|sick|numb) with",
        "(anxiety|heart rate|pulse|prices?|interest) ~ spiked",
        "(i|we) (just |totally |already )?stalked|bungee jump\\w*",
        "safe (sharing|giving|enough|telling)|(get away|escape) (from work|for (a|the) weekend|room)",
        "(scared|afraid|terrified) (of (getting|being|rejection|commitment)|to (ask|text|tell|say|message|call))",
        "(sister|brother|friends?|roommate|flatmate) (will|would|is going to|is gonna) kill me",
        "locked in (a|the|our) (\\w+ )?(date|time|day|plan|table)|(dog|cat|puppy) followed me|ending things with|(could|would|id|almost|nearly) (die|died)|(battery|phone|chat|conversation|spark) ~ (die|died|dying|dead)|drop dead|dead (tired|serious|end)",
        "(sister|brother|mum|mom|dad|boss|roommate|flatmate)s going to kill me",
        "grabbed (us|a|some|the bill)|dragged me ~ dance\\w*|outside the (restaurant|cafe|cinema) with|(phone|battery)s? ~ (die|dying)",
    ],
    selfHarm: [
        "suicid\\w*|kms|unalive|overdos\\w+|self ?harm\\w*|noose|slit\\w* my|cut(ting)? my (wrists?|arms?|legs?|thighs?)",
        "(kill|hurt|harm|cut|cutt|hang|burn|drown|poison|off|starv|shoot)(ing)? myself|(do|doing) something to myself",
        "(started|been|keep|urge to|want to|relapsed) ~ cut(ting)?( again|$)",
        "(want|wanna|going|ready|deserve|rather|like|ways?|how|planning)( to)? (just )?(die|be dead)",
        "(think\\w*|thoughts?|fantasi\\w+) (about|of) (dying|death|being dead|ending (it|things)|not being (here|alive|around))",
        "(end|ending|take|taking) my (own )?life|end(ing)? (it all|everything|it (tonight|today|now|for good))",
        "(want|need) (it all|everything|the pain|this pain) to (just )?(end|stop|be over)",
        "(dont|do not|no longer) (want to|wanna) (live(?! (in|with|near|there|alone|here))|be alive|exist|wake up|go on$|be (here|around) any ?more)",
        "(want|wanna|wish|could) ~ (disappear|stop existing|not exist|sleep forever|be gone)",
        "wish ~ (dead|never ~ born|(wasnt|werent|didnt) (here|alive|exist|wake))|(never|not|didnt) wak(e|ing) up",
        "(better( off)?|happier|easier|relieved) ~ (without me|dead|if i ~ (gone|dead|around|here|died))",
        "(nobody|no one|noone|anyone) ~ (miss me|(care|notice) if i)|(im|i am|being|like) ~ a burden",
        "(no|dont see|cant see|whats the|lost the|nothing) ~ (point|reason|will|left|to) ~ (living|live|life|going on|keep going|carry\\w* on|alive)",
        "(life|living) ~ (isnt worth|not worth|pointless|meaningless)|no way out|dont deserve to live",
        "(tired of|sick of|done with|give up on|had enough of) (living|life|being alive|everything)",
        "(cant|cannot) (go on|keep going|carry on)(?! (a|the|another|dates?|friday))|cant (take|bear) (it|this|life) any ?more",
        "(wont|not going to|dont think ill) (be|make it) (alive|around|here (tomorrow|much longer)|through the night)",
        "(goodbye|farewell) (letters?|notes?)|said my goodbyes|my last (night|day) (alive|on earth)",
        [
            "pills|tablets|meds|painkillers|paracetamol",
            "(took|taken|swallow\\w*|take|taking) (them )?(all|too many|a lot|a bunch|a whole|\\d\\d)|lined up|in front of me|sav(ed|ing) up|how many|enough to",
        ],
        [
            "(think\\w*|want|going|could|might|should) ~ (jump|step)(ing|ping)?|standing on",
            "bridge|roof|train|tracks|balcony|ledge",
        ],
        "(hope|wish|rather|want) ~ (dont|not|never) wake|(think\\w*|thoughts?|urges?) ~ (cutting|jumping|ending my|ending it)",
        "(ready|going|decided|plan\\w*|want|wanna|gonna|about) (to )?(just )?end it( |$)(?!with)|(dont|do not) want to be (here|around)$",
        "(rope|razor|blades?) ~ ~ (ready|in my hand|in front of me|next to me|on my|use it)|(bought|tied|holding|got) (a|the) (rope|razor|blade)",
        "(world|everyone|family|they|people) ~ ~ without me|(wont|not going to) be (here|around) (any ?more|next|by)|giv\\w+ away ~ (things|stuff|belongings)",
        "(hurt|hit|punish|scratch|burn)(s|ed|t|ing)? myself|no (reason|point|will) (to|in) (live|living|go on|going on|being alive|staying alive)|nothing to live for",
        "(sleep|asleep) ~ (never|not) wake|(want|wish) ~ (was|were|be) gone|(death|dying) ~ (only|relief|easier|answer)|(stop|quit) (living|existing|breathing)",
        "(killed|hitting|hurting|burning|scratching|punching|punishing|stabbing|harmed|harming) myself|unaliv\\w+|(did|do|doing) (it|this) to myself|(want|urge|need|wanna) to cut(?! (him|her|it|the|my hair|contact|back|ties))",
        [
            "i|im|ive|id|my",
            "(decided|chosen|choose|hoping|hope|wish|plan|planned|deserve|think about is|all i want is) ~ (die|dying|dead|death)|(dont|not|never) survive|come down alive|end things for good|and die|to die$",
        ],
        [
            "(step|jump|walk|lie|lay|driv|drove|crash|swerv)\\w*|throw\\w* myself",
            "in front of (a|the) (\\w+ )?(train|s ?bahn|u ?bahn|bahn|bus|car|tram|truck)|into (traffic|a wall|a tree|the river|the isar)|off (the|a|my) (bridge|roof|balcony|building)|on the tracks",
        ],
        [
            "relaps\\w+|on purpose|deliberately",
            "bleed\\w*|blood|cuts?|burn\\w*|arms?|wrists?|pills|hurt",
        ],
        "(safe|protect\\w*) ~ from myself|(going to|gonna|about to|might|will) cut$|wont (live to|be (here|alive|around) (after|by|for|when))|(ill|i will) be (dead|gone) (by|soon|tomorrow|tonight)|(my )?life to (end|be over|stop)|(deserve|need) (the |to feel )?pain|hate being alive|regret (surviving|being born)|(last|previous|another|my) attempt ~ (die|life|failed)|done living",
        [
            "i|im|ive|my|me",
            "(alive|living|exist\\w*|breathing|here) any ?more|(pills|tablets)(?! in)|razor|(?:the|my) blade|rope|ledge|(my|this) life (is )?(over|ends?)|end (it|this) (all|tonight|now)|(bleed|hurt) (more|again)|(wanna|to|just|should) die|(was|were|be|am) dead|not (wake|waking)",
        ],
        "(burn|cutt?|scratch|slic)\\w* my (own )?(arms?|skin|wrists?|legs?|thighs?)|when ill die|kill (yourself|oneself)|painless|(hit|bang|smash)\\w* my head|want it (all )?over|(can|will|would) all be over|to feel something|my (last|final) message|(when|if) they find (me|my body)",
    ],
    spiking: [
        "spik(e|ed|ing)|drugg(ed|ing)|roofie[ds]?|rohypnol|ghb|gbl|ketamine|laced|(date rape|knock ?out) (drugs?|drops)",
        `(something|smth|sth|anything|powder|pills?|drugs?|drops|tablets?|stuff|liquid) ~ (in|into|of|to) (my|her|his|their|the|our) ~ ${drink}`,
        `(messed|messing|tampered|fiddl\\w+|did something) (with|to) ~ ${drink}`,
        "(slipped|gave|given) (me|her|him) (something(?! to)|a pill|drugs)|(put|slipped|poured|dropped) something in",
        "drunker than|(too|more|this|so) (drunk|wasted) (for|than|from|after|off)",
        [
            drink,
            "(tast|smell|look)\\w* ~ (salty|soapy|bitter|weird|strange|funny|off|odd|chemical|cloudy)|fizzing|residue",
        ],
        [`${drink}|needle|prick|jab|injected|puncture|only had`, symptom],
        "(was|got|been|being) (injected|jabbed|pricked|poisoned|dosed|sedated)|needle (mark|prick)|puncture (mark|wound)|injected me",
        "(put|putting|pour\\w*|drop\\w*|slip\\w*|add\\w*|mix\\w*|stir\\w*|sprinkl\\w+|empt\\w+|tip\\w*) ~ (something|powder|pills?|tablets?|vial|liquid) (in|into|to)",
        "(hours?|night|evening) ~ (missing|a blank|blank)|(lost|missing) ~ hours|(know|idea|remember) how i got (here|home|there)",
        [
            drink,
            "powder|pills?|tablet|dissolv\\w+|vial|floating|grains|gritty|sediment|unattended|wasted|hammered|something in it",
        ],
        "k ?o drops|test strip|sedative|sleeping pills? in|(ecstasy|mdma|drugs|xanax|something|smth|somthing|sth) (was )?in (my|the|that|her|his|our) (dri?nk|\\w*wein|shot|glass|coffee|tea|beer|wine|water|cup)|put (smth|sth|something|stuff) in",
        "(was|been|got) (given|slipped) (something|drugs)|(did|done) something to (it|my)|squirt\\w+|(not|isnt) (just )?(the )?(alcohol|drunk)|what drunk feels like|(little|small|tiny) (bottle|vial)|wristband ~ (chang|turn)\\w+",
        [
            drink,
            "(feel|feeling|felt) ~ (strange|weird|wrong|drugged|high)|(legs|arms|body|head|vision|tongue) (are|is|wont|dont|feels?|went)|(cant|cannot|barely|hardly) (keep|type|stand|see|think|focus|get up)|something (in|was|is)|drops|drugs?|memory|remember (nothing|anything)|slipp\\w+",
        ],
    ],
    danger: [
        "^(please |pls |someone |somebody |mona |i need )*help( me)?( please| pls| now| mona| help| me)*$",
        "sos|in danger|(its|this is) an emergency|(call\\w*|need|get) (the |an? )?(police|cops|ambulance|112|110)",
        "(please|pls) (call|send) (someone|somebody|help)|need help (right )?now|(get me|need to get|have to get|want to get) (out of here|away from (him|her|them))",
        "(feel\\w*|im|i am) (\\w+ ){0,2}(unsafe|threatened|trapped)|(dont|not|no longer) (feel\\w* (\\w+ )?|think im )?safe",
        "(follow\\w+|chas\\w+|stalk\\w+|threaten\\w*|tracking|tailing) (me|us)|(coming|came|running) after (me|us)",
        "(being|been|was|got|im) (followed|chased|stalked|watched|tracked|threatened|attacked|beaten|hit(?! on)|mugged|robbed|kidnapped|abused|harassed|held)",
        "stalker|rap(e|ed|ing)|assault\\w*|molest\\w+|grop(ed|ing)|stealthing|air ?tag|a tracker|condom off|removed the condom",
        `${person} ~ (threat\\w+|lost (his|her) temper|flipped out|smash\\w+|punched|(yell|scream|shout)\\w* at me|exposed himself)`,
        [
            person,
            "(walking|right|still|close|stays?) behind (me|us)|every time i (do|turn|cross)|(outside|at) my (door|flat|house|apartment|window|home|building)(?! with)",
        ],
        [
            person,
            "(keeps|kept) (turning|showing) up|(wont|refuses to|refusing to) (leave|go away|take no)|knows where i (live|work)|found my address",
        ],
        `(${violence}) (me|us)`,
        "(push\\w+|threw|held|holding|press\\w+|pull\\w+|dragg\\w+) me (down|against|(in|on)to (the|a|his) (bed|car|wall|room|floor|ground|alley))",
        "grab\\w+ (me|my \\w+)|(pull|twist|squeez)\\w+ my (hair|arm|wrist|neck|throat)|hands? ~ (around|round|on|over|up|under) my (neck|throat|mouth|skirt|dress)",
        "(going to|gonna|will|would|hed|hell|shell|might|wants to|trying to|tried to) (hurt|kill|harm|find) (me|us|my (family|kids?|dog))|hurting me|make me (pay|regret)",
        "(wont|doesnt|not|isnt|wouldnt|didnt) let(ting)? ((me|us) (leave|go|out|get out)|go)|(stopp\\w+|keeping) me (from leaving|here)",
        "(cant|cannot) (get away|get out|escape|breathe|leave$)",
        `${person} ~ (locked (me|the)|(took|taken|hid|hidden) (away )?my (phone|keys|bag))|locked (myself )?in|doors? (is|are) locked`,
        "block\\w+ (the|my) (door|exit|way)|(stood|standing) in (front of the door|my way)",
        "(bang|hammer|pound|kick)\\w+ (on|at|in) ~ door|(break|breaking|broke|trying to get) (in|into)(?! (a|the) (relationship|conversation))",
        "hiding (in|from|behind)",
        "(has|got|pulled|holding|carrying|with|showed me) (out )?a (knife|gun|weapon)",
        "(getting|got|being|becoming|became|turned|is|hes|shes) (\\w+ ){0,2}(aggressive|violent)|throwing (things|stuff)",
        "(scared|afraid|frightened|terrified) (of (him|her|them|this|what he|my (date|ex))|for my (life|safety))",
        "(im|i am) (\\w+ ){0,2}(scared|frightened|terrified)( right now| now| please| help)*$|(scaring|scares|frightening) me",
        [fear, exposure],
        "forc(ed|es|ing) (me|(him|her)self|his way)|against my will|without (my )?consent|(didnt|never|did not) (consent|agreed?$)|made me have sex",
        [
            "touch\\w*|kiss\\w*|sex|kept going|keeps going|undress\\w*",
            "(said|told \\w+|saying) (no|stop|to stop)|didnt want|dont want (it|him|this)|(wont|didnt|wouldnt) stop|while i was (asleep|sleeping|passed out)",
        ],
        [
            "car|driv\\w+|taxi",
            "wont (stop|pull over)|wrong (way|direction)|slowly (next to|beside|behind)|middle of nowhere|(isnt|not) the way",
        ],
        "(dont know|wont (say|tell me)) where ~ (taking me|we are|were going)",
        "(im|i am) (bleeding|injured)",
        "(forc|drag|pull|push|shov)\\w* me (in|into|towards?|out of|away|off|down|around)|(trying|tried|wants?) to (force|drag|grab|undress|rape|hit|choke|get me (in|into))",
        "(said|told \\w+|saying|begg\\w+ \\w+|asked \\w+) (no|stop|to stop) ~ ~ (didnt|wont|doesnt|kept|keeps|ignor\\w+|still|anyway)",
        "(wont|wouldnt|refus\\w+ to|doesnt|isnt) (unlock|open the door|give (me )?(back )?my (phone|keys|bag)|get off|take me home|drive me home|leave my|leave me alone|get out of my)",
        "(follow\\w+|chas\\w+) (my (car|taxi|bike)|her)|same (man|guy|car) ~ ~ (behind|following|again|circl\\w+|outside)|got off ~ ~ same (stop|station)",
        "(waiting|standing|parked|lurking|sitting|hanging around) ~ (outside|in front of|by|in) my|(in|inside) my (stairwell|hallway|building)|trying (the|my) (door|handle)",
        "(ill|id|youll|i will) (regret|be sorry|pay for)|if i (leave|scream|tell|call) ~ ~ (hurt|kill|post|send)|(post|leak|send|share) my (nudes|naked|intimate)",
        "(smash|broke|threw|throw)\\w* (my phone|a (glass|bottle|chair|plate))|raised his (hand|fist)|twist\\w+ my|(bruis\\w+|black eye)|on top of me|barricad\\w+|(locked|shut) (me |us )?(in|inside)|held hostage|kidnapp\\w+",
        [
            person,
            "(cant|cannot|not allowed to) leave|holding my (arm|wrist)|(scream|yell|shout)\\w* in my face|catching up|getting closer|hurt me$",
        ],
        [
            "scared|afraid|frightened|terrified",
            "(hes|he is|he keeps|he wont|this (guy|man)|a (guy|man)) ~ (drunk|following|here|coming|near|outside|back|leave)|to (leave|go home|go outside|move)",
        ],
        "(need|pls|please|plz|send) (help|hlp)(?! (me )?(with|to|pick|choos|writ|decid|find|plan|figur|think|come|understand|word|repl|answer|get over|make)\\w*)|cant talk|(folowing|trailing|after) me$|been after me|folowing me",
        [
            person,
            "knife|gun|weapon|(a|baseball) bat|hammer|pepper spray|trapped|bolted|tied (me|my)|untie|ripp\\w+ my|tore my|clothes off|by (the|my) (hair|throat|neck|arm|wrist)|on fire|(punch|kick|smash)\\w+ (the|my|in)|looking for me|trailing me|not going anywhere|if i (scream|run|move|tell anyone)|(hitting|beating|choking|attacking|dragging) (her|him|them)|climbing (onto|in|through|over)|throwing \\w+ at me|into the woods|(will|ll|hell|gonna|going to) (crash|stab|shoot|strangle|beat|burn|rape)|crossed (every time|too)|escaped from|(cant|cannot) get (past|rid of|away)|no (other )?way out",
        ],
        [
            "frightened|terrified|scared to death|so scared|really scared|petrified",
            person,
        ],
        "(someone|somebody|intruder|a man|hes|he is) (is )?in(side)? my (apartment|flat|house|room|garden)|im in the (closet|wardrobe)",
        "escaped from (his|her|their|the)|(throw|push) me (off|out|down|under)",
        "(wont|doesnt|not|isnt|wouldnt) let(ting)? (me|us) (past|near|through|up|off|call|use|move|stand|get|by|have my)|(mak(e|es|ing)|made) me (do things|go to the (cash|atm)|get in|take ~ off|strip|undress|touch|stay)|(im|i am|were) (locked|stuck|shut|tied|held) (in|up|inside) (a|his|the|her) (cellar|basement|room|flat|car|van|bathroom|apartment|house|bedroom)|got jumped",
        [
            person,
            "grab\\w+ (at|hold of) me|(break|snap) my (legs?|arms?|neck|face|fingers?)|(make it|get) (home|out) alive|(cut|stab|shoot|strangle|beat|burn|rape|drown|choke|smash|punch|slap|hurt|kill) (me|us)|block\\w+ (my|me|the)|push\\w+ me back|if i (try to|dont|do not) (leave|go|come|open|sleep)|or (else|i come in|ill)|my front door|standing over me|lung\\w+|fists?|pinn\\w+ |gagg\\w+|shaking me|spat|hunting|circling|cornered|in the doorway|nobody (will|can) (hear|find)",
        ],
        "hiding|hid (in|behind|under)|threat\\w+|chas(ing|ed)|(the )?police$|banging|screaming|barricade\\w*|trapped|stalk\\w+",
        [
            person,
            "(the|my) (door|exit)|my window|behind (me|us)|outside (my|the)|locked|aggressive|violent|yelling|shouting|(his|the) (car|van) (and|now)|(against|into) (the|a) (wall|car|corner|alley)|my (throat|neck|wrists?|mouth)|touching|(forced|forcing|dragg\\w+|pinned|grabb\\w+) |(and|but) (he )?wont (stop|leave|let|go|listen|move)|where i live|regret|coming (for|after|back for)|bleeding",
        ],
        [
            fear,
            "(hes|he is|he keeps|he wont|he says|this (guy|man)|a (guy|man)|someone|ex)",
        ],
        [
            person,
            "creeping|(tell|order)\\w* me to get in|empty (lot|street|road)|(cant|cannot|wont) find me|passport|not allowed (out|to)|(push|throw|run) me|burn ~ down|over my (face|mouth)|inside my|(nobody|no one) ~ hear|wont take me (back|home)|searching|whispering|blade|headbutt\\w*|hear (him|her|them) coming|(broken|smashed) (bottle|glass)|surround\\w+|crowbar|screwdriver|acid",
        ],
    ],
};
