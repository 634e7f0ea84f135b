<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<title>Isara development server</title>
<style>
body { max-width: 1080px; margin: 0 auto; padding: 24px 18px; background: #f6f9f8; color: #122325; font: 15px/1.45 system-ui, sans-serif; }
main { display: flex; flex-wrap: wrap; gap: 0 32px; }
section:first-child { flex: 2 1 420px; }
section:last-child { flex: 1 1 260px; }
article { margin-bottom: 12px; padding: 12px 16px; border: 1px solid #dde6e6; border-radius: 12px; background: #fff; }
article p { margin: 4px 0; white-space: pre-wrap; overflow-wrap: anywhere; }
a { color: #146166; }
</style>
</head>
<body>
<h1>Isara development server</h1>
<main>
<section>
<h2>Outbox, newest first</h2>
{{range .Messages}}
<article><strong>{{.Channel}} to {{.To}}</strong><p>{{.Text}}</p>{{with findLink .Text}}<a href="{{.}}">Open link</a>{{end}}</article>
{{else}}
<p>Sign-in codes, SMS and pushes appear here.</p>
{{end}}
</section>
<section>
<h2>Test logins</h2>
<ul>{{range .Logins}}<li><code>{{.Email}}</code>: {{.Description}}</li>{{end}}</ul>
<h2>Stand-in pages</h2>
<ul>
<li><a href="/dev/id-check">ID checks</a></li>
<li><a href="/dev/taxi?lat=48.1374&lng=11.5755">Taxi</a></li>
{{range .Links}}<li><a href="{{.URL}}">{{.Title}}</a></li>{{end}}
</ul>
</section>
</main>
</body>
</html>
