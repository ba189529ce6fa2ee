<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Unsubscribe</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f8f7fc; --surface: #ffffff; --border: #e6e1f2; --text: #14121c; --secondary: #555068;
        --primary: #6430d8; --on-primary: #ffffff; --container: #efe9fc; --success: #15733b; --success-container: #e7f6ec;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0f0c15; --surface: #18141f; --border: #2b2538; --text: #f4f2f9; --secondary: #b4aec6;
          --primary: #b39bff; --on-primary: #14121c; --container: #2a2145; --success: #5fd68b; --success-container: #15301f;
        }
      }
      body { margin: 0; padding: 14vh 16px 16px; background: var(--background); color: var(--text); font: 16px/24px system-ui, sans-serif; }
      main { max-width: 380px; margin: 0 auto; padding: 32px 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); text-align: center; overflow-wrap: anywhere; }
      svg { width: 32px; height: 32px; padding: 16px; border-radius: 20px; background: var(--container); fill: none; stroke: var(--primary); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
      svg.done { background: var(--success-container); stroke: var(--success); }
      h1 { margin: 12px 0 8px; font-size: 22px; line-height: 28px; }
      p { margin: 0; color: var(--secondary); }
      strong { color: var(--text); }
      button { width: 100%; min-height: 48px; margin-top: 24px; border: 0; border-radius: 12px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 700; cursor: pointer; }
    </style>
  </head>
  <body>
    <main>
      {{if eq .State "done"}}
      <svg class="done" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 13 4.5 4.5L19 7" /></svg>
      <h1>You are unsubscribed</h1>
      <p>{{.WorkspaceName}} will send no more mailings to <strong>{{.Email}}</strong>. You can close this page.</p>
      {{else}}
      <svg viewBox="0 0 24 24" aria-hidden="true"><rect x="3" y="5" width="18" height="14" rx="2" /><path d="m4 7 8 6 8-6" /></svg>
      {{end}}
      {{if eq .State "confirm"}}
      <h1>Unsubscribe from {{.WorkspaceName}}?</h1>
      <p><strong>{{.Email}}</strong> will get no more mailings. Personal e-mails are not affected.</p>
      <form method="post"><button>Unsubscribe</button></form>
      {{else if eq .State "preview"}}
      <h1>This was a test e-mail</h1>
      <p>In the real mailing, this link lets each recipient unsubscribe.</p>
      {{else if eq .State "invalid"}}
      <h1>This link doesn't work</h1>
      <p>Part of it may be missing. Open it from the e-mail again, or reply to that e-mail and ask to be removed.</p>
      {{end}}
    </main>
  </body>
</html>
