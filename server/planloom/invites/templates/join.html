<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="dark" />
    <meta property="og:title" content="Join a project on Planloom" />
    <meta property="og:description" content="See the plan, your tasks and what comes next." />
    <title>Join a project on Planloom</title>
    <style>
      body { margin: 0; padding: 56px 24px; background: #111111; color: #eaeaea; font: 15px/21px -apple-system, Roboto, 'Segoe UI', sans-serif; }
      main { max-width: 360px; margin: 0 auto; }
      header { margin-bottom: 48px; font-size: 18px; font-weight: 700; }
      h1 { margin: 0 0 8px; font-size: 24px; line-height: 30px; }
      h2 { margin: 36px 0 4px; font-size: 15px; }
      p { margin: 0; color: #ababab; }
      a { display: block; margin-top: 24px; padding: 14px; border-radius: 6px; background: #f5f5f5; color: #111111; font-weight: 600; text-align: center; text-decoration: none; }
      a:active { background: #d4d4d4; }
      code { display: block; margin-top: 14px; padding: 18px 8px; border-radius: 12px; background: #1a1a1a; font: 700 24px/30px ui-monospace, monospace; letter-spacing: 2px; text-align: center; -webkit-user-select: all; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <header>Planloom</header>
      {% if code %}
      <h1>You’re invited to a project</h1>
      <p>Open the invite on your phone to see the project and join its team.</p>
      <a href="planloom://join/{{ code }}">Open in Planloom</a>
      <h2>Don’t have the app yet?</h2>
      <p>Install Planloom and open this link again. Or go to Friends, choose “Join with a code” and enter:</p>
      <code>{{ code }}</code>
      {% else %}
      <h1>This link is incomplete</h1>
      <p>Ask the person who invited you to send it again.</p>
      {% endif %}
    </main>
  </body>
</html>
