export const profile = {
    setup: {
        skip: "Skip for now",
        finish: "Send for review",
        waiting:
            "Your profile is saved on this phone. We'll send it as soon as you're back online.",
        name: {
            title: "What's your first name?",
            description: "It appears next to your age. Leave out your surname.",
        },
        photos: {
            title: "Show who you are",
            description:
                "Add up to 6 photos. Start with one that shows your face clearly.",
        },
        bio: {
            title: "Say a little about yourself",
            description: "What would a good first date with you be like?",
        },
        interests: {
            title: "What do you enjoy?",
            description:
                "Pick up to 10. They make it easier to start a conversation.",
        },
        visibility: {
            title: "Who can see you?",
            description:
                "Nobody sees your profile until we've reviewed it and you've verified your ID. You can change your choice at any time.",
        },
    },
    edit: {
        title: "Your profile",
        about: "About you",
        age: "Your age, %{age}, comes from your date of birth.",
        save: "Save changes",
        saved: "Changes saved",
        waiting:
            "Your changes are saved on this phone. We'll send them as soon as you're back online.",
        reviewTitle: "Send for review?",
        reviewMessage:
            "We check every change to your name, bio or interests. Until then you won't appear in Discover, and your connections see only your previous name. Your chats stay open.",
        reviewConfirm: "Save and send for review",
        keepEditing: "Keep editing",
    },
    status: {
        live: {
            title: "Your profile is live",
            message: "Verified members nearby can find you in Discover.",
        },
        connections: {
            title: "Only your connections see you",
            message: "You don't appear in Discover.",
        },
        hidden: {
            title: "Your profile is hidden",
            message: "Your chats stay open under your name.",
        },
        pending: {
            title: "Your profile is in review",
            message: "We'll let you know as soon as it's been checked.",
        },
        rejected: {
            title: "Your profile needs a change",
            message: "Edit it below and save, and we'll look at it again.",
        },
        needsPhoto: {
            title: "You need an approved photo",
            message:
                "Nobody sees your profile until one of your photos has passed review.",
        },
        unverified: {
            title: "Nobody can see you yet",
            message: "Your profile is approved. Verify your ID to go live.",
        },
        needsLocation: {
            title: "One step left",
            message: "Others can find you once Discover knows your area.",
        },
        verify: "Verify ID",
        chooseLocation: "Set area",
    },
    contactOperator: "Write to %{email}",
    tooLong: "Use at most %{max} characters.",
    name: {
        label: "First name",
    },
    bio: {
        label: "Bio",
        placeholder: "Sunday walks along the Isar, and always room for cake.",
        hint: "To stay safe, leave out your address, workplace and contact details.",
    },
    interestPicker: {
        title: "Interests",
        count: "%{selectedCount} of %{max} selected",
        limitReached: "You've picked %{max}. Remove one to pick another.",
        add: "Add interests",
        change: "Change interests",
    },
    photos: {
        title: "Photos",
        description:
            "Tap a photo for options, or hold and drag it. Changes are saved straight away.",
        privacy: "We remove the location and camera details from every photo.",
        required: "Add at least one photo to continue.",
        add: "Add photo",
        position: "Photo %{position} of %{photoCount}",
        main: "Main photo",
        makeMain: "Make main photo",
        moveEarlier: "Move earlier",
        moveLater: "Move later",
        moved: "Moved to position %{position}",
        remove: "Remove photo",
        removeTitle: "Remove this photo?",
        removeMessage: "It will be deleted from your profile.",
        removeLastMessage:
            "It's your only approved photo. Nobody will see your profile until another one is approved.",
        pickerFailed: "Your photos couldn't be opened. Please try again.",
        unreadable: {
            one: "One photo couldn't be read. Please pick another.",
            other: "%{count} photos couldn't be read. Please pick others.",
        },
        problem: "Photo %{position}: %{problem}",
        states: {
            uploading: {
                label: "Uploading",
                message: "This photo is on its way.",
            },
            waiting: {
                label: "Waiting",
                message:
                    "It's saved on this phone and will be uploaded as soon as you're back online.",
            },
            refused: {
                label: "Failed",
                message: "Remove it and pick another.",
            },
            pending: {
                label: "In review",
                message: "Other members will see it once we've checked it.",
            },
            approved: {
                label: "Approved",
                message: "Everyone who can see your profile sees this photo.",
            },
            rejected: {
                label: "Rejected",
                message: "Other members don't see this photo.",
            },
        },
    },
    visibility: {
        title: "Who can see you",
        notApplied:
            "Not applied yet. Your previous choice counts until you're back online.",
        verified: {
            title: "Everyone verified",
            description:
                "Members without an ID check see only a blurred photo, your age and interests.",
        },
        connections: {
            title: "Connections only",
            description:
                "You don't appear in Discover, so you get no new likes.",
        },
        hidden: {
            title: "Hidden",
            description: "Nobody sees your profile. Your chats stay open.",
        },
    },
    interests: {
        hiking: "Hiking",
        cycling: "Cycling",
        running: "Running",
        climbing: "Climbing",
        swimming: "Swimming",
        skiing: "Skiing",
        yoga: "Yoga",
        football: "Football",
        dancing: "Dancing",
        cooking: "Cooking",
        baking: "Baking",
        coffee: "Coffee",
        wine: "Wine",
        beerGardens: "Beer gardens",
        concerts: "Concerts",
        cinema: "Cinema",
        theatre: "Theatre",
        art: "Art",
        books: "Books",
        photography: "Photography",
        boardGames: "Board games",
        gaming: "Gaming",
        travel: "Travel",
        languages: "Languages",
        animals: "Animals",
        plants: "Plants",
        fleaMarkets: "Flea markets",
        volunteering: "Volunteering",
    },
};

export const profileErrors = {
    name_required: "Please enter your first name.",
    stale_review: "This has changed or has already been decided.",
    photo_too_large: "This photo is larger than 10 MB.",
    photo_too_many_pixels:
        "This photo has more than 25 megapixels or is too long on one side.",
    photo_unsupported_format: "This file isn't a JPEG or PNG photo.",
    photo_damaged: "This photo is damaged and can't be read.",
    photo_limit_reached: "You already have 6 photos.",
    photo_queue_full:
        "Lots of photos are arriving right now. Please try again in a moment.",
};
