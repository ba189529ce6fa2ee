<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>Personal data of {{.PersonName}}</title>
    <style>
      body { max-width: 760px; margin: 0 auto; padding: 32px 16px; font: 15px/1.45 system-ui, sans-serif; color: #14121c; background: #f8f7fc; }
      h1 { margin: 0; font-size: 28px; line-height: 1.2; }
      h2 { margin: 32px 0 12px; font-size: 19px; }
      p, dt { color: #555068; }
      a { color: #6430d8; }
      nav { display: flex; flex-wrap: wrap; gap: 8px; }
      nav a { padding: 6px 12px; border-radius: 16px; background: #efe9fc; text-decoration: none; }
      dl { display: grid; grid-template-columns: minmax(96px, 28%) 1fr; gap: 6px 16px; margin: 0 0 12px; padding: 16px; border: 1px solid #e6e1f2; border-radius: 16px; background: #fff; break-inside: avoid; }
      dd { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Personal data of {{.PersonName}}</h1>
    <p>What {{.WorkspaceName}} held on {{.ExportedAt}}. The file data.json has the same data for programs.</p>
    <nav>
      {{- range .Sections}}
      <a href="#{{.Name}}">{{.Title}} ({{len .Records}})</a>
      {{- end}}
      {{- if .Mentions}}
      <a href="#mentions">Mentions elsewhere ({{len .Mentions}})</a>
      {{- end}}
    </nav>
    {{- range .Sections}}
    <h2 id="{{.Name}}">{{.Title}}</h2>
    {{- range .Records}}
    <dl>
      {{- range .Fields}}
      <dt>{{.Label}}</dt>
      <dd>{{.Value}}</dd>
      {{- end}}
      {{- range .Links}}
      <dt>File</dt>
      <dd><a href="{{.URL}}">{{.Name}}</a></dd>
      {{- end}}
    </dl>
    {{- end}}
    {{- end}}
    {{- if .Mentions}}
    <h2 id="mentions">Mentions elsewhere</h2>
    <dl>
      {{- range .Mentions}}
      <dt>{{.Noun}}</dt>
      <dd>{{.Text}}</dd>
      {{- end}}
    </dl>
    {{- end}}
    {{- if .MissingFiles}}
    <h2>Files that are no longer stored</h2>
    <ul>
      {{- range .MissingFiles}}
      <li>{{.}}</li>
      {{- end}}
    </ul>
    {{- end}}
  </body>
</html>
