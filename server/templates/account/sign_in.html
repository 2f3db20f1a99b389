{% extends "account/frame.html" %}
{% import "partials/components.html" as ui %}
{% import "account/components.html" as parts %}

{% block title %}{{ page.translate("account.sign_in.title") }}{% endblock %}
{% block frame_class %}narrow{% endblock %}
{% block navigation %}{% endblock %}

{% block heading %}
<h1 class="header-title">{{ page.translate("account.sign_in.title") }}</h1>
<p class="header-subtitle">{{ page.translate("account.sign_in.message") }}</p>
{% endblock %}

{% block content %}
{%- if let Some(error) = social_login_error %}
<p class="notice tone-danger" role="alert">{{ ui::icon("warning") }}{{ page.translate("account.sign_in.social.{}"|format(error)) }}</p>
{%- endif %}
<div class="card stack">{% include "account/sign_in_form.html" %}</div>
<p class="page-links"><a class="link-button" href="/">{{ page.translate("account.sign_in.family") }}</a></p>
{% endblock %}
