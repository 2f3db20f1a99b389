<div class="screen" data-view="event">
  <header class="header event-header">
    <div class="container">
      {{ ui::brand() }}
      <p><span class="badge">{{ page.get_kind_label(event.terms.kind) }}</span></p>
      <h1 class="header-title{% if self.has_long_title() %} event-title-long{% endif %}" tabindex="-1">{{ event.terms.title }}</h1>
      {%- if let Some(name) = event.organizer_name %}
      <p class="header-subtitle">{{ page.translate_with("form.organized_by", "name", name) }}</p>
      {%- endif %}
    </div>
  </header>

  <div class="container screen-body">
    {%- if event.accepting_responses %}
    <div class="notice tone-warning" role="alert" data-if="hasChanges" hidden>
      {{ ui::icon("warning") }}
      <p><strong>{{ page.translate("form.changes.title") }}</strong> <span data-if="changedDetails" data-text="{{ page.translate("form.changes.list") }}"></span> {{ page.translate("form.changes.message") }}</p>
    </div>
    {%- else %}
    <div class="card row closed-card" role="alert">
      <span class="icon-tile tone-warning">{{ ui::icon("lock") }}</span>
      <div class="row-main">
        <h2>{{ page.translate("form.closed.title") }}</h2>
        <p class="secondary-text">{{ page.translate("form.closed.message") }}</p>
      </div>
    </div>
    <p class="notice tone-danger" data-if="hasUnsentDraft" hidden>{{ ui::icon("warning") }}{{ page.translate("form.closed.unsent") }}</p>
    {%- endif %}

    <div class="notice tone-warning" data-if="isUnconfirmed" hidden>
      {{ ui::icon("warning") }}
      <div>
        <p><strong>{{ page.translate("form.unconfirmed.title") }}</strong> {{ page.translate("form.unconfirmed.message") }}</p>
        <button type="button" class="link-button" data-action="submitForm" data-needs-connection data-text="%{resendLabel}"></button>
      </div>
    </div>
    {{ form::failure_notice("hasResendFailure") }}

    <section class="stack" data-if="hasReceipts" hidden>
      <h2 class="section-title">{{ page.translate("form.receipts.title") }}</h2>
      <ul class="card list receipt-list" id="receipt-list"></ul>
      <template id="receipt-row">
        <li>
          <button type="button" class="row receipt-row" data-action="openReceipt">
            <span class="row-main">
              <strong class="card-title" data-text="%{receiptParticipant}"></strong>
              <span class="badge tone-success" data-if="receiptAuthorized">{{ self.translate_for_kind("status_yes") }}</span>
              <span class="badge tone-danger" data-unless="receiptAuthorized">{{ self.translate_for_kind("status_no") }}</span>
              <span class="secondary-text" data-text="%{receiptSignedAt}"></span>
            </span>
            {{ ui::icon("chevron-right") }}
          </button>
        </li>
      </template>
    </section>

    <div class="card event-card">
      {%- if let Some(key) = event.invite_image_key %}
      <a class="invitation" href="/media/{{ key }}" data-action="openView" data-target="invitation">
        <img src="/media/{{ key }}/preview" alt="">
        <span class="invitation-label">{{ ui::icon("zoom") }}{{ page.translate("form.invitation.open") }}</span>
      </a>
      {%- endif %}
      <ul class="stack event-details">
        {{ form::event_detail("calendar", "form.date", page.format_date(event.terms.date), "date") }}
        {{ form::event_detail("clock", "form.time", page.format_times(event.terms), "time") }}
        {{ form::event_detail("map-pin", "form.location", event.terms.location, "location") }}
        {%- if let Some(deadline) = event.deadline %}
        {%- if event.accepting_responses %}
        {{ form::event_detail("hourglass", "form.deadline", page.format_instant(deadline, event.terms.time_zone), "deadline") }}
        {%- endif %}
        {%- endif %}
      </ul>
    </div>

    {%- if !event.terms.description.is_empty() %}
    <section class="card">
      <div class="card-header"><h2 class="card-title">{{ self.translate_for_kind("terms") }}</h2>{{ form::changed_badge("terms") }}</div>
      <p class="multiline">{{ event.terms.description }}</p>
    </section>
    {%- endif %}

    <div class="card stack" id="forget-prompt" tabindex="-1" data-if="isConfirmingForget" hidden>
      <h2 class="card-title">{{ page.translate("form.forget.title") }}</h2>
      <p class="secondary-text">{{ page.translate("form.forget.message") }}</p>
      <div class="columns">
        <button type="button" class="button button-secondary" data-action="cancelForget">{{ page.translate("pages.cancel") }}</button>
        <button type="button" class="button button-danger" data-action="forgetSession">{{ page.translate("form.forget.confirm") }}</button>
      </div>
    </div>
    <div class="page-links">
      <button type="button" class="link-button" id="forget-button" data-action="confirmForget" data-if="canForget" hidden>{{ page.translate("form.forget.open") }}</button>
      <a class="link-button" href="podeir://e/{{ event.code }}">{{ page.translate("form.open_app") }}</a>
      <a class="link-button" href="/privacy">{{ page.translate("pages.privacy") }}</a>
    </div>
  </div>

  {%- if event.accepting_responses %}
  <div class="screen-footer">
    <p class="notice tone-warning script-notice" id="script-notice">{{ ui::icon("warning") }}{{ page.translate("form.script_required") }}</p>
    <div class="container">
      <button type="button" class="button" data-action="startForm" data-text="%{startLabel}">{{ page.translate("form.script.fill_form") }}</button>
    </div>
  </div>
  {%- endif %}
</div>
