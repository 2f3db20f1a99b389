<form class="screen" data-view="decision" data-action="completeDecisionStep" method="post" novalidate hidden>
  {{ form::step_header(2, "form.decision.title") }}
  <div class="container screen-body">
    <div data-field="authorized">
      <fieldset role="radiogroup" aria-required="true" aria-describedby="authorized-error">
        <legend class="decision-prompt" data-text="{{ self.translate_for_kind("prompt") }}"></legend>
        <div class="decision-options">
          <label class="option is-authorized">
            <input type="radio" name="authorized" value="true">
            <span class="decision"><span class="decision-icon">{{ ui::icon("check") }}</span>{{ self.translate_for_kind("choice_yes") }}</span>
          </label>
          <label class="option is-declined">
            <input type="radio" name="authorized" value="false">
            <span class="decision"><span class="decision-icon">{{ ui::icon("close") }}</span>{{ self.translate_for_kind("choice_no") }}</span>
          </label>
        </div>
      </fieldset>
      {{ form::field_error("authorized", "form.decision.required") }}
    </div>

    <p class="notice" data-if="isDeclined" hidden>{{ ui::icon("info") }}{{ page.translate("form.decision.decline_note") }}</p>

    <div class="stack" data-if="isAuthorized" hidden>
      {%- if !event.terms.transport_options.is_empty() %}
      <div class="card question" data-field="transport">
        <fieldset role="radiogroup" aria-required="true" aria-describedby="transport-error">
          <legend class="field-label">{{ page.translate("form.transport") }}</legend>
          <div class="radio-list">
            {%- for option in event.terms.transport_options %}
            {{ form::radio("transport", option, option, "radio") }}
            {%- endfor %}
          </div>
        </fieldset>
        {{ form::field_error("transport", "form.decision.transport_required") }}
      </div>
      {%- endif %}

      {%- for question in event.terms.questions %}
      {% include "event/question.html" %}
      {%- endfor %}
    </div>
  </div>
  {{ form::continue_footer() }}
</form>
