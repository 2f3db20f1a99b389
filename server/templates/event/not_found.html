{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}{{ page.translate("form.not_found.title") }}{% endblock %}

{% block assets %}
  <script defer src="{{ page.get_asset_url("not-found.js")? }}"></script>
{% endblock %}

{% block content %}
{{ ui::empty_state("search", page.translate("form.not_found.title"), page.translate("form.not_found.message")) }}
<form class="card stack" action="/e">
  <div>
    <label class="field-label" for="code">{{ page.translate("form.not_found.code") }}</label>
    <input class="input input-code" id="code" name="code" required autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false" enterkeyhint="go">
  </div>
  <button class="button">{{ page.translate("form.not_found.open") }}</button>
</form>
{% endblock %}
