{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{% block title %}{{ page.translate("account.delete.title") }}{% endblock %}
{% block frame_class %}narrow{% endblock %}
{% block navigation %}{% endblock %}

{% block heading %}
{%- if user.is_some() %}{{ parts::back_link("/account/settings", page.translate("account.settings.title")) }}{% endif %}
<h1 class="header-title">{{ page.translate("account.delete.title") }}</h1>
<p class="header-subtitle">{{ page.translate("account.delete.subtitle") }}</p>
{% endblock %}

{% block content %}
<section class="card summary">
  <h2 class="panel-title">{{ page.translate("account.delete.scope") }}</h2>
  <ul>
    <li>{{ ui::icon("user") }}{{ page.translate("account.delete.profile") }}</li>
    <li>{{ ui::icon("calendar") }}{{ page.translate("account.delete.events") }}</li>
    <li>{{ ui::icon("pencil") }}{{ page.translate("account.delete.responses") }}</li>
  </ul>
</section>
<p class="notice tone-warning">{{ ui::icon("warning") }}{{ page.translate("account.delete.export_first") }}</p>
{%- if let Some(user) = user %}
<form class="card stack" method="post" action="/account/delete">
  <div>
    <label class="field-label" for="confirmation">{{ page.translate_with("account.delete.confirmation", "email", user.email.as_str()) }}</label>
    <input class="input" id="confirmation" name="confirmation_email" value="{{ confirmation_email }}" required inputmode="email" autocomplete="off" autocapitalize="none" spellcheck="false"{{ parts::error_attributes(error) }}>
    {{ parts::field_error(error) }}
  </div>
  <button class="button button-danger">{{ page.translate("account.delete.submit") }}</button>
</form>
{%- else %}
<a class="button" href="/account/sign-in?next=/account/delete">{{ page.translate("account.delete.sign_in") }}</a>
{%- endif %}
{% endblock %}
