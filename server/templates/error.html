{% extends "layout.html" %}
{% import "partials/components.html" as ui %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{{ ui::empty_state(icon_name, title, message) }}
{% if can_retry %}
<a class="button" href="">{{ page.translate("pages.retry") }}</a>
{% else %}
<a class="button button-secondary" href="/">{{ page.translate("pages.home") }}</a>
{% endif %}
{% endblock %}
