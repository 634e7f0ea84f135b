package seed

import (
	"isara/backend/internal/api"
	"isara/backend/internal/venue"
)

// fictionalVenues has invented names and streets in real districts of Munich.
var fictionalVenues = []venue.Details{
	{
		Name: "Café Lindenblatt", Category: "cafe", Address: "Lindenblattgasse 4, 80331 München",
		Location: api.Coordinates{Lat: 48.1356, Lng: 11.5731}, SafeWord: "Lavendel-Limo",
		OpeningHours: "Mo-Fr 08:00-22:00; Sa,Su 09:00-22:00",
	},
	{
		Name: "Bar Nachtfalter", Category: "bar", Address: "Falterweg 12, 80469 München",
		Location: api.Coordinates{Lat: 48.1292, Lng: 11.5712}, SafeWord: "Blauer Kolibri",
		OpeningHours: "Tu-Th 18:00-01:00; Fr,Sa 18:00-03:00",
	},
	{
		Name: "Trattoria Zweisam", Category: "restaurant", Address: "Pergolastraße 27, 81667 München",
		Location: api.Coordinates{Lat: 48.1311, Lng: 11.5968}, SafeWord: "Tisch Nummer Null",
		OpeningHours: "Tu-Su 11:30-14:30,17:30-23:00",
	},
	{
		Name: "Kaffeehaus Föhnwind", Category: "cafe", Address: "Föhnwindplatz 2, 80799 München",
		Location: api.Coordinates{Lat: 48.1528, Lng: 11.5778}, SafeWord: "Kardamom-Kakao",
		OpeningHours: "Mo-Su 08:30-19:00",
	},
	{
		Name: "Wirtshaus Zur Flößerin", Category: "restaurant", Address: "Flößerinnenufer 9, 81541 München",
		Location:     api.Coordinates{Lat: 48.1228, Lng: 11.5822},
		OpeningHours: "Mo-Su 11:00-24:00",
	},
	{
		Name: "Weinbar Rebstöckl", Category: "bar", Address: "Rebstöcklgasse 15, 80538 München",
		Location: api.Coordinates{Lat: 48.1418, Lng: 11.5889}, SafeWord: "Silberner Riesling",
		OpeningHours: "We-Sa 17:00-01:00; Su 16:00-22:00",
	},
	{
		Name: "Café Morgenröte", Category: "cafe", Address: "Morgenröteallee 31, 80339 München",
		Location:     api.Coordinates{Lat: 48.1362, Lng: 11.5425},
		OpeningHours: "Mo-Sa 07:30-18:00",
	},
	{
		Name: "Die Grüne Laterne", Category: "bar", Address: "Laternenhof 6, 80802 München",
		Location: api.Coordinates{Lat: 48.1612, Lng: 11.5868}, SafeWord: "Minze ohne Eis",
		OpeningHours: "Mo-Su 19:00-02:00",
	},
	{
		Name: "Safran & Salbei", Category: "restaurant", Address: "Gewürzmarkt 18, 80333 München",
		Location: api.Coordinates{Lat: 48.1478, Lng: 11.5618}, SafeWord: "Quittensuppe",
		OpeningHours: "Mo-Sa 17:30-23:30",
	},
	{
		Name: "Teestube Wolkenweiß", Category: "cafe", Address: "Wolkenweg 3, 80634 München",
		Location: api.Coordinates{Lat: 48.1535, Lng: 11.5362}, SafeWord: "Schneetee",
		OpeningHours: "Tu-Su 10:00-20:00",
	},
	{
		Name: "Kleine Kombüse", Category: "restaurant", Address: "Ankerwinde 22, 81371 München",
		Location:     api.Coordinates{Lat: 48.1178, Lng: 11.5492},
		OpeningHours: "We-Mo 12:00-22:00",
	},
	{
		Name: "Dachbar Alpenglühen", Category: "bar", Address: "Gipfelblick 1, 81671 München",
		Location: api.Coordinates{Lat: 48.1243, Lng: 11.6072}, SafeWord: "Enzian Spezial",
		OpeningHours: "Th-Sa 18:00-04:00; Su 15:00-23:00",
	},
}
