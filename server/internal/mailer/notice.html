<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 16px; background: #f8f7fc; color: #14121c; font: 15px/22px Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 0 16px; color: #6430d8; font-size: 18px; font-weight: 700">Entente</p>
      <div style="padding: 24px; border: 1px solid #e6e1f2; border-radius: 16px; background: #ffffff">
        <h1 style="margin: 0; font-size: 20px; line-height: 26px">{{.Heading}}</h1>
        {{range .Paragraphs}}<p style="margin: 12px 0 0; color: #555068">{{.}}</p>{{end}}
        {{if .Code}}<p style="margin: 20px 0 0; padding: 16px; border-radius: 12px; background: #efe9fc; color: #6430d8; font: 700 24px/32px Menlo, Consolas, monospace; letter-spacing: 2px; text-align: center">{{.Code}}</p>{{end}}
        {{with .Link}}<a href="{{.URL}}" style="display: block; margin: 16px 0 0; padding: 13px; border-radius: 12px; background: #6430d8; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{.Title}}</a>{{end}}
        {{range .Sections}}
        <h2 style="margin: 20px 0 4px; font-size: 16px">{{.Title}}</h2>
        {{range .Items}}<p style="margin: 0; padding: 8px 0; border-top: 1px solid #e6e1f2">{{.}}</p>{{end}}
        {{end}}
      </div>
      <p style="margin: 16px 0 0; color: #6e6982; font-size: 13px; line-height: 18px">{{.Footer}}</p>
    </div>
  </body>
</html>
