{{define "title"}}{{.Translate (print "alertPage.pageTitle." .Page.Kind)}}{{end}}
{{define "head"}}
<style nonce="{{.Nonce}}">
.summary.real { border-color: var(--danger); background: var(--danger); color: #fff; }
.button.call { border: 1px solid var(--danger-text); background: var(--surface); color: var(--danger-text); }
.acknowledged { padding: 14px 16px; border-radius: 12px; background: var(--primary-container); color: var(--primary); font-weight: 600; }
.coordinates { font-size: clamp(17px, 6.2vw, 22px); font-weight: 600; font-variant-numeric: tabular-nums; user-select: all; }
.links { display: flex; flex-wrap: wrap; justify-content: space-around; gap: 0 16px; }
.links a { padding: 10px 0; font-weight: 600; }
ol { display: grid; gap: 8px; padding-left: 24px; }
</style>
{{end}}
{{define "content"}}
{{$alert := .Page}}{{$name := $alert.SenderName}}
{{if eq $alert.Kind "test"}}<p class="notice">{{.Translate "alertPage.testNotice"}}</p>{{end}}
{{if $alert.ResolvedAt}}
<section class="card">
<h1>{{.Translate "alertPage.endedTitle" "Name" $name}}</h1>
<p>{{.Translate "alertPage.endedText" "Name" $name "Time" ($alert.FormatTime $alert.ResolvedAt)}}</p>
</section>
<a class="button danger" href="tel:112">{{.Translate "alertPage.call112"}}</a>
<p class="muted">{{.Translate "alertPage.disclaimer"}}</p>
{{else}}
<div class="card summary{{if ne $alert.Kind "test"}} real{{end}}">
<h1>{{.Translate (print "alertPage.title." $alert.Kind) "Name" $name}}</h1>
<p>{{.Translate (print "alertPage.summary." $alert.Kind) "Name" $name "Time" ($alert.FormatTime $alert.TriggeredAt)}}
{{if $alert.IsDelayed}}{{.Translate "alertPage.delayed"}}{{end}}</p>
<p><strong>{{.Translate "alertPage.disclaimer"}}</strong></p>
</div>
{{if $alert.AcknowledgedAt}}
<p class="acknowledged" role="status">{{.Translate "alertPage.acknowledged" "Time" ($alert.FormatTime $alert.AcknowledgedAt)}}</p>
{{else}}
<form method="post"><button class="button">{{.Translate "alertPage.acknowledge"}}</button></form>
{{end}}
{{if ne $alert.Kind "test"}}<a class="button call" href="tel:112">{{.Translate "alertPage.call112"}}</a>{{end}}
<section class="card">
<h2>{{.Translate "alertPage.locationTitle"}}</h2>
{{with $alert.Location}}
<div>
<p class="coordinates">{{printf "%.5f, %.5f" .Lat .Lng}}</p>
<p class="muted">
{{if ge $alert.GetAgeHours 2}}{{$.Translate "alertPage.locationAgeHours" "Time" ($alert.FormatTime .MeasuredAt) "Hours" $alert.GetAgeHours}}
{{else if $alert.GetAgeMinutes}}{{$.Translate "alertPage.locationAge" "Time" ($alert.FormatTime .MeasuredAt) "Minutes" $alert.GetAgeMinutes}}
{{else}}{{$.Translate "alertPage.locationFresh" "Time" ($alert.FormatTime .MeasuredAt)}}{{end}}
{{with .AccuracyMeters}}{{$.Translate "alertPage.locationAccuracy" "Meters" .}}{{end}}
</p>
</div>
<a class="button secondary" href="{{$alert.BuildMapURL}}" rel="noreferrer">{{$.Translate "alertPage.openMap"}}</a>
{{else}}
<p>{{.Translate "alertPage.locationUnavailable"}}</p>
{{end}}
<p class="links">
<a href="">{{.Translate "alertPage.refresh"}}</a>
{{if $alert.Location}}<a href="{{$alert.BuildGeoURL}}">{{.Translate "alertPage.openOtherMap"}}</a>{{end}}
</p>
</section>
<section class="card">
<h2>{{.Translate "alertPage.stepsTitle"}}</h2>
<ol>
<li>{{.Translate "alertPage.stepCall" "Name" $name}}</li>
<li>{{.Translate "alertPage.stepEmergency"}}</li>
<li>{{.Translate "alertPage.stepStaySafe"}}</li>
</ol>
<a class="button danger" href="tel:112">{{.Translate "alertPage.call112"}}</a>
</section>
{{with $alert.Meetup}}
<section class="card">
<h2>{{$.Translate "alertPage.meetupTitle"}}</h2>
<div>
<p><strong>{{.Place}}</strong></p>
{{with .Address}}<p>{{.}}</p>{{end}}
<p class="muted">{{$.Translate "alertPage.meetupTime" "Time" ($alert.FormatTime .StartsAt)}}
{{with .PartnerName}}{{$.Translate "alertPage.meetupPartner" "Name" .}}{{end}}</p>
</div>
{{with .SafeWord}}<p class="notice">{{$.Translate "alertPage.safeWord" "SafeWord" .}}</p>{{end}}
</section>
{{end}}
{{end}}
{{end}}
