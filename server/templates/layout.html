{%- import "partials/components.html" as ui -%}
<!doctype html>
<html lang="{{ page.language.tag() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
  <title>{% block title %}{% endblock %} · Pode Ir</title>
  {%- block metadata %}{% endblock %}
  <meta name="format-detection" content="telephone=no">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#22304D" media="(prefers-color-scheme: dark)">
  <meta name="theme-color" content="#2C3D5B">
  <link rel="icon" href="{{ page.get_asset_url("favicon.svg")? }}" type="image/svg+xml">
  <link rel="stylesheet" href="{{ page.get_asset_url("base.css")? }}">
  {%- block assets %}{% endblock %}
</head>
<body>
  {% include "partials/icons.html" %}
  {%- block body %}
  <div class="screen">
    <header class="header">
      <div class="container">{{ ui::brand() }}</div>
    </header>
    <main class="container screen-body">
      {%- block content %}{% endblock %}
    </main>
  </div>
  {%- endblock %}
</body>
</html>
