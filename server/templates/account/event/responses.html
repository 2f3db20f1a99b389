{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}
{% import "account/event/filter.html" as filters_ui %}

<section class="card responses" aria-label="{{ page.translate("account.responses.title") }}">
  <form class="response-filters" id="response-filters" action="{{ path }}#tabs" role="search">
    <div class="search-field">
      <label class="visually-hidden" for="search">{{ page.translate("account.responses.search") }}</label>
      {{ ui::icon("search") }}
      <input class="input" type="search" id="search" name="search" value="{{ table.filter.search }}" placeholder="{{ page.translate("account.responses.search_hint") }}" autocomplete="off">
    </div>
    <div class="filter-row">
      <div class="select">
        <select class="input" name="answer" aria-label="{{ page.translate("csv.answer") }}">
          <option value="">{{ page.translate("account.filter.answer") }}</option>
          {{ filters_ui::answer_option("authorized", page.build_kind_key(details.kind, "authorized")) }}
          {{ filters_ui::answer_option("declined", page.build_kind_key(details.kind, "declined")) }}
          {{ filters_ui::answer_option("conflict", "account.flag.conflict") }}
          {{ filters_ui::answer_option("void", "account.filter.void") }}
        </select>
        {{ ui::icon("chevron-down") }}
      </div>
      {{ filters_ui::option_filter("transport", table.transport_options, table.filter.transport) }}
      {{ filters_ui::option_filter("class", table.class_options, table.filter.class) }}
    </div>
    <noscript><button class="button button-secondary">{{ page.translate("account.responses.search") }}</button></noscript>
  </form>

  <div id="response-rows" data-live>
    {%- if !table.has_responses %}
    <div class="no-responses">{{ parts::empty_state("document", page.translate("account.responses.empty.title"), page.translate("account.responses.empty.message")) }}</div>
    {%- else if table.rows.is_empty() %}
    {{ parts::empty_state("search", page.translate("account.responses.no_match.title"), page.translate("account.responses.no_match.message")) }}
    <p class="page-links"><a class="link-button" href="{{ path }}?page=1#tabs">{{ page.translate("account.responses.clear") }}</a></p>
    {%- else %}
    <table class="response-table">
      <thead>
        <tr>
          <th scope="col">{{ page.translate("csv.participant") }}</th>
          <th scope="col" class="wide-only">{{ page.translate("csv.class") }}</th>
          <th scope="col" class="wide-only">{{ page.translate("csv.guardian") }}</th>
          <th scope="col" class="wide-only">{{ page.translate("csv.transport") }}</th>
          <th scope="col" class="answer-column">{{ page.translate("csv.answer") }}</th>
          <th scope="col" class="wide-only time-column">{{ page.translate("csv.signed_at") }}</th>
        </tr>
      </thead>
      <tbody>
        {%- for response in table.rows %}
        {%- let signed_at = page.format_short_instant(response.signed_at, details.time_zone) %}
        <tr{% if response.status == ResponseStatus::Void %} class="is-void"{% endif %}>
          <th scope="row">
            <div class="person">
              <span class="avatar" aria-hidden="true">{{ page.format_initials(response.participant_name) }}</span>
              <div>
                <a class="covering-link" href="/account/responses/{{ response.id }}">{{ response.participant_name }}</a>
                {%- if let Some(class_name) = response.class_name %}<span class="compact-only"> · {{ class_name }}</span>{% endif %}
                <p class="secondary-text compact-only">{{ response.guardian_name }}{% if let Some(transport) = response.transport %} · {{ transport }}{% endif %}</p>
                {%- if response.possible_duplicate || response.source == ResponseSource::Paper %}
                <p class="row-flags">
                  {%- if response.possible_duplicate %}<span class="badge tone-warning">{{ page.translate("account.flag.duplicate") }}</span>{% endif %}
                  {% if table.is_conflicting(response) %}<span class="badge tone-warning">{{ page.translate("account.flag.conflict") }}</span>{% endif %}
                  {% if response.source == ResponseSource::Paper %}<span class="badge">{{ page.translate("account.flag.paper") }}</span>{% endif -%}
                </p>
                {%- endif %}
              </div>
            </div>
          </th>
          <td class="wide-only">{{ response.class_name.as_deref().unwrap_or("—") }}</td>
          <td class="wide-only">{{ response.guardian_name }}{% if let Some(phone) = response.guardian_phone %}<p class="secondary-text">{{ phone }}</p>{% endif %}</td>
          <td class="wide-only">{{ response.transport.as_deref().unwrap_or("—") }}</td>
          <td class="answer-column">{{ parts::badge(page.build_answer_badge(details.kind, response)) }}<p class="secondary-text compact-only">{{ signed_at }}</p></td>
          <td class="wide-only time-column secondary-text">{{ signed_at }}</td>
        </tr>
        {%- endfor %}
      </tbody>
    </table>
    <nav class="pagination" aria-label="{{ page.translate("account.responses.pages") }}">
      <p class="secondary-text row-main">{{ table.format_row_range() }} {{ page.translate_with("account.responses.of", "count", table.match_count) }}</p>
      {%- if let Some(query) = table.build_previous_query() %}
      <a class="button button-secondary button-small" rel="prev" href="?{{ query }}#tabs">{{ page.translate("account.responses.previous") }}</a>
      {%- endif %}
      {%- if let Some(query) = table.build_next_query() %}
      <a class="button button-secondary button-small" rel="next" href="?{{ query }}#tabs">{{ page.translate("account.responses.next") }}</a>
      {%- endif %}
    </nav>
    {%- endif %}
  </div>
  <p class="visually-hidden" role="status" id="match-count" data-live>{{ page.translate_count("account.responses.matches", table.match_count) }}</p>
</section>
