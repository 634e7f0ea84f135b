import type { CompanionTopic } from "@/api/generated";

export interface Guidance {
    intro: string;
    steps: { title: string; text: string }[];
}

/** "general" is shown when Mona cannot answer and no topic applies. */
export type GuidanceCatalogue = Record<CompanionTopic | "general", Guidance>;

/** Holds no phone number but 112: every other comes from the helplines list, which the operator maintains. */
export const companionGuidance: GuidanceCatalogue = {
    unsafeNow: {
        intro: "Your feeling is reason enough. If you're in danger, call 112 now. It's okay to call even if you're not sure.",
        steps: [
            {
                title: "Go where people are",
                text: "The bar, a shop, a hotel lobby, a staffed station. If someone is following you, don't head home or anywhere quiet.",
            },
            {
                title: "Ask one person directly",
                text: "“You in the blue jacket, I need help. Please stay with me.” At a partner venue, you can say the safe word to the staff, if it has one.",
            },
            {
                title: "Leave without explaining",
                text: "You don't have to be polite or honest. “I need the toilet” gets you to the staff. Take your phone; everything else can be replaced.",
            },
            {
                title: "If you can't get away",
                text: "Get to a room that locks or close to an exit, and silence your phone. Call 112 and say where you are first. If you can't speak, stay on the line.",
            },
        ],
    },
    firstMeetup: {
        intro: "A few small choices beforehand let you relax and enjoy it. An ID check tells you who someone is, not how they'll behave.",
        steps: [
            {
                title: "Meet somewhere busy",
                text: "A café, a bar or one of our partner venues. Save homes, cars and lonely walks for when you know each other.",
            },
            {
                title: "Tell a friend your plan",
                text: "Who, where and until when. Plan the meetup in your chat to share it, and set the safety timer if you like.",
            },
            {
                title: "Get there and back on your own",
                text: "Keep your address and workplace to yourself for now. Charge your phone and check your last connection home.",
            },
            {
                title: "Keep your drink with you",
                text: "Take it straight from the staff. If it's been out of your sight, order a new one.",
            },
            {
                title: "You can leave at any time",
                text: "After five minutes or after they've paid. “Thanks, I'm going to head off” is all it takes. A good person will accept it.",
            },
        ],
    },
    redFlags: {
        intro: "One awkward moment needn't mean much. Watch for patterns, and above all for how someone takes a no.",
        steps: [
            {
                title: "Your no isn't accepted",
                text: "They push, sulk or bargain about photos, another drink, sex or meeting at their place.",
            },
            {
                title: "Too much, too fast",
                text: "Big declarations after a few days, constant messages, and pressure to leave the app straight away.",
            },
            {
                title: "Control dressed up as care",
                text: "They want to know where you are and who with, get jealous, or run your friends down.",
            },
            {
                title: "The story keeps changing",
                text: "Details don't add up, and when you ask, you're “too sensitive” or remembering it wrong.",
            },
            {
                title: "Contempt or anger",
                text: "Towards staff, exes or you. Take threats seriously, even when they're called jokes.",
            },
            {
                title: "You don't need proof",
                text: "Feeling uneasy is enough to end it. Report and Block are in every chat, and the other person isn't told who reported them.",
            },
        ],
    },
    romanceScam: {
        intro: "Scammers are practised and patient, and they take in smart people every day. Trusting someone is nothing to be ashamed of.",
        steps: [
            {
                title: "Know the pattern",
                text: "Strong feelings fast, always a reason not to meet, then an emergency, a fee or a sure-fire investment.",
            },
            {
                title: "Send nothing",
                text: "No money, gift cards, crypto, codes or ID copies. Don't forward money or parcels for them, either.",
            },
            {
                title: "Slow it down",
                text: "Urgency is the trick. Sleep on it and show the chat to someone you trust. Photos and video calls can be faked.",
            },
            {
                title: "If you've already paid",
                text: "Call your bank right away, save chats and receipts, change passwords you shared and tell the police. Ignore offers to get your money back for a fee.",
            },
            {
                title: "If they threaten to share photos",
                text: "Don't pay; the demands rarely stop. Take screenshots, report and block. It's blackmail, and they are the one in the wrong.",
            },
        ],
    },
    spikedDrink: {
        intro: "Suddenly dizzy, sick, sleepy or far drunker than you'd expect? Act now, while you can. It can get worse within minutes.",
        steps: [
            {
                title: "Tell the staff or a friend",
                text: "Say: “I think my drink was spiked. Please stay with me.” Stop drinking, and have them keep the glass.",
            },
            {
                title: "Don't leave with your date",
                text: "Or with anyone you don't know well. Don't go to the toilet or home alone, and don't drive or cycle.",
            },
            {
                title: "Call 112 if you feel unwell",
                text: "Don't try to sleep it off or make yourself sick. If someone can't be woken, call 112 and lay them on their side. If they aren't breathing normally, start chest compressions.",
            },
            {
                title: "Get tested quickly",
                text: "Ask a hospital for blood and urine tests. Some substances can only be traced for about 6 to 12 hours. Go even if it's been longer.",
            },
            {
                title: "It's not your fault",
                text: "Whatever you drank or took yourself, you deserve help. Tell the medics about it so they can treat you safely.",
            },
        ],
    },
    gettingHome: {
        intro: "Take the way that feels best to you, even if it's longer or costs more.",
        steps: [
            {
                title: "Say goodbye at the venue",
                text: "You don't have to accept a lift or be walked home. “I've got my way sorted, thanks” is enough.",
            },
            {
                title: "By taxi",
                text: "Order it yourself and wait inside. Check that it's the one you ordered, sit in the back and text its number to a friend.",
            },
            {
                title: "By train, tram or bus",
                text: "Sit near the driver or other people. U-Bahn platforms have emergency call points, and trains have an intercom by the doors.",
            },
            {
                title: "On foot",
                text: "Choose lit, busy streets and keep one ear free. Call a friend, or the Heimwegtelefon, who will stay on the line with you.",
            },
            {
                title: "If someone follows you",
                text: "Don't go to your door. Step into any place that's open, speak to someone and call 112.",
            },
        ],
    },
    afterIncident: {
        intro: "It was not your fault, whatever you drank, wore or agreed to before. Freezing is a normal reaction. What happens next is up to you.",
        steps: [
            {
                title: "Get somewhere safe",
                text: "If you're hurt or still in danger, call 112. If you can, ask someone you trust to be with you.",
            },
            {
                title: "See a doctor soon",
                text: "Even without visible injuries. HIV prevention works best within hours and must start within 72. Pharmacies sell the morning-after pill without a prescription.",
            },
            {
                title: "Keep your options open",
                text: "Ask a hospital about confidential evidence collection (“vertrauliche Spurensicherung”), which needs no police report. If you can, don't shower first, and keep your clothes in a paper bag. If you've washed, still go.",
            },
            {
                title: "Save what you have",
                text: "Take screenshots and write down what you remember. You can report someone in Isara even after a block, under Settings, Past connections.",
            },
            {
                title: "Talk before you decide",
                text: "The helplines below are confidential and can explain what a police report involves. It's never too late to call.",
            },
        ],
    },
    crisis: {
        intro: "If you're thinking about ending your life or hurting yourself, you deserve support right now. These feelings can ease, even if it doesn't seem so tonight.",
        steps: [
            {
                title: "Talk to a person now",
                text: "The crisis lines below answer day and night. You don't need the right words. “I'm not okay” is enough.",
            },
            {
                title: "Call 112 if it's close",
                text: "If you've taken something, hurt yourself or might act on it, this is an emergency. You can also walk into any hospital.",
            },
            {
                title: "Make some distance",
                text: "Move away from anything you could hurt yourself with, or hand it to someone. Leave alcohol and drugs for now.",
            },
            {
                title: "Don't stay alone",
                text: "Text someone: “I'm having a really hard time. Can you call me or come over?” You only need to get through the next hour.",
            },
        ],
    },
    justListen: {
        intro: "Nothing has to be wrong, and nothing has to be solved. Dating can be exciting, tiring and lonely, all in one week.",
        steps: [
            {
                title: "Take a breath",
                text: "Feet on the floor. Breathe in for four, and out for six. Do that three times.",
            },
            {
                title: "Start anywhere",
                text: "“Right now I feel …” is a good beginning. It doesn't need to make sense yet.",
            },
            {
                title: "Be on your own side",
                text: "What would you say to a friend in your place? That goes for you, too.",
            },
        ],
    },
    general: {
        intro: "Whatever is going on, these three things help.",
        steps: [
            {
                title: "Trust your gut",
                text: "If something feels wrong, you can leave. You don't owe anyone a reason.",
            },
            {
                title: "Stay near other people",
                text: "Staff and passers-by help more readily when you ask one of them directly.",
            },
            {
                title: "Tell someone",
                text: "Call a friend or one of the helplines below. In danger, call 112.",
            },
        ],
    },
};
