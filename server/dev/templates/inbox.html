<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="3" />
    <title>Tallygate dev inbox</title>
    <style>
      body { max-width: 960px; margin: 0 auto; padding: 16px; background: #f4f6f4; color: #0f1a13; font: 15px/1.4 system-ui, sans-serif; }
      main { display: grid; grid-template-columns: repeat(auto-fit, minmax(260px, 1fr)); gap: 0 16px; }
      h1 { margin: 0; font-size: 20px; }
      h2 { font-size: 16px; }
      article { margin-bottom: 8px; padding: 12px 16px; border: 1px solid #dde3de; border-radius: 16px; background: #fff; overflow-wrap: anywhere; }
      small, p { color: #55635a; }
      a { color: #17702f; font-weight: 600; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    <main>
      <section>
        <h2>SMS</h2>
        {% for message in sms.iter().rev() %}
        <article><small>To {{ message.mobile }}</small><br />{{ message.text }}</article>
        {% else %}
        <p>Nothing yet. Ask the app for a code.</p>
        {% endfor %}
      </section>
      <section>
        <h2>E-mail</h2>
        {% for (index, email) in emails.iter().enumerate().rev() %}
        <article>
          <small>To {{ email.recipient }}</small><br />
          <a href="emails/{{ index }}" target="_blank">{{ email.subject }}</a>
          {% for attachment in email.attachments %}
          <br /><small><a href="emails/{{ index }}/attachment" target="_blank">{{ attachment.file_name }}</a></small>
          {% endfor %}
        </article>
        {% else %}
        <p>Nothing yet.</p>
        {% endfor %}
      </section>
    </main>
  </body>
</html>
