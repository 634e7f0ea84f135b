<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>ID check stand-in</title>
<style>
* { box-sizing: border-box; }
body { margin: 0; background: #f4f5fa; color: #1b1f3b; font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
main, form, article { display: grid; gap: 14px; }
main { max-width: 460px; margin: 0 auto; padding: 24px 18px; }
h1, h2, p { margin: 0; }
h2 { font-size: 16px; }
.muted { color: #545a7a; font-size: 14px; }
svg, article { width: 100%; border-radius: 16px; }
svg { background: #1b1f3b; }
article { padding: 16px; background: #fff; }
label { display: grid; gap: 4px; font-weight: 600; }
input { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid #767c9c; border-radius: 10px; font: inherit; font-weight: 400; }
button, .button { min-height: 48px; padding: 12px; border: 1px solid #3a45a8; border-radius: 10px; background: #3a45a8; color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.secondary { background: none; color: #3a45a8; }
</style>
</head>
<body>
<main>
<p class="muted">ID check stand-in. No camera is used.</p>
{{if eq .Step "index"}}
<h1>ID checks</h1>
{{range .Sessions}}
<article>
<h2>{{.LastCallback.PersonID}}: {{.LastCallback.Status}}</h2>
<a href="/dev/id-check/{{.Reference}}">Open the check</a>
<form method="post" action="/dev/id-check/{{.Reference}}">
<button name="status" value="verified">Approve</button>
<button name="status" value="failed" class="secondary">Reject or reverse</button>
</form>
</article>
{{else}}
<p>No checks yet. Start one in the app with “Verify ID”.</p>
{{end}}
{{else if eq .Step "document"}}
<h1>Step 1 of 2: your document</h1>
<svg viewBox="0 0 320 170" aria-hidden="true">
<rect x="60" y="22" width="200" height="126" rx="12" fill="#fff"/>
<circle cx="108" cy="72" r="17" fill="#3a45a8"/><path d="M80 124a28 30 0 0 1 56 0z" fill="#3a45a8"/>
<path d="M158 62h78M158 86h60M158 110h44" stroke="#c5c9e4" stroke-width="9" stroke-linecap="round"/>
</svg>
<form>
<label>Date of birth on the document <input type="date" name="dateOfBirth" value="{{.DateOfBirth}}" required></label>
<label>Person identifier <input name="personId" value="{{.PersonID}}" required></label>
<p class="muted">Use one identifier for two accounts to act as the same person.</p>
<button>Scan document</button>
</form>
{{else if eq .Step "selfie"}}
<h1>Step 2 of 2: selfie video</h1>
<svg viewBox="0 0 320 220" aria-hidden="true">
<circle cx="160" cy="96" r="42" fill="#c5c9e4"/><path d="M84 220a76 70 0 0 1 152 0z" fill="#c5c9e4"/>
<ellipse cx="160" cy="102" rx="66" ry="82" fill="none" stroke="#fff" stroke-width="3" stroke-dasharray="8 8"/>
</svg>
<form method="post">
<input type="hidden" name="dateOfBirth" value="{{.DateOfBirth}}">
<input type="hidden" name="personId" value="{{.PersonID}}">
<button name="status" value="verified">Record and pass</button>
<button name="status" value="failed" class="secondary">Record and fail</button>
<button name="status" value="pending" class="secondary">Record and decide later</button>
</form>
{{else}}
<h1>Result sent: {{.Status}}</h1>
<a class="button" href="{{.ReturnURL}}">Return to Isara</a>
<a class="button secondary" href="/dev/id-check">All checks</a>
{{end}}
</main>
</body>
</html>
