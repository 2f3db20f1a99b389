{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}{{ page.translate_with("copy.title", "number", response.receipt_no.as_str()) }}{% endblock %}

{% block assets %}
  <link rel="stylesheet" href="{{ page.get_asset_url("document.css")? }}">
  <script defer src="{{ page.get_asset_url("copy.js")? }}"></script>
{%- endblock %}

{% block body %}
<div class="screen copy {{ self.select_print_class() }}">
  <header class="header copy-header">
    <div class="container">
      {{ ui::brand() }}
      <p class="header-subtitle">{{ page.get_kind_label(terms.kind) }} · {{ page.translate("copy.subtitle") }}</p>
      <h1 class="header-bar-title">{{ terms.title }}</h1>
    </div>
  </header>

  <main class="container screen-body">
    {%- if response.is_replaced %}
    <p class="notice tone-danger">{{ ui::icon("ban") }}<span><strong>{{ page.translate("copy.replaced.title") }}</strong> {{ page.translate("copy.replaced.message") }}</span></p>
    {%- else if response.status == ResponseStatus::Void %}
    <p class="notice tone-danger">{{ ui::icon("ban") }}<span><strong>{{ page.translate("copy.void.title") }}</strong> {{ page.translate("copy.void.message") }}</span></p>
    {%- else if response.terms_version != event.terms_version %}
    <p class="notice tone-warning">{{ ui::icon("warning") }}<span><strong>{{ page.translate("copy.changed.title") }}</strong> {{ page.translate("copy.changed.message") }}</span></p>
    {%- endif %}

    <div class="card copy-summary">
      <p class="receipt-number"><span class="secondary-text">{{ page.translate("form.receipt.number") }}</span> <strong>{{ response.receipt_no }}</strong></p>
      <dl class="facts">
        <div><dt>{{ page.translate("copy.answer") }}</dt><dd><span class="badge {{ self.select_decision_tone() }}">{{ page.describe_decision(terms.kind, response) }}</span></dd></div>
        {{ ui::fact("form.participant", response.participant_name) }}
        {%- if let Some(class_name) = response.class_name %}
        {{ ui::fact("form.class", class_name) }}
        {%- endif %}
        {%- if let Some(transport) = response.transport %}
        {{ ui::fact("form.transport", transport) }}
        {%- endif %}
        {{ ui::fact("copy.guardian", response.guardian_name) }}
        {%- if let Some(phone) = response.guardian_phone %}
        {{ ui::fact("copy.phone", phone) }}
        {%- endif %}
      </dl>
    </div>

    <section class="card copy-event">
      <h2 class="card-title">{{ page.translate("form.event") }}</h2>
      <dl class="facts">
        {{ ui::fact("form.date", page.format_date(terms.date)) }}
        {{ ui::fact("form.time", page.format_times(terms)) }}
        {{ ui::fact("form.location", terms.location) }}
        {%- if let Some(name) = event.organizer_name %}
        {{ ui::fact("copy.organizer", name) }}
        {%- endif %}
      </dl>
    </section>

    {%- let answers = page.list_answers(terms, response) %}
    {%- if !terms.description.is_empty() || !answers.is_empty() %}
    <div class="stack copy-text">
      {%- if !terms.description.is_empty() %}
      <section class="card">
        <h2 class="card-title">{{ page.translate_for_kind(terms.kind, "terms") }}</h2>
        <p class="multiline">{{ terms.description }}</p>
      </section>
      {%- endif %}

      {%- if !answers.is_empty() %}
      <section class="card">
        <h2 class="card-title">{{ page.translate("copy.answers") }}</h2>
        <dl class="answers">
          {%- for (label, answer) in answers %}
          <dt>{{ label }}</dt>
          <dd class="multiline">{{ answer }}</dd>
          {%- endfor %}
        </dl>
      </section>
      {%- endif %}
    </div>
    {%- endif %}

    <section class="card copy-signature">
      <h2 class="card-title">{{ page.translate("copy.signature") }}</h2>
      <figure class="signature">
        <img src="data:image/png;base64,{{ signature_base64 }}" alt="{{ page.translate_with("copy.signature_of", "name", response.guardian_name.as_str()) }}">
        <figcaption>{{ response.guardian_name }}</figcaption>
      </figure>
      <p class="secondary-text">{{ page.translate("copy.declaration") }}</p>
      <dl class="facts">
        {{ ui::fact("form.signed_at", self.format_signed_at()) }}
        {{ ui::fact("copy.terms_version", response.terms_version) }}
        <div class="hash"><dt>{{ page.translate("copy.hash") }}</dt><dd>{{ response.content_hash }}</dd></div>
      </dl>
    </section>

    <p class="notice screen-only">{{ ui::icon("lock") }}{{ page.translate("copy.keep_link") }}</p>
    <div class="page-links screen-only">
      <a class="link-button" href="/e/{{ event.code }}">{{ page.translate("copy.open_event") }}</a>
      <a class="link-button" href="/privacy">{{ page.translate("pages.privacy") }}</a>
    </div>
  </main>

  <footer class="screen-footer screen-only">
    <div class="container"><button type="button" class="button" id="print-button">{{ ui::icon("printer") }}{{ page.translate("copy.print") }}</button></div>
  </footer>
</div>
{% endblock %}
