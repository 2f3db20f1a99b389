{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

<div class="overview">
  <section class="card summary">
    <h2 class="card-label">{{ page.translate("account.event.summary") }}</h2>
    <ul>
      <li>{{ ui::icon("calendar") }}{% if let Some(date) = details.date %}{{ page.format_date(date) }}{% else %}{{ page.translate("account.event.no_date") }}{% endif %}</li>
      {%- if let Some(times) = page.format_event_times(event) %}
      <li>{{ ui::icon("clock") }}{{ times }}</li>
      {%- endif %}
      {%- if !details.location.is_empty() %}
      <li>{{ ui::icon("map-pin") }}{{ details.location }}</li>
      {%- endif %}
      {%- if let Some(deadline) = page.format_deadline(event) %}
      <li>{{ ui::icon("hourglass") }}{{ page.translate_with("account.event.deadline", "time", deadline) }}</li>
      {%- endif %}
    </ul>
  </section>

  {%- if let (Some(code), Some(url)) = (event.record.code.as_ref(), event.public_url.as_ref()) %}
  <section class="card counts">
    <h2 class="card-label">{{ page.format_answered(event) }}</h2>
    <dl>
      <div><dt>{{ page.translate(page.build_kind_key(details.kind, "authorized")) }}</dt><dd class="text-success">{{ event.record.counts.authorized_count }}</dd></div>
      <div><dt>{{ page.translate(page.build_kind_key(details.kind, "declined")) }}</dt><dd class="text-danger">{{ event.record.counts.declined_count }}</dd></div>
      {%- if let Some(count) = self.count_waiting() %}
      <div><dt>{{ page.translate("account.waiting.title") }}</dt><dd>{{ count }}</dd></div>
      {%- endif %}
    </dl>
    {{ parts::answer_bar(event) }}
  </section>

  <section class="card share">
    <div>
      <h2 class="card-label">{{ page.translate("account.event.code") }}</h2>
      <p class="event-code">{{ code }}</p>
      <a class="secondary-text" href="{{ url }}">{{ url.trim_start_matches("https://").trim_start_matches("http://").trim_end_matches(code.as_str()) }}<wbr>{{ code }}</a>
      {{ parts::copy_button("button-secondary button-small", url, "account.event.copy_link") }}
    </div>
    <a class="qr-code" href="{{ path }}/qr-code.svg" download="{{ code }}.svg" title="{{ page.translate("account.event.qr_code") }}"><img src="{{ path }}/qr-code.svg" alt="{{ page.translate("account.event.qr_code") }}" width="124" height="124"></a>
  </section>
  {%- endif %}
</div>
