<!doctype html>
<html lang="{{.Locale}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>{{template "title" .}}</title>
<style nonce="{{.Nonce}}">
:root {
  --background: #f6f9f8; --surface: #fff; --text: #122325; --text-muted: #55686a; --divider: #dde6e6;
  --primary: #146166; --on-primary: #fff; --primary-container: #eaf5f4;
  --danger: #c4262e; --danger-text: #c4262e; --warning-text: #6b4500; --warning-container: #fff3d6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1516; --surface: #152527; --text: #eaf5f4; --text-muted: #a9bcbd; --divider: #26393b;
    --primary: #7fd1c7; --on-primary: #0a1516; --primary-container: #213a3d;
    --danger-text: #ff8a8f; --warning-text: #fff3d6; --warning-container: #4a3510;
  }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 17px/1.45 Montserrat, system-ui, sans-serif; overflow-wrap: anywhere; }
main { display: grid; gap: 16px; max-width: 560px; margin: 0 auto; padding: 24px 18px 40px; }
h1, h2, p, ol, ul, form { margin: 0; }
h1 { font-size: 28px; line-height: 1.2; }
h2 { font-size: 18px; }
a { color: var(--primary); }
.brand { color: var(--primary); font-size: 20px; font-weight: 700; }
.muted { color: var(--text-muted); font-size: 15px; }
.card { display: grid; gap: 12px; padding: 18px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface); }
.card h1 { font-size: 24px; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--warning-container); color: var(--warning-text); }
.button {
  display: flex; align-items: center; justify-content: center; width: 100%; min-height: 52px; padding: 8px 20px;
  border: 0; border-radius: 26px; background: var(--primary); color: var(--on-primary);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button.secondary { border: 1px solid var(--primary); background: none; color: var(--primary); }
.button.danger { background: var(--danger); color: #fff; }
@media (max-width: 280px) {
  main { padding-inline: 8px; hyphens: auto; }
  .card, .button { padding-inline: 12px; }
}
</style>
{{block "head" .}}{{end}}
</head>
<body>
<main>
<p class="brand">isara</p>
{{template "content" .}}
</main>
</body>
</html>
