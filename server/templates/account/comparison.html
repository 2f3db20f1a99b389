{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{%- let is_conflict = comparison.participant.consent_status == ConsentStatus::Conflict %}
<section class="card stack">
  {%- if is_conflict %}
  {{ parts::notice("tone-warning", "warning", "account.comparison.conflict") }}
  {%- else if comparison.participant.selected_response_id.is_some() %}
  {{ parts::notice("tone-success", "check", "account.comparison.resolved") }}
  {%- else %}
  {{ parts::notice("", "info", "account.comparison.agreeing") }}
  {%- endif %}
  <ul class="list comparison">
    {%- for other in comparison.responses %}
    <li>
      <div>
        {%- if other.id == response.id %}<strong>{{ other.guardian_name }}</strong> <span class="secondary-text">{{ page.translate("account.comparison.current") }}</span>
        {%- else %}<a href="/account/responses/{{ other.id }}">{{ other.guardian_name }}</a>{% endif %}
        <p class="secondary-text">{{ parts::badge(page.build_answer_badge(terms.kind, other)) }} {% if let Some(transport) = other.transport %}{{ transport }} · {% endif %}{{ page.format_short_instant(other.signed_at, terms.time_zone) }}</p>
      </div>
      <form method="post" action="/account/responses/{{ response.id }}/selection">
        {%- if is_conflict %}
        <input type="hidden" name="response_id" value="{{ other.id }}">
        <button class="button button-secondary button-small">{{ page.translate("account.comparison.select") }}</button>
        {%- else if comparison.participant.selected_response_id == Some(other.id.clone()) %}
        <button class="button button-secondary button-small">{{ page.translate("account.comparison.undo") }}</button>
        {%- endif %}
      </form>
    </li>
    {%- endfor %}
  </ul>
</section>
