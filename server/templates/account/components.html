{% import "partials/components.html" as ui %}

{% macro badge(badge) -%}
<span class="badge {{ badge.tone }}">{{ badge.label }}</span>
{%- endmacro %}

{% macro empty_state(icon_name, title, message) -%}
<div class="empty-state">
  <span class="empty-state-icon">{{ ui::icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  <p>{{ message }}</p>
</div>
{%- endmacro %}

{# `name` is the prefix of a `.title` and a `.message` string. #}
{% macro notice(tone, icon_name, name) -%}
<p class="notice {{ tone }}">{{ ui::icon(icon_name) }}<span><strong>{{ page.translate("{}.title"|format(name)) }}</strong> {{ page.translate("{}.message"|format(name)) }}</span></p>
{%- endmacro %}

{% macro back_link(path, label) -%}
<a class="back-link" href="{{ path }}">{{ ui::icon("arrow-left") }}<span>{{ label }}</span></a>
{%- endmacro %}

{# The attributes of the field that `field_error` follows. A page has at most one error. #}
{% macro error_attributes(error) -%}
{% if error.is_some() %} aria-invalid="true" aria-describedby="field-error" autofocus{% endif %}
{%- endmacro %}

{% macro field_error(error) -%}
{% if let Some(error) = error %}<p class="field-error" id="field-error" role="alert">{{ error.message }}</p>{% endif %}
{%- endmacro %}

{% macro copy_button(class, text, label_key) -%}
<button type="button" class="button {{ class }}" data-copy="{{ text }}" data-label="{{ page.translate(label_key) }}" data-copied-label="{{ page.translate("account.copied") }}">{{ ui::icon("copy") }}<span aria-live="polite">{{ page.translate(label_key) }}</span></button>
{%- endmacro %}

{% macro answer_bar(event) -%}
{% if let Some(bar) = event.build_answer_bar() -%}
<svg class="answer-bar" aria-hidden="true">
  <rect class="answer-bar-authorized" width="{{ bar.authorized_width }}%" height="100%"/>
  <rect class="answer-bar-declined" x="{{ bar.authorized_width }}%" width="{{ bar.declined_width }}%" height="100%"/>
</svg>
{%- endif %}
{%- endmacro %}
