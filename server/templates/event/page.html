{#- Every view of the web form. The script shows one `data-view` at a time, runs the
    `data-action`s, and fills `data-if`, `data-unless` and `data-text` from web/form/model.js. -#}
{% extends "layout.html" %}
{% import "partials/components.html" as ui %}
{% import "event/components.html" as form %}

{% block title %}{{ event.terms.title }}{% endblock %}

{% block metadata %}
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Pode Ir">
  <meta property="og:title" content="{{ event.terms.title }}">
  <meta property="og:description" name="description" content="{{ self.build_summary() }}">
  <meta property="og:url" content="{{ self.build_url() }}">
  {%- if let Some(key) = event.invite_image_key %}
  <meta property="og:image" content="{{ page.get_absolute_url("/media/") }}{{ key }}/preview">
  <meta name="twitter:card" content="summary_large_image">
  {%- endif %}
{%- endblock %}

{% block assets %}
  <link rel="stylesheet" href="{{ page.get_asset_url("form.css")? }}">
  <script defer src="{{ page.get_asset_url("form.js")? }}"></script>
{%- endblock %}

{% block body %}
<div class="offline-banner" role="status">
  <p class="notice tone-warning" data-if="isOffline" hidden>{{ ui::icon("offline") }}<strong>{{ page.translate("form.offline") }}</strong></p>
</div>
<main id="event-page" data-event="{{ self.serialize_event()? }}" data-messages="{{ self.serialize_messages()? }}">
  {% include "event/overview.html" %}
  {% include "event/invitation.html" %}
  {%- if event.accepting_responses %}
  {% include "event/identity_step.html" %}
  {% include "event/decision_step.html" %}
  {% include "event/signature_step.html" %}
  {% include "event/signature_pad.html" %}
  {%- endif %}
  {% include "event/receipt.html" %}
</main>
{% endblock %}
