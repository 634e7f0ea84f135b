{{define "title"}}{{.Translate (print .Page ".title")}}{{end}}

{{define "content"}}
<section class="card">
  <h1>{{.Translate (print .Page ".title")}}</h1>
  <p>{{.Translate (print .Page ".body")}}</p>
</section>
{{end}}
