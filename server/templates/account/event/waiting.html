{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{%- let unanswered = self::group_unanswered(list) %}
<div class="stack stack-loose" id="waiting" data-live>
  <section class="card stack">
    {%- if event.record.roster_count == 0 %}
    {{ parts::empty_state("user-plus", page.translate("account.waiting.no_roster.title"), page.translate("account.waiting.no_roster.message")) }}
    {%- else if unanswered.is_empty() %}
    {{ parts::empty_state("check", page.translate("account.waiting.done.title"), page.translate("account.waiting.done.message")) }}
    {%- else %}
    <h2 class="panel-title">{{ page.translate_count("account.waiting.unanswered", list.unanswered_roster_entries.len()) }}</h2>
    {%- for group in unanswered %}
    {%- if let Some(class_name) = group.class_name %}<h3 class="class-title">{{ class_name }} <span class="badge">{{ group.members.len() }}</span></h3>
    {%- else if !loop.first %}<h3 class="class-title">{{ page.translate("account.waiting.no_class") }}</h3>{% endif %}
    <ul class="name-grid">
      {%- for member in group.members %}
      <li class="person">
        <span class="avatar" aria-hidden="true">{{ page.format_initials(member.entry.participant_name) }}</span>
        <div class="row-main">
          {{ member.entry.participant_name }}
          {%- if let Some(participant) = member.suggestion %}
          <p class="secondary-text">{{ page.translate_with("account.waiting.suggestion", "name", participant.participant_name.as_str()) }}</p>
          <div class="suggestion-actions">
            {%- for (action, label_key) in [("roster-link", "account.waiting.confirm"), ("dismissed-suggestions", "account.waiting.dismiss")] %}
            <form method="post" action="{{ path }}/{{ action }}">
              <input type="hidden" name="participant_id" value="{{ participant.id }}">
              <input type="hidden" name="entry_id" value="{{ member.entry.id }}">
              <button class="button button-secondary button-small">{{ page.translate(label_key) }}</button>
            </form>
            {%- endfor %}
          </div>
          {%- endif %}
        </div>
      </li>
      {%- endfor %}
    </ul>
    {%- endfor %}
    {%- endif %}
  </section>

  {%- if let Some(reminder) = self.build_reminder() %}
  <section class="card stack reminder">
    <h2 class="panel-title">{{ page.translate("account.reminder.title") }}</h2>
    <p class="notice multiline">{{ reminder }}</p>
    {{ parts::copy_button("button-small", reminder, "account.reminder.copy") }}
  </section>
  {%- endif %}
</div>
