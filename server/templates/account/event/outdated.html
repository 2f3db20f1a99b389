{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{%- let outdated = self::group_outdated(list) %}
<section class="card stack" id="outdated" data-live>
  {%- if outdated.is_empty() %}
  {{ parts::empty_state("check", page.translate("account.outdated.done.title"), page.translate("account.outdated.done.message")) }}
  {%- else %}
  <div>
    <h2 class="panel-title">{{ page.translate("account.outdated.title") }}</h2>
    <p class="secondary-text">{{ page.translate("account.outdated.message") }}</p>
  </div>
  {%- for group in outdated %}
  {%- if let Some(class_name) = group.class_name %}<h3 class="class-title">{{ class_name }} <span class="badge">{{ group.members.len() }}</span></h3>
  {%- else if !loop.first %}<h3 class="class-title">{{ page.translate("account.waiting.no_class") }}</h3>{% endif %}
  <ul class="name-grid">
    {%- for participant in group.members %}
    <li class="person"><span class="avatar" aria-hidden="true">{{ page.format_initials(participant.participant_name) }}</span>{{ participant.participant_name }}</li>
    {%- endfor %}
  </ul>
  {%- endfor %}
  {%- endif %}
</section>
