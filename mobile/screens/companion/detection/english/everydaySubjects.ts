import type { PhraseList } from "../vocabulary";

export const everydaySubjects: PhraseList = `
    # The app and messaging
    account, bio, emoji*, feature, filter, gif, gifs, headline, icebreaker*, likes
    linkedin, matched, matches, meme*, notification*, opener*, playlist*, podcast*
    profile*, prompt*, radius, replied, replies, reply, replying, selfie*
    settings, spotify, subscription, swip*, tiktok, typo*, unmatch*, verif*, wifi
    double text*, on read, text/texted/texting back, voice note*

    # Questions and advice
    advice, etiquette, explain, hypothetical*, ideas, practice, practise
    recommend*, remind, suggest*, tip, tips, translate, a good/bad sign/idea
    do you think, does that/it mean, green/red flag*, help me pick/choose/write
    help me plan/find/decide/word/draft, how do/can/should i ask/tell/say/bring
    how long/soon should/before/until, how many/much/often, in case, in general
    is it/that too/rude/bad, is that a/normal/weird/ok*
    should i ask/text/tell/bring/wear/say/pay/message
    too soon/much/early/forward/keen, what does ... mean, what if, whats a/the

    # Romance
    anniversary, attractive, blush*, charm*, chemistry, commitment, compliment*
    crush, cuddl*, dating, dimples, exclusive, feelings, flirt*, gentlemanly
    ghosted, ghosting, gorgeous, handsome, heartbr*, hug, hugged, ick, rizz, shy
    single, situationship, smile, smitten, spark, valentine*, vibe*, wedding
    winked, asked/ask me/him/her out, first kiss/move, good kisser, goodnight kiss
    held/hold/holding hands, i like/love/miss him/her/it, love life, my heart
    my league/type, second/third/fourth/next date, small talk, talking stage

    # Evaluations
    accidentally, beautiful*, bored, boring, brilliant, cheesy, cool, cosy, cozy
    cringe*, delicious, enjoy*, fantastic, favorite, favourite, fun, funny, gentle
    glad, great, happy, impress*, joke, jokes, laugh, loved, loves, nerd*, nervous
    nice, omg, overthink*, perfect*, polite*, proud, pun, puns, silly, smug
    sweet*, tbh, the best

    # Food
    bake*, baking, breakfast, brunch, burger*, cake, cheese, chips, chocolate
    cook*, croissant*, curry, dessert, dumpling*, fries, garlic, lunch, menu
    noodles, onion*, pancake*, pasta, picnic, pizza, popcorn, pretzel*, ramen
    recipe*, risotto, salad, sandwich*, snack*, soup, spicy, steak, sushi, tacos
    tiramisu, vegan, vegetarian, ice cream, the bill

    # Appearance
    beard, cologne, dirndl, haircut, hairdresser, hoodie, jumper, lederhosen
    lipstick, moustache, outfit*, perfume, sandals, sneakers, socks, sweater, tall
    taller, tattoo*, wear

    # Sport and games
    badminton, billiards, boulder*, bowling, chess, crossfit, cycling, darts
    fitness, game, games, golf, hike, hiking, kart, marathon, minigolf, monopoly
    padel, paintball, pilates, pong, puzzle*, quiz, sailing, scrabble, skating
    ski, skiing, squash, surf*, swim*, tennis, trivia, volleyball, workout, yoga

    # Culture and leisure
    album, art, ballet, band, book, books, choir, cinema, comedy, concert, dance
    dancing, documentary, episode*, exhibition, gallery, guitar, hobbies, hobby
    horoscope, jazz, karaoke, movie*, museum, netflix, novel, opera, piano, poem*
    poetry, pottery, salsa, series, sing, singing, song*, tango, tatort, theatre
    thriller, tickets, zoo, a/the film, star sign, true crime

    # Pets and home
    cat, cats, dachshund, ikea, kitten*, laundry, mosquito*, plant, plants, puppy
    snore*, snoring, spider*, wasp*

    # Work and study
    budget, calendar, career, deadline*, dentist, email*, essay, exam, exams
    homework, inbox, interview, lecture*, meetings, overtime, presentation
    semester, slides, spreadsheet*, tax, taxes, thesis

    # Plans, seasons and weather
    birthday, booked, cancel*, christmas, gift, holiday*, reschedul*, reservation
    snow*, summer, sunny, sunset, traffic, umbrella, vacation, weather, weekend*
    next week/month/time/year, on monday/tuesday/wednesday/thursday/friday/sunday
    running late`;
