export const STYLESHEET_PATH = 'pages.css';

/** The colours and shapes of LOOK.md. */
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --canvas: #fafaf8; --card: #ffffff; --line: #ecece8; --ink: #141414; --ink-soft: #66666a;
  --brand: #1f7a52; --on-brand: #ffffff; --alert: #c81e1e; --gold: #92400e; --gold-wash: #fef3c7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0b1512; --card: #16241d; --line: #24382d; --ink: #eaf5ee; --ink-soft: #9db4a8;
    --brand: #4ade80; --on-brand: #0b1512; --alert: #f87171; --gold: #fbbf24; --gold-wash: #3a2c0b;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 42rem; margin: 0 auto; padding: 24px; overflow-wrap: anywhere;
  background: var(--canvas); color: var(--ink); font: 1rem/1.55 system-ui, sans-serif;
}
header { color: var(--brand); font-weight: 900; text-transform: uppercase; }
h1 { margin: 12px 0; font-size: 2rem; font-weight: 900; line-height: 1.25; }
h2 { margin: 28px 0 0; font-size: 1.2rem; }
p { margin: 10px 0; }
a { color: var(--brand); }
footer { margin-top: 32px; padding-top: 12px; border-top: 1px solid var(--line); }
nav { display: flex; flex-wrap: wrap; column-gap: 20px; }
nav + nav { margin-top: 12px; }
nav + nav a { color: var(--ink-soft); }
nav a { display: inline-flex; align-items: center; min-height: 44px; }
form { display: grid; gap: 10px; margin: 24px 0; }
label { font-weight: 700; }
input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit; }
input { border: 1px solid var(--ink-soft); border-radius: 14px; background: var(--card); color: inherit; }
button {
  border: 0; border-radius: 18px; background: var(--brand); color: var(--on-brand);
  font-weight: 700; cursor: pointer;
}
button:active { opacity: 0.8; }
button.destructive { background: var(--alert); }
.warning { padding: 12px 16px; border-radius: 14px; background: var(--gold-wash); color: var(--gold); }
[role='alert'] { margin: 0; color: var(--alert); }
`;
