{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block assets %}
  <link rel="stylesheet" href="{{ page.get_asset_url("account.css")? }}">
  <script defer src="{{ page.get_asset_url("account.js")? }}"></script>
{%- endblock %}

{% block body %}
<div class="screen platform {% block frame_class %}{% endblock %}">
  <a class="skip-link" href="#content">{{ page.translate("account.skip") }}</a>
  <header class="header">
    <div class="container top-bar">
      <a class="top-bar-brand" href="/">{{ ui::brand() }}</a>
      {%- block navigation %}
      <nav class="top-bar-links" aria-label="{{ page.translate("account.navigation") }}">
        <a href="/account">{{ ui::icon("calendar") }}<span>{{ page.translate("account.events.title") }}</span></a>
        <a href="/account/settings">{{ ui::icon("user") }}<span>{{ page.translate("account.settings.title") }}</span></a>
      </nav>
      {%- endblock %}
    </div>
    <div class="container page-heading">{% block heading %}{% endblock %}</div>
  </header>
  <main class="container screen-body" id="content" tabindex="-1">
    <p class="notice tone-warning" id="connection-notice" role="status" hidden>{{ ui::icon("offline") }}<span><strong>{{ page.translate("account.offline.title") }}</strong> {{ page.translate("account.offline.message") }}</span></p>
    {%- block content %}{% endblock %}
  </main>
  <footer class="page-links">
    <a class="link-button" href="/privacy">{{ page.translate("pages.privacy") }}</a>
    {%- block footer_links %}{% endblock %}
  </footer>
</div>
{% endblock %}
