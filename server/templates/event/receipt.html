<div class="screen" data-view="receipt" hidden>
  <header class="header receipt-header">
    <div class="container">
      {{ form::back_button() }}
      <span class="receipt-icon receipt-icon-authorized" data-if="receiptAuthorized">{{ ui::icon("check") }}</span>
      <span class="receipt-icon" data-unless="receiptAuthorized">{{ ui::icon("document") }}</span>
      <h1 class="header-title" tabindex="-1">
        <span data-if="receiptAuthorized" data-text="{{ self.translate_for_kind("receipt_yes") }}"></span>
        <span data-unless="receiptAuthorized" data-text="{{ self.translate_for_kind("receipt_no") }}"></span>
      </h1>
      <p class="header-subtitle">{{ page.translate("form.receipt.subtitle") }}</p>
    </div>
  </header>
  <div class="container screen-body receipt-body">
    <div class="card">
      <p class="receipt-number"><span class="secondary-text">{{ page.translate("form.receipt.number") }}</span> <strong data-text="%{receiptNo}"></strong></p>
      <dl class="facts">
        {{ ui::fact("form.event", event.terms.title) }}
        <div><dt>{{ page.translate("form.participant") }}</dt><dd data-text="%{receiptParticipant}"></dd></div>
        <div data-if="receiptTransport"><dt>{{ page.translate("form.transport") }}</dt><dd data-text="%{receiptTransport}"></dd></div>
        <div><dt>{{ page.translate("form.signed_by") }}</dt><dd data-text="%{receiptGuardianName}"></dd></div>
        <div><dt>{{ page.translate("form.signed_at") }}</dt><dd data-text="%{receiptSignedAt}"></dd></div>
      </dl>
    </div>
    {%- if event.accepting_responses %}
    <button type="button" class="button" data-action="addChild">{{ ui::icon("user-plus") }}{{ page.translate("form.script.add_child") }}</button>
    {%- endif %}
    <div class="columns">
      <a class="button button-secondary" id="receipt-link">{{ ui::icon("download") }}{{ page.translate("form.receipt.copy") }}</a>
      {%- if event.accepting_responses %}
      <button type="button" class="button button-secondary" data-action="correctAnswer" aria-label="{{ page.translate("form.receipt.correct_label") }}">{{ ui::icon("pencil") }}{{ page.translate("form.receipt.correct") }}</button>
      {%- endif %}
    </div>
  </div>
</div>
