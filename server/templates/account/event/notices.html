{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{%- if event.is_draft() %}
{{ parts::notice("", "info", "account.notice.draft") }}
{%- else if let Some(deadline) = page.format_deadline(event) && event.record.status == EventStatus::Open && !event.accepting_responses %}
<p class="notice">{{ ui::icon("lock") }}<span><strong>{{ page.translate("account.notice.closed.title") }}</strong> {{ page.translate_with("account.notice.deadline_passed", "time", deadline) }}</span></p>
{%- else if !event.accepting_responses %}
{{ parts::notice("", "lock", "account.notice.closed") }}
{%- endif %}

{%- let (flagged, other_count) = self.list_flagged_participants() %}
{%- let outdated_count = self.count_outdated() %}
{%- if !flagged.is_empty() || outdated_count > 0 %}
<div class="notice tone-warning">
  {{ ui::icon("warning") }}
  <div>
    <strong>{{ page.translate("account.check.title") }}</strong>
    <ul class="check-list">
      {%- for participant in flagged %}
      <li>
        <a href="/account/responses/{{ participant.response_ids[0] }}">{{ participant.participant_name }}{% if let Some(class_name) = participant.class_name %} ({{ class_name }}){% endif %}</a>
        {%- if let Some(declined) = participant.similar_declined_participants.first() %}
        {{ page.translate_with(page.build_kind_key(details.kind, "similar_decline"), "name", declined.participant_name.as_str()) }}
        {%- else %}
        {{ page.translate("account.check.conflict") }}
        {%- endif %}
      </li>
      {%- endfor %}
      {%- if other_count > 0 %}
      <li>{{ page.translate_count("account.check.others", other_count) }}</li>
      {%- endif %}
      {%- if outdated_count > 0 %}
      <li><a href="{{ path }}?tab=outdated#tabs">{{ page.translate_count("account.check.outdated", outdated_count) }}</a></li>
      {%- endif %}
    </ul>
  </div>
</div>
{%- endif %}
