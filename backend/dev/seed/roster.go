package seed

import p "isara/backend/dev/portrait"

// rosterEntry is a fictional member.
type rosterEntry struct {
	name       string
	age        int
	gender     string
	appearance p.Appearance
	// interests is separated by spaces.
	interests string
	bio       string
}

func newAppearance(skin, hairColor p.Color, hairStyle p.HairStyle, features p.Feature) p.Appearance {
	return p.Appearance{Skin: skin, HairColor: hairColor, HairStyle: hairStyle, Features: features}
}

const (
	woman     = "woman"
	man       = "man"
	nonBinary = "nonbinary"
)

var roster = []rosterEntry{
	{"Jonas", 31, man, newAppearance(p.SkinTan, p.HairBlack, p.Short, 0), "climbing cooking hiking cinema",
		"Bouldering after work, Isar walks on Sundays. I make a serious Kaiserschmarrn."},
	{"Amara", 29, woman, newAppearance(p.SkinBrown, p.HairBlack, p.Afro, p.Earrings|p.Lashes), "dancing concerts travel coffee",
		"Architect by day, salsa beginner by night. I will point out every nice staircase."},
	{"Felix", 33, man, newAppearance(p.SkinFair, p.HairGinger, p.Quiff, p.Beard), "cycling beerGardens boardGames",
		"Mit dem Rad zum Starnberger See, mit der S-Bahn zurück. Verliere bei Brettspielen mit Würde."},
	{"Lena", 28, woman, newAppearance(p.SkinFair, p.HairAuburn, p.Long, p.Lashes), "art coffee swimming books",
		"Museums on rainy days, lakes on all the others. Looking for someone to share the second slice of cake."},
	{"Deniz", 30, man, newAppearance(p.SkinOlive, p.HairDark, p.ShortCurls, p.Stubble), "football cooking concerts",
		"Physiotherapist and Sunday-league goalkeeper. My grandmother's börek recipe is available on the third date."},
	{"Mei", 27, woman, newAppearance(p.SkinLight, p.HairBlack, p.Bob, p.Lashes), "photography fleaMarkets baking cinema",
		"I shoot on film and bake when I should be writing my thesis. Tell me your favourite corner of the city."},
	{"Matteo", 34, man, newAppearance(p.SkinOlive, p.HairBrown, p.Swept, p.Beard|p.Glasses), "wine cooking theatre languages",
		"From Bologna, five years in Munich. Still moved by how punctual the bakeries are."},
	{"Sophie", 32, woman, newAppearance(p.SkinFair, p.HairBlond, p.Waves, p.Lashes), "skiing hiking yoga wine",
		"Erste Gondel, letzte Hütte. Unter der Woche Kinderärztin, am Wochenende in den Bergen."},
	{"Kwame", 32, man, newAppearance(p.SkinDeep, p.HairBlack, p.Buzz, p.Beard), "running concerts books volunteering",
		"Jazz piano, long runs, short stories. I ask a lot of follow-up questions."},
	{"Priya", 30, woman, newAppearance(p.SkinTan, p.HairBlack, p.Waves, p.Earrings|p.Lashes), "books cooking travel plants",
		"Data scientist with 23 houseplants, 21 of them alive. On a quest for the city's best dosa."},
	{"Lukas", 29, man, newAppearance(p.SkinFair, p.HairBlond, p.Swept, 0), "swimming skiing photography",
		"Im Sommer am Eisbach, im Winter auf Ski. Suche jemanden für Frühstück bis 15 Uhr."},
	{"Hannah", 26, woman, newAppearance(p.SkinFair, p.HairGinger, p.Ponytail, p.Freckles|p.Lashes), "animals running baking",
		"Tiermedizin im letzten Jahr. Mein Dackel kommt zum ersten Treffen mit und hat ein Vetorecht."},
	{"Robin", 28, nonBinary, newAppearance(p.SkinLight, p.HairPlum, p.Swept, p.Earrings), "art gaming concerts fleaMarkets",
		"Illustrator, they/them. I draw strangers on the tram and always know about a gig on Thursday."},
	{"Elif", 31, woman, newAppearance(p.SkinOlive, p.HairDark, p.Bun, p.Earrings|p.Lashes), "theatre coffee languages yoga",
		"Lehrerin, Improtheater, starker Mokka. Ich lache über meine eigenen Witze, meistens vor der Pointe."},
	{"Noah", 27, man, newAppearance(p.SkinBrown, p.HairBlack, p.ShortCurls, p.Glasses), "gaming boardGames cinema cooking",
		"I build robots and burn pancakes. Happiest in a small cinema with a big popcorn."},
	{"Clara", 35, woman, newAppearance(p.SkinLight, p.HairBrown, p.Bob, p.Glasses|p.Lashes), "books theatre wine cycling",
		"Editor. I won't correct your messages, but I will notice a well-placed semicolon."},
	{"Tobias", 38, man, newAppearance(p.SkinLight, p.HairBrown, p.Short, p.Beard), "hiking beerGardens plants",
		"Schreiner mit Schrebergarten. Ich bringe Tomaten mit statt Blumen."},
	{"Lucía", 29, woman, newAppearance(p.SkinOlive, p.HairBrown, p.Long, p.Earrings|p.Lashes), "dancing travel languages swimming",
		"Valencian, so dinner is at ten. Learning Bavarian one market stall at a time."},
	{"Kenji", 33, man, newAppearance(p.SkinLight, p.HairBlack, p.Quiff, p.Glasses), "coffee cycling photography art",
		"I roast my own coffee and promise to talk about it only when asked."},
	{"Zoe", 25, woman, newAppearance(p.SkinDeep, p.HairBlack, p.Bun, p.Earrings|p.Lashes), "climbing concerts volunteering",
		"Paramedic, so calm in a crisis and hopeless at choosing a restaurant."},
	{"David", 36, man, newAppearance(p.SkinFair, p.HairDark, p.Short, p.Stubble), "running travel books wine",
		"Night trains over planes. Currently training for a half marathon, mostly by buying shoes."},
	{"Marlene", 44, woman, newAppearance(p.SkinFair, p.HairGrey, p.Bob, p.Earrings|p.Lashes), "art concerts hiking cooking",
		"Restauratorin mit Geduld für alte Bilder und neue Menschen. Stehplatz in der Oper?"},
	{"Samir", 31, man, newAppearance(p.SkinTan, p.HairBlack, p.Quiff, p.Beard), "football baking animals",
		"Pharmacist, uncle of four, owner of a sourdough starter named Ludwig."},
	{"Nora", 30, woman, newAppearance(p.SkinLight, p.HairAuburn, p.Afro, p.Freckles|p.Lashes), "yoga plants fleaMarkets cinema",
		"Samstags Flohmarkt, sonntags Tatort. Dazwischen gern ein Spaziergang mit dir."},
	{"Stefan", 47, man, newAppearance(p.SkinLight, p.HairGrey, p.Swept, p.Beard|p.Glasses), "cycling theatre cooking",
		"Zwei fast erwachsene Kinder, ein altes Segelboot und wieder Zeit für lange Abendessen."},
	{"Alex", 29, nonBinary, newAppearance(p.SkinOlive, p.HairBrown, p.ShortCurls, p.Freckles), "hiking books boardGames",
		"Librarian with strong opinions on hiking snacks. Let's swap a book over coffee."},
	{"Anna", 33, woman, newAppearance(p.SkinLight, p.HairBlond, p.Bun, p.Glasses|p.Lashes), "running coffee travel",
		"Early bird, map reader, keeper of the group's holiday spreadsheet."},
	{"Paul", 26, man, newAppearance(p.SkinFair, p.HairBrown, p.ShortCurls, 0), "concerts football gaming",
		"Tontechniker. Ich kenne in jedem Saal der Stadt den Platz, an dem es am besten klingt."},
	{"Mia", 27, woman, newAppearance(p.SkinTan, p.HairDark, p.Ponytail, p.Lashes), "swimming dancing cooking",
		"New in town and saying yes to things. Show me your favourite bench by the river."},
	{"Emil", 30, man, newAppearance(p.SkinLight, p.HairBlond, p.Buzz, p.Stubble), "climbing skiing coffee",
		"Geologist. Yes, I will pick up that rock. Yes, it is interesting."},
	{"Yara", 34, woman, newAppearance(p.SkinOlive, p.HairBlack, p.Long, p.Glasses|p.Lashes), "languages books volunteering",
		"Interpreter in three languages and a good listener in all of them."},
	{"Ben", 35, man, newAppearance(p.SkinBrown, p.HairDark, p.Short, p.Stubble), "cooking cycling cinema",
		"Chef on a four-day week. On my day off, I'd love someone else to pick the place."},
}
