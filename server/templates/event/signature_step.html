<form class="screen" data-view="signature" data-action="submitForm" method="post" novalidate hidden>
  {{ form::step_header(3, "form.signature.title") }}
  <div class="container screen-body">
    <div class="card row decision-summary">
      <span class="decision-icon is-authorized" data-if="isAuthorized">{{ ui::icon("check") }}</span>
      <span class="decision-icon is-declined" data-if="isDeclined">{{ ui::icon("close") }}</span>
      <div class="row-main">
        <h2 class="card-title" data-text="%{summaryTitle}"></h2>
        <p class="secondary-text" data-text="%{summaryDetails}"></p>
      </div>
      <button type="button" class="link-button" data-action="openView" data-target="decision">{{ page.translate("form.signature.change") }}</button>
    </div>

    <section class="card">
      <div class="card-header">
        <h2 class="card-title">{{ self.translate_for_kind("terms") }}</h2>
        {%- if self.has_long_terms() %}
        <button type="button" class="link-button" data-action="toggleTerms">
          <span data-unless="isTermsExpanded">{{ page.translate("form.signature.read_all") }}</span>
          <span data-if="isTermsExpanded" hidden>{{ page.translate("form.signature.read_less") }}</span>
        </button>
        {%- endif %}
      </div>
      <p class="terms-schedule">{{ self.build_schedule() }}</p>
      {%- if self.has_long_terms() %}
      <p class="secondary-text terms-excerpt" data-unless="isTermsExpanded">{{ event.terms.description|truncate(400) }}</p>
      <p class="secondary-text multiline" data-if="isTermsExpanded" hidden>{{ event.terms.description }}</p>
      {%- else %}
      <p class="secondary-text multiline">{{ event.terms.description }}</p>
      {%- endif %}
    </section>

    <section class="card" data-field="signatureKey">
      <div class="card-header">
        <h2 class="card-title">{{ page.translate("form.signature.label") }}</h2>
        <button type="button" class="link-button" data-action="clearSignature" data-if="hasSignature" hidden>{{ page.translate("form.signature.clear") }}</button>
      </div>
      <button type="button" class="signature-sheet" data-action="openView" data-target="pad" aria-describedby="signatureKey-error">
        <span class="signature-prompt" data-unless="hasSignature">{{ ui::icon("pencil") }}{{ page.translate("form.signature.open") }}</span>
        <span class="visually-hidden" data-if="hasSignature" hidden>{{ page.translate("form.signature.edit") }}</span>
        <span class="signature-preview" id="signature-preview" data-if="hasSignature" hidden></span>
        <span class="signature-caption" data-text="%{guardianName}"></span>
      </button>
      {{ form::field_error("signatureKey", "form.signature.required") }}
      <p class="secondary-text paper-note" data-unless="hasSignature">{{ page.translate("form.signature.paper") }}</p>
    </section>

    <div class="card" data-field="adultConfirmed">
      <label class="option">
        <input type="checkbox" name="adultConfirmed" required aria-describedby="consent-note adultConfirmed-error">
        <span class="checkbox"><span class="checkbox-box">{{ ui::icon("check") }}</span><span data-text="{{ page.translate("form.signature.adult") }}"></span></span>
      </label>
      <p class="secondary-text consent-note" id="consent-note">{{ page.translate("form.signature.consent") }} <a href="/privacy" target="_blank" rel="noopener">{{ page.translate("pages.privacy") }}</a></p>
      {{ form::field_error("adultConfirmed", "form.signature.adult_required") }}
    </div>
  </div>

  <div class="screen-footer">
    <div class="container stack">
      {{ form::failure_notice("failureMessage") }}
      <button class="button" data-needs-connection><span class="spinner" data-if="isSubmitting" hidden></span><span data-text="%{submitLabel}"></span></button>
    </div>
  </div>
</form>
