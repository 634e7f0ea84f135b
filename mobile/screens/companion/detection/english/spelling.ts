import type { SpellingVocabulary } from "../vocabulary";

export const spelling: SpellingVocabulary = {
    variants: {
        anymore: "any more, any longer",
        cant: "cannot, can not, cnt, couldnt, could not, unable to",
        didnt: "did not",
        doesnt: "does not",
        dont: "do not, dnt",
        "going to": "gonna, gunna, imma",
        haha: "hahah, hahaha, hahahah, hahahaha, ahaha",
        help: "halp, helo, hekp",
        hes: "he is",
        "i dont know": "idk",
        im: "i am",
        isnt: "is not",
        ive: "i have",
        myself: "my self, meself",
        nobody: "no one, noone",
        please: "pls, plz, plss",
        really: "rly, rlly",
        "right now": "rn",
        shes: "she is",
        someone: "somebody, some1, some one, sb",
        someones: "somebodys, somones",
        something: "smth, sth, smthg, smthng, summat",
        spiked: "spikd, spked, spiekd, spkied, sipked",
        theyre: "they are",
        "trying to": "tryna",
        "want to": "wanna",
        wasnt: "was not, werent, were not",
        weird: "wierd",
        with: "w",
        wont: "will not, wouldnt, would not, refuses to, refused to, refusing to",
    },
    typoTolerantWords: `
        aggressive, ambulance, anymore, assaulted, attacked, banging, bathroom
        behind, bleeding, blurry, cocktail, coming, cutting, danger, dizzy
        drink, drugged, emergency, followed, following, frightened, grabbed
        help, hiding, hitting, hurting, kill, leave, locked, myself, outside
        overdose, please, police, punched, roofied, scared, screaming, slapped
        someone, something, spinning, stalker, stalking, straight, suicidal
        suicide, terrified, think, threatened, threatening, touching, trapped
        unsafe`,
    fillerWords: `
        absolutely, actually, again, almost, already, also, always, basically
        bloody, completely, constantly, currently, def, definitely, even, ever
        extremely, finally, fr, freaking, fucking, genuinely, haha, honestly
        just, kinda, legit, literally, lmao, lol
        lowkey, maybe, mona, nearly, now, often, please
        pretty, probably, properly, quite, really, seriously, simply, so
        sometimes, still, suddenly, super, totally, truly, um, very`,
};
