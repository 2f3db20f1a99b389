import {buildStyleSheet} from './styles';

const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// Android's converter runs scripts and can read files.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** `pages` holds the HTML of each page. */
export function renderHtmlDocument({
  pages,
  title,
  language,
  usesCssPageMargin,
}) {
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>${escapeHtml(title)}</title>
<style>${buildStyleSheet({usesCssPageMargin})}</style>
</head>
<body>${pages.map(page => `<section>${page}</section>`).join('\n')}</body>
</html>`;
}
