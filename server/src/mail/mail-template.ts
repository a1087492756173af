import { Eta } from 'eta';
import type { Mail } from './mail.dto.js';

const SIGNATURE = 'Godwit, your airport companion in Auckland';
const SANS_FONTS = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const MONO_FONTS = 'ui-monospace, Menlo, Consolas, monospace';

// Mail clients support only table layout and inline styles. Each detail has its own table, so that
// one long label does not wrap every value on a phone. Eta escapes each `<%= %>` value.
const HTML_TEMPLATE = `<!doctype html>
<html lang="en-NZ">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title><%= it.subject %></title>
</head>
<body style="margin:0;padding:24px 12px;background:#EEF2F0;color:#15201B;font-family:${SANS_FONTS}">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
    <tr>
      <td style="padding:22px 20px;border-radius:22px 22px 0 0;background:#0B3327;color:#FFFFFF;font-size:24px;font-weight:700">
        Godwit<span style="color:#6FE3B4">.</span>
      </td>
    </tr>
    <tr>
      <td style="padding:24px 20px 12px;border-radius:0 0 22px 22px;background:#FFFFFF;font-size:16px;line-height:24px">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:30px"><%= it.heading %></h1>
        <% for (const paragraph of it.paragraphs) { %>
        <p style="margin:0 0 16px"><%= paragraph %></p>
        <% } %>
        <% if (it.code) { %>
        <p style="margin:0 0 16px;padding:20px 8px;border-radius:16px;background:#DFF2E8;color:#075E42;font:600 28px ${MONO_FONTS};letter-spacing:4px;text-align:center"><%= it.code %></p>
        <% } %>
        <% for (const detail of it.details ?? []) { %>
        <table width="100%" cellpadding="0" cellspacing="0" style="border-top:1px solid #DDE4E0;font-size:15px;line-height:22px">
          <tr>
            <th scope="row" align="left" style="padding:10px 12px 10px 0;color:#55615B;font-weight:400"><%= detail.label %></th>
            <td align="right" style="padding:10px 0;font-weight:600"><%= detail.value %></td>
          </tr>
        </table>
        <% } %>
        <% if (it.footnote) { %>
        <p style="margin:12px 0;color:#55615B;font-size:14px;line-height:20px"><%= it.footnote %></p>
        <% } %>
      </td>
    </tr>
    <tr>
      <td align="center" style="padding:16px;color:#55615B;font-size:13px">${SIGNATURE}</td>
    </tr>
  </table>
</body>
</html>`;

const eta = new Eta();
const htmlTemplate = eta.compile(HTML_TEMPLATE);

export function renderMailHtml(mail: Mail): string {
  return eta.render(htmlTemplate, mail);
}

export function renderMailText({ heading, paragraphs, code, details, footnote }: Mail): string {
  const detailLines = details?.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [heading, ...paragraphs, code, detailLines, footnote, SIGNATURE]
    .filter(Boolean)
    .join('\n\n');
}
