// The few pages that the server writes itself. None holds any text of a user's.
export const HTML = "text/html; charset=utf-8";

export const page = (title: string, body: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · Restoration Tracker</title>
<style>
  body { font: 1rem/1.5 system-ui, sans-serif; max-width: 38rem; margin: auto; padding: 1rem 1.25rem 3rem }
  h2 { font-size: 1.15rem; margin: 2rem 0 0.5rem }
  ul { padding-left: 1.25rem }
  li { margin: 0.5rem 0 }
  button { font: inherit; min-height: 2.75rem; padding: 0 1.25rem }
</style>
<main><p>Restoration Tracker</p><h1>${title}</h1>${body}</main>
</html>`;
