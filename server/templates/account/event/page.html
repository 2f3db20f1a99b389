{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{% block title %}{{ page.format_title(event) }}{% endblock %}

{% block heading %}
{{ parts::back_link("/account", page.translate("account.events.title")) }}
<div class="heading-row" id="event-heading" data-live data-event-id="{{ event.record.id }}">
  <div>
    <h1 class="header-title">{{ page.format_title(event) }}</h1>
    <p class="header-subtitle">{{ parts::badge(page.build_status_badge(event)) }} {{ page.get_kind_label(event.record.details.kind) }}</p>
  </div>
  {%- if !event.is_draft() %}
  <div class="heading-actions">
    {%- if event.record.status == EventStatus::Closed %}
    <form method="post" action="{{ path }}/reopen"><button class="button button-on-header">{{ ui::icon("refresh") }}{{ page.translate("account.event.reopen") }}</button></form>
    {%- else %}
    <form method="post" action="{{ path }}/close"><button class="button button-on-header">{{ ui::icon("lock") }}{{ page.translate("account.event.close") }}</button></form>
    {%- endif %}
    <a class="button button-accent" href="{{ path }}/responses.csv">{{ ui::icon("download") }}{{ page.translate("account.event.csv") }}</a>
  </div>
  {%- endif %}
</div>
{% endblock %}

{% block content %}
{%- let details = event.record.details %}
<div class="stack stack-loose" id="overview" data-live>
  {% include "account/event/notices.html" %}
  {% include "account/event/overview.html" %}
</div>

{%- if event.is_draft() %}
{% include "account/event/form.html" %}
{%- else %}
<nav class="tabs" id="tabs" data-live aria-label="{{ page.translate("account.event.tabs") }}">
  <a class="chip" href="{{ path }}#tabs"{% if tab == Tab::Responses %} aria-current="page"{% endif %}>{{ page.translate("account.responses.title") }} <span class="tab-count">{{ event.record.counts.response_count }}</span></a>
  <a class="chip" href="{{ path }}?tab=waiting#tabs"{% if tab == Tab::Waiting %} aria-current="page"{% endif %}>{{ page.translate("account.waiting.title") }}{% if let Some(count) = self.count_waiting() %} <span class="tab-count">{{ count }}</span>{% endif %}</a>
  {%- let outdated_count = self.count_outdated() %}
  {%- if outdated_count > 0 || tab == Tab::Outdated %}
  <a class="chip" href="{{ path }}?tab=outdated#tabs"{% if tab == Tab::Outdated %} aria-current="page"{% endif %}>{{ page.translate("account.outdated.tab") }} <span class="tab-count">{{ outdated_count }}</span></a>
  {%- endif %}
  <a class="chip" href="{{ path }}?tab=form#tabs"{% if tab == Tab::Form %} aria-current="page"{% endif %}>{{ page.translate("account.form.title") }}</a>
</nav>
{%- match tab %}
{%- when Tab::Responses %}{% include "account/event/responses.html" %}
{%- when Tab::Waiting %}{% include "account/event/waiting.html" %}
{%- when Tab::Outdated %}{% include "account/event/outdated.html" %}
{%- when Tab::Form %}{% include "account/event/form.html" %}
{%- endmatch %}
{%- endif %}
{% endblock %}
