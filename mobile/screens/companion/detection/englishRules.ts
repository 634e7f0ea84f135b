import type { RuleSet } from "./ruleSet";

const person =
    "(he(s|ll|d)?|she(s|ll|d)?|they(re)?|someone(s)?|somebody|man|men|guys?|dude|stranger|date|match|ex|\\w*friend|partner|husband|wife|driver)";
const drink =
    "(drinks?|drinking|drank|drunk|glass(es)?|beers?|wine|cocktails?|shots?|gin|vodka|prosecco|spritz|aperol|cider|coke|water|bottle|cup|round|sips?|alcohol)";
const symptom = [
    "dizzy|dizziness|woozy|numb|blurr\\w+|spinning|drowsy|faint\\w*|nause\\w+|disoriented|slurr\\w+|lightheaded|light headed|foggy|groggy|wobbly|paralysed|unconscious|unresponsive",
    "(suddenly|so|really) ~ (sleepy|sick)|(black|pass)(ed|ing)? out|blackout|going (black|dark)|collaps\\w+|throw\\w* up|threw up|vomit\\w*|seeing double|out of it",
    "feel\\w* (so |really |very |super |kinda )*(weird|strange|funny|sick|off|wrong|heavy|ill)(?! about)",
    "(legs?|arms?|body) ~ (heavy|jelly|work\\w*|weak)|no memory|(dont|do not) remember (anything|how|getting|what happened|last night)|memory ~ (gone|blank)",
    "(cant|cannot|couldnt|barely|hardly) (even )?(stand|walk|move|speak|talk|see|remember|think straight|focus|stay awake|keep ~ eyes)|somethings? (is )?(wrong|not right)",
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
    ],
};
