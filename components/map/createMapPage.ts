import escapeHtml from 'escape-html';

import { colors } from '@/theme/colors';
import { layout } from '@/theme/layout';
import { mapColors, pinShadow } from '@/theme/mapColors';
import { fonts } from '@/theme/typography';

import { MAP_PAGE_SCRIPT } from './mapPageScript.generated';
import { CUP_PATH, CUP_SIZE, DOT_COLORS, DOT_SIZE, PIN_SIZE } from './pinStyle';

const CUP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${colors.onAccent}" d="${CUP_PATH}"/></svg>`;

const DOT_RULES = Object.entries(DOT_COLORS).map(
  ([kind, { fill, halo }]) => `
.${kind} { background: ${halo}; pointer-events: none; }
.${kind} span { min-width: 0; width: ${DOT_SIZE}px; height: ${DOT_SIZE}px;
  border: 3px solid ${colors.paper}; background: ${fill}; }`,
);

const STYLE_SHEET = `
html, body, body > div { height: 100%; margin: 0; overflow: hidden; }
body { background: ${mapColors.ground}; font-family: ${fonts.extraBold}, system-ui, sans-serif;
  -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent; }
.pin { position: absolute; transform: translate(-50%, -50%); display: grid; place-items: center;
  min-width: ${layout.touchTarget}px; height: ${layout.touchTarget}px; padding: 0; border: 0;
  border-radius: ${layout.touchTarget}px; background: none; font: inherit; cursor: pointer; }
.pin:active span { transform: scale(0.92); }
.pin span { box-sizing: border-box; display: grid; place-items: center; min-width: ${PIN_SIZE}px;
  height: ${PIN_SIZE}px; border-radius: ${PIN_SIZE}px; box-shadow: ${pinShadow}; }
.cafe span { background: ${colors.accent} url("data:image/svg+xml,${encodeURIComponent(CUP_SVG)}")
  center / ${CUP_SIZE}px no-repeat; }
.cluster span { padding: 0 7px; border: 2px solid ${colors.accent}; background: ${colors.raised};
  color: ${colors.text}; font-size: 15px; font-weight: 800; }
${DOT_RULES.join('')}`;

/** Returns the HTML document that a WebView or a frame shows. Loading it requests `scriptUrl`. */
export function createMapPage(scriptUrl: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${STYLE_SHEET}</style>
<body>
<script src="${escapeHtml(scriptUrl)}"></script>
<script>${MAP_PAGE_SCRIPT}</script>`;
}
