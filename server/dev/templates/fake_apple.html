<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake Apple sign-in</title>
    <style>
      body { max-width: 360px; margin: 0 auto; padding: 24px; font: 16px/22px system-ui, sans-serif; }
      label { display: block; margin: 14px 0; }
      input:not([type='checkbox']), button { box-sizing: border-box; width: 100%; height: 44px; margin-top: 6px; font: inherit; }
    </style>
  </head>
  <body>
    {% if fields %}
    <form method="post" action="{{ callback_path }}">
      {% for name, value in fields.items() %}
      <input type="hidden" name="{{ name }}" value="{{ value }}" />
      {% endfor %}
    </form>
    <script>document.forms[0].submit();</script>
    {% else %}
    <h1>Fake Apple sign-in</h1>
    <p>This page stands in for Apple in development. Any email signs in.</p>
    <form method="post">
      <label>Email <input type="email" name="email" value="robin@example.com" required /></label>
      <label>First name <input name="first_name" value="Robin" /></label>
      <label>Last name <input name="last_name" value="Vale" /></label>
      <label><input type="checkbox" name="hide_email" /> Use a relay address</label>
      <button>Continue</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>
    {% endif %}
  </body>
</html>
