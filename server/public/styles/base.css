@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/JetBrainsMono-SemiBold.ttf');
}

/* The same tokens as the app's theme. */
:root {
  color-scheme: light dark;
  --background: light-dark(#eef2f0, #111614);
  --surface: light-dark(#ffffff, #1b2220);
  --surface-muted: light-dark(#e4eae7, #28312e);
  --text-primary: light-dark(#15201b, #eef2f0);
  --text-secondary: light-dark(#55615b, #a5b1ab);
  --border: light-dark(#dde4e0, #2e3835);
  --border-strong: light-dark(#8a968f, #66736d);
  --primary: light-dark(#087a55, #4fd1a1);
  --on-primary: light-dark(#ffffff, #06281c);
  --primary-container: light-dark(#dff2e8, #153a2c);
  --on-primary-container: light-dark(#075e42, #8ce8c4);
  --warning: light-dark(#8a5200, #f5c062);
  --warning-container: light-dark(#fdf0d5, #3a2c10);
  --error: light-dark(#b3261e, #ffa399);
  --error-container: light-dark(#fce8e6, #43201d);
  --info: light-dark(#1b5fa8, #93c2f7);
  --info-container: light-dark(#e3eefb, #172e48);
  --hero: light-dark(#0b3327, #0f3d2f);
  --on-hero: #ffffff;
  --on-hero-secondary: #a9cdbe;
  --hero-accent: #6fe3b4;
  --card-shadow: 0 1px 2px rgb(21 32 27 / 4%), 0 6px 20px rgb(21 32 27 / 4%);
  --floating-shadow: 0 10px 32px rgb(0 0 0 / 18%);
  --radius-control: 14px;
  --radius-card: 22px;
  --radius-hero: 28px;
  --radius-pill: 999px;
  --touch-target: 44px;
  --monospace: 'JetBrains Mono', ui-monospace, monospace;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

:where(h1, h2, h3, p, dl, dd, ol, ul, fieldset, legend) {
  margin: 0;
  padding: 0;
  border: 0;
  min-width: 0;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding-block: 16px 160px;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.4 'Bricolage Grotesque',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap: pretty;
  -webkit-tap-highlight-color: transparent;
}

h1 {
  font-size: 2rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h1::after {
  content: '.' / '';
  color: var(--primary);
}

h2 {
  font-size: 1.0625rem;
}

strong {
  font-weight: 600;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentcolor;
}

.metadata {
  color: var(--text-secondary);
  font: 400 0.75rem/1.5 var(--monospace);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.84375rem;
  font-weight: 400;
}

.code {
  font-family: var(--monospace);
}

.link {
  color: var(--primary);
  font-weight: 600;
  text-decoration: underline;
  text-decoration-color: color-mix(in srgb, currentcolor 35%, transparent);
  text-underline-offset: 3px;
}

.link:hover {
  text-decoration-color: currentcolor;
}

.display {
  font-size: 3rem;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.display span {
  color: var(--text-secondary);
  font-size: 1rem;
  font-weight: 400;
  letter-spacing: 0;
}

@media (prefers-reduced-motion: no-preference) {
  a,
  button,
  label,
  input,
  input::before,
  tr {
    transition: 120ms ease-out;
    transition-property: background-color, color, scale, translate;
  }
}
