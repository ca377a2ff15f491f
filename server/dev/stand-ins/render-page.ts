import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: light dark; font: 15px/1.45 system-ui, sans-serif; }
  body { margin: 0 auto; padding: 20px; max-width: 480px; background: light-dark(#F3F5F7, #08151C); color: light-dark(#0F1F29, #F1F6F8); }
  small { font-weight: 700; letter-spacing: .8px; text-transform: uppercase; color: light-dark(#7A4E00, #F8D283); }
  h1 { margin: 4px 0 16px; font-size: 26px; letter-spacing: -.5px; }
  section { margin: 16px 0; padding: 16px; border-radius: 16px; background: light-dark(#FFFFFF, #11232D); }
  p { margin: 8px 0; }
  label { font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; height: 48px; margin-top: 8px; padding: 0 14px; border-radius: 12px; font: inherit; font-size: 16px; }
  input { border: 1px solid #788B96; background: none; }
  button { margin-top: 16px; border: 0; font-weight: 700; background: light-dark(#0D475C, #7CCBE3); color: light-dark(#FFFFFF, #06222E); }
  a { display: block; padding: 14px; text-align: center; font-weight: 600; color: light-dark(#0D475C, #7CCBE3); }
  pre { margin: 8px 0 0; font-size: 12px; white-space: pre-wrap; overflow-wrap: anywhere; }
  [role=alert] { color: light-dark(#B8291F, #FF9C92); }`;

/** The caller escapes every value in `bodyHtml`. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <style>${STYLES}</style>
  <main><small>Development stand-in</small><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</html>`;
}
