<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#f7f7f5;color:#111111;font:15px/1.5 Inter,system-ui,Arial,sans-serif">
    <div style="max-width:520px;margin:0 auto">
      <p style="margin:0 0 16px;font-size:18px;font-weight:700">
        <span aria-hidden="true" style="display:inline-block;width:32px;margin-right:8px;border-radius:9px;background:#f59e0b;font-weight:800;line-height:32px;text-align:center">T</span>Tsela
      </p>
      <div style="padding:24px;border:1px solid #ebe9e4;border-radius:20px;background:#ffffff;overflow-wrap:anywhere">
        <h1 style="margin:0 0 12px;font-size:22px;font-weight:800;line-height:1.25">{{ title }}</h1>
        {{ body|linebreaks }}
        {% if action_url %}
          <a href="{{ action_url }}" style="display:block;margin-top:20px;padding:16px;border-radius:16px;background:#111111;color:#ffffff;font-weight:600;text-align:center;text-decoration:none">{{ action_label }}</a>
        {% endif %}
      </div>
      <p style="margin:16px 4px 0;color:#5f6672;font-size:13px">{{ agency.name }}<br>{{ agency.email }} · {{ agency.phone }}</p>
    </div>
  </body>
</html>
