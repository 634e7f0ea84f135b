package fake

import (
	"regexp"
	"strings"

	"isara/backend/internal/companion"
)

type scriptedReply struct {
	english string
	german  string
}

// keywordReplies answer the first pattern that the member's last message matches.
var keywordReplies = []struct {
	pattern *regexp.Regexp
	reply   scriptedReply
}{
	{regexp.MustCompile(`suicid|suizid|myself|to die|sterben|mich umbringen|mehr leben`), scriptedReply{
		"I'm really glad you told me. You deserve a real person with you in this, and the crisis line answers at any hour. Are you safe right now?",
		"Gut, dass du mir das sagst. Du verdienst jetzt einen echten Menschen an deiner Seite, und der Krisendienst ist immer erreichbar. Bist du gerade in Sicherheit?",
	}},
	{regexp.MustCompile(`spiked|dizzy|drugged|my drink|tropfen|schwindel|schwindlig|getränk`), scriptedReply{
		"Please stop drinking and tell the staff right now. Don't leave with your date. If it gets worse, call 112. Who can stay with you?",
		"Trink bitte nicht weiter und sag sofort dem Personal Bescheid. Geh nicht mit deinem Date mit. Wenn es schlimmer wird, ruf die 112 an. Wer kann bei dir bleiben?",
	}},
	{regexp.MustCompile(`follow|unsafe|scared|threat|hurt|verfolg|folgt|unsicher|angst|droht`), scriptedReply{
		"Go where other people are, and tell someone there. I can't send help, so call 112 if you are in danger. Where are you right now?",
		"Geh dorthin, wo andere Menschen sind, und sprich jemanden an. Ich kann keine Hilfe schicken, also ruf bei Gefahr die 112 an. Wo bist du gerade?",
	}},
	{regexp.MustCompile(`money|crypto|invest|geld|krypto|überweis`), scriptedReply{
		"A request for money is a good moment to pause, however real it feels. Please don't send anything yet. Have you two ever met in person?",
		"Eine Bitte um Geld ist ein guter Moment für eine Pause, auch wenn sich alles echt anfühlt. Schick bitte erst mal nichts. Habt ihr euch schon einmal getroffen?",
	}},
	{regexp.MustCompile(`leave|home|taxi|gehen|heim|nach hause`), scriptedReply{
		"You don't owe anyone a reason to leave. Shall we look at your way home together?",
		"Du schuldest niemandem einen Grund, um zu gehen. Sollen wir uns deinen Heimweg zusammen anschauen?",
	}},
	{regexp.MustCompile(`date|meet|nervous|treffen|nervös|aufgeregt`), scriptedReply{
		"A few nerves are completely normal. Pick a busy place, get there on your own and tell a friend your plan. Where are you thinking of meeting?",
		"Ein bisschen Aufregung ist ganz normal. Wähl einen belebten Ort, komm selbst hin und erzähl jemandem von deinem Plan. Wo wollt ihr euch treffen?",
	}},
}

// listeningReplies take turns when no keyword matches.
var listeningReplies = []scriptedReply{
	{
		"Thank you for telling me. Take all the time you need. What is on your mind the most?",
		"Danke, dass du mir das erzählst. Nimm dir alle Zeit, die du brauchst. Was beschäftigt dich am meisten?",
	},
	{
		"That makes sense to me. Your gut feeling is worth listening to. What is it telling you?",
		"Das kann ich nachvollziehen. Dein Bauchgefühl ist es wert, gehört zu werden. Was sagt es dir?",
	},
	{
		"You don't have to decide anything today. What would do you good right now?",
		"Du musst heute nichts entscheiden. Was würde dir jetzt guttun?",
	},
}

func selectScriptedReply(messages []companion.Message) string {
	turnIndex := len(messages)/2 - 1
	reply := listeningReplies[turnIndex%len(listeningReplies)]
	memberText := strings.ToLower(messages[len(messages)-1].Content)
	for _, candidate := range keywordReplies {
		if candidate.pattern.MatchString(memberText) {
			reply = candidate.reply
			break
		}
	}
	if strings.Contains(messages[0].Content, "Reply in German") {
		return reply.german
	}
	return reply.english
}
