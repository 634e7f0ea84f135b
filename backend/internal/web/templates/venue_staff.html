{{define "title"}}{{.Translate "venue.staff.title"}} · {{.Page.Name}}{{end}}

{{define "head"}}
<style nonce="{{.Nonce}}">
.safe-word { color: var(--primary); font-size: 34px; font-weight: 700; line-height: 1.15; }
.steps { display: grid; gap: 18px; padding: 0; list-style: none; counter-reset: step; }
.steps p { grid-column: span 2; }
.steps li { display: grid; grid-template-columns: 36px 1fr; gap: 6px 12px; align-items: center; counter-increment: step; }
.steps li::before {
  content: counter(step); display: grid; place-items: center; height: 36px; border-radius: 18px;
  background: var(--primary-container); color: var(--primary); font-weight: 700;
}
.calls { display: flex; flex-wrap: wrap; gap: 8px; }
.calls .button { flex: 1 1 100px; padding-inline: 8px; }
.link-code { justify-self: center; width: min(200px, 100%); border-radius: 12px; image-rendering: pixelated; }
</style>
{{end}}

{{define "content"}}
<h1>{{.Page.Name}}</h1>
<p class="notice">{{.Translate "venue.staff.private"}}</p>
<section class="card">
  <h2>{{.Translate "venue.staff.safeWordTitle"}}</h2>
  {{with .Page.SafeWord}}
  <p class="safe-word">{{.}}</p>
  <p class="muted">{{$.Translate "venue.staff.safeWordBody"}}</p>
  {{else}}
  <p class="muted">{{.Translate "venue.staff.noSafeWord"}}</p>
  {{end}}
</section>
<div class="calls">
  <a class="button danger" href="tel:112">{{.Translate "venue.staff.call112"}}</a>
  <a class="button secondary" href="tel:110">{{.Translate "venue.staff.call110"}}</a>
</div>
<section class="card">
  <h2>{{.Translate "venue.staff.stepsTitle"}}</h2>
  <ol class="steps">
    <li><strong>{{.Translate "venue.staff.step1Title"}}</strong><p>{{.Translate "venue.staff.step1Body"}}</p></li>
    <li><strong>{{.Translate "venue.staff.step2Title"}}</strong><p>{{.Translate "venue.staff.step2Body"}}</p></li>
    <li><strong>{{.Translate "venue.staff.step3Title"}}</strong><p>{{.Translate "venue.staff.step3Body"}}</p></li>
  </ol>
</section>
<p class="muted">{{.Translate "venue.staff.disclaimer"}}</p>
<section class="card">
  <h2>{{.Translate "venue.staff.codeTitle"}}</h2>
  <p class="muted">{{.Translate "venue.staff.codeBody"}}</p>
  <img class="link-code" src="data:image/png;base64,{{.Page.QRPageImageData}}" alt="{{.Translate "venue.staff.linkImageLabel"}}">
  <a class="button" href="{{.Page.QRPageURL}}" target="_blank" rel="noopener">{{.Translate "venue.staff.openCode"}}</a>
</section>
<p class="muted">{{.Translate "venue.staff.contact"}} <a href="mailto:{{.Page.OperatorEmail}}">{{.Page.OperatorEmail}}</a></p>
{{end}}
