import { createHash } from 'node:crypto';
import { palettes, SYSTEM_FONT_STACK, type Palette } from '@project-documentation/design-tokens';
import type { Language } from '@project-documentation/domain';
import { html, Html, type HtmlValue } from './html';

const declareColors = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}:${color};`)
    .join('');

const STYLESHEET = `
:root { color-scheme: light dark; ${declareColors(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(palettes.dark)} } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 17px/1.45 ${SYSTEM_FONT_STACK}; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 12px; min-height: 60px; padding: 8px max(16px, 50vw - 544px); background: var(--surface); border-bottom: 1px solid var(--border); }
header img { max-height: 40px; max-width: 140px; padding: 2px; border-radius: 4px; background: white; }
main, footer { max-width: 1120px; margin: 0 auto; padding: 12px 16px 24px; }
h1 { margin: 12px 0 4px; font-size: clamp(21px, 4vw, 26px); line-height: 1.2; }
h2 { margin: 28px 0 8px; color: var(--textMuted); font-size: 13px; letter-spacing: 0.06em; text-transform: uppercase; }
h3 { margin: 0; font-size: 17px; }
p { margin: 4px 0; }
a { color: var(--primary); }
a:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
svg { flex: none; }
blockquote { margin: 8px 0; padding-left: 12px; border-left: 3px solid var(--border); font-size: 15px; }
.muted, footer { color: var(--textMuted); font-size: 15px; }
.text { max-width: 70ch; margin-top: 12px; white-space: pre-wrap; }
.notice { margin-top: 24vh; text-align: center; }
.bar { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; margin-bottom: 12px; }
.bar > div { flex: 1 1 300px; }
.path { display: flex; flex: 1; flex-wrap: wrap; align-items: center; gap: 0 6px; min-height: 48px; color: var(--textMuted); font-size: 15px; }
.path a { padding: 4px 0; }
.bar + h1 { margin-top: -8px; }
.rows { margin-top: 8px; background: var(--surface); border: 1px solid var(--border); border-radius: 4px; }
.rows > * { display: flex; align-items: center; gap: 12px; min-height: 52px; padding: 8px 14px; color: inherit; text-decoration: none; }
.rows > * + * { border-top: 1px solid var(--border); }
.rows a:hover { background: var(--surfaceMuted); }
.rows span:first-of-type { flex: 1; }
.rows svg { color: var(--primary); }
.rows small { display: block; color: var(--textMuted); }
.rows img { flex: none; width: 64px; height: 48px; border: 1px solid var(--border); border-radius: 2px; object-fit: cover; object-position: top; }
.illustrated svg:first-child { margin: 0 20px; }
.rows .empty-folder, .empty-folder svg { color: var(--textMuted); }
.gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(clamp(136px, 20vw, 240px), 1fr)); gap: 16px 8px; }
.gallery a { position: relative; color: inherit; font-size: 15px; line-height: 1.3; text-decoration: none; }
.gallery img { display: block; width: 100%; aspect-ratio: 4 / 3; margin-bottom: 6px; border-radius: 4px; object-fit: cover; background: var(--surfaceMuted); }
.gallery svg { position: absolute; top: 8px; left: 8px; width: 32px; height: 32px; padding: 7px; border-radius: 50%; background: var(--surface); }
.gallery small { display: block; color: var(--textMuted); }
.media { display: block; width: 100%; height: auto; max-height: max(240px, 100vh - 240px); border-radius: 4px; object-fit: contain; background: var(--surfaceMuted); }
audio { width: 100%; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
.button { display: inline-flex; align-items: center; gap: 8px; min-height: 48px; padding: 0 16px; border: 1px solid var(--borderStrong); border-radius: 4px; background: var(--surface); font-weight: 600; text-decoration: none; }
.button.primary { border-color: var(--primary); background: var(--primary); color: var(--onPrimary); }
.button.step { padding: 0 11px; }
span.button { opacity: 0.35; }
.entry { display: flex; flex-wrap: wrap; gap: 16px; padding: 16px 0; border-top: 1px solid var(--border); break-inside: avoid; }
.entry div { flex: 1 1 300px; }
.entry img, .entry video { display: block; width: 280px; height: 210px; border-radius: 4px; object-fit: contain; background: var(--surfaceMuted); }
`;

/** The source expression that allows the stylesheet in a content security policy. */
export const STYLESHEET_SOURCE = `'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`;

const STYLE_ELEMENT = new Html(`<style>${STYLESHEET}</style>`);

interface PageParts {
  language: Language;
  title: string;
  header?: Html;
  content: Html;
  footer?: HtmlValue;
}

/** The frame of the share page and of an export's index. */
export function renderPage({ language, title, header, content, footer }: PageParts): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <title>${title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${header && html`<header>${header}</header>`}
        <main>${content}</main>
        ${footer && html`<footer>${footer}</footer>`}
      </body>
    </html>`.markup;
}
