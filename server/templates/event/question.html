{%- let path = format!("answers.{}", question.id) %}
<div class="card question" data-field="{{ path }}">
  {%- if question.question_type == QuestionType::Text %}
  <label class="field-label" for="{{ path }}">{{ form::question_label(question) }}</label>
  <textarea class="input" id="{{ path }}" name="{{ path }}" rows="2" aria-required="{{ question.required }}" aria-describedby="{{ path }}-error"></textarea>
  {%- else %}
  <fieldset role="radiogroup" aria-required="{{ question.required }}" aria-describedby="{{ path }}-error">
    <legend class="field-label">{{ form::question_label(question) }}</legend>
    {%- if question.question_type == QuestionType::YesNo %}
    <div class="chips">
      {{ form::radio(path, "yes", page.translate("pages.yes"), "chip") }}
      {{ form::radio(path, "no", page.translate("pages.no"), "chip") }}
    </div>
    {%- else %}
    <div class="radio-list">
      {%- for option in question.options %}
      {{ form::radio(path, option, option, "radio") }}
      {%- endfor %}
    </div>
    {%- endif %}
  </fieldset>
  {%- if !question.required %}
  <button type="button" class="link-button" data-action="clearAnswer" data-if="{{ path }}" hidden>{{ page.translate("form.decision.clear_answer") }}</button>
  {%- endif %}
  {%- endif %}
  <p class="field-error" id="{{ path }}-error" data-required="{{ page.translate("form.decision.answer_required") }}" data-too_long="{{ page.translate("form.decision.answer_too_long") }}"></p>
</div>
