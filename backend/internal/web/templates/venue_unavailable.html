{{define "title"}}{{.Translate (print .Page.MessageID ".title")}}{{end}}

{{define "content"}}
<section class="card">
  <h1>{{.Translate (print .Page.MessageID ".title")}}</h1>
  <p>{{.Translate (print .Page.MessageID ".body")}}</p>
</section>
<p class="muted">{{.Translate "venue.contact"}} <a href="mailto:{{.Page.OperatorEmail}}">{{.Page.OperatorEmail}}</a></p>
{{end}}
