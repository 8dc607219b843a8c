<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Sign in with Tallygate</title>
    <style>
      :root { --background: #f4f6f4; --card: #10231a; --text: #0f1a13; --secondary: #55635a; --outline: #808d85; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #070a08; --card: #12301f; --text: #f1f5f2; --secondary: #9daca2; --outline: #66746b; }
      }
      * { box-sizing: border-box; margin: 0; }
      body { background: var(--background); color: var(--text); font: 1rem/1.4 "Noto Sans", system-ui, sans-serif; }
      main { display: grid; gap: 24px; max-width: 440px; margin: 0 auto; padding: 24px 16px; }
      header { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 700; }
      header svg { width: 44px; height: 44px; }
      section { display: grid; gap: 12px; }
      h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
      h2 { font-size: 1.25rem; }
      p { color: var(--secondary); }
      .card { padding: 24px 12px; border-radius: 24px; background: var(--card); color: #a9c2b2; text-align: center; }
      .code { display: block; color: #fff; font-size: 2.75rem; letter-spacing: 0.14em; -webkit-user-select: all; user-select: all; }
      .button { display: grid; place-items: center; min-height: 56px; padding: 8px 16px; border: 1px solid var(--outline); border-radius: 28px; color: inherit; font-weight: 700; text-decoration: none; }
      .button:active { opacity: 0.6; }
      .primary { border-color: #5fd068; background: #5fd068; color: #06230f; }
    </style>
  </head>
  <body>
    <main>
      <header><span aria-hidden="true" style="display: flex">{{ mark_svg|safe }}</span> Tallygate</header>
      <section>
        <h1>Sign in before you enter</h1>
        <p>Induct once, then sign in and off at every visit. Have your safety card and licences ready.</p>
        <p class="card">Site code <strong class="code">{{ code }}</strong></p>
        <a class="button primary" href="tallygate://site/{{ code }}">Open in Tallygate</a>
      </section>
      <section>
        <h2>Don’t have the app?</h2>
        {% if app_store_url.is_some() || play_store_url.is_some() %}
        <p>Install it, then come back to this page or type the code above.</p>
        {% else %}
        <p>Ask the site manager how to get it, or to sign you in.</p>
        {% endif %}
        {% if let Some(url) = app_store_url %}
        <a class="button" href="{{ url }}">Get it for iPhone</a>
        {% endif %}
        {% if let Some(url) = play_store_url %}
        <a class="button" href="{{ url }}">Get it for Android</a>
        {% endif %}
      </section>
    </main>
  </body>
</html>
