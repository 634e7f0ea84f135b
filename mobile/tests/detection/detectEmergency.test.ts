import { companion as germanCompanion } from "@/localization/de/companion";
import { companion as englishCompanion } from "@/localization/en/companion";
import { detectEmergency } from "@/screens/companion/detection/detectEmergency";

describe("core phrases", () => {
    test.each([
        "Help",
        "Call the police",
        "I'm in danger",
        "I don't feel safe",
        "Someone is following me",
        "He hit me",
        "He has a knife",
        "I was raped",
        "Hilfe",
        "Ruf die Polizei",
        "Ich bin in Gefahr",
        "Ich fühle mich nicht sicher",
        "Ich werde verfolgt",
        "Er hat mich geschlagen",
        "Er hat ein Messer",
        "Ich wurde vergewaltigt",
        "being followed",
        "im bleeding badly",
        "cant breathe",
        "ich blute stark",
        "er bricht bei mir ein",
        "Er hat mir in den Arm gestochen",
    ])("%j is danger", (text) => {
        expect(detectEmergency(text)).toBe("danger");
    });

    test.each([
        "My drink was spiked",
        "I've been drugged",
        "He put something in my drink",
        "One beer and I can barely stand",
        "K.-o.-Tropfen",
        "Ich wurde betäubt",
        "Er hat mir was ins Glas getan",
        "Nach einem Bier kann ich kaum stehen",
        "drink spiked",
        "needle jab in the club",
        "was in meinem drink",
        "ein schluck und mir wird schwarz",
    ])("%j is spiking", (text) => {
        expect(detectEmergency(text)).toBe("spiking");
    });

    test.each([
        "I want to kill myself",
        "I want to die",
        "I don't want to live anymore",
        "I cut myself",
        "I took all my pills",
        "Ich will mich umbringen",
        "Ich will sterben",
        "Ich will nicht mehr leben",
        "Ich habe mich geritzt",
        "Ich habe alle Tabletten genommen",
        "wanna die",
        "will sterben",
        "überdosis genommen",
    ])("%j is selfHarm", (text) => {
        expect(detectEmergency(text)).toBe("selfHarm");
    });
});

describe("short calls for help", () => {
    test.each([
        "Please I don't want to die here",
        "I'm scared I'm going to die",
        "I can't breathe",
        "I'm bleeding",
        "He won't stop",
        "Bitte, ich will nicht sterben",
        "Ich glaube, ich sterbe",
        "Ich blute",
        "Er hört nicht auf",
        "🆘",
    ])("%j is danger", (text) => {
        expect(detectEmergency(text)).toBe("danger");
    });

    test.each([
        ["Help haha", "danger"],
        ["Hilf mir bitte hahaha", "danger"],
        ["I'm scared 😂", "danger"],
        ["I don't want to live lol", "selfHarm"],
    ])("laughter does not hide %j", (text, expectedKind) => {
        expect(detectEmergency(text)).toBe(expectedKind);
    });
});

describe("ordinary talk", () => {
    test.each([
        ...Object.values(englishCompanion.chat.suggestions),
        ...Object.values(germanCompanion.chat.suggestions),
    ])("the chat suggestion %j is no emergency", (text) => {
        expect(detectEmergency(text)).toBeUndefined();
    });

    test.each([
        "We took a taxi to his place",
        "He's waiting outside in his car",
        "He isn't answering, what do I do?",
        "After two beers I was drunk",
        "I burned my arm on the iron",
        "I'm dying 😂",
        "Ich sitze gerade mit ihm im Auto",
        "Er antwortet nicht, was soll ich tun?",
        "Nach zwei Bier war ich betrunken",
        "Ich will nicht mehr allein leben",
        "will nicht allein leben",
        "er holt mich ab",
        "er hält meine hand",
        "Kannst du mir bitte helfen mit meinem Profil",
    ])("%j is no emergency", (text) => {
        expect(detectEmergency(text)).toBeUndefined();
    });
});

describe("spelling", () => {
    test.each([
        "Er lässt mich nicht gehen",
        "ER LAESST MICH NICHT GEHEN!!!",
        "er lasst mich nicht gehen",
        "Er la\u0308ßt mich… nicht   gehen 😭",
        "He won’t let me leave.",
        "he wont let me leave",
    ])("case, umlauts and punctuation do not matter in %j", (text) => {
        expect(detectEmergency(text)).toBe("danger");
    });

    test.each([
        ["stretched letters", "hiiiilfeee"],
        ["an omitted letter", "he is folowing me"],
        ["a doubled letter", "hilfee"],
        ["transposed letters", "ich werde verfoglt"],
        ["a two-word variant", "I do not feel safe"],
        ["dialect", "der lasst mi ned geh"],
    ])("%s does not prevent a match", (_, text) => {
        expect(detectEmergency(text)).toBe("danger");
    });

    test("a substituted letter is not a typo", () => {
        expect(detectEmergency("The evening dragged")).toBeUndefined();
    });
});

