{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{% block title %}{{ page.translate("account.code.title") }}{% endblock %}
{% block frame_class %}narrow{% endblock %}
{% block navigation %}{% endblock %}

{% block heading %}
<h1 class="header-title">{{ page.translate("account.code.title") }}</h1>
<p class="header-subtitle">{{ page.translate_with("account.code.message", "email", input.email.as_str()) }}</p>
{% endblock %}

{% block content %}
<p class="notice tone-success shown-on-target" id="resent">{{ ui::icon("check") }}{{ page.translate("account.code.resent") }}</p>
<form class="card stack" method="post" action="/account/sign-in/code">
  <input type="hidden" name="email" value="{{ input.email }}">
  <input type="hidden" name="next" value="{{ input.next }}">
  <div>
    <label class="field-label" for="code">{{ page.translate("account.code.label") }}</label>
    <div class="code-cells">
      <input id="code" name="code" value="{{ input.code }}" required inputmode="numeric" autocomplete="one-time-code"{% if error.is_none() %} autofocus{% endif %}{{ parts::error_attributes(error) }}>
      {% for _ in 0..6 %}<span></span>{% endfor %}
    </div>
    {{ parts::field_error(error) }}
  </div>
  <button class="button">{{ page.translate("account.sign_in.title") }}</button>
</form>
<form class="page-links" method="post" action="/account/sign-in">
  <input type="hidden" name="email" value="{{ input.email }}">
  <input type="hidden" name="next" value="{{ input.next }}">
  <input type="hidden" name="resend" value="true">
  <button class="link-button">{{ page.translate("account.code.resend") }}</button>
  <a class="link-button" href="/account/sign-in?next={{ input.next|urlencode }}">{{ page.translate("account.code.change_email") }}</a>
</form>
{% endblock %}
