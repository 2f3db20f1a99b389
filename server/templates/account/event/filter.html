{% import "partials/components.html" as ui %}

{% macro option_filter(name, options, selected) -%}
{% if !options.is_empty() -%}
<div class="select">
  <select class="input" name="{{ name }}" aria-label="{{ page.translate("csv.{}"|format(name)) }}">
    <option value="">{{ page.translate("account.filter.{}"|format(name)) }}</option>
    {%- for option in options %}
    <option value="{{ option }}"{% if option.as_str() == selected.as_str() %} selected{% endif %}>{{ option }}</option>
    {%- endfor %}
  </select>
  {{ ui::icon("chevron-down") }}
</div>
{%- endif %}
{%- endmacro %}

{% macro answer_option(value, label_key) -%}
<option value="{{ value }}"{% if table.filter.answer == value %} selected{% endif %}>{{ page.translate(label_key) }}</option>
{%- endmacro %}
