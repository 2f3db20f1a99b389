{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{% block title %}{{ page.translate("account.settings.title") }}{% endblock %}
{% block frame_class %}narrow{% endblock %}

{% block heading %}
<h1 class="header-title">{{ page.translate("account.settings.title") }}</h1>
<p class="header-subtitle">{{ user.email }}</p>
{% endblock %}

{% block content %}
<p class="notice tone-success shown-on-target" id="saved">{{ ui::icon("check") }}{{ page.translate("account.settings.saved") }}</p>
<form class="card stack" method="post" action="/account/settings">
  <div>
    <label class="field-label" for="display-name">{{ page.translate("account.settings.name") }}</label>
    <input class="input" id="display-name" name="display_name" value="{{ user.display_name }}" required autocomplete="name"{{ parts::error_attributes(error) }}>
    {{ parts::field_error(error) }}
  </div>
  <p class="secondary-text">{{ page.translate("account.settings.name_hint") }}</p>
  <button class="button">{{ page.translate("account.settings.save") }}</button>
</form>
<ul class="card list menu">
  <li><form method="post" action="/account/sign-out"><button class="menu-item">{{ ui::icon("sign-out") }}<span>{{ page.translate("account.settings.sign_out") }}</span>{{ ui::icon("chevron-right") }}</button></form></li>
  <li><a class="menu-item text-danger" href="/account/delete">{{ ui::icon("trash") }}<span>{{ page.translate("account.delete.title") }}</span>{{ ui::icon("chevron-right") }}</a></li>
</ul>
{% endblock %}
