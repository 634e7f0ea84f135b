{{define "title"}}{{.Translate (print "friendNotice.title." .Page)}}{{end}}
{{define "content"}}
<section class="card">
<h1>{{template "title" .}}</h1>
<p>{{.Translate (print "friendNotice.text." .Page)}}</p>
</section>
<a class="button danger" href="tel:112">{{.Translate "alertPage.call112"}}</a>
<p class="muted">{{.Translate "alertPage.disclaimer"}}</p>
{{end}}
