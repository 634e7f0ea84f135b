{{define "title"}}{{.Translate "venue.qr.title"}} · {{.Page.Name}}{{end}}

{{define "head"}}
<style nonce="{{.Nonce}}">
/* The brand gradient, in both colour schemes. */
:root { --text: #fff; --text-muted: #d5ecea; --primary: #fff; --divider: #3c7d81; --warning-text: #6b4500; --warning-container: #fff3d6; }
body { background: #146166 linear-gradient(160deg, #0b3437, #146166); }
[hidden] { display: none !important; }
main { max-width: 1080px; min-height: 100vh; align-content: center; gap: 2.5vmin; text-align: center; }
.brand { font-size: clamp(20px, 4vmin, 32px); }
h1 { font-size: clamp(26px, 6vmin, 52px); }
.welcome { color: var(--text-muted); font-size: clamp(17px, 3.6vmin, 28px); }
.columns { display: grid; gap: 4vmin; justify-items: center; align-items: center; }
.column { display: grid; gap: 2.5vmin; width: 100%; justify-items: center; }
.instructions { max-width: 28em; color: var(--text-muted); font-size: clamp(16px, 3vmin, 24px); }
.code-panel { width: min(100%, 46vh); }
#qr-image { width: 100%; aspect-ratio: 1; border-radius: 24px; image-rendering: pixelated; }
#digits { font-size: clamp(40px, 10vmin, 88px); font-weight: 700; font-variant-numeric: tabular-nums; letter-spacing: .08em; line-height: 1; }
progress { width: 70%; height: 8px; border: 0; border-radius: 4px; appearance: none; overflow: hidden; background: var(--divider); }
progress::-webkit-progress-bar { background: var(--divider); }
progress::-webkit-progress-value { background: var(--primary); }
progress::-moz-progress-bar { background: var(--primary); }
#connection-notice { display: grid; gap: 12px; padding: 6vmin 4vmin; border-radius: 24px; font-size: clamp(17px, 3vmin, 24px); }
#connection-notice h2 { font-size: 1.5em; }
@media (orientation: landscape) and (min-width: 700px) {
  main { padding-inline: 7vmin; }
  .brand { position: absolute; top: 6vmin; }
  .columns { grid-template-columns: 1fr 1fr; }
  .introduction { justify-items: start; text-align: left; }
  .code-panel { width: min(100%, 58vh); }
}
</style>
{{end}}

{{define "content"}}
<div class="columns">
  <div class="column introduction">
    <p class="welcome">{{.Translate "venue.qr.welcome"}}</p>
    <h1>{{.Page.Name}}</h1>
    <p class="instructions">{{.Translate "venue.qr.instructions"}}</p>
    <noscript><p class="notice">{{.Translate "venue.qr.scriptRequired"}}</p></noscript>
  </div>
  <div class="column code-panel">
    <div class="column" id="code" hidden>
      <img id="qr-image" alt="{{.Translate "venue.qr.imageLabel"}}">
      <p id="digits"></p>
      <progress id="remaining-time" aria-labelledby="rotation-label"></progress>
      <p class="muted" id="rotation-label">{{.Translate "venue.qr.rotation"}}</p>
    </div>
    <div class="notice" id="connection-notice" role="alert" hidden>
      <h2>{{.Translate "venue.qr.offlineTitle"}}</h2>
      <p>{{.Translate "venue.qr.offlineBody"}}</p>
    </div>
  </div>
</div>
<script nonce="{{.Nonce}}">
const pollIntervalMs = 10000;
const retryDelayMs = 3000;
const requestTimeoutMs = 8000;
const getElement = (id) => document.getElementById(id);
let rotatesAt = 0;

function setConnected(isConnected) {
  getElement("code").hidden = !isConnected;
  getElement("connection-notice").hidden = isConnected;
}

function updateProgress() {
  getElement("remaining-time").value = Math.max(0, rotatesAt - Date.now());
}

// The server sends a duration, so the tablet's own clock may be wrong.
function showCode(code) {
  getElement("qr-image").src = "data:image/png;base64," + code.imageData;
  getElement("digits").textContent = code.digits;
  getElement("remaining-time").max = code.stepMs;
  rotatesAt = Date.now() + code.remainingMs;
  updateProgress();
  setConnected(true);
  setTimeout(refreshCode, Math.min(code.remainingMs, pollIntervalMs));
}

async function refreshCode() {
  // Tablets before iPadOS 16 lack AbortSignal.timeout.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), requestTimeoutMs);
  try {
    const response = await fetch(location.pathname + "/code", { signal: controller.signal });
    if (response.status === 404 || response.status === 410) {
      location.reload();
      return;
    }
    if (!response.ok) throw new Error("status " + response.status);
    showCode(await response.json());
  } catch {
    setConnected(false);
    setTimeout(refreshCode, retryDelayMs);
  }
}

// A refused wake lock only means that the tablet's own display timeout applies.
function requestWakeLock() {
  if (!document.hidden) navigator.wakeLock?.request("screen").catch(() => {});
}

showCode({{.Page.Code}});
setInterval(updateProgress, 250);
addEventListener("offline", () => setConnected(false));
document.addEventListener("visibilitychange", requestWakeLock);
requestWakeLock();
</script>
{{end}}
