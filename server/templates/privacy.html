{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}{{ page.translate("pages.privacy") }}{% endblock %}

{% block assets %}
  <link rel="stylesheet" href="{{ page.get_asset_url("document.css")? }}">
{%- endblock %}

{% block body %}
<div class="screen prose">
  <header class="header copy-header">
    <div class="container">
      {{ ui::brand() }}
      <h1 class="header-title">{{ page.translate("pages.privacy") }}</h1>
      <p class="header-subtitle">{{ page.translate("privacy.introduction") }}</p>
    </div>
  </header>
  <main class="container screen-body">
    <section class="card">
      <h2 class="card-title">{{ page.translate("privacy.kept.title") }}</h2>
      <ul>
        <li>{{ page.translate("privacy.kept.people") }}</li>
        <li>{{ page.translate("privacy.kept.answer") }}</li>
        <li>{{ page.translate("privacy.kept.evidence") }}</li>
        <li>{{ page.translate("privacy.kept.roster") }}</li>
      </ul>
    </section>
    <section class="card">
      <h2 class="card-title">{{ page.translate("privacy.access.title") }}</h2>
      <ul>
        <li>{{ page.translate("privacy.access.organizer") }}</li>
        <li>{{ page.translate("privacy.access.copy") }}</li>
        <li>{{ page.translate("privacy.access.families") }}</li>
        <li>{{ page.translate("privacy.access.operator") }}</li>
      </ul>
    </section>
    <section class="card">
      <h2 class="card-title">{{ page.translate("privacy.retention.title") }}</h2>
      <ul>
        <li>{{ page.translate("privacy.retention.responses") }}</li>
        <li>{{ page.translate("privacy.retention.void") }}</li>
        <li>{{ page.translate("privacy.retention.uploads") }}</li>
        <li>{{ page.translate("privacy.retention.erasure") }}</li>
        {%- match backup_retention_days %}
        {%- when Some(1) %}
        <li>{{ page.translate("privacy.retention.backups_one_day") }}</li>
        {%- when Some(days) %}
        <li>{{ page.translate_with("privacy.retention.backups", "days", days) }}</li>
        {%- when None %}
        <li>{{ page.translate("privacy.retention.no_backups") }}</li>
        {%- endmatch %}
      </ul>
    </section>
    <section class="card">
      <h2 class="card-title">{{ page.translate("privacy.device.title") }}</h2>
      <p>{{ page.translate("privacy.device.browser") }}</p>
      <p>{{ page.translate("privacy.device.app") }}</p>
    </section>
    <section class="card">
      <h2 class="card-title">{{ page.translate("privacy.organizers.title") }}</h2>
      <p>{{ page.translate_with("privacy.organizers.account", "days", session_lifetime_days) }}</p>
    </section>
    <section class="card">
      <h2 class="card-title">{{ page.translate("privacy.rights.title") }}</h2>
      <p>{{ page.translate("privacy.rights.message") }}</p>
      {%- if let Some(contact) = contact %}
      <p>{{ page.translate_with("privacy.rights.contact", "contact", contact) }}</p>
      {%- endif %}
    </section>
  </main>
</div>
{% endblock %}
