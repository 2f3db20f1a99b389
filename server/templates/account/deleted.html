{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}{{ page.translate("account.deleted.title") }}{% endblock %}

{% block content %}
{{ ui::empty_state("check", page.translate("account.deleted.title"), page.translate("account.deleted.message")) }}
<a class="button button-secondary" href="/">{{ page.translate("pages.home") }}</a>
{% endblock %}
