import { createHash } from 'node:crypto';
import { renderStadiumIllustration } from './artwork.js';
import { html, Html } from './html.js';
import { STYLESHEET } from './stylesheet.js';

/** The Content-Security-Policy source that allows the inline stylesheet and no other style. */
export const STYLESHEET_SOURCE = `'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`;

const STYLE_ELEMENT = new Html(`<style>${STYLESHEET}</style>`);

export const APP_URL = 'floodlit://';

interface Page {
  title: string;
  head: Html;
  hero: Html;
  content: Html;
}

export function renderPage({ title, head, hero, content }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0b0f14" />
        <link rel="icon" href="data:," />
        <title>${title} · Floodlit</title>
        ${head} ${STYLE_ELEMENT}
      </head>
      <body>
        <header class="hero">${hero}<span class="brand">Floodlit</span></header>
        ${content}
        <footer class="caption">
          <p>Not affiliated with any league or club.</p>
        </footer>
      </body>
    </html>`.markup;
}

export function renderErrorPage(title: string, explanation: string): string {
  return renderPage({
    title,
    head: html`<meta name="robots" content="noindex" />`,
    hero: renderStadiumIllustration(),
    content: html`<main class="error">
      <h1>${title}</h1>
      <p class="secondary">${explanation}</p>
      <a class="button primary" href="${APP_URL}">Open Floodlit</a>
    </main>`,
  });
}
