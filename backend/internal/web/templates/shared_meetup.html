{{define "title"}}{{.Translate "meetup.page.pageTitle"}}{{end}}

{{define "head"}}
<style nonce="{{.Nonce}}">
dl, dd { margin: 0; }
dl.card { --text-muted: #d5ecea; gap: 16px; border: 0; border-radius: 24px; background: #146166 linear-gradient(#0b3437, #146166); color: #fff; }
dd strong { font-size: 20px; }
.cancelled strong { color: var(--text-muted); text-decoration: line-through; }
</style>
{{end}}

{{define "content"}}
{{$meetup := .Page.Meetup}}{{$name := $meetup.SenderName}}
<h1>{{.Translate "meetup.page.title" "Name" $name}}</h1>
{{if $meetup.IsCancelled}}<p class="notice">{{.Translate "meetup.page.cancelled" "Name" $name}}</p>{{end}}
<dl class="card{{if $meetup.IsCancelled}} cancelled{{end}}">
  <div>
    <dt class="muted">{{.Translate "meetup.page.when"}}</dt>
    <dd><strong>{{.Page.Start}}</strong><br>{{.Translate "meetup.page.timeZone"}}</dd>
  </div>
  <div>
    <dt class="muted">{{.Translate "meetup.page.where"}}</dt>
    <dd><strong>{{$meetup.Place}}</strong>{{with $meetup.Address}}<br>{{.}}{{end}}</dd>
  </div>
  {{with $meetup.PartnerName}}
  <div>
    <dt class="muted">{{$.Translate "meetup.page.partner"}}</dt>
    <dd><strong>{{.}}</strong></dd>
  </div>
  {{end}}
</dl>
<p>{{.Translate "meetup.page.advice" "Name" $name}}</p>
<a class="button secondary" href="tel:112">{{.Translate "alertPage.call112"}}</a>
<p class="muted">{{.Translate "meetup.page.current" "Name" $name}}</p>
{{end}}
