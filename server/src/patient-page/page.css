:root {
  --canvas: #f6f7fb;
  --card: #fff;
  --hairline: #e2e8f0;
  --outline: #64748b;
  --ink: #0f1f33;
  --secondary: #475569;
  --primary: #2e3191;
  --primary-tint: #e5e6f4;
  --green: #166534;
  --red: #991b1b;
  --amber: #92400e;
  --amber-tint: #fef3c7;
  --gutter: 18px;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

/* Many patients are old, so the text is larger than the app's. */
body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  height: 100dvh;
  max-width: 40rem;
  margin: auto;
  background: var(--canvas);
  color: var(--ink);
  font:
    1.0625rem / 1.45 -apple-system,
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  gap: 12px;
  align-items: flex-start;
  justify-content: space-between;
  margin-bottom: 12px;
  padding: 12px var(--gutter);
  border-bottom: 1px solid var(--hairline);
  background: var(--card);
}
h1 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.3;
}
header p,
#call-length {
  color: var(--secondary);
  font-size: 0.9375rem;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  /* With large text, a call can need more room than the screen has. */
  overflow-y: auto;
}

button {
  flex: none;
  min-width: 48px;
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--card);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
button.quiet {
  background: var(--primary-tint);
  color: var(--primary);
}
button.go {
  background: var(--green);
}
button.danger {
  background: var(--red);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 12px;
}
.buttons button {
  flex: 1 0 auto;
}

#notice,
#call {
  margin: 0 var(--gutter) 12px;
  padding: 12px 16px;
  border-radius: 18px;
}
#notice {
  background: var(--amber-tint);
  color: var(--amber);
  font-weight: 600;
}
#call {
  border: 1px solid var(--hairline);
  border-left: 4px solid var(--green);
  background: var(--card);
}
#call-status {
  font-weight: 700;
}

#messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-height: 8rem;
  padding: 4px var(--gutter) 16px;
  overflow-y: auto;
  outline-offset: -3px;
}
#messages:empty::before {
  margin: auto;
  color: var(--secondary);
  text-align: center;
  content: attr(data-hint);
}
.message {
  display: flex;
  flex-direction: column;
  gap: 4px;
  align-items: flex-start;
  align-self: flex-start;
  max-width: 85%;
}
.message.own {
  align-items: flex-end;
  align-self: flex-end;
}
.message p {
  padding: 10px 14px;
  border: 1px solid var(--hairline);
  border-radius: 18px;
  background: var(--card);
  white-space: pre-wrap;
}
.message.own p {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--card);
}
.message img {
  display: block;
  width: 15rem;
  max-width: 100%;
  height: 12rem;
  border-radius: 18px;
  background: var(--hairline);
  object-fit: cover;
}
.message small {
  color: var(--secondary);
  font-size: 0.8125rem;
}
.message.refused small {
  color: var(--red);
  font-weight: 700;
}
.message .buttons {
  margin: 0;
}

form {
  display: flex;
  gap: 8px;
  align-items: flex-end;
  padding: 12px 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--hairline);
  background: var(--card);
}
textarea {
  flex: 1;
  min-width: 0;
  min-height: 48px;
  max-height: 8rem;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  color: inherit;
  font: inherit;
  resize: none;
  field-sizing: content;
}
textarea::placeholder {
  color: var(--secondary);
}
