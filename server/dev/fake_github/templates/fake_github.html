<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake GitHub</title>
    <style>
      body { max-width: 640px; margin: 0 auto; padding: 24px; font: 16px/22px system-ui, sans-serif; }
      input, button { box-sizing: border-box; width: 100%; height: 44px; margin-top: 6px; font: inherit; }
      pre { white-space: pre-wrap; }
    </style>
  </head>
  <body>
    {% if issue %}
    <h1>{{ issue.title }} #{{ issue.number }}</h1>
    <p>{{ repository.full_name }} · {{ issue.state }}</p>
    <pre>{{ issue.body }}</pre>
    <form method="post">
      {% if issue.state == "open" %}
      <button name="state" value="closed">Close</button>
      <button name="state" value="closed:not_planned">Close as not planned</button>
      {% else %}
      <button name="state" value="open">Reopen</button>
      {% endif %}
      <button name="pull_request">Open a pull request</button>
    </form>
    {% elif repository %}
    <h1>{{ repository.full_name }}</h1>
    {% for path, content in repository.get_files() | dictsort %}
    <details><summary>{{ path }}</summary><pre>{{ content }}</pre></details>
    {% endfor %}
    <h2>Issues and pull requests</h2>
    {% for item in issues %}
    <p><a href="{{ repository.name }}/issues/{{ item.number }}">#{{ item.number }} {{ item.title }}</a> · {{ item.state }}</p>
    {% endfor %}
    {% else %}
    <h1>Fake GitHub</h1>
    <p>This page stands in for GitHub in development. Any username signs in.</p>
    <form method="post">
      <label>Username <input name="login" value="maya-okafor" pattern="[A-Za-z0-9\-]+" required /></label>
      <button>Authorize Planloom</button>
      <button name="cancel" formnovalidate>Cancel</button>
    </form>
    {% endif %}
  </body>
</html>
