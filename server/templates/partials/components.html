{# `name` is a symbol of icons.html. #}
{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="#icon-{{ name }}"/></svg>
{%- endmacro %}

{% macro brand() -%}
<span class="brand"><img src="{{ page.get_asset_url("favicon.svg")? }}" alt="" width="30" height="30">Pode Ir</span>
{%- endmacro %}

{% macro empty_state(icon_name, title, message) -%}
<div class="empty-state">
  <span class="empty-state-icon">{{ icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
</div>
{%- endmacro %}

{# One row of a `<dl class="facts">`. #}
{% macro fact(label_key, value) -%}
<div><dt>{{ page.translate(label_key) }}</dt><dd>{{ value }}</dd></div>
{%- endmacro %}
