{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{% block title %}{{ page.translate("account.events.title") }}{% endblock %}

{% block heading %}
<h1 class="header-title">{{ page.translate("account.events.title") }}</h1>
<p class="header-subtitle">{{ page.translate("account.events.subtitle") }}</p>
{% endblock %}

{% block content %}
<div class="stack stack-loose" id="events" data-live>
  <nav class="tabs" aria-label="{{ page.translate("account.events.sections") }}">
    {%- for (name, count) in section_counts %}
    <a class="chip" href="/account?section={{ name }}"{% if **name == *section %} aria-current="page"{% endif %}>{{ page.translate("account.events.{}"|format(name)) }}{% if *count > 0 %} <span class="tab-count">{{ count }}</span>{% endif %}</a>
    {%- endfor %}
  </nav>

  {%- if events.is_empty() %}
  {{ parts::empty_state("calendar", self.translate_empty_state("title"), self.translate_empty_state("message")) }}
  {%- else %}
  <ul class="event-cards">
    {%- for event in events %}
    {%- let details = event.record.details %}
    <li class="card event-card">
      <div class="event-card-heading">
        <span class="date-tile">
          {%- if let Some(date) = details.date %}{{ page.format_short_month(date) }} <strong>{{ date.day() }}</strong>{% else %}{{ ui::icon("pencil") }}{% endif -%}
        </span>
        <div class="row-main">
          <h2><a class="covering-link" href="/account/events/{{ event.record.id }}">{{ page.format_title(event) }}</a></h2>
          <p class="secondary-text">{{ page.get_kind_label(details.kind) }}{% if let Some(date) = details.date && !event.is_upcoming %} · {{ date.year() }}{% endif %}</p>
        </div>
        {{ parts::badge(page.build_status_badge(event)) }}
      </div>
      <p class="tags">
        {%- if let Some(times) = page.format_event_times(event) %}<span class="tag">{{ ui::icon("clock") }}<span>{{ times }}</span></span>{% endif %}
        {%- if !details.location.is_empty() %}<span class="tag">{{ ui::icon("map-pin") }}<span>{{ details.location }}</span></span>{% endif -%}
      </p>
      <div class="event-card-footer">
        {%- if event.is_draft() %}
        <span class="secondary-text">{{ page.translate_with("account.events.edited", "time", page.format_short_instant(event.record.updated_at, details.time_zone)) }}</span>
        {%- else %}
        {{ parts::answer_bar(event) }}
        <strong>{{ page.format_answered(event) }}</strong>
        {%- if let Some(deadline) = page.format_deadline(event) && event.accepting_responses %}
        <span class="secondary-text">{{ page.translate_with("account.events.closes", "time", deadline) }}</span>
        {%- else if event.record.counts.response_count > 0 %}
        <span class="secondary-text">{{ page.translate_count(page.build_kind_key(details.kind, "authorized_count"), event.record.counts.authorized_count) }}</span>
        {%- endif %}
        {%- endif %}
      </div>
    </li>
    {%- endfor %}
  </ul>
  {%- endif %}
</div>
{% endblock %}
