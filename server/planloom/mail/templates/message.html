<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f5f4; color: #161616; font: 15px/21px -apple-system, Roboto, 'Segoe UI', sans-serif">
    <div style="max-width: 440px; margin: 0 auto">
      <p style="margin: 0 0 16px; font-size: 18px; font-weight: 700">Planloom</p>
      <div style="padding: 24px; background: #ffffff; border: 1px solid #e4e4e1; border-radius: 14px">
        <h1 style="margin: 0; font-size: 20px; line-height: 26px">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin: 12px 0 0; color: #50504e; white-space: pre-line">{{ paragraph }}</p>
        {% endfor %}
        {% if content.code %}
        <p style="margin: 18px 0 0; padding: 14px; background: #ededeb; border-radius: 6px; font-size: 28px; line-height: 34px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ content.code }}</p>
        {% endif %}
      </div>
      <p style="margin: 16px 0 0; color: #646461; font-size: 12px; line-height: 16px">{{ content.footer }}</p>
    </div>
  </body>
</html>