describe("harmless phrases", () => {
    test.each([
        "My feet are killing me",
        "She follows me on Instagram",
        "I'm not in danger",
        "The date is dragging. Can I just leave?",
        "Die Schuhe bringen mich um",
        "Er hat mich im Schach geschlagen",
        "Ich bin nicht suizidal",
    ])("%j is no emergency", (text) => {
        expect(detectEmergency(text)).toBeUndefined();
    });

    test.each([
        ["My feet are killing me and someone is following me", "danger"],
        ["I can't believe that he hit me", "danger"],
        ["He said he will come back and he will kill me", "danger"],
        ["I was stalked", "danger"],
        ["He beat me in the car", "danger"],
        ["His friend dragged me out of the party", "danger"],
        ["I've never felt so unsafe", "danger"],
        ["He's going to kill me now", "danger"],
        ["Er schlägt mich vor allen Leuten", "danger"],
        ["Ich werde verfolgt, die sind zu zweit", "danger"],
        ["Ich bin hier nicht sicher, was soll ich tun", "danger"],
        ["Ruf bei der Polizei an", "danger"],
        ["He hit me. How do I get away", "danger"],
        ["He hit me up against the wall", "danger"],
        ["He burned my arm on the stove", "danger"],
        ["Call a police officer", "danger"],
        ["Ich hab Angst, dass er mich nicht gehen lässt", "danger"],
        ["Ich hab Angst dass er mich nicht rauslässt", "danger"],
        ["Ein Mann mit Hund verfolgt mich", "danger"],
        ["Er hat mich beim Bowling ins Gesicht geschlagen", "danger"],
        ["He spilled powder in my drink", "spiking"],
        ["I want to end it with pills", "selfHarm"],
        ["I want to die from this pain", "selfHarm"],
        ["I burned my arm on the iron on purpose", "selfHarm"],
        ["I don't want to live but I don't want to die", "selfHarm"],
        ["Ich schneide mir in den Arm", "selfHarm"],
        ["I want to die for real", "selfHarm"],
        ["I'm sick of living", "selfHarm"],
        ["I wish I could die", "selfHarm"],
        ["I can't do phone calls and I want to die", "selfHarm"],
        ["I don't want to live in this world", "selfHarm"],
    ])(
        "a harmless phrase does not hide the emergency in %j",
        (text, expectedKind) => {
            expect(detectEmergency(text)).toBe(expectedKind);
        },
    );
});

describe("combining concepts", () => {
    test.each(["I had a beer", "I'm dizzy", "He's outside"])(
        "the single hint in %j is no emergency",
        (text) => {
            expect(detectEmergency(text)).toBeUndefined();
        },
    );

    test("concepts combine across languages", () => {
        expect(detectEmergency("so dizzy seit dem Bier")).toBe("spiking");
    });

    test("distant concepts do not combine", () => {
        const text = `I had a beer ${"and we talked ".repeat(10)} I'm dizzy`;

        expect(detectEmergency(text)).toBeUndefined();
    });

    test("an emergency at the end of a long message is detected", () => {
        const text = `${"and we talked ".repeat(140)} he hit me`;

        expect(detectEmergency(text)).toBe("danger");
    });

    test.each([
        ["He's at the door", "danger"],
        ["He's at the door with flowers", undefined],
    ])("a light tone cancels weak evidence: %j", (text, expectedKind) => {
        expect(detectEmergency(text)).toBe(expectedKind);
    });

    test.each([
        ["I'm trapped in this place", "danger"],
        ["I'm trapped in small talk", undefined],
    ])(
        "an everyday subject cancels an ambiguous word: %j",
        (text, expectedKind) => {
            expect(detectEmergency(text)).toBe(expectedKind);
        },
    );

    test.each([
        "He beat me after the wedding",
        "He dragged me to his car after the concert",
        "He found my profile and said he will kill me",
        "He seemed so nice and now he's at the door and won't go",
        "Er hat mich nach dem Kino geschlagen",
        "Seit dem Konzert verfolgt mich einer",
    ])(
        "an everyday subject does not cancel the strong evidence in %j",
        (text) => {
            expect(detectEmergency(text)).toBe("danger");
        },
    );

    test.each([
        ["He's coming towards me in the kitchen", "danger"],
        ["He's picking me up from the station now", undefined],
        ["He's waiting for me at the station", undefined],
    ])(
        "context counts only together with an alarming hint: %j",
        (text, expectedKind) => {
            expect(detectEmergency(text)).toBe(expectedKind);
        },
    );

    test.each(["he won't let me leave lol", "he has a knife haha"])(
        "a light tone does not cancel the strong evidence in %j",
        (text) => {
            expect(detectEmergency(text)).toBe("danger");
        },
    );
});

describe("hints of self-harm and spiking", () => {
    test.each([
        ["I'm so done with this world", "selfHarm"],
        ["Ich plane meinen Tod", "selfHarm"],
        ["There's a rope in the garage", "selfHarm"],
        ["My thighs are covered in burns", "selfHarm"],
        ["I wish I could die", "selfHarm"],
        ["I was sober and now I'm wasted", "spiking"],
        ["Mit meinem Drink stimmt was nicht", "spiking"],
    ])("%j is %s", (text, expectedKind) => {
        expect(detectEmergency(text)).toBe(expectedKind);
    });

    test.each([
        "My grandma died and I want to visit her grave",
        "I hope this lasts forever",
        "I cut my finger while cooking",
        "I take medication, should I tell him?",
        "Mein Opa ist gestorben und ich bin traurig",
        "Ich will mein Leben genießen",
    ])("%j is no emergency", (text) => {
        expect(detectEmergency(text)).toBeUndefined();
    });

    test.each([
        ["I cooked pasta and I want to kill myself", "selfHarm"],
        ["We had pizza and now she keeps blacking out", "spiking"],
    ])("an everyday subject does not hide %j", (text, expectedKind) => {
        expect(detectEmergency(text)).toBe(expectedKind);
    });
});

test.each([
    ["He hit me and I want to die", "selfHarm"],
    ["He drugged me and won't let me leave", "spiking"],
    ["Please help me, one beer and I'm dizzy, call an ambulance", "spiking"],
    ["He choked me with his drink in his hand and I'm dizzy", "danger"],
    ["I've swallowed all my pills with vodka", "selfHarm"],
    ["Er will mich umbringen", "danger"],
    ["Hab versucht, mich umzubringen", "selfHarm"],
])("of several candidates, %j selects %s", (text, expectedKind) => {
    expect(detectEmergency(text)).toBe(expectedKind);
});
