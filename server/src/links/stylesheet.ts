import { FONT_FACE_RULES } from './fonts.js';

/** The colours are those of the app's theme. */
export const STYLESHEET = `${FONT_FACE_RULES}
:root {
  color-scheme: light dark;
  --background: #f5f4f1; --card: #fff; --muted: #e5e3de; --border: rgba(0,0,0,.1);
  --text: #14181c; --secondary: #596066; --primary: #007a33; --on-primary: #fff;
  --warning: #8a5200; --warning-surface: #f5e3c2; --error: #c0153a; --error-surface: #fbe3e7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #14181c; --card: #1e2328; --muted: #2c3440; --border: rgba(255,255,255,.08);
    --text: #e8ebf0; --secondary: #9aa4b3; --primary: #00e054; --on-primary: #06210f;
    --warning: #f5b040; --warning-surface: #423827; --error: #ff7b8a; --error-surface: #3d272d;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  max-width: 36rem; margin: 0 auto; background: var(--background); color: var(--text);
  font: .9375rem/1.4 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
}
main, footer { padding: 20px 16px 0; }
footer { display: grid; gap: 8px; padding-bottom: 40px; }
a { color: var(--primary); font-weight: 600; text-decoration: none; }
a:active { opacity: .7; }
a:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -.02em; }
h2 {
  margin: 24px 0 8px; color: var(--secondary); font-size: .75rem; font-weight: 600;
  letter-spacing: .05em; text-transform: uppercase;
}
ul { list-style: none; }
strong { font-weight: 600; }
.secondary, .caption { color: var(--secondary); }
.caption { font-size: .8125rem; }
h1 + p { margin-top: 4px; }

.hero { position: relative; aspect-ratio: 39 / 22; overflow: hidden; background: #0b0f14; }
.hero > svg { position: absolute; width: 100%; height: 100%; }
/* The overhang clips the icon and border that a browser draws for a failed image. */
.hero > img {
  position: absolute; inset: -20px; width: calc(100% + 40px); height: calc(100% + 40px);
  object-fit: cover;
}
.brand, .credit { position: absolute; color: #fff; }
.brand { top: 12px; left: 16px; font-weight: 700; letter-spacing: -.01em; }
.brand, .credit { padding: 4px 12px; border-radius: 999px; background: rgba(0,0,0,.6); }
.credit { right: 8px; bottom: 8px; max-width: 90%; font-size: .6875rem; }
.credit a { color: inherit; font-weight: 400; text-decoration: underline; }

.card { border: 1px solid var(--border); border-radius: 12px; background: var(--card); }
.row { display: flex; align-items: center; gap: 12px; padding: 12px 16px; }
.row + .row { border-top: 1px solid var(--border); }
.row > div { flex: 1; min-width: 0; }
.row > a { padding: 12px 0; white-space: nowrap; }
.facts { display: flex; margin-top: 16px; padding: 12px 0; text-align: center; }
.facts li { flex: 1; }
.facts li + li { border-left: 1px solid var(--border); }
.facts strong, .date strong { display: block; font-size: 1.125rem; }
.button {
  display: grid; place-items: center; min-height: 44px; padding: 8px; border-radius: 12px;
  background: var(--muted); color: var(--text); font-size: .875rem; text-align: center;
}
.button.primary {
  min-height: 50px; margin-top: 12px; background: var(--primary); color: var(--on-primary);
  font-size: 1rem;
}
.buttons { display: flex; flex-wrap: wrap; gap: 8px; }
.buttons a { flex: 1; white-space: nowrap; }

.shield { flex: none; width: 18px; height: 21px; }
.shield.large { width: 34px; height: 39px; }
.date { flex: none; width: 2.25rem; text-align: center; }
.team { display: flex; align-items: center; gap: 8px; margin-bottom: 3px; }
.kickoff { display: grid; flex: none; justify-items: end; gap: 4px; }
.date, .kickoff, .facts { font-variant-numeric: tabular-nums; }
.badge, .notice { background: var(--warning-surface); color: var(--warning); }
.badge { padding: 2px 6px; border-radius: 6px; font-size: .6875rem; font-weight: 700; }
.badge.cancelled { background: var(--error-surface); color: var(--error); }
.notice { margin-top: 16px; padding: 12px 16px; border-radius: 12px; font-size: .8125rem; }
.notice p + p { margin-top: 8px; }
.month { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12px; }
.month span { font-weight: 400; letter-spacing: 0; text-transform: none; }
.error h1 { margin-top: 12px; }
.error .button { margin-top: 24px; }

@media (min-width: 37rem) {
  .hero { aspect-ratio: 39 / 17; margin: 24px 16px 0; border-radius: 20px; }
}
`;
