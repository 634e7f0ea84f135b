{{define "title"}}{{.Translate "friendPage.pageTitle"}}{{end}}
{{define "content"}}
{{$name := .Page.OwnerName}}
{{if .Page.IsOptedOut}}
<section class="card">
<h1>{{.Translate "friendPage.optedOutTitle"}}</h1>
<p>{{.Translate "friendPage.optedOutText" "Name" $name}}</p>
<form method="post"><button class="button secondary" name="choice" value="optIn">{{.Translate "friendPage.optIn"}}</button></form>
</section>
{{else}}
<h1>{{.Translate "friendPage.title" "Name" $name}}</h1>
<p>{{.Translate "friendPage.lead"}}</p>
<section class="card">
<h2>{{.Translate "friendPage.meaningTitle"}}</h2>
<p>{{.Translate "friendPage.meaningText" "Name" $name}}</p>
<p class="muted">{{.Translate "friendPage.disclaimer"}}</p>
</section>
{{if .Page.CanConnect}}
<section class="card">
<h2>{{.Translate "friendPage.connectTitle"}}</h2>
<p>{{.Translate "friendPage.connectText" "Name" $name}}</p>
<a class="button" href="isara://connect/{{.Page.Token}}">{{.Translate "friendPage.connect"}}</a>
</section>
{{end}}
<section class="card">
<h2>{{.Translate "friendPage.optOutTitle"}}</h2>
<p>{{.Translate "friendPage.optOutText" "Name" $name}}</p>
<form method="post"><button class="button secondary" name="choice" value="optOut">{{.Translate "friendPage.optOut"}}</button></form>
</section>
{{end}}
{{end}}
