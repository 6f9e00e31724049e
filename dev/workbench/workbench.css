:root {
  color-scheme: light dark;
  --page: light-dark(#e2e8f0, #020617);
  --card: light-dark(#ffffff, #1e293b);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#475569, #cbd5e1);
  --border: light-dark(#cbd5e1, #334155);
  --primary: light-dark(#2563eb, #60a5fa);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    Roboto,
    sans-serif;
  accent-color: var(--primary);
}
.workbench {
  display: flex;
  height: 100dvh;
}
.devices {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 24px;
  padding: 0 24px;
  overflow-x: auto;
}
.phone {
  flex: none;
  margin: 0;
}
figcaption {
  margin-bottom: 4px;
  color: var(--muted);
  font-weight: 600;
  text-align: center;
}
.phone-screen {
  position: relative;
  box-sizing: content-box;
  display: grid;
  place-items: center;
  width: 390px;
  height: min(844px, 100dvh - 64px);
  border: 8px solid #334155;
  border-radius: 24px;
  background: #0f172a;
  overflow: hidden;
}
.phone[aria-current='true']:not(:only-of-type) .phone-screen {
  border-color: var(--primary);
}
.system-prompt {
  position: absolute;
  inset: 8px 8px auto 56px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(0 0 0 / 30%);
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.sidebar {
  flex: none;
  width: 330px;
  border-left: 1px solid var(--border);
  background: var(--card);
  overflow-y: auto;
}
h1 {
  margin: 0;
  padding: 14px 16px;
  font-size: 17px;
}
.panel {
  padding: 10px 16px;
  border-top: 1px solid var(--border);
}
summary {
  color: var(--muted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.5px;
  text-transform: uppercase;
  cursor: pointer;
}
.panel-body {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding-top: 8px;
}
.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 26px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
button,
select,
input {
  padding: 4px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
select,
input {
  width: 150px;
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
}
button {
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--card);
}
.phone-controls {
  padding-top: 6px;
  border-top: 1px dashed var(--border);
}
.hint {
  margin: 0;
  color: var(--muted);
  font-size: 12px;
}
.log {
  max-height: 240px;
  margin: 0;
  padding: 0;
  font-size: 12px;
  list-style: none;
  overflow-wrap: anywhere;
  overflow-y: auto;
}
/* Three phones, the minimum for a relay, must fit in a 1280 px window. */
@media (760px < width < 1650px) {
  .devices:has(> :nth-child(3)) {
    gap: 6px;
    padding: 0 6px;

    .phone-screen {
      width: clamp(300px, (100vw - 380px) / 3, 390px);
      border-width: 4px;
    }
  }
}
@media (max-width: 760px) {
  .sidebar,
  figcaption {
    display: none;
  }
  .devices {
    gap: 0;
    padding: 0;
  }
  .phone-screen {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
