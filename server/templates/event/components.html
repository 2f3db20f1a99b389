{% import "partials/components.html" as ui %}

{% macro back_button() -%}
<button type="button" class="header-button" data-action="goBack" aria-label="{{ page.translate("pages.back") }}">{{ ui::icon("arrow-left") }}</button>
{%- endmacro %}

{% macro step_header(step_number, title_key) -%}
<header class="header step-header">
  <div class="container">
    <div class="row">
      {{ back_button() }}
      <div class="row-main">
        <h1 class="header-bar-title" tabindex="-1">{{ page.translate(title_key) }}</h1>
        <p class="header-subtitle">{{ event.terms.title }}</p>
      </div>
    </div>
    <div class="progress" role="img" aria-label="{{ page.translate_with("form.step", "number", step_number) }}">
      {%- for number in 1..=3 %}<span{% if number <= step_number %} class="is-reached"{% endif %}></span>{% endfor -%}
    </div>
  </div>
</header>
{%- endmacro %}

{% macro continue_footer() -%}
<div class="screen-footer">
  <div class="container"><button class="button">{{ page.translate("form.continue") }}</button></div>
</div>
{%- endmacro %}

{% macro correction_notice() -%}
<div class="notice" data-if="isCorrection" hidden>
  {{ ui::icon("pencil") }}
  <div>
    <p>{{ page.translate("form.correction.notice") }}</p>
    <button type="button" class="link-button" data-action="cancelCorrection" data-unless="isUnconfirmed">{{ page.translate("form.correction.cancel") }}</button>
  </div>
</div>
{%- endmacro %}

{% macro failure_notice(condition) -%}
<div role="alert" data-if="{{ condition }}" hidden>
  <p class="notice tone-danger">{{ ui::icon("warning") }}<span data-text="%{failureMessage}"></span></p>
</div>
{%- endmacro %}

{% macro changed_badge(detail) -%}
<span class="badge tone-warning" data-if="changed.{{ detail }}" hidden>{{ page.translate("form.changes.badge") }}</span>
{%- endmacro %}

{% macro event_detail(icon_name, label_key, value, detail) -%}
<li class="row">
  <span class="icon-tile">{{ ui::icon(icon_name) }}</span>
  <p class="row-main"><span class="secondary-text">{{ page.translate(label_key) }}</span> <strong>{{ value }}</strong></p>
  {{ changed_badge(detail) }}
</li>
{%- endmacro %}

{# `required_key` replaces the general message of the `required` error. #}
{% macro field_error(path, required_key) -%}
<p class="field-error" id="{{ path }}-error" data-required="{{ page.translate(required_key) }}"></p>
{%- endmacro %}

{% macro name_field(path, label_key, required_key, autocomplete) -%}
<div data-field="{{ path }}">
  <label class="field-label" for="{{ path }}">{{ page.translate(label_key) }}</label>
  <input class="input" id="{{ path }}" name="{{ path }}" required autocomplete="{{ autocomplete }}" autocapitalize="words" autocorrect="off" spellcheck="false" aria-describedby="{{ path }}-error">
  {{ field_error(path, required_key) }}
</div>
{%- endmacro %}

{# `style` is `radio` or `chip`. #}
{% macro radio(path, value, label, style) -%}
<label class="option"><input type="radio" name="{{ path }}" value="{{ value }}"><span class="{{ style }}">{{ label }}</span></label>
{%- endmacro %}

{% macro question_label(question) -%}
{{ question.label }}{% if !question.required %} <span class="secondary-text">{{ page.translate("form.decision.optional") }}</span>{% endif %}
{%- endmacro %}
