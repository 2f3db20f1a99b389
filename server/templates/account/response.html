{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{# The title omits the child's name, because it stays in the browser's history. #}
{% block title %}{{ page.translate_with("account.response.title", "number", response.receipt_no.as_str()) }}{% endblock %}

{% block heading %}
{{ parts::back_link(self.build_back_path(), event.details.title) }}
<h1 class="header-title">{{ response.participant_name }}</h1>
<p class="header-subtitle">{{ parts::badge(page.build_answer_badge(terms.kind, response)) }} {{ response.class_name.as_deref().unwrap_or_default() }}</p>
{% endblock %}

{% block content %}
{%- if response.is_replaced %}
{{ parts::notice("", "ban", "account.response.replaced") }}
{%- else if let Some(reason) = response.void_reason %}
<p class="notice tone-danger">{{ ui::icon("ban") }}<span class="multiline"><strong>{{ page.translate("account.response.void") }}</strong>{{ reason }}</span></p>
{%- else if response.terms_version != event.terms_version %}
{{ parts::notice("tone-warning", "warning", "account.response.earlier_terms") }}
{%- endif %}

{%- if let Some(comparison) = comparison %}{% include "account/comparison.html" %}{% endif %}

<div class="split">
  <div class="stack stack-loose">
    <section class="card stack">
      <h2 class="panel-title">{{ page.translate("csv.answer") }}</h2>
      <dl class="answers answers-columns">
        <div><dt>{{ page.translate("csv.guardian") }}</dt><dd>{{ response.guardian_name }}</dd></div>
        {%- if let Some(phone) = response.guardian_phone %}
        <div><dt>{{ page.translate("csv.phone") }}</dt><dd><a href="tel:+55{{ phone.as_str() }}">{{ phone }}</a></dd></div>
        {%- endif %}
        {%- if let Some(transport) = response.transport %}
        <div><dt>{{ page.translate("csv.transport") }}</dt><dd>{{ transport }}</dd></div>
        {%- endif %}
        {%- for (label, answer) in page.list_answers(terms, response) %}
        <div><dt>{{ label }}</dt><dd class="multiline">{{ answer }}</dd></div>
        {%- endfor %}
      </dl>
    </section>

    <section class="card stack">
      <h2 class="panel-title">{{ page.translate_with(page.build_kind_key(terms.kind, "signed_terms"), "version", response.terms_version) }}</h2>
      <dl class="answers answers-columns">
        <div><dt>{{ page.get_kind_label(terms.kind) }}</dt><dd>{{ terms.title }}</dd></div>
        <div><dt>{{ page.translate("form.location") }}</dt><dd>{{ terms.location }}</dd></div>
        <div><dt>{{ page.translate("form.date") }}</dt><dd>{{ page.format_date(terms.date) }}</dd></div>
        <div><dt>{{ page.translate("form.time") }}</dt><dd>{{ page.format_times(terms) }}</dd></div>
      </dl>
      {%- if !terms.description.is_empty() %}<p class="multiline">{{ terms.description }}</p>{% endif %}
    </section>
  </div>

  <div class="stack stack-loose">
    <section class="card stack">
      <h2 class="panel-title">{{ page.translate("copy.signature") }}</h2>
      {%- if let Some(key) = response.signature_key %}
      <img class="signature-image" src="/media/{{ key }}" alt="{{ page.translate_with("copy.signature_of", "name", response.guardian_name.as_str()) }}">
      {%- else %}
      {{ parts::notice("", "document", "account.response.paper") }}
      {%- endif %}
      <dl class="answers">
        <div><dt>{{ page.translate("csv.signed_at") }}</dt><dd>{{ page.format_instant(response.signed_at, terms.time_zone) }}</dd></div>
        <div><dt>{{ page.translate("csv.source") }}</dt><dd>{{ self.describe_source() }}</dd></div>
        <div><dt>{{ page.translate("csv.receipt") }}</dt><dd>{{ response.receipt_no }}</dd></div>
        <div><dt>{{ page.translate("copy.hash") }}</dt><dd class="content-hash">{{ response.content_hash }}</dd></div>
      </dl>
    </section>

    {%- if response.status == ResponseStatus::Valid %}
    <details class="card void-panel"{% if error.is_some() %} open{% endif %}>
      <summary>{{ ui::icon("ban") }}{{ page.translate("account.void.title") }}</summary>
      <form class="stack" method="post" action="/account/responses/{{ response.id }}/void">
        <p class="secondary-text">{{ page.translate("account.void.message") }}</p>
        <div>
          <label class="field-label" for="reason">{{ page.translate("account.void.reason") }}</label>
          <textarea class="input" id="reason" name="reason" rows="2" required{{ parts::error_attributes(error) }}>{{ reason }}</textarea>
          {{ parts::field_error(error) }}
        </div>
        <button class="button button-danger">{{ page.translate("account.void.submit") }}</button>
      </form>
    </details>
    {%- endif %}
  </div>
</div>
{% endblock %}
