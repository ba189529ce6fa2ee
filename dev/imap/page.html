<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Incoming mail</title>
  <style>
    body {
      font: 16px/1.5 system-ui;
      max-width: 36rem;
      margin: 2rem auto;
    }
    label,
    input,
    select,
    textarea {
      display: block;
      width: 100%;
      margin-bottom: 0.75rem;
      font: inherit;
    }
  </style>
  <h1>Incoming mail</h1>
  <p>
    Every address has a mailbox on <code>{{.Address}}</code> (SSL/TLS), with that address as user
    name and the password <code>{{.Password}}</code>. Mailboxes are emptied on restart.
  </p>
  <form method="post">
    <label
      >Deliver to the mailbox of (a personal archive address works too)
      <input name="mailbox" required
    /></label>
    <label
      >Folder
      <select name="folder">
        <option>INBOX</option>
        <option>Entente</option>
        <option>Sent</option>
      </select></label
    >
    <label>From <input name="from" required /></label>
    <label>To <input name="to" required /></label>
    <label>Subject <input name="subject" /></label>
    <label>In reply to (a Message-ID from the sent mail page) <input name="inReplyTo" /></label>
    <label>Text <textarea name="text" rows="6"></textarea></label>
    <button>Deliver</button>
  </form>
</html>
